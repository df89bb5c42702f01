import {
  button,
  expect,
  expectAccessible,
  retryAfter,
  screenshot,
  seedCourse,
  seedPet,
  seedReminder,
  test,
} from "./harness";
import { doseRow, goOffline, runUntil, waitUntilSetFor } from "./harness/reminder-steps";
import { clickNotification, notificationTitles, shownNotifications } from "./harness/notifications";

test.use({ serverOptions: { now: "2027-01-11T07:00:00Z" } });

const INSULIN = { title: "Miso: Insulin", body: "2 units · Planned for 08:00", buttons: ["given", "snooze"] };

test("Acceptance 6: Daily reminder", async ({ open, server }) => {
  const user = await server.signIn();
  await seedPet(user, { name: "Miso" });
  const device = await open.as(user, { path: "/reminders" });
  const { page } = device;
  await expect(page.getByText("alerts come only while this app is open")).toBeVisible();
  await button(page, "Add your first reminder").click();
  await goOffline(device);
  await page.getByLabel("Title").fill("Insulin");
  await page.getByLabel("Dose").fill("2 units");
  await page.getByLabel("Time", { exact: true }).fill("08:00");
  await button(page, "Save").click();
  await waitUntilSetFor(page, "today at 08:00");

  await runUntil(page, "2027-01-11T07:58:00Z");
  expect(await shownNotifications(page)).toEqual([]);
  await runUntil(page, "2027-01-11T08:00:00Z");
  await expect.poll(() => shownNotifications(page)).toEqual([INSULIN]);

  await test.step("unanswered, it comes once more", async () => {
    await runUntil(page, "2027-01-11T08:30:00Z");
    const again = { ...INSULIN, body: `Not recorded on this phone: check before giving\n${INSULIN.body}` };
    await expect.poll(() => shownNotifications(page)).toEqual(expect.arrayContaining([INSULIN, again]));
  });

  await test.step("the next day too, after a reload that is still offline", async () => {
    await page.reload();
    await waitUntilSetFor(page, "tomorrow at 08:00");
    await runUntil(page, "2027-01-12T08:00:00Z");
    await expect.poll(() => shownNotifications(page)).toHaveLength(3);
  });
});

test("Acceptance 7: Disabled reminder", async ({ open, server }) => {
  const user = await server.signIn();
  const pet = await seedPet(user, { name: "Miso" });
  await seedReminder(user, pet.id, { dose: "2 units" });
  await seedReminder(user, pet.id, { title: "Eye drops", time: "08:05" });
  const device = await open.as(user, { path: "/reminders" });
  const { page } = device;
  await waitUntilSetFor(page, "today at 08:00");
  await goOffline(device);
  await page.getByRole("switch", { name: "Insulin" }).click();
  await waitUntilSetFor(page, "today at 08:05");

  // The later alert shows that the time has passed and that alerts work.
  await runUntil(page, "2027-01-11T08:05:00Z");
  await expect.poll(() => notificationTitles(page)).toEqual(["Miso: Eye drops"]);
});

