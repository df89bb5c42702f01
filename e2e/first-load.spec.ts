import { button, expect, signIn, test } from "./harness";
import { FIRST_SCRIPT_BYTES, scriptBytesToSignIn } from "./harness/script-size";

test("Sign-in needs no more script than its budget", async ({ open, server }) => {
  const { page } = await open.signedOut({ path: null });

  const bytes = await scriptBytesToSignIn(page, server.url);

  expect(bytes).toBeGreaterThan(0);
  expect(bytes, "See 'The web app's scripts' in docs/architecture.md").toBeLessThanOrEqual(FIRST_SCRIPT_BYTES);
});

test("if the rest of the app fails to arrive, Try again opens it, still signed in", async ({ open }) => {
  const { page } = await open.signedOut({ serviceWorkers: "block" });
  await page.route("**/*.js", (route) => route.abort());

  await signIn(page, "owner@example.com");
  await expect(page.getByText("The app could not be loaded")).toBeVisible();
  await page.unrouteAll();
  await button(page, "Try again").click();

  await expect(page.getByText("Add your first pet")).toBeVisible();
});
