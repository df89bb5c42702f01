import InCallManager from "react-native-incall-manager";

const VIBRATION_MS = [0, 600, 400, 600];

/** Rings with the phone's own tone, and respects its silent switch, until the returned function is called. */
export function startRinging(seconds: number): () => void {
  // Android stops by itself after `seconds`, as the app's timers may be frozen by then.
  InCallManager.startRingtone("_DEFAULT_", VIBRATION_MS, "default", seconds);
  return () => InCallManager.stopRingtone();
}
