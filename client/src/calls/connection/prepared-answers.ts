import type { QueueEntry } from "@senior-pet-care/core";
import type { ConsultationsApi } from "../consultations-api";
import { Handshake } from "./handshake";
import type { CreatePeer } from "./peer";

/** Each holds a connection, and ports on the relay, so only the oldest requests get one. */
const MOST_PREPARED = 3;

/**
 * Answers the waiting owners' offers ahead of time, without tracks and without their addresses, so that Accept can
 * carry the answer and save a round trip. A request without one connects all the same.
 */
export interface PreparedAnswers {
  follow(queue: QueueEntry[]): void;
  /** The caller then owns the handshake. */
  take(id: string): Handshake | null;
}

export function createPreparedAnswers(api: ConsultationsApi, createPeer: CreatePeer): PreparedAnswers {
  const slots = new Map<string, { round: number | null; handshake: Handshake | null }>();

  async function prepare({ id, offerRound }: QueueEntry): Promise<void> {
    const slot = { round: offerRound, handshake: null as Handshake | null };
    slots.set(id, slot);
    const setup = await api.setup(id).catch(() => null);
    if (slots.get(id) !== slot || !setup?.offer) return;
    slot.handshake = new Handshake(setup.offer.link, setup.ice, createPeer);
    slot.handshake.takeOffer(setup.offer);
  }

  function take(id: string): Handshake | null {
    const handshake = slots.get(id)?.handshake ?? null;
    slots.delete(id);
    return handshake;
  }

  return {
    follow(queue) {
      const wanted = queue.filter(({ offerRound }) => offerRound !== null).slice(0, MOST_PREPARED);
      for (const [id, { round }] of slots) {
        if (!wanted.some((entry) => entry.id === id && entry.offerRound === round)) take(id)?.close();
      }
      for (const entry of wanted) if (!slots.has(entry.id)) void prepare(entry);
    },
    take,
  };
}
