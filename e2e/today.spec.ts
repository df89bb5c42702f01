import type { TestServer } from "../server/src/testing";
import { pullRows } from "../server/src/records/testing/rows";
import { button, expect, expectAccessible, screenshot, seedPet, seedReminder, test } from "./harness";
import { pullRows } from "../server/src/records/testing/rows";
import { doseRow, runUntil, shownAlerts, waitUntilSetFor } from "./harness/reminder-steps";

test.use({ serverOptions: { now: "2027-01-11T13:20:00Z" } });

const timeZone = "America/New_York";

async function seedHousehold(server: TestServer) {
  const user = await server.signIn();
  const miso = await seedPet(user, { name: "Miso", species: "cat" });
  const biscuit = await seedPet(user);
  for (const time of ["08:00", "20:00"]) await seedReminder(user, miso.id, { dose: "2 units", time, timeZone });
  await seedReminder(user, biscuit.id, { title: "Carprofen", dose: "50 mg", time: "23:30", timeZone });
  return user;
}

test("Today records a dose, corrects its time, undoes it and looks back", async ({ open, server }) => {
  const { page } = await open.as(await seedHousehold(server), { path: "/pets", timezoneId: timeZone });
  await expect(page.getByText("08:00 · Not recorded")).toBeVisible();
  await screenshot(page, "today-card");
  await page.getByText("See today's doses").click();

  const morning = doseRow(page, "Miso, Insulin, 08:00");
  await morning.getByRole("button", { name: "Mark given" }).click();
  await expect(morning).toContainText(/Given at 08:2\d/);
  await morning.getByRole("button", { name: "Change time" }).click();
  await page.getByLabel("Time", { exact: true }).fill("18:10");
  await button(page, "Save").click();
  await expect(page.getByText("Choose a time that has passed")).toBeVisible();
  await screenshot(page, "today-change-time");
  await page.getByLabel("Time", { exact: true }).fill("08:10");
  await button(page, "Save").click();
  await expect(morning).toContainText("Given at 08:10");

  const dog = doseRow(page, "Biscuit, Carprofen, 23:30");
  await dog.getByRole("button", { name: "Skip" }).click();
  await expect(dog).toContainText("Skipped");
  await screenshot(page, "today");
  await expectAccessible(page);
  await dog.getByRole("button", { name: "Undo" }).click();
  await expect(dog).toContainText("Due");

  await button(page, "Previous day").click();
  await expect(page.getByRole("heading", { name: "Yesterday" })).toBeVisible();
  await morning.getByRole("button", { name: "Mark given" }).click();
  await expect(morning).toContainText("Given at 08:00");
  await button(page, "Back to today").click();

  await test.step("after midnight, last night's dose is still at hand and keeps its day", async () => {
    await runUntil(page, "2027-01-12T05:20:00Z");
    await expect(page.getByRole("heading", { name: "Last night" })).toBeVisible();
    await dog.first().getByRole("button", { name: "Mark given" }).click();
    await expect(dog).toContainText([/Given today at 00:2\d/, "Due"]);
    await screenshot(page, "today-last-night");
  });
});

test("after a flight, home time holds until the owner chooses", async ({ open, server }) => {
  const { page } = await open.as(await seedHousehold(server), { path: "/reminders", timezoneId: "Europe/London" });
  await expect(page.getByText("Miso: Insulin").locator("..")).toContainText(
    "On New York time12 h gapNext: tomorrow at 01:00 hereOn London time7 h gapNext: today at 20:00 here",
  );
  await screenshot(page, "travel");
  await expectAccessible(page);
  await button(page, "Keep New York time").click();
  await expect(page.getByText("Every day at 20:00 New York time")).toBeVisible();
  await expect(page.getByText("Next: tomorrow at 01:00 here")).toBeVisible();
  await screenshot(page, "reminders-away");

  await page.reload();
  await button(page, "Choose again").click();
  await button(page, "Use London time").click();
  await expect(page.getByText("Next: today at 20:00", { exact: true })).toBeVisible();
  await waitUntilSetFor(page, "today at 20:00");
  await screenshot(page, "reminders");
});

test("two devices share doses and reminders, and neither brings back the old ones", async ({ open, server }) => {
  const user = await seedHousehold(server);
  const home = await open.as(user, { path: "/today", timezoneId: timeZone });
  const away = await open.as(user, { path: "/today", timezoneId: timeZone });
  const MORNING = "Miso, Insulin, 08:00";
  const EVENING = "Miso, Insulin, 20:00";
  const press = async ({ page }: typeof home, name: string, label: string, shows: string) => {
    await doseRow(page, name).getByRole("button", { name: label }).click();
    await expect(doseRow(page, name)).toContainText(shows);
  };
  const onServer = () => pullRows(user);
  await expect(doseRow(away.page, EVENING)).toBeVisible();

  await away.context.setOffline(true);
  await press(away, MORNING, "Skip", "Skipped");
  await away.goto("/reminders");
  await away.page.getByRole("switch", { name: "Carprofen at 23:30" }).click();
  await expect(away.page.getByText("Off", { exact: true })).toBeVisible();

  server.clock.set("2027-01-11T13:25:00Z");
  await runUntil(home.page, "2027-01-11T13:25:00Z");
  await press(home, MORNING, "Mark given", "Given at");
  await press(home, EVENING, "Mark given", "Given at");
  await home.goto("/reminders");
  await button(home.page, "Delete Carprofen at 23:30").click();
  await button(home.page, "Delete reminder").click();
  await expect.poll(onServer).toMatchObject({ doses: [{}, {}], reminders: [{}, {}] });

  await away.context.setOffline(false);
  await expect(away.page.getByText("Carprofen")).toBeHidden();
  await away.goto("/today");
  await expect(doseRow(away.page, MORNING)).toContainText("Given at");
  await expect(doseRow(away.page, EVENING)).toContainText("Given at");
  expect(await onServer()).toMatchObject({ doses: [{ status: "given" }, { status: "given" }], reminders: [{}, {}] });

  // Neither the evening's insulin nor the deleted tablet is left to alert on the other device.
  await away.goto("/reminders");
  await waitUntilSetFor(away.page, "tomorrow at 08:00");
  await runUntil(away.page, "2027-01-12T13:00:00Z");
  await expect.poll(() => shownAlerts(away.page)).toMatchObject([{ body: "2 units · Planned for 08:00" }]);
});

test("long names and doubled text fit every reminder screen", async ({ open, server }) => {
  const user = await server.signIn();
  const pet = await seedPet(user, { name: "Sir Bartholomew Wigglesworth the Third" });
  const long = { title: "Methylprednisolone acetate", dose: "Half a 4 mg tablet, crushed into food", timeZone };
  const { id } = await seedReminder(user, pet.id, { ...long, repeat: "weekly", weekdays: [1, 3, 5] });
  const { page, goto } = await open.as(user, { path: null, timezoneId: timeZone });
  for (const [name, path, shows] of [
    ["reminders", "/reminders", long.title],
    ["today", "/today", long.title],
    ["form", `/reminders/${id}`, "Wed 13 Jan"],
  ] as const) {
    await goto(path);
    await page.evaluate(() => (document.documentElement.style.fontSize = "200%"));
    await page.getByText(shows).last().scrollIntoViewIfNeeded();
    await screenshot(page, `large-text-${name}`);
    const overflowing = await page
      .getByRole("main")
      .last()
      .evaluate((main) =>
        [...main.querySelectorAll("*")]
          .filter((it) => it.getBoundingClientRect().right > innerWidth + 1)
          .map((it) => it.textContent),
      );
    expect(overflowing).toEqual([]);
  }
});
