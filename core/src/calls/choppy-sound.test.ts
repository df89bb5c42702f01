import { expect, test } from "vitest";
import { nextChoppiness, SMOOTH_SOUND } from "./choppy-sound";

/** Takes the lengths of each second's gaps, in milliseconds, and gives the verdict after each second. */
function verdicts(seconds: number[][]) {
  const gaps = { count: 0, totalMs: 0 };
  let choppiness = nextChoppiness(SMOOTH_SOUND, gaps, 0);
  return seconds.map((lengths, second) => {
    gaps.count += lengths.length;
    for (const ms of lengths) gaps.totalMs += ms;
    return (choppiness = nextChoppiness(choppiness, gaps, (second + 1) * 1000)).isChoppy;
  });
}

const seconds = (count: number, gaps: number[]) => Array.from({ length: count }, () => gaps);

test("bursts of loss make the sound choppy within a few seconds", () =>
  expect(verdicts(seconds(3, [70, 90]))).toEqual([false, false, true]));

test("the odd short gap never does", () => expect(verdicts(seconds(600, [20, 30]))).not.toContain(true));

test("nor does an outage", () => expect(verdicts([[], [900], [5000, 40], []])).not.toContain(true));

test("it stays choppy while gaps go on, and for 30 s after the last", () => {
  const found = verdicts([...seconds(3, [70, 90]), ...seconds(60, [30]), ...seconds(31, [])]);
  expect(found.slice(2)).toEqual([...Array(90).fill(true), false, false]);
});
