import { type Consultation, endReasonFor, type Transition, TRANSITIONS } from "@senior-pet-care/core";
import { and, type SQL, sql } from "drizzle-orm";
import type { PgUpdateSetSource } from "drizzle-orm/pg-core";
import type { Context } from "../context";
import { toInstant } from "../db/schema/columns";
import { consultations } from "../db/schema/consultations";
import { consultationView, hasStatus } from "./consultations";
import { announceMoves } from "./events";

type Changes = PgUpdateSetSource<typeof consultations>;

const SERVED: Changes = { deadlineAt: null, sourceHash: null, passedBy: [] };
const ROOM_CLOSED: Changes = {
  timeZone: null,
  ownerSeat: null,
  vetSeat: null,
  ownerSeenAt: null,
  vetSeenAt: null,
  ownerChoices: null,
  vetChoices: null,
};

/** When the side that went silent first was last there. */
const LAST_TOGETHER = sql`least(owner_seen_at, vet_seen_at)`;

/**
 * The condition and the changes of one row of the transition table. Every change of status is made from these.
 * `reportedAt` is when an app says that the call ended.
 */
export function transitionSql(
  transition: Transition,
  nowMs: number,
  reportedAt?: string,
): { allowed: SQL; changes: Changes } {
  const row = TRANSITIONS[transition];
  const [status, now] = [row.to, toInstant(nowMs)];
  const allowed = hasStatus(row.from);
  if (!("reason" in row)) {
    return {
      allowed,
      changes: status === "active" ? { status, startedAt: now, ...SERVED } : { status, acceptedAt: now },
    };
  }
  const endReason = sql`case when media_connected then ${row.reason} else ${endReasonFor(row.reason, false)} end`;
  const claimed = reportedAt ?? (row.reason === "connection-lost" ? LAST_TOGETHER : now);
  const endedAt = sql`greatest(requested_at, accepted_at, started_at, least(${claimed}::timestamptz, ${now}::timestamptz))`;
  return { allowed, changes: { status, endReason, endedAt, ...SERVED, ...ROOM_CLOSED } };
}

/** One conditional statement, so of two moves that race, one finds nothing to move. The caller announces the result. */
export function move(
  { db, now }: Pick<Context, "db" | "now">,
  transition: Transition,
  condition: SQL | undefined,
  reportedAt?: string,
): Promise<Consultation[]> {
  const { allowed, changes } = transitionSql(transition, now(), reportedAt);
  return db.update(consultations).set(changes).where(and(allowed, condition)).returning(consultationView);
}

/** Cancels the consultations that wait, and ends those that are live. The caller announces the result. */
export async function closeOpen(
  context: Pick<Context, "db" | "now">,
  condition: SQL | undefined,
): Promise<Consultation[]> {
  return [...(await move(context, "cancel", condition)), ...(await move(context, "end", condition))];
}

export async function moveAndAnnounce(
  context: Context,
  transition: Transition,
  condition: SQL | undefined,
  reportedAt?: string,
): Promise<Consultation[]> {
  const moved = await move(context, transition, condition, reportedAt);
  announceMoves(context, moved);
  return moved;
}
