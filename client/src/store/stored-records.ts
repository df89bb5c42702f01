import {
  entryOf,
  isDated,
  keyRange,
  RECORD_KINDS,
  type Edit,
  type RecordAddress,
  type RecordKind,
  type StoredRecord,
} from "@senior-pet-care/core";
import type { SqlValue } from "@/platform/storage/sql-driver";
import type { Sql, Transaction } from "./database";

/** Stands for the user's own household, where another's is its owner's id. */
export const OWN_HOUSEHOLD = "";

export const ALL_DAYS = { from: "1900-01-01", to: "2999-12-31" };

export type HeldRecord<Kind extends RecordKind = RecordKind> = StoredRecord<Kind> & { household: string };

export const RECORD_COLUMNS = "records.kind, records.key, records.pet_id AS petId, records.household, records.edits";

export function editsText({ edits }: Pick<StoredRecord, "edits">): string | null {
  return edits && JSON.stringify(edits);
}

export function parseEdits(text: string | null): Edit[] | null {
  return text === null ? null : (JSON.parse(text) as Edit[]);
}

/** `from` is all that follows FROM, and must name `records`. */
export async function selectRecords<Kind extends RecordKind>(
  sql: Sql,
  from: string,
  params: SqlValue[],
): Promise<HeldRecord<Kind>[]> {
  type Row = Omit<HeldRecord<Kind>, "edits"> & { edits: string | null };
  const rows = await sql.all<Row>(`SELECT ${RECORD_COLUMNS} FROM ${from}`, params);
  return rows.map((row) => ({ ...row, edits: parseEdits(row.edits) }));
}

export async function findRecord<Kind extends RecordKind>(
  sql: Sql,
  { kind, key }: Pick<RecordAddress<Kind>, "kind" | "key">,
): Promise<HeldRecord<Kind> | null> {
  const [record] = await selectRecords<Kind>(sql, "records WHERE kind = ? AND key = ?", [kind, key]);
  return record ?? null;
}

/** Removes all that belongs to a pet, with its unsent changes. */
export async function removeBelongings(tx: Transaction, petId: string): Promise<void> {
  for (const kind of RECORD_KINDS.filter((each) => entryOf(each).parent === "pets")) {
    const removed = await (isDated(kind)
      ? tx.run("DELETE FROM records WHERE kind = ? AND key BETWEEN ? AND ?", [kind, ...keyRange(petId, ALL_DAYS)])
      : tx.run("DELETE FROM records WHERE kind = ? AND pet_id = ?", [kind, petId]));
    if (removed > 0) tx.touch(kind);
  }
  if ((await tx.run("DELETE FROM outbox WHERE pet_id = ? AND kind <> 'pets'", [petId])) > 0) tx.touch("sync");
}

/** A deletion is stored like any other change, so that it can be sent again to a server that has lost it. */
export async function putRecord(tx: Transaction, record: HeldRecord): Promise<void> {
  const { kind, key, petId, household } = record;
  const changed = await tx.run(
    `INSERT INTO records (kind, key, pet_id, household, edits) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET edits = excluded.edits WHERE edits IS NOT excluded.edits`,
    [kind, key, petId, household, editsText(record)],
  );
  if (changed === 0) return;
  tx.touch(kind);
  if (kind === "pets" && record.edits === null) await removeBelongings(tx, key);
}
