import { vi } from "vitest";
import type { Clock } from "@/platform/clock";

/** A clock on Vitest's fake timers. `jump` moves its reading without running any timer. */
export function manualClock() {
  vi.useFakeTimers();
  let jumpedMs = 0;
  const clock: Clock = {
    now: () => performance.now() + jumpedMs,
    after(delayMs, run) {
      const timer = setTimeout(run, delayMs);
      return () => clearTimeout(timer);
    },
  };
  return { ...clock, pass: (ms: number) => vi.advanceTimersByTimeAsync(ms), jump: (ms: number) => (jumpedMs += ms) };
}
