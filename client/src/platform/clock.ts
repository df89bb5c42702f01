export interface Clock {
  /** Milliseconds on a clock that setting the phone's time does not move. */
  now(): number;
  /** Returns the function that cancels it. A phone may run it late, but never early. */
  after(delayMs: number, run: () => void): () => void;
}

export const systemClock: Clock = {
  now: () => performance.now(),
  after(delayMs, run) {
    const timer = setTimeout(run, delayMs);
    return () => clearTimeout(timer);
  },
};
