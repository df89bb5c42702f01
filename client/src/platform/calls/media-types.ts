/** What the microphone and camera give right now. */
export interface Capture {
  /** One audio track, and at most one video track. It is a new object whenever its tracks change. */
  stream: MediaStream;
  /** The camera is on, and the OS lets it deliver frames. */
  cameraLive: boolean;
  facing: "front" | "back";
  /** Something else, such as a phone call, has taken the microphone. */
  interrupted: boolean;
}

export interface MediaChoices {
  muted: boolean;
  cameraOn: boolean;
}

/** The open microphone and camera. After `release`, every track ever opened is stopped, even one that opens later. */
export interface LocalMedia {
  readonly capture: Capture;
  setMuted(muted: boolean): void;
  /** Opens the camera if need be, and rejects if it cannot. */
  setCameraOn(on: boolean): Promise<void>;
  flip(): Promise<void>;
  release(): void;
}

/**
 * Rejects without a microphone. Without a camera it gives sound alone. The choices hold from the first sample, and
 * `onChange` follows every change of `capture`.
 */
export type OpenMedia = (choices: MediaChoices, onChange: () => void) => Promise<LocalMedia>;
