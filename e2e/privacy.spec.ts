import { button, expect, screenshot, test } from "./harness";

const POLICY = "https://127.0.0.1/privacy";
test.use({ serverOptions: { env: { PRIVACY_URL: POLICY } } });

test("Sign-in and Settings open the operator's privacy policy in a new tab", async ({ open }) => {
  const devices = { "sign-in": await open.signedOut(), settings: await open.owner({ path: "/settings" }) };
  for (const [name, { page, context }] of Object.entries(devices)) {
    await context.route(POLICY, (route) => route.fulfill({ body: "The policy" }));
    await button(page, "Privacy policy").waitFor();
    const address = page.url();
    const [tab] = await Promise.all([context.waitForEvent("page"), button(page, "Privacy policy").click()]);
    await expect(tab).toHaveURL(POLICY);
    await expect(page).toHaveURL(address);
    await screenshot(page, `privacy-${name}`);
  }
});
