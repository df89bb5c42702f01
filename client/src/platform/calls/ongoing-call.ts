import { AppState } from "react-native";
import { ONGOING_CALL_ID, type OngoingCall, type OngoingCallAction } from "./notification-types";
import { clearNotification, showNotification } from "./notifications";

/**
 * Keeps the way back to the call on show; null removes it. Call it again whenever the app is left or opened.
 * On iOS the audio background mode keeps the call running, and an ordinary notification leads back to it.
 */
export function setOngoingCall(call: OngoingCall | null): Promise<void> {
  if (!call || AppState.currentState !== "background") return clearNotification(ONGOING_CALL_ID);
  return showNotification({ ...call, id: ONGOING_CALL_ID, href: "/call", silent: true });
}

/** Only Android's notification reports its own taps. Elsewhere a tap opens the notification's `href`. */
export function onOngoingCallAction(_listener: (action: OngoingCallAction) => void): () => void {
  return () => {};
}
