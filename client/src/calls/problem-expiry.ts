import { onForeground } from "@/platform/foreground";
import { onNetworkChange } from "@/platform/network";
import type { LobbyView } from "./call-types";
import { callServices } from "./services";
import { hasOpenCall } from "./shown-call";

/** The server is back, a vet has come online, or a new request has arrived. */
function hasImproved(now: LobbyView, before: LobbyView): boolean {
  return (
    (now.connected && !before.connected) ||
    (Boolean(now.vets?.online) && !before.vets?.online) ||
    now.queue.some(({ id }) => !before.queue.some((entry) => entry.id === id))
  );
}

/** Calls `clear` when the reason why a call could not start may have gone. Returns the function that stops it. */
export function onProblemOutdated(kind: "device" | "server", clear: () => void): () => void {
  // The user may be back from the system's settings, or from the app that had the device.
  if (kind === "device") return onForeground(clear);
  const services = callServices.getState();
  const stops = [
    onNetworkChange((online) => online && clear()),
    services?.lobby.store.subscribe((now, before) => hasImproved(now, before) && clear()),
    services?.session.store.subscribe(
      (now, before) => before.call.phase !== "starting" && hasOpenCall(before) && !hasOpenCall(now) && clear(),
    ),
  ];
  return () => stops.forEach((stop) => stop?.());
}
