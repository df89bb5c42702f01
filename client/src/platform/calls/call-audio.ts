import { NativeEventEmitter, NativeModules, type EmitterSubscription } from "react-native";
import InCallManager from "react-native-incall-manager";
import { audioOutputs, NO_OUTPUTS, type AudioOutput, type CallAudio } from "./audio-outputs";
import { renewKeepAwake } from "./keep-awake";

// With the speaker off, iOS itself picks a headset over the earpiece.
const SPEAKER: AudioOutput = { id: "speaker", label: "Speaker", kind: "speaker" };
const PRIVATE: AudioOutput = { id: "private", label: "Phone or headset", kind: "earpiece" };

let headset: EmitterSubscription | null = null;

async function select(id: string): Promise<void> {
  InCallManager.setForceSpeakerphoneOn(id === SPEAKER.id);
  audioOutputs.setState({ selectedId: id });
}

export const callAudio: CallAudio = {
  start(mode) {
    InCallManager.start({ media: mode === "video" ? "video" : "audio" });
    audioOutputs.setState({ outputs: [SPEAKER, PRIVATE], selectedId: (mode === "video" ? SPEAKER : PRIVATE).id });
    const follow = (isPlugged: boolean): void => void (isPlugged && headset && select(PRIVATE.id));
    // An iOS module sends its events only to listeners that were added through it.
    headset = new NativeEventEmitter(NativeModules.InCallManager).addListener(
      "WiredHeadset",
      (event: { isPlugged: boolean }) => follow(event.isPlugged),
    );
    void InCallManager.getIsWiredHeadsetPluggedIn().then(({ isWiredHeadsetPluggedIn }) =>
      follow(isWiredHeadsetPluggedIn),
    );
  },
  // WebRTC plays a phone's sound itself.
  play() {},
  select,
  stop() {
    headset?.remove();
    headset = null;
    InCallManager.stop();
    // Stopping reports nothing, but this question waits its turn behind it.
    void InCallManager.getIsWiredHeadsetPluggedIn().then(renewKeepAwake);
    audioOutputs.setState(NO_OUTPUTS);
  },
};
