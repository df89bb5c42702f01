import { pullRows } from "../server/src/records/testing/rows";
import type { TestServer } from "../server/src/testing";
import {
  button,
  expect,
  expectAccessible,
  expectFitsLargeText,
  screenshot,
  seedCourse,
  seedPet,
  seedReminder,
  test,
} from "./harness";
import { doseRow, pressOnDose, runUntil, waitUntilSetFor } from "./harness/reminder-steps";

test.use({ serverOptions: { now: "2027-01-11T13:20:00Z" } });

const timeZone = "America/New_York";
const [MORNING, EVENING, DOG] = ["Miso, Insulin, 08:00", "Miso, Insulin, 20:00", "Biscuit, Carprofen, 23:30"];

async function seedHousehold(server: TestServer) {
  const user = await server.signIn();
  const miso = await seedPet(user, { name: "Miso", species: "cat" });
  const biscuit = await seedPet(user);
  await seedCourse(user, miso.id, { evening: "20:00", timeZone, instructions: "After she has eaten" });
  await seedReminder(user, biscuit.id, { title: "Carprofen", dose: "50 mg", time: "23:30", timeZone });
  return user;
}

test("a dose is recorded in one tap, corrected, undone, and asked about when early or late", async ({
  open,
  server,
}) => {
  const { page } = await open.as(await seedHousehold(server), { path: "/pets", timezoneId: timeZone });
  await expect(page.getByText("08:00 · Due now")).toBeVisible();
  await screenshot(page, "today-card");
  await pressOnDose(page, MORNING, "Mark given", /Given at 08:2\d/);
  await button(page, "Open Today").click();

  await doseRow(page, MORNING).getByRole("button", { name: "Edit" }).click();
  for (const [date, time, problem] of [
    ["2027-01-11", "18:10", "Choose a time that has passed"],
    ["2026-01-11", "08:10", "That is long before this dose was due"],
    ["2027-01-11", "08:10", null],
  ]) {
    await page.getByLabel("Date", { exact: true }).fill(date);
    await page.getByLabel("Time", { exact: true }).fill(time);
    await button(page, "Save").click();
    await expect(problem ? page.getByText(problem) : page.getByText("Given at 08:10").last()).toBeVisible();
  }

  await test.step("the evening's dose, marked in the morning, brings a question", async () => {
    await doseRow(page, EVENING).getByRole("button", { name: "Mark given" }).click();
    await expect(page.getByRole("dialog")).toContainText("Insulin, 2 units, was given by you today at 08:10");
    await screenshot(page, "today-guard");
    await button(page, "Don't record it").click();
    await expect(doseRow(page, EVENING)).toContainText("Due later");
  });

  await test.step("a double tap is one action", async () => {
    const slowly = { clickCount: 2, delay: 60 };
    await doseRow(page, DOG).getByRole("button", { name: "Skip" }).click(slowly);
    await expect(doseRow(page, DOG)).toContainText("Skipped");
    await screenshot(page, "today");
    await expectAccessible(page);
    await doseRow(page, DOG).getByRole("button", { name: "Undo" }).click(slowly);
    await expect(doseRow(page, DOG)).toContainText("Due later");
    await expect(page.getByRole("dialog")).toBeHidden();
  });

  await test.step("last night's dose gets no time until the owner gives one", async () => {
    await button(page, "Previous day").click();
    await expect(page.getByRole("heading", { name: "Yesterday" })).toBeVisible();
    await doseRow(page, DOG).getByRole("button", { name: "Mark given" }).click();
    await expect(page.getByRole("heading", { name: "When was it given?" })).toBeVisible();
    await screenshot(page, "today-when");
    await button(page, "On time, yesterday at 23:30").click();
    await expect(doseRow(page, DOG)).toContainText("Given at 23:30");
    await button(page, "Back to today").click();
  });

  await test.step("after midnight, last night's dose is still at hand and keeps its day", async () => {
    await runUntil(page, "2027-01-12T05:20:00Z");
    await expect(page.getByRole("heading", { name: "Yesterday" })).toBeVisible();
    await doseRow(page, DOG).first().getByRole("button", { name: "Mark given" }).click();
    await expect(doseRow(page, DOG)).toContainText([/Given today at 00:2\d/, "Due later"]);
  });
});

