import InCallManager from "react-native-incall-manager";

const VIBRATION_MS = [0, 600, 400, 600];

let isInCall = false;

/**
 * A phone has one audio session. A ring that starts during a call takes it, and on iOS one that stops during a call
 * closes it. So the ring ends before a call's audio starts, and stays off until that has stopped.
 */
export function setInCall(inCall: boolean): void {
  if (inCall) InCallManager.stopRingtone();
  isInCall = inCall;
}

/** Rings with the phone's own tone, and respects its silent switch, until the returned function is called. */
export function startRinging(seconds: number): () => void {
  if (isInCall) return () => {};
  // Android stops by itself after `seconds`, as the app's timers may be frozen by then.
  InCallManager.startRingtone("_DEFAULT_", VIBRATION_MS, "default", seconds);
  return () => InCallManager.stopRingtone();
}
