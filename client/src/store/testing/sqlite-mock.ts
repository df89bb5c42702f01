import type { SqlDriver } from "@/platform/storage/sql-driver";
import { openNodeDriver } from "./node-driver";

/** Stands in for `@/platform/sqlite` under jest. */
export async function openSqlite(): Promise<SqlDriver> {
  return openNodeDriver();
}
