import type { Page } from "@playwright/test";
import { button, expect, expectAccessible, screenshot, seedPet, test } from "./harness";
import { doseRow, pressOnDose, runUntil } from "./harness/reminder-steps";

// A Monday.
test.use({ serverOptions: { now: "2027-01-11T07:30:00Z" } });

const insulinAt = (time: string) => `Miso, Insulin, ${time}`;
const FLUIDS = "Miso, Fluids, 18:00";

async function addReminder(page: Page, title: string, dose: string, fill: () => Promise<unknown>) {
  await button(page, "Add reminder").click();
  await page.getByLabel("Title").fill(title);
  await page.getByLabel("Dose (optional)").fill(dose);
  await fill();
  await button(page, "Save").click();
  await expect(page.getByRole("switch", { name: title })).toBeVisible();
}

async function changeInsulin(page: Page, label: string, value: string) {
  await button(page, "Edit Insulin").click();
  await page.getByLabel(label, { exact: true }).fill(value);
  await button(page, "Save").click();
  await expect(page.getByLabel("Title")).toBeHidden();
}

test("a diabetic cat's week, set up in the app and lived on two devices", async ({ open, server }) => {
  test.slow();
  const user = await server.signIn();
  await seedPet(user, { name: "Miso", species: "cat" });
  const devices = [await open.as(user, { path: "/reminders" }), await open.as(user, { path: "/today" })] as const;
  const [kitchen, pocket] = devices;
  const [a, b] = [kitchen.page, pocket.page];

  /** Moves every clock, and opens Today on both devices. */
  async function at(dayAndTime: string) {
    const instant = `2027-01-${dayAndTime.replace(" ", "T")}:00Z`;
    server.clock.set(instant);
    for (const { page, goto } of devices) {
      await runUntil(page, instant);
      await goto("/today");
      await expect(page.getByRole("main").getByText("up to date")).toBeVisible();
    }
  }
  const give = (page: Page, name: string) => pressOnDose(page, name, "Mark given", /Given at/);

  await test.step("Monday: five medicines are five cards", async () => {
    const time = a.getByLabel("Time", { exact: true });
    await addReminder(a, "Insulin", "2 units", async () => {
      await button(a, "Every few hours").click();
      await button(a, "Every 12 hours").click();
      await a.getByLabel("Instructions").fill("After she has eaten");
    });
    await addReminder(a, "Fluids", "100 ml", async () => {
      await time.fill("18:00");
      await a.getByLabel("Repeat").selectOption("everyN");
      await a.getByLabel("Every how many days").fill("3");
    });
    await addReminder(a, "Prednisolone", "5 mg", async () => {
      await button(a, "Add another time").click();
      await a.getByLabel("End date").fill("2027-01-13");
      await button(a, "Add next step").click();
      await expect(a.getByText("Starts: Thu 14 Jan")).toBeVisible();
      await a.getByLabel("Dose", { exact: true }).last().fill("2.5 mg");
      await screenshot(a, "reminder-taper");
      await expectAccessible(a);
    });
    await addReminder(a, "Gabapentin", "1 capsule", async () => {
      await a.getByLabel("Repeat").selectOption("asNeeded");
      await a.getByLabel("Least hours").fill("8");
    });
    await addReminder(a, "Solensia", "1 vial", async () => {
      await time.fill("10:00");
      await a.getByLabel("Repeat").selectOption("everyNMonths");
      await a.getByLabel("Start date").fill("2027-01-16");
    });
    await a.getByText("2 units", { exact: true }).click();
    await button(a, "Count the stock").click();
    await a.getByLabel("Amount left").fill("40");
    await a.getByRole("radio", { name: "units" }).click();
    await button(a, "Save").click();
    await expect(a.getByText("40 units left: runs out in 10 days").last()).toBeVisible();
    await button(a, "Back").click();
    await screenshot(a, "reminders");
    await expect(doseRow(b, "Miso, Gabapentin")).toBeVisible();

    await at("11 08:05");
    await give(a, insulinAt("08:00"));
    await expect(doseRow(b, insulinAt("08:00"))).toContainText("Given at 08:05");
    await give(b, "Miso, Prednisolone, 08:00");
    await at("11 20:00");
    await screenshot(a, "today-evening");
    for (const name of [FLUIDS, insulinAt("20:00")]) await give(b, name);
  });

  await test.step("Tuesday: both give the insulin, one of them offline", async () => {
    await at("12 08:00");
    await pocket.context.setOffline(true);
    for (const page of [a, b]) await give(page, insulinAt("08:00"));
    await pocket.context.setOffline(false);
    for (const page of [a, b])
      await expect(doseRow(page, insulinAt("08:00"))).toContainText("Given twiceIf it really was");
    await expect(button(a, "Call a vet")).toBeVisible();
    await screenshot(a, "today-given-twice");
    await expectAccessible(a);
  });

  await test.step("Wednesday: a pill as needed, and a second that would be too soon", async () => {
    await at("13 14:00");
    await pressOnDose(a, "Miso, Gabapentin, as needed", "Give now", "Last given by you today at 14:00");
    await at("13 17:00");
    await button(b, "Give now: Miso, Gabapentin").click();
    await expect(b.getByRole("dialog")).toContainText(/today at 14:00, 3 h before.*at least 8 h/);
    await button(b, "Don't record it").click();
  });

  await test.step("Thursday: the taper steps down, and two edits cross", async () => {
    await at("14 12:00");
    for (const time of ["08:00", "20:00"])
      await expect(doseRow(a, `Miso, Prednisolone, ${time}`)).toContainText("2.5 mg");
    for (const { goto } of devices) await goto("/reminders");
    await expect(button(b, "Edit Insulin")).toBeVisible();
    await pocket.context.setOffline(true);
    await changeInsulin(b, "Dose (optional)", "1 unit");
    await changeInsulin(b, "Time 2", "20:30");
    server.clock.set("2027-01-14T12:10:00Z");
    await runUntil(a, "2027-01-14T12:10:00Z");
    await changeInsulin(a, "Dose (optional)", "3 units");
    await pocket.context.setOffline(false);
    for (const page of [a, b]) {
      await expect(page.getByText("Miso's Insulin was changed on two devices").locator("../../..")).toContainText(
        /In use.*3 units · Every day at 08:00 and 20:30.*Not in use.*1 unit/,
      );
      await screenshot(page, "reminders-crossed");
      await button(page, "Keep the one in use").click();
    }
  });

  await test.step("Friday: Thursday's fluids are given a day late, and counted on from", async () => {
    await at("15 18:30");
    await doseRow(b, FLUIDS).getByRole("button", { name: "Mark given" }).click();
    await button(b, "Just now").click();
    await button(b, "Next dose Mon 18 Jan").click();
    await button(b, "Back").click();
    await button(b, "Reminders").click();
    await expect(b.getByText("Next: Mon 18 Jan at 18:00")).toBeVisible();
    await b.getByRole("switch", { name: "Insulin" }).click();
    await expect(b.getByText("Paused")).toBeVisible();
  });

  await test.step("Saturday: the injection, and the insulin is resumed", async () => {
    await at("16 10:15");
    await give(a, "Miso, Solensia, 10:00");
    await expect(doseRow(a, insulinAt("08:00"))).toContainText("Paused");
    await kitchen.goto("/reminders");
    await expect(a.getByText("Next: Tue 16 Feb at 10:00")).toBeVisible();
    await a.getByRole("switch", { name: "Insulin" }).click();
    await expect(a.getByText("Next: today at 20:30")).toBeVisible();
  });

  await test.step("Sunday: the calendar tells the week, and Wednesday's dose is still 2 units", async () => {
    await at("17 09:30");
    await pocket.goto("/reminders");
    await b.getByText("3 units", { exact: true }).click();
    for (const day of [
      "11 Jan 2027: Given, Given",
      "12 Jan 2027: Given twice, Not recorded",
      "15 Jan 2027: Not recorded, Paused",
      "16 Jan 2027: Paused, Not recorded",
    ]) {
      await expect(button(b, day)).toBeVisible();
    }
    await screenshot(b, "medicine");
    await button(b, /^13 Jan/).click();
    await doseRow(b, insulinAt("20:00")).getByRole("button", { name: "Mark given" }).click();
    await button(b, /^On time/).click();
    await expect(doseRow(b, insulinAt("20:00"))).toContainText(/2 units.*Given at 20:00/);
    await expect(b.getByText(/^30 units left/).last()).toBeVisible();
    await expect(b.getByText("From 1 unit twice a day to 3 units twice a day")).toBeVisible();
    await screenshot(b, "medicine-day");
    await button(b, "Delete Insulin").hover();
    await screenshot(b, "medicine-end");
    await expectAccessible(b);
  });
});
