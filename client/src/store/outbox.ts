import {
  MAX_CHANGES_PER_PUSH,
  RECORD_KINDS,
  type AnyRow,
  type Change,
  type ChangeOutcome,
  type DeletableKind,
  type RecordKind,
} from "@senior-pet-care/core";
import type { Database, Sql, Transaction } from "./database";
import { putRow, removeRow } from "./rows";

// At four bytes a character, a request stays under the megabyte that servers and proxies commonly allow.
const MAX_BATCH_CHARACTERS = 200_000;
// Twice the age of the oldest backup that an operator may keep, since a change made offline arrives after its stamp.
const RECENT_DAYS = 60;
const STAMP_DAY = "julianday(body ->> 'updatedAt')";

export interface QueuedChange {
  changeId: string;
  key: string;
  petId: string;
  change: Change;
}

export interface RefusedChange {
  changeId: string;
  kind: RecordKind;
  row: AnyRow;
  /** The server's reason, fit to show. */
  message: string;
}

export interface Outbox {
  /** Changes that the server does not have: those waiting, and those it refused. */
  unsentCount(): Promise<number>;
  /** The next changes to send, pets first. */
  nextBatch(): Promise<QueuedChange[]>;
  /** Takes the server's answers to a batch, in the same order. */
  settle(batch: QueuedChange[], outcomes: ChangeOutcome[]): Promise<void>;
  refusedChanges(): Promise<RefusedChange[]>;
  /** Queues every refused change again, since one may have been refused only for the want of another. */
  retryRefused(): Promise<void>;
  /** Returns the record to what the server has, which may be nothing. */
  discardRefused(changeId: string): Promise<void>;
  /** Queues whatever a server that was restored from a backup may lack. Where it has the row, nothing changes. */
  queueRecentAgain(): Promise<void>;
}

interface Entry {
  kind: RecordKind;
  key: string;
  petId: string;
  changeId: string;
  body: string | null;
  serverBody: string | null;
  refusal: string | null;
}

const SEND_ORDER = `CASE kind ${RECORD_KINDS.map((kind, rank) => `WHEN '${kind}' THEN ${rank}`).join(" ")} END`;

function selectEntries(sql: Sql, clause: string, params: string[] = []): Promise<Entry[]> {
  return sql.all(
    `SELECT kind, key, outbox.pet_id AS petId, change_id AS changeId, body, server_body AS serverBody, refusal
     FROM outbox LEFT JOIN records USING (kind, key) ${clause}`,
    params,
  );
}

function changeOf({ kind, key, body }: Entry): Change {
  return body === null
    ? { action: "delete", kind: kind as DeletableKind, id: key }
    : { action: "save", kind, row: JSON.parse(body) };
}

async function settleOne(tx: Transaction, sent: QueuedChange, outcome: ChangeOutcome): Promise<void> {
  const { changeId, key, petId, change } = sent;
  if (outcome.result === "deleted") return removeRow(tx, outcome.tombstone.kind, outcome.tombstone.id);
  if (outcome.result === "refused") {
    await tx.run("UPDATE outbox SET refusal = ? WHERE change_id = ?", [outcome.refusal.message, changeId]);
    return;
  }
  const body = JSON.stringify(outcome.row);
  const isLatestEdit = (await tx.run("DELETE FROM outbox WHERE change_id = ?", [changeId])) > 0;
  if (isLatestEdit) await putRow(tx, change.kind, key, petId, body);
  else await tx.run("UPDATE outbox SET server_body = ? WHERE kind = ? AND key = ?", [body, change.kind, key]);
}

export function createOutbox({ read, write }: Database): Outbox {
  return {
    async unsentCount() {
      const [row] = await read((sql) => sql.all<{ count: number }>("SELECT count(*) AS count FROM outbox", []));
      return row?.count ?? 0;
    },
    async nextBatch() {
      const entries = await read((sql) =>
        selectEntries(sql, `WHERE refusal IS NULL ORDER BY ${SEND_ORDER}, outbox.rowid LIMIT ${MAX_CHANGES_PER_PUSH}`),
      );
      let characters = 0;
      return entries
        .filter((entry, index) => (characters += entry.body?.length ?? 0) <= MAX_BATCH_CHARACTERS || index === 0)
        .map((entry) => ({ changeId: entry.changeId, key: entry.key, petId: entry.petId, change: changeOf(entry) }));
    },
    settle: (batch, outcomes) =>
      write(async (tx) => {
        for (const [index, sent] of batch.entries()) {
          const outcome = outcomes[index];
          if (outcome === undefined) throw new Error("The server left a change unanswered");
          await settleOne(tx, sent, outcome);
        }
        tx.touch("sync");
      }, "server"),
    async refusedChanges() {
      const entries = await read((sql) => selectEntries(sql, `WHERE refusal IS NOT NULL ORDER BY ${SEND_ORDER}, key`));
      return entries.flatMap(({ changeId, kind, body, refusal }) =>
        body === null || refusal === null ? [] : { changeId, kind, row: JSON.parse(body) as AnyRow, message: refusal },
      );
    },
    retryRefused: () =>
      write(async (tx) => {
        await tx.run("UPDATE outbox SET refusal = NULL", []);
        tx.touch("sync");
      }),
    queueRecentAgain: () =>
      write(async (tx) => {
        const queued = await tx.run(
          `INSERT INTO outbox (kind, key, pet_id, change_id, server_body)
           SELECT kind, key, pet_id, hex(randomblob(16)), body FROM records
           WHERE kind IN ('pets', 'reminders') OR ${STAMP_DAY} >= (SELECT max(${STAMP_DAY}) - ${RECENT_DAYS} FROM records)
           ON CONFLICT DO NOTHING`,
          [],
        );
        if (queued > 0) tx.touch("sync");
      }),
    discardRefused: (changeId) =>
      write(async (tx) => {
        const [entry] = await selectEntries(tx, "WHERE change_id = ? AND refusal IS NOT NULL", [changeId]);
        if (entry === undefined) return;
        if (entry.serverBody === null) return removeRow(tx, entry.kind, entry.key);
        await putRow(tx, entry.kind, entry.key, entry.petId, entry.serverBody);
        await tx.run("DELETE FROM outbox WHERE change_id = ?", [changeId]);
        tx.touch("sync");
      }),
  };
}
