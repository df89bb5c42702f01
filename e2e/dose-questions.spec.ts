import { pullRows } from "../server/src/records/testing/rows";
import { button, expect, seedPet, seedReminder, test } from "./harness";
import { look } from "./harness/looks";
import { doseRow, waitUntilSetFor } from "./harness/reminder-steps";

test.use({ serverOptions: { now: "2027-01-11T09:00:00Z" } });

test("a dose whose amount was changed after it came due asks how much was given", async ({ open, server }) => {
  const user = await server.signIn();
  const { id } = await seedReminder(user, (await seedPet(user)).id, { dose: "6 units" });
  const { page, goto } = await open.as(user, { path: `/reminders/${id}/edit` });
  await page.getByLabel("Dose").fill("3 units");
  await button(page, "Save").click();
  await expect(page).not.toHaveURL(/edit$/);

  await goto("/today");
  const dose = doseRow(page, "Biscuit, Insulin, 08:00");
  const question = page.getByRole("dialog", { name: "How much was given?" });
  await dose.getByRole("button", { name: "Mark given" }).click();
  await expect(question.getByRole("button", { name: /units/ })).toHaveText(["6 units", "3 units"]);
  await look(page, "today-which-amount");
  await page.keyboard.press("Escape");
  await expect(question).toBeHidden();

  await dose.getByRole("button", { name: "Mark given" }).click();
  await button(page, "3 units").click();
  await expect(dose).toContainText(/Given at 09:0\d/);
  await expect.poll(async () => (await pullRows(user)).doses).toMatchObject([{ status: "given", amount: "3 units" }]);
});

for (const [answer, next] of [
  [/^Next dose/, "Thu 14 Jan"],
  ["Keep the planned days", "Wed 13 Jan"],
] as const) {
  test(`fluids every three days, given a day late, can next be due on ${next}`, async ({ open, server }) => {
    const user = await server.signIn();
    const rule = { repeat: "everyN", intervalDays: 3, startDate: "2027-01-10" } as const;
    await seedReminder(user, (await seedPet(user)).id, { title: "Fluids", dose: "100 ml", ...rule });
    const { page } = await open.as(user, { path: "/reminders" });
    await button(page, "Open Today").click();
    await button(page, "Previous day").click();
    await doseRow(page, "Biscuit, Fluids, 08:00").getByRole("button", { name: "Mark given" }).click();
    await button(page, /^Just now/).click();
    await expect(page.getByRole("dialog", { name: "Count on from today?" })).toBeVisible();
    await look(page, "today-count-on");
    await button(page, answer).click();
    await expect(doseRow(page, "Biscuit, Fluids, 08:00")).toContainText(/Given today at 09:0\d/);

    await page.goBack();
    await waitUntilSetFor(page, `${next} at 08:00`);
  });
}
