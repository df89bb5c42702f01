import { DeviceEventEmitter } from "react-native";
import type { Holds } from "./create-open-media";
import { onForeground } from "../foreground";

/** What a phone call causes. A music player's lasting loss of focus leaves the microphone ours. */
const TAKEN = "AUDIOFOCUS_LOSS_TRANSIENT";

/** The call's foreground service keeps the camera running, so only the microphone is ever held. */
export function watchHolds(listener: (holds: Holds) => void): () => void {
  let microphone = false;
  const report = (): void => listener({ camera: false, microphone });
  const focus = DeviceEventEmitter.addListener("onAudioFocusChange", ({ eventText }: { eventText: string }) => {
    microphone = eventText === TAKEN;
    report();
  });
  const stopWatchingForeground = onForeground(report);
  return () => {
    focus.remove();
    stopWatchingForeground();
  };
}
