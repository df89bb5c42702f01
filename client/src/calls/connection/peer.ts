import type { Candidate, IceConfig, PacketCounts, SoundGaps } from "@senior-pet-care/core";

export interface PeerEvents {
  onCandidate(candidate: Candidate): void;
  onStateChange(state: RTCPeerConnectionState): void;
  onMessage(text: string): void;
}

export interface PeerSample {
  /** Everything that the other side sent during the call, so a muted microphone and a closed camera still count. */
  bytesReceived: number;
  sound: PacketCounts;
  soundGaps: SoundGaps;
  /** ICE checks that were answered. Each shows that what we send arrives, a little before media comes back. */
  checksAnswered: number;
}

/** `small` is half the width and height. */
export type Picture = "none" | "small" | "full";

/** Of sound. Long packets survive longer bursts of loss and take less of the link, but play later. */
export type PacketLength = "short" | "long";

/**
 * One WebRTC connection, with sound, picture and a small data channel always negotiated. It sends nothing until
 * `sendMedia`, and plays nothing until `playSound`.
 */
export interface Peer {
  /** With the candidates gathered so far. */
  readonly localSdp: string;
  /** Null until the other side's description is in. */
  readonly remoteStream: MediaStream | null;
  /** `sendKeyFrame` may be called several times a second. */
  readonly hasCheapKeyFrames: boolean;
  /** Every offer after the first restarts ICE. */
  offer(): Promise<void>;
  answer(offerSdp: string): Promise<void>;
  acceptAnswer(sdp: string): Promise<void>;
  addCandidate(candidate: Candidate): Promise<void>;
  /** Fresh relay credentials, for the next restart. */
  setIce(ice: IceConfig): void;
  playSound(): void;
  sendMedia(stream: MediaStream, picture: Picture): Promise<void>;
  setPacketLength(length: PacketLength): Promise<void>;
  sendKeyFrame(): Promise<void>;
  /** May be lost. */
  sendMessage(text: string): void;
  sample(): Promise<PeerSample>;
  close(): void;
}

export type CreatePeer = (ice: IceConfig, events: PeerEvents) => Peer;
