import type { Stall } from "@senior-pet-care/core";
import { useStore } from "zustand";
import { createStore } from "zustand/vanilla";
import { clearNotification, showNotification } from "@/platform/calls/notifications";
import { isInFront } from "@/platform/foreground";
import type { Lobby } from "./call-types";

const NOTIFICATION_ID = "consult-stall";

export const STALL_TITLES: Record<Stall, string> = {
  "no-vets": "No vet is on duty now",
  "all-passed": "No vet on duty can take this",
};

const current = createStore<Stall | null>(() => null);

/** Why nobody can answer the owner's waiting request just now, if that is so. */
export const useStall = (): Stall | null => useStore(current);

export function followStall(lobby: Lobby): () => void {
  function show(stall: Stall | null): void {
    if (stall === current.getState()) return;
    current.setState(stall, true);
    if (!stall) void clearNotification(NOTIFICATION_ID);
    else if (!isInFront()) {
      void showNotification({
        id: NOTIFICATION_ID,
        title: STALL_TITLES[stall],
        body: "Tap to see what you can do",
        href: "/call",
      });
    }
  }
  const stop = lobby.onFrame((frame) => {
    if (frame.type === "queue:place") show(frame.stall);
    if (frame.type === "ready" && frame.open?.status !== "requested") show(null);
    if (["request:accepted", "request:expired", "call:ended"].includes(frame.type)) show(null);
  });
  return () => {
    stop();
    show(null);
  };
}
