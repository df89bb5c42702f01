import { ONGOING_CALL_ID, type OngoingCall, type OngoingCallAction } from "./notification-types";
import { clearNotification, showNotification } from "./notifications";

export function setOngoingCall(call: OngoingCall | null): Promise<void> {
  if (!call) return clearNotification(ONGOING_CALL_ID);
  return showNotification({ ...call, id: ONGOING_CALL_ID, href: "/call", silent: true });
}

export function onOngoingCallAction(_listener: (action: OngoingCallAction) => void): () => void {
  return () => {};
}
