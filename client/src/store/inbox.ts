import { petIdOf, RECORD_KINDS, recordKey, type AnyRow, type PullPage, type RecordKind } from "@senior-pet-care/core";
import type { Database, Transaction } from "./database";
import { removeRow } from "./rows";

export interface Inbox {
  /** Null until the first page has arrived. */
  cursor(): Promise<number | null>;
  /** Stores a page and its cursor together, so that an interrupted pull resumes where it stopped. */
  applyPage(page: PullPage): Promise<void>;
}

const INCOMING =
  "(SELECT value ->> 0 AS key, value ->> 1 AS pet_id, value ->> 2 AS body FROM json_each(?2)) AS incoming";

/**
 * A whole page goes to SQLite as one parameter, because each call crosses to another thread. A record with an unsent
 * change keeps it: the server picks the winner when that is sent. Nothing is stored for a pet whose delete is unsent.
 */
async function applyRows(tx: Transaction, kind: RecordKind, rows: AnyRow[], hasUnsent: boolean): Promise<void> {
  const params = [kind, JSON.stringify(rows.map((row) => [recordKey(row), petIdOf(row), row]))];
  const changed = await tx.run(
    `INSERT INTO records (kind, key, pet_id, body) SELECT ?1, key, pet_id, body FROM ${INCOMING}
     WHERE key NOT IN (SELECT key FROM outbox WHERE kind = ?1)
       AND pet_id NOT IN (SELECT key FROM outbox LEFT JOIN records USING (kind, key) WHERE kind = 'pets' AND body IS NULL)
     ON CONFLICT DO UPDATE SET body = excluded.body WHERE body <> excluded.body`,
    params,
  );
  if (changed > 0) tx.touch(kind);
  if (!hasUnsent) return;
  await tx.run(
    `UPDATE outbox SET server_body = incoming.body FROM ${INCOMING} WHERE kind = ?1 AND outbox.key = incoming.key`,
    params,
  );
}

export function createInbox({ read, write }: Database): Inbox {
  return {
    async cursor() {
      const [row] = await read((sql) => sql.all<{ cursor: string }>("SELECT cursor FROM sync_cursor", []));
      return row === undefined ? null : Number(row.cursor);
    },
    applyPage: (page) =>
      write(async (tx) => {
        const hasUnsent = (await tx.all("SELECT 1 FROM outbox LIMIT 1", [])).length > 0;
        for (const kind of RECORD_KINDS) {
          if (page[kind].length > 0) await applyRows(tx, kind, page[kind], hasUnsent);
        }
        for (const { kind, id } of page.tombstones) await removeRow(tx, kind, id);
        await tx.run("REPLACE INTO sync_cursor VALUES (1, ?)", [String(page.cursor)]);
        tx.touch("sync");
      }, "server"),
  };
}
