import type { RecordKind } from "@senior-pet-care/core";
import { Semaphore } from "async-mutex";
import { createListeners } from "@/lib/listeners";
import type { SqlDriver } from "@/platform/storage/sql-driver";

/** What a write can touch: a kind of record, the outbox and cursor of `sync`, or who shares the `households`. */
export type Topic = RecordKind | "sync" | "households";

export interface StoreChange {
  topics: ReadonlySet<Topic>;
  /** "device" for the user's own edits, "server" for what sync brought. */
  origin: "device" | "server";
}

export type Sql = Pick<SqlDriver, "exec" | "run" | "all">;

export interface Transaction extends Sql {
  /** Names what has changed; subscribers hear of it after the commit. */
  touch(...topics: Topic[]): void;
}

export interface Database {
  read<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
  write<Result>(work: (tx: Transaction) => Promise<Result>, origin?: StoreChange["origin"]): Promise<Result>;
  subscribe(listener: (change: StoreChange) => void): () => void;
  close(): Promise<void>;
}

const MAX_READERS = 32;

/**
 * A write has the connection to itself, since expo-sqlite lets a transaction absorb any query that overlaps it. Reads
 * share it: each takes three trips to SQLite's thread, and a screen's reads should make those trips together.
 */
export function createDatabase(driver: SqlDriver): Database {
  const turn = new Semaphore(MAX_READERS);
  const changes = createListeners<StoreChange>();

  async function transact<Result>(work: () => Promise<Result>): Promise<Result> {
    await driver.exec("BEGIN");
    try {
      const result = await work();
      await driver.exec("COMMIT");
      return result;
    } catch (error) {
      // On a full disk SQLite has rolled back already, and the complaint about doing it twice would hide the cause.
      await Promise.allSettled([driver.exec("ROLLBACK")]);
      throw error;
    }
  }

  return {
    read: (work) => turn.runExclusive(() => work(driver)),
    async write(work, origin = "device") {
      const topics = new Set<Topic>();
      const touch = (...touched: Topic[]): void => touched.forEach((topic) => topics.add(topic));
      const result = await turn.runExclusive(() => transact(() => work({ ...driver, touch })), MAX_READERS);
      if (topics.size > 0) changes.tell({ topics, origin });
      return result;
    },
    subscribe: changes.add,
    close: () => turn.runExclusive(() => driver.close(), MAX_READERS),
  };
}
