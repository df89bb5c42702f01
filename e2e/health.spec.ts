import { readFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import type { Page } from "@playwright/test";
import sharp from "sharp";
import { pullRows } from "../server/src/records/testing/rows";
import {
  button,
  expect,
  expectAccessible,
  expectFitsLargeText,
  screenshot,
  seedLog,
  seedPet,
  seedReminder,
  test,
} from "./harness";
import { seedHealthYear } from "./harness/health-year";

const TODAY = "2026-06-10";
test.use({ serverOptions: { now: `${TODAY}T10:30:00Z` } });

const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

async function downloaded(page: Page, name: string | RegExp): Promise<string> {
  const [download] = await Promise.all([page.waitForEvent("download"), button(page, name).click()]);
  return readFile(await download.path(), "utf8");
}

test("a year's record can be read, searched, printed and exported, offline", async ({ open, server }) => {
  test.slow();
  const user = await server.signIn();
  await seedHealthYear(user, TODAY);
  const { page, context, goto } = await open.as(user);
  await expect(page.getByText("Records are up to date")).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await goto("/pets");
  await expect(shown(page, "Sleeping breaths are staying high")).toBeVisible();
  await context.setOffline(true);
  await screenshot(page, "health-pets");

  await button(page, /Miso.*Weight is slowly going down/).click();
  await expect(shown(page, /^Renal food/)).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
  await screenshot(page, "health-profile");
  await expectFitsLargeText(page);

  await button(page, "Weight is slowly going down").click();
  await expect(page.getByRole("img", { name: /over 365 days/ })).toHaveCount(6);
  await page.getByTestId("plot-glucose").click();
  await expect(page.getByRole("status").filter({ hasText: /Dec 2025.*mmol\/L at 07:50/ })).toBeVisible();
  await expectAccessible(page);
  await page.setViewportSize({ width: 390, height: 2900 });
  await screenshot(page, "health-trends-year");
  await page.getByRole("radio", { name: "90 days" }).click();
  await screenshot(page, "health-trends-90");
  await page.setViewportSize({ width: 390, height: 844 });
  await expectFitsLargeText(page);
  await button(page, "Back").click();

  await button(page, /^Timeline/).click();
  await expect(button(page, /^Insulin given/).first()).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, "health-timeline");
  await page.getByLabel("Search").fill("EATING insulin");
  await expect(button(page, /^Insulin skipped.*Not eating/).first()).toBeVisible();
  await expect(button(page, /^Insulin given/)).toHaveCount(0);
  await page.getByLabel("Search").fill("");
  await page.getByRole("combobox", { name: "Show" }).selectOption({ label: "Notes" });
  await button(page, "Show earlier").click();
  await expect(page.getByRole("heading", { name: /Jun 2025|Jul 2025/ }).first()).toBeVisible();
  await button(page, "Back").click();

  await button(page, /^Report/).click();
  await page.getByRole("radio", { name: "1 year" }).click();
  await screenshot(page, "health-report");
  expect(await downloaded(page, /CSV/)).toContain("2026-06-09,08:00,dose,Insulin,2.5 units,,given,");
  await button(page, /^Print/).click();
  const paper = await context.newPage();
  await paper.setContent((await page.locator("iframe").getAttribute("srcdoc"))!);
  await expect(page.frameLocator("iframe").locator("figure")).toHaveCount(6);
  await expect(paper.locator(".care")).toContainText(/Insulin.*2\.5 units · Every day at 08:00 and 20:00.*Renal food/s);
  await expect(paper.locator("body")).toContainText(
    /From 2 units twice a day to 2.5 units twice a day.*Vomiting.*Not eating/s,
  );
  await paper.pdf({ path: fileURLToPath(new URL("../.screenshots/health-report.pdf", import.meta.url)), format: "A4" });
  await paper.close();

  await goto("/settings");
  const exported = JSON.parse(await downloaded(page, /^Export all my data/));
  await expect(page.getByText(/but for the messages and photos/)).toBeVisible();
  const onServer = await pullRows(user);
  for (const kind of ["pets", "reminders", "logs", "doses", "entries"])
    expect(exported[kind]).toHaveLength(onServer[kind].length);
});

test("breaths are counted by tapping, and a symptom then takes three taps", async ({ open, server }) => {
  const user = await server.signIn();
  await seedPet(user);
  const { page } = await open.as(user);
  await button(page, /Biscuit/).click();
  await button(page, /^Add an entry/).click();
  await button(page, "Sleeping breaths").click();
  await button(page, /^Start/).click();
  await button(page, /Tap at each breath/).evaluate((pad: HTMLElement) =>
    Array.from({ length: 22 }, () => pad.click()),
  );
  await page.clock.fastForward(30_000);
  await expect(page.getByLabel("Breaths a minute")).toHaveValue("44");
  await expect(page.getByText("That is over 30")).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, "health-breaths");
  await button(page, "Save").dblclick();
  await expect(button(page, /^Sleeping breaths 44 a minute/)).toBeVisible();

  await button(page, "Add other").click();
  await button(page, "Cough").click();
  await button(page, "Save").click();
  await button(page, "Add Cough").waitFor();
  await button(page, "Back").click();
  for (const tap of [/Biscuit/, "Add Cough", "Save"]) await button(page, tap).click();
  const types = async () => (await pullRows(user)).entries.map(({ type }) => type).sort();
  await expect.poll(types).toEqual(["breaths", "cough", "cough"]);
  await expect(button(page, "Add Glucose")).toHaveCount(0);

  await button(page, /^Cough\s*Today/).click();
  await button(page, "Delete this entry").click();
  await button(page, "Delete").click();
  await expect.poll(types).toEqual(["breaths", "cough"]);
});

