import { ONGOING_CALL_ID, type OngoingCall, type OngoingCallAction } from "./notice-types";
import { clearNotice, showNotice } from "./notices";

export function setOngoingCall(call: OngoingCall | null): Promise<void> {
  if (!call) return clearNotice(ONGOING_CALL_ID);
  return showNotice({ ...call, id: ONGOING_CALL_ID, href: "/call", silent: true });
}

export function onOngoingCallAction(_listener: (action: OngoingCallAction) => void): () => void {
  return () => {};
}
