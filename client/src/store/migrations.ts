import type { Database, Transaction } from "./database";
import { storeEditsInPlaceOfRows, type MigrationInputs } from "./migration-2";

const storeRows = (tx: Transaction): Promise<void> =>
  tx.exec(`
    CREATE TABLE records (kind TEXT NOT NULL, key TEXT NOT NULL, pet_id TEXT NOT NULL, body TEXT NOT NULL, UNIQUE (kind, key));
    CREATE INDEX records_by_pet ON records (pet_id, kind, key);
    -- One entry for each record that the server has not taken yet. An entry without a record is a delete.
    CREATE TABLE outbox (
      kind TEXT NOT NULL,
      key TEXT NOT NULL,
      pet_id TEXT NOT NULL,
      change_id TEXT NOT NULL UNIQUE,
      server_body TEXT,
      refusal TEXT,
      PRIMARY KEY (kind, key)
    );
    CREATE TABLE sync_cursor (only_row INTEGER PRIMARY KEY CHECK (only_row = 1), cursor TEXT NOT NULL);
    CREATE TABLE preferences (key TEXT PRIMARY KEY, value TEXT NOT NULL);`);

/** Step N takes a database from version N to N + 1. A released step never changes: add another. */
const MIGRATIONS: ((tx: Transaction, inputs: MigrationInputs) => Promise<void>)[] = [
  storeRows,
  storeEditsInPlaceOfRows,
];

export function migrate(database: Database, inputs: MigrationInputs): Promise<void> {
  return database.write(async (tx) => {
    const [row] = await tx.all<{ user_version: number }>("PRAGMA user_version", []);
    const version = row?.user_version ?? 0;
    if (version > MIGRATIONS.length) throw new Error("This data was saved by a newer version of the app");
    if (version === MIGRATIONS.length) return;
    for (const step of MIGRATIONS.slice(version)) await step(tx, inputs);
    await tx.exec(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
