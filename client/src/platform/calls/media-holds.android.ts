import { DeviceEventEmitter } from "react-native";
import type { Holds } from "./create-open-media";
import { onForeground } from "../foreground";

/** What a phone call causes. A music player's lasting loss of focus leaves the microphone ours. */
const TAKEN = "AUDIOFOCUS_LOSS_TRANSIENT";

/**
 * The call's foreground service keeps the camera running, so only the microphone is ever held. An app in front can take
 * the camera, though, and react-native-webrtc only logs that.
 */
export function watchHolds(listener: (holds: Holds) => void): () => void {
  let microphone = false;
  const focus = DeviceEventEmitter.addListener("onAudioFocusChange", ({ eventText }: { eventText: string }) => {
    microphone = eventText === TAKEN;
    listener({ camera: false, microphone });
  });
  const stopWatchingForeground = onForeground(() => listener({ camera: false, microphone, mustRestartCamera: true }));
  return () => {
    focus.remove();
    stopWatchingForeground();
  };
}
