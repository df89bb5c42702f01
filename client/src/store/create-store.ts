import type { SqlDriver } from "@/platform/sql-driver";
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

export async function createStore({ driver, ...dependencies }: StoreDependencies): Promise<Store> {
  const database = createDatabase(driver);
  try {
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
