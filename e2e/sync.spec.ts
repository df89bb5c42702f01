import type { Page } from "@playwright/test";
import { button, expect, expectAccessible, screenshot, seedPet, test } from "./harness";

test.use({ serverOptions: { now: "2026-06-10T10:30:00Z" } });

async function addPet(page: Page, name: string, bornOn = "2012-09-01") {
  await button(page, /^Add( pet)?$/).click();
  await page.getByLabel("Name").fill(name);
  await page.getByLabel("Species").selectOption("Dog");
  await page.getByLabel("Born on").fill(bornOn);
  await page.getByLabel("Care plan").fill("Ramp for the sofa");
  await button(page, "Save").click();
  await expect(page.getByRole("heading", { name, exact: true })).toBeVisible();
  await expect(page.getByRole("main").getByText(/up to date|waiting to sync|else is synced/)).toBeVisible();
  await button(page, "Back").click();
  await expect(page.getByText("Next reminder")).toHaveCount(0);
}

test("a pet added offline survives a reload offline, and later reaches a second device", async ({ open }) => {
  const { page, context, user } = await open.owner({ path: "/pets" });
  const second = await open.as(user, { path: "/pets" });
  await expect(second.page.getByText("Add your first pet")).toBeVisible();
  await page.evaluate(async () => void (await navigator.serviceWorker.ready));
  await context.setOffline(true);

  await addPet(page, "Biscuit");
  await page.reload();
  await expect(button(page, /Biscuit/)).toBeVisible();
  await expect(page.getByText(/1 change waiting to sync/)).toBeVisible();
  await screenshot(page, "pets-offline");
  expect((await user.call("GET", "/pets")).body).toEqual([]);

  await context.setOffline(false);
  await expect(page.getByText("Up to date")).toBeVisible();
  await expect(button(second.page, /Biscuit/)).toBeVisible();
});

test("changes made while the server is down are sent when it returns", async ({ open, server }) => {
  const { page, user } = await open.owner({ path: "/pets" });
  await expect(page.getByText("Up to date")).toBeVisible();
  await server.stop();
  // The socket tells of it, well before the next pull is due.
  await expect(page.getByText("Can't reach the server · Last checked")).toBeVisible({ timeout: 10_000 });
  await addPet(page, "Biscuit");
  await expect(page.getByText("Can't reach the server · 1 change waiting to sync")).toBeVisible();
  await server.start();
  await page.clock.fastForward(60_000);
  await expect(page.getByText("Up to date")).toBeVisible();
  expect((await user.call("GET", "/pets")).body).toMatchObject([{ name: "Biscuit" }]);
});

test("a refused change is shown with its content, blocks nothing, and can be retried or discarded", async ({
  open,
  server,
}) => {
  const { page, user } = await open.owner({ path: "/pets", clock: "2026-06-20T10:30:00Z" });
  const namesOnServer = async () => (await user.call("GET", "/pets")).body.map((pet: { name: string }) => pet.name);
  await addPet(page, "Early", "2026-06-13");
  await addPet(page, "Earlier", "2026-06-19");
  await addPet(page, "Biscuit");
  await expect(page.getByText("2 changes were not accepted")).toBeVisible();
  await expect.poll(namesOnServer).toEqual(["Biscuit"]);

  await button(page, "Review").click();
  await expect(page.getByText(/Born: 13 Jun 2026\s+Care plan: Ramp for the sofa/)).toBeVisible();
  await expect(page.getByText("Choose a birth date that is not in the future")).toHaveCount(2);
  await screenshot(page, "pets-refused");
  await expectAccessible(page);

  server.clock.set("2026-06-14T10:30:00Z");
  await button(page, "Try again").click();
  await expect(page.getByText("1 change was not accepted")).toBeVisible();
  expect(await namesOnServer()).toEqual(["Early", "Biscuit"]);
  await button(page, "Discard").click();
  await page.getByRole("dialog").getByRole("button", { name: "Discard" }).click();
  await expect(page.getByText("Up to date")).toBeVisible();
  await expect(button(page, /Earlier/)).toHaveCount(0);
});

