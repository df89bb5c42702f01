import { expect, test } from "vitest";
import { manualClock } from "@/api/testing/manual-clock";
import { HealthMonitor } from "./health-monitor";

async function healthyCall() {
  const clock = manualClock();
  const arriving = { bytes: true, sound: true };
  const totals = { bytes: 0, sound: 0 };
  const outcome = { failures: 0, logged: [] };
  const monitor = new HealthMonitor(
    { clock, socket: { heardAtMs: 0 }, log: (line) => outcome.logged.push(line) },
    { onChecked: () => undefined, onFailed: () => outcome.failures++ },
  );
  monitor.watch({
    async sample() {
      for (const kind of ["bytes", "sound"]) totals[kind] += Number(arriving[kind]);
      return {
        bytesReceived: totals.bytes,
        checksAnswered: 0,
        sound: { received: totals.sound, lost: 0 },
        soundGaps: { count: 0, totalMs: 0 },
      };
    },
  });
  await clock.pass(1500);
  return { clock, monitor, arriving, outcome };
}

test("a loss shows within a second, and so does the return", async () => {
  const { clock, monitor, arriving, outcome } = await healthyCall();
  arriving.bytes = false;
  await clock.pass(750);
  expect(monitor.health.kind).toBe("up");
  await clock.pass(250);
  expect(monitor.health.kind).toBe("reconnecting");
  arriving.bytes = true;
  await clock.pass(50);
  expect(outcome.logged).toEqual(["media up", "media reconnecting", "media up"]);
});

test("a loss of 30 s fails the call, once", async () => {
  const { clock, arriving, outcome } = await healthyCall();
  arriving.bytes = false;
  await clock.pass(30_000);
  expect(outcome.failures).toBe(0);
  await clock.pass(10_000);
  expect(outcome.failures).toBe(1);
});

test("sound that stops on a living connection is a hold, and no loss", async () => {
  const { clock, monitor, arriving } = await healthyCall();
  arriving.sound = false;
  await clock.pass(4000);
  expect([monitor.health.kind, monitor.reading.soundStopped]).toEqual(["up", true]);
});

const SILENT_PEER = {
  sample: async () => ({
    bytesReceived: 0,
    checksAnswered: 0,
    sound: { received: 0, lost: 0 },
    soundGaps: { count: 0, totalMs: 0 },
  }),
};

test("moving to a new connection is no loss, unless nothing arrives on it", async () => {
  const { clock, monitor, outcome } = await healthyCall();
  monitor.watch(SILENT_PEER);
  await clock.pass(750);
  expect(outcome.logged).toEqual(["media up"]);
  await clock.pass(250);
  expect(monitor.health.kind).toBe("reconnecting");
});

test("a replaced connection that never gives its statistics does not stop the checks", async () => {
  const { clock, monitor } = await healthyCall();
  monitor.watch({ sample: () => new Promise(() => undefined) });
  await clock.pass(200);
  monitor.watch(SILENT_PEER);
  await clock.pass(1000);
  expect(monitor.health.kind).toBe("reconnecting");
});

test("minutes of frozen timers are no loss", async () => {
  const { clock, monitor } = await healthyCall();
  clock.jump(180_000);
  await monitor.check();
  expect(monitor.health.kind).toBe("up");
});
