import { type Consultation, type ConsultationStatus, OPEN_STATUSES, Refusal, type User } from "@senior-pet-care/core";
import { and, desc, eq, getTableColumns, isNotNull, isNull, not, or, type SQL, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { Db } from "../db/driver";
import { builtOnce } from "../db/prepared";
import { consultations } from "../db/schema/consultations";

const MOST_LISTED = 1000;

export type Party = Pick<User, "id" | "role">;

const { timeZone, mediaConnected, parkedOffer, offerRound, ownerSeat, vetSeat, ownerSeenAt, vetSeenAt, ...shown } =
  getTableColumns(consultations);
const petName =
  "(select name from pets where pets.id = consultations.pet_id and pets.owner_id = consultations.owner_id)";

/** Selects, or returns from a write, a consultation as its two sides see it. An owner's address is never part of it. */
export const consultationView = {
  ...shown,
  petName: sql<string | null>`${sql.raw(petName)}`,
  ownerName: sql<string>`coalesce(
    (select nullif(display_name, '') from users where users.id = consultations.owner_id),
    ${sql.raw(petName)} || '''s owner',
    'Pet owner')`,
  vetName: sql<string | null>`case when consultations.accepted_at is not null then
    coalesce((select display_name from users where users.id = consultations.vet_id), 'Former vet') end`,
};

/** Written out rather than bound, so that the planner can use the partial indexes. */
export function hasStatus(statuses: readonly ConsultationStatus[]): SQL {
  return sql`${consultations.status} in (${sql.raw(statuses.map((status) => `'${status}'`).join(", "))})`;
}

export function involves({ id, role }: Party): SQL {
  return eq(role === "owner" ? consultations.ownerId : consultations.vetId, id);
}

export const notFound = (): Refusal => new Refusal("not-found", "There is no such consultation.");

export function findConsultations(db: Db, ...conditions: (SQL | undefined)[]): Promise<Consultation[]> {
  return db
    .select(consultationView)
    .from(consultations)
    .where(and(...conditions))
    .orderBy(desc(consultations.requestedAt))
    .limit(MOST_LISTED);
}

export async function getConsultation(db: Db, party: Party, id: string): Promise<Consultation> {
  const [found] = await findConsultations(db, eq(consultations.id, id), involves(party));
  if (!found) throw notFound();
  return found;
}

const openQuery = builtOnce((db) => {
  const isOf = (side: PgColumn): SQL | undefined => and(eq(side, sql.placeholder("userId")), hasStatus(OPEN_STATUSES));
  return db
    .select(consultationView)
    .from(consultations)
    .where(or(isOf(consultations.ownerId), isOf(consultations.vetId)))
    .prepare("open_consultation");
});

export async function openConsultationOf(db: Db, party: Party): Promise<Consultation | null> {
  return (await openQuery(db).execute({ userId: party.id }))[0] ?? null;
}

/** A vet took it, and its owner still has an account to read a note in. */
export const takesNote = and(isNotNull(consultations.acceptedAt), isNotNull(consultations.ownerId));

export function listConsultations(
  db: Db,
  party: Party,
  filter: { petId?: string; unwritten: boolean },
): Promise<Consultation[]> {
  return findConsultations(
    db,
    involves(party),
    filter.petId ? eq(consultations.petId, filter.petId) : undefined,
    filter.unwritten ? and(takesNote, isNull(consultations.notedAt), not(hasStatus(OPEN_STATUSES))) : undefined,
  );
}
