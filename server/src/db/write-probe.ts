import { sql } from "drizzle-orm";
import type { Db } from "./driver";

// An update could fit in a page that is already there. A temporary table is emptied at each commit, so this always has
// to ask the disk for 256 kB. It leaves no dead rows and writes nothing to the log.
const PROBE = `do $$ begin
  set local client_min_messages = warning;
  create temporary table if not exists write_probe (filler text) on commit delete rows;
  insert into write_probe select repeat('x', 1000) from generate_series(1, 256);
end $$`;

/** Throws if the database is down, read-only or out of space. */
export async function probeWrites(db: Db): Promise<void> {
  await db.execute(sql.raw(PROBE));
}
