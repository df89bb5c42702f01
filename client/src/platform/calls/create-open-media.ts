import { Mutex } from "async-mutex";
import type { Capture, LocalMedia, MediaChoices, OpenMedia } from "./media-types";

/** Enough to judge a gait or an eye, and light enough for poor Wi-Fi. */
export const PICTURE = { width: 640, height: 480, frameRate: 30 } as const;

/** What the OS has taken away for now. */
export interface Holds {
  camera: boolean;
  microphone: boolean;
  /** Another app may have taken the camera without a word, and left the track frozen. */
  mustRestartCamera?: boolean;
}

/** One platform's microphone and camera, for the length of one call. */
export interface Devices {
  openMicrophone(): Promise<MediaStreamTrack>;
  /** Opens the camera that was last in use. */
  openCamera(): Promise<MediaStreamTrack>;
  /** Stops the camera. Gives the track back if enabling it would start the camera again. */
  restCamera(track: MediaStreamTrack): MediaStreamTrack | null;
  /** Gives the next camera's track, which may be the same object. */
  turnCamera(track: MediaStreamTrack): Promise<MediaStreamTrack>;
  close(track: MediaStreamTrack): void;
  bundle(tracks: MediaStreamTrack[]): MediaStream;
  unbundle(stream: MediaStream): void;
  /** Also fires whenever a lost device may have come back. */
  watch(listener: (holds: Holds) => void): () => void;
}

const isOpen = (track: MediaStreamTrack | null): track is MediaStreamTrack => track?.readyState === "live";

interface HeldDevices extends LocalMedia {
  open(onChange: () => void): Promise<void>;
}

function holdDevices(devices: Devices, choices: MediaChoices): HeldDevices {
  const wanted = { ...choices };
  const opened = new Set<MediaStreamTrack>();
  const turns = new Mutex();
  let microphone: MediaStreamTrack | null = null;
  let camera: MediaStreamTrack | null = null;
  let holds: Holds = { camera: false, microphone: false };
  let capture: Capture | null = null;
  let released = false;
  let announce = (): void => {};

  function publish(): void {
    if (released) return;
    const tracks = [microphone, camera].filter((track) => track !== null);
    const before = capture?.stream;
    const sameTracks = before?.getTracks().length === tracks.length && tracks.every((t) => before.getTrackById(t.id));
    capture = {
      stream: sameTracks ? before : devices.bundle(tracks),
      cameraLive: isOpen(camera) && camera.enabled && !camera.muted && !holds.camera,
      facing: camera?.getSettings().facingMode === "environment" ? "back" : "front",
      interrupted: !isOpen(microphone) || microphone.muted || holds.microphone,
    };
    announce();
    // Only now, when the connection has let go of them, can replaced tracks be freed.
    if (before && !sameTracks) devices.unbundle(before);
    for (const track of opened) if (!tracks.includes(track)) close(track);
  }

  function close(track: MediaStreamTrack): void {
    opened.delete(track);
    devices.close(track);
  }

  function adopt(track: MediaStreamTrack): MediaStreamTrack {
    if (released) devices.close(track);
    if (released || opened.has(track)) return track;
    opened.add(track);
    track.addEventListener("mute", publish);
    track.addEventListener("unmute", publish);
    track.addEventListener("ended", () => void recover());
    return track;
  }

  async function applyMicrophone(): Promise<void> {
    if (!isOpen(microphone)) microphone = adopt(await devices.openMicrophone());
    if (!released) microphone.enabled = !wanted.muted;
  }

  async function applyCamera(): Promise<void> {
    if (wanted.cameraOn && !isOpen(camera)) {
      camera = null;
      camera = adopt(await devices.openCamera());
    }
    if (!camera || released) return;
    if (wanted.cameraOn) camera.enabled = true;
    else camera = devices.restCamera(camera);
  }

  /** Devices open slowly, so changes take turns; each acts on the latest choices. */
  function change(step: () => Promise<unknown>): Promise<void> {
    return turns.runExclusive(async () => {
      if (!released) await step().finally(publish);
    });
  }

  /** A device that stays away shows in `capture`, and is tried again when the OS reports a change. */
  function recover(): Promise<void> {
    return change(() => Promise.allSettled([applyMicrophone(), applyCamera()]));
  }

  const stopWatching = devices.watch((next) => {
    holds = next;
    if (next.mustRestartCamera) void turns.runExclusive(() => camera && !released && devices.restCamera(camera));
    void recover();
  });

  return {
    get capture(): Capture {
      if (!capture) throw new Error("The microphone has not opened yet");
      return capture;
    },
    async open(onChange) {
      await change(async () => {
        const [sound] = await Promise.allSettled([applyMicrophone(), applyCamera()]);
        if (sound.status === "rejected") throw sound.reason;
        // A camera that did not open must not come on by itself later.
        wanted.cameraOn = camera !== null;
      });
      announce = onChange;
    },
    setMuted(muted) {
      wanted.muted = muted;
      if (microphone && !released) microphone.enabled = !muted;
    },
    async setCameraOn(on) {
      wanted.cameraOn = on;
      try {
        await change(applyCamera);
      } catch (error) {
        wanted.cameraOn = false;
        throw error;
      }
    },
    flip: () =>
      change(async () => {
        if (!wanted.cameraOn || !isOpen(camera)) return;
        try {
          camera = adopt(await devices.turnCamera(camera));
        } finally {
          if (!released) await applyCamera();
        }
      }),
    release() {
      if (released) return;
      released = true;
      stopWatching();
      if (capture) devices.unbundle(capture.stream);
      opened.forEach(close);
    },
  };
}

export function createOpenMedia(createDevices: () => Devices): OpenMedia {
  return async (choices, onChange) => {
    const media = holdDevices(createDevices(), choices);
    try {
      await media.open(onChange);
      return media;
    } catch (error) {
      media.release();
      throw error;
    }
  };
}

export function onlyTrack<Track>(stream: { getTracks(): Track[] }): Track {
  const [track] = stream.getTracks();
  if (!track) throw new Error("The device gave no track");
  return track;
}
