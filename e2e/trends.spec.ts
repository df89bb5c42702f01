import { addCalendarDays } from "@senior-pet-care/core";
import { expect, expectAccessible, screenshot, seedLog, seedPet, test } from "./harness";

const TODAY = "2026-06-10";
test.use({ serverOptions: { now: `${TODAY}T10:30:00Z` } });

const daysAgo = (days: number) => addCalendarDays(TODAY, -days);

test("Acceptance 4: Trend warning", async ({ open, server }) => {
  const user = await server.signIn();
  const pet = await seedPet(user);
  for (let day = 0; day < 37; day++) await seedLog(user, pet.id, daysAgo(day), { appetite: day < 7 ? 2 : 4 });
  const { page } = await open.as(user, { path: `/pets/${pet.id}/trends` });

  await expect(page.getByText(/2\.0 in the last 7 days, down from 4\.0 in the 30 days before/)).toBeVisible();
  await expect(page.getByText("Appetite is lower than usual")).toBeVisible();
  await expect(page.getByText("worth discussing with a vet")).toHaveCount(1);
  await expectAccessible(page);
  await screenshot(page, "trends");

  await page.getByRole("radio", { name: "7 days" }).click();
  await expect(page.getByRole("img", { name: /^Appetite over 7 days: from 2 on 4 Jun to 2 on 10 Jun/ })).toBeVisible();
  await page.getByRole("button", { name: "Talk to a vet about appetite" }).click();
  await expect(page).toHaveURL(new RegExp(`/app/consult\\?petId=${pet.id}$`));
});

test("Acceptance 5: Too few logs", async ({ open, server }) => {
  const user = await server.signIn();
  const pet = await seedPet(user);
  await seedLog(user, pet.id, daysAgo(1));
  await seedLog(user, pet.id, daysAgo(3));
  const { page } = await open.as(user, { path: `/pets/${pet.id}/trends` });

  await expect(page.getByText("Log a few days to see trends")).toBeVisible();
  await expect(page.getByRole("img")).toHaveCount(0);
  await screenshot(page, "trends-empty");

  await page.getByRole("button", { name: "Open Daily Log" }).click();
  for (const name of ["Appetite", "Mobility", "Mood"]) {
    await page.getByRole("radiogroup", { name }).getByRole("radio", { name: "3" }).click();
  }
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("img", { name: /over 30 days/ })).toHaveCount(3);
});

test("no line is drawn across a missing day, or past the last log", async ({ open, server }) => {
  const user = await server.signIn();
  const pet = await seedPet(user);
  for (const [day, appetite] of [
    [6, 5],
    [5, 1],
    [2, 3],
    [1, 4],
  ])
    await seedLog(user, pet.id, daysAgo(day), { appetite });
  const { page } = await open.as(user, { path: `/pets/${pet.id}/trends` });
  await page.getByRole("radio", { name: "7 days" }).click();
  const chart = page.getByRole("img", { name: /^Appetite over 7 days/ });

  await expect(chart.locator("circle")).toHaveCount(4);
  const spansOfLines = () =>
    chart.evaluate((element) => {
      const dots = [...element.querySelectorAll("circle")].map((dot) => dot.cx.baseVal.value);
      const color = getComputedStyle(element.querySelector("circle")).fill;
      const dayOf = (x: number) => Math.round((x - dots[0]) / (dots[1] - dots[0]));
      return [...element.querySelectorAll("path")]
        .filter((path) => getComputedStyle(path).stroke === color && path.getTotalLength() > 0)
        .map((path) => [dayOf(path.getBBox().x), dayOf(path.getBBox().x + path.getBBox().width)].join(" to "));
    });
  await expect.poll(spansOfLines).toEqual(["0 to 1", "4 to 5"]);
  // The fill is drawn apart from the line, so they must meet: the first dot is the highest, and the leftmost.
  const [fill, dot] = [
    await chart.locator("polygon").boundingBox(),
    await chart.locator("circle").first().boundingBox(),
  ];
  expect(Math.hypot(fill.x - dot.x - dot.width / 2, fill.y - dot.y - dot.height / 2)).toBeLessThan(2);
  await screenshot(page, "trends-gaps");
});
