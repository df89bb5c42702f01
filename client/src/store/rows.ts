import { RECORD_KINDS, type RecordKind, type RowOf } from "@senior-pet-care/core";
import type { SqlValue } from "@/platform/storage/sql-driver";
import type { Sql, Transaction } from "./database";

/** `clause` follows `WHERE kind = ?`. */
export async function selectRows<Kind extends RecordKind>(
  sql: Sql,
  kind: Kind,
  clause: string,
  params: SqlValue[] = [],
): Promise<RowOf<Kind>[]> {
  const rows = await sql.all<{ body: string }>(`SELECT body FROM records WHERE kind = ? ${clause}`, [kind, ...params]);
  return rows.map((row) => JSON.parse(row.body) as RowOf<Kind>);
}

export async function findRow<Kind extends RecordKind>(sql: Sql, kind: Kind, key: string): Promise<RowOf<Kind> | null> {
  const [row] = await selectRows(sql, kind, "AND key = ?", [key]);
  return row ?? null;
}

export async function putRow(
  tx: Transaction,
  kind: RecordKind,
  key: string,
  petId: string,
  body: string,
): Promise<void> {
  const changed = await tx.run(
    `INSERT INTO records (kind, key, pet_id, body) VALUES (?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET body = excluded.body WHERE body <> excluded.body`,
    [kind, key, petId, body],
  );
  if (changed > 0) tx.touch(kind);
}

/** Removes a record and its unsent change. A pet takes all that belongs to it. */
export async function removeRow(tx: Transaction, kind: RecordKind, key: string): Promise<void> {
  const [where, params] = kind === "pets" ? ["pet_id = ?", [key]] : ["kind = ? AND key = ?", [kind, key]];
  if ((await tx.run(`DELETE FROM records WHERE ${where}`, params)) > 0) {
    tx.touch(...(kind === "pets" ? RECORD_KINDS : [kind]));
  }
  if ((await tx.run(`DELETE FROM outbox WHERE ${where}`, params)) > 0) tx.touch("sync");
}
