import type { RecordKind } from "@senior-pet-care/core";
import { getTableColumns, sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { doseRecords, healthLogs, pets, reminders } from "../db/schema/records";
import { MAX_PETS, MAX_REMINDERS } from "../limits";

export type RecordTable = typeof pets | typeof reminders | typeof healthLogs | typeof doseRecords;

interface Storage {
  table: RecordTable;
  /** The primary key, by field name. */
  key: Record<string, PgColumn>;
  maxPerAccount?: number;
}

export const STORAGE: Record<RecordKind, Storage> = {
  pets: { table: pets, key: { id: pets.id }, maxPerAccount: MAX_PETS },
  reminders: { table: reminders, key: { id: reminders.id }, maxPerAccount: MAX_REMINDERS },
  logs: { table: healthLogs, key: { petId: healthLogs.petId, date: healthLogs.date } },
  doses: {
    table: doseRecords,
    key: { ownerId: doseRecords.ownerId, reminderId: doseRecords.reminderId, date: doseRecords.date },
  },
};

/** The columns that a device sees. */
export function recordColumns<Table extends RecordTable>(
  table: Table,
): Omit<Table["_"]["columns"], "ownerId" | "version" | "clampedStamps"> {
  const { ownerId, version, clampedStamps, ...columns } = getTableColumns(table);
  return columns;
}

/** An upsert's `set` that takes every column from the incoming row. */
export function excludedValues(table: RecordTable): Record<string, SQL> {
  return Object.fromEntries(
    Object.entries(getTableColumns(table)).map(([field, { name }]) => [field, sql`excluded.${sql.identifier(name)}`]),
  );
}
