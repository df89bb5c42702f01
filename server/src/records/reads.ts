import {
  keyRange,
  medsGivenOn,
  rowsOf,
  type CalendarDate,
  type DatedKind,
  type DoseRecord,
  type Edit,
  type RecordKind,
  type RowOf,
} from "@senior-pet-care/core";
import { and, between, eq, isNotNull, lte, sql, type SQL } from "drizzle-orm";
import type { Db } from "../db/driver";
import { records } from "../db/schema/records";
import { MAX_LIST_BYTES, RECORD_OVERHEAD_BYTES } from "../limits";
import { tooMuchToList } from "./refusals";

// The reads by pet check nobody's access: that is for the caller.

/** Written as the partial index is, so that the planner uses it. */
export const IS_UNDATED = sql`strpos(${records.key}, '/') = 0`;

export interface DayRange {
  from: CalendarDate;
  to: CalendarDate;
}

export type OwnedPet = RowOf<"pets"> & { ownerId: string };

/** In key order. Refuses, before the rows leave the database, a list that is too large to hold in memory. */
async function readRows<Kind extends RecordKind>(db: Db, kind: Kind, which: SQL | undefined): Promise<RowOf<Kind>[]> {
  const { key, petId, edits } = records;
  const size = sql`${RECORD_OVERHEAD_BYTES}::int + octet_length(${edits})`;
  const sized = db
    .select({
      key,
      petId,
      edits,
      bytes: sql`sum(${size}) over ()`.mapWith(Number).as("bytes"),
      place: sql`row_number() over ()`.as("place"),
    })
    .from(records)
    .where(and(eq(records.kind, kind), isNotNull(edits), which))
    .as("sized");
  const found = await db
    .select({ key: sized.key, petId: sized.petId, edits: sized.edits, bytes: sized.bytes })
    .from(sized)
    .where(sql`${lte(sized.bytes, MAX_LIST_BYTES)} or ${sized.place} = 1`)
    .orderBy(sized.key);
  if ((found[0]?.bytes ?? 0) > MAX_LIST_BYTES) throw tooMuchToList();
  return rowsOf(
    found.map((row) => ({ kind, key: row.key, petId: row.petId, edits: JSON.parse(row.edits!) as Edit[] })),
  );
}

/** A household's records of a kind that is not read by day; with `petId`, one pet's. */
export function readAll<Kind extends Exclude<RecordKind, DatedKind>>(
  db: Db,
  kind: Kind,
  { ownerId, petId }: { ownerId: string; petId?: string },
): Promise<RowOf<Kind>[]> {
  return readRows(
    db,
    kind,
    and(eq(records.ownerId, ownerId), IS_UNDATED, petId ? eq(records.petId, petId) : undefined),
  );
}

/** Oldest first, both ends included. */
export function readDays<Kind extends DatedKind>(
  db: Db,
  kind: Kind,
  petId: string,
  days: DayRange,
): Promise<RowOf<Kind>[]> {
  return readRows(db, kind, between(records.key, ...keyRange(petId, days)));
}

/** Whose record this is, deleted or not. */
export async function readOwnerId(db: Db, kind: RecordKind, key: string): Promise<string | null> {
  const [record] = await db
    .select({ ownerId: records.ownerId })
    .from(records)
    .where(and(eq(records.kind, kind), eq(records.key, key)));
  return record?.ownerId ?? null;
}

export async function readPet(db: Db, petId: string): Promise<OwnedPet | null> {
  const [[pet], ownerId] = [await readRows(db, "pets", eq(records.key, petId)), await readOwnerId(db, "pets", petId)];
  return pet && ownerId ? { ...pet, ownerId } : null;
}

export async function readOwnerPets(db: Db, ownerId: string): Promise<OwnedPet[]> {
  const pets = await readAll(db, "pets", { ownerId });
  return pets.map((pet) => ({ ...pet, ownerId })).sort((a, b) => a.createdAt.localeCompare(b.createdAt));
}

/** Oldest first, both ends included. Each log's `medsGiven` takes in that day's dose records. */
export async function readLogs(db: Db, petId: string, days: DayRange): Promise<RowOf<"logs">[]> {
  const logs = await readDays(db, "logs", petId, days);
  const dosesByDate = new Map<CalendarDate, DoseRecord[]>();
  for (const dose of await readDays(db, "doses", petId, days)) {
    dosesByDate.set(dose.date, [...(dosesByDate.get(dose.date) ?? []), dose]);
  }
  return logs.map((log) => ({ ...log, medsGiven: medsGivenOn(log, dosesByDate.get(log.date) ?? []) }));
}
