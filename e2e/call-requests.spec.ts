import { REQUEST_EXPIRY_MS } from "@senior-pet-care/core";
import { button, expect, expectAccessible, screenshot, seedPet, test } from "./harness";
import {
  acceptCall,
  connect,
  expectAllReleased,
  expectBothWays,
  expectMore,
  expectSound,
  goAvailable,
  heading,
  liveTracks,
  observeMedia,
  openParties,
  received,
  requestCall,
  tracksOpened,
} from "./harness/call-steps";
import { notificationTitles } from "./harness/notifications";

const EMERGENCY = "In an emergency, go to a clinic now";

test("Acceptance 10: Request expiry", async ({ open, server }) => {
  const { owner, vet } = await openParties(open, server);
  await requestCall(owner.page, "video", "Coughing at night");
  await server.clock.advance(REQUEST_EXPIRY_MS);
  await expect(heading(owner.page, "No vet could answer, try again")).toBeVisible();
  await expect(owner.page.getByRole("main").getByText(EMERGENCY).last()).toBeVisible();
  await expectAllReleased(owner.page);
  await expect(vet.page.getByText("Nobody is waiting")).toBeVisible();
  await screenshot(owner.page, "call-expired");
  await expectAccessible(owner.page);

  // Five minutes passed in an instant, in which the vet was not heard from.
  await vet.page.reload();
  await expect(vet.page.getByRole("switch", { name: "Available" })).toBeChecked();
  await button(owner.page, "Ask again").click();
  await expect(vet.page.getByText("Coughing at night")).toBeVisible();
  const { body } = await owner.user.call("GET", "/consultations");
  expect(body).toMatchObject([{ status: "requested" }, { status: "expired" }]);

  await button(owner.page, "Cancel request").click();
  await expect(heading(owner.page, "Request cancelled")).toBeVisible();
  await expect(vet.page.getByText("Nobody is waiting")).toBeVisible();
  await expectAllReleased(owner.page);
  await expect.poll(() => notificationTitles(vet.page)).toEqual([]);
});

test("Acceptance 11: Double accept", async ({ open, server }) => {
  const { owner, vet } = await openParties(open, server);
  const rival = await open.vet({ path: null });
  await observeMedia(rival);
  await rival.goto("/queue");
  await goAvailable(rival.page);
  await requestCall(owner.page, "voice");

  // Both taps are held on the wire until the other has been made.
  const vets = [vet, rival];
  const held: (() => Promise<void>)[] = [];
  for (const { context } of vets) {
    await context.route("**/accept", async (route) => {
      if (held.push(() => route.continue()) === vets.length) await Promise.all(held.map((send) => send()));
    });
  }
  await Promise.all(vets.map(({ page }) => button(page, "Accept Biscuit").click()));

  await expect(button(owner.page, "Hang up")).toBeVisible();
  const [{ vetId }] = (await owner.user.call("GET", "/consultations")).body;
  const [winner, loser] = vetId === vet.user.id ? [vet, rival] : [rival, vet];
  await expect(loser.page.getByText("Already taken")).toBeVisible();
  await expect(button(winner.page, "Hang up")).toBeVisible();
  await expectBothWays([owner.page, winner.page], "voice");
  await expectAllReleased(loser.page);
  await screenshot(loser.page, "vet-already-taken");
  await button(loser.page, "OK").click();
  await expect(loser.page.getByText("Nobody is waiting")).toBeVisible();
});

test("a refused device is explained before any request is made", async ({ open, server }) => {
  const { owner, vet } = await openParties(open, server, { owner: { permissions: [] } });
  await owner.page.getByLabel("What is worrying you?").fill("Limping");
  await button(owner.page, "Call").click();
  await expect(owner.page.getByText("Microphone access is off")).toBeVisible();
  await expect(button(owner.page, "Call by voice instead")).toBeHidden();
  await button(owner.page, "Close").click();

  await owner.context.grantPermissions(["microphone"]);
  await button(owner.page, "Call").click();
  await expect(owner.page.getByText("Camera access is off")).toBeVisible();
  await screenshot(owner.page, "consult-camera-refused");
  await expectAccessible(owner.page);
  expect((await owner.user.call("GET", "/consultations")).body).toEqual([]);

  await button(owner.page, "Call by voice instead").click();
  await expect(heading(owner.page, "Waiting for a vet")).toBeVisible();
  await expect(vet.page.getByText("Limping")).toBeVisible();
  await acceptCall(vet.page);
  await button(owner.page, "Turn camera on").click();
  await expect(owner.page.getByText("Camera access is off")).toBeVisible();
  await expectBothWays([owner.page, vet.page], "voice");
});

