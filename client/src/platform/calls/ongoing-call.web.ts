import { ONGOING_CALL_ID, type OngoingCall, type OngoingCallAction } from "./notification-types";
import { clearNotification, showNotification } from "./notifications";

/** A browser works hard to show a notification, so the call's first frames go first. */
const SHOW_AFTER_MS = 500;

let showing: ReturnType<typeof setTimeout> | undefined;

export async function setOngoingCall(call: OngoingCall | null): Promise<void> {
  clearTimeout(showing);
  if (!call) return clearNotification(ONGOING_CALL_ID);
  const notification = { ...call, id: ONGOING_CALL_ID, href: "/call", silent: true } as const;
  showing = setTimeout(() => void showNotification(notification), SHOW_AFTER_MS);
}

export function onOngoingCallAction(_listener: (action: OngoingCallAction) => void): () => void {
  return () => {};
}
