import type { z } from "zod";
import { doseRecordSchema, healthLogSchema, petSchema, type RECORD_KINDS, reminderSchema } from "../schemas/records";
import type { CalendarDate } from "../time/calendar";

export const RECORD_SCHEMAS = {
  pets: petSchema,
  reminders: reminderSchema,
  logs: healthLogSchema,
  doses: doseRecordSchema,
};

export type RecordKind = (typeof RECORD_KINDS)[number];
export type RowOf<Kind extends RecordKind> = z.output<(typeof RECORD_SCHEMAS)[Kind]>;
export type AnyRow = RowOf<RecordKind>;

/** Logs and dose records go only with their pet. */
export type DeletableKind = "pets" | "reminders";

/** The date comes first, so a range of days is a range of keys. */
export function datedKey(date: CalendarDate, id: string): string {
  return `${date}/${id}`;
}

/** What makes two rows of a kind the same record: its id, (pet, date) for a log, (reminder, date) for a dose. */
export function recordKey(row: AnyRow): string {
  if ("reminderId" in row) return datedKey(row.date, row.reminderId);
  return "date" in row ? datedKey(row.date, row.petId) : row.id;
}

export function petIdOf(row: AnyRow): string {
  return "petId" in row ? row.petId : row.id;
}

/** An edit keeps the id and the creation time of the row that it replaces. */
export function withIdentityOf<Row extends AnyRow>(previous: AnyRow | null | undefined, edit: Row): Row {
  return {
    ...edit,
    ...(previous && "id" in previous && { id: previous.id }),
    ...(previous && "createdAt" in previous && { createdAt: previous.createdAt }),
  };
}
