import { timingSafeEqual } from "node:crypto";
import {
  type Consultation,
  LIVE_STATUSES,
  OPEN_STATUSES,
  Refusal,
  type Role,
  type ServerFrame,
} from "@senior-pet-care/core";
import { and, eq, isNull, not, or, sql } from "drizzle-orm";
import { keyedHash } from "../account/secret";
import type { Context } from "../context";
import { toInstant } from "../db/schema/columns";
import { consultations } from "../db/schema/consultations";
import { getConsultation, hasStatus, involves, type Party } from "./consultations";
import { announce } from "./events";
import { type Sighting, sightingsTable } from "./lobby";
import { moveAndAnnounce } from "./moves";

const SIDES = {
  owner: { seat: "ownerSeat", seenAt: "ownerSeenAt", other: "vetId" },
  vet: { seat: "vetSeat", seenAt: "vetSeenAt", other: "callerId" },
} as const;

function roomToken({ secret }: Context, consultationId: string, userId: string): string {
  return `${consultationId}.${keyedHash(secret, "room", consultationId, userId)}`;
}

/** The relay's quotas count by this, so one side cannot use up the other's. */
export const relayLabel = (consultationId: string, role: Role): string => `${consultationId}-${role}`;

/** The token is good for this user in this consultation alone. If it cannot be issued, the consultation fails. */
export function roomGrant(
  context: Context,
  { id, roomName }: Consultation,
  party: Party,
): Extract<ServerFrame, { type: "room:token" }> | null {
  try {
    const ice = context.relay.iceConfig(relayLabel(id, party.role), context.now());
    return { type: "room:token", consultationId: id, roomName, token: roomToken(context, id, party.id), ice };
  } catch (error) {
    const report = (err: unknown): void => context.log.error({ err }, "no room token");
    report(error);
    moveAndAnnounce(context, "noRoomToken", eq(consultations.id, id)).catch(report);
    return null;
  }
}

function consultationOfToken(context: Context, token: string, userId: string): string {
  const [consultationId = ""] = token.split(".");
  const [given, genuine] = [Buffer.from(token), Buffer.from(roomToken(context, consultationId, userId))];
  if (given.length === genuine.length && timingSafeEqual(given, genuine)) return consultationId;
  throw new Refusal("forbidden", "This room token is not yours.", "token");
}

/** `otherId` is null when another device holds the seat. */
export async function takeSeat(
  context: Context,
  party: Party,
  { token, seat, takeOver }: { token: string; seat: string; takeOver: boolean },
): Promise<{ consultationId: string; otherId: string | null }> {
  const consultationId = consultationOfToken(context, token, party.id);
  const side = SIDES[party.role];
  const isThis = eq(consultations.id, consultationId);
  const isFree = takeOver ? undefined : or(isNull(consultations[side.seat]), eq(consultations[side.seat], seat));
  const [taken] = await context.db
    .update(consultations)
    .set({ [side.seat]: seat, [side.seenAt]: toInstant(context.now()) })
    .where(and(isThis, involves(party), hasStatus(LIVE_STATUSES), isFree))
    .returning({
      otherId: consultations[side.other],
      canStart: sql<boolean>`${hasStatus(["accepted"])} and ${bothSeen}`,
    });

  if (!taken) {
    const { endedAt } = await getConsultation(context.db, party, consultationId);
    if (endedAt !== null) throw new Refusal("too-late", "This call is over.");
    return { consultationId, otherId: null };
  }
  if (takeOver) announce(context, { kind: "seat-taken", consultationId, userId: party.id, seat });
  if (taken.canStart) await moveAndAnnounce(context, "bothJoined", and(bothSeen, isThis));
  return { consultationId, otherId: taken.otherId };
}

export const bothSeen = sql`owner_seen_at is not null and vet_seen_at is not null`;

/** The sightings are by consultation. */
export async function markSideSeen({ db }: Context, role: Role, sightings: Sighting[]): Promise<void> {
  if (sightings.length === 0) return;
  const column = sql.identifier(consultations[SIDES[role].seenAt].name);
  await db.execute(sql`
    update consultations set ${column} = greatest(${column}, seen.at)
    from ${sightingsTable(sightings)} where consultations.id = seen.id and ${hasStatus(LIVE_STATUSES)}`);
}

export async function markMediaConnected({ db }: Context, id: string): Promise<void> {
  await db
    .update(consultations)
    .set({ mediaConnected: true })
    .where(and(eq(consultations.id, id), hasStatus(LIVE_STATUSES), not(consultations.mediaConnected)));
}

export type OpenRoom = Pick<
  typeof consultations.$inferSelect,
  "id" | "status" | "callerId" | "vetId" | "ownerSeat" | "vetSeat"
>;

export function openRooms({ db }: Context): Promise<OpenRoom[]> {
  const { id, status, callerId, vetId, ownerSeat, vetSeat } = consultations;
  return db
    .select({ id, status, callerId, vetId, ownerSeat, vetSeat })
    .from(consultations)
    .where(hasStatus(OPEN_STATUSES));
}
