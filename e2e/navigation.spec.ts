import { expect, expectAccessible, expectFitsLargeText, seedLog, seedPet, signIn, screenshot, test } from "./harness";

test("each role reaches only its own screens", async ({ open }) => {
  const stranger = await open.signedOut({ path: "/log" });
  await expect(stranger.page).toHaveTitle("Sign in · Senior Pet Care");

  const owner = await open.owner({ path: "/queue" });
  await expect(owner.page).toHaveURL(/\/app\/pets$/);
  const tabs = owner.page.getByRole("navigation").getByRole("button");
  await expect(tabs).toContainText(["Pets", "Reminders", "Log", "Consult", "Settings"]);
  await tabs.last().click();
  await expect(tabs.last()).toHaveAttribute("aria-current", "page");
  await expect(owner.page).toHaveTitle("Settings · Senior Pet Care");
  await expect(owner.page.getByRole("heading", { level: 1 })).toHaveText(["Settings"]);

  const vet = await open.vet({ path: "/pets/new" });
  await expect(vet.page).toHaveURL(/\/app\/queue$/);
});

test("a link that needs a sign-in opens after it", async ({ open }) => {
  const { page } = await open.signedOut({ path: "/settings" });

  await signIn(page, "owner@example.com");

  await expect(page).toHaveTitle("Settings · Senior Pet Care");
});

test("an unknown address leads back to the start", async ({ open }) => {
  const { page } = await open.owner({ path: "/no/such/screen" });
  await expect(page.getByRole("heading", { name: "Page not found" })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole("button", { name: "Go to the start" }).click();

  await expect(page).toHaveURL(/\/app\/pets$/);
});

test.describe("with text at 200% on a small phone", () => {
  test.use({ serverOptions: { now: "2026-06-10T10:30:00Z" } });

  test("the tabs' labels are twice as large, whole and apart, and return to one row", async ({ open }) => {
    const { page } = await open.owner({ viewport: { width: 320, height: 568 } });
    const tabs = page.getByRole("navigation").getByRole("button");
    const layout = () =>
      tabs.evaluateAll((buttons) => {
        const labels = buttons.map((button) => button.lastElementChild!);
        const boxes = buttons.map((button) => button.getBoundingClientRect());
        return {
          sizes: [...new Set(labels.map((label) => getComputedStyle(label).fontSize))],
          rows: new Set(boxes.map(({ bottom }) => bottom)).size,
          icons: buttons.filter((button) => button.childElementCount > 1).length,
          touches: boxes.some((box, index) => Math.abs(box.left - boxes[index - 1]?.right) < 3),
          spills: labels.some((label, index) => label.scrollWidth > Math.ceil(boxes[index].width)),
        };
      });
    const ordinary = { sizes: ["14px"], rows: 1, icons: 5, touches: false, spills: false };
    await expect.poll(layout).toEqual(ordinary);
    await screenshot(page, "tabs-small");

    await page.evaluate(() => (document.documentElement.style.fontSize = "200%"));
    await expect.poll(layout).toEqual({ sizes: ["28px"], rows: 2, icons: 0, touches: false, spills: false });
    await tabs.last().click();
    await expect(tabs.last()).toHaveAttribute("aria-current", "page");
    await screenshot(page, "tabs-large-text");
    await expectAccessible(page);

    await page.evaluate(() => (document.documentElement.style.fontSize = ""));
    await expect.poll(layout).toEqual(ordinary);
  });

  test("nothing is pushed off the side of an owner's screens", async ({ open, server }) => {
    const user = await server.signIn();
    const pet = await seedPet(user, { name: "Sir Bartholomew Wigglesworth-Montgomery" });
    await seedPet(user, { name: "Miso", species: "cat" });
    for (const day of [1, 2, 9]) await seedLog(user, pet.id, `2026-06-0${day}`, { weightKg: 20 - day });
    const { page, goto } = await open.as(user, { viewport: { width: 360, height: 740 } });
    await expect(page.getByText(pet.name)).toBeVisible();

    for (const [path, lastShown] of [
      ["/pets", "Miso"],
      ["/log", "Note (optional)"],
      [`/pets/${pet.id}/trends`, "3 weigh-ins"],
      ["/settings", "Sign out"],
    ]) {
      await goto(path);
      await expect(page.getByText(lastShown).last()).toBeVisible();
      await expectFitsLargeText(page);
    }
  });
});
