import { setImmediate as settle } from "node:timers/promises";

/** Events are run in batches of this width, with the apps' promises left to settle between batches. */
const GRAIN_MS = 25;

export type Timeline = ReturnType<typeof createTimeline>;

/** Simulated time. An event that returns a promise, as the server's do, is finished before the next begins. */
export function createTimeline() {
  const batches = new Map<number, Set<() => unknown>>();
  let grain = 0;

  function after(delayMs: number, run: () => unknown) {
    const due = grain + Math.max(1, Math.ceil(delayMs / GRAIN_MS));
    const event = () => run();
    batches.set(due, (batches.get(due) ?? new Set()).add(event));
    return () => void batches.get(due)?.delete(event);
  }

  return {
    now: () => grain * GRAIN_MS,
    after,
    sleep: (delayMs: number) => new Promise<void>((resolve) => after(delayMs, resolve)),
    every(periodMs: number, run: () => unknown) {
      const tick = () => {
        cancel = after(periodMs, tick);
        return run();
      };
      let cancel = after(periodMs, tick);
      return () => cancel();
    },
    async runUntil<Result>(story: Promise<Result>): Promise<Result> {
      let stopped = false;
      void Promise.allSettled([story]).then(() => (stopped = true));
      while (!stopped) {
        for (const event of batches.get(++grain) ?? []) {
          const work = event();
          if (work instanceof Promise) await work;
        }
        batches.delete(grain);
        await settle();
      }
      return story;
    },
  };
}
