import { repairFor, SECOND_MS, type Signal } from "@senior-pet-care/core";
import { OFFER_REQUEST_EVERY_MS } from "./answerer";
import { type Check, Negotiation } from "./negotiation";
import { createStamps } from "./stamps";

/** How long a new connection gets before it is repaired. */
const FIRST_TRY_MS = 4 * SECOND_MS;
/** A vet who still receives nothing would have asked again by now. */
const REQUEST_LIFE_MS = 2 * OFFER_REQUEST_EVERY_MS;

/** The owner's side: it makes every offer, and decides when to restart ICE and when to build a new connection. */
export class Offerer extends Negotiation {
  private readonly stamp = createStamps(this.dependencies.serverNow);
  private attempt = 0;
  private nextRepairAtMs = Infinity;
  private repairedAtMs = -Infinity;
  private requestedAtMs = -Infinity;

  start(): void {
    this.nextRepairAtMs = this.dependencies.clock.now() + FIRST_TRY_MS;
    if (!this.current) this.rebuild();
  }

  receive(signal: Signal): void {
    if (signal.kind === "candidates") this.current?.receiveCandidates(signal);
    if (signal.kind === "answer") this.current?.receiveAnswer(signal);
    if (signal.kind === "need-offer") this.receiveRequest(signal);
  }

  repair({ receiving, steady, canSignal }: Check): void {
    const { current } = this;
    const nowMs = this.dependencies.clock.now();
    // A standby connection always uses the relay. Where the operator allows a direct one, it moves once the call runs.
    if (steady && current?.isRelayOnly && this.ice?.iceTransportPolicy === "all") return this.restartIce();
    // Media has only just returned, so the vet may have asked before it reached them.
    if (receiving && !steady) this.requestedAtMs = -Infinity;
    if (nowMs < this.nextRepairAtMs || !(receiving || canSignal)) return;
    const worksBothWays = receiving && nowMs - this.requestedAtMs > REQUEST_LIFE_MS;
    if (worksBothWays) return this.allowRepair();

    const { step, waitMs } = repairFor(this.attempt++);
    const restarts = step === "restart-ice" && current?.everAnswered && !current.isBroken;
    this.repairedAtMs = nowMs;
    this.nextRepairAtMs = nowMs + (restarts ? waitMs : Math.max(waitMs, FIRST_TRY_MS));
    if (restarts) this.restartIce();
    else this.rebuild();
  }

  resetBackoff(cause: "new-socket" | "other-returned"): void {
    // The vet's first signal may be only its answer to a repair that is under way, which must not be cut short.
    const isRepairing = this.dependencies.clock.now() - this.repairedAtMs <= REQUEST_LIFE_MS;
    if (cause === "new-socket" || !isRepairing) this.allowRepair();
  }

  private allowRepair(): void {
    this.attempt = 0;
    this.nextRepairAtMs = -Infinity;
  }

  private rebuild(): void {
    if (!this.ice) return;
    const id = this.stamp();
    this.dependencies.log("offering a new connection");
    this.replaceConnection(id, this.ice, (handshake) => handshake.offer(id));
  }

  private restartIce(): void {
    if (!this.ice) return;
    this.dependencies.log("restarting ICE");
    this.current?.setIce(this.ice);
    this.current?.offer(this.stamp());
  }

  private receiveRequest({ at, connection }: Extract<Signal, { kind: "need-offer" }>): void {
    const { clock, serverNow } = this.dependencies;
    const { current } = this;
    if (!current || serverNow() - at > REQUEST_LIFE_MS) return;
    const isNewerThanOffer = at > current.round;
    if (isNewerThanOffer && connection !== current.id && current.everAnswered) {
      this.nextRepairAtMs = clock.now() + FIRST_TRY_MS;
      return this.rebuild();
    }
    if (isNewerThanOffer) this.requestedAtMs = clock.now();
    current.resend();
  }
}
