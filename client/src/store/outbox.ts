import {
  MAX_RECORDS_PER_PUSH,
  RECORD_KINDS,
  rowOf,
  type RecordAddress,
  type RecordKind,
  type RowOf,
  type StoredRecord,
} from "@senior-pet-care/core";
import type { Database, Transaction } from "./database";
import { renameDevice } from "./identity";
import {
  editsText,
  findRecord,
  parseEdits,
  putRecord,
  RECORD_COLUMNS,
  removeBelongings,
  selectRecords,
  type HeldRecord,
} from "./stored-records";

// At four bytes a character, a request stays under the megabyte that servers and proxies commonly allow.
const MAX_BATCH_CHARACTERS = 200_000;

export type UnsentRow = { [Kind in RecordKind]: RecordAddress<Kind> & { row: RowOf<Kind> } }[RecordKind];

/** `message` is the server's reason, fit to show. */
export type RefusedChange = UnsentRow & { message: string };

export interface Outbox {
  /** Records of which the server may lack something: those waiting, those it refused, and those not yet compared. */
  unsentCount(): Promise<number>;
  /** Of those, the ones that are known to be waiting. */
  waitingCount(): Promise<number>;
  /** A household's next records to send, pets first. */
  nextBatch(householdId: string): Promise<StoredRecord[]>;
  refusedChanges(): Promise<RefusedChange[]>;
  /** Lets every refused change be sent again, since one may have been refused only for the want of another. */
  retryRefused(): Promise<void>;
  /** Returns the record to what the server has, which may be nothing. */
  discardRefused(address: RecordAddress): Promise<void>;
}

export const UNSENT = "outbox CROSS JOIN records USING (kind, key)";
const SEND_ORDER = `CASE kind ${RECORD_KINDS.map((kind, rank) => `WHEN '${kind}' THEN ${rank}`).join(" ")} END`;

/** For a record that has just been edited. `previous` is what it was, which is the server's unless it was unsent. */
export async function addToOutbox(tx: Transaction, previous: HeldRecord): Promise<void> {
  const { kind, key, petId, household, edits } = previous;
  await tx.run(
    `INSERT INTO outbox (kind, key, pet_id, household, server_edits) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET refusal = NULL, is_unchecked = 0`,
    [kind, key, petId, household, edits?.length ? editsText(previous) : null],
  );
  // What was refused for the want of this pet gets another chance along with it.
  if (kind === "pets") await tx.run("UPDATE outbox SET refusal = NULL WHERE pet_id = ?", [petId]);
  tx.touch("sync");
}

export async function removeFromOutbox(tx: Transaction, { kind, key }: RecordAddress): Promise<void> {
  if ((await tx.run("DELETE FROM outbox WHERE kind = ? AND key = ?", [kind, key])) > 0) tx.touch("sync");
}

async function discardRefused(tx: Transaction, address: RecordAddress): Promise<void> {
  const { kind, key } = address;
  const [entry] = await tx.all<{ serverEdits: string | null }>(
    "SELECT server_edits AS serverEdits FROM outbox WHERE kind = ? AND key = ? AND refusal IS NOT NULL",
    [kind, key],
  );
  const held = await findRecord(tx, address);
  if (!entry || !held) return;
  await removeFromOutbox(tx, address);
  await renameDevice(tx);
  if (entry.serverEdits !== null) return putRecord(tx, { ...held, edits: parseEdits(entry.serverEdits) });
  await tx.run("DELETE FROM records WHERE kind = ? AND key = ?", [kind, key]);
  tx.touch(kind);
  if (kind === "pets") await removeBelongings(tx, key);
}

export function createOutbox({ read, write }: Database): Outbox {
  async function count(where: string): Promise<number> {
    const [row] = await read((sql) => sql.all<{ count: number }>(`SELECT count(*) AS count FROM outbox ${where}`, []));
    return row?.count ?? 0;
  }

  return {
    unsentCount: () => count(""),
    waitingCount: () => count("WHERE refusal IS NULL AND NOT is_unchecked"),
    async nextBatch(householdId) {
      // Years of history wait to be compared. Pets and reminders go at once, as new logs and doses may need them.
      const waiting = await read((sql) =>
        selectRecords(
          sql,
          `${UNSENT} WHERE outbox.household = ? AND refusal IS NULL AND NOT (is_unchecked AND instr(key, '/'))
           ORDER BY ${SEND_ORDER}, outbox.rowid LIMIT ${MAX_RECORDS_PER_PUSH}`,
          [householdId],
        ),
      );
      let characters = 0;
      return waiting
        .filter(
          (record, index) => (characters += editsText(record)?.length ?? 0) <= MAX_BATCH_CHARACTERS || index === 0,
        )
        .map(({ household, ...record }) => record);
    },
    async refusedChanges() {
      const refused = await read((sql) =>
        sql.all<RecordAddress & { edits: string | null; message: string }>(
          `SELECT ${RECORD_COLUMNS}, refusal AS message FROM ${UNSENT} WHERE refusal IS NOT NULL
           ORDER BY ${SEND_ORDER}, key`,
          [],
        ),
      );
      return refused.flatMap(({ kind, key, petId, edits, message }) => {
        const row = rowOf({ kind, key, petId, edits: parseEdits(edits) });
        return row ? ({ kind, key, petId, row, message } as RefusedChange) : [];
      });
    },
    retryRefused: () =>
      write(async (tx) => {
        await tx.run("UPDATE outbox SET refusal = NULL", []);
        tx.touch("sync");
      }),
    discardRefused: (address) => write((tx) => discardRefused(tx, address)),
  };
}
