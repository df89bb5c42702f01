import { DeviceEventEmitter } from "react-native";
import InCallManager from "react-native-incall-manager";
import { onWindowClosed } from "../foreground";
import { audioOutputs, NO_OUTPUTS, type AudioOutput, type CallAudio } from "./audio-outputs";
import { renewKeepAwake } from "./keep-awake";
import { setInCall } from "./ringer";

const ROUTES: AudioOutput[] = [
  { id: "BLUETOOTH", label: "Bluetooth", kind: "headset" },
  { id: "WIRED_HEADSET", label: "Headset", kind: "headset" },
  { id: "SPEAKER_PHONE", label: "Speaker", kind: "speaker" },
  { id: "EARPIECE", label: "Phone", kind: "earpiece" },
];

interface RouteReport {
  /** A JSON array of route ids. */
  availableAudioDeviceList: string;
  selectedAudioDevice: string;
}

/** JavaScript hears that the window has closed a moment before incall-manager does. */
const RESTART_DELAY_MS = 300;

let stopFollowing: (() => void) | null = null;

// Turning the speaker "off" would force the earpiece even with a headset on, so each route is chosen by name.
async function select(id: string): Promise<void> {
  await InCallManager.chooseAudioRoute(id);
}

function follow({ availableAudioDeviceList, selectedAudioDevice }: RouteReport): void {
  const available = JSON.parse(availableAudioDeviceList) as string[];
  const outputs = ROUTES.filter(({ id }) => available.includes(id));
  const known = audioOutputs.getState().outputs;
  audioOutputs.setState({ outputs, selectedId: selectedAudioDevice });
  // A headset that was just put on wins over an earlier choice of the speaker.
  const putOn = outputs.find((output) => output.kind === "headset" && !known.includes(output));
  if (putOn && putOn.id !== selectedAudioDevice) void select(putOn.id);
}

export const callAudio: CallAudio = {
  start(mode) {
    const route = (): void => InCallManager.start({ media: mode === "video" ? "video" : "audio" });
    const routes = DeviceEventEmitter.addListener("onAudioDeviceChanged", follow);
    let restart: ReturnType<typeof setTimeout> | undefined;
    // Swiping the app out of Recents leaves the call running, but incall-manager stops its routing.
    const stopWatchingWindow = onWindowClosed(() => {
      const { selectedId } = audioOutputs.getState();
      restart = setTimeout(() => {
        route();
        if (selectedId) void select(selectedId);
      }, RESTART_DELAY_MS);
    });
    stopFollowing = () => {
      routes.remove();
      stopWatchingWindow();
      clearTimeout(restart);
    };
    setInCall(true);
    route();
  },
  // The foreground service keeps a waiting app running.
  setWaiting() {},
  // WebRTC plays a phone's sound itself.
  play() {},
  select,
  stop() {
    stopFollowing?.();
    InCallManager.stop();
    setInCall(false);
    // Stopping reports nothing, but this choice of no route waits its turn behind it.
    void select("NONE").then(renewKeepAwake);
    audioOutputs.setState(NO_OUTPUTS);
  },
};
