import { sql } from "drizzle-orm";
import type { Db } from "../db/driver";

/** Every row of every table, by table name, in a fixed order. */
export async function readAllTables(db: Db): Promise<Record<string, Record<string, unknown>[]>> {
  const tables = await db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  );
  const contents: Record<string, Record<string, unknown>[]> = {};
  for (const { name } of tables.rows) {
    const { rows } = await db.execute<{ row: string }>(
      sql`select to_jsonb(t)::text collate "C" as row from ${sql.identifier(name)} t order by 1`,
    );
    contents[name] = rows.map(({ row }) => JSON.parse(row));
  }
  return contents;
}
