import { servicePresses, setServiceJob } from "./foreground-service";
import type { OngoingCallAction, OngoingCall } from "./notification-types";

/** Runs the foreground service without which Android takes the microphone from an app in the background. */
export function setOngoingCall(call: OngoingCall | null): Promise<void> {
  return setServiceJob("call", call);
}

export function onOngoingCallAction(listener: (action: OngoingCallAction) => void): () => void {
  return servicePresses.add((press) => (press === "open" || press === "hang-up") && listener(press));
}
