import {
  addressOf,
  fromUnsentVersion1,
  fromVersion1,
  profileFromVersion1,
  type StoredRecord,
  type Version1Kind,
  type Version1Row,
} from "@senior-pet-care/core";
import type { Transaction } from "./database";

export interface MigrationInputs {
  userId: string;
  now: () => number;
  newUuid: () => string;
}

const ROWS_AT_ONCE = 2000;

const TABLES = `
  ALTER TABLE records RENAME TO old_records;
  ALTER TABLE outbox RENAME TO old_outbox;

  CREATE TABLE records (
    kind TEXT NOT NULL,
    key TEXT NOT NULL,
    pet_id TEXT,
    household TEXT NOT NULL DEFAULT '', -- its owner's id, or '' for the user's own
    edits TEXT, -- JSON; null after a final deletion
    PRIMARY KEY (kind, key)
  ) WITHOUT ROWID;

  -- One entry for each record of which the server may lack something.
  CREATE TABLE outbox (
    kind TEXT NOT NULL,
    key TEXT NOT NULL,
    pet_id TEXT,
    household TEXT NOT NULL DEFAULT '',
    server_edits TEXT, -- the server's copy as last seen, to return to if the change is discarded
    refusal TEXT,
    is_unchecked INTEGER NOT NULL DEFAULT 0, -- the server may well have it, and the pull under way will tell
    PRIMARY KEY (kind, key)
  );

  CREATE TABLE households (
    id TEXT PRIMARY KEY,
    series TEXT NOT NULL,
    receipt INTEGER NOT NULL DEFAULT 0,
    cursor TEXT,
    checked_at INTEGER,
    details TEXT, -- JSON: its people and their phones
    alerts TEXT -- this device's choice
  );
  CREATE TABLE ended_care (id INTEGER PRIMARY KEY AUTOINCREMENT, notice TEXT NOT NULL);
  CREATE TABLE device (id TEXT NOT NULL, user_id TEXT NOT NULL, can_alert INTEGER NOT NULL DEFAULT 1);`;

interface Unsent {
  kind: Version1Kind;
  key: string;
  petId: string;
  body: string | null;
  serverBody: string | null;
  refusal: string | null;
}

const parse = (body: string): Version1Row => JSON.parse(body) as Version1Row;

async function insert(tx: Transaction, records: StoredRecord[]): Promise<void> {
  await tx.run(
    `REPLACE INTO records (kind, key, pet_id, edits)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)`,
    [JSON.stringify(records.map(({ kind, key, petId, edits }) => [kind, key, petId, edits]))],
  );
}

async function insertUnsent(
  tx: Transaction,
  record: StoredRecord,
  onServer?: StoredRecord,
  refusal?: string | null,
): Promise<void> {
  await insert(tx, [record]);
  await tx.run("REPLACE INTO outbox (kind, key, pet_id, server_edits, refusal) VALUES (?, ?, ?, ?, ?)", [
    record.kind,
    record.key,
    record.petId,
    onServer ? JSON.stringify(onServer.edits) : null,
    refusal ?? null,
  ]);
}

async function copyRows(tx: Transaction): Promise<void> {
  for (let after = 0; ;) {
    const rows = await tx.all<{ place: number; kind: Version1Kind; body: string }>(
      `SELECT rowid AS place, kind, body FROM old_records WHERE rowid > ? ORDER BY rowid LIMIT ${ROWS_AT_ONCE}`,
      [after],
    );
    if (rows.length === 0) return;
    await insert(
      tx,
      rows.map(({ kind, body }) => fromVersion1(kind, parse(body))),
    );
    after = rows.at(-1)!.place;
  }
}

/**
 * Version 1 had one record for a dose, so an unsent answer would now compete with another phone's. A skip becomes a
 * record of its own. A giving counts as saved at the upgrade, which is after any skip that the server holds.
 */
function fromUnsentDose(
  row: Version1Row,
  onServer: Version1Row | null,
  deviceId: string,
  { now, newUuid }: MigrationInputs,
): [StoredRecord, ...StoredRecord[]] {
  const convert = (fields: object, base = onServer): StoredRecord =>
    fromUnsentVersion1("doses", { ...row, ...fields }, base, deviceId);
  if (row.status !== "skipped") return [convert({ updatedAt: new Date(now()).toISOString() })];
  return [
    convert({ status: "unrecorded" }),
    { ...convert({}, null), ...addressOf("doses", { ...row, id: newUuid() }) },
  ];
}

async function copyUnsent(tx: Transaction, deviceId: string, inputs: MigrationInputs): Promise<void> {
  const unsent = await tx.all<Unsent>(
    `SELECT kind, key, old_outbox.pet_id AS petId, body, server_body AS serverBody, refusal
     FROM old_outbox LEFT JOIN old_records USING (kind, key) ORDER BY old_outbox.rowid`,
    [],
  );
  for (const { kind, key, petId, body, serverBody, refusal } of unsent) {
    const onServer = serverBody === null ? null : parse(serverBody);
    if (body === null) {
      await insertUnsent(tx, { kind, key, petId, edits: null });
      continue;
    }
    const [record, ...added] =
      kind === "doses"
        ? fromUnsentDose(parse(body), onServer, deviceId, inputs)
        : [fromUnsentVersion1(kind, parse(body), onServer, deviceId)];
    await insertUnsent(tx, record, onServer ? fromVersion1(kind, onServer) : undefined, refusal);
    for (const each of added) await insertUnsent(tx, each, undefined, refusal);
  }
}

async function movePreferences(tx: Transaction, userId: string, deviceId: string): Promise<void> {
  const fields: Record<string, string> = { "weight-unit": "weightUnit", "clinic-phone": "clinicPhone" };
  const moved = "FROM preferences WHERE key IN ('weight-unit', 'clinic-phone')";
  const rows = await tx.all<{ key: string; value: string }>(`SELECT key, value ${moved} AND value <> '""'`, []);
  const values = Object.fromEntries(rows.map(({ key, value }) => [fields[key]!, JSON.parse(value) as unknown]));
  if (rows.length > 0) await insertUnsent(tx, profileFromVersion1(userId, values, deviceId));
  await tx.run(`DELETE ${moved}`, []);
}

/** Version 1 kept whole rows. Afterwards the device compares all that it has with the server, as after a restore. */
export async function storeEditsInPlaceOfRows(tx: Transaction, inputs: MigrationInputs): Promise<void> {
  const { userId, newUuid } = inputs;
  const deviceId = newUuid().slice(-12);
  await tx.exec(TABLES);
  await tx.run("INSERT INTO device (id, user_id) VALUES (?, ?)", [deviceId, userId]);
  await tx.run("INSERT INTO households (id, series, cursor) VALUES ('', ?, (SELECT '0' FROM sync_cursor))", [
    newUuid(),
  ]);
  await copyRows(tx);
  await tx.exec("INSERT INTO outbox (kind, key, pet_id, is_unchecked) SELECT kind, key, pet_id, 1 FROM records");
  await copyUnsent(tx, deviceId, inputs);
  await movePreferences(tx, userId, deviceId);
  await tx.exec("DROP TABLE old_records; DROP TABLE old_outbox; DROP TABLE sync_cursor");
}
