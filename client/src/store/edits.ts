import {
  addressOf,
  alreadyDeleted,
  deleteRecord,
  editRecord,
  entryOf,
  movedToAnotherPet,
  rowOf,
  type Draft,
  type RecordAddress,
  type RecordKind,
  type RowOf,
  type StoredRecord,
} from "@senior-pet-care/core";
import type { Database, Transaction } from "./database";
import { deviceName } from "./identity";
import { addToOutbox } from "./outbox";
import { editsText, findRecord, OWN_HOUSEHOLD, putRecord, type HeldRecord } from "./stored-records";

/**
 * Saves the fields in which `after` differs from `before`, which is the row that the form opened on: null if there was
 * none, and left out to compare with the row as it is now. `editRecord` has the details. A new record gets its id here.
 */
type Save = <Kind extends RecordKind>(
  kind: Kind,
  after: Draft<Kind>,
  before?: Draft<Kind> | null,
) => Promise<RowOf<Kind>>;

export interface Editor {
  save: Save;
  /** `row` need only hold the key, and its pet. A pet takes all that belongs to it. */
  remove<Kind extends RecordKind>(kind: Kind, row: Draft<Kind>): Promise<void>;
}

/** Each call is one transaction that holds the records and their outbox entries. Bad input throws a `Refusal`. */
export interface Edits extends Editor {
  /** Keeps all that `work` saves and removes, or none of it. It must not call the store itself, which would wait. */
  saveAll<Result>(work: (editor: Editor) => Promise<Result>): Promise<Result>;
  /** The present is no earlier than this, so no edit is stamped earlier, however slow the device's clock is. */
  noteServerTime(nowMs: number): void;
}

export interface EditDependencies {
  userId: string;
  now: () => number;
  newUuid: () => string;
}

/** The record to edit, with no edits if it is new. */
async function openRecord<Kind extends RecordKind>(
  tx: Transaction,
  address: RecordAddress<Kind>,
): Promise<HeldRecord<Kind>> {
  const held = await findRecord(tx, address);
  if (held?.edits && held.petId !== address.petId) throw movedToAnotherPet();
  if (held) return held;
  if (entryOf(address.kind).parent === "account") return { ...address, household: OWN_HOUSEHOLD, edits: [] };
  const pet = await findRecord(tx, { kind: "pets", key: address.petId! });
  if (!pet?.edits) throw alreadyDeleted("pets");
  return { ...address, household: pet.household, edits: [] };
}

async function keep(tx: Transaction, held: HeldRecord, edited: StoredRecord): Promise<void> {
  if (editsText(edited) === editsText(held)) return;
  await putRecord(tx, { ...edited, household: held.household });
  await addToOutbox(tx, held);
}

export function createEdits({ write }: Database, { userId, now, newUuid }: EditDependencies): Edits {
  let serverMs = -Infinity;
  const editorIn = (tx: Transaction): Editor => ({
    async save(kind, draft, before) {
      const { id = kind === "profiles" ? userId : newUuid() } = draft as { id?: string };
      const after = { createdAt: new Date(now()).toISOString(), ...draft, id };
      const held = await openRecord(tx, addressOf(kind, after));
      // A reminder has no doses before the day that it was added, which on this device must be today.
      const isNewReminder = kind === "reminders" && held.edits?.length === 0;
      const nowMs = isNewReminder ? now() : Math.max(now(), serverMs);
      const edited = editRecord(held, { before, after }, { device: await deviceName(tx), userId, nowMs });
      await keep(tx, held, edited);
      return rowOf(edited)!;
    },
    async remove(kind, row) {
      const held = await findRecord(tx, addressOf(kind, row));
      if (held?.edits) await keep(tx, held, deleteRecord(held));
    },
  });

  const saveAll: Edits["saveAll"] = (work) => write((tx) => work(editorIn(tx)));
  return {
    saveAll,
    noteServerTime: (nowMs) => void (serverMs = nowMs),
    save: (kind, after, before) => saveAll(({ save }) => save(kind, after, before)),
    remove: (kind, row) => saveAll(({ remove }) => remove(kind, row)),
  };
}
