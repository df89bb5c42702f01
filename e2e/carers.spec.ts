import { button, expect, expectAccessible, screenshot, seedPet, seedReminder, test } from "./harness";
import { look } from "./harness/looks";
import { doseRow, goOffline, runUntil } from "./harness/reminder-steps";
import { clickNotification, notificationTitles, shownNotifications } from "./harness/notifications";

const START = "2026-06-10T07:50:00Z";
test.use({ serverOptions: { now: START } });

test("two people go from an invitation to a shared dose, a clash made offline, and removal", async ({
  open,
  server,
}) => {
  const [maria, anna] = [await server.signIn("maria@example.com"), await server.signIn("anna@example.com")];
  await maria.call("PUT", "/account", { displayName: "Maria" });
  await anna.call("PUT", "/account", { displayName: "Anna" });
  const pet = await seedPet(maria, { name: "Biscuit" });
  for (const [title, time] of Object.entries({ Insulin: "08:00", Fluids: "08:20", Drops: "08:25" })) {
    await seedReminder(maria, pet.id, { title, time, timeZone: "UTC", startDate: "2026-06-10", updatedAt: START });
  }
  const owner = await open.as(maria, { path: "/settings", clock: START });
  const carer = await open.as(anna, { path: "/pets", clock: START });
  // The screens behind the one in front stay in the page.
  const text = ({ page }: typeof owner, words: string | RegExp) => page.getByRole("main").getByText(words);
  const give = ({ page }: typeof owner, title: string) =>
    doseRow(page, title)
      .getByRole("button", { name: /^Mark given/ })
      .click();
  async function passTimeUntil(instant: string) {
    server.clock.set(instant);
    for (const { page } of [owner, carer]) await runUntil(page, instant);
  }

  await test.step("the owner invites, and the carer accepts and chooses their alerts", async () => {
    await button(owner.page, /Carers/).click();
    await button(owner.page, "Invite a carer").click();
    await owner.page.getByLabel("Their e-mail address").fill(" Anna@Example.com");
    await owner.page.getByLabel("Last day").fill("2026-06-17");
    await screenshot(owner.page, "carers-invite");
    await button(owner.page, "Send invitation").click();
    await expect(text(owner, "Invited, not yet accepted")).toBeVisible();
    await owner.page.getByRole("radio", { name: "Off" }).click();
    await expect(text(owner, "Nobody's phone alerts")).toBeVisible();

    await expect(text(carer, "Maria invites you to care for their pets")).toBeVisible();
    await screenshot(carer.page, "carers-invitation");
    await button(carer.page, "Accept").click();
    await expect(button(carer.page, /Biscuit.*Maria's pet/)).toBeVisible();
    await screenshot(carer.page, "carers-choose-alerts");
    await expectAccessible(carer.page);
    await button(carer.page, "At each dose's time").click();

    await expect(text(owner, "Anna's phone alerts on time.")).toBeVisible();
    await expect(text(owner, "Nobody's phone alerts")).toHaveCount(0);
    await owner.page.getByRole("radio", { name: "On time" }).click();
    await expect(owner.page.getByRole("radio", { name: "On time" })).toBeChecked();
    await screenshot(owner.page, "carers-owner");
    await expectAccessible(owner.page);
    await carer.goto("/carers");
    await expect(text(carer, "Maria's phone alerts on time.")).toBeVisible();
    await expect(text(carer, /your (own )?pets/i)).toHaveCount(0);
    await screenshot(carer.page, "carers-carer");
    for (const device of [owner, carer]) {
      await device.goto("/reminders");
      await expect(device.page.getByText(/The next is set for .*08:00/)).toBeVisible();
    }
  });

  await test.step("both are alerted, the carer checks and gives, and the owner's alert is withdrawn", async () => {
    await passTimeUntil("2026-06-10T08:02:00Z");
    await expect
      .poll(() => shownNotifications(owner.page))
      .toMatchObject([{ body: expect.stringContaining("check first") }]);
    await expect.poll(() => notificationTitles(carer.page)).toEqual(["Biscuit (Maria's): Insulin"]);
    await owner.goto("/today");
    await expect(text(owner, /up to date/i)).toBeVisible();
    await clickNotification(carer, "Biscuit (Maria's): Insulin");
    await expect(text(carer, /Nobody has sent a record of this dose/)).toBeVisible();
    await screenshot(carer.page, "carers-checked");
    await give(carer, "Insulin");
    await expect(doseRow(owner.page, "Insulin")).toContainText("Given by Anna, 08:02");
    await expect.poll(() => notificationTitles(owner.page)).toEqual([]);
  });

  await test.step("offline, the carer cannot check, and both records of one dose are kept", async () => {
    await goOffline(carer);
    await passTimeUntil("2026-06-10T08:21:00Z");
    await give(owner, "Fluids");
    await expect.poll(() => notificationTitles(carer.page)).toEqual(["Biscuit (Maria's): Fluids"]);
    await clickNotification(carer, "Biscuit (Maria's): Fluids");
    await expect(text(carer, "Could not check")).toBeVisible();
    await look(carer.page, "carers-could-not-check");
    await give(carer, "Fluids");
    await carer.context.setOffline(false);
    await expect(doseRow(owner.page, "Fluids")).toContainText(/Given twice/);
    await expect(doseRow(owner.page, "Fluids")).toContainText("Given by Anna, 08:21");
    await expect(doseRow(carer.page, "Fluids")).toContainText("Given by Maria, 08:21");
    await screenshot(carer.page, "carers-given-twice");
  });

  await test.step("removal clears the carer's phone, and shows them what was not sent", async () => {
    await goOffline(carer);
    await give(carer, "Drops");
    await owner.goto("/carers");
    await button(owner.page, "Remove").click();
    await owner.page.getByRole("dialog").getByRole("button", { name: "Remove" }).click();
    await expect(text(owner, /Only you/)).toBeVisible();
    await carer.context.setOffline(false);
    await expect(text(carer, "You no longer care for Maria's pets")).toBeVisible();
    await expect(text(carer, /Drops/)).toHaveCount(1);
    // In small steps, since one jump could pass the alert's time before it is set.
    await expect
      .poll(() => carer.page.clock.fastForward(1000).then(() => notificationTitles(carer.page)))
      .toEqual(["Alerts for Maria's pets have stopped"]);
    await carer.goto("/pets");
    await expect(text(carer, "Add your first pet")).toBeVisible();
    await expect(text(carer, /This may not have reached Maria/)).toBeVisible();
    await screenshot(carer.page, "carers-removed");

    await owner.goto("/today");
    await expect(doseRow(owner.page, "Insulin")).toContainText("Given by Anna, 08:02");
    await anna.call("DELETE", "/account");
    await expect(doseRow(owner.page, "Insulin")).toContainText("Given by Former carer, 08:02");
  });
});
