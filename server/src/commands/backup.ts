import { loadCommandConfig } from "../config";
import type { ScriptRunner } from "../db/driver";
import { hasTable, refuseUnfinishedRestore } from "../db/migrate";
import { openPostgres } from "../db/postgres";
import { OperatorError } from "../operator-error";
import type { Command } from "./command";
import { requirePostgres, SILENT_LOG } from "./database";
import { writeNewFile } from "./new-file";
import { countDumpedRows, countStoredRows, describeRows, requireSameRows, startTool } from "./postgres-tools";

/** The dump and the counts that check it come from one snapshot, so they agree however busy the servers are. */
async function dump(run: ScriptRunner, url: string, file: string): Promise<string> {
  await refuseUnfinishedRestore(run);
  if (!(await hasTable(run, "migrations"))) {
    throw new OperatorError("No server has used the database in DATABASE_URL, so there is nothing to back up.");
  }
  const [snapshot] = await run("select pg_export_snapshot() as id");
  await startTool("pg_dump", ["--format=custom", `--snapshot=${String(snapshot!.id)}`, `--file=${file}`], url).finished;
  const [stored, dumped] = await Promise.all([countStoredRows(run), countDumpedRows(file)]);
  requireSameRows(stored, dumped);
  return describeRows(dumped);
}

/** It never migrates, so a backup taken before an upgrade still suits the older release. */
export const backupCommand: Command = {
  name: "backup",
  operands: ["<file>"],
  async run({ operands: [file = ""], env }) {
    const url = requirePostgres(loadCommandConfig(env));
    const driver = await openPostgres(url, SILENT_LOG);
    try {
      const contents = await writeNewFile(file, (draft) =>
        driver.inScriptTransaction(async (run) => {
          await run("set transaction isolation level repeatable read, read only");
          return dump(run, url, draft);
        }),
      );
      return `Wrote and checked ${file} (${contents}).`;
    } finally {
      await driver.close();
    }
  },
};
