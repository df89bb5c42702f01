import type { IceConfig } from "@senior-pet-care/core";
import { createConnection, releaseStream, sendKeyFrame, streamOf } from "@/platform/calls/webrtc";
import { systemClock } from "@/platform/clock";
import type { CreatePeer, PeerSample } from "./peer";
import { withRedundantAudio } from "./redundant-audio";

/**
 * A connection's first packet sets off a burst that measures the link. If sound sets it off, the burst is padding, and
 * the first frame waits 140 ms behind it. If the frame comes first, it is the burst.
 */
const PICTURE_LEAD_MS = 80;

const configOf = (ice: IceConfig): RTCConfiguration => ({
  ...ice,
  bundlePolicy: "max-bundle",
  rtcpMuxPolicy: "require",
});

function sampleOf(report: RTCStatsReport, messages: number): PeerSample {
  const sample = { bytesReceived: 0, checksAnswered: 0, sound: { received: 0, lost: 0 } };
  report.forEach((entry: RTCInboundRtpStreamStats & Partial<RTCIceCandidatePairStats>) => {
    const isSound = entry.type === "inbound-rtp" && entry.kind === "audio";
    if (isSound) sample.sound = { received: entry.packetsReceived ?? 0, lost: entry.packetsLost ?? 0 };
    sample.checksAnswered += Number(entry.responsesReceived ?? 0);
    // Not every browser reports the transport, whose total alone includes the message channel.
    if (entry.type === "transport" || entry.type === "inbound-rtp")
      sample.bytesReceived += Number(entry.bytesReceived ?? 0);
  });
  // Until the other side has sent media or a message, the transport's bytes are only those of setting it up.
  const hasBegun = messages > 0 || sample.sound.received > 0;
  return { ...sample, bytesReceived: hasBegun ? sample.bytesReceived + messages : 0 };
}

export const createRtcPeer: CreatePeer = (ice, events) => {
  const connection = createConnection(configOf(ice));
  const channel = connection.createDataChannel("status", {
    negotiated: true,
    id: 0,
    ordered: false,
    maxRetransmits: 0,
  });
  let remoteStream: MediaStream | null = null;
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
    await connection.setRemoteDescription({ type, sdp: withRedundantAudio(sdp) });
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
      const startsOnStandby = video && connection.connectionState === "connected" && !senderOf("audio")?.track;
      await Promise.all([sendTrack("video", video), scalePicture(picture === "small" ? 2 : 1)]);
      if (startsOnStandby) await new Promise<void>((resolve) => systemClock.after(PICTURE_LEAD_MS, resolve));
      if (!isClosed) await sendTrack("audio", stream.getAudioTracks()[0] ?? null);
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
