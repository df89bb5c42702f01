import { createOpenMedia, onlyTrack, PICTURE, type Devices } from "./create-open-media";

/** Phones name their cameras by direction; a computer's are taken in turn. */
async function cameraAfter({ facingMode, deviceId }: MediaTrackSettings): Promise<MediaTrackConstraints> {
  if (facingMode) return { facingMode: facingMode === "user" ? "environment" : "user" };
  const cameras = (await navigator.mediaDevices.enumerateDevices()).filter(({ kind }) => kind === "videoinput");
  const next = cameras[(cameras.findIndex((camera) => camera.deviceId === deviceId) + 1) % cameras.length];
  return next ? { deviceId: { exact: next.deviceId } } : {};
}

function browserDevices(): Devices {
  const { mediaDevices } = navigator;
  let camera: MediaTrackConstraints = { facingMode: "user" };
  const openCamera = async (which: MediaTrackConstraints): Promise<MediaStreamTrack> =>
    onlyTrack(await mediaDevices.getUserMedia({ video: { ...PICTURE, ...which } }));

  return {
    openMicrophone: async () => onlyTrack(await mediaDevices.getUserMedia({ audio: true })),
    openCamera: () => openCamera(camera),
    // A disabled track would keep the camera and its light on.
    restCamera(track) {
      track.stop();
      return null;
    },
    async turnCamera(track) {
      const next = await cameraAfter(track.getSettings());
      // A phone runs one camera at a time.
      track.stop();
      const turned = await openCamera(next);
      // Remembered as a wish, so that unplugging this camera falls back to another.
      const { deviceId, facingMode } = turned.getSettings();
      camera = { deviceId, facingMode };
      return turned;
    },
    close: (track) => track.stop(),
    bundle: (tracks) => new MediaStream(tracks),
    unbundle: () => {},
    // A browser reports its holds by muting the track.
    watch(listener) {
      const report = (): void => listener({ camera: false, microphone: false });
      mediaDevices.addEventListener("devicechange", report);
      return () => mediaDevices.removeEventListener("devicechange", report);
    },
  };
}

export const openMedia = createOpenMedia(browserDevices);