test("C8: every track is stopped however a call ends, and the next call works", async ({ open, server }) => {
  // The second of the three fake cameras sends no frames.
  const hideDeadCamera = `{
    const list = navigator.mediaDevices.enumerateDevices.bind(navigator.mediaDevices);
    navigator.mediaDevices.enumerateDevices = async () => (await list()).filter(({ label }) => label !== "fake_device_1");
  }`;
  const parties = await openParties(open, server, {
    prepare: ({ owner }) => owner.context.addInitScript(hideDeadCamera),
  });
  const { owner, vet } = parties;

  await test.step("cancelled while the permission prompt is open", async () => {
    const answerPrompt = await owner.page.evaluateHandle(() => {
      const { mediaDevices } = navigator;
      const getUserMedia = mediaDevices.getUserMedia;
      let answer = () => {};
      const answered = new Promise<void>((resolve) => (answer = resolve));
      mediaDevices.getUserMedia = (constraints) => answered.then(() => getUserMedia(constraints));
      return answer;
    });
    await button(owner.page, "Call").click();
    await button(owner.page, "Cancel").click();
    await answerPrompt.evaluate((answer) => answer());
    await expect.poll(() => tracksOpened(owner.page)).toEqual(["audio ended", "video ended"]);
    expect((await owner.user.call("GET", "/consultations")).body).toEqual([]);
  });

  await test.step("hung up by the other side, after two flips", async () => {
    await connect(parties);
    const before = (await tracksOpened(owner.page)).length;
    for (let flip = 0; flip < 2; flip++) await button(owner.page, "Flip camera").press("Enter");
    await expect.poll(() => tracksOpened(owner.page)).toHaveLength(before + 2);
    await expectBothWays([owner.page, vet.page]);
    expect(await liveTracks(owner.page)).toEqual(["audio live", "video live"]);
    await button(vet.page, "Hang up").click();
    await Promise.all([expectAllReleased(owner.page), expectAllReleased(vet.page)]);
    await button(vet.page, "Write it later").click();
  });

  await test.step("signed out", async () => {
    await button(owner.page, "Ask again").click();
    await expect(heading(owner.page, "Waiting for a vet")).toBeVisible();
    await acceptCall(vet.page);
    await expectBothWays([owner.page, vet.page]);
    await button(owner.page, "Minimise the call").click();
    await button(owner.page, "Settings").click();
    await owner.page.getByRole("button", { name: /^Sign out/ }).click();
    await owner.page
      .getByRole("dialog")
      .getByRole("button", { name: /^Sign out/ })
      .click();
    await expect(heading(vet.page, "Call ended")).toBeVisible();
    await Promise.all([expectAllReleased(owner.page), expectAllReleased(vet.page)]);
  });
});

test("Rejoin takes one tap after a reload, and takes the call over on a second device, as it was left", async ({
  open,
  server,
}) => {
  const parties = await openParties(open, server);
  const { owner, vet } = parties;
  await connect(parties);
  await button(owner.page, "Mute").click();
  await button(owner.page, "Turn camera off").click();
  await expect(vet.page.getByText("Biscuit's owner has the camera off")).toBeVisible();

  await owner.goto("/pets");
  await expect(vet.page.getByText("Reconnecting…")).toBeVisible();
  await screenshot(vet.page, "call-reconnecting");
  await expectAccessible(vet.page);
  await expect(button(owner.page, /^Rejoin/)).toBeVisible();
  expect(await tracksOpened(owner.page)).toEqual([]);
  await screenshot(owner.page, "call-rejoin-bar");
  await button(owner.page, /^Rejoin/).click();
  await expectSound(owner.page);
  await expect(vet.page.getByText("Biscuit's owner is muted")).toBeVisible();
  await expect(button(owner.page, "Turn camera on")).toBeVisible();
  expect(await liveTracks(owner.page)).toEqual(["audio live"]);
  await expectMore(vet.page, "audioPackets", 20);
  expect((await received(vet.page)).frames).toBe(0);

  const tablet = await open.as(owner.user, { path: null });
  await observeMedia(tablet);
  await tablet.goto("/call");
  await button(tablet.page, "Rejoin").click();
  await expectSound(tablet.page);
  expect(await liveTracks(tablet.page)).toEqual(["audio live"]);
  await button(tablet.page, "Unmute").click();
  await button(tablet.page, "Turn camera on").click();
  await expectBothWays([tablet.page, vet.page]);
  await expect(heading(owner.page, "The call moved to another device")).toBeVisible();
  await expectAllReleased(owner.page);
  await screenshot(owner.page, "call-replaced");
  await expectAccessible(owner.page);
});

test("with no vets or no network there is the clinic, and a practice call to try alone", async ({ open, server }) => {
  const user = await server.signIn();
  await seedPet(user);
  const owner = await open.as(user, { path: null });
  const { page } = owner;
  await observeMedia(owner);
  await owner.goto("/consult");
  await expect(page.getByText("No vets available right now")).toBeVisible();
  await expect(button(page, "Call")).toBeDisabled();

  await button(page, "Save my clinic's number").click();
  await page.getByRole("button", { name: /Your clinic's phone/ }).click();
  await page.getByRole("textbox").fill("020 7946 0123");
  await button(page, "Save").click();
  await expect(page.getByText("Push token saved: local-push-token")).toBeVisible();
  await button(page, "Send a test push").click();
  await expect.poll(() => notificationTitles(page)).toEqual(["Test push"]);
  await screenshot(page, "settings-stand-ins");

  await button(page, "Consult").click();
  await expect(button(page, "Call my clinic: 020 7946 0123")).toBeVisible();
  await screenshot(page, "consult-no-vets");
  await button(page, "Try a practice call").click();
  await expect(heading(page, "Practice vet")).toBeVisible();
  await expect(page.getByText("Practice call: no real vet")).toBeVisible();
  const clip = page.locator("video[src*=practice-call]");
  await expect
    .poll(() => clip.evaluate((video: HTMLVideoElement) => video.loop && video.currentTime))
    .toBeGreaterThan(0);
  await screenshot(page, "call-practice");
  await button(page, "Hang up").click();
  await expectAllReleased(page);
  expect(await page.evaluate(() => window.openedPeers.length)).toBe(0);
  await button(page, "Done").click();

  await owner.context.setOffline(true);
  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(page.getByText(EMERGENCY)).toBeVisible();
  await expect(button(page, "Call")).toBeDisabled();
});
