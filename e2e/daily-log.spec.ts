import type { Page } from "@playwright/test";
import { button, expect, expectAccessible, screenshot, seedLog, seedPet, seedReminder, test } from "./harness";

const TODAY = "2026-06-10";
test.use({ serverOptions: { now: `${TODAY}T10:30:00Z` } });

const score = (page: Page, metric: string, value: number) =>
  page.getByRole("radiogroup", { name: metric }).getByRole("radio", { name: String(value) });
const logsOf = async (user, pet) => (await user.call("GET", `/pets/${pet.id}/logs`)).body;

async function openLog(page: Page) {
  await expect(page.getByText("Biscuit").first()).toBeVisible();
  await button(page, "Log").click();
}

async function scoreDay(page: Page, appetite: number, mobility: number, mood: number) {
  await score(page, "Appetite", appetite).click();
  await score(page, "Mobility", mobility).click();
  await score(page, "Mood", mood).click();
}

test("Acceptance 2: Editing a log", async ({ open, server }) => {
  const user = await server.signIn();
  const pet = await seedPet(user);
  const { page } = await open.as(user);

  // An ordinary day: these five taps.
  await openLog(page);
  await scoreDay(page, 2, 3, 4);
  await button(page, "Save").click();
  await expect.poll(() => logsOf(user, pet)).toMatchObject([{ date: TODAY, appetite: 2, mobility: 3, mood: 4 }]);
  const [first] = await logsOf(user, pet);

  await button(page, "Log").click();
  await expect(score(page, "Appetite", 2)).toBeChecked();
  await expect(score(page, "Mobility", 3)).toBeChecked();
  await expect(score(page, "Mood", 4)).toBeChecked();
  await expectAccessible(page);
  await screenshot(page, "daily-log");
  await score(page, "Mood", 5).click();
  await button(page, "Save").click();

  await expect.poll(() => logsOf(user, pet)).toMatchObject([{ id: first.id, appetite: 2, mobility: 3, mood: 5 }]);
});

test("Acceptance 3: Future dates", async ({ open, server }) => {
  const user = await server.signIn();
  const pet = await seedPet(user);
  const { page } = await open.as(user);
  await openLog(page);
  await scoreDay(page, 2, 3, 4);
  await expect(button(page, "Next day")).toBeDisabled();

  await page.getByLabel("Date").fill("2026-06-11");

  await expect(page.getByLabel("Date")).toHaveAccessibleDescription(/A future day cannot be logged/);
  await expect(button(page, "Save")).toBeDisabled();
  await screenshot(page, "daily-log-future");

  await page.getByLabel("Date").fill(TODAY);
  await button(page, "Save").click();
  await expect.poll(() => logsOf(user, pet)).toMatchObject([{ date: TODAY, appetite: 2 }]);
});

test("the checklist and the dose records are one truth", async ({ open, server }) => {
  const user = await server.signIn();
  const pet = await seedPet(user);
  await seedReminder(user, pet.id, { title: "Insulin", dose: "2 units", time: "10:00" });
  const { page, goto } = await open.as(user, { path: "/log" });
  const insulin = page.getByRole("checkbox", { name: "Insulin · 2 units · 10:00" });
  const medsOnServer = async () => (await logsOf(user, pet))[0]?.medsGiven;

  await insulin.click();
  await expect(insulin).toBeChecked();
  await scoreDay(page, 4, 4, 4);
  await page.getByLabel("Other medication").fill("Fish oil");
  await button(page, "Add medication").click();
  await expect(page.getByRole("checkbox", { name: "Fish oil" })).toBeChecked();
  await page.getByLabel("Note").scrollIntoViewIfNeeded();
  await screenshot(page, "daily-log-medications");
  await button(page, "Save").click();
  await expect.poll(medsOnServer).toEqual(["Insulin · 2 units · 10:00", "Fish oil"]);

  await goto("/today");
  await page.getByRole("button", { name: /^Undo/ }).click();
  await expect.poll(medsOnServer).toEqual(["Fish oil"]);
  await goto("/log");
  await expect(page.getByRole("checkbox", { name: "Fish oil" })).toBeChecked();
  await expect(insulin).not.toBeChecked();

  await goto("/today");
  await page.getByRole("button", { name: /^Mark given/ }).click();
  await expect(page.getByRole("button", { name: /^Undo/ })).toBeVisible();
  await goto("/log");
  await expect(insulin).toBeChecked();
  await expect(page.getByRole("checkbox")).toHaveCount(2);
});

test("bad input is explained beside its field, and nothing typed is lost unasked", async ({ open, server }) => {
  const user = await server.signIn();
  const pet = await seedPet(user);
  await seedPet(user, { name: "Miso", species: "cat" });
  await seedLog(user, pet.id, "2026-06-09", { note: "Slept well" });
  const { page } = await open.as(user);
  await openLog(page);
  const [weight, note] = [page.getByLabel("Weight in kg"), page.getByLabel("Note")];

  await note.fill("Licking a paw");
  await weight.fill("heavy");
  await button(page, "Save").click();
  await expect(weight).toHaveAccessibleDescription("Enter a number, like 4.5");
  await expect(page.getByRole("radiogroup", { name: "Mood" })).toHaveAccessibleDescription(/Choose a score/);
  await expect(score(page, "Appetite", 1)).toBeFocused();
  await screenshot(page, "daily-log-errors");

  await page.keyboard.press("Space");
  await expect(score(page, "Appetite", 1)).toBeChecked();
  await page.keyboard.press("ArrowRight");
  await expect(score(page, "Appetite", 2)).toBeChecked();

  const waysOut = [
    () => button(page, "Back").click(),
    () => page.evaluate(() => history.back()),
    () => button(page, "Previous day").click(),
    () => page.getByRole("radio", { name: "Miso" }).click(),
  ];
  for (const leave of waysOut) {
    await leave();
    await button(page, "Keep editing").click();
    await expect(note).toHaveValue("Licking a paw");
    await expect(page).toHaveURL(/\/app\/log$/);
  }

  await button(page, "Previous day").click();
  await expectAccessible(page);
  await screenshot(page, "dialog");
  await button(page, "Discard").click();
  await expect(note).toHaveValue("Slept well");
  await expect(weight).toHaveValue("");

  await note.fill("Slept badly");
  await page.evaluate(() => history.back());
  await button(page, "Discard").click();
  await expect(page.getByRole("heading", { name: "Pets" })).toBeVisible();
  await expect(page).toHaveURL(/\/app\/pets$/);
});

for (const [timezoneId, date] of [
  ["Pacific/Pago_Pago", "2026-06-09"],
  ["Pacific/Kiritimati", "2026-06-11"],
]) {
  test(`a log in ${timezoneId} is filed under the owner's own day`, async ({ open, server }) => {
    const user = await server.signIn();
    const pet = await seedPet(user);
    const { page } = await open.as(user, { timezoneId, path: "/log" });

    await scoreDay(page, 3, 3, 3);
    await page.getByLabel("Weight in kg").fill("4,5");
    await button(page, "Save").click();

    await expect.poll(() => logsOf(user, pet)).toMatchObject([{ date, weightKg: 4.5 }]);
  });
}
