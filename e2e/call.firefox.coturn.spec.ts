import type { Page } from "@playwright/test";
import { button, expect, seedPet } from "./harness";
import { acceptCall, expectBothWays, goAvailable, heading, observeMedia, requestCall } from "./harness/call-steps";
import { openFirefox } from "./harness/firefox";
import { connectionStates, test as base } from "./harness/relay";

const test = base.extend({
  inFirefox: async ({ server }, use) => {
    let opened;
    await use(async (user) => (opened = await openFirefox(server, user)));
    await opened?.close();
  },
});

const expectStandby = (page: Page) => expect.poll(() => connectionStates(page)).toContain("connected");

async function talkAndHangUp(firefox, chromium: Page) {
  await expectBothWays([firefox.page, chromium]);
  const firefoxSdp = await chromium.evaluate(() => window.openedPeers.at(-1).remoteDescription.sdp);
  expect(firefoxSdp).not.toContain(" red/48000");

  await button(chromium, "Mute").click();
  await expect.poll(firefox.text).toContain("is muted");
  expect(await firefox.text()).not.toContain("Reconnecting");
  await firefox.press("Hang up");
  await expect(heading(chromium, "Call ended")).toBeVisible();
}

test("an owner in Firefox, which has no redundant audio, calls a vet in Chromium", async ({
  open,
  server,
  inFirefox,
}) => {
  const user = await server.signIn();
  await seedPet(user);
  const [owner, vet] = [await inFirefox(user), await open.vet({ path: null })];
  await observeMedia(vet);
  await Promise.all([owner.goto("/consult"), vet.goto("/queue")]);
  await goAvailable(vet.page);
  await expect.poll(owner.text).toContain("1 vet online");
  await owner.press("Call");
  await expectStandby(vet.page);
  await acceptCall(vet.page);
  await talkAndHangUp(owner, vet.page);
});

test("a vet in Firefox answers an owner in Chromium", async ({ open, server, inFirefox }) => {
  const user = await server.signIn();
  await seedPet(user);
  const [owner, vet] = [await open.as(user, { path: null }), await inFirefox(await server.signInVet())];
  await observeMedia(owner);
  await Promise.all([owner.goto("/consult"), vet.goto("/queue")]);
  await expect.poll(vet.text).toContain("You are off duty");
  await vet.press("Available", "switch");
  await requestCall(owner.page);
  await expectStandby(owner.page);
  await vet.press("Accept Biscuit");
  await talkAndHangUp(vet, owner.page);
});
