import { cp, readFile, rm } from "node:fs/promises";
import { join } from "node:path";
import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { migrate } from "./migrate";
import { openPglite } from "./pglite";
import { users } from "./schema/accounts";
import { reference } from "./schema/constraints";
import { MIGRATIONS_DIR } from "../paths";
import { createDataDir } from "../testing/data-dir";
import {
  loadSchema,
  nextFileName,
  scriptBetween,
  SNAPSHOT_FILE,
  snapshotOf,
  writeMigration,
} from "../../scripts/schema-changes";

// Names count, since a generated migration drops constraints and indexes by name. Not-null is read from the column.
const DESCRIBE_TABLES = `
  select concat_ws(' ', table_name, column_name, udt_name, character_maximum_length, numeric_precision, collation_name,
      'nullable:', is_nullable, 'default:', column_default, identity_generation, generation_expression) as line
    from information_schema.columns where table_schema = 'public' and table_name <> 'migrations'
  union all select concat_ws(' ', conrelid::regclass, conname, pg_get_constraintdef(oid))
    from pg_constraint where connamespace = 'public'::regnamespace and contype <> 'n' and conname <> 'migrations_pkey'
  union all select indexdef from pg_indexes where schemaname = 'public' and tablename <> 'migrations'
  order by line`;

const EMPTY = "drop schema public cascade; create schema public";

let dataDir, driver, schema;

beforeAll(async () => {
  dataDir = await createDataDir();
  [driver, schema] = await Promise.all([openPglite(dataDir), loadSchema()]);
});
afterAll(async () => {
  await driver.close();
  await rm(dataDir, { recursive: true });
});

const run = (script) => driver.inScriptTransaction((run) => run(script));

async function tablesAfter(build) {
  await run(EMPTY);
  await build();
  return (await run(DESCRIBE_TABLES)).map(({ line }) => line);
}

const tablesMigrated = (folder) => tablesAfter(() => migrate(driver, folder));
const tablesDeclared = (tables) =>
  tablesAfter(async () => run(await scriptBetween(snapshotOf({}), snapshotOf(tables))));

describe("the schema", () => {
  it("has not changed since the last `npm run migration`", async () => {
    expect(JSON.parse(JSON.stringify(snapshotOf(schema)))).toEqual(JSON.parse(await readFile(SNAPSHOT_FILE, "utf8")));
  });

  it("declares exactly the columns, keys, checks and indexes that the migrations make", async () => {
    const migrated = await tablesMigrated(MIGRATIONS_DIR);

    expect(migrated).toContain("users users_email_key UNIQUE (email)");
    expect(await tablesDeclared(schema)).toEqual(migrated);
  });
});

describe("a generated migration", () => {
  it("brings the database to a changed schema, and is not written twice", async () => {
    const [folder, snapshotFile] = [join(dataDir, "migrations"), join(dataDir, "snapshot.json")];
    await cp(MIGRATIONS_DIR, folder, { recursive: true });
    await cp(SNAPSHOT_FILE, snapshotFile);
    const passports = pgTable("passports", { userId: uuid("user_id").notNull(), number: text("number") }, (table) => [
      reference(table.userId, users.id).onDelete("cascade"),
      index("passports_by_number").on(table.number),
    ]);
    const changed = { ...schema, passports };

    await writeMigration({ name: "passports", schema: changed, folder, snapshotFile });
    await writeMigration({ name: "nothing", schema: changed, folder, snapshotFile });

    const migrated = await tablesMigrated(folder);
    expect(migrated).toContainEqual(expect.stringContaining("passports_by_number"));
    expect(migrated).toEqual(await tablesDeclared(changed));
  });

  it.each([
    ["2027-03-02", "20270302_01_next.sql"],
    ["2027-01-06", "20270106_10_next.sql"],
    ["2026-12-31", "20270106_10_next.sql"],
  ])("written on %s sorts last, as %s", (today, expected) => {
    const existing = ["20270106_09_carers.sql", "20270106_04a_records.sql", "notes.txt"];
    expect(nextFileName(existing, "next", new Date(today))).toBe(expected);
  });
});
