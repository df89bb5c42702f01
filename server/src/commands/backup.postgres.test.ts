import { execFileSync } from "node:child_process";
import { readdir, readFile, stat, truncate, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from "vitest";
import { addCarer } from "../carers/testing/add-carer";
import { queryPostgres, readAllTables, startPostgres, startTestServer } from "../testing";
import { command } from "../testing/command";
import { createHousehold } from "../testing/household";
import { temporaryFolder } from "../testing/temporary-folder";

const OK = { ok: true };
const refusal = (pattern) => ({ ok: false, output: expect.stringMatching(pattern) });
let postgres;

beforeAll(async () => {
  postgres = await startPostgres();
});
afterAll(() => postgres.close());

async function newMachine() {
  return { DATABASE_URL: await postgres.createDatabase(), DATA_DIR: await temporaryFolder() };
}

async function serve(env) {
  const server = await startTestServer({ env });
  onTestFinished(server.close);
  return server;
}

/** A running service with one household, and a backup of it. */
async function backedUpService() {
  const env = await newMachine();
  const server = await serve(env);
  const household = await createHousehold(server);
  const keptVet = await server.signInVet();
  const file = join(await temporaryFolder(), "care.dump");
  expect(await command(env, "backup", file)).toMatchObject(OK);
  return { env, server, file, keptVet, ...household };
}

async function verifiedVets({ DATABASE_URL }) {
  const rows = await queryPostgres(
    DATABASE_URL,
    "select user_id from vet_profiles where verified and licence_region = 'Test'",
  );
  return rows.map(({ user_id }) => user_id);
}

const hasAccount = async ({ DATABASE_URL }, { id }) =>
  (await queryPostgres(DATABASE_URL, "select from users where id = $1", [id])).length > 0;

const refresh = (server, { refreshToken }) => server.call("POST", "/auth/refresh", { refreshToken });

describe("backup", () => {
  it("refuses, and leaves no file, without DATABASE_URL or for a database that no server has used", async () => {
    const folder = await temporaryFolder();
    const file = join(folder, "care.dump");
    expect(await command({}, "backup", file)).toEqual(refusal(/DATABASE_URL is not set/));
    expect(await command(await newMachine(), "backup", file)).toEqual(refusal(/nothing to back up/));
    expect(await readdir(folder)).toEqual([]);
  });

  it("is private, never overwrites a file, and passes its own check while the server writes", async () => {
    const { env, server, file } = await backedUpService();
    expect((await stat(file)).mode & 0o777).toBe(0o600);
    expect(await command(env, "backup", file)).toEqual(refusal(/already exists/));

    let isDone = false;
    const backup = command(env, "backup", `${file}.2`).finally(() => (isDone = true));
    while (!isDone) await server.signIn();
    expect(await backup).toMatchObject(OK);
  });
});

describe("restore", () => {
  it("brings back every row but the sign-ins", async () => {
    const { env, server, file, owner } = await backedUpService();
    const signedOut = { sign_ins: [], refresh_tokens: [], device_tokens: [] };
    const before = await readAllTables(server.context.db);
    const target = { ...env, DATABASE_URL: await postgres.createDatabase() };

    expect(await command(target, "restore", file)).toMatchObject(OK);

    const restored = await serve(target);
    expect(await readAllTables(restored.context.db)).toEqual({ ...before, ...signedOut });
    expect((await refresh(restored, owner)).body.error).toBe("unauthenticated");
  });

  it("brings back nobody who was deleted, blocked or withdrawn since, even by hand", async () => {
    const { env, server, file, owner, pastVet, keptVet, mark } = await backedUpService();
    const latecomer = await server.signIn();
    await owner.call("DELETE", "/account");
    await latecomer.call("DELETE", "/account");
    await queryPostgres(env.DATABASE_URL, "update vet_profiles set verified = false where user_id = $1", [pastVet.id]);
    await server.stop();
    await command(env, "users", "block", keptVet.email);
    const target = { ...env, DATABASE_URL: await postgres.createDatabase() };

    expect(await command(target, "restore", file)).toEqual({ ok: true, output: expect.stringContaining("replayed") });

    expect(await hasAccount(target, owner)).toBe(false);
    expect(await verifiedVets(target)).toEqual([keptVet.id]);
    const restored = await serve(target);
    expect(JSON.stringify(await readAllTables(restored.context.db))).not.toContain(mark);
    for (const gone of [owner, latecomer]) expect((await refresh(restored, gone)).body.error).toBe("account-deleted");
    await expect(restored.signIn(keptVet.email)).rejects.toMatchObject({ code: "forbidden" });

    await restored.signInVet({ email: pastVet.email });
    await restored.restart();
    expect(await verifiedVets(target)).toContain(pastVet.id);
  });

  it("without the log, or with one older than the backup, stops until told to go on, and then leaves every vet unverified", async () => {
    const { env, server, file, pastVet } = await backedUpService();
    const [name] = await readdir(env.DATA_DIR);
    const [lost, stale] = [await newMachine(), await newMachine()];
    await writeFile(join(stale.DATA_DIR, name), await readFile(join(env.DATA_DIR, name)));
    await server.withdrawVet(pastVet.email);
    await command(env, "backup", `${file}.2`);

    for (const target of [lost, stale]) {
      expect(await command(target, "restore", `${file}.2`)).toEqual(
        refusal(/deleted or blocked since would come back/),
      );
      await expect(startTestServer({ env: target })).rejects.toThrow("has not finished");
      const restore = async () => (await command(target, "restore", `${file}.2`, "--without-log")).output;
      await expect.poll(restore, { timeout: 30_000 }).toContain("Every vet is unverified");
      expect(await verifiedVets(target)).toEqual([]);
    }
  });

  it("brings back no carer who was removed or given an earlier last day, and without the log none at all", async () => {
    const { env, server, file, owner } = await backedUpService();
    const [kept, removed, cutShort] = await Promise.all([1, 2, 3].map(() => addCarer(server, owner)));
    await command(env, "backup", `${file}.2`);
    await removed.remove();
    await owner.call("POST", "/carers", { email: cutShort.email, until: "2100-01-01" });
    await server.stop();
    await command(env, "backup", `${file}.3`);
    const carersIn = ({ DATABASE_URL }) =>
      queryPostgres(DATABASE_URL, "select email from carers where ended_at is null and relays_until > now()");

    const [target, lost] = [{ ...env, DATABASE_URL: await postgres.createDatabase() }, await newMachine()];
    expect(await command(target, "restore", `${file}.2`)).toMatchObject(OK);
    expect(await carersIn(target)).toEqual([{ email: kept.email }]);
    expect((await command(lost, "restore", `${file}.2`, "--without-log")).output).toContain(
      "Tell owners to invite theirs again",
    );
    expect(await carersIn(lost)).toEqual([]);
  });

  it("replaces a database only when told to, with its servers stopped, and never with a damaged file", async () => {
    const { env, server, file, owner } = await backedUpService();
    const latecomer = await server.signIn();
    await owner.call("DELETE", "/account");
    expect(await command(env, "restore", file, "--replace")).toEqual(refusal(/Stop every server/));
    await server.stop();
    await expect.poll(() => command(env, "restore", file)).toEqual(refusal(/add --replace/));

    await writeFile(`${file}.cut`, await readFile(file));
    await truncate(`${file}.cut`, (await stat(file)).size - 200);
    expect(await command(env, "restore", `${file}.cut`, "--replace")).toEqual(refusal(/pg_restore failed/));
    expect(await hasAccount(env, latecomer)).toBe(true);

    // The old database itself still knows what was revoked.
    const withoutLog = { ...env, DATA_DIR: await temporaryFolder() };
    expect(await command(withoutLog, "restore", file, "--replace")).toMatchObject(OK);
    expect([await hasAccount(env, latecomer), await hasAccount(env, owner)]).toEqual([false, false]);
    expect(await verifiedVets(env)).toHaveLength(2);
  });

  it("refuses a dump with no tables, and another program's database", async () => {
    const { file } = await backedUpService();
    const target = await newMachine();
    execFileSync("pg_dump", ["--format=custom", `--file=${file}.empty`, target.DATABASE_URL]);
    expect(await command(target, "restore", `${file}.empty`)).toEqual(refusal(/not a backup of this service/));
    await queryPostgres(target.DATABASE_URL, "create table invoices ()");
    expect(await command(target, "restore", file, "--replace")).toEqual(refusal(/another program's tables/));
  });

  it("keeps servers off a database that it did not finish, and can be run again", async () => {
    const { env, file } = await backedUpService();
    const target = await newMachine();
    expect(await command({ ...target, DATA_DIR: join(file, "data") }, "restore", file)).toMatchObject({ ok: false });
    await expect(startTestServer({ env: target })).rejects.toThrow("has not finished");

    await expect
      .poll(() => command({ ...target, DATA_DIR: env.DATA_DIR }, "restore", file), { timeout: 30_000 })
      .toMatchObject(OK);
    await serve(target);
  });

  it("opens a dump that release 0.1.0's page made", async () => {
    const [old, target] = [await newMachine(), await newMachine()];
    const file = join(old.DATA_DIR, "care.dump");
    await queryPostgres(
      old.DATABASE_URL,
      await readFile(new URL("../testing/released/0.1.0.sql", import.meta.url), "utf8"),
    );
    execFileSync("pg_dump", ["--format=custom", `--file=${file}`, old.DATABASE_URL]);

    expect(await command(target, "restore", file, "--without-log")).toMatchObject(OK);
    const owner = await (await serve(target)).signIn("owner-kept@example.com");
    expect((await owner.call("GET", "/pets")).body).toHaveLength(1);
  });
});

it("a server replays the log into a database that went back by other means, past a line that a crash cut short", async () => {
  const { env, server, file, owner, pastVet, keptVet } = await backedUpService();
  const log = join(env.DATA_DIR, (await readdir(env.DATA_DIR))[0]);
  await writeFile(log, "\n0b9f1c", { flag: "a" });
  await owner.call("DELETE", "/account");
  await server.withdrawVet(pastVet.email);
  await expect.poll(() => readFile(log, "utf8"), { timeout: 30_000 }).toContain("vet-withdrawn");
  const target = { ...env, DATABASE_URL: await postgres.createDatabase() };
  execFileSync("pg_restore", [`--dbname=${target.DATABASE_URL}`, file]);

  await serve(target);

  expect(await hasAccount(target, owner)).toBe(false);
  expect(await verifiedVets(target)).toEqual([keptVet.id]);
});
