import * as native from "react-native-webrtc";

// The library follows the browser's interfaces for all that the calls use, under type names of its own.

export function createConnection(config: RTCConfiguration): RTCPeerConnection {
  type NativeConfig = ConstructorParameters<typeof native.RTCPeerConnection>[0];
  return new native.RTCPeerConnection(config as NativeConfig) as unknown as RTCPeerConnection;
}

export function streamOf(tracks: MediaStreamTrack[]): MediaStream {
  return new native.MediaStream(tracks as unknown as native.MediaStreamTrack[]) as unknown as MediaStream;
}

/** Call it before the connection closes: Android would otherwise free the stream's tracks a second time. */
export function releaseStream(stream: MediaStream): void {
  (stream as unknown as native.MediaStream).release(false);
}

/** Each one reconfigures the encoder. */
export const hasCheapKeyFrames = false;

/** The library cannot ask for one, but an encoding that is switched back on starts with a key frame. */
export async function sendKeyFrame(sender: RTCRtpSender): Promise<void> {
  for (const active of [false, true]) {
    const parameters = sender.getParameters();
    for (const encoding of parameters.encodings) encoding.active = active;
    await sender.setParameters(parameters);
  }
}
