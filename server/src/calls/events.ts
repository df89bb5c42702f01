import type { Consultation, Message, ServerFrame } from "@senior-pet-care/core";
import type { Context } from "../context";

/** What every server process hears about calls. */
export type CallEvent =
  /** An accept carries the `standbyId` that the vet named. */
  | { kind: "moved"; consultation: Consultation; standbyId?: string }
  /** What the vet advised has changed, or has gone with its owner's account. */
  | { kind: "noted"; consultation: Consultation; toUserIds: (string | null)[] }
  | { kind: "message"; message: Message; sides: Pick<Consultation, "callerId" | "vetId"> }
  | { kind: "passed" }
  /** For every socket of one user. */
  | { kind: "frame"; toUserId: string; frame: ServerFrame }
  | { kind: "seat-taken"; consultationId: string; userId: string; seat: string }
  | { kind: "presence"; vetId: string; available: boolean };

const TOPIC = "calls";

/** Call it after the commit. An event that is lost is made up for by the next tick's reading of the database. */
export function announce({ bus }: Pick<Context, "bus">, event: CallEvent): void {
  void bus.publish(TOPIC, event);
}

export function announceMoves(context: Pick<Context, "bus">, moved: Consultation[]): void {
  for (const consultation of moved) announce(context, { kind: "moved", consultation });
}

export function onCallEvent(
  { bus }: Pick<Context, "bus">,
  listener: (event: CallEvent, isOwn: boolean) => void,
): () => void {
  return bus.subscribe(TOPIC, listener);
}
