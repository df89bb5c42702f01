import { createStore } from "zustand/vanilla";

export interface AudioOutput {
  id: string;
  label: string;
  kind: "speaker" | "earpiece" | "headset" | "other";
}

export interface AudioOutputs {
  /** Empty outside a call, and where the platform offers no choice. */
  outputs: AudioOutput[];
  selectedId: string | null;
}

export const NO_OUTPUTS: AudioOutputs = { outputs: [], selectedId: null };

export const audioOutputs = createStore<AudioOutputs>(() => NO_OUTPUTS);

/** Where a call's sound goes. */
export interface CallAudio {
  start(mode: "voice" | "video"): void;
  /** Says whether the call has yet to connect. An iPhone plays a soft tone meanwhile. */
  setWaiting(isWaiting: boolean): void;
  /** Makes the other side heard, whichever screen is open. */
  play(stream: MediaStream | null): void;
  select(id: string): Promise<void>;
  stop(): void;
}
