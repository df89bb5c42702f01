import { mediaDevices, MediaStream as PhoneStream, type MediaStreamTrack as PhoneTrack } from "react-native-webrtc";
import { createOpenMedia, onlyTrack, PICTURE, type Devices } from "./create-open-media";
import { watchHolds } from "./media-holds";

// The library's classes follow the browser's in all that the app uses, but are typed apart.
const asPhoneTrack = (track: MediaStreamTrack): PhoneTrack => track as unknown as PhoneTrack;
export const asPhoneStream = (stream: MediaStream): PhoneStream => stream as unknown as PhoneStream;

async function openTrack(constraints: Parameters<typeof mediaDevices.getUserMedia>[0]): Promise<MediaStreamTrack> {
  const stream = await mediaDevices.getUserMedia(constraints);
  const track = onlyTrack(stream);
  stream.release(false);
  return track as unknown as MediaStreamTrack;
}

function phoneDevices(): Devices {
  let facingMode = "user";
  return {
    openMicrophone: () => openTrack({ audio: true }),
    openCamera: () => openTrack({ video: { ...PICTURE, facingMode } }),
    // Here, unlike in a browser, disabling the track stops the camera.
    restCamera(track) {
      track.enabled = false;
      return track;
    },
    async turnCamera(track) {
      const next = facingMode === "user" ? "environment" : "user";
      // Whatever is left out returns to the library's default of 1280 by 720.
      await asPhoneTrack(track).applyConstraints({ ...PICTURE, facingMode: next });
      facingMode = next;
      return track;
    },
    close(track) {
      track.stop();
      asPhoneTrack(track).release();
    },
    bundle: (tracks) => new PhoneStream(tracks.map(asPhoneTrack)) as unknown as MediaStream,
    unbundle: (stream) => asPhoneStream(stream).release(false),
    watch: watchHolds,
  };
}

export const openMedia = createOpenMedia(phoneDevices);
