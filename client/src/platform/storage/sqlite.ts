import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import { Platform } from "react-native";
import type { SqlDriver } from "./sql-driver";

/** Only the async API is used, which on the web needs no cross-origin isolation. */
export async function openSqlite(name: string): Promise<SqlDriver> {
  const database = await openDatabaseAsync(name);
  // A browser has no shared memory for a write-ahead log, which SQLite does without if it need not share the file.
  if (Platform.OS === "web") await database.execAsync("PRAGMA locking_mode = EXCLUSIVE");
  return {
    exec: (sql) => database.execAsync(sql),
    run: async (sql, params) => (await database.runAsync(sql, params)).changes,
    all: (sql, params) => database.getAllAsync(sql, params),
    close: () => database.closeAsync(),
    async destroy() {
      await database.closeAsync();
      await deleteDatabaseAsync(name);
    },
  };
}
