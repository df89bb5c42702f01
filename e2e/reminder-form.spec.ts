import { button, expect, expectAccessible, screenshot, seedPet, seedReminder, test } from "./harness";
import { pressOnDose, runUntil, waitUntilSetFor } from "./harness/reminder-steps";
import { shownNotifications } from "./harness/notifications";

test.use({ serverOptions: { now: "2027-01-11T07:00:00Z" } });

test("twice-daily insulin is one form, and one card, whose times follow a new name and dose", async ({
  open,
  server,
}) => {
  const user = await server.signIn();
  await seedPet(user);
  await seedPet(user, { name: "Miso", species: "cat" });
  const { page } = await open.as(user, { path: "/reminders" });
  await expect(page.getByText("No reminders yet")).toBeVisible();
  await screenshot(page, "reminders-empty");
  await button(page, "Add reminder").click();
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText(["Choose a pet", "Enter a title"]);
  await screenshot(page, "reminder-form-errors");

  await page.getByLabel("Pet", { exact: true }).selectOption({ label: "Miso" });
  await page.getByLabel("Title").fill("Insulin");
  await page.getByLabel("Dose").fill("2 units");
  await button(page, "Add another time").click();
  await expect(page.getByLabel("Time 2", { exact: true })).toHaveValue("20:00");
  await expect(page.getByRole("main").last()).toContainText(/Today · 2 units08:00Today · 2 units20:00Tomorrow/);
  await expect(page.getByText("Not saved yet")).toBeHidden();
  await screenshot(page, "reminder-form");
  await expectAccessible(page);
  await button(page, "Save").dblclick();
  await expect(page.getByRole("switch")).toHaveCount(1);

  await button(page, "Edit Insulin").click();
  await page.getByLabel("Title").fill("ProZinc");
  await page.getByRole("switch", { name: "Same amount at every time" }).click();
  await page.getByLabel("Dose at 08:00").fill("3 units");
  await screenshot(page, "reminder-amounts");
  await button(page, "Save").click();
  await expect(page.getByText("3 units and 2 units")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Open Today").click();
  await expect(page.getByRole("group")).toContainText([/ProZinc.*3 units/, /ProZinc.*2 units/]);
});

test("a taper's next step follows its edited end, and a form saves only what it changed", async ({ open, server }) => {
  const user = await server.signIn();
  const steroid = { title: "Prednisolone", dose: "20 mg", startDate: "2027-01-05", endDate: "2027-01-24" };
  const flat = await seedReminder(user, (await seedPet(user)).id, steroid);
  const { page, goto } = await open.as(user, { path: `/reminders/${flat.id}/edit` });
  await page.getByLabel("End date").fill("2027-01-14");
  await button(page, "Add next step").click();
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText("Enter this step's dose");
  await page.getByLabel("Dose", { exact: true }).last().fill("10 mg");
  await button(page, "Save").click();
  const onServer = async () => (await user.call("GET", "/reminders")).body[0];
  await expect.poll(onServer).toMatchObject({ regimen: [{ endDate: "2027-01-14" }, { startDate: "2027-01-15" }] });

  await goto(`/reminders/${flat.id}/edit`);
  await page.getByLabel("Time", { exact: true }).fill("09:00");
  await user.call("PUT", "/reminders", { ...(await onServer()), dose: "15 mg", updatedAt: "2027-01-11T09:00:00Z" });
  await expect(page.getByText("has just been changed elsewhere")).toBeVisible();
  await button(page, "Save").click();
  await expect
    .poll(onServer)
    .toMatchObject({ time: "09:00", dose: "15 mg", regimen: [{}, { doses: [{ amount: "10 mg" }] }] });
});

test("reminders of one name are joined only if the owner says so", async ({ open, server }) => {
  const user = await server.signIn();
  const pet = await seedPet(user);
  for (const time of ["08:00", "20:00"]) await seedReminder(user, pet.id, { dose: "2 units", time });
  const { page } = await open.as(user, { path: "/reminders" });
  await expect(page.getByRole("switch")).toHaveCount(2);
  await screenshot(page, "reminders-join");
  await expectAccessible(page);
  await button(page, "Join them").click();
  await expect(page.getByRole("switch")).toHaveCount(1);
  await page.getByText("Every day at 08:00 and 20:00").click();
  await expect(button(page, "10 Jan 2027: Not recorded, Not recorded")).toBeVisible();
  await expect(button(page, "12 Jan 2027: Due later, Due later")).toBeVisible();
});

test("the form refuses a rule that can never fire, and asks before it is left", async ({ open, server }) => {
  const user = await server.signIn();
  await seedPet(user);
  const { page } = await open.as(user, { path: "/reminders/new?title=Fluids&type=treatment" });
  await page.getByLabel("Repeat").selectOption("weekly");
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText("Choose at least one day");
  await page.getByRole("checkbox", { name: "Saturday" }).click();
  await page.getByLabel("End date").fill("2027-01-13");
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText("None of the chosen days falls between the start and end dates");
  await screenshot(page, "reminder-weekly");
  await expectAccessible(page);
  await button(page, "Back").click();
  await button(page, "Keep editing").click();

  await page.getByLabel("Repeat").selectOption("everyN");
  await page.getByLabel("Every how many days").fill(" ３ ");
  await button(page, "Save").click();
  await expect
    .poll(async () => (await user.call("GET", "/reminders")).body)
    .toMatchObject([
      { type: "treatment", title: "Fluids", repeat: "everyN", intervalDays: 3, weekdays: null, timeZone: "UTC" },
    ]);
});

test("a follow-up's link fills the form in, and the appointment alerts a day ahead", async ({ open, server }) => {
  const user = await server.signIn();
  await seedPet(user, { name: "Miso" });
  const pet = await seedPet(user);
  const query = new URLSearchParams({ petId: pet.id, type: "appointment", title: "Bloods & <urine>" });
  const { page, goto } = await open.as(user, { path: `/reminders/new?${query}` });
  for (const [type, repeat] of [
    ["Medication", "daily"],
    ["Appointment", "once"],
  ]) {
    await page.getByRole("radio", { name: type }).click();
    await expect(page.getByLabel("Repeat")).toHaveValue(repeat);
  }
  await page.getByLabel("Date", { exact: true }).fill("2027-01-13");
  await page.getByLabel("Also alert ahead").selectOption({ label: "A day ahead" });
  await button(page, "Save").click();
  await expect(page.getByLabel("Title")).toBeHidden();
  await goto("/reminders");
  await waitUntilSetFor(page, "tomorrow at 08:00");
  await runUntil(page, "2027-01-12T08:00:00Z");
  await expect
    .poll(() => shownNotifications(page))
    .toEqual([{ title: "Biscuit: Bloods & <urine>", body: "Tomorrow at 08:00", buttons: [] }]);
});

test("moving a dose that has come due asks before it alerts again", async ({ open, server }) => {
  const user = await server.signIn();
  await seedReminder(user, (await seedPet(user)).id);
  const { page } = await open.as(user, { path: "/reminders" });
  await waitUntilSetFor(page, "today at 08:00");
  server.clock.set("2027-01-11T08:10:00Z");
  await runUntil(page, "2027-01-11T08:10:00Z");
  await waitUntilSetFor(page, "today at 08:30");

  for (const [time, choice, next] of [
    ["09:00", "Start with the next dose", "tomorrow at 09:00"],
    ["10:00", "Alert again today at 10:00", "today at 10:00"],
  ] as const) {
    await button(page, "Edit Insulin").click();
    await page.getByLabel("Time", { exact: true }).fill(time);
    await button(page, "Save").click();
    await button(page, choice).click();
    await waitUntilSetFor(page, next);
  }
});

test("moving a dose from 23:30 to 00:30, just after it was given, brings a warning", async ({ open, server }) => {
  server.clock.set("2027-01-11T23:30:00Z");
  const user = await server.signIn();
  await seedReminder(user, (await seedPet(user)).id, { time: "23:30" });
  const { page } = await open.as(user, { path: "/pets" });
  await pressOnDose(page, "Biscuit, Insulin, 23:30", "Mark given", "Given at");
  await button(page, "Reminders").click();
  await button(page, "Edit Insulin").click();
  await page.getByLabel("Time", { exact: true }).fill("00:30");
  await button(page, "Save").click();
  await expect(page.getByRole("dialog")).toContainText(/due tomorrow at 00:30, only (1 h|5\d min) after/);
  await button(page, "Save, and skip that dose").click();
  await waitUntilSetFor(page, "Wed 13 Jan at 00:30");
});
