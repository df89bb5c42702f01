import { NativeModules, Platform } from "react-native";
import { connectsBeforeAccept } from "@/platform/calls/standby";
import { phone, resetPhone } from "../testing/call-phone";
import { createRtcPeer } from "./rtc-peer";

// The library logs every step, to the console that it found on loading.
jest.mock("react-native-webrtc", () => {
  jest.spyOn(console, "log").mockImplementation(() => {});
  return jest.requireActual("react-native-webrtc");
});

const ICE = { iceServers: [], iceTransportPolicy: "all" };
const rtpParameters = { codecs: [], headerExtensions: [], rtcp: {}, encodings: [] };
const transceiverOf = (kind: string) => ({
  direction: "recvonly",
  sender: { id: `${kind}-sender`, rtpParameters },
  receiver: { id: kind, rtpParameters, track: { id: kind, kind, remote: true, enabled: true, readyState: "live" } },
});
const described = (type: string) => ({ sdpInfo: { type, sdp: `the ${type}` }, transceiversInfo: [] });
let steps: string[];
let enabledTracks: Record<string, boolean>;

beforeEach(() => {
  resetPhone();
  steps = [];
  enabledTracks = {};
  // The native half of a connection, beneath the library's own JavaScript.
  Object.assign(NativeModules.WebRTCModule, {
    peerConnectionInit: () => true,
    createDataChannel: () => ({ reactTag: "status", readyState: "connecting" }),
    peerConnectionSetRemoteDescription: async () => ({
      ...described("offer"),
      newTransceivers: ["audio", "video"].map((kind, order) => ({
        transceiverOrder: order,
        transceiver: transceiverOf(kind),
      })),
    }),
    transceiverSetDirection: async (_peer, sender, direction) => steps.push(`${sender} ${direction}`),
    peerConnectionSetLocalDescription: async () => (steps.push("answer"), described("answer")),
    mediaStreamTrackSetEnabled: (_peer, id, enabled) => (enabledTracks[id] = enabled),
    peerConnectionClose: () => steps.push(`close with ${phone.streams.size} streams`),
  });
});

test("an answer promises to send, and the other side's stream is freed before the connection", async () => {
  const peer = createRtcPeer(ICE, {});
  await peer.answer("the offer");
  expect([peer.localSdp, peer.remoteStream.getTracks().length, phone.streams.size]).toEqual(["the answer", 2, 1]);

  peer.close();
  expect(steps).toEqual(["audio-sender sendrecv", "video-sender sendrecv", "answer", "close with 0 streams"]);
});

test("the other side's sound is off until the call begins, since a phone would play it unasked", async () => {
  const peer = createRtcPeer(ICE, {});
  await peer.answer("the offer");
  expect(enabledTracks).toEqual({ audio: false });
  peer.playSound();
  expect(enabledTracks).toEqual({ audio: true });
});

test("only Android connects before Accept", () => {
  expect(connectsBeforeAccept).toBe(Platform.OS === "android");
});

test("a connection that is closed while it takes an offer goes no further", async () => {
  const peer = createRtcPeer(ICE, {});
  const answering = peer.answer("the offer");
  peer.close();

  await expect(answering).rejects.toThrow("closed");
  expect([steps, phone.streams.size]).toEqual([["close with 0 streams"], 0]);
});
