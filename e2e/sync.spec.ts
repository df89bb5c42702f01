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
  await button(page, "Back").click();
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
  await second.page.clock.fastForward(30_000);
  await expect(button(second.page, /Biscuit/)).toBeVisible();
});

test("changes made while the server is down are sent when it returns", async ({ open, server }) => {
  const { page, user } = await open.owner({ path: "/pets" });
  await expect(page.getByText("Up to date")).toBeVisible();
  await server.stop();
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
