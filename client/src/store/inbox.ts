import {
  firstRecentDays,
  hasNews,
  mergeRecords,
  rowOf,
  type PullPage,
  type PushReply,
  type RecordAddress,
  type RecordKind,
  type StoredRecord,
} from "@senior-pet-care/core";
import type { Database, Transaction } from "./database";
import { dequeue, enqueue } from "./outbox";
import { pack, UNPACKED } from "./packed-records";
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

const nameOf = ({ kind, key }: RecordAddress): string => `${kind} ${key}`;

/** Joins the server's copy with the device's. The record stays in the outbox only if the server lacks something. */
async function mergeIn(tx: Transaction, held: HeldRecord, onServer: StoredRecord): Promise<void> {
  await putRecord(tx, { ...mergeRecords(onServer, held), household: held.household });
  if (!hasNews(held, onServer)) return dequeue(tx, held);
  const updated = await tx.run("UPDATE outbox SET server_edits = ?, is_unchecked = 0 WHERE kind = ? AND key = ?", [
    editsText(onServer),
    held.kind,
    held.key,
  ]);
  if (updated === 0) await enqueue(tx, { ...onServer, household: held.household });
}

/** Says whether any of the records was new to this device. It leaves announcing those to the caller. */
async function addOrMerge(tx: Transaction, household: string, records: StoredRecord[]): Promise<boolean> {
  if (records.length === 0) return false;
  const packed = pack(records);
  const added = await tx.run(
    `INSERT OR IGNORE INTO records (kind, key, pet_id, edits, household) SELECT *, ?2 FROM (${UNPACKED})`,
    [packed, household],
  );
  if (added < records.length) {
    const arrived = new Map(records.map((record) => [nameOf(record), record]));
    const differing = await selectRecords(
      tx,
      `(${UNPACKED}) AS arrived CROSS JOIN records USING (kind, key) WHERE records.edits IS NOT arrived.edits`,
      [packed],
    );
    await tx.run(
      `DELETE FROM outbox WHERE (kind, key) IN (
         SELECT kind, key FROM (${UNPACKED}) AS arrived CROSS JOIN records USING (kind, key)
         WHERE records.edits IS arrived.edits)`,
      [packed],
    );
    for (const held of differing) await mergeIn(tx, held, arrived.get(nameOf(held))!);
  }
  return added > 0;
}

async function dropThoseOfDeletedPets(tx: Transaction, records: StoredRecord[]): Promise<StoredRecord[]> {
  const deleted = await tx.all<{ key: string }>("SELECT key FROM records WHERE kind = 'pets' AND edits IS NULL", []);
  const deletedPets = new Set<string | null>(deleted.map(({ key }) => key));
  return records.filter(({ kind, petId }) => kind === "pets" || !deletedPets.has(petId));
}

async function setAside(tx: Transaction, sent: StoredRecord, message: string): Promise<void> {
  const held = await findRecord(tx, sent);
  // An edit made while the request was under way may have cured it.
  if (!held || editsText(held) !== editsText(sent)) return;
  // A refused deletion holds nothing to show or to keep.
  if (rowOf(held) === null) return dequeue(tx, held);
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
  // hear of its old days once, with its last page.
  const unannounced = new Set<RecordKind>();

  async function takeRecords(tx: Transaction, household: string, arrived: StoredRecord[], more = false): Promise<void> {
    const records = arrived.length > 0 ? await dropThoseOfDeletedPets(tx, arrived) : [];
    const recentFrom = firstRecentDays(now());
    const isOld = ({ kind, key, petId }: StoredRecord): boolean =>
      recentFrom.has(kind) && key < `${petId}/${recentFrom.get(kind)}`;
    // A new device has the recent days already. Taken apart from them, the old ones need no comparing.
    const [old, recent] = [records.filter(isOld), records.filter((record) => !isOld(record))];
    if (await addOrMerge(tx, household, old)) for (const { kind } of old) unannounced.add(kind);
    if (await addOrMerge(tx, household, recent)) tx.touch(...new Set(recent.map(({ kind }) => kind)));
    if (!more) {
      tx.touch(...unannounced);
      unannounced.clear();
    }
    // An earlier page, or this one, may have brought what belonged to a pet before the news that it is deleted.
    for (const { kind, key, edits } of recent) if (kind === "pets" && edits === null) await removeBelongings(tx, key);
  }

  return {
    applyPage: (householdId, { records, receipt, cursor, more }) =>
      inHousehold(householdId, receipt, async (tx) => {
        await takeRecords(tx, householdId, records, more);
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