test("an undone dose of a paused or deleted reminder can be recorded again", async ({ open, server }) => {
  const { page, goto } = await open.as(await seedHousehold(server), { path: "/today", timezoneId: timeZone });
  for (const name of [EVENING, DOG]) await pressOnDose(page, name, "Skip", "Skipped");
  await goto("/reminders");
  await page.getByRole("switch", { name: "Insulin" }).click();
  await page.getByText("Every day at 23:30").click();
  await button(page, "Delete Carprofen").click();
  await button(page, "Delete reminder").click();
  await expect(page.getByRole("switch", { name: "Insulin" })).not.toBeChecked();
  await expect(page.getByRole("switch")).toHaveCount(1);
  await button(page, "Open Today").click();

  await pressOnDose(page, EVENING, "Undo", "Paused");
  await pressOnDose(page, DOG, "Undo", "Reminder deleted");
  await screenshot(page, "today-paused");
  for (const name of [EVENING, DOG]) {
    await doseRow(page, name).getByRole("button", { name: "Mark given" }).click();
    await button(page, "It was given: record it").click();
    await expect(doseRow(page, name)).toContainText("Given at");
  }
});

test("after a flight, home time holds until the owner chooses", async ({ open, server }) => {
  const { page } = await open.as(await seedHousehold(server), { path: "/reminders", timezoneId: "Europe/London" });
  await expect(page.getByText("Miso: Insulin").locator("..")).toContainText(
    "On New York time12 h gapNext: tomorrow at 01:00 hereOn London time7 h gapNext: today at 20:00 here",
  );
  await screenshot(page, "travel");
  await expectAccessible(page);
  await button(page, "Keep New York time").click();
  await expect(page.getByText("Every day at 08:00 and 20:00 New York time")).toBeVisible();
  await expect(page.getByText("Next: tomorrow at 01:00 here")).toBeVisible();

  await page.reload();
  await button(page, "Choose again").click();
  await button(page, "Use London time").click();
  await expect(page.getByText("Next: today at 20:00", { exact: true })).toBeVisible();
  // The morning's dose has no record, so its follow-up is still to come.
  await waitUntilSetFor(page, "today at 13:30");
});

test("a skip on a phone that is offline never hides a giving", async ({ open, server }) => {
  const user = await seedHousehold(server);
  const home = await open.as(user, { path: "/today", timezoneId: timeZone });
  const away = await open.as(user, { path: "/today", timezoneId: timeZone });
  await expect(doseRow(away.page, MORNING)).toBeVisible();
  await away.context.setOffline(true);
  await pressOnDose(home.page, MORNING, "Mark given", "Given at");
  await pressOnDose(away.page, MORNING, "Skip", "Skipped");
  await away.context.setOffline(false);
  for (const { page } of [home, away])
    await expect(doseRow(page, MORNING)).toContainText(/Given.*Skipped|Skipped.*Given/);
  expect((await pullRows(user)).doses).toHaveLength(2);
});

test("long names and doubled text fit every reminder screen, on the 12-hour clock", async ({ open, server }) => {
  const user = await server.signIn();
  const pet = await seedPet(user, { name: "Sir Bartholomew Wigglesworth the Third" });
  const long = { title: "Methylprednisolone acetate", dose: "Half a 4 mg tablet, crushed into food", timeZone };
  const { id } = await seedCourse(user, pet.id, { ...long, evening: "20:00", repeat: "weekly", weekdays: [1, 3, 5] });
  const { page, goto } = await open.as(user, { path: null, timezoneId: timeZone, locale: "en-US" });
  for (const path of ["/pets", "/reminders", "/today", `/reminders/${id}`, `/reminders/${id}/edit`]) {
    await goto(path);
    await expect(page.getByText(/8:00\sPM/).last()).toBeVisible();
    await expectFitsLargeText(page);
  }
  await goto(`/reminders/${id}`);
  await page.evaluate(() => (document.documentElement.style.fontSize = "200%"));
  await expect(button(page, /^11 Jan 2027/).getByText("11")).toHaveCSS("font-size", "28px");
});
