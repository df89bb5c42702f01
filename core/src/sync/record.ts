import type { z } from "zod";
import type { Edit, Revision } from "../schemas/edits";
import { fieldsOf, parseField } from "./fields";
import { entryOf, type RecordKind, type RowOf } from "./kinds";

/** Where a record is. */
export interface RecordAddress<Kind extends RecordKind = RecordKind> {
  kind: Kind;
  key: string;
  /** The pet that it is, or belongs to. */
  petId: string | null;
}

/** A record as it is stored and sent: the edits that still matter, oldest first. Null after a final deletion. */
export interface StoredRecord<Kind extends RecordKind = RecordKind> extends RecordAddress<Kind> {
  edits: Edit[] | null;
}

/** Checks the fields that identify a row, and throws a refusal that names a bad one. */
export function addressOf<Kind extends RecordKind>(kind: Kind, row: object): RecordAddress<Kind> {
  const { schema, key, parent } = entryOf(kind);
  const checked = (name: string): string =>
    parseField(name, schema.shape[name] as z.ZodType, (row as Record<string, unknown>)[name]) as string;
  const joined = key.map(checked).join("/");
  return { kind, key: joined, petId: kind === "pets" ? joined : parent === "pets" ? checked("petId") : null };
}

/** The first and last key that one pet's records of these days can have. */
export function keyRange(petId: string, { from, to }: { from: string; to: string }): [string, string] {
  return [`${petId}/${from}`, `${petId}/${to}~`];
}

export function keyFields({ kind, key, petId }: RecordAddress): Record<string, unknown> {
  const entry = entryOf(kind);
  const parts = key.split("/");
  const fields: Record<string, unknown> = entry.parent === "pets" ? { petId } : {};
  entry.key.forEach((name, index) => (fields[name] = parts[index]));
  return fields;
}

/** What the edits hold for a field, oldest first. */
export function storedValues(edits: readonly Edit[], field: string): unknown[] {
  const values: unknown[] = [];
  for (const edit of edits) if (field in edit.values) values.push(edit.values[field]);
  return values;
}

function revisionsOf(edits: readonly Edit[], field: string): Revision<unknown>[] {
  return edits
    .filter(({ values }) => field in values)
    .map(({ values, at, by, replaced = [] }) => ({
      value: values[field],
      at: new Date(at).toISOString(),
      by,
      replaced: replaced.includes(field),
    }));
}

/** The record as people see it. Null if it is deleted, which a missing required field also means. */
export function rowOf<Kind extends RecordKind>(record: StoredRecord<Kind>): RowOf<Kind> | null {
  const edits = record.edits ?? [];
  const last = edits.at(-1);
  if (last === undefined) return null;
  const row = keyFields(record);
  for (const { name, rule, fallback } of fieldsOf(record.kind).values()) {
    const values = storedValues(edits, name);
    row[name] = values.length > 0 ? rule.read(values) : fallback;
    if (row[name] === undefined) return null;
    if (rule.keepsHistory) row.history = { ...(row.history as object), [name]: revisionsOf(edits, name) };
  }
  row.updatedAt = new Date(last.at).toISOString();
  row.updatedBy = last.by;
  row.createdBy = (edits.find(({ values }) => Object.keys(values).length > 0) ?? last).by;
  return row as RowOf<Kind>;
}

export function rowsOf<Kind extends RecordKind>(records: readonly StoredRecord<Kind>[]): RowOf<Kind>[] {
  return records.map(rowOf).filter((row) => row !== null);
}
