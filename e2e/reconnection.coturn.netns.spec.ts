import { setTimeout as sleep } from "node:timers/promises";
import type { Page } from "@playwright/test";
import type { Role } from "@senior-pet-care/core";
import { startTestServer, type TestServer } from "../server/src/testing";
import { button, expect, openDevice, screenshot, test as base } from "./harness";
import {
  acceptCall,
  AUDIBLE,
  callTimer,
  connect,
  connectionLog,
  expectAllReleased,
  expectBothWays,
  expectMore,
  expectPicture,
  expectSound,
  heading,
  openParties,
  received,
  type Parties,
} from "./harness/call-steps";
import { statistics } from "./harness/relay";
import { type Lab, type Loss, startLab } from "./network-lab/lab";

interface Scene extends Parties {
  lab: Lab;
  server: TestServer;
  pages: Page[];
  statuses(): Promise<string[]>;
}

/** A relayed video call between two browsers that are 100 ms apart, on a network that the test controls. */
const test = base.extend<{ relayOnly: boolean; call: Scene }>({
  relayOnly: [true, { option: true }],
  call: async ({ relayOnly }, use, testInfo) => {
    const lab = await startLab(100);
    const server = await startTestServer({
      env: relayOnly ? { ...(await lab.startRelay()).env, TURN_RELAY_ONLY: "true" } : {},
    });
    try {
      const url = await lab.expose(server.port);
      const as = async (user, options) => ({
        ...(await openDevice(await lab.launch(user.user.role, [url]), url, user, options)),
        user,
      });
      const parties = await openParties({ as, vet: async (options) => as(await server.signInVet(), options) }, server);
      await connect(parties);
      const { owner, vet } = parties;
      const statuses = async () => (await owner.user.call("GET", "/consultations")).body.map(({ status }) => status);
      await use({ ...parties, lab, server, statuses, pages: [owner.page, vet.page] });
      if (testInfo.status !== "passed") {
        console.log({ owner: await connectionLog(owner.page), vet: await connectionLog(vet.page), exits: lab.exits() });
      }
      expect([...owner.faults, ...vet.faults]).toEqual([]);
    } finally {
      await lab.close();
      await server.close();
    }
  },
});

const BOTH: Loss = { media: 1, signalling: 1 };
const reconnecting = (page: Page) => page.getByRole("alert").getByText("Reconnecting…");
const expectReconnecting = (pages: Page[], count: number) =>
  Promise.all(pages.map((page) => expect(reconnecting(page)).toHaveCount(count)));

async function expectSameCallBack({ pages, statuses }: Scene) {
  await expectReconnecting(pages, 0);
  await expectBothWays(pages);
  expect(await statuses()).toEqual(["active"]);
}

async function loseMediaUntilRebuilding({ lab, owner }: Scene) {
  const connections = () => owner.page.evaluate(() => window.openedPeers.length);
  const before = await connections();
  lab.setLoss("owner", { media: 1 });
  await expect.poll(connections).toBeGreaterThan(before);
}

async function expectOnNewestConnection(pages: Page[]) {
  const olderOnesAreClosed = () => window.openedPeers.slice(0, -1).every((peer) => peer.signalingState === "closed");
  await Promise.all(pages.map((page) => page.waitForFunction(olderOnesAreClosed)));
}

test("the call survives the loss of media, of signalling and of both, on either side and on both at once", async ({
  call,
}) => {
  const { lab, pages } = call;
  for (const sides of [["owner"], ["vet"], ["owner", "vet"]] as Role[][]) {
    for (const loss of [{ media: 1 }, { signalling: 1 }, BOTH] as Loss[]) {
      await test.step(`${sides.join(" and ")} without ${Object.keys(loss).join(" and ")}`, async () => {
        for (const side of sides) lab.setLoss(side, loss);
        if (loss.media) await Promise.all([expectReconnecting(pages, 1), sleep(2500)]);
        else await Promise.all(pages.map((page) => expectMore(page, "audioPackets", 50)));
        for (const side of sides) lab.setLoss(side, {});
        await expectSameCallBack(call);
      });
    }
  }
});

