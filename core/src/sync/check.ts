import { z } from "zod";
import { editSchema, type Edit } from "../schemas/edits";
import { Refusal } from "../schemas/errors";
import type { CalendarDate } from "../time/calendar";
import { fieldsOf, parseField } from "./fields";
import { entryOf, RECORD_KINDS, type RecordKind } from "./kinds";
import { addressOf, keyFields, rowOf, type StoredRecord } from "./record";

export const storedRecordSchema = z.object({
  kind: z.enum(RECORD_KINDS),
  key: z.string().max(200),
  petId: z.string().nullable(),
  edits: z.array(editSchema).min(1).max(10_000).nullable(),
});

function checkEdit(kind: RecordKind, edit: Edit): Edit {
  const fields = fieldsOf(kind);
  const unknown = [...Object.keys(edit.values), ...(edit.replaced ?? [])].find((name) => !fields.has(name));
  if (unknown !== undefined) throw new Refusal("invalid", "This record has a field that is not known", "edits");
  const values: Edit["values"] = {};
  for (const name in edit.values) values[name] = parseField(name, fields.get(name)!.storedSchema, edit.values[name]);
  return { ...edit, values };
}

/** Checks a record that came over the network, value by value. Throws a refusal that names the first bad field. */
export function parseRecord(input: unknown): StoredRecord {
  const record = parseField("records", storedRecordSchema, input) as StoredRecord;
  const { kind, key, edits } = record;
  if (edits === null && entryOf(kind).deletion !== "final") throw new Refusal("invalid", "This cannot be deleted");
  // A deletion need not say which pet its record belonged to.
  const isBare = edits === null && record.petId === null;
  const address = addressOf(kind, keyFields(isBare ? { kind, key, petId: key } : record));
  if (address.key !== key) throw new Refusal("invalid", "This record's key is not well formed", "key");
  return {
    kind,
    key,
    petId: isBare && kind !== "pets" ? null : address.petId,
    edits: edits && edits.map((edit) => checkEdit(kind, edit)),
  };
}

/** Throws if a record is not fit to keep as a whole, although each of its values is. */
export function checkRecord(record: StoredRecord, latestDate: CalendarDate): void {
  if (record.edits === null) return;
  const entry = entryOf(record.kind);
  const row = rowOf(record);
  if (row === null && entry.deletion !== "reversible") throw new Refusal("invalid", "This record is incomplete");
  const problem = row && entry.problem?.({ ...row }, latestDate);
  if (problem) throw new Refusal("invalid", problem.message, problem.field);
}

export function movedToAnotherPet(): Refusal {
  return new Refusal("invalid", "A reminder cannot move to another pet", "petId");
}
