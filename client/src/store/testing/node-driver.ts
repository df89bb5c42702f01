import { rmSync } from "node:fs";
import sqlite from "node-sqlite3-wasm";
import type { SqlDriver } from "@/platform/storage/sql-driver";

/** Real SQLite for Node. Without a path it lives in memory. */
export function openNodeDriver(path?: string): SqlDriver {
  const database = new sqlite.Database(path);
  return {
    exec: async (sql) => database.exec(sql),
    run: async (sql, params) => database.run(sql, params).changes,
    all: async <Row>(sql: string, params: (string | number | null)[]) => database.all(sql, params) as Row[],
    close: async () => database.close(),
    async destroy() {
      database.close();
      if (path) rmSync(path);
    },
  };
}
