import { type Consultation, isOpen, type Transition, TRANSITIONS } from "@senior-pet-care/core";
import { and, type SQL } from "drizzle-orm";
import type { Context } from "../context";
import { toInstant } from "../db/schema/columns";
import { consultations } from "../db/schema/consultations";
import { consultationView, hasStatus } from "./consultations";
import { announceMoves } from "./events";

type Changes = Partial<typeof consultations.$inferInsert>;

const SERVED: Changes = { deadlineAt: null, parkedOffer: null, offerRound: null };
const ROOM_CLOSED: Changes = { timeZone: null, ownerSeat: null, vetSeat: null, ownerSeenAt: null, vetSeenAt: null };

/** The condition and the changes of one row of the transition table. Every change of status is made from these. */
export function transitionSql(transition: Transition, nowMs: number): { allowed: SQL; changes: Changes } {
  const { from, to } = TRANSITIONS[transition];
  const at = toInstant(nowMs);
  const allowed = hasStatus(from);
  if (!isOpen(to)) return { allowed, changes: { status: to, endedAt: at, ...SERVED, ...ROOM_CLOSED } };
  return {
    allowed,
    changes: to === "active" ? { status: to, startedAt: at, ...SERVED } : { status: to, acceptedAt: at },
  };
}

/** One conditional statement, so of two moves that race, one finds nothing to move. The caller announces the result. */
export function move(
  { db, now }: Pick<Context, "db" | "now">,
  transition: Transition,
  ...conditions: (SQL | undefined)[]
): Promise<Consultation[]> {
  const { allowed, changes } = transitionSql(transition, now());
  return db
    .update(consultations)
    .set(changes)
    .where(and(allowed, ...conditions))
    .returning(consultationView);
}

export async function moveAndAnnounce(
  context: Context,
  transition: Transition,
  ...conditions: (SQL | undefined)[]
): Promise<Consultation[]> {
  const moved = await move(context, transition, ...conditions);
  announceMoves(context, moved);
  return moved;
}
