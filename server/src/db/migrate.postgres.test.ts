import { readdirSync, readFileSync } from "node:fs";
import { cp, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import Fastify from "fastify";
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from "vitest";
import { MIGRATIONS_DIR } from "../paths";
import { pull, pullRows } from "../records/testing/rows";
import { createDataDir, queryPostgres, readAllTables, startPostgres, startTestServer } from "../testing";
import { migrate } from "./migrate";
import { openPglite } from "./pglite";
import { openPostgres } from "./postgres";

const RELEASED = new URL("../testing/released/", import.meta.url);
const { log } = Fastify();
let postgres;

beforeAll(async () => {
  postgres = await startPostgres();
});
afterAll(() => postgres.close());

async function open(url) {
  const driver = await openPostgres(url, log);
  onTestFinished(driver.close);
  return driver;
}

async function migrationsWith(script) {
  const folder = await mkdtemp(join(tmpdir(), "senior-pet-care-migrations-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  await cp(MIGRATIONS_DIR, folder, { recursive: true });
  await writeFile(join(folder, "29990101_later.sql"), script);
  return folder;
}

describe("migrations", () => {
  it("run once when several processes start together", async () => {
    const url = await postgres.createDatabase();
    const folder = await migrationsWith("create table later (); insert into later select from pg_sleep(0.2)");
    const drivers = [await open(url), await open(url), await open(url)];
    await Promise.all(drivers.map((driver) => migrate(driver, folder)));
    expect(await queryPostgres(url, "select from later")).toHaveLength(1);
  });

  it("change nothing when one fails", async () => {
    const driver = await open(await postgres.createDatabase());
    await expect(migrate(driver, await migrationsWith("select 1 / 0"))).rejects.toThrow("division by zero");
    expect(await readAllTables(driver.db)).toEqual({});
  });

  it("stop an older release from starting on a newer database", async () => {
    const driver = await open(await postgres.createDatabase());
    await migrate(driver, await migrationsWith("select 1"));
    await expect(migrate(driver)).rejects.toThrow("A newer release has migrated this database");
  });
});

describe.each(readdirSync(RELEASED))("the database of release %s", (file) => {
  const script = readFileSync(new URL(file, RELEASED), "utf8");

  it.each(["PostgreSQL", "PGlite"])("opens whole on %s", async (engine) => {
    const env =
      engine === "PGlite" ? { DATA_DIR: await createDataDir() } : { DATABASE_URL: await postgres.createDatabase() };
    if (env.DATA_DIR) onTestFinished(() => rm(env.DATA_DIR, { recursive: true }));
    const driver = await (env.DATA_DIR ? openPglite(env.DATA_DIR) : openPostgres(env.DATABASE_URL, log));
    await driver.inScriptTransaction((run) => run(script));
    // Records change their form, and are read below as the app reads them.
    const { migrations, ledgers, pets, reminders, health_logs, dose_records, tombstones, ...released } =
      await readAllTables(driver.db);
    // A waiting offer was part of a connection, which no restart outlives.
    released.consultations = released.consultations.map(({ parked_offer, offer_round, ...kept }) => kept);
    await migrate(driver);
    const migrated = await readAllTables(driver.db);
    await driver.close();

    for (const [table, rows] of Object.entries(released)) {
      expect(migrated[table], table).toHaveLength(rows.length);
      expect(migrated[table], table).toEqual(expect.arrayContaining(rows.map((row) => expect.objectContaining(row))));
    }

    const server = await startTestServer({ env });
    onTestFinished(server.close);
    const owner = await server.signIn("owner-kept@example.com");
    expect(await pullRows(owner)).toMatchObject({
      pets: [{ name: "ミケ 🐈 kept", birthDate: "2012-02-29", weightKg: 4.5359237 }],
      reminders: [{ title: "Insulin kept", regimen: [{ weekdays: [0, 6] }] }],
      logs: [{ date: "2026-03-10", note: "Note kept", medsGiven: ["Oil kept"] }],
      doses: [{ title: "Dose kept", at: "2026-03-10T08:00:00.000Z" }],
      profiles: [{ displayName: "Name kept" }],
    });
    expect((await pull(owner)).body.records).toContainEqual(
      expect.objectContaining({ kind: "reminders", edits: null }),
    );
    expect((await owner.call("GET", "/consultations")).body).toMatchObject([
      { vetNote: "Summary kept", endReason: "not-connected" },
    ]);
  });
});
