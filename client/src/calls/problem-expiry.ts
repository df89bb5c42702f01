import { onForeground } from "@/platform/foreground";
import { onNetworkChange } from "@/platform/network";
import type { CallView, LobbyView } from "./call-types";
import { callServices } from "./services";
import { hasOpenCall } from "./shown-call";

export type ProblemCause = "device" | "no-vets" | "other";

/** The server is back, or a new request has arrived. */
function hasLobbyMovedOn(now: LobbyView, before: LobbyView): boolean {
  const isNew = (id: string): boolean => !before.queue.some((entry) => entry.id === id);
  return (now.connected && !before.connected) || now.queue.some(({ id }) => isNew(id));
}

function hasCallFinished(now: CallView, before: CallView): boolean {
  return "consultation" in before.call && hasOpenCall(before) && !hasOpenCall(now);
}

function watchCause(cause: ProblemCause, clear: () => void): (() => void)[] {
  const services = callServices.getState();
  // The user may be back from the system's settings, or from the app that had the device.
  if (cause === "device" || !services) return [onForeground(clear)];
  const { lobby, session } = services;
  if (cause === "no-vets") {
    return [
      lobby.watchVets(),
      lobby.store.subscribe(({ vets }, before) => vets !== before.vets && vets?.online && clear()),
    ];
  }
  return [
    onNetworkChange((online) => online && clear()),
    lobby.store.subscribe((now, before) => hasLobbyMovedOn(now, before) && clear()),
    session.store.subscribe((now, before) => hasCallFinished(now, before) && clear()),
  ];
}

/** Calls `clear` when the reason why a call could not start may have gone. Returns the function that stops it. */
export function onProblemOutdated(cause: ProblemCause, clear: () => void): () => void {
  const stops = watchCause(cause, clear);
  return () => stops.forEach((stop) => stop());
}
