import {
  movedToAnotherPet,
  petIdOf,
  recordKey,
  Refusal,
  withIdentityOf,
  type AnyRow,
  type ChangeOutcome,
  type RecordKind,
  type Tombstone,
} from "@senior-pet-care/core";
import { and, eq, getTableColumns, inArray, sql } from "drizzle-orm";
import { pets, tombstones } from "../db/schema/records";
import { MAX_ROWS_PER_ACCOUNT } from "../limits";
import { excludedValues, STORAGE } from "./kinds";
import { winningStamps } from "./last-write";
import { nextVersion, type Ledger } from "./ledger";

type StoredRow = AnyRow & { ownerId: string; version: number; clampedStamps: string[] | null };

export function notFound(): Refusal {
  return new Refusal("not-found", "That pet or reminder was not found.");
}

export function refused(refusal: Refusal): ChangeOutcome {
  return { result: "refused", refusal: refusal.body };
}

function saved({ ownerId, version, clampedStamps, ...row }: StoredRow): ChangeOutcome {
  return { result: "saved", row };
}

/** The tombstones that would beat an edit of this row. */
function endingsOf(row: AnyRow): Tombstone[] {
  const ofPet: Tombstone = { kind: "pets", id: petIdOf(row) };
  return "repeat" in row ? [ofPet, { kind: "reminders", id: row.id }] : [ofPet];
}

async function loadStored({ tx, ownerId }: Ledger, kind: RecordKind, rows: AnyRow[]): Promise<Map<string, StoredRow>> {
  const { table, key } = STORAGE[kind];
  const keys = rows.map((row) => {
    const fields: Record<string, unknown> = { ...row, ownerId };
    return Object.keys(key).map((field) => fields[field]);
  });
  const stored = (await tx
    .select()
    .from(table)
    .where(sql`${Object.values(key)} in ${keys}`)) as StoredRow[];
  return new Map(stored.map((row) => [recordKey(row), row]));
}

async function loadTombstones({ tx, ownerId }: Ledger, rows: AnyRow[]): Promise<Tombstone[]> {
  const ids = new Set(rows.flatMap(endingsOf).map(({ id }) => id));
  return tx
    .select({ kind: tombstones.kind, id: tombstones.id })
    .from(tombstones)
    .where(and(eq(tombstones.ownerId, ownerId), inArray(tombstones.id, [...ids])));
}

async function loadPetIds({ tx, ownerId }: Ledger): Promise<Set<string>> {
  const owned = await tx.select({ id: pets.id }).from(pets).where(eq(pets.ownerId, ownerId));
  return new Set(owned.map(({ id }) => id));
}

async function upsert({ tx, ownerId }: Ledger, kind: RecordKind, rows: StoredRow[]): Promise<void> {
  const { table, key } = STORAGE[kind];
  const columns = Object.entries(getTableColumns(table));
  const records = rows.map((row: Record<string, unknown>) =>
    Object.fromEntries(columns.map(([field, { name }]) => [name, row[field]])),
  );
  const names = sql.join(
    columns.map(([, { name }]) => sql.identifier(name)),
    sql`, `,
  );
  await tx
    .insert(table)
    .select(sql`select ${names} from json_populate_recordset(null::${table}, ${JSON.stringify(records)}::text::json)`)
    .onConflictDoUpdate({
      target: Object.values(key),
      set: excludedValues(table),
      setWhere: eq(table.ownerId, ownerId),
    });
}

/** Saves valid rows of one kind, in a fixed number of statements, and gives each one's outcome. */
export async function saveRows(ledger: Ledger, kind: RecordKind, rows: AnyRow[]): Promise<ChangeOutcome[]> {
  const { tx, ownerId, nowMs } = ledger;
  const { table, maxPerAccount } = STORAGE[kind];
  const current = await loadStored(ledger, kind, rows);
  const ended = await loadTombstones(ledger, rows);
  const petIds = kind === "pets" ? null : await loadPetIds(ledger);
  let room = maxPerAccount ? maxPerAccount - (await tx.$count(table, eq(table.ownerId, ownerId))) : Infinity;
  const winners = new Map<string, StoredRow>();

  function takeRoom(): Refusal | null {
    if (room <= 0) return new Refusal("limit-reached", `An account holds at most ${maxPerAccount} ${kind}.`);
    if (ledger.rowCount >= MAX_ROWS_PER_ACCOUNT) return new Refusal("limit-reached", "This account is full.");
    room -= 1;
    ledger.rowCount += 1;
    return null;
  }

  function decide(row: AnyRow): ChangeOutcome {
    const tombstone = endingsOf(row).find((end) => ended.some(({ kind, id }) => kind === end.kind && id === end.id));
    if (tombstone) return { result: "deleted", tombstone };

    const stored = current.get(recordKey(row));
    if ((stored && stored.ownerId !== ownerId) || (petIds && !petIds.has(petIdOf(row)))) return refused(notFound());
    if (stored && petIdOf(stored) !== petIdOf(row)) return refused(movedToAnotherPet());
    const noRoom = stored ? null : takeRoom();
    if (noRoom) return refused(noRoom);

    const stamps = winningStamps(row.updatedAt, stored, nowMs);
    if (stamps === null) return saved(stored!);
    const winner = { ...withIdentityOf(stored, row), ...stamps, ownerId, version: nextVersion(ledger) };
    current.set(recordKey(row), winner);
    winners.set(recordKey(row), winner);
    return saved(winner);
  }

  const outcomes = rows.map(decide);
  if (winners.size > 0) await upsert(ledger, kind, [...winners.values()]);
  return outcomes;
}
