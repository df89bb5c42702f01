import type { StoreApi } from "zustand/vanilla";
import type { SqlDriver } from "@/platform/storage/sql-driver";
import { createDatabase, type Database } from "./database";
import { createEdits, type EditDependencies, type Edits } from "./edits";
import { createHouseholds, type Households } from "./households";
import { claimFor } from "./identity";
import { createInbox, type Inbox } from "./inbox";
import { migrate } from "./migrations";
import { createOutbox, type Outbox } from "./outbox";
import { loadPreferences, type Preferences } from "./preferences";
import { loadProfile, type ProfileFields } from "./profile";
import { createReads, type Reads } from "./reads";
import { createSharing, type SharedHouseholds } from "./sharing";

export interface StoreDependencies extends EditDependencies {
  driver: SqlDriver;
}

/** One account's data on this device. */
export interface Store
  extends
    Reads,
    Edits,
    Outbox,
    Inbox,
    Households,
    SharedHouseholds,
    Preferences,
    Pick<Database, "subscribe" | "close"> {
  userId: string;
  profile: StoreApi<ProfileFields>;
}

// In a browser each file operation can cross to another process, so the cost is in their number: large pages and
// memory for scratch work cut it several times over. With a write-ahead log, a commit is one flush to disk; the log
// is kept short because a start after an unclean close reads all of it.
const TUNING = `PRAGMA page_size = 32768; PRAGMA cache_size = -16000; PRAGMA temp_store = MEMORY;
  PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA wal_autocheckpoint = 100;`;

export async function createStore({ driver, ...dependencies }: StoreDependencies): Promise<Store> {
  const { userId, now, newUuid } = dependencies;
  const database = createDatabase(driver);
  try {
    await driver.exec(TUNING);
    await migrate(database, dependencies);
    await claimFor(database, userId, newUuid);
    const sharing = createSharing(database, now, newUuid);
    await sharing.endLapsedCare();
    return {
      ...sharing,
      ...createReads(database),
      ...createEdits(database, dependencies),
      ...createOutbox(database),
      ...createInbox(database, now),
      ...createHouseholds(database, newUuid),
      ...(await loadPreferences(database)),
      userId,
      profile: await loadProfile(database, userId),
      subscribe: database.subscribe,
      close: database.close,
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}
