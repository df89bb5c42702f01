import {
  type Answer,
  type Candidate,
  type IceConfig,
  MAX_CANDIDATES,
  type Offer,
  type Signal,
} from "@senior-pet-care/core";
import { Mutex } from "async-mutex";
import type { Log } from "./connection-log";
import type { CreatePeer, Peer } from "./peer";

type Candidates = Extract<Signal, { kind: "candidates" }>;

/** Each lasts about 15 s, so together they outlast the longest loss that a call survives. */
const MOST_RECHECKS = 6;

/** The same address under another foundation, which is a candidate's first word. ICE ignores one that it has seen. */
function renamed(candidate: Candidate, suffix: string): Candidate {
  return { ...candidate, candidate: candidate.candidate.replace(/^candidate:\w+/, (start) => start + suffix) };
}

export interface HandshakeEvents {
  /** There is a new description, or a new candidate, for the other side. */
  send(signal: Signal): void;
  /** The other side's description is in. */
  onDescribed(): void;
  onConnected(): void;
  onMessage(text: string): void;
}

/** One connection and its current round of offer and answer. A signal that comes twice, or late, changes nothing. */
export class Handshake {
  readonly peer: Peer;
  round = -1;
  isConnected = false;
  /** A step failed, so only a new connection can help. */
  isBroken = false;
  private answeredRound = -1;
  private describedRound = -1;
  private published: "offer" | "answer" | null = null;
  private localCandidates: Candidate[] = [];
  private remoteCandidates: Candidates | null = null;
  private readonly added = new Set<string>();
  private rechecks = 0;
  private readonly steps = new Mutex();
  private isClosed = false;

  constructor(
    /** The round that opened it. */
    readonly id: number,
    private ice: IceConfig,
    private readonly dependencies: { createPeer: CreatePeer; log: Log },
    private readonly events: HandshakeEvents,
  ) {
    this.peer = dependencies.createPeer(ice, {
      onCandidate: (candidate) => {
        if (this.localCandidates.length < MAX_CANDIDATES) this.localCandidates.push(candidate);
        if (this.published) this.sendCandidates();
      },
      onStateChange: (state) => {
        dependencies.log(`connection ${state}`);
        this.isConnected = state === "connected";
        if (this.isConnected) events.onConnected();
        if (state === "failed") this.recheck();
      },
      onMessage: events.onMessage,
    });
  }

  get everAnswered(): boolean {
    return this.answeredRound >= 0;
  }

  get isRelayOnly(): boolean {
    return this.ice.iceTransportPolicy === "relay";
  }

  /** Takes effect with the next round. */
  setIce(ice: IceConfig): void {
    this.ice = ice;
    this.step("setting the relay", async () => this.peer.setIce(ice));
  }

  offer(round: number): void {
    this.beginRound(round, "offer", () => this.peer.offer());
  }

  receiveOffer({ round, sdp }: Offer): void {
    if (round === this.round) this.resend();
    if (round <= this.round) return;
    this.answeredRound = round;
    this.beginRound(round, "answer", async () => {
      await this.peer.answer(sdp);
      this.described(round);
    });
  }

  receiveAnswer({ round, sdp }: Answer): void {
    if (round !== this.round || this.answeredRound === round) return;
    this.answeredRound = round;
    this.step("accepting the answer", async () => {
      await this.peer.acceptAnswer(sdp);
      this.described(round);
    });
  }

  receiveCandidates(signal: Candidates): void {
    if (signal.round < Math.max(this.round, this.remoteCandidates?.round ?? -1)) return;
    this.remoteCandidates = signal;
    this.addCandidates();
  }

  /** Sends again all that the other side may have missed. */
  resend(): void {
    const { id, round, published, events } = this;
    if (!published) return;
    const sdp = this.peer.localSdp;
    if (published === "answer") events.send({ kind: "answer", round, sdp });
    else if (this.answeredRound !== round) events.send({ kind: "offer", connection: id, round, sdp });
    if (this.localCandidates.length > 0) this.sendCandidates();
  }

  /** Runs after the steps before it, and never on a closed connection. `name` is for the log. */
  step(name: string, work: () => Promise<void>): void {
    this.steps
      .runExclusive(() => (this.isClosed ? undefined : work()))
      .catch((error: unknown) => {
        this.isBroken = true;
        if (!this.isClosed) this.dependencies.log(`${name} failed`, error);
      });
  }

  close(): void {
    this.isClosed = true;
    this.peer.close();
  }

  private sendCandidates(): void {
    this.events.send({ kind: "candidates", round: this.round, candidates: [...this.localCandidates] });
  }

  private beginRound(round: number, kind: "offer" | "answer", describe: () => Promise<void>): void {
    this.round = round;
    this.published = null;
    this.step(`making the ${kind}`, async () => {
      this.localCandidates = [];
      await describe();
      if (round !== this.round) return;
      this.published = kind;
      this.resend();
    });
  }

  private described(round: number): void {
    this.describedRound = round;
    this.rechecks = 0;
    this.added.clear();
    this.addCandidates();
    this.events.onDescribed();
  }

  /**
   * ICE stops trying after 15 s without an answer. Given the other side's candidates again, it goes on. So a call comes
   * back as soon as its network does, without waiting for the server and a new round.
   */
  private recheck(): void {
    if (this.rechecks++ >= MOST_RECHECKS) return;
    this.added.clear();
    this.addCandidates();
  }

  private addCandidates(): void {
    if (this.isClosed || this.remoteCandidates?.round !== this.describedRound) return;
    for (const candidate of this.remoteCandidates.candidates) {
      if (this.added.has(candidate.candidate)) continue;
      this.added.add(candidate.candidate);
      // One that a restart has outdated is refused. The others still count, and it is tried again if it is resent.
      this.peer
        .addCandidate(this.rechecks > 0 ? renamed(candidate, `r${this.rechecks}`) : candidate)
        .catch((error: unknown) => {
          this.added.delete(candidate.candidate);
          this.dependencies.log("a candidate was refused", error);
        });
    }
  }
}
