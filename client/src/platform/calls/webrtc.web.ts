export function createConnection(config: RTCConfiguration): RTCPeerConnection {
  return new RTCPeerConnection(config);
}

export function streamOf(tracks: MediaStreamTrack[]): MediaStream {
  return new MediaStream(tracks);
}

/** A browser collects a stream by itself. */
export function releaseStream(_stream: MediaStream): void {}

export const hasCheapKeyFrames = true;

/** Browsers that lack this option ignore it, and send a key frame once the other side asks. */
export function sendKeyFrame(sender: RTCRtpSender): Promise<void> {
  return sender.setParameters(sender.getParameters(), { encodingOptions: [{ keyFrame: true }] });
}
