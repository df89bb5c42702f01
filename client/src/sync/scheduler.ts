import { SECOND_MS } from "@senior-pet-care/core";
import { describeError } from "@/api/errors";
import type { Exchange } from "./exchange";

/** Soon enough for two people in one house to see each other's doses. */
export const PULL_INTERVAL_MS = 30 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 60 * SECOND_MS;

export type SyncActivity = { status: "idle" } | { status: "fetching-history" } | { status: "failing"; reason: string };

export interface SchedulerDependencies {
  exchange: Exchange;
  isOnline: () => boolean;
  random: () => number;
  onActivity: (activity: SyncActivity) => void;
}

export interface Scheduler {
  /** Syncs now, or straight after the run in progress. */
  syncNow(): void;
  stop(): void;
}

/** Doubles from a second, with jitter so that devices do not return to a restarted server together. */
function retryDelayMs(failures: number, random: () => number): number {
  return Math.min(MAX_RETRY_DELAY_MS, SECOND_MS * 2 ** (failures - 1)) * (1 - random() / 2);
}

export function createScheduler({ exchange, isOnline, random, onActivity }: SchedulerDependencies): Scheduler {
  let phase: "waiting" | "running" | "stopped" = "waiting";
  let askedAgain = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const isStopped = (): boolean => phase === "stopped";

  /** One page at a time, so that an edit never waits behind years of history. */
  async function step(): Promise<SyncActivity> {
    try {
      await exchange.push();
      return { status: !isStopped() && (await exchange.pullPage()) ? "fetching-history" : "idle" };
    } catch (error) {
      return { status: "failing", reason: describeError(error) };
    }
  }

  async function run(): Promise<void> {
    phase = "running";
    let activity: SyncActivity;
    do {
      askedAgain = false;
      activity = await step();
      if (isStopped()) return;
      failures = activity.status === "failing" ? failures + 1 : 0;
      onActivity(activity);
    } while (isOnline() && (askedAgain || activity.status === "fetching-history"));
    phase = "waiting";
    timer = setTimeout(syncNow, failures > 0 ? retryDelayMs(failures, random) : PULL_INTERVAL_MS);
  }

  function syncNow(): void {
    askedAgain = true;
    if (phase !== "waiting") return;
    clearTimeout(timer);
    if (isOnline()) void run();
  }

  return {
    syncNow,
    stop() {
      phase = "stopped";
      clearTimeout(timer);
    },
  };
}
