import type { Page } from "@playwright/test";
import { button, expect } from "./harness";
import {
  acceptCall,
  callTimer,
  expectAllReleased,
  expectBothWays,
  goAvailable,
  observeMedia,
  openParties,
  requestCall,
  tracksOpened,
} from "./harness/call-steps";
import { connectionStates, statistics, test } from "./harness/relay";

const expectStates = (page: Page, ...states: string[]) =>
  expect.poll(async () => (await connectionStates(page)).sort()).toEqual(states);
const remoteKinds = async (page: Page) => [
  ...new Set((await statistics(page, "remote-candidate")).map(({ candidateType }) => candidateType)),
];
const packetsSent = async (page: Page) =>
  (await statistics(page, "outbound-rtp")).reduce((sum, { packetsSent }) => sum + packetsSent, 0);

/** What the other side could learn an address from. */
async function expectOnlyRelayCandidates(page: Page) {
  const lines = await page.evaluate(() =>
    window.openedPeers.flatMap(({ localDescription }) => localDescription.sdp.match(/a=candidate.*/g)),
  );
  expect(lines.length).toBeGreaterThan(0);
  for (const line of lines) expect(line).toMatch(/typ relay raddr 0\.0\.0\.0 /);
}

test("two vets stand by with no media, and the call runs on the winner's connection, with redundant sound", async ({
  open,
  server,
}) => {
  const { owner, vet } = await openParties(open, server, {
    owner: { permissions: ["microphone", "camera", "clipboard-read", "clipboard-write"] },
  });
  const rival = await open.vet({ path: null });
  await observeMedia(rival);
  await rival.goto("/queue");
  await goAvailable(rival.page);
  await requestCall(owner.page);
  await Promise.all([
    expectStates(owner.page, "connected", "connected"),
    expectStates(vet.page, "connected"),
    expectStates(rival.page, "connected"),
  ]);
  for (const { page } of [owner, vet, rival]) {
    await expectOnlyRelayCandidates(page);
    expect(await packetsSent(page)).toBe(0);
  }

  await acceptCall(vet.page);
  await expectBothWays([owner.page, vet.page]);
  await Promise.all([
    expectStates(owner.page, "closed", "connected"),
    expectStates(vet.page, "connected"),
    expectAllReleased(rival.page),
  ]);

  await test.step("sound goes as RED, and the picture has a bitrate from its first frame", async () => {
    for (const { page } of [owner, vet]) {
      const sdp = await page.evaluate(
        () => window.openedPeers.find(({ connectionState }) => connectionState === "connected").remoteDescription.sdp,
      );
      expect(sdp).toMatch(/m=audio \d+ \S+ (\d+) [^]*a=rtpmap:\1 red\//);
      expect(sdp).toMatch(/m=video [^]*b=AS:1700/);
    }
  });

  await test.step("the connection log can be copied, and holds no address and nothing of the pet", async () => {
    await button(owner.page, "Minimise the call").click();
    await button(owner.page, "Settings").click();
    await button(owner.page, /^Check this phone/).click();
    const copyLog = async () => {
      await button(owner.page, /^Copy the connection log/).click();
      await expect(owner.page.getByText("Copied.")).toBeVisible();
      return owner.page.evaluate(() => navigator.clipboard.readText());
    };
    // Events are saved a second after they happen.
    await expect.poll(copyLog).toMatch(/standby connection: ready[^]*media up/);
    expect(await copyLog()).not.toMatch(/127\.0\.0\.1|Biscuit|food/);
  });
});

test("an owner who has left the waiting screen sends nothing until Join", async ({ open, server }) => {
  const { owner, vet } = await openParties(open, server);
  await requestCall(owner.page);
  await expectStates(vet.page, "connected");
  await button(owner.page, "Back").click();
  await acceptCall(vet.page);
  await expect(button(owner.page, /^Join/)).toBeVisible();
  await expectStates(owner.page, "closed");
  expect((await tracksOpened(owner.page)).filter((track) => track.endsWith("live"))).toEqual([]);
  expect((await statistics(vet.page, "inbound-rtp")).filter(({ packetsReceived }) => packetsReceived > 0)).toEqual([]);
  await expect(callTimer(vet.page)).toContainText("Connecting…");

  await button(owner.page, /^Join/).click();
  await expectBothWays([owner.page, vet.page]);
});

test.describe("where the operator allows direct calls", () => {
  test.use({ relayOnly: false });

  test("a standby connection still hides both addresses, and the call then leaves the relay", async ({
    open,
    server,
  }) => {
    const { owner, vet } = await openParties(open, server);
    await requestCall(owner.page, "voice");
    await expectStates(vet.page, "connected");
    for (const { page } of [owner, vet]) await expectOnlyRelayCandidates(page);

    await acceptCall(vet.page);
    await expect.poll(() => remoteKinds(vet.page)).toContain("host");
    await expectBothWays([owner.page, vet.page], "voice");
    await expectStates(vet.page, "connected");
  });
});
