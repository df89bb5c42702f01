import type { SqlDriver } from "@/platform/storage/sql-driver";
import { createDatabase, type Database } from "./database";
import { createEdits, type EditDependencies, type Edits } from "./edits";
import { createInbox, type Inbox } from "./inbox";
import { migrate } from "./migrations";
import { createOutbox, type Outbox } from "./outbox";
import { loadPreferences, type Preferences } from "./preferences";
import { createReads, type Reads } from "./reads";

export interface StoreDependencies extends EditDependencies {
  driver: SqlDriver;
}

/** One account's data on this device. */
export type Store = Reads & Edits & Outbox & Inbox & Preferences & Pick<Database, "subscribe" | "close">;

// In a browser each file operation can cross to another process, so the cost is in their number: large pages and
// memory for scratch work cut it several times over. With a write-ahead log, a commit is one flush to disk; the log
// is kept short because a start after an unclean close reads all of it.
const TUNING = `PRAGMA page_size = 32768; PRAGMA cache_size = -16000; PRAGMA temp_store = MEMORY;
  PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA wal_autocheckpoint = 100;`;

export async function createStore({ driver, ...dependencies }: StoreDependencies): Promise<Store> {
  const database = createDatabase(driver);
  try {
    await driver.exec(TUNING);
    await migrate(database);
  } catch (error) {
    await database.close();
    throw error;
  }
  return {
    ...createReads(database),
    ...createEdits(database, dependencies),
    ...createOutbox(database),
    ...createInbox(database),
    ...(await loadPreferences(database)),
    subscribe: database.subscribe,
    close: database.close,
  };
}
