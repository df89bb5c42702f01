import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import pg from "pg";
import { OperatorError } from "../operator-error";
import { MIGRATIONS_DIR } from "../paths";
import { DATA_STEPS } from "./data-steps";
import type { Driver, ScriptRunner } from "./driver";
import { sqlStateOf } from "./errors";

const NO_PRIVILEGE = "42501";

/** While a table of this name exists, a restore has not taken its last steps, and nothing else may use the database. */
export const UNFINISHED_RESTORE = "unfinished_restore";

export async function hasTable(run: ScriptRunner, name: string): Promise<boolean> {
  return (await run(`select 1 where to_regclass(${pg.escapeLiteral(name)}) is not null`)).length > 0;
}

/** In name order. Refuses a database that a newer release has migrated. */
export async function missingMigrations(run: ScriptRunner, folder: string = MIGRATIONS_DIR): Promise<string[]> {
  const names = (await readdir(folder)).filter((name) => name.endsWith(".sql")).sort();
  const rows = (await hasTable(run, "migrations")) ? await run("select name from migrations") : [];
  const applied = rows.map((row) => String(row.name));
  const unknown = applied.find((name) => !names.includes(name));
  if (unknown) throw new OperatorError(`A newer release has migrated this database (${unknown}). Run that release.`);
  return names.filter((name) => !applied.includes(name));
}

export async function refuseUnfinishedRestore(run: ScriptRunner): Promise<void> {
  if (await hasTable(run, UNFINISHED_RESTORE)) {
    throw new OperatorError("A restore into this database has not finished. Wait for it, or run `restore` again.");
  }
}

function explainPrivilege(error: unknown): never {
  if (sqlStateOf(error) !== NO_PRIVILEGE) throw error;
  throw new OperatorError(
    "The user in DATABASE_URL cannot make tables. As PostgreSQL's administrator, run: alter database NAME owner to USER",
  );
}

/** Applies the missing files, all or none. A process that starts at the same time waits its turn. */
export async function migrate(driver: Driver, folder: string = MIGRATIONS_DIR): Promise<void> {
  await driver.inScriptTransaction(async (run) => {
    await run("select pg_advisory_xact_lock(hashtext('senior-pet-care migrations'))");
    await run("create table if not exists migrations (name text primary key)").catch(explainPrivilege);
    for (const name of await missingMigrations(run, folder)) {
      await DATA_STEPS[name]?.(run);
      await run(await readFile(join(folder, name), "utf8"));
      await run(`insert into migrations values (${pg.escapeLiteral(name)})`);
    }
  });
}
