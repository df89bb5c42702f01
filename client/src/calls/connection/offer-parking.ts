import { Mutex } from "async-mutex";
import type { ConsultationsApi } from "../consultations-api";
import type { Negotiation } from "./negotiation";

export interface OfferParking {
  /** Sends the offer again, with the candidates gathered since. */
  update(): void;
  /** Replaces it with a new one. */
  renew(): void;
  stop(): void;
}

/** Keeps a waiting owner's offer on the server, for vets to answer ahead of time. If that fails, the room carries it later. */
export function parkOffer(id: string, negotiation: Negotiation, api: ConsultationsApi): OfferParking {
  const uploads = new Mutex();
  let outdated = false;
  let stopped = false;

  async function renew(): Promise<void> {
    const setup = await api.setup(id).catch(() => null);
    if (!setup || stopped || negotiation.handshake?.everAnswered) return;
    negotiation.setIce(setup.ice);
    negotiation.open();
  }

  async function upload(): Promise<void> {
    const { handshake } = negotiation;
    const offer = handshake?.description;
    if (!outdated || stopped || !handshake || offer?.kind !== "offer") return;
    outdated = false;
    await api.park(id, { offer, candidates: handshake.candidates.candidates });
  }

  void renew();
  return {
    update() {
      outdated = true;
      void Promise.allSettled([uploads.runExclusive(upload)]);
    },
    renew() {
      if (!stopped) void renew();
    },
    stop() {
      stopped = true;
    },
  };
}
