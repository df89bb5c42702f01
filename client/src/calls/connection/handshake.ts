import {
  type Answer,
  type Candidate,
  type IceConfig,
  MAX_CANDIDATES,
  type Offer,
  type Signal,
} from "@senior-pet-care/core";
import { Mutex } from "async-mutex";
import type { CreatePeer, Peer, PeerEvents } from "./peer";

type Candidates = Extract<Signal, { kind: "candidates" }>;

export interface HandshakeEvents extends Omit<PeerEvents, "onCandidate"> {
  /** There is a new description, or a new candidate, for the other side. */
  onSignal(signal: Offer | Answer | Candidates): void;
  /** The other side's description is in. */
  onDescribed(): void;
}

/** One connection and its current round of offer and answer. Taking a signal twice, or late, changes nothing. */
export class Handshake {
  readonly peer: Peer;
  /** Null while a vet's answer is only prepared. */
  events: HandshakeEvents | null = null;
  round = -1;
  /** A step failed, so only a new connection can help. */
  broken = false;
  private answeredRound = -1;
  private describedRound = -1;
  private published: "offer" | "answer" | null = null;
  private gathered: Candidate[] = [];
  private theirs: Candidates | null = null;
  private readonly added = new Set<string>();
  private readonly steps = new Mutex();
  private closed = false;

  constructor(
    readonly link: number,
    ice: IceConfig,
    createPeer: CreatePeer,
  ) {
    this.peer = createPeer(ice, {
      onCandidate: (candidate) => {
        if (this.gathered.length < MAX_CANDIDATES) this.gathered.push(candidate);
        if (this.published) this.events?.onSignal(this.candidates);
      },
      onConnected: () => this.events?.onConnected(),
      onMessage: (text) => this.events?.onMessage(text),
    });
  }

  get everAnswered(): boolean {
    return this.answeredRound >= 0;
  }

  get awaitsAnswer(): boolean {
    return this.answeredRound !== this.round;
  }

  get description(): Offer | Answer | null {
    const { link, round, published } = this;
    const sdp = this.peer.localSdp;
    if (!published) return null;
    return published === "offer" ? { kind: "offer", link, round, sdp } : { kind: "answer", round, sdp };
  }

  get candidates(): Candidates {
    return { kind: "candidates", round: this.round, candidates: [...this.gathered] };
  }

  offer(round: number): void {
    this.beginRound(round, "offer", () => this.peer.offer());
  }

  takeOffer({ round, sdp }: Offer): void {
    if (round === this.round) this.repeat();
    if (round <= this.round) return;
    this.answeredRound = round;
    this.beginRound(round, "answer", async () => {
      await this.peer.answer(sdp);
      this.described(round);
    });
  }

  takeAnswer({ round, sdp }: Answer): void {
    if (round !== this.round || !this.awaitsAnswer) return;
    this.answeredRound = round;
    this.step(async () => {
      await this.peer.takeAnswer(sdp);
      this.described(round);
    });
  }

  takeCandidates(signal: Candidates): void {
    if (signal.round < Math.max(this.round, this.theirs?.round ?? -1)) return;
    this.theirs = signal;
    this.addCandidates();
  }

  /** Says again all that the other side may have missed. */
  repeat(): void {
    const { description } = this;
    if (!description) return;
    if (description.kind === "answer" || this.awaitsAnswer) this.events?.onSignal(description);
    if (this.gathered.length > 0) this.events?.onSignal(this.candidates);
  }

  /** Runs after the steps before it, and never on a closed connection. */
  step(work: () => Promise<void>): void {
    this.steps.runExclusive(() => (this.closed ? undefined : work())).catch(() => (this.broken = true));
  }

  close(): void {
    this.closed = true;
    this.events = null;
    this.peer.close();
  }

  private beginRound(round: number, kind: "offer" | "answer", describe: () => Promise<void>): void {
    this.round = round;
    this.published = null;
    this.step(async () => {
      this.gathered = [];
      await describe();
      if (round !== this.round) return;
      this.published = kind;
      this.repeat();
    });
  }

  private described(round: number): void {
    this.describedRound = round;
    this.added.clear();
    this.addCandidates();
    this.events?.onDescribed();
  }

  private addCandidates(): void {
    if (this.closed || this.theirs?.round !== this.describedRound) return;
    for (const candidate of this.theirs.candidates) {
      if (this.added.has(candidate.candidate)) continue;
      this.added.add(candidate.candidate);
      // One that a restart has outdated is refused. The others still count, and it is tried again if it is repeated.
      this.peer.addCandidate(candidate).catch(() => this.added.delete(candidate.candidate));
    }
  }
}
