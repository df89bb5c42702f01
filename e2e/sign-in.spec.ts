import { DAY_MS, MINUTE_MS } from "@senior-pet-care/core";
import type { Page } from "@playwright/test";
import { sql } from "drizzle-orm";
import { signOutEverywhere } from "../server/src/account/sign-ins";
import { startSmtp, type TestSmtp } from "../server/src/testing";
import {
  addPet,
  enterCode,
  expect,
  expectAccessible,
  readableStorage,
  requestCode,
  screenshot,
  seedPet,
  signIn,
  test,
} from "./harness";

const refreshStatus = (page: Page) =>
  page.evaluate(async () => {
    const init = { method: "POST", headers: { "content-type": "application/json" }, body: "{}" };
    return (await fetch("/auth/refresh", init)).status;
  });

test("an owner signs in past their mistakes, stays signed in, and no script can read a token", async ({ open }) => {
  const { page, context } = await open.signedOut();
  await requestCode(page, "ann@example");
  await expect(page.getByText("Enter an e-mail address, like")).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, "sign-in-email");

  await context.setOffline(true);
  await requestCode(page, " Ann@Example.com ");
  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(page.getByText("Can't reach the server")).toBeVisible();
  await screenshot(page, "sign-in-offline");
  await context.setOffline(false);
  await page.getByRole("button", { name: "Send code" }).click();

  await expect(page.getByText("Use 000000")).toBeVisible();
  await enterCode(page, "123456");
  await expect(page.getByText("Code invalid or expired")).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, "sign-in-code");
  await page.getByRole("button", { name: "Send a new code" }).click();
  await expect(page.getByText("A new code is on its way")).toBeVisible();
  await enterCode(page, " 000 000 ");
  await expect(page.getByText("Add your first pet")).toBeVisible();

  await page.reload();
  await expect(page.getByText("Add your first pet")).toBeVisible();
  expect(await context.cookies()).toMatchObject([{ httpOnly: true, sameSite: "Strict" }]);
  const storage = await readableStorage(page);
  expect(storage).toContain("ann@example.com");
  // Both kinds of token are JWTs.
  expect(storage).not.toMatch(/eyJ[\w-]+\.eyJ/);
});

test("a vet signs in by keyboard and lands on the queue, with no way into an owner's screens", async ({ open }) => {
  const { page, goto } = await open.signedOut({ path: "/pets" });
  await page.getByLabel("E-mail address").fill("vet@example.com");
  await page.keyboard.press("Enter");
  await expect(page.getByLabel("Code", { exact: true })).toBeFocused();
  await page.keyboard.type("000000\n");
  await expect(page).toHaveURL(/\/queue$/);
  await goto("/pets");
  await expect(page).toHaveURL(/\/queue$/);
});

test("a refused refresh keeps an unsent pet from another account, and for its owner", async ({ open, server }) => {
  const { page, context, goto, user } = await open.owner();
  await expect(page.getByText("Add your first pet")).toBeVisible();
  await context.setOffline(true);
  await addPet(page);
  server.clock.advance(400 * DAY_MS);
  await context.setOffline(false);
  await expect(page.getByText("Please sign in again")).toBeVisible();
  await expect(page.getByLabel("E-mail address")).toHaveValue(user.email);

  await requestCode(page, "other@example.com");
  await expect(page.getByText(`still rings the reminders of ${user.email}`)).toBeVisible();
  await screenshot(page, "sign-in-other-account");
  await page.getByRole("button", { name: "Stop them and continue" }).click();
  await enterCode(page);
  await expect(page.getByText("Add your first pet")).toBeVisible();
  await goto("/settings");
  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();

  await signIn(page, user.email);
  await expect(page.getByText("Biscuit").first()).toBeVisible();
  await expect.poll(async () => (await user.call("GET", "/pets")).body).toMatchObject([{ name: "Biscuit" }]);
  expect((await (await server.signIn("other@example.com")).call("GET", "/pets")).body).toEqual([]);
});

test("signing out offline warns, clears the browser, and ends the cookie once back online", async ({ open }) => {
  const { page, context } = await open.owner();
  await expect(page.getByText("Add your first pet")).toBeVisible();
  await context.setOffline(true);
  await addPet(page);
  expect(await readableStorage(page)).toContain("Biscuit");
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "Settings" }).click();
  await page.getByRole("button", { name: "Sign out" }).click();
  await expect(page.getByRole("dialog")).toContainText(/1 change has not reached the server.*Reminders will stop/);
  await screenshot(page, "sign-out");
  await page.getByRole("button", { name: "Sign out and lose changes" }).click();
  await expect(page.getByLabel("E-mail address")).toHaveValue("");
  await expect.poll(async () => (await readableStorage(page)).includes("Biscuit")).toBe(false);

  const cookies = await context.cookies();
  await page.goto("about:blank");
  await context.setOffline(false);
  await page.goBack();
  await expect(page.getByLabel("E-mail address")).toBeVisible();
  await expect.poll(() => context.cookies()).toEqual([]);
  await context.addCookies(cookies);
  expect(await refreshStatus(page)).toBe(401);
});

