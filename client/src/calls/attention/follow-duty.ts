import { duty } from "@/platform/calls/duty";
import { setKeepAwake } from "@/platform/calls/keep-awake";
import { isInFront, onVisibilityChange } from "@/platform/foreground";
import type { Lobby } from "../call-types";

const REACHABLE = { title: "On duty", body: "Owners can call you, also with the screen off" };
const CUT_OFF = { title: "On duty, but not connected", body: "Requests cannot reach you. Reconnecting…" };

/** Keeps an available vet within reach: by a service where the device has one, and otherwise by its screen. */
export function followDuty(lobby: Lobby): () => void {
  let shown: typeof REACHABLE | null = null;

  function update(isRenewal: boolean): void {
    const { presence, connected } = lobby.store.getState();
    const isOnDuty = Boolean(presence?.available && presence.verified);
    const notification = isOnDuty ? (connected ? REACHABLE : CUT_OFF) : null;
    if (isRenewal || notification !== shown) void duty.set((shown = notification));
    void setKeepAwake("queue", isOnDuty && duty.reach !== "always" && isInFront());
  }

  const stops = [
    lobby.store.subscribe(() => update(false)),
    onVisibilityChange(update),
    duty.onGoOffDuty(() => lobby.setAvailable(false)),
  ];
  update(false);

  return () => {
    stops.forEach((stop) => stop());
    void duty.set(null);
    void setKeepAwake("queue", false);
  };
}