test("an alert snoozes for ten minutes, opens its dose, and records it", async ({ open, server }) => {
  const user = await server.signIn();
  const pet = await seedPet(user, { name: "Miso" });
  await seedCourse(user, pet.id, { evening: "20:00", followUps: 0 });
  const device = await open.as(user, { path: "/reminders" });
  const { page } = device;
  await waitUntilSetFor(page, "today at 08:00");
  await goOffline(device);
  await runUntil(page, "2027-01-11T08:00:00Z");
  await expect.poll(() => shownNotifications(page)).toEqual([INSULIN]);

  await clickNotification(device, INSULIN.title, "snooze");
  await waitUntilSetFor(page, "today at 08:1");
  await runUntil(page, "2027-01-11T08:09:00Z");
  expect(await shownNotifications(page)).toEqual([]);
  await runUntil(page, "2027-01-11T08:15:00Z");
  await expect.poll(() => shownNotifications(page)).toEqual([INSULIN]);

  await test.step("a tap while the app is closed opens the dose at the next start, and only then", async () => {
    await page.goto("about:blank");
    await clickNotification(device, INSULIN.title);
    await device.goto("/");
    await expect(page.getByRole("heading", { name: "From your alert" })).toBeVisible();
    await expect(doseRow(page, "Miso, Insulin, 08:00")).toContainText("Due now");
    await screenshot(page, "today-from-alert");
    await device.goto("/reminders");
    await waitUntilSetFor(page, "today at 20:00");
    await button(page, "Open Today").click();
  });

  await runUntil(page, "2027-01-11T20:00:00Z");
  await expect.poll(() => shownNotifications(page)).toHaveLength(1);
  await clickNotification(device, INSULIN.title, "given");
  await expect(doseRow(page, "Miso, Insulin, 20:00")).toContainText(/Given at 20:0\d/);
  await expect(doseRow(page, "Miso, Insulin, 08:00")).toContainText("Not recorded");
});

test("the list of alerts is not read while one is being shown, as Chromium would forget it", async ({
  open,
  server,
}) => {
  const user = await server.signIn();
  await seedReminder(user, (await seedPet(user, { name: "Miso" })).id, { dose: "2 units" });
  const { page } = await open.as(user, { path: "/reminders" });
  await waitUntilSetFor(page, "today at 08:00");

  // A busy desktop is slow to show it. The app comes to the front meanwhile, and checks what is shown.
  const calls = await page.evaluateHandle(() => {
    const calls: string[] = [];
    const { prototype } = ServiceWorkerRegistration;
    const { showNotification, getNotifications } = prototype;
    prototype.getNotifications = function (...args) {
      calls.push("list");
      return getNotifications.apply(this, args);
    };
    prototype.showNotification = async function (...args) {
      calls.push("show");
      document.dispatchEvent(new Event("visibilitychange"));
      await Promise.all([showNotification.apply(this, args), new Promise((resolve) => setTimeout(resolve, 1000))]);
      calls.push("shown");
    };
    return calls;
  });
  await runUntil(page, "2027-01-11T08:00:00Z");
  await expect.poll(async () => (await calls.jsonValue()).join(" ")).toContain("show shown list");
  expect(await shownNotifications(page)).toEqual([INSULIN]);
});

test("the test alert arrives, and signing out takes every alert away", async ({ open, server }) => {
  const user = await server.signIn();
  await seedReminder(user, (await seedPet(user)).id);
  const { page } = await open.as(user, { path: "/reminders" });
  await waitUntilSetFor(page, "today at 08:00");
  await button(page, "Send a test alert").click();
  await expect(page.getByText("It will arrive in 5 seconds")).toBeVisible();
  await runUntil(page, "2027-01-11T08:00:00Z");
  const titles = () => notificationTitles(page);
  await expect.poll(titles).toEqual(["Biscuit: Insulin", "Test alert"]);

  await page.getByRole("button", { name: "Settings" }).click();
  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await expect.poll(titles).toEqual([]);
});

test("Reminders and Today say so when notifications are denied", async ({ open, server }) => {
  const user = await server.signIn();
  await seedReminder(user, (await seedPet(user)).id);
  const { page, context } = await open.as(user, { path: "/reminders", permissions: [] });
  await expect(page.getByText("Notifications are off")).toBeVisible();
  await expect(page.getByText("Next: today at 08:00")).toBeVisible();
  await screenshot(page, "reminders-denied");
  await expectAccessible(page);

  await button(page, "Open Today").click();
  await expect(page.getByRole("alert")).toContainText("Notifications are off");

  await retryAfter(() => context.grantPermissions(["notifications"]), button(page, "Check again"));
  await expect(page.getByText("Notifications are off")).toHaveCount(0);
});
