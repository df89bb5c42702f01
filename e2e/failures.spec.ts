import { button, expect, retryAfter, seedPet, seedReminder, test } from "./harness";
import { look } from "./harness/looks";
import { doseRow } from "./harness/reminder-steps";

test.use({ serverOptions: { now: "2027-01-11T09:00:00Z" } });

test("doses that cannot be read are not shown as none, and come back on a retry", async ({ open, server }) => {
  const user = await server.signIn();
  await seedReminder(user, (await seedPet(user)).id);
  const { page } = await open.as(user, { path: "/today?date=2026-09-01" });
  await expect(page.getByRole("main").getByText("Up to date")).toBeVisible();
  await expect(doseRow(page, "Insulin")).toBeVisible();

  // SQLite runs in a worker.
  const repair = await page.evaluateHandle(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = () => {
      throw new Error("The disk cannot be read");
    };
    return () => (Worker.prototype.postMessage = postMessage);
  });
  await button(page, "Next day").click();
  await expect(page.getByText("The doses could not be read.")).toBeVisible();
  await expect(doseRow(page, "Insulin")).toHaveCount(0);
  await page.clock.fastForward(30_000);
  await expect(page.getByRole("main").getByText("Can't sync: this device's storage may be full")).toBeVisible();
  await look(page, "today-unreadable");

  // If alerts were being set meanwhile, their banner above has the same button.
  await retryAfter(() => repair.evaluate((repair) => void repair()), button(page, "Try again").last());
  await expect(doseRow(page, "Insulin")).toBeVisible();
});

test("a screen that crashes says that the records are safe, and a retry opens them", async ({ open, server }) => {
  const user = await server.signIn();
  await seedReminder(user, (await seedPet(user)).id);
  const { page } = await open.as(user, { path: "/pets" });
  await expect(page.getByText("Up to date")).toBeVisible();

  const repair = await page.evaluateHandle(() => {
    const { setAttribute } = Element.prototype;
    Element.prototype.setAttribute = function (name, value) {
      if (value === "Previous day") throw new Error("This screen cannot be drawn");
      setAttribute.call(this, name, value);
    };
    return () => (Element.prototype.setAttribute = setAttribute);
  });
  await button(page, "Open Today").click();
  await expect(page.getByText("What you saved is safe")).toBeVisible();
  await look(page, "crash");

  await repair.evaluate((repair) => void repair());
  await button(page, "Try again").click();
  await expect(doseRow(page, "Insulin")).toBeVisible();
});
