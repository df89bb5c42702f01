import { SECOND_MS } from "@senior-pet-care/core";
import { useEffect, useMemo, useState } from "react";
import { createStore, useStore } from "zustand";
import type { CallSession, CallView, Lobby, LobbyView } from "./call-types";
import { callServices } from "./services";
import { NO_CALL, shownCall } from "./shown-call";

// Screens outlive a sign-out by one render, and read these meanwhile.
const noCall = createStore<CallView>(() => NO_CALL);
const noLobby = createStore<LobbyView>(() => ({ connected: false, vets: null, queue: [], presence: null }));

export function useSession(): CallSession | null {
  return useStore(shownCall, ({ session }) => session);
}

export function useIsPractice(): boolean {
  return useStore(shownCall, ({ isPractice }) => isPractice);
}

/** Screens hear that a call is starting a moment later, so that its request leaves before they are drawn again. */
function yieldingToRequests(store: CallSession["store"]): CallSession["store"] {
  return {
    ...store,
    subscribe: (listener) =>
      store.subscribe((view, before) => {
        if (view.call.phase === "starting") setTimeout(() => listener(view, before));
        else listener(view, before);
      }),
  };
}

export function useCall<Part>(select: (view: CallView) => Part): Part {
  const store = useSession()?.store ?? noCall;
  const yielding = useMemo(() => yieldingToRequests(store), [store]);
  return useStore(yielding, select);
}

export function useLobby(): Lobby | null {
  return useStore(callServices, (services) => services?.lobby ?? null);
}

export function useLobbyView<Part>(select: (view: LobbyView) => Part): Part {
  return useStore(useLobby()?.store ?? noLobby, select);
}

/** The server's time. Each tick reads the clock afresh, so frozen timers lose nothing. Keep it in small components. */
export function useServerNow(): number {
  const session = useSession();
  const [nowMs, setNowMs] = useState(() => session?.now() ?? 0);
  useEffect(() => {
    if (!session) return;
    const timer = setInterval(() => setNowMs(session.now()), SECOND_MS / 4);
    return () => clearInterval(timer);
  }, [session]);
  return nowMs;
}
