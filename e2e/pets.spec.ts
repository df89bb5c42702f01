import type { Page } from "@playwright/test";
import { button, expect, expectAccessible, screenshot, seedLog, seedPet, seedReminder, test } from "./harness";

test.use({ serverOptions: { now: "2026-06-10T10:30:00Z" } });

const petCards = (page: Page) => page.getByRole("button", { name: /Log (missing|done)/ });

test("Acceptance 1: First pet", async ({ open }) => {
  const { page } = await open.owner({ path: "/pets" });
  await expect(page.getByText("Add your first pet")).toBeVisible();
  await screenshot(page, "pets-empty");
  await button(page, "Add").click();
  await page.getByLabel("Name").fill("Biscuit");
  await page.getByLabel("Species").selectOption("Dog");
  await page.getByLabel("Born on").fill("2012-09-01");
  await screenshot(page, "pet-form");
  await button(page, "Save").click();

  await expect(page.getByRole("heading", { name: "Biscuit" })).toBeVisible();
  await expect(page.getByText("Nothing logged yet")).toBeVisible();
  await screenshot(page, "pet-profile-new");
  await button(page, "Back").click();
  await expect(petCards(page)).toHaveText([/Biscuit.*Dog · 13 years.*Log missing/]);
  await expectAccessible(page);
});

test("bad input gets a message beside each field, and nothing typed is lost", async ({ open }) => {
  const { page, user } = await open.owner({ path: "/pets" });
  await button(page, "Add").click();
  await page.getByLabel("Born on").fill("2026-06-11");
  await page.getByLabel("Weight in kg").fill("1,234");
  await page.getByLabel("Care plan").fill("Soft food, <b>twice</b> a day");
  await button(page, "Save").click();

  await expect(page.getByLabel("Name")).toBeFocused();
  await expect(page.getByLabel("Name")).toHaveAccessibleDescription(/Enter your pet's name/);
  await expect(page.getByLabel("Species")).toHaveAccessibleDescription(/Choose dog, cat or other/);
  await expect(page.getByLabel("Born on")).toHaveAccessibleDescription(/not in the future/);
  await expect(page.getByLabel("Weight in kg")).toHaveAccessibleDescription(/type 1.234 or 1234/);
  await screenshot(page, "pet-form-errors");
  await expectAccessible(page);
  await button(page, "Back").click();
  await button(page, "Keep editing").click();

  await page.getByLabel("Name").fill(" 小花 مشمش 🐈 ");
  await page.getByLabel("Species").selectOption("Cat");
  await page.getByRole("radio", { name: "Estimate" }).click();
  await page.getByLabel("Estimated age in years").fill("١٢");
  await page.getByLabel("Weight in kg").fill("4,5");
  await button(page, "Save").click();
  await expect(page.getByText("Cat · about 12 years").last()).toBeVisible();
  await expect(page.getByText("Soft food, <b>twice</b> a day")).toBeVisible();
  await expect
    .poll(async () => (await user.call("GET", "/pets")).body)
    .toMatchObject([{ name: "小花 مشمش 🐈", weightKg: 4.5, estimatedAgeYears: 12, ageEstimatedOn: "2026-06-10" }]);
});

test("pounds are stored as exact kilograms, and an untouched weight never changes", async ({ open, server }) => {
  const user = await server.signIn();
  await seedPet(user, { weightKg: 4.5 });
  const stored = async () => (await user.call("GET", "/pets")).body[0];
  const { page } = await open.as(user, { path: "/settings" });
  await page.getByRole("radio", { name: /lb|pounds/i }).click();
  await button(page, "Pets").click();
  await petCards(page).click();
  await expect(page.getByText("9.92 lb")).toBeVisible();

  await button(page, "Edit").click();
  await page.getByLabel("Breed").fill("Beagle");
  await button(page, "Save").click();
  await expect.poll(stored).toMatchObject({ breed: "Beagle", weightKg: 4.5 });

  await button(page, "Edit").click();
  await page.getByLabel("Weight in lb").fill("10");
  await button(page, "Save").click();
  await expect(page.getByText("10 lb")).toBeVisible();
  await expect.poll(stored).toMatchObject({ weightKg: 10 * 0.45359237 });
});

test("the profile is complete, and deleting the pet asks first and takes its records", async ({ open, server }) => {
  const user = await server.signIn();
  const pet = await seedPet(user, {
    breed: "Beagle",
    weightKg: 12.4,
    conditions: "Arthritis",
    carePlan: "Two short walks a day",
  });
  await seedPet(user, { name: "Wolfgang Amadeus Fluffington the Elderly", species: "cat" });
  await seedReminder(user, pet.id, { title: "Carprofen", dose: "25 mg", time: "20:00" });
  for (const day of [1, 2, 3, 4, 6, 7, 8, 9]) {
    await seedLog(user, pet.id, `2026-06-0${day}`, {
      appetite: 3 + (day % 2),
      mobility: 2 + (day % 3),
      weightKg: 12.6 - day / 20,
    });
  }
  await seedLog(user, pet.id, "2026-06-10", { appetite: 2, note: "Left half his breakfast", medsGiven: ["Fish oil"] });

  const { page } = await open.as(user, { path: "/pets" });
  await expect(petCards(page)).toHaveText([/Biscuit.*Log done/, /Wolfgang.*Log missing/]);
  await screenshot(page, "pets");
  await petCards(page).first().click();
  await expect(button(page, /Latest log/)).toHaveText(/Today.*Appetite2 of 5.*Fish oil.*Left half his breakfast/);
  await expect(button(page, /Carprofen · 25 mg.*Due today at 20:00/)).toBeVisible();
  for (const name of ["Log today", "Trends", "Reminders", "Consult"]) await expect(button(page, name)).toBeVisible();
  for (const text of ["12.15 kg", "Arthritis", "Two short walks a day"])
    await expect(page.getByText(text)).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, "pet-profile");
  await button(page, /Consult history/).scrollIntoViewIfNeeded();
  await screenshot(page, "pet-profile-end");

  await button(page, "Edit").click();
  await button(page, "Delete this pet").click();
  await button(page, "Cancel").click();
  await button(page, "Delete this pet").click();
  await screenshot(page, "pet-delete");
  await button(page, "Delete").click();
  await expect(petCards(page)).toHaveText([/Wolfgang/]);
  await expect.poll(async () => (await user.call("GET", "/reminders")).body).toEqual([]);
  expect((await user.call("GET", `/pets/${pet.id}/logs`)).status).toBe(404);
});

for (const { zone, timezoneId, today, minutesToMidnight } of [
  { zone: "UTC−11", timezoneId: "Pacific/Pago_Pago", today: "2026-06-09", minutesToMidnight: 30 },
  { zone: "UTC+14", timezoneId: "Pacific/Kiritimati", today: "2026-06-11", minutesToMidnight: 23 * 60 + 30 },
]) {
  test(`at ${zone}, today's log counts as done until the owner's own midnight`, async ({ open, server }) => {
    const user = await server.signIn();
    const [logged, loggedOnUtcDay] = [await seedPet(user), await seedPet(user, { name: "Miso" })];
    await seedLog(user, logged.id, today);
    await seedLog(user, loggedOnUtcDay.id, "2026-06-10");
    const { page } = await open.as(user, { path: "/pets", timezoneId });
    await expect(petCards(page)).toHaveText([/Log done/, /Log missing/]);

    await page.clock.fastForward((minutesToMidnight - 10) * 60_000);
    await expect(petCards(page).first()).toContainText("Log done");
    await page.clock.fastForward(10 * 60_000);
    await expect(petCards(page).first()).toContainText("Log missing");
  });
}
