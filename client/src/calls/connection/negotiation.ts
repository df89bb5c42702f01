import { type IceConfig, repairFor, type Role, SECOND_MS, type Signal } from "@senior-pet-care/core";
import type { Clock } from "@/platform/clock";
import { Handshake, type HandshakeEvents } from "./handshake";
import type { CreatePeer } from "./peer";

/** How long a new connection gets before it is repaired. */
const FIRST_TRY_MS = 4 * SECOND_MS;
/** A vet who receives nothing says so every second, so older word is stale. */
const PLEA_LIFE_MS = 2 * SECOND_MS;

export interface NegotiationDependencies {
  role: Role;
  createPeer: CreatePeer;
  clock: Clock;
  /** The server's clock, as a whole number that only grows. */
  stamp(): number;
  send(signal: Signal): void;
  events: Omit<HandshakeEvents, "onSignal">;
  onNewConnection(): void;
}

/** Gets the two sides connected, and connected again. The owner makes every offer, so offers never cross. */
export class Negotiation {
  handshake: Handshake | null = null;
  private ice: IceConfig | null = null;
  private attempt = 0;
  private nextRepairAtMs = Infinity;
  private repairedAtMs = -Infinity;
  private pleaAtMs = -Infinity;

  constructor(private readonly dependencies: NegotiationDependencies) {}

  setIce(ice: IceConfig): void {
    this.ice = ice;
  }

  adopt(handshake: Handshake): void {
    const { events, send, onNewConnection } = this.dependencies;
    this.handshake?.close();
    this.handshake = handshake;
    handshake.events = { ...events, onSignal: send };
    onNewConnection();
  }

  /** The owner's side: a new connection, and its first offer. */
  open(): void {
    if (!this.ice) return;
    const link = this.dependencies.stamp();
    const handshake = new Handshake(link, this.ice, this.dependencies.createPeer);
    handshake.offer(link);
    this.adopt(handshake);
  }

  /** The call is on, so from here a connection that does not come is repaired. */
  begin(): void {
    this.nextRepairAtMs = this.dependencies.clock.now() + FIRST_TRY_MS;
    if (!this.handshake && this.dependencies.role === "owner") this.open();
  }

  /** Something changed that may let the next repair succeed, so it need not wait. */
  hurry(): void {
    this.attempt = 0;
    this.nextRepairAtMs = -Infinity;
  }

  /** Its first word may be no more than its answer to a repair that is under way, which must not be cut short. */
  otherReturned(): void {
    if (this.dependencies.clock.now() - this.repairedAtMs > PLEA_LIFE_MS) this.hurry();
  }

  /** The vet's side: tells the owner that nothing arrives. */
  plead(): void {
    const { role, send, stamp } = this.dependencies;
    const link = this.handshake?.broken === false ? this.handshake.link : null;
    if (role === "vet") send({ kind: "need-offer", at: stamp(), link });
  }

  /** The owner's side: takes the next step if one is due. Call it only when a signal can get through. */
  mend(receiving: boolean): void {
    const { role, clock, stamp } = this.dependencies;
    const { handshake, ice } = this;
    const nowMs = clock.now();
    if (role !== "owner" || !ice || nowMs < this.nextRepairAtMs) return;
    if (receiving && nowMs - this.pleaAtMs > PLEA_LIFE_MS) return this.hurry();
    const { step, waitMs } = repairFor(this.attempt++);
    this.repairedAtMs = nowMs;
    this.nextRepairAtMs = nowMs + waitMs;
    if (step === "rebuild" || !handshake?.everAnswered || handshake.broken) return this.open();
    handshake.step(async () => handshake.peer.setIce(ice));
    handshake.offer(stamp());
  }

  take(signal: Signal): void {
    const isOwner = this.dependencies.role === "owner";
    if (signal.kind === "candidates") this.handshake?.takeCandidates(signal);
    if (signal.kind === "answer" && isOwner) this.handshake?.takeAnswer(signal);
    if (signal.kind === "need-offer" && isOwner) this.takePlea(signal);
    if (signal.kind === "offer" && !isOwner) this.takeOffer(signal);
  }

  close(): void {
    this.handshake?.close();
    this.handshake = this.ice = null;
  }

  private takeOffer(offer: Extract<Signal, { kind: "offer" }>): void {
    const { handshake, ice } = this;
    if (!ice || (handshake && offer.round < handshake.round)) return;
    if (offer.link === handshake?.link) {
      handshake.step(async () => handshake.peer.setIce(ice));
      return handshake.takeOffer(offer);
    }
    // A restart of a connection that this side does not hold.
    if (offer.round !== offer.link) return this.plead();
    const fresh = new Handshake(offer.link, ice, this.dependencies.createPeer);
    fresh.takeOffer(offer);
    this.adopt(fresh);
  }

  private takePlea({ at, link }: Extract<Signal, { kind: "need-offer" }>): void {
    const { clock, stamp } = this.dependencies;
    const { handshake } = this;
    if (!handshake || stamp() - at > PLEA_LIFE_MS) return;
    const isNews = at > handshake.round;
    if (isNews && link !== handshake.link && handshake.everAnswered) {
      this.nextRepairAtMs = clock.now() + FIRST_TRY_MS;
      return this.open();
    }
    if (isNews) this.pleaAtMs = clock.now();
    handshake.repeat();
  }
}
