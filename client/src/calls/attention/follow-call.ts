import type { Role } from "@senior-pet-care/core";
import { shallow } from "zustand/vanilla/shallow";
import { isInFront, onVisibilityChange } from "@/platform/foreground";
import { setKeepAwake } from "@/platform/calls/keep-awake";
import type { CallNotification, OngoingCall } from "@/platform/calls/notification-types";
import { clearNotification, showNotification } from "@/platform/calls/notifications";
import { onOngoingCallAction, setOngoingCall } from "@/platform/calls/ongoing-call";
import type { CallSession, CallState, CallView } from "../call-types";
import { hasOpenCall, shownCall } from "../shown-call";
import { otherName, outcomeTitle, wasCutShort } from "../wording";
import { createCallSound } from "./call-sound";

const NOTIFICATION_ID = "consult-alert";

/** It starts with the tap itself, because Android refuses a microphone service once the app is out of sight. */
function ongoingCall({ call, capture }: CallView, role: Role): OngoingCall | null {
  if (call.phase === "live") {
    const title = role === "owner" ? `Call with ${otherName(call.consultation, role)}` : "Consultation in progress";
    return { title, body: "Tap to return to the call" };
  }
  if (call.phase === "waiting" && capture) {
    return { title: "Waiting for a vet", body: "Return to the app to be connected as soon as one answers" };
  }
  return call.phase === "starting" || capture
    ? { title: "Starting the call", body: "Tap to return to the call" }
    : null;
}

/** What someone who is looking elsewhere must be told. */
function notificationFor(call: CallState): CallNotification | null {
  const base = { id: NOTIFICATION_ID, href: "/call" } as const;
  if (call.phase === "joinable" && call.why === "vet-ready") {
    return { ...base, title: "A vet is ready", body: "Tap to join the call. They will wait for about a minute." };
  }
  if (call.phase === "over" && wasCutShort(call.consultation) && !isInFront()) {
    return { ...base, title: outcomeTitle(call.consultation), body: "Tap to open the app" };
  }
  return null;
}

/** Keeps the device equal to the session: notification, background service, sound and screen. */
export function followCall(session: CallSession, role: Role): () => void {
  // Undefined at first, so that what an earlier run left behind is cleared.
  let ongoing: OngoingCall | null | undefined;
  let shown: CallNotification | null | undefined;
  const sound = createCallSound();

  function apply(view: CallView | null): void {
    const nextOngoing = view && ongoingCall(view, role);
    if (!shallow(nextOngoing, ongoing)) void setOngoingCall((ongoing = nextOngoing));

    const nextShown = view && notificationFor(view.call);
    if (!shallow(nextShown, shown)) {
      if (nextShown) sound.outlast(showNotification(nextShown));
      else void clearNotification(NOTIFICATION_ID);
    }
    shown = nextShown;

    sound.follow(view);
    void setKeepAwake("call", view !== null && hasOpenCall(view) && isInFront());
  }

  const stops = [
    session.store.subscribe(apply),
    onVisibilityChange(() => {
      // A tap or a swipe may have removed the notification, and a refused service may now start.
      if (ongoing) ongoing = undefined;
      const view = session.store.getState();
      // An outcome that was already on screen is no news.
      if (view.call.phase === "over" && !isInFront()) return;
      apply(view);
    }),
    onOngoingCallAction((action) =>
      action === "hang-up" ? session.hangUp() : shownCall.setState({ wantsCallScreen: true }),
    ),
  ];
  apply(session.store.getState());

  return () => {
    stops.forEach((stop) => stop());
    apply(null);
  };
}