test("a call that ICE has given up on comes back with its network, even while the server cannot be reached", async ({
  call,
}) => {
  const { lab, pages } = call;
  await Promise.all([
    ...pages.map((page) =>
      page.evaluate(async () => {
        const peer = window.openedPeers.find(({ connectionState }) => connectionState === "connected");
        while (peer.connectionState !== "failed") {
          await new Promise((resolve) => peer.addEventListener("connectionstatechange", resolve, { once: true }));
        }
      }),
    ),
    sleep(1000).then(() => lab.setLoss("owner", BOTH)),
  ]);
  lab.setLoss("owner", { signalling: 1 });
  await expectSameCallBack(call);
});

test("a call comes back on its old connection while the new one waits for the server, and then moves over", async ({
  call,
}) => {
  const { lab, pages } = call;
  await loseMediaUntilRebuilding(call);
  lab.setLoss("owner", { signalling: 1 });
  await expectSameCallBack(call);
  lab.setLoss("owner", {});
  await expectOnNewestConnection(pages);
  await expectSameCallBack(call);
});

test("C4: after 10 s without a network, either side comes back on a new address with sound and picture", async ({
  call,
}) => {
  for (const side of ["owner", "vet"] as const) {
    call.lab.leaveNetwork(side);
    await Promise.all([expectReconnecting(call.pages, 1), sleep(side === "owner" ? 10_000 : 1000)]);
    if (side === "owner")
      await Promise.all([screenshot(call.owner.page, "call-own-loss"), screenshot(call.vet.page, "call-other-lost")]);
    call.lab.joinOtherNetwork(side);
    await expectSameCallBack(call);
  }
  await expect(callTimer(call.owner.page)).not.toContainText(/^0?0:0\d/);
});

test("a call comes back on a new address whose round trip is 700 ms", async ({ call }) => {
  call.lab.leaveNetwork("owner");
  await expectReconnecting(call.pages, 1);
  call.lab.setLoss("owner", { delayMs: 300 });
  call.lab.joinOtherNetwork("owner");
  await expectSameCallBack(call);
});

test("C5: a rebuilt connection stays muted and dark until the owner chooses", async ({ call }) => {
  const { lab, owner, vet } = call;
  await button(owner.page, "Mute").click();
  await button(owner.page, "Turn camera off").click();
  await expect(vet.page.getByText("has the camera off")).toBeVisible();

  await loseMediaUntilRebuilding(call);
  lab.setLoss("owner", {});
  await expectOnNewestConnection(call.pages);
  await expectReconnecting(call.pages, 0);
  await expectMore(vet.page, "audioPackets", 75);
  const heard = await received(vet.page);
  expect([heard.frames, heard.soundEnergy < AUDIBLE]).toEqual([0, true]);
  await expect(vet.page.getByText("is muted")).toBeVisible();

  await button(owner.page, "Unmute").click();
  await expectSound(vet.page);
});

test("after 30 s without a network the call fails, both sides agree, and one tap asks again", async ({ call }) => {
  const { lab, owner, vet, pages, statuses } = call;
  lab.setLoss("owner", BOTH);
  await expect(owner.page.getByText(/0:2\d left/)).toBeVisible();
  await expect(vet.page.getByText(/Waiting for .* to come back/)).toBeVisible();
  await expect(button(owner.page, "Ask again")).toBeVisible({ timeout: 45_000 });
  await expectAllReleased(owner.page);

  lab.setLoss("owner", {});
  await expect.poll(statuses).toEqual(["failed"]);
  await button(vet.page, "Write it later").click();
  await button(owner.page, "Ask again").click();
  await expect(heading(owner.page, "Waiting for a vet")).toBeVisible();
  await acceptCall(vet.page);
  await expectBothWays(pages);
});

