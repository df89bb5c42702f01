import type { User } from "@senior-pet-care/core";
import { create } from "zustand";
import { api } from "@/api";
import { onForeground } from "@/platform/foreground";
import { isOnline, onNetworkChange } from "@/platform/network";
import { currentStore } from "@/store";
import { createExchange, type Exchange } from "./exchange";
import { createScheduler, type SyncActivity } from "./scheduler";

export const useSyncActivity = create<SyncActivity>(() => ({ status: "idle" }));

let currentExchange: Exchange | null = null;

/** Keeps the open store and the server in step until the returned function is called. Vets have no records. */
export function startSync(user: User): () => void {
  if (user.role !== "owner") return () => undefined;
  const store = currentStore();
  const exchange = createExchange(store, api);
  const scheduler = createScheduler({
    exchange,
    isOnline,
    random: Math.random,
    onActivity: (activity) => useSyncActivity.setState(activity, true),
  });
  const stops = [
    store.subscribe(({ origin }) => origin === "device" && scheduler.syncNow()),
    onNetworkChange(scheduler.syncNow),
    onForeground(scheduler.syncNow),
    scheduler.stop,
  ];
  currentExchange = exchange;
  scheduler.syncNow();

  return () => {
    stops.forEach((stop) => stop());
    currentExchange = null;
    useSyncActivity.setState({ status: "idle" }, true);
  };
}

/** Resolves once the server has answered every waiting change, and rejects if it cannot be reached. */
export async function flushChanges(): Promise<void> {
  await currentExchange?.push();
}
