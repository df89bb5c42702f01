import {
  CONNECTING,
  hasLinkFailed,
  isReachable,
  isTexting,
  type LinkFacts,
  type LinkHealth,
  nextLinkHealth,
} from "@senior-pet-care/core";
import type { Clock } from "@/platform/clock";
import type { Log } from "./connection-log";
import { createMediaWatch, NOTHING_RECEIVED } from "./media-watch";
import type { Peer } from "./peer";

const CHECK_MS = 150;
/** While media is down, so that its return is answered with a key frame at once. */
const EAGER_CHECK_MS = 50;

export interface MonitorDependencies {
  clock: Clock;
  socket: { readonly heardAtMs: number };
  log: Log;
}

/** Reads the connection's statistics several times a second, and says whether the call is up, lost or beyond saving. */
export class HealthMonitor {
  health: LinkHealth = CONNECTING;
  reading = NOTHING_RECEIVED;
  hasEverReceived = false;
  private readonly signalling = { started: false, otherHeardAtMs: -Infinity, messagedAtMs: -Infinity };
  private source: { peer: Pick<Peer, "sample">; read: ReturnType<typeof createMediaWatch> } | null = null;
  private phase: "waiting" | "checking" | "stopped" = "waiting";
  private cancelCheck: () => void;

  constructor(
    private readonly dependencies: MonitorDependencies,
    private readonly events: { onChecked(before: LinkHealth): void; onFailed(): void },
  ) {
    this.cancelCheck = dependencies.clock.after(CHECK_MS, () => void this.check());
  }

  get isOtherReachable(): boolean {
    return isReachable(this.signalling.otherHeardAtMs, this.dependencies.clock.now());
  }

  get isTexting(): boolean {
    return isTexting(this.facts());
  }

  watch(peer: Pick<Peer, "sample">): void {
    this.source = { peer, read: createMediaWatch(this.reading.receiving ? this.dependencies.clock.now() : -Infinity) };
    // The last connection is closed, and may never answer a check that is under way.
    if (this.phase !== "checking") return;
    this.phase = "waiting";
    void this.check();
  }

  noteBothJoined(): void {
    this.signalling.started = true;
  }

  /** A signal came from the other side through the server. */
  noteSignal(): void {
    this.signalling.otherHeardAtMs = this.dependencies.clock.now();
  }

  /** One of the two people wrote to the other. */
  noteTextMessage(): void {
    this.signalling.messagedAtMs = this.dependencies.clock.now();
  }

  /** Checks now, without waiting for the timer. */
  async check(): Promise<void> {
    if (this.phase !== "waiting") return;
    this.phase = "checking";
    this.cancelCheck();
    const { clock, log } = this.dependencies;
    const { source, health: before, reading: readBefore } = this;
    const sample = await source?.peer.sample().catch((error: unknown) => log("reading statistics failed", error));
    if (this.phase !== "checking" || source !== this.source) return;
    this.phase = "waiting";

    this.reading = source && sample ? source.read(sample, clock.now()) : NOTHING_RECEIVED;
    this.hasEverReceived ||= this.reading.receiving;
    this.health = nextLinkHealth(before, this.facts());
    if (this.health.kind !== before.kind) log(`media ${this.health.kind}`);
    if (this.reading.poorReception && !readBefore.poorReception) log("sound is breaking up");
    if (hasLinkFailed(this.health, clock.now())) return this.events.onFailed();
    this.cancelCheck = clock.after("lostAtMs" in this.health ? EAGER_CHECK_MS : CHECK_MS, () => void this.check());
    this.events.onChecked(before);
  }

  stop(): void {
    this.phase = "stopped";
    this.cancelCheck();
  }

  private facts(): LinkFacts {
    const { clock, socket } = this.dependencies;
    return {
      ...this.signalling,
      nowMs: clock.now(),
      receiving: this.reading.receiving,
      serverHeardAtMs: socket.heardAtMs,
    };
  }
}
