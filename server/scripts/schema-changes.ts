import { readdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { generateDrizzleJson, generateMigration, type DrizzleSnapshotJSON as Snapshot } from "drizzle-kit/api";

const SCHEMA_DIR = new URL("../src/db/schema/", import.meta.url);

/** The schema as it stood at the last migration. */
export const SNAPSHOT_FILE = new URL("snapshot.json", SCHEMA_DIR);

/** Everything that the files in src/db/schema export. */
export async function loadSchema(): Promise<Record<string, unknown>> {
  const files = (await readdir(SCHEMA_DIR)).filter((name) => name.endsWith(".ts")).sort();
  return Object.assign({}, ...(await Promise.all(files.map((name) => import(new URL(name, SCHEMA_DIR).href)))));
}

export function snapshotOf(schema: Record<string, unknown>): Snapshot {
  const snapshot = generateDrizzleJson(schema);
  // drizzle-kit links its snapshots by random ids. Only one is kept here, and equal schemas must give equal files.
  return { ...snapshot, id: snapshot.prevId };
}

export async function scriptBetween(from: Snapshot, to: Snapshot): Promise<string> {
  return (await generateMigration(from, to)).map((statement) => `${statement.trim()}\n`).join("");
}

/** Files apply in name order, so the next must sort last even if the clock is behind the last one's date. */
export function nextFileName(existing: string[], name: string, today: Date): string {
  const last =
    existing
      .filter((file) => file.endsWith(".sql"))
      .sort()
      .at(-1) ?? "";
  const [lastDay = "", lastNumber = ""] = last.split("_");
  const day = today.toISOString().slice(0, 10).replaceAll("-", "");
  if (day > lastDay) return `${day}_01_${name}.sql`;
  return `${lastDay}_${String(parseInt(lastNumber, 10) + 1).padStart(2, "0")}_${name}.sql`;
}

interface Migration {
  name: string;
  schema: Record<string, unknown>;
  folder: string;
  snapshotFile: string | URL;
}

/** Writes what has changed since the snapshot as the folder's next file, and moves the snapshot on. */
export async function writeMigration({ name, schema, folder, snapshotFile }: Migration): Promise<string> {
  const snapshot = snapshotOf(schema);
  const script = await scriptBetween(JSON.parse(await readFile(snapshotFile, "utf8")), snapshot);
  const file = join(folder, nextFileName(await readdir(folder), name, new Date()));
  await writeFile(file, script || "-- No table has changed. Write the trigger or the change of data here.\n");
  await writeFile(snapshotFile, `${JSON.stringify(snapshot, null, 2)}\n`);
  return file;
}
