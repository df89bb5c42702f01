import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import pg from "pg";
import { OperatorError } from "../operator-error";
import { MIGRATIONS_DIR } from "../paths";
import type { Driver } from "./driver";

/** Applies the missing files in name order, all or none. A process that starts at the same time waits its turn. */
export async function migrate(driver: Driver, folder: string = MIGRATIONS_DIR): Promise<void> {
  const names = (await readdir(folder)).filter((name) => name.endsWith(".sql")).sort();
  await driver.inScriptTransaction(async (run) => {
    await run("select pg_advisory_xact_lock(hashtext('senior-pet-care migrations'))");
    await run("create table if not exists migrations (name text primary key)");
    const applied = (await run("select name from migrations")).map((row) => String(row.name));

    const unknown = applied.find((name) => !names.includes(name));
    if (unknown) throw new OperatorError(`A newer release has migrated this database (${unknown}). Run that release.`);

    for (const name of names.filter((each) => !applied.includes(each))) {
      await run(await readFile(join(folder, name), "utf8"));
      await run(`insert into migrations values (${pg.escapeLiteral(name)})`);
    }
  });
}
