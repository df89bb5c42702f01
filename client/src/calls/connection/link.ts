import {
  CONNECTING,
  hasLinkFailed,
  isReachable,
  type LinkHealth,
  nextLinkHealth,
  nextVideoPause,
  type PeerStatus,
  type Role,
  SECOND_MS,
  type ServerFrame,
  shiftLinkHealth,
  type Signal,
  signalSchema,
  VIDEO_RUNNING,
} from "@senior-pet-care/core";
import type { ServerSocket } from "@/api/socket";
import type { Clock } from "@/platform/clock";
import type { Capture } from "@/platform/calls/media-types";
import type { LinkView } from "../call-types";
import { createMediaWatch, NOTHING_RECEIVED } from "./media-watch";
import { Negotiation } from "./negotiation";
import type { CreatePeer, Picture } from "./peer";
import type { Room } from "./room";

const CHECK_MS = 150;
/** While media is down, so that its return is answered with a key frame at once. */
const EAGER_CHECK_MS = 50;
const PROBE_MS = SECOND_MS;
/** Our own path may come back a little after the other side's. */
const SECOND_KEY_FRAME_MS = 300;

export interface LinkDependencies {
  role: Role;
  room: Room;
  socket: ServerSocket;
  clock: Clock;
  createPeer: CreatePeer;
  /** There is something new to offer, and no room yet to say it in. */
  onEarlySignal(): void;
  onView(view: LinkView): void;
  onOver(exit: "end" | "fail"): void;
}

/** The live line to the other side: it watches the media, has it repaired, and trades status. */
export class Link {
  readonly negotiation: Negotiation;
  /** Both sides have joined. */
  started = false;
  private health: LinkHealth = CONNECTING;
  private watch = createMediaWatch();
  private reading = NOTHING_RECEIVED;
  private pause = VIDEO_RUNNING;
  private picture: Picture = "small";
  private own: { capture: Capture; muted: boolean } | null = null;
  private other: PeerStatus | null = null;
  private said = { text: "", atMs: -Infinity };
  private otherHeardAtMs = -Infinity;
  private lastStamp = 0;
  private phase: "preparing" | "running" | "checking" | "closed" = "preparing";
  private cancelKeyFrame = (): void => undefined;
  private cancelCheck = (): void => undefined;

  constructor(private readonly dependencies: LinkDependencies) {
    const { role, room, clock, createPeer, onEarlySignal } = dependencies;
    this.negotiation = new Negotiation({
      role,
      clock,
      createPeer,
      stamp: () => this.stamp(),
      send: (signal) => (room.isEntered ? room.signal(signal) : onEarlySignal()),
      onNewConnection: () => {
        this.watch = createMediaWatch();
        this.sendMedia();
      },
      events: {
        onDescribed: () => this.show(),
        onConnected: () => void this.check(),
        onMessage: (text) => this.takeDirect(text),
      },
    });
  }

  start(): void {
    if (this.phase !== "preparing") return;
    this.phase = "running";
    this.negotiation.begin();
    this.cancelCheck = this.dependencies.clock.after(CHECK_MS, () => void this.check());
  }

  setOwnMedia(capture: Capture, muted: boolean): void {
    const isNew = capture.stream !== this.own?.capture.stream;
    this.own = { capture, muted };
    if (isNew) this.sendMedia();
    this.speak();
  }

  takeFrame(frame: ServerFrame): void {
    if (frame.type === "room:signal") this.takeRelayed(frame.signal);
    // The server's beat keeps the checks going when the phone has frozen the timers.
    if (frame.type === "pong") void this.check();
    if (frame.type === "room:joined") {
      this.dependencies.room.confirm();
      this.negotiation.handshake?.repeat();
      this.speak(true);
    }
  }

  /** The socket or the network is new, which is the best moment for a repair. */
  reconnected(): void {
    if (this.health.kind === "up" || this.phase === "preparing") return;
    this.speak(true);
    this.negotiation.hurry();
    if (this.dependencies.socket.isOpen) this.negotiation.mend(false);
  }

  close(sayBye: boolean): void {
    if (sayBye) this.sendDirect({ kind: "bye" });
    this.phase = "closed";
    this.cancelCheck();
    this.negotiation.close();
  }

  private stamp(): number {
    const { clock, socket } = this.dependencies;
    return (this.lastStamp = Math.max(this.lastStamp + 1, Math.round(clock.now() + socket.clockOffsetMs)));
  }

