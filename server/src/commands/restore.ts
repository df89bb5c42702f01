import { pipeline } from "node:stream/promises";
import { sql } from "drizzle-orm";
import { signOutEverywhere } from "../account/sign-ins";
import { type Config, loadCommandConfig } from "../config";
import { createContext } from "../context";
import type { Driver, ScriptRunner } from "../db/driver";
import { migrate, UNFINISHED_RESTORE } from "../db/migrate";
import { LISTENER_NAME, openPostgres } from "../db/postgres";
import { OperatorError } from "../operator-error";
import { copyToLog, ownLogPath, replayAfterRestore } from "../revocations/replay";
import type { Command } from "./command";
import { requirePostgres, SILENT_LOG } from "./database";
import { countDumpedRows, countStoredRows, describeRows, requireSameRows, startTool } from "./postgres-tools";

const DROP_EVERYTHING = `do $$ declare item record; begin
  for item in
    select object.type, object.identity from pg_depend, pg_identify_object(classid, objid, 0) object
    where refclassid = 'pg_namespace'::regclass and refobjid = current_schema::regnamespace
      and object.type in ('table', 'view', 'sequence', 'function', 'type')
      and not exists (select from pg_depend member where member.objid = pg_depend.objid and member.deptype = 'e')
    order by object.type <> 'table'
  loop
    execute format('drop %s if exists %s cascade', item.type, item.identity);
  end loop;
end $$;`;

/** Gives whether the database holds a revocation table, whose entries are worth saving before it goes. */
async function requireReplaceable(run: ScriptRunner, mayReplace: boolean): Promise<boolean> {
  // Every server holds one connection that listens.
  const servers = await run(`select 1 from pg_stat_activity where datname = current_database()
    and application_name = '${LISTENER_NAME}'`);
  if (servers.length > 0) throw new OperatorError("A server is using the database. Stop every server first.");

  const counts = await countStoredRows(run);
  if (counts.size > 0 && !counts.has("migrations")) {
    throw new OperatorError("The database in DATABASE_URL holds another program's tables. Use an empty one.");
  }
  if (counts.has(UNFINISHED_RESTORE)) return false;
  if (counts.get("users") && !mayReplace) {
    throw new OperatorError(
      `The database in DATABASE_URL is in use (${describeRows(counts)}). To discard what it holds, add --replace.`,
    );
  }
  return counts.has("revocations");
}

/** One transaction, whose COMMIT is sent only if the whole dump was read. After any failure the database is as it was. */
async function load(url: string, file: string): Promise<void> {
  const psql = startTool("psql", ["--no-psqlrc", "--quiet", "--set=ON_ERROR_STOP=1"], url);
  const dump = startTool("pg_restore", ["--no-owner", "--no-privileges", "--no-comments", "--file=-", "--", file]);
  psql.output.resume();

  async function* script(): AsyncGenerator<string | Buffer> {
    yield `begin; set client_min_messages = error; ${DROP_EVERYTHING} create table ${UNFINISHED_RESTORE} ();\n`;
    yield* dump.output;
    await dump.finished;
    yield "commit;\n";
  }
  const sent = pipeline(script, psql.input).finally(() => dump.output.destroy());
  // When psql stops, the other two fail only for want of a reader, so its reason comes first.
  for (const step of await Promise.allSettled([psql.finished, dump.finished, sent])) {
    if (step.status === "rejected") throw step.reason;
  }
}

/** Gives what is left for the operator to do. Until the last statement, no server will start on the database. */
async function finish(config: Config, driver: Driver, mayLackLog: boolean): Promise<string[]> {
  await migrate(driver);
  const context = await createContext(config, driver, SILENT_LOG, Date.now);
  const steps = await replayAfterRestore(context, mayLackLog);
  await signOutEverywhere(context);
  await driver.inScriptTransaction((run) => run("analyze"));
  await driver.db.execute(sql`drop table ${sql.identifier(UNFINISHED_RESTORE)}`);
  return steps;
}

export const restoreCommand: Command = {
  name: "restore",
  operands: ["<file>"],
  options: { replace: "[--replace]", "without-log": "[--without-log]" },
  async run({ operands: [file = ""], options, env }) {
    const config = loadCommandConfig(env);
    const url = requirePostgres(config);
    const dumped = await countDumpedRows(file);
    if (!dumped.get("migrations")) throw new OperatorError(`${file} is not a backup of this service: it has no data.`);

    const driver = await openPostgres(url, SILENT_LOG);
    try {
      if (await driver.inScriptTransaction((run) => requireReplaceable(run, options.replace === true))) {
        await copyToLog(driver.db, await ownLogPath({ config, db: driver.db }));
      }
      await load(url, file);
      requireSameRows(dumped, await driver.inScriptTransaction(countStoredRows));
      const steps = await finish(config, driver, options["without-log"] === true);
      return [
        `Restored and checked ${file} (${describeRows(dumped)}). Everyone must sign in again.`,
        steps.length === 0
          ? `Deletions, blocks, withdrawals and removals of carers since the backup were replayed from the log in ${config.dataDir}.`
          : `${config.dataDir} has no revocation log for this backup, or only an older one. So:`,
        ...steps.map((step) => `  ${step}`),
      ].join("\n");
    } finally {
      await driver.close();
    }
  },
};
