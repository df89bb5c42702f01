import type { Consultation, Message, Signal } from "@senior-pet-care/core";
import type { Context } from "../context";

/** What every server process hears about calls. */
export type CallEvent =
  /** The signals must reach each side before the news does, as they connect the call. */
  | { kind: "moved"; consultation: Consultation; signals?: { owner: Signal[]; vet: Signal[] } }
  /** What the vet advised has changed, or has gone with its owner's account. */
  | { kind: "noted"; consultation: Consultation }
  | { kind: "message"; message: Message; sides: Pick<Consultation, "ownerId" | "vetId"> }
  | { kind: "passed" }
  | { kind: "signal"; consultationId: string; toUserId: string; signal: Signal }
  | { kind: "seat-taken"; consultationId: string; userId: string; seat: string }
  | { kind: "presence"; vetId: string; available: boolean }
  | { kind: "offer-parked" };

const TOPIC = "calls";

/** Call it after the commit. An event that is lost is made up for by the next tick's reading of the database. */
export function announce({ bus }: Pick<Context, "bus">, event: CallEvent): void {
  void bus.publish(TOPIC, event);
}

export function announceMoves(context: Pick<Context, "bus">, moved: Consultation[]): void {
  for (const consultation of moved) announce(context, { kind: "moved", consultation });
}

export function onCallEvent({ bus }: Pick<Context, "bus">, listener: (event: CallEvent) => void): () => void {
  return bus.subscribe(TOPIC, listener);
}