  private async check(): Promise<void> {
    if (this.phase !== "running") return;
    this.phase = "checking";
    this.cancelCheck();
    const { clock, socket, room, onOver } = this.dependencies;
    const { watch } = this;
    const sample = await this.negotiation.handshake?.peer.sample().catch(() => null);
    if (this.phase !== "checking") return;
    this.phase = "running";
    const nowMs = clock.now();
    this.reading = sample ? watch(sample, nowMs) : NOTHING_RECEIVED;
    const { receiving } = this.reading;
    const before = this.health.kind;
    const { started, otherHeardAtMs } = this;
    this.health = nextLinkHealth(this.health, {
      nowMs,
      receiving,
      started,
      otherHeardAtMs,
      serverHeardAtMs: socket.heardAtMs,
    });
    if (hasLinkFailed(this.health, nowMs)) return onOver(this.health.kind === "alone" ? "end" : "fail");

    room.report(receiving);
    if (this.reading.pathReturned) this.refreshPicture();
    if (!receiving && socket.isOpen && nowMs - socket.heardAtMs > PROBE_MS) socket.probe(PROBE_MS);
    if (receiving || (socket.isOpen && isReachable(otherHeardAtMs, nowMs))) this.negotiation.mend(receiving);
    this.fitPicture(nowMs);
    this.speak(before === "up" && !receiving);
    this.show();
    this.cancelCheck = clock.after("lostAtMs" in this.health ? EAGER_CHECK_MS : CHECK_MS, () => void this.check());
  }

  /** Sound wins over picture. And a new or returning picture starts small, as its first frame then crosses sooner. */
  private fitPicture(nowMs: number): void {
    const before = this.picture;
    this.pause = nextVideoPause(this.pause, this.other?.poorReception ?? false, nowMs);
    this.picture = this.pause.paused ? "none" : this.reading.steady ? "full" : "small";
    if (this.picture !== before) this.sendMedia();
  }

  private sendMedia(): void {
    const { handshake } = this.negotiation;
    handshake?.step(async () => {
      if (this.own) await handshake.peer.sendMedia(this.own.capture.stream, this.picture);
    });
  }

  private refreshPicture(): void {
    const { handshake } = this.negotiation;
    const send = (): void => handshake?.step(() => handshake.peer.sendKeyFrame());
    send();
    this.cancelKeyFrame();
    this.cancelKeyFrame = this.dependencies.clock.after(SECOND_KEY_FRAME_MS, send);
  }

  /** The status goes directly each second, and through the server when it changes or while media is down. */
  private speak(now = false): void {
    if (this.phase === "closed") return;
    const { clock, room } = this.dependencies;
    const facts = {
      muted: this.own?.muted ?? false,
      sendingVideo: (this.own?.capture.cameraLive ?? false) && !this.pause.paused,
      onHold: this.own?.capture.interrupted ?? false,
      poorReception: this.reading.poorReception,
    };
    const status: PeerStatus = { kind: "status", at: this.stamp(), ...facts };
    const text = JSON.stringify(facts);
    const changed = now || text !== this.said.text;
    const due = changed || clock.now() - this.said.atMs >= SECOND_MS;
    if (due || (this.reading.quiet && this.reading.receiving)) this.sendDirect(status);
    if (!due) return;
    this.said = { text, atMs: clock.now() };
    if (this.own && (changed || !this.reading.receiving)) room.signal(status);
    if (!this.reading.receiving) this.negotiation.plead();
  }

  private sendDirect(signal: Signal): void {
    this.negotiation.handshake?.peer.sendMessage(JSON.stringify(signal));
  }

  private takeDirect(text: string): void {
    const signal = signalSchema.safeParse(JSON.parse(text)).data;
    if (signal?.kind === "bye") this.dependencies.onOver("end");
    if (signal?.kind === "status") this.takeStatus(signal);
  }

  private takeRelayed(signal: Signal): void {
    const nowMs = this.dependencies.clock.now();
    const isBack =
      !isReachable(this.otherHeardAtMs, nowMs) && (this.health.kind === "reconnecting" || this.health.kind === "alone");
    this.otherHeardAtMs = nowMs;
    if (isBack) this.negotiation.otherReturned();
    if (signal.kind === "status") this.takeStatus(signal);
    else this.negotiation.take(signal);
    if (signal.kind === "need-offer") void this.check();
  }

  private takeStatus(status: PeerStatus): void {
    if (status.at < (this.other?.at ?? 0)) return;
    this.other = status;
    this.show();
  }

  private show(): void {
    const { other, reading } = this;
    this.dependencies.onView({
      health: shiftLinkHealth(this.health, this.dependencies.socket.clockOffsetMs),
      remoteStream: this.negotiation.handshake?.peer.remoteStream ?? null,
      other: other && {
        muted: other.muted,
        sendingVideo: other.sendingVideo,
        onHold: other.onHold || reading.soundStopped,
      },
      weak: reading.poorReception || (other?.poorReception ?? false),
      videoPaused: this.pause.paused,
    });
  }
}
