import type { IceConfig } from "@senior-pet-care/core";
import { createConnection, hasCheapKeyFrames, releaseStream, sendKeyFrame, streamOf } from "@/platform/calls/webrtc";
import type { CreatePeer, PacketLength } from "./peer";
import { sampleOf } from "./peer-sample";
import { editRemoteDescription, hasRedundantAudio } from "./remote-description";

const configOf = (ice: IceConfig): RTCConfiguration => ({
  ...ice,
  bundlePolicy: "max-bundle",
  rtcpMuxPolicy: "require",
});

export const createRtcPeer: CreatePeer = (ice, events) => {
  const connection = createConnection(configOf(ice));
  const channel = connection.createDataChannel("status", {
    negotiated: true,
    id: 0,
    ordered: false,
    maxRetransmits: 0,
  });
  let remoteStream: MediaStream | null = null;
  /** As the other side sent it, before our edits. */
  let remote: { type: "offer" | "answer"; sdp: string } | null = null;
  let packetLength: PacketLength = "short";
  let messages = 0;
  let playsSound = false;
  let isClosed = false;

  connection.onicecandidate = ({ candidate }) => {
    if (!candidate?.candidate) return;
    events.onCandidate({
      candidate: candidate.candidate,
      sdpMid: candidate.sdpMid,
      sdpMLineIndex: candidate.sdpMLineIndex,
    });
  };
  connection.onconnectionstatechange = () => events.onStateChange(connection.connectionState);
  channel.onmessage = ({ data }) => {
    messages++;
    events.onMessage(String(data));
  };

  /** A phone plays whatever sound arrives, with no view attached, unless its track is disabled. */
  function gateSound(): void {
    for (const track of remoteStream?.getAudioTracks() ?? []) track.enabled = playsSound;
  }

  function senderOf(kind: "audio" | "video"): RTCRtpSender | undefined {
    return connection.getTransceivers().find(({ receiver }) => receiver.track.kind === kind)?.sender;
  }

  async function setRemote(type: "offer" | "answer", sdp: string): Promise<void> {
    await connection.setRemoteDescription({ type, sdp: editRemoteDescription(sdp, packetLength) });
    remote = { type, sdp };
    // A browser drops the steps of a closed connection, but a phone finishes them.
    if (isClosed) throw new Error("The connection is closed");
    remoteStream ??= streamOf(connection.getReceivers().map(({ track }) => track));
    gateSound();
  }

  async function sendTrack(kind: "audio" | "video", track: MediaStreamTrack | null): Promise<void> {
    const sender = senderOf(kind);
    if (!sender || sender.track === track) return;
    await sender.replaceTrack(track);
    // react-native-webrtc swallows the error.
    if (sender.track !== track) throw new Error(`The ${kind} track was not attached`);
  }

  async function scalePicture(downBy: number): Promise<void> {
    const sender = senderOf("video");
    const parameters = sender?.getParameters();
    const [encoding] = parameters?.encodings ?? [];
    if (!parameters || !encoding || (encoding.scaleResolutionDownBy ?? 1) === downBy) return;
    encoding.scaleResolutionDownBy = downBy;
    await sender?.setParameters(parameters);
  }

  return {
    get localSdp() {
      return connection.localDescription?.sdp ?? "";
    },
    get remoteStream() {
      return remoteStream;
    },
    hasCheapKeyFrames,
    async offer() {
      if (connection.localDescription) connection.restartIce();
      else for (const kind of ["audio", "video"]) connection.addTransceiver(kind, { direction: "sendrecv" });
      await connection.setLocalDescription();
    },
    async answer(sdp) {
      await setRemote("offer", sdp);
      // The answer promises to send, so that attaching tracks later needs no second negotiation.
      for (const transceiver of connection.getTransceivers()) transceiver.direction = "sendrecv";
      await connection.setLocalDescription();
    },
    acceptAnswer: (sdp) => setRemote("answer", sdp),
    addCandidate: (candidate) => connection.addIceCandidate(candidate),
    setIce: (fresh) => connection.setConfiguration(configOf(fresh)),
    playSound() {
      playsSound = true;
      gateSound();
    },
    async sendMedia(stream, picture) {
      const video = picture === "none" ? null : (stream.getVideoTracks()[0] ?? null);
      await Promise.all([
        sendTrack("video", video),
        scalePicture(picture === "small" ? 2 : 1),
        sendTrack("audio", stream.getAudioTracks()[0] ?? null),
      ]);
    },
    async setPacketLength(length) {
      if (length === packetLength) return;
      packetLength = length;
      // A round that is under way takes the new length with its answer.
      if (!remote || connection.signalingState !== "stable") return;
      const { type, sdp } = remote;
      if (![sdp, connection.localDescription?.sdp ?? ""].every(hasRedundantAudio)) return;
      // Only a description can set the length, so the last round is repeated here. The other side need not know.
      if (type === "answer") await connection.setLocalDescription();
      await setRemote(type, sdp);
      if (type === "offer") await connection.setLocalDescription();
    },
    async sendKeyFrame() {
      const sender = senderOf("video");
      if (sender?.track) await sendKeyFrame(sender);
    },
    sendMessage(text) {
      if (channel.readyState === "open") channel.send(text);
    },
    sample: async () => sampleOf(await connection.getStats(), messages),
    close() {
      isClosed = true;
      if (remoteStream) releaseStream(remoteStream);
      remoteStream = null;
      connection.close();
    },
  };
};
