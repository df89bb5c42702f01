import { type Offer, SECOND_MS, type Signal } from "@senior-pet-care/core";
import { type Check, Negotiation } from "./negotiation";

export const OFFER_REQUEST_EVERY_MS = SECOND_MS;

/** The vet's side: it answers each offer, and asks for one while nothing arrives. */
export class Answerer extends Negotiation {
  private requestedAtMs = -Infinity;

  start(): void {
    if (!this.current) this.requestOffer();
  }

  receive(signal: Signal): void {
    if (signal.kind === "candidates") this.current?.receiveCandidates(signal);
    if (signal.kind === "offer") this.receiveOffer(signal);
  }

  repair({ receiving }: Check): void {
    const isDue = this.dependencies.clock.now() - this.requestedAtMs >= OFFER_REQUEST_EVERY_MS;
    if (!receiving && isDue) this.requestOffer();
  }

  resetBackoff(): void {
    this.requestedAtMs = -Infinity;
  }

  private requestOffer(): void {
    const { clock, serverNow } = this.dependencies;
    this.requestedAtMs = clock.now();
    const connection = this.current && !this.current.isBroken ? this.current.id : null;
    this.listener.send({ kind: "need-offer", at: Math.round(serverNow()), connection });
  }

  private receiveOffer(offer: Offer): void {
    const { current, ice } = this;
    if (!ice || (current && offer.round < current.round)) return;
    if (offer.connection === current?.id) {
      if (offer.round > current.round) current.setIce(ice);
      return current.receiveOffer(offer);
    }
    const restartsUnknownConnection = offer.round !== offer.connection;
    if (restartsUnknownConnection) return this.requestOffer();
    this.dependencies.log("answering a new connection");
    this.replaceConnection(offer.connection, ice, (handshake) => handshake.receiveOffer(offer));
  }
}
