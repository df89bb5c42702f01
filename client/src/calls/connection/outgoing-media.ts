import { nextVideoPause, SECOND_MS, VIDEO_RUNNING } from "@senior-pet-care/core";
import type { Clock } from "@/platform/clock";
import type { Log } from "./connection-log";
import type { Handshake } from "./handshake";
import type { PacketLength, Picture } from "./peer";

/** Our own path may come back a little after the other side's. */
const SECOND_KEY_FRAME_MS = 300;
const REPEAT_KEY_FRAME_EVERY_MS = 150;
/** Later in an outage, WebRTC has lowered the bitrate too far to carry so many. */
const REPEAT_KEY_FRAMES_FOR_MS = 8 * SECOND_MS;

/** Puts the microphone and camera on the connection, and fits what it sends to what the other side receives. */
export class OutgoingMedia {
  private handshake: Handshake | null = null;
  private stream: MediaStream | null = null;
  private picture: Picture = "small";
  private packetLength: PacketLength = "short";
  private pause = VIDEO_RUNNING;
  private keyFrameAtMs = -Infinity;
  private cancelKeyFrame = (): void => undefined;

  constructor(private readonly dependencies: { clock: Clock; log: Log }) {}

  get isPicturePaused(): boolean {
    return this.pause.paused;
  }

  setConnection(handshake: Handshake): void {
    this.handshake = handshake;
    this.send();
  }

  setStream(stream: MediaStream): void {
    if (stream === this.stream) return;
    this.stream = stream;
    this.send();
  }

  /** Sound wins over picture. And a new or returning picture starts small, as its first frame then crosses sooner. */
  fitPicture({ otherHearsPoorly, steady }: { otherHearsPoorly: boolean; steady: boolean }): void {
    const { clock, log } = this.dependencies;
    this.pause = nextVideoPause(this.pause, otherHearsPoorly, clock.now());
    const picture = this.pause.paused ? "none" : steady ? "full" : "small";
    if (picture === this.picture) return;
    log(`sending picture: ${picture}`);
    this.picture = picture;
    this.send();
  }

  fitSound(otherHearsGaps: boolean): void {
    const packetLength = otherHearsGaps ? "long" : "short";
    if (packetLength === this.packetLength) return;
    this.dependencies.log(`sending sound in ${packetLength} packets`);
    this.packetLength = packetLength;
    this.send();
  }

  /** After an outage, the other side can show nothing until it has a key frame. */
  refreshPicture(): void {
    this.sendKeyFrame();
    this.cancelKeyFrame();
    this.cancelKeyFrame = this.dependencies.clock.after(SECOND_KEY_FRAME_MS, () => this.sendKeyFrame());
  }

  /** An outage may end at any moment, and a key frame that is already on its way arrives before we could know. */
  repeatKeyFrame(lostAtMs: number): void {
    const nowMs = this.dependencies.clock.now();
    if (!this.handshake?.peer.hasCheapKeyFrames || nowMs - lostAtMs > REPEAT_KEY_FRAMES_FOR_MS) return;
    if (nowMs - this.keyFrameAtMs >= REPEAT_KEY_FRAME_EVERY_MS) this.sendKeyFrame();
  }

  private sendKeyFrame(): void {
    const { handshake } = this;
    this.keyFrameAtMs = this.dependencies.clock.now();
    handshake?.step("sending a key frame", () => handshake.peer.sendKeyFrame());
  }

  private send(): void {
    const { handshake } = this;
    handshake?.step("sending media", async () => {
      if (this.stream) await handshake.peer.sendMedia(this.stream, this.picture);
      await handshake.peer.setPacketLength(this.packetLength);
    });
  }
}
