import {
  DATED_KINDS,
  hasNews,
  mergeRecords,
  recordsOfHistory,
  rowOf,
  type PullPage,
  type PushReply,
  type RecordAddress,
  type StoredRecord,
} from "@senior-pet-care/core";
import type { Database, Transaction } from "./database";
import { addToOutbox, removeFromOutbox } from "./outbox";
import {
  editsText,
  findRecord,
  OWN_HOUSEHOLD,
  putRecord,
  removeBelongings,
  selectRecords,
  type HeldRecord,
} from "./stored-records";

/** Takes in what the server says. Each call stores a reply with its receipt, so an interrupted sync just resumes. */
export interface Inbox {
  applyPage(householdId: string, page: PullPage): Promise<void>;
  applyOutcomes(householdId: string, sent: StoredRecord[], reply: PushReply): Promise<void>;
}

// Many records go to SQLite as one parameter, because each call crosses to another thread.
const listOf = (records: RecordAddress[]): string => JSON.stringify(records.map(({ kind, key }) => [kind, key]));
const LISTED = "(kind, key) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))";
const nameOf = ({ kind, key }: RecordAddress): string => `${kind} ${key}`;

/** Joins the server's copy with the device's, and leaves the record queued only if the server still lacks something. */
async function mergeIn(tx: Transaction, held: HeldRecord, onServer: StoredRecord): Promise<void> {
  await putRecord(tx, { ...mergeRecords(onServer, held), household: held.household });
  if (!hasNews(held, onServer)) return removeFromOutbox(tx, held);
  const updated = await tx.run("UPDATE outbox SET server_edits = ?, is_unchecked = 0 WHERE kind = ? AND key = ?", [
    editsText(onServer),
    held.kind,
    held.key,
  ]);
  if (updated === 0) await addToOutbox(tx, { ...onServer, household: held.household });
}

async function takeRecords(tx: Transaction, household: string, arrived: StoredRecord[]): Promise<void> {
  if (arrived.length === 0) return;
  const deleted = await tx.all<{ key: string }>("SELECT key FROM records WHERE kind = 'pets' AND edits IS NULL", []);
  const deletedPets = new Set<string | null>(deleted.map(({ key }) => key));
  const records = arrived.filter(({ kind, petId }) => kind === "pets" || !deletedPets.has(petId));
  const added = await tx.run(
    `INSERT OR IGNORE INTO records (kind, key, pet_id, edits, household)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, ?2 FROM json_each(?1)`,
    [JSON.stringify(records.map(({ kind, key, petId, edits }) => [kind, key, petId, edits])), household],
  );
  if (added > 0) tx.touch(...new Set(records.map(({ kind }) => kind)));

  if (added < records.length) {
    const held = await selectRecords(tx, `records WHERE ${LISTED}`, [listOf(records)]);
    const heldByName = new Map(held.map((record) => [nameOf(record), record]));
    const same: StoredRecord[] = [];
    for (const record of records) {
      const own = heldByName.get(nameOf(record))!;
      if (editsText(own) === editsText(record)) same.push(record);
      else await mergeIn(tx, own, record);
    }
    await tx.run(`DELETE FROM outbox WHERE ${LISTED}`, [listOf(same)]);
  }
  // An earlier page, or this one, may have brought what belonged to a pet before the news that it is deleted.
  for (const { kind, key, edits } of records) if (kind === "pets" && edits === null) await removeBelongings(tx, key);
}

/**
 * Years of records pass straight to SQLite, and their kinds are not touched. A copy that the device holds already is the
 * server's own, unless it has been edited here: only then must they be read and merged.
 */
async function takeHistory(tx: Transaction, household: string, history: string): Promise<void> {
  const unsent = await tx.all("SELECT 1 FROM outbox WHERE household = ? AND pet_id IS NOT NULL LIMIT 1", [household]);
  if (unsent.length > 0) return takeRecords(tx, household, recordsOfHistory(history));
  await tx.run(
    `INSERT OR IGNORE INTO records (kind, key, pet_id, edits, household)
     SELECT substr(key, 1, instr(key, '/') - 1), substr(key, instr(key, '/') + 1), substr(key, instr(key, '/') + 1, 36),
       value, ?2 FROM json_each(?1)`,
    [history, household],
  );
}

async function setAside(tx: Transaction, sent: StoredRecord, message: string): Promise<void> {
  const held = await findRecord(tx, sent);
  // An edit made while the request was under way may have cured it.
  if (!held || editsText(held) !== editsText(sent)) return;
  // A refused deletion holds nothing to show or to keep.
  if (rowOf(held) === null) return removeFromOutbox(tx, held);
  await tx.run("UPDATE outbox SET refusal = ?, is_unchecked = 0 WHERE kind = ? AND key = ?", [
    message,
    held.kind,
    held.key,
  ]);
}

export function createInbox({ write }: Database, now: () => number): Inbox {
  /** A household that the user has left since the request was made stays gone. */
  function inHousehold(householdId: string, receipt: number, work: (tx: Transaction) => Promise<void>): Promise<void> {
    return write(async (tx) => {
      const found = await tx.run("UPDATE households SET receipt = max(receipt, ?) WHERE id = ?", [
        receipt,
        householdId,
      ]);
      if (found > 0) await work(tx);
      tx.touch("sync");
    }, "server");
  }

  // Screens and alerts read again after each change, which would take longer than a long history itself does. So they
  // hear of it once, with its last page.
  const withUnannouncedHistory = new Set<string>();

  return {
    applyPage: (householdId, { records, history, receipt, cursor, more }) =>
      inHousehold(householdId, receipt, async (tx) => {
        if (history) await takeHistory(tx, householdId, history);
        await takeRecords(tx, householdId, records);
        if (history) withUnannouncedHistory.add(householdId);
        if (!more && withUnannouncedHistory.delete(householdId)) tx.touch(...DATED_KINDS);
        // After a restore, a carer's change can be refused until its pet, or someone else's edit in it, is back.
        if (householdId !== OWN_HOUSEHOLD && records.length > 0) {
          await tx.run("UPDATE outbox SET refusal = NULL WHERE household = ?", [householdId]);
        }
        await tx.run("UPDATE households SET cursor = ?, checked_at = coalesce(?, checked_at) WHERE id = ?", [
          cursor,
          more ? null : now(),
          householdId,
        ]);
        // What no page has matched by the end is what the server lacks.
        if (!more)
          await tx.run("UPDATE outbox SET is_unchecked = 0 WHERE household = ? AND is_unchecked", [householdId]);
      }),
    applyOutcomes: (householdId, sent, { outcomes, receipt, from, to }) =>
      inHousehold(householdId, receipt, async (tx) => {
        const saved = new Map<string, StoredRecord>();
        for (const [index, outcome] of outcomes.entries()) {
          if ("record" in outcome) saved.set(nameOf(outcome.record), outcome.record);
          else await setAside(tx, sent[index]!, outcome.refusal.message);
        }
        await takeRecords(tx, householdId, [...saved.values()]);
        await tx.run("UPDATE households SET cursor = ? WHERE id = ? AND cursor = ?", [to, householdId, from]);
      }),
  };
}