test("a reminder asks for a glucose reading, which is held against the vet's limits", async ({ open, server }) => {
  const user = await server.signIn();
  const pet = await seedPet(user);
  const { page, goto } = await open.as(user, { path: "/reminders/new" });
  await page.getByRole("radio", { name: "Reading" }).click();
  await page.getByLabel("Ask for").selectOption({ label: "Glucose" });
  await page.getByLabel("Title").fill("Morning check");
  await page.getByLabel("Time", { exact: true }).fill("11:00");
  await screenshot(page, "health-reminder");
  await button(page, "Save").click();
  await button(page, /^Enter reading/).click();
  await page.getByLabel("Glucose", { exact: true }).fill("3,1");
  await button(page, "Save").click();
  await expect(page.getByText("Choose the meter's unit")).toBeVisible();
  await page.getByRole("radio", { name: "mmol/L" }).click();
  await button(page, /^Your vet's limits/).click();
  await page.getByLabel("Low limit").fill("4");
  await button(page, "Save limits").click();
  await expect(page.getByText("Below the vet's limit")).toBeVisible();
  await screenshot(page, "health-glucose");
  await button(page, "Save").click();
  await expect(shown(page, /^Done at 10:3/)).toBeVisible();

  await seedLog(user, pet.id, TODAY);
  await goto("/pets");
  await expect(page.getByText("Glucose is below the vet's limit")).toBeVisible();
  await expect.poll(async () => (await pullRows(user)).doses).toHaveLength(1);
  expect((await user.call("GET", `/pets/${pet.id}/logs`)).body).toMatchObject([{ medsGiven: [] }]);
});

test("a slip is asked about, and a log on the wrong pet is moved or deleted", async ({ open, server }) => {
  const user = await server.signIn();
  const biscuit = await seedPet(user, { weightKg: 12 });
  const miso = await seedPet(user, { name: "Miso", species: "cat" });
  await seedLog(user, biscuit.id, TODAY, { note: "Really Miso's" });
  await seedLog(user, miso.id, "2026-06-09");
  const { page, goto } = await open.as(user, { path: `/log?petId=${biscuit.id}` });
  const logs = async () => (await pullRows(user)).logs.filter(({ date }) => date === TODAY);

  await page.getByLabel("Weight in kg").fill("420");
  for (let dose = 0; dose < 2; dose++) {
    await page.getByLabel("Other medication").fill("Gabapentin");
    await page.keyboard.press("Enter");
    await expect(page.getByLabel("Other medication")).toHaveValue("");
  }
  await button(page, "Save").click();
  await expect(page.getByText("420 kg is far from the last weight, 12 kg.")).toBeVisible();
  await button(page, "Change it").click();
  await page.getByLabel("Weight in kg").fill("4.2");
  await button(page, "Save").click();
  await button(page, "Yes, save it").click();
  await expect(page.getByText("Weight is down 65.0%")).toBeVisible();

  await goto(`/log?petId=${biscuit.id}`);
  await button(page, "Move this log").click();
  const dialog = page.getByRole("dialog");
  await dialog.getByRole("radio", { name: "Miso" }).click();
  await dialog.getByLabel("Date").fill("2026-06-09");
  await button(page, "Move").click();
  await expect(page.getByText(/That day already has a log/)).toBeVisible();
  await screenshot(page, "health-move");
  await dialog.getByLabel("Date").fill(TODAY);
  await button(page, "Move").click();
  await expect
    .poll(logs)
    .toMatchObject([{ petId: miso.id, note: "Really Miso's", weightKg: 4.2, medsGiven: ["Gabapentin", "Gabapentin"] }]);
  await expect(page.getByText("Weight is down")).toHaveCount(0);

  await goto(`/log?petId=${miso.id}`);
  await button(page, "Delete this log").click();
  await button(page, "Delete").click();
  await expect.poll(logs).toEqual([]);
});

test("a photo reaches another device, and so does a death, which ends the doses until it is undone", async ({
  open,
  server,
}) => {
  const user = await server.signIn();
  const pet = await seedPet(user);
  await seedReminder(user, pet.id, { time: "20:00" });
  const { page } = await open.as(user, { path: `/pets/${pet.id}` });
  const other = (await open.as(user)).page;
  const buffer = await sharp({ create: { width: 1600, height: 1200, channels: 3, background: "peru" } })
    .jpeg()
    .toBuffer();

  await button(page, "Edit").click();
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button(page, "Choose a photo").click()]);
  await chooser.setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer });
  await button(page, "Remove photo").waitFor();
  await screenshot(page, "health-photo");
  await button(page, "Save").click();
  await expect(other.locator('img[src^="data:image/jpeg"]')).toBeAttached();
  await expect(other.getByText("Insulin")).toBeVisible();

  await button(page, "Edit").click();
  await button(page, "Biscuit has died").click();
  await expectAccessible(page);
  await screenshot(page, "health-died-dialog");
  await button(page, "Stop the reminders").click();
  await expect(page.getByText("In memory of Biscuit")).toBeVisible();
  await screenshot(page, "health-died");
  await expect(other.getByText("In memory")).toBeVisible();
  await expect(other.getByText(/Insulin|Log missing/)).toHaveCount(0);

  await button(page, "Edit").click();
  await button(page, /^Undo/).click();
  await button(page, "Yes, undo it").click();
  await expect(other.getByText("Log missing")).toBeVisible();
  await expect(other.getByText("Insulin")).toBeVisible();
});
