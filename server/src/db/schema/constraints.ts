// Constraints under the names that PostgreSQL gives them, which the early migrations relied on. Drizzle's own differ.
import { getTableName, sql, type SQL } from "drizzle-orm";
import {
  check,
  foreignKey,
  primaryKey,
  type CheckBuilder,
  type ForeignKeyBuilder,
  type PgColumn,
  type PrimaryKeyBuilder,
} from "drizzle-orm/pg-core";
import pg from "pg";

function nameOf(column: PgColumn, suffix: string): string {
  return `${getTableName(column.table)}_${column.name}_${suffix}`;
}

export function keyOf(first: PgColumn, ...rest: PgColumn[]): PrimaryKeyBuilder {
  return primaryKey({ name: `${getTableName(first.table)}_pkey`, columns: [first, ...rest] });
}

export function reference(column: PgColumn, target: PgColumn): ForeignKeyBuilder {
  return foreignKey({ name: nameOf(column, "fkey"), columns: [column], foreignColumns: [target] });
}

/** Drizzle's `inArray` makes parameters, which a constraint cannot have. */
export function isAmong(column: PgColumn, values: readonly string[]): SQL {
  return sql`${column} in (${sql.raw(values.map(pg.escapeLiteral).join(", "))})`;
}

/** Has the database, too, refuse a value outside the list. */
export function enumCheck(column: PgColumn, values: readonly string[]): CheckBuilder {
  return check(nameOf(column, "check"), isAmong(column, values));
}
