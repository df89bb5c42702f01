import { existsSync } from "node:fs";
import { sql } from "drizzle-orm";
import { letCarersRelay } from "../carers/ending";
import type { Context } from "../context";
import { revocations } from "../db/schema/operator";
import { readService } from "../db/service";
import { OperatorError } from "../operator-error";
import { REVOCATION_KINDS } from "./kinds";
import { appendToLog, listLogs, logPath, readLog, type Revocation } from "./log-file";

function without(entries: Revocation[], others: Revocation[]): Revocation[] {
  const ids = new Set(others.map(({ id }) => id));
  return entries.filter(({ id }) => !ids.has(id));
}

/** Applies the entries that the database lacks. They are stored last, so a replay that is cut short starts again. */
async function replay(context: Context, logged: Revocation[]): Promise<void> {
  const { db } = context;
  const lost = without(logged, await db.select().from(revocations));
  if (lost.length === 0) return;
  context.log.warn({ count: lost.length }, "the database has gone back; replaying revocations");
  for (const [name, kind] of Object.entries(REVOCATION_KINDS)) {
    const subjects = lost.filter((entry) => entry.kind === name).map(({ subject }) => subject);
    if (subjects.length > 0) await kind.replay(context, subjects);
  }
  await db
    .insert(revocations)
    .select(sql`select * from json_populate_recordset(null::revocations, ${JSON.stringify(lost)}::text::json)`)
    .onConflictDoNothing();
}

export async function ownLogPath({ config, db }: Pick<Context, "config" | "db">): Promise<string> {
  return logPath(config.dataDir, (await readService(db)).id);
}

/** Copies to the log what it lacks, and gives the number of entries that the database holds. */
export async function copyToLog(db: Context["db"], path: string): Promise<number> {
  const stored = await db.select().from(revocations);
  await appendToLog(path, without(stored, existsSync(path) ? await readLog(path) : []));
  return stored.length;
}

/** Gives the database and this machine's log each what only the other has. Gives the number of entries. */
export async function reconcile(context: Context): Promise<number> {
  const path = await ownLogPath(context);
  if (existsSync(path)) await replay(context, await readLog(path));
  return copyToLog(context.db, path);
}

/**
 * For a database that has just been restored. Gives what the operator must do, which is nothing if the log was there.
 * A log that lacks something that even the backup knew is too old to count.
 */
export async function replayAfterRestore(context: Context, mayLackLog: boolean): Promise<string[]> {
  const path = await ownLogPath(context);
  const inBackup = await context.db.select().from(revocations);
  const hasLog = existsSync(path) && without(inBackup, await readLog(path)).length === 0;
  if (!hasLog && !mayLackLog) {
    throw new OperatorError(
      `${context.config.dataDir} has no revocation log for this backup, or only an older one, so accounts that were ` +
        "deleted or blocked since would come back. The restore is not finished. Copy revocations-*.log there from a " +
        "server's DATA_DIR, and run it again. If no copy is left, or the backup is from 0.1.0, add --without-log.",
    );
  }

  // A backup from 0.1.0 has no service id of its own, so the entries that apply to it are under another name.
  for (const each of await listLogs(context.config.dataDir)) await replay(context, await readLog(each));
  const steps: string[] = [];
  for (const { withoutLog } of hasLog ? [] : Object.values(REVOCATION_KINDS)) {
    if (withoutLog) steps.push(await withoutLog(context));
  }
  await letCarersRelay(context);
  await copyToLog(context.db, path);
  return steps;
}