test("signing out offline can keep an unsent pet, which the next sign-in sends", async ({ open }) => {
  const { page, context, user } = await open.owner();
  await expect(page.getByText("Add your first pet")).toBeVisible();
  await context.setOffline(true);
  await addPet(page);
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "Settings" }).click();
  await page.getByRole("button", { name: "Sign out" }).click();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Sign out and keep changes" }).click();
  await expect(page.getByText(`Sign in as ${user.email}`)).toBeVisible();
  await screenshot(page, "sign-in-kept");

  await context.setOffline(false);
  await signIn(page, user.email);
  await expect.poll(async () => (await user.call("GET", "/pets")).body).toMatchObject([{ name: "Biscuit" }]);
});

test("a device sends its data to the new account after a restore loses the old one", async ({ open, server }) => {
  const user = await server.signIn();
  await seedPet(user);
  const { page } = await open.as(user);
  await expect(page.getByText("Biscuit").first()).toBeVisible();
  await server.context.db.execute(sql`delete from users where id = ${user.id}`);
  await page.reload();
  await expect(page.getByText("Please sign in again")).toBeVisible();

  await signIn(page, user.email);
  await expect(page.getByText("Biscuit").first()).toBeVisible();
  const successor = await server.signIn(user.email);
  expect(successor.id).not.toBe(user.id);
  await expect.poll(async () => (await successor.call("GET", "/pets")).body).toMatchObject([{ name: "Biscuit" }]);
});

test("a device left on Sign-in clears itself when the account is deleted, and says so once", async ({
  open,
  server,
}) => {
  const user = await server.signIn();
  await seedPet(user);
  const { page } = await open.as(user, { clock: Date.now() });
  await expect(page.getByText("Biscuit").first()).toBeVisible();
  await signOutEverywhere(server.context, user.id);
  await expect(page.getByText("Please sign in again")).toBeVisible();

  await (await server.signIn(user.email)).call("DELETE", "/account");
  await page.clock.fastForward(MINUTE_MS);
  await expect(page.getByText("have been deleted")).toBeVisible();
  await expect.poll(async () => /Biscuit|@example/.test(await readableStorage(page))).toBe(false);
  await page.reload();
  await expect(page.getByLabel("E-mail address")).toHaveValue("");
  await expect(page.getByText("have been deleted")).toBeHidden();
});

const mailTest = test.extend<{ smtp: TestSmtp }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  smtp: async ({}, use) => {
    const smtp = await startSmtp();
    await use(smtp);
    await smtp.close();
  },
  serverOptions: ({ smtp }, use) => use({ env: { ...smtp.env, TRUSTED_PROXIES: "127.0.0.1" } }),
});

mailTest(
  "a mailed code survives an attack, a closed app, a failed resend and a lost reply",
  async ({ open, server, smtp }) => {
    const email = "ann@example.com";
    for (let asked = 0; asked < 15; asked++) await server.call("POST", "/auth/request-code", { email });
    const { page } = await open.signedOut();
    await requestCode(page, email);
    await expect(page.getByText("Enter the newest 16-digit one")).toBeVisible();
    await expect(page.getByText("look in your spam folder")).toBeVisible();
    await screenshot(page, "sign-in-many-codes");

    server.clock.advance(10 * MINUTE_MS);
    await page.getByRole("button", { name: "Send a new code" }).click();
    await expect(page.getByText("A new code is on its way")).toBeVisible();
    const code = await smtp.codeFor(email);
    await page.reload();
    smtp.refuseWith("554 Relay access denied");
    await page.getByRole("button", { name: "Send a new code" }).click();
    await expect(page.getByText("We could not send the e-mail")).toBeVisible();

    await page.route("**/auth/verify", (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await enterCode(page, code);
    await expect(page.getByText("Can't reach the server")).toBeVisible();
    await page.getByRole("button", { name: "Sign in" }).click();
    await expect(page.getByText("Add your first pet")).toBeVisible();
  },
);

test("a second tab waits for the first, shares its cookie, and takes over", async ({ open, server }) => {
  const user = await server.signIn();
  await seedPet(user);
  const { page, context } = await open.as(user);
  await expect(page.getByText("Biscuit").first()).toBeVisible();
  const second = await context.newPage();
  await second.goto(page.url());
  await expect(second.getByText("open in another tab")).toBeVisible();
  await expectAccessible(second);
  await screenshot(second, "other-tab");

  expect(await Promise.all([refreshStatus(page), refreshStatus(second)])).toEqual([200, 200]);
  server.clock.advance(DAY_MS);
  await seedPet(user, { name: "Mabel" });
  await page.close();
  await expect(second.getByText("Mabel").first()).toBeVisible();
});

test("signing out in one tab signs out the other", async ({ open }) => {
  const { page, context } = await open.owner({ path: "/settings" });
  await page.getByRole("button", { name: "Sign out" }).click();
  const second = await context.newPage();
  await second.goto(page.url());
  await expect(second.getByText("open in another tab")).toBeVisible();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();

  await signIn(second, "next@example.com");
  await expect(page.getByText("Add your first pet")).toBeVisible();
  await expect(second.getByText("open in another tab")).toBeVisible();
});
