// Many records go to SQLite as one parameter, because each call crosses to another thread.
import type { StoredRecord } from "@senior-pet-care/core";

const KIND_WIDTH = 20;
const ID_WIDTH = 36;

/**
 * A JSON object whose values are the edits, and whose names hold the kind, pet and key in columns of fixed width. With
 * those inside the values, SQLite would parse every record a second time, which doubles the time to store it.
 */
export function pack(records: StoredRecord[]): string {
  const members = records.map(({ kind, key, petId, edits }) => {
    const name = kind.padEnd(KIND_WIDTH) + (petId ?? "").padEnd(ID_WIDTH) + key;
    return `${JSON.stringify(name)}:${JSON.stringify(edits)}`;
  });
  return `{${members.join()}}`;
}

/** Selects `kind`, `key`, `pet_id` and `edits` from packed records, which must be the first parameter. */
export const UNPACKED = `SELECT rtrim(substr(key, 1, ${KIND_WIDTH})) AS kind, substr(key, ${KIND_WIDTH + ID_WIDTH + 1}) AS key,
  nullif(rtrim(substr(key, ${KIND_WIDTH + 1}, ${ID_WIDTH})), '') AS pet_id, value AS edits FROM json_each(?1)`;
