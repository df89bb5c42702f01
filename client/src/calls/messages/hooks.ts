import { useEffect } from "react";
import { createStore, useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import type { Messenger } from "./create-messenger";
import { currentMessenger } from "./follow-messages";
import { EMPTY_THREAD, type Thread, type Unsent } from "./thread";

// Screens outlive a sign-out by one render, and read these meanwhile.
const noThreads = createStore<Record<string, Thread>>(() => ({}));
const noUnsent = createStore<Unsent[]>(() => []);

export function useMessenger(): Messenger | null {
  return useStore(currentMessenger);
}

/** The thread as it stands. It is current for the call that is going on, and for one that a screen watches. */
export function useThread(consultationId: string | undefined): Thread {
  return useStore(useMessenger()?.threads ?? noThreads, (threads) => threads[consultationId ?? ""] ?? EMPTY_THREAD);
}

export function useWatchedThread(consultationId: string): Thread {
  const messenger = useMessenger();
  useEffect(() => messenger?.watch(consultationId), [messenger, consultationId]);
  return useThread(consultationId);
}

export function useUnsent(consultationId: string): Unsent[] {
  return useStore(
    useMessenger()?.outbox.store ?? noUnsent,
    useShallow((all) => all.filter((one) => one.consultationId === consultationId)),
  );
}
