import { expect, test } from "vitest";
import { manualClock } from "@/api/testing/manual-clock";
import { OutgoingMedia } from "./outgoing-media";

/** When each key frame was sent, counted from the start of an outage that is checked every 50 ms. */
async function keyFramesAround(outageMs: number, { hasCheapKeyFrames }) {
  const clock = manualClock();
  const lostAtMs = clock.now();
  const sent = [];
  const outgoing = new OutgoingMedia({ clock, log: () => undefined });
  const peer = {
    hasCheapKeyFrames,
    setPacketLength: async () => undefined,
    sendKeyFrame: async () => void sent.push(clock.now() - lostAtMs),
  };
  outgoing.setConnection({ peer, step: (_name, work) => void work() });
  while (clock.now() - lostAtMs < outageMs) {
    outgoing.repeatKeyFrame(lostAtMs);
    await clock.pass(50);
  }
  outgoing.refreshPicture();
  await clock.pass(5000);
  return sent;
}

test("a browser keeps a key frame on its way during an outage", async () =>
  expect(await keyFramesAround(500, { hasCheapKeyFrames: true })).toEqual([0, 150, 300, 450, 500, 800]));

test("late in a long outage, it waits for the path to return", async () => {
  const sent = await keyFramesAround(20_000, { hasCheapKeyFrames: true });
  expect(sent.slice(-3)).toEqual([7950, 20_000, 20_300]);
});

test("a phone always waits", async () =>
  expect(await keyFramesAround(500, { hasCheapKeyFrames: false })).toEqual([500, 800]));
