import { execFileSync } from "node:child_process";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, it, onTestFinished } from "vitest";
import { queryPostgres, startPostgres, startTestServer, unprivilegedUser } from "../testing";

const DISK_MB = 24;

it("/health gives 503 while the database's disk is full, and 200 once there is room", async () => {
  const disk = await mkdtemp(join(tmpdir(), "senior-pet-care-disk-"));
  execFileSync("mount", ["-t", "tmpfs", "-o", `size=${DISK_MB}m,uid=${unprivilegedUser().uid}`, "tmpfs", disk]);
  onTestFinished(async () => {
    execFileSync("umount", ["--lazy", disk]);
    await rm(disk, { recursive: true });
  });
  const postgres = await startPostgres();
  onTestFinished(postgres.close);
  await queryPostgres(postgres.url, `create tablespace small location '${disk}'`);
  await queryPostgres(postgres.url, "create database care tablespace small");
  const server = await startTestServer({
    databaseUrl: postgres.url.replace(/postgres$/, "care"),
    env: { LOG_LEVEL: "silent" },
  });
  onTestFinished(server.close);
  const health = async () => (await server.call("GET", "/health")).status;
  expect([await health(), await health()]).toEqual([200, 200]);

  await expect(writeFile(join(disk, "filler"), Buffer.alloc(DISK_MB * 2 ** 20))).rejects.toThrow("ENOSPC");
  expect([await health(), await health()]).toEqual([503, 503]);

  await rm(join(disk, "filler"));
  expect(await health()).toBe(200);
});
