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
  await expect(page.getByRole("main").getByText("Appetite is lower than usual")).toBeVisible();
  await expect(page.getByText("worth discussing with a vet")).toHaveCount(1);
  await expectAccessible(page);
  await screenshot(page, "trends");

  await page.getByRole("radio", { name: "7 days" }).click();
  await expect(
    page.getByRole("img", { name: /^Appetite over 7 days: from 2 of 5 on 4 Jun to 2 of 5 on 10 Jun/ }),
  ).toBeVisible();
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

  // The dots are drawn apart from the line, so the two must meet.
  const drawn = () =>
    chart.evaluate((element) => {
      const paths = [...element.querySelectorAll("path")];
      const dots = paths.find((path) => path.getAttribute("d")?.includes("h0.01"));
      const box = dots.getBoundingClientRect();
      const dayOf = (x: number) => Math.round((10 * 5 * (x - box.left)) / box.width) / 10;
      const lines = paths
        .filter(
          (path) =>
            path !== dots &&
            getComputedStyle(path).stroke === getComputedStyle(dots).stroke &&
            path.getTotalLength() > 0,
        )
        .map((path) => path.getBoundingClientRect());
      return {
        spans: lines.map(({ left, right }) => `${dayOf(left)} to ${dayOf(right)}`),
        meets: Math.abs(lines[0]?.top - box.top) < 2 && Math.abs(lines[0]?.bottom - box.bottom) < 2,
      };
    });
  await expect.poll(drawn).toEqual({ spans: ["0 to 1", "4 to 5"], meets: true });
  await screenshot(page, "trends-gaps");
});

test("a weight that a warning cites from 30 days ago is on the chart", async ({ open, server }) => {
  const user = await server.signIn();
  const pet = await seedPet(user);
  await seedLog(user, pet.id, daysAgo(30), { weightKg: 10 });
  await seedLog(user, pet.id, TODAY, { weightKg: 9 });
  const { page } = await open.as(user, { path: `/pets/${pet.id}/trends` });

  await expect(page.getByText(/from 10 kg to 9 kg in 30 days/)).toBeVisible();
  await expect(page.getByRole("img", { name: /^Weight over 30 days: from 10 kg on 11 May/ })).toBeVisible();
});
