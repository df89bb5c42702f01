import { expect, expectAccessible, screenshot, signIn, test } from "./harness";
test("smoke", async ({ open }) => {
  const { page, goto } = await open.signedOut();
  page.on("console", (m) => console.log(m.text()));
  await expect(page.getByLabel("E-mail address")).toBeVisible();
  await screenshot(page, "sign-in");
  await expectAccessible(page);
  await signIn(page, "a@example.com");
  await expect(page).not.toHaveURL(/sign-in/);
  await page.waitForTimeout(3000); console.log(page.url());
  await goto("/settings");
  await expect(page.getByText("Signed in as")).toBeVisible();
  await screenshot(page, "settings");
  const vet = await open.vet({ path: "/vet-settings" });
  await expect(vet.page.getByText("Dr Test")).toBeVisible();
  console.log(await vet.page.evaluate(async()=>(await navigator.mediaDevices.getUserMedia({audio:true,video:true})).getTracks().map(t=>t.label)));
});
