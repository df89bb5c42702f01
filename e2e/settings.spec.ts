import type { Page, Route } from "@playwright/test";
import { onlineVet } from "../server/src/calls/testing/scenes";
import {
  expect,
  expectAccessible,
  readableStorage,
  screenshot,
  seedLog,
  seedPet,
  seedReminder,
  signIn,
  test,
} from "./harness";
import { pullRows } from "../server/src/records/testing/rows";
import { connect, expectAllReleased, openParties } from "./harness/call-steps";

async function deleteAccount(page: Page) {
  await page.getByRole("button", { name: "Delete my account and data" }).click();
  await page.getByLabel("Type DELETE to confirm").fill(" delete ");
  await page.getByRole("button", { name: "Delete for good" }).click();
  await expect(page.getByText("Your account and its data have been deleted")).toBeVisible();
}

test("an owner's name, clinic and units are saved offline too, and sync later", async ({ open, server }) => {
  const user = await server.signIn();
  const pet = await seedPet(user, { weightKg: 10 });
  const { page, context, goto } = await open.as(user, { path: "/settings" });
  const field = page.getByRole("textbox");
  const save = page.getByRole("button", { name: "Save" });

  await page.getByRole("button", { name: "Your name" }).click();
  await field.fill(" Zoë <b>山田</b> ");
  await context.setOffline(true);
  await expectAccessible(page);
  await screenshot(page, "settings-name");
  await page.getByRole("button", { name: "Pets", exact: true }).click();
  await page.getByRole("button", { name: "Settings", exact: true }).click();
  await save.click();
  await expect(field).toBeHidden();
  await context.setOffline(false);
  await expect.poll(async () => (await pullRows(user)).profiles).toMatchObject([{ displayName: "Zoë <b>山田</b>" }]);

  await page.getByRole("button", { name: "Your clinic's phone" }).click();
  await field.fill("ask Ann");
  await save.click();
  await expect(page.getByText("Enter a phone number")).toBeVisible();
  await field.fill("020 7946 0123");
  await field.press("Enter");
  await expect(field).toBeHidden();
  await page.getByRole("radio", { name: "pounds" }).click();
  await expect.poll(async () => (await pullRows(user)).profiles).toMatchObject([{ weightUnit: "lb" }]);

  await page.reload();
  await expect(page.getByText("Zoë <b>山田</b>")).toBeVisible();
  await expect(page.getByText("020 7946 0123")).toBeVisible();
  await expect(page.getByText("Allowed", { exact: true })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, "settings");
  await goto(`/pets/${pet.id}`);
  await expect(page.getByText("22.05 lb").first()).toBeVisible();
});

test("Acceptance 12: Account deletion", async ({ open, server }) => {
  const [user, vet] = [await server.signIn(), await onlineVet(server)];
  const pet = await seedPet(user);
  await seedLog(user, pet.id, new Date().toISOString().slice(0, 10));
  await seedReminder(user, pet.id);
  const [phone, tablet] = [await open.as(user), await open.as(user)];
  for (const { page } of [phone, tablet]) await expect(page.getByText("Biscuit").first()).toBeVisible();

  const { page } = phone;
  await page.getByRole("button", { name: "Settings" }).click();
  await page.getByRole("button", { name: "Delete my account and data" }).click();
  await page.getByLabel("Type DELETE to confirm").fill("yes");
  await page.getByRole("button", { name: "Delete for good" }).click();
  await expect(page.getByText("Type the word DELETE")).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, "settings-delete");
  await page.getByRole("button", { name: "Keep my account" }).click();

  const { body: call } = await user.call("POST", "/consultations", {
    petId: pet.id,
    mode: "voice",
    reason: "Coughing",
  });
  await vet.call("POST", `/consultations/${call.id}/accept`);
  expect((await vet.call("GET", `/pets/${pet.id}/logs`)).body).toHaveLength(1);
  await deleteAccount(page);
  await screenshot(page, "sign-in-deleted");

  await expect(tablet.page.getByText("Your account and its data have been deleted")).toBeVisible();
  for (const { page } of [phone, tablet]) {
    await expect.poll(async () => /Biscuit|Insulin|@example/.test(await readableStorage(page))).toBe(false);
  }

  await signIn(page, user.email);
  await expect(page.getByText("Add your first pet")).toBeVisible();
  expect((await server.signIn(user.email)).id).not.toBe(user.id);
  expect((await vet.call("GET", `/pets/${pet.id}/logs`)).status).toBe(404);
  expect((await vet.call("GET", `/consultations/${call.id}`)).body).toMatchObject({
    status: "ended",
    ownerId: null,
    petId: null,
  });
});

test("the delete dialog stays open while it waits, and shows a failure", async ({ open }) => {
  const { page } = await open.owner({ path: "/settings" });
  const held = new Promise<Route>((resolve) => void page.route("**/account", resolve));
  await page.getByRole("button", { name: "Delete my account and data" }).click();
  await page.getByLabel("Type DELETE to confirm").fill("delete");
  await page.getByRole("button", { name: "Delete for good" }).click();
  const request = await held;
  await expect(page.getByRole("button", { name: "Close" })).toBeDisabled();
  await page.keyboard.press("Escape");
  await request.abort();
  await expect(page.getByRole("dialog")).toContainText("Can't reach the server");
});

test("a vet has Settings too, and can delete their account", async ({ open, server }) => {
  const { page, user } = await open.vet({ path: "/vet-settings", permissions: [] });
  await expect(page.getByText(/^(Blocked|Not allowed yet)$/)).toBeVisible();
  await expect(page.getByText("Dr Test")).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, "settings-vet");
  await deleteAccount(page);
  expect((await server.signIn(user.email)).user.role).toBe("owner");
});

test("signing out in a call warns, hangs up for both sides and closes the microphone", async ({ open, server }) => {
  const parties = await openParties(open, server);
  const { owner, vet, pet } = parties;
  await connect(parties, "voice");
  await owner.page.goBack();
  await owner.page.getByRole("button", { name: "Settings" }).click();
  await owner.page.getByRole("button", { name: "Sign out" }).click();
  await expect(owner.page.getByRole("dialog")).toContainText("Your consultation will end");
  await owner.page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();

  await expect(owner.page.getByLabel("E-mail address")).toBeVisible();
  await Promise.all([expectAllReleased(owner.page), expectAllReleased(vet.page)]);
  expect((await owner.user.call("GET", `/consultations?petId=${pet.id}`)).body).toMatchObject([{ status: "ended" }]);
});
