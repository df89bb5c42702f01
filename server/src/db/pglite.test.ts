import { fstatSync, statSync } from "node:fs";
import { rm } from "node:fs/promises";
import { join } from "node:path";
import { sql } from "drizzle-orm";
import { expect, it, onTestFinished, vi } from "vitest";
import { syncDescriptor } from "../disk";
import { createDataDir } from "../testing";
import { openPglite, pgliteFolder } from "./pglite";

vi.mock("../disk", { spy: true });

it("the embedded database syncs its log to disk before a commit returns", async () => {
  const dataDir = await createDataDir({ durable: true });
  const { db, close } = await openPglite(dataDir);
  onTestFinished(() => close().then(() => rm(dataDir, { recursive: true })));
  await db.execute(sql`create table notes (note text)`);
  vi.mocked(syncDescriptor).mockClear();

  await db.execute(sql`insert into notes values ('Ate well')`);

  const synced = vi.mocked(syncDescriptor).mock.calls.map(([descriptor]) => fstatSync(descriptor).ino);
  const { rows } = await db.execute(sql`select pg_walfile_name(pg_current_wal_lsn()) as name`);
  expect(synced).toEqual([statSync(join(pgliteFolder(dataDir), "pg_wal", rows[0].name)).ino]);
});
