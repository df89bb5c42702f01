import { SECOND_MS } from "@senior-pet-care/core";
import { clearNotification, showNotification } from "@/platform/calls/notifications";
import { startRinging } from "@/platform/calls/ringer";
import type { CallSession, Lobby } from "../call-types";
import { hasOpenCall } from "../shown-call";

const NOTIFICATION_ID = "consult-request";
const RING_SECONDS = 10;

/** Rings once for each request, and only while the vet could take it. */
export function followQueue(lobby: Lobby, session: CallSession): () => void {
  let isStopped = false;
  let announced = new Set<string>();
  let stopRinging: (() => void) | null = null;

  function silence(): void {
    stopRinging?.();
    stopRinging = null;
  }

  function ring(): void {
    silence();
    const stop = startRinging(RING_SECONDS);
    const timer = setTimeout(silence, RING_SECONDS * SECOND_MS);
    stopRinging = () => {
      clearTimeout(timer);
      stop();
    };
    void showNotification({
      id: NOTIFICATION_ID,
      title: "New consultation request",
      body: "An owner is waiting",
      href: "/queue",
    });
  }

  function withdraw(): void {
    silence();
    void clearNotification(NOTIFICATION_ID);
  }

  function update(): void {
    if (isStopped) return;
    const { queue, presence } = lobby.store.getState();
    const isAvailable = presence?.available === true;
    const open = isAvailable && !hasOpenCall(session.store.getState()) ? queue.map(({ id }) => id) : [];
    if (open.some((id) => !announced.has(id))) ring();
    else if (open.length === 0 && announced.size > 0) withdraw();
    announced = new Set(open);
  }

  const stops = [
    lobby.store.subscribe(update),
    // A phone has one audio session, so a ring waits until the call that just ended has let go of it.
    session.store.subscribe(() => void Promise.resolve().then(update)),
  ];
  withdraw();
  update();

  return () => {
    isStopped = true;
    stops.forEach((stop) => stop());
    withdraw();
  };
}
