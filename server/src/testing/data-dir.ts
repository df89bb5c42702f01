import { cpSync, existsSync, readFileSync } from "node:fs";
import { appendFile, mkdir, mkdtemp, rename, rm } from "node:fs/promises";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { fileURLToPath } from "node:url";
import { openPglite, pgliteFolder } from "../db/pglite";

const CACHE = fileURLToPath(new URL("../../../node_modules/.cache", import.meta.url));

async function emptyDatabase(): Promise<string> {
  const entry = createRequire(import.meta.url).resolve("@electric-sql/pglite");
  const { version } = JSON.parse(readFileSync(join(dirname(entry), "../package.json"), "utf8"));
  const template = join(CACHE, `pglite-${version}`);
  if (existsSync(template)) return template;

  await mkdir(CACHE, { recursive: true });
  const draft = await mkdtemp(`${template}-`);
  await (await openPglite(draft)).close();
  // Another test process may have got there first.
  await rename(draft, template).catch(() => rm(draft, { recursive: true }));
  return template;
}

/**
 * A temporary DATA_DIR, copied from a cached empty database because making one takes seconds. Without `durable` the
 * database skips fsync, which only a power cut would show.
 */
export async function createDataDir({ durable = false } = {}): Promise<string> {
  const dataDir = await mkdtemp(join(tmpdir(), "senior-pet-care-"));
  cpSync(await emptyDatabase(), dataDir, { recursive: true });
  if (!durable) await appendFile(join(pgliteFolder(dataDir), "postgresql.auto.conf"), "fsync = off\n");
  return dataDir;
}