test("a vet who is cut off for good leaves both reading that the connection was lost, with its true length", async ({
  call,
}) => {
  const { lab, owner, vet } = call;
  lab.setLoss("vet", BOTH);
  await expectReconnecting([owner.page], 1);
  const lostByMs = Date.now();
  for (const { page } of [vet, owner])
    await expect(heading(page, "The connection was lost")).toBeVisible({ timeout: 90_000 });
  await expect(button(owner.page, "Ask again")).toBeVisible();
  await expect(owner.page.getByText("In an emergency, go to a clinic now").last()).toBeVisible();
  await screenshot(owner.page, "call-lost");
  const [{ status, endedAt }] = (await owner.user.call("GET", "/consultations")).body;
  expect(status).toBe("ended");
  expect(Math.abs(Date.parse(endedAt) - lostByMs)).toBeLessThan(10_000);
  await owner.goto("/history");
  await expect(owner.page.getByText("Connection lost")).toBeVisible();
  await expect(owner.page.getByText(/ · \d+ s$/)).toBeVisible();
});

test("C6: a hang-up that the owner missed while offline shows once they are back", async ({ call }) => {
  const { lab, owner, vet } = call;
  lab.setLoss("owner", BOTH);
  await expectReconnecting(call.pages, 1);
  await button(vet.page, "Hang up").click();
  await expectAllReleased(vet.page);
  lab.setLoss("owner", {});
  await expect.poll(call.statuses).toEqual(["ended"]);
  await expect(heading(owner.page, "The connection was lost")).toBeVisible();
  await expectAllReleased(owner.page);
});

test("hanging up during reconnection closes the microphone at once, and the server learns later", async ({ call }) => {
  const { lab, owner, statuses } = call;
  lab.setLoss("owner", BOTH);
  await expectReconnecting([owner.page], 1);
  await button(owner.page, "Hang up").click();
  await expectAllReleased(owner.page);
  expect(await statuses()).toEqual(["active"]);
  lab.setLoss("owner", {});
  await expect.poll(statuses).toEqual(["ended"]);
});

test("on a weak link sound wins over picture, and the picture returns by itself", async ({ call }) => {
  const { lab, owner, vet } = call;
  const paused = owner.page.getByText("your video is paused to keep the sound");
  lab.setLoss("owner", { media: 0.3 });
  await expect(paused).toBeVisible();
  await expect(vet.page.getByText(/^Weak connection/)).toBeVisible();
  await expectSound(vet.page);
  await screenshot(owner.page, "call-weak");
  lab.setLoss("owner", {});
  await expect(paused).toBeHidden();
  await expectPicture(vet.page);
});

test("when bursts of loss chop the sound, both sides send longer packets on the same connection", async ({ call }) => {
  const { lab, pages } = call;
  const packetMs = async (page: Page) => {
    const sound = async () => (await statistics(page, "outbound-rtp")).find(({ kind }) => kind === "audio");
    const before = await sound();
    await expectMore(page, "audioPackets", 15);
    const after = await sound();
    return (after.timestamp - before.timestamp) / (after.packetsSent - before.packetsSent);
  };
  lab.setLoss("owner", { media: 0.25, burstMs: 100 });
  await Promise.all(pages.map((page) => expect.poll(() => packetMs(page), { timeout: 60_000 }).toBeGreaterThan(50)));
  lab.setLoss("owner", {});
  await expectSameCallBack(call);
});

test("on a link too narrow for both, the picture pauses and the sound then arrives whole", async ({ call }) => {
  const { lab, owner, vet, pages, statuses } = call;
  lab.setLoss("owner", { kbitPerSecond: 80 });
  for (const page of pages) await expect(page.getByText("your video is paused to keep the sound")).toBeVisible();
  const sound = async () => (await statistics(vet.page, "inbound-rtp")).find(({ kind }) => kind === "audio");
  const lostInTwoSeconds = async () => {
    const before = await sound();
    await expectMore(vet.page, "audioPackets", 50);
    return (await sound()).packetsLost - before.packetsLost;
  };
  await expect.poll(lostInTwoSeconds, { timeout: 60_000 }).toBe(0);
  lab.setLoss("owner", {});
  await Promise.all([expectPicture(owner.page), expectPicture(vet.page)]);
  expect(await statuses()).toEqual(["active"]);
});

test.describe("without a relay", () => {
  test.use({ relayOnly: false });

  test("a call connects directly, and survives a new address", async ({ call }) => {
    call.lab.leaveNetwork("owner");
    await expectReconnecting(call.pages, 1);
    call.lab.joinOtherNetwork("owner");
    await expectSameCallBack(call);
  });
});