test("a second tab says so, and carries on when the first one closes", async ({ open, server }) => {
  const user = await server.signIn();
  await seedPet(user);
  const { page, context } = await open.as(user, { path: "/pets" });
  await expect(button(page, /Biscuit/)).toBeVisible();

  const tab = await context.newPage();
  await tab.goto(page.url());
  await expect(tab.getByText("open in another tab")).toBeVisible();
  await screenshot(tab, "second-tab");
  await page.close();
  await addPet(tab, "Miso");
  await expect(button(tab, /Log missing/)).toHaveText([/Biscuit/, /Miso/]);
});

test("two people log one day, one of them offline, and all that each typed is kept", async ({ open, server }) => {
  const user = await server.signIn();
  const pet = await seedPet(user);
  const [home, away] = [await open.as(user, { path: "/log" }), await open.as(user, { path: "/log" })];
  async function score(page: Page, value: number) {
    for (const name of ["Appetite", "Mobility", "Mood"]) {
      await page
        .getByRole("radiogroup", { name })
        .getByRole("radio", { name: String(value) })
        .click();
    }
  }
  await score(away.page, 4);
  await away.context.setOffline(true);
  await score(home.page, 2);
  await home.page.getByLabel(/^Weight/).fill("9,4");
  await home.page.getByLabel("Other medication").fill("Gabapentin");
  await home.page.getByLabel(/^Note/).fill("Vomited twice");
  await button(home.page, "Save").click();
  await expect(home.page.getByText("up to date")).toBeVisible();
  await away.page.getByLabel(/^Note/).fill("Bright on his walk");
  await button(away.page, "Save").click();
  await expect(away.page.getByText(/Offline · 1 change waiting to sync · Last checked/)).toBeVisible();

  // This form is open, with a note half typed, when the other note arrives behind it.
  await home.goto("/log");
  await expect(home.page.getByLabel(/^Note/)).toHaveValue("Vomited twice");
  await home.page.getByLabel(/^Note/).fill("Vomited twice, and again at noon");
  await away.context.setOffline(false);
  await expect(home.page.getByRole("radiogroup", { name: "Mood" }).getByRole("radio", { name: "4" })).toBeChecked();
  await button(home.page, "Save").click();
  await expect
    .poll(async () => (await user.call("GET", `/pets/${pet.id}/logs`)).body)
    .toMatchObject([
      {
        mood: 4,
        weightKg: 9.4,
        medsGiven: ["Gabapentin"],
        note: "Bright on his walk\n\nVomited twice, and again at noon",
      },
    ]);
});

test("a new device claims nothing until the server answers, then has the account's units and clinic", async ({
  open,
}) => {
  const first = await open.owner({ path: "/settings" });
  await first.page.getByRole("radio", { name: /pounds/ }).click();
  await first.page.getByRole("button", { name: /Your clinic's phone/ }).click();
  await first.page.getByRole("textbox", { name: "Your clinic's phone" }).fill("020 7946 0123 ext. 4");
  await button(first.page, "Save").click();
  await seedPet(first.user);

  const { page, context, goto } = await open.as(first.user, { path: null, serviceWorkers: "block" });
  await context.route("**/sync?*", () => undefined);
  await goto("/pets");
  await expect(page.getByText("Checking…")).toBeVisible();
  await page.clock.fastForward(16_000);
  await expect(page.getByText("Your pets have not been fetched yet")).toBeVisible();
  await expect(page.getByText(/up to date|Add your first pet/)).toHaveCount(0);
  await screenshot(page, "pets-not-fetched");

  await context.unrouteAll({ behavior: "ignoreErrors" });
  await goto("/settings");
  await expect(page.getByText("020 7946 0123 ext. 4")).toBeVisible();
  await expect(page.getByRole("radio", { name: /pounds/ })).toBeChecked();
});
