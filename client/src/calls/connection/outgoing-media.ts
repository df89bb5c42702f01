import { nextVideoPause, VIDEO_RUNNING } from "@senior-pet-care/core";
import type { Clock } from "@/platform/clock";
import type { Log } from "./connection-log";
import type { Handshake } from "./handshake";
import type { PacketLength, Picture } from "./peer";

/** Our own path may come back a little after the other side's. */
const SECOND_KEY_FRAME_MS = 300;

/** Puts the microphone and camera on the connection, and fits what it sends to what the other side receives. */
export class OutgoingMedia {
  private handshake: Handshake | null = null;
  private stream: MediaStream | null = null;
  private picture: Picture = "small";
  private packetLength: PacketLength = "short";
  private pause = VIDEO_RUNNING;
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
    const { handshake } = this;
    const send = (): void => handshake?.step("sending a key frame", () => handshake.peer.sendKeyFrame());
    send();
    this.cancelKeyFrame();
    this.cancelKeyFrame = this.dependencies.clock.after(SECOND_KEY_FRAME_MS, send);
  }

  private send(): void {
    const { handshake } = this;
    handshake?.step("sending media", async () => {
      if (this.stream) await handshake.peer.sendMedia(this.stream, this.picture);
      await handshake.peer.setPacketLength(this.packetLength);
    });
  }
}
