import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import type { Readable, Writable } from "node:stream";
import { text as readText } from "node:stream/consumers";
import type { ScriptRunner } from "../db/driver";
import { OperatorError } from "../operator-error";

export interface Tool {
  input: Writable;
  output: Readable;
  /** Rejects, in the program's own words, unless it succeeds. */
  finished: Promise<void>;
}

/** The number of rows in each table. */
export type RowCounts = Map<string, number>;

/** Runs one of PostgreSQL's programs. The password goes in its environment, as any user can read its arguments. */
export function startTool(program: string, args: string[], databaseUrl?: string): Tool {
  const [, before, password, after] = /^([^/]*\/\/[^:/@]*):([^/]*)(@.*)$/.exec(databaseUrl ?? "") ?? [];
  const target = databaseUrl ? ["--no-password", `--dbname=${after ? before + after : databaseUrl}`] : [];
  const env = { ...process.env, ...(password && { PGPASSWORD: decodeURIComponent(password) }) };
  const child = spawn(program, [...target, ...args], { env });

  async function finish(): Promise<void> {
    const closed = once(child, "close").catch(({ code }: NodeJS.ErrnoException) => {
      throw new OperatorError(`Cannot run ${program} (${code}). Install PostgreSQL's client programs.`);
    });
    const [[status], complaint] = await Promise.all([closed as Promise<[number | null]>, readText(child.stderr)]);
    if (status !== 0) throw new OperatorError(`${program} failed:\n${complaint.trim()}`);
  }
  return { input: child.stdin, output: child.stdout, finished: finish() };
}

/** Reads a dump to its end, so a damaged one is refused. */
export async function countDumpedRows(file: string): Promise<RowCounts> {
  const { output, finished } = startTool("pg_restore", ["--data-only", "--file=-", "--", file]);
  const counts: RowCounts = new Map();

  // Each table's data is a COPY line, one line for each row, and then "\.".
  async function count(): Promise<void> {
    let table: string | undefined;
    for await (const line of createInterface({ input: output })) {
      if (table === undefined) {
        table = /^COPY \S+?\.(\S+) /.exec(line)?.[1];
        if (table) counts.set(table, 0);
      } else if (line === "\\.") table = undefined;
      else counts.set(table, counts.get(table)! + 1);
    }
  }
  await Promise.all([finished, count()]);
  return counts;
}

export async function countStoredRows(run: ScriptRunner): Promise<RowCounts> {
  const counts: RowCounts = new Map();
  const tables = await run("select quote_ident(tablename) as name from pg_tables where schemaname = current_schema");
  for (const { name } of tables) {
    const [row] = await run(`select count(*) as rows from ${String(name)}`);
    counts.set(String(name), Number(row!.rows));
  }
  return counts;
}

/** Throws unless `copy` has as many rows as `original` in each of its tables. */
export function requireSameRows(original: RowCounts, copy: RowCounts): void {
  for (const [table, rows] of original) {
    if (copy.get(table) !== rows) {
      throw new OperatorError(`The copy is not whole: it has ${copy.get(table) ?? "none"} of ${table}'s ${rows} rows.`);
    }
  }
}

export function describeRows(counts: RowCounts): string {
  const rows = [...counts.values()].reduce((sum, count) => sum + count, 0);
  return `accounts: ${counts.get("users")}, tables: ${counts.size}, rows: ${rows}`;
}
