import { Refusal, SECOND_MS } from "@senior-pet-care/core";
import { Unreachable } from "@/api/errors";
import { syncStep, type Exchange } from "./exchange";

/** The socket tells of changes at once. This is for when it is down, or has died without saying so. */
export const PULL_INTERVAL_MS = 30 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 60 * SECOND_MS;

/** Only "idle" means that the device has all the server's changes. */
export type SyncActivity = { status: "checking" | "fetching-history" | "idle" } | { status: "failing"; reason: string };

export interface SchedulerDependencies {
  exchange: Pick<Exchange, "push" | "pullPage">;
  isOnline: () => boolean;
  random: () => number;
  onActivity: (activity: SyncActivity) => void;
}

export interface Scheduler {
  /** Syncs now, or straight after the run in progress. */
  syncNow(): void;
  /** As `syncNow`, after a time in which the device may have missed changes: it is not idle until it has asked again. */
  checkAgain(): void;
  stop(): void;
}

/** Doubles from a second, with jitter so that devices do not return to a restarted server together. */
function retryDelayMs(failures: number, random: () => number): number {
  return Math.min(MAX_RETRY_DELAY_MS, SECOND_MS * 2 ** (failures - 1)) * (1 - random() / 2);
}

function reasonFor(error: unknown): string {
  if (error instanceof Unreachable) return "Can't reach the server";
  return error instanceof Refusal ? error.message : "Can't sync: this device's storage may be full";
}

export function createScheduler({ exchange, isOnline, random, onActivity }: SchedulerDependencies): Scheduler {
  let phase: "waiting" | "running" | "stopped" = "waiting";
  let askedAgain = false;
  let mustCheckAgain = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const isStopped = (): boolean => phase === "stopped";

  /** One page at a time, so that an edit never waits behind years of history. */
  async function step(): Promise<SyncActivity> {
    try {
      const pullPage = async (): Promise<boolean> => !isStopped() && exchange.pullPage();
      return { status: (await syncStep({ push: exchange.push, pullPage })) ? "fetching-history" : "idle" };
    } catch (error) {
      return { status: "failing", reason: reasonFor(error) };
    }
  }

  async function run(): Promise<void> {
    phase = "running";
    let activity: SyncActivity;
    do {
      askedAgain = mustCheckAgain = false;
      activity = await step();
      if (isStopped()) return;
      failures = "reason" in activity ? failures + 1 : 0;
      if (!mustCheckAgain) onActivity(activity);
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
    checkAgain() {
      mustCheckAgain = true;
      onActivity({ status: "checking" });
      syncNow();
    },
    stop() {
      phase = "stopped";
      clearTimeout(timer);
    },
  };
}
