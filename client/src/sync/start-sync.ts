import { create } from "zustand";
import { api, queryClient } from "@/api";
import type { ServerSocket } from "@/api/socket";
import { onForeground } from "@/platform/foreground";
import { isOnline, onNetworkChange } from "@/platform/network";
import { currentStore, onEachMinute, type Store } from "@/store";
import { createExchange, syncFully, type Exchange } from "./exchange";
import { createScheduler, type Scheduler, type SyncActivity } from "./scheduler";

export const useSyncActivity = create<SyncActivity>(() => ({ status: "checking" }));

/** Every query about invitations, sent or received, starts with it. */
export const INVITATIONS_KEY = ["invitations"];

const exchanges = new WeakMap<Store, Exchange>();
let scheduler: Scheduler | null = null;

/** One for each open store, whether a screen or a background task asks first. */
function currentExchange(): Exchange {
  const store = currentStore();
  if (!exchanges.has(store)) exchanges.set(store, createExchange(store, api));
  return exchanges.get(store)!;
}

/** Keeps the open store and the server in step until the returned function is called. */
export function startSync(): () => void {
  const started = createScheduler({
    exchange: currentExchange(),
    isOnline,
    random: Math.random,
    onActivity: (activity) => useSyncActivity.setState(activity, true),
  });
  const store = currentStore();
  const checkAgain = (): void => {
    currentExchange().askForHouseholds();
    started.checkAgain();
  };
  const stops = [
    onEachMinute(() => void store.endLapsedCare().catch(console.warn)),
    store.subscribe(({ origin }) => origin === "device" && started.syncNow()),
    onNetworkChange(checkAgain),
    onForeground(checkAgain),
    started.stop,
  ];
  scheduler = started;
  started.checkAgain();

  return () => {
    stops.forEach((stop) => stop());
    scheduler = null;
    useSyncActivity.setState({ status: "checking" }, true);
  };
}

/** For when an invitation, or who is in a household, may have changed. Resolves once the invitations are read again. */
export async function syncHouseholds(): Promise<void> {
  if (!scheduler) return;
  currentExchange().askForHouseholds();
  scheduler.syncNow();
  await queryClient.invalidateQueries({ queryKey: INVITATIONS_KEY });
}

/**
 * Pulls as soon as the server tells of a change, and after the socket was down, when it could not tell. Losing the socket
 * is the first sign of losing the server, so the device no longer counts as up to date until it has asked.
 */
export function followChanges(socket: Pick<ServerSocket, "onFrame" | "onOpenChange">): () => void {
  const stops = [
    socket.onFrame((frame) => {
      const { type } = frame;
      if (type === "ready" || type === "pong") currentStore().noteServerTime(frame.now);
      if (type === "records:changed") scheduler?.syncNow();
      if (type === "households:changed" || type === "ready") void syncHouseholds();
    }),
    socket.onOpenChange((isOpen) => isOpen || scheduler?.checkAgain()),
  ];
  return () => stops.forEach((stop) => stop());
}

/** Resolves once the server has answered every waiting change, and rejects if it cannot be reached. */
export function flushChanges(): Promise<void> {
  return currentExchange().push();
}

/** Sends and fetches all changes, and says whether that was done within the deadline. It goes on after it. */
export function syncOnce(deadlineMs: number): Promise<boolean> {
  currentExchange().askForHouseholds();
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(false), deadlineMs);
    syncFully(currentExchange())
      .then(
        () => resolve(true),
        () => resolve(false),
      )
      .finally(() => clearTimeout(timer));
  });
}
