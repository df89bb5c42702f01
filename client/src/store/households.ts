import { FIRST_CURSOR } from "@senior-pet-care/core";
import type { Database, Transaction } from "./database";

/** How far this device has synced one owner's records. */
export interface SyncPosition {
  id: string;
  /** See `series` and `receipt` in the sync protocol. */
  series: string;
  receipt: number;
  /** Null until the first page has arrived. */
  cursor: string | null;
  /** When this device last knew that it had all the server's changes, by its own clock. */
  checkedAtMs: number | null;
}

export interface Households {
  /** The user's own comes first. */
  households(): Promise<SyncPosition[]>;
  /** For a server that has gone back: compares every record with the server's, and sends those that it lacks. */
  compareAgain(householdId: string): Promise<void>;
}

export async function compareAgain(tx: Transaction, householdId: string, series: string): Promise<void> {
  await tx.run("UPDATE households SET series = ?, receipt = 0, cursor = ? WHERE id = ?", [
    series,
    FIRST_CURSOR,
    householdId,
  ]);
  await tx.run("UPDATE outbox SET server_edits = NULL WHERE household = ?", [householdId]);
  await tx.run(
    `INSERT INTO outbox (kind, key, pet_id, household, is_unchecked)
     SELECT kind, key, pet_id, household, 1 FROM records WHERE household = ? ON CONFLICT DO NOTHING`,
    [householdId],
  );
  tx.touch("sync");
}

export function createHouseholds({ read, write }: Database, newUuid: () => string): Households {
  return {
    async households() {
      // Some drivers give only 32 bits of an integer, and a time is longer.
      const columns = "id, series, receipt, cursor, checked_at * 1.0 AS checkedAtMs";
      return read((sql) => sql.all<SyncPosition>(`SELECT ${columns} FROM households ORDER BY id`, []));
    },
    compareAgain: (householdId) => write((tx) => compareAgain(tx, householdId, newUuid()), "server"),
  };
}
