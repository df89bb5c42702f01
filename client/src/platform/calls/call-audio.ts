import { NativeEventEmitter, NativeModules, type EmitterSubscription, type NativeModule } from "react-native";
import InCallManager from "react-native-incall-manager";
import { onForeground } from "../foreground";
import { audioOutputs, NO_OUTPUTS, type AudioOutput, type CallAudio } from "./audio-outputs";
import { renewKeepAwake } from "./keep-awake";
import { setInCall } from "./ringer";

// With the speaker off, iOS itself picks a headset over the earpiece.
const SPEAKER: AudioOutput = { id: "speaker", label: "Speaker", kind: "speaker" };
const PRIVATE: AudioOutput = { id: "private", label: "Phone or headset", kind: "earpiece" };

let headset: EmitterSubscription | null = null;
let stopRenewingTone: (() => void) | null = null;

async function select(id: string): Promise<void> {
  InCallManager.setForceSpeakerphoneOn(id === SPEAKER.id);
  audioOutputs.setState({ selectedId: id });
}

/** iOS suspends an app that plays nothing, and a suspended app would never hear that a vet has accepted. */
function setWaiting(isWaiting: boolean): void {
  if (isWaiting === (stopRenewingTone !== null)) return;
  if (isWaiting) {
    const play = (): void => InCallManager.startRingback("_BUNDLE_");
    play();
    // A telephone call pauses the tone for good. Starting one that still plays does nothing.
    stopRenewingTone = onForeground(play);
  } else {
    stopRenewingTone?.();
    stopRenewingTone = null;
    InCallManager.stopRingback();
  }
}

export const callAudio: CallAudio = {
  start(mode) {
    setInCall(true);
    InCallManager.start({ media: mode === "video" ? "video" : "audio" });
    audioOutputs.setState({ outputs: [SPEAKER, PRIVATE], selectedId: (mode === "video" ? SPEAKER : PRIVATE).id });
    const follow = (isPlugged: boolean): void => void (isPlugged && headset && select(PRIVATE.id));
    // An iOS module sends its events only to listeners that were added through it.
    headset = new NativeEventEmitter(NativeModules.InCallManager as NativeModule).addListener(
      "WiredHeadset",
      (event: { isPlugged: boolean }) => follow(event.isPlugged),
    );
    void InCallManager.getIsWiredHeadsetPluggedIn().then(({ isWiredHeadsetPluggedIn }) =>
      follow(isWiredHeadsetPluggedIn),
    );
  },
  setWaiting,
  // WebRTC plays a phone's sound itself.
  play() {},
  select,
  stop() {
    headset?.remove();
    headset = null;
    setWaiting(false);
    InCallManager.stop();
    setInCall(false);
    // Stopping reports nothing, but this question waits its turn behind it.
    void InCallManager.getIsWiredHeadsetPluggedIn().then(renewKeepAwake);
    audioOutputs.setState(NO_OUTPUTS);
  },
};
