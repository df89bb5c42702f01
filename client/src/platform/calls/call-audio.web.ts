import { audioOutputs, NO_OUTPUTS, type AudioOutput, type CallAudio } from "./audio-outputs";

/** The only element that plays the other side, and no screen's child. Video views are always muted. */
let speaker: HTMLAudioElement | null = null;

async function listOutputs(): Promise<void> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  if (!speaker?.setSinkId) return;
  const outputs = devices
    .filter(({ kind, deviceId }) => kind === "audiooutput" && deviceId)
    .map(({ deviceId, label }): AudioOutput => ({ id: deviceId, label: label || "Speaker", kind: "other" }));
  const chosen = outputs.find(({ id }) => id === speaker?.sinkId);
  audioOutputs.setState({ outputs, selectedId: (chosen ?? outputs[0])?.id ?? null });
  // An element goes silent when its chosen headset is unplugged.
  if (speaker.sinkId && !chosen) await speaker.setSinkId("");
}

export const callAudio: CallAudio = {
  start() {
    speaker = document.body.appendChild(Object.assign(new Audio(), { autoplay: true }));
    navigator.mediaDevices.addEventListener("devicechange", listOutputs);
    void listOutputs();
  },
  setWaiting() {},
  play(stream) {
    if (!speaker || speaker.srcObject === stream) return;
    speaker.srcObject = stream;
    // Some browsers name their outputs only once the microphone is open.
    if (stream) void listOutputs();
  },
  async select(id) {
    await speaker?.setSinkId(id);
    await listOutputs();
  },
  stop() {
    navigator.mediaDevices.removeEventListener("devicechange", listOutputs);
    callAudio.play(null);
    speaker?.remove();
    speaker = null;
    audioOutputs.setState(NO_OUTPUTS);
  },
};
