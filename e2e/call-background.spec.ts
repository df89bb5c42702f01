import { MINUTE_MS } from "@senior-pet-care/core";
import type { TestUser } from "../server/src/testing";
import { button, expect, screenshot, seedPet, test as base } from "./harness";
import {
  acceptCall,
  callTimer,
  expectAllReleased,
  expectBothWays,
  expectSound,
  goAvailable,
  heading,
  liveTracks,
  observeMedia,
  received,
  requestCall,
} from "./harness/call-steps";
import { openHideableDevice, type HideableDevice } from "./harness/hideable-device";
import { clickNotification, notificationTitles } from "./harness/notifications";

const test = base.extend<{ user: TestUser; owner: HideableDevice }>({
  user: async ({ server }, use) => use(await server.signIn()),
  owner: async ({ server, user }, use) => {
    const device = await openHideableDevice(server.url, await server.signIn(user.email));
    await use(device);
    await device.close();
    expect(device.faults).toEqual([]);
  },
});

test("Acceptance 9: Background call", async ({ user, owner, open }) => {
  test.slow();
  await seedPet(user);
  const vet = await open.vet({ path: null });
  await Promise.all([observeMedia(owner), observeMedia(vet)]);
  await Promise.all([owner.goto("/consult"), vet.goto("/queue")]);
  await goAvailable(vet.page);

  await test.step("C2: an owner who leaves while waiting is told, and is not connected until they join", async () => {
    await requestCall(owner.page);
    await owner.setHidden(true);
    await acceptCall(vet.page);
    await expect.poll(() => notificationTitles(owner.page)).toEqual(["A vet is ready"]);
    expect(await liveTracks(owner.page)).toEqual([]);
    expect(await received(vet.page)).toEqual({ frames: 0, soundEnergy: 0, audioPackets: 0 });
    await screenshot(vet.page, "call-connecting");
    await clickNotification(owner, "A vet is ready");
    await owner.setHidden(false);
    await expect(heading(owner.page, "Dr Test is ready")).toBeVisible();
    await screenshot(owner.page, "call-vet-ready");
    await button(owner.page, "Join").click();
    await expectBothWays([owner.page, vet.page]);
  });

  await test.step("C9: every other screen leads back to the same call", async () => {
    const connections = await owner.page.evaluate(() => window.openedPeers.length);
    await button(owner.page, "Minimise the call").click();
    for (const tab of ["Pets", "Settings", "Reminders"]) {
      await button(owner.page, tab).click();
      await expect(button(owner.page, "Return to call Dr Test")).toBeVisible();
    }
    await expectSound(owner.page);
    await screenshot(owner.page, "call-bar");
    await button(owner.page, "Return to call Dr Test").click();
    await expect(owner.page.getByTestId("remote-video")).toBeVisible();
    expect(await owner.page.evaluate(() => window.openedPeers.length)).toBe(connections);
    await button(owner.page, "Minimise the call").click();
  });

  await test.step("sound goes on both ways for a whole minute out of sight", async () => {
    await owner.setHidden(true);
    const untilMs = Date.now() + MINUTE_MS;
    while (Date.now() < untilMs) await Promise.all([expectSound(vet.page), expectSound(owner.page)]);
    expect(await owner.page.evaluate(() => document.visibilityState)).toBe("hidden");
    expect((await user.call("GET", "/consultations")).body).toMatchObject([{ status: "active" }]);
  });

  await test.step("the notification returns to Call", async () => {
    await clickNotification(owner, "Call with Dr Test");
    await owner.setHidden(false);
    await expect(owner.page).toHaveURL(/\/call$/);
    await expect(callTimer(owner.page)).toHaveText(/^[1-9]:\d\d/);
    await expectBothWays([owner.page, vet.page]);
    await expect.poll(() => notificationTitles(owner.page)).toEqual(["Call with Dr Test"]);
  });

  await owner.setHidden(true);
  await button(vet.page, "Hang up").click();
  await expectAllReleased(owner.page);
});
