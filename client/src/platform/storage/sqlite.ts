import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteStatement } from "expo-sqlite";
import { Platform } from "react-native";
import type { SqlDriver, SqlValue } from "./sql-driver";

/** Only the async API is used, which on the web needs no cross-origin isolation. */
export async function openSqlite(name: string): Promise<SqlDriver> {
  const database = await openDatabaseAsync(name);
  // A browser has no shared memory for a write-ahead log, which SQLite does without if it need not share the file.
  if (Platform.OS === "web") await database.execAsync("PRAGMA locking_mode = EXCLUSIVE");

  // Preparing and finalizing are a trip to SQLite's thread each, so statements are kept. Each serves one query at a time.
  const idle = new Map<string, SQLiteStatement[]>();
  async function withStatement<Result>(
    sql: string,
    work: (statement: SQLiteStatement) => Promise<Result>,
  ): Promise<Result> {
    const statement = idle.get(sql)?.pop() ?? (await database.prepareAsync(sql));
    try {
      const result = await work(statement);
      idle.set(sql, [...(idle.get(sql) ?? []), statement]);
      return result;
    } catch (error) {
      // Finalizing a statement that failed reports the same failure again.
      await Promise.allSettled([statement.finalizeAsync()]);
      throw error;
    }
  }

  async function close(): Promise<void> {
    const statements = [...idle.values()].flat();
    idle.clear();
    await Promise.all(statements.map((statement) => statement.finalizeAsync()));
    await database.closeAsync();
  }

  return {
    exec: (sql) => database.execAsync(sql),
    run: (sql, params) => withStatement(sql, async (statement) => (await statement.executeAsync(params)).changes),
    all: <Row>(sql: string, params: SqlValue[]) =>
      withStatement(sql, async (statement) => (await statement.executeAsync<Row>(params)).getAllAsync()),
    close,
    async destroy() {
      await close();
      await deleteDatabaseAsync(name);
    },
  };
}
