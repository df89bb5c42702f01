import {
  movedToAnotherPet,
  nextStamp,
  parseRow,
  petDeleted,
  petIdOf,
  recordKey,
  Refusal,
  withIdentityOf,
  type AnyRow,
  type DeletableKind,
  type DoseRecord,
  type HealthLog,
  type Pet,
  type RECORD_SCHEMAS,
  type RecordKind,
  type Reminder,
  type RowOf,
} from "@senior-pet-care/core";
import type { z } from "zod";
import type { Database, Transaction } from "./database";
import { findRow, putRow, removeRow } from "./rows";

/** The store sets the stamps, and the id of a new record. */
type Draft<Kind extends RecordKind> = Omit<z.input<(typeof RECORD_SCHEMAS)[Kind]>, "id" | "createdAt" | "updatedAt">;

export type PetDraft = Draft<"pets"> & { id?: string };
export type ReminderDraft = Draft<"reminders"> & { id?: string };
export type LogDraft = Draft<"logs">;
export type DoseDraft = Draft<"doses">;

/** Each call is one transaction that holds the rows and their queue entries. Bad input throws a `Refusal`. */
export interface Edits {
  savePet(draft: PetDraft): Promise<Pet>;
  saveReminder(draft: ReminderDraft): Promise<Reminder>;
  saveReminders(drafts: ReminderDraft[]): Promise<Reminder[]>;
  /** Replaces that pet's log of that date, together with the doses ticked on it. */
  saveLog(draft: LogDraft, doses?: DoseDraft[]): Promise<HealthLog>;
  saveDose(draft: DoseDraft): Promise<DoseRecord>;
  /** Takes the pet's logs, reminders and dose records too. */
  deletePet(id: string): Promise<void>;
  deleteReminder(id: string): Promise<void>;
}

export interface EditDependencies {
  now: () => number;
  newUuid: () => string;
  newLocalId: () => string;
}

async function checkSavable(tx: Transaction, kind: RecordKind, row: AnyRow, previous: AnyRow | null): Promise<void> {
  if (previous !== null) {
    if (petIdOf(previous) !== petIdOf(row)) throw movedToAnotherPet();
    return;
  }
  if (kind !== "pets" && (await findRow(tx, "pets", petIdOf(row))) === null) throw petDeleted();
  const deletes = await tx.all("SELECT 1 FROM outbox WHERE kind = ? AND key = ?", [kind, recordKey(row)]);
  if (deletes.length > 0) throw new Refusal("deleted", "This has been deleted");
}

export function createEdits({ write }: Database, { now, newUuid, newLocalId }: EditDependencies): Edits {
  /** A later edit replaces the record's entry. Its new change id keeps a reply to the earlier one from clearing it. */
  async function enqueue(tx: Transaction, kind: RecordKind, row: AnyRow, previous: AnyRow | null): Promise<void> {
    await tx.run(
      `INSERT INTO outbox (kind, key, pet_id, change_id, server_body) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (kind, key) DO UPDATE SET change_id = excluded.change_id, refusal = NULL`,
      [kind, recordKey(row), petIdOf(row), newLocalId(), previous && JSON.stringify(previous)],
    );
    // What was refused for the want of this pet gets another chance along with it.
    if (kind === "pets") await tx.run("UPDATE outbox SET refusal = NULL WHERE pet_id = ?", [petIdOf(row)]);
    tx.touch("sync");
  }

  async function save<Kind extends RecordKind>(
    tx: Transaction,
    kind: Kind,
    draft: Draft<Kind> & { id?: string },
  ): Promise<RowOf<Kind>> {
    const nowMs = now();
    const stamp = nextStamp(nowMs);
    const edit = parseRow(kind, { ...draft, id: draft.id ?? newUuid(), createdAt: stamp, updatedAt: stamp });
    const previous = await findRow(tx, kind, recordKey(edit));
    await checkSavable(tx, kind, edit, previous);
    const row = { ...withIdentityOf(previous, edit), updatedAt: nextStamp(nowMs, previous?.updatedAt) };
    await putRow(tx, kind, recordKey(row), petIdOf(row), JSON.stringify(row));
    await enqueue(tx, kind, row, previous);
    return row;
  }

  function remove(kind: DeletableKind, id: string): Promise<void> {
    return write(async (tx) => {
      const row = await findRow(tx, kind, id);
      if (row === null) return;
      await removeRow(tx, kind, id);
      await enqueue(tx, kind, row, null);
    });
  }

  return {
    savePet: (draft) => write((tx) => save(tx, "pets", draft)),
    saveReminder: (draft) => write((tx) => save(tx, "reminders", draft)),
    saveReminders: (drafts) =>
      write(async (tx) => {
        const saved: Reminder[] = [];
        for (const draft of drafts) saved.push(await save(tx, "reminders", draft));
        return saved;
      }),
    saveLog: (draft, doses = []) =>
      write(async (tx) => {
        for (const dose of doses) await save(tx, "doses", dose);
        return save(tx, "logs", draft);
      }),
    saveDose: (draft) => write((tx) => save(tx, "doses", draft)),
    deletePet: (id) => remove("pets", id),
    deleteReminder: (id) => remove("reminders", id),
  };
}
