import {
  type Consultation,
  type ConsultationsFilter,
  type ConsultationStatus,
  FORMER_CARER,
  OPEN_STATUSES,
  Refusal,
  type User,
} from "@senior-pet-care/core";
import { and, desc, eq, getTableColumns, gte, isNotNull, isNull, lt, not, or, type SQL, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { Db } from "../db/driver";
import { builtOnce } from "../db/prepared";
import { consultations } from "../db/schema/consultations";
import { MAX_LIST_BYTES } from "../limits";

const MOST_LISTED = 1000;

export type Party = Pick<User, "id" | "role">;

const {
  timeZone,
  mediaConnected,
  ownerChoices,
  vetChoices,
  ownerSeat,
  vetSeat,
  ownerSeenAt,
  vetSeenAt,
  sourceHash,
  turn,
  passedBy,
  afterHandBack,
  ...shown
} = getTableColumns(consultations);
// As it was at the request, so a vet never learns a later name. It goes when the pet is deleted.
const petName = `(select consultations.pet_name from pets
  where pets.id = consultations.pet_id and pets.owner_id = consultations.owner_id)`;
const nameOf = (column: string): string =>
  `(select nullif(display_name, '') from users where users.id = consultations.${column})`;
const ownerName = `coalesce(${nameOf("owner_id")}, ${petName} || '''s owner', 'Pet owner')`;
const callerName = `case
  when consultations.caller_id is not distinct from consultations.owner_id then ${ownerName}
  when consultations.caller_id is null then '${FORMER_CARER}'
  else coalesce(${nameOf("caller_id")} || ' (carer)', ${petName} || '''s carer', 'Carer') end`;

/** Selects, or returns from a write, a consultation as its two sides see it. No e-mail address is part of it. */
export const consultationView = {
  ...shown,
  petName: sql<string | null>`${sql.raw(petName)}`,
  ownerName: sql<string>`${sql.raw(ownerName)}`,
  callerName: sql<string>`${sql.raw(callerName)}`,
  vetName: sql<string | null>`case when consultations.accepted_at is not null then
    coalesce((select display_name from users where users.id = consultations.vet_id), 'Former vet') end`,
};

/** Written out rather than bound, so that the planner can use the partial indexes. */
export function hasStatus(statuses: readonly ConsultationStatus[]): SQL {
  return sql`${consultations.status} in (${sql.raw(statuses.map((status) => `'${status}'`).join(", "))})`;
}

export const callerHasAccess = sql`(consultations.caller_id = consultations.owner_id or exists (
  select from carers
  where carers.owner_id = consultations.owner_id and carer_id = consultations.caller_id and carers.ended_at is null))`;

/** The one rule for who is a side of a consultation, and so may act in it: its vet, and whoever asked. */
export function involves({ id, role }: Party): SQL {
  return role === "vet" ? eq(consultations.vetId, id) : sql`${eq(consultations.callerId, id)} and ${callerHasAccess}`;
}

/** Its sides may read it, and so may the pet's owner. */
export function isReadableBy(party: Party): SQL {
  return party.role === "vet" ? involves(party) : sql`(${eq(consultations.ownerId, party.id)} or ${involves(party)})`;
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

/** A vet's own record keeps the name of a pet that has since been deleted. */
const vetView = { ...consultationView, petName: sql<string | null>`consultations.pet_name` };

function findOwn(db: Db, party: Party, which: SQL | undefined): Promise<Consultation[]> {
  return db
    .select(party.role === "vet" ? vetView : consultationView)
    .from(consultations)
    .where(and(isReadableBy(party), which))
    .orderBy(desc(consultations.requestedAt));
}

/** What was written in a consultation, and an allowance for its other fields. */
const LISTED_BYTES = sql`3000 + octet_length(
  json_build_array(reason, vet_note, follow_up, note_versions, hand_back_reason)::text)`;

/** Matches the newest of `which` that fit in one reply. */
function fitsInList(which: SQL | undefined, limit: number): SQL {
  return sql`${consultations.id} in (select id from (
    select id, sum(${LISTED_BYTES}) over (order by requested_at desc rows unbounded preceding) as bytes
    from consultations where ${which} order by requested_at desc limit ${limit}
  ) newest where bytes <= ${MAX_LIST_BYTES})`;
}

export async function getConsultation(db: Db, party: Party, id: string): Promise<Consultation> {
  const [found] = await findOwn(db, party, eq(consultations.id, id));
  if (!found) throw notFound();
  return found;
}

const openQuery = builtOnce((db) => {
  const isOf = (side: PgColumn): SQL | undefined => and(eq(side, sql.placeholder("userId")), hasStatus(OPEN_STATUSES));
  return db
    .select(consultationView)
    .from(consultations)
    .where(or(isOf(consultations.callerId), isOf(consultations.vetId)))
    .prepare("open_consultation");
});

export async function openConsultationOf(db: Db, party: Party): Promise<Consultation | null> {
  return (await openQuery(db).execute({ userId: party.id }))[0] ?? null;
}

/** A vet took it, it connected, it is over, and its owner still has an account to read a note in. */
const awaitsNote = and(
  isNotNull(consultations.acceptedAt),
  isNotNull(consultations.ownerId),
  isNull(consultations.notedAt),
  sql`${consultations.endReason} is distinct from 'not-connected'`,
  not(hasStatus(OPEN_STATUSES)),
);

/** Matches `text` in either case. ILIKE would not do: in some locales PostgreSQL knows the cases of A to Z alone. */
function eitherCase(text: string): string {
  const literal = (part: string): string => part.replace(/[^\w\u0080-\u{10ffff}]/gu, "\\$&");
  return [...text].map((one) => `(?:${[one.toLowerCase(), one.toUpperCase(), one].map(literal).join("|")})`).join("");
}

export function listConsultations(db: Db, party: Party, filter: ConsultationsFilter): Promise<Consultation[]> {
  const { petId, petName, from, before, unwritten, limit = MOST_LISTED } = filter;
  const which = and(
    isReadableBy(party),
    petId ? eq(consultations.petId, petId) : undefined,
    petName ? sql`${consultations.petName} ~ ${eitherCase(petName)}` : undefined,
    from ? gte(consultations.requestedAt, from) : undefined,
    before ? lt(consultations.requestedAt, before) : undefined,
    unwritten ? awaitsNote : undefined,
  );
  return findOwn(db, party, fitsInList(which, Math.min(limit, MOST_LISTED)));
}
