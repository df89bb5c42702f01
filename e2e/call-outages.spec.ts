import { button, expect, test } from "./harness";
import {
  callTimer,
  connect,
  expectAllReleased,
  expectBothWays,
  expectMore,
  heading,
  openParties,
} from "./harness/call-steps";

const statusOf = async ({ user }) => (await user.call("GET", "/consultations")).body[0].status;

test("a call goes on through a server restart, and can be muted and ended with the server down", async ({
  open,
  server,
}) => {
  const parties = await openParties(open, server);
  const { owner, vet } = parties;
  await connect(parties, "voice");
  await server.restart();
  await expectBothWays([owner.page, vet.page], "voice");
  expect(await statusOf(owner)).toBe("active");

  await server.stop();
  await button(owner.page, "Mute").click();
  await expect(vet.page.getByText("is muted")).toBeVisible();
  await expectMore(vet.page, "audioPackets", 100);
  await expect(vet.page.getByText("Reconnecting…")).toBeHidden();
  await button(vet.page, "Hang up").click();
  await expect(heading(owner.page, "Call ended")).toBeVisible();
  await Promise.all([expectAllReleased(owner.page), expectAllReleased(vet.page)]);
  await server.start();
  await expect.poll(() => statusOf(owner)).toBe("ended");
});

test("access tokens that expire during a call are renewed without a break", async ({ open, server }) => {
  const parties = await openParties(open, server);
  const pages = [parties.owner.page, parties.vet.page];
  await connect(parties, "voice");
  const connections = () => Promise.all(pages.map((page) => page.evaluate(() => window.openedPeers.length)));
  const before = await connections();

  const renewals = pages.map(async (page) => {
    const socket = await page.waitForEvent("websocket");
    await socket.waitForEvent("framereceived", ({ payload }) => String(payload).includes("room:joined"));
  });
  server.clock.advance(16 * 60_000);
  await Promise.all(renewals);
  await expectBothWays(pages, "voice");
  expect([await statusOf(parties.owner), await connections()]).toEqual(["active", before]);
  await button(parties.owner.page, "Hang up").click();
  await expect.poll(() => statusOf(parties.owner)).toBe("ended");
});

const FREEZABLE_TIMERS = `
  let overdue = null;
  for (const name of ["setTimeout", "setInterval"]) {
    const schedule = window[name];
    window[name] = (run, ms, ...args) => {
      const id = schedule(() => (overdue ? overdue.set(id, () => run(...args)) : run(...args)), ms);
      return id;
    };
  }
  const cancel = window.clearTimeout;
  window.clearTimeout = window.clearInterval = (id) => (overdue?.delete(id), cancel(id));
  const now = performance.now.bind(performance);
  let skippedMs = 0;
  performance.now = () => now() + skippedMs;
  window.freeze = () => void (overdue = new Map());
  window.skip = (ms) => void (skippedMs += ms);
  window.thaw = () => {
    const runs = [...overdue.values()];
    overdue = null;
    runs.forEach((run) => run());
  };
`;

test("C3: three minutes of frozen timers neither end a healthy call nor put its timer out", async ({
  open,
  server,
}) => {
  const parties = await openParties(open, server, {
    prepare: ({ owner }) => owner.context.addInitScript(FREEZABLE_TIMERS),
  });
  const { owner, vet } = parties;
  await connect(parties, "voice");
  await owner.page.evaluate("freeze()");
  for (let minute = 0; minute < 3; minute++) {
    server.clock.advance(60_000);
    await owner.page.evaluate("skip(60000)");
    await expectMore(vet.page, "audioPackets", 100);
  }
  await owner.page.evaluate("thaw()");

  await expect(callTimer(owner.page)).toContainText(/^0?3:\d\d/);
  await expectBothWays([owner.page, vet.page], "voice");
  await expect(owner.page.getByText("Reconnecting…")).toBeHidden();
  expect(await statusOf(owner)).toBe("active");
});

test("a picture that starts small is sent at full size once the call is steady", async ({ open, server }) => {
  const parties = await openParties(open, server);
  await connect(parties);
  for (const { page } of [parties.owner, parties.vet]) {
    const scales = () =>
      page.evaluate(() =>
        window.openedPeers
          .at(-1)
          .getSenders()
          .filter(({ track }) => track?.kind === "video")
          .map((sender) => sender.getParameters().encodings[0].scaleResolutionDownBy),
      );
    await expect.poll(scales).toEqual([1]);
  }
});
