import { button, expect, expectAccessible, screenshot, seedPet, seedReminder, test } from "./harness";
import { runUntil, shownAlerts, waitUntilSetFor } from "./harness/reminder-steps";

test.use({ serverOptions: { now: "2027-01-11T07:00:00Z" } });

test("twice-daily insulin is one form, and a new dose is offered to its twin", async ({ open, server }) => {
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
  await expect(page.getByRole("main").last()).toContainText("Today08:00Today20:00Tomorrow08:00Tomorrow20:00");
  await expectAccessible(page);
  await button(page, "Save").dblclick();
  await expect(page.getByRole("switch")).toHaveCount(2);

  await page.getByText("Every day at 08:00").click();
  await page.getByLabel("Dose").fill("3 units");
  await button(page, "Save").click();
  await expect(page.getByText("Change the dose at 20:00 too?")).toBeVisible();
  await screenshot(page, "reminder-twins");
  await button(page, "Change both").click();
  await expect(page.getByText("3 units", { exact: true })).toHaveCount(2);
  await expectAccessible(page);

  await button(page, "Delete Insulin at 20:00").click();
  await button(page, "Delete reminder").click();
  await expect(page.getByRole("switch")).toHaveCount(1);
});

test("a taper continues from the day after, and steps that overlap get a warning", async ({ open, server }) => {
  const user = await server.signIn();
  await seedPet(user, { name: "Miso" });
  const { page } = await open.as(user, { path: "/reminders" });
  await button(page, "Add reminder").click();
  await page.getByLabel("Title").fill("Prednisolone");
  await page.getByLabel("Dose").fill("5 mg");
  await page.getByLabel("End date").fill("2027-01-17");
  await button(page, "Save and add next step").click();

  await expect(page.getByRole("heading", { name: "Next step" })).toBeVisible();
  await expect(page.getByLabel("Start date")).toHaveValue("2027-01-18");
  await expect(page.getByLabel("End date")).toHaveValue("2027-01-24");
  await page.getByLabel("Dose").fill("2.5 mg");
  await screenshot(page, "reminder-next-step");
  await page.getByLabel("Start date").fill("2027-01-17");
  await expect(page.getByText("Prednisolone, 5 mg, is also due from Sun 17 Jan at 08:00.")).toBeVisible();
  await button(page, "Save and add next step").hover();
  await screenshot(page, "reminder-overlap");
  await button(page, "Save").click();
  await button(page, "Keep editing").click();
  await page.getByLabel("Start date").fill("2027-01-18");
  await button(page, "Save").click();
  await expect(page.getByText("Every day at 08:00, from Mon 18 Jan until Sun 24 Jan")).toBeVisible();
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
  await page.getByLabel("Date", { exact: true }).fill("2027-01-13");
  await page.getByLabel("Also alert ahead").selectOption({ label: "A day ahead" });
  await button(page, "Save").click();
  await expect(page.getByLabel("Title")).toBeHidden();
  await goto("/reminders");
  await waitUntilSetFor(page, "tomorrow at 08:00");
  await runUntil(page, "2027-01-12T08:00:00Z");
  await expect
    .poll(() => shownAlerts(page))
    .toEqual([{ title: "Biscuit: Bloods & <urine>", body: "Tomorrow at 08:00", buttons: [] }]);
});

test("moving a dose that has alerted asks before it alerts again", async ({ open, server }) => {
  const user = await server.signIn();
  await seedReminder(user, (await seedPet(user)).id);
  const { page } = await open.as(user, { path: "/reminders" });
  await waitUntilSetFor(page, "today at 08:00");
  await runUntil(page, "2027-01-11T08:30:00Z");

  for (const [time, choice, next] of [
    ["09:00", "Start with the next dose", "tomorrow at 09:00"],
    ["10:00", "Alert again today at 10:00", "today at 10:00"],
  ] as const) {
    await page.getByText("Every day at").click();
    await page.getByLabel("Time", { exact: true }).fill(time);
    await button(page, "Save").click();
    await button(page, choice).click();
    await expect(page.getByText(`Next: ${next}`)).toBeVisible();
    await waitUntilSetFor(page, next);
    await page.getByText("What is due").click();
    await expect(page.getByRole("group")).toContainText(
      time === "09:00" ? "Alerted earlier, not recorded" : "Due later",
    );
    await button(page, "Back").click();
  }
});
