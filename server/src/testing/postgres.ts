import { execFile, execFileSync } from "node:child_process";
import { existsSync, readdirSync } from "node:fs";
import { chown, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import pg from "pg";
import { freePort, startProgram, type Program } from "./programs";

const DEBIAN_VERSIONS = "/usr/lib/postgresql";

/** Debian keeps these programs off the PATH. */
export function postgresProgram(name: string): string {
  if (!existsSync(DEBIAN_VERSIONS)) return name;
  return join(DEBIAN_VERSIONS, String(Math.max(...readdirSync(DEBIAN_VERSIONS).map(Number))), "bin", name);
}

/** PostgreSQL refuses to run as root. */
export function unprivilegedUser(): { uid?: number; gid?: number } {
  if (process.getuid?.() !== 0) return {};
  const id = (flag: string) => Number(execFileSync("id", [flag, "nobody"]));
  return { uid: id("-u"), gid: id("-g") };
}

export async function queryPostgres(url: string, text: string, values?: unknown[]) {
  const client = new pg.Client(url);
  await client.connect();
  return client
    .query(text, values)
    .then((result) => result.rows)
    .finally(() => client.end());
}

export type TestPostgres = Awaited<ReturnType<typeof startPostgres>>;

/** A real PostgreSQL of its own on loopback. Without `durable` it skips fsync, which only a power cut would show. */
export async function startPostgres({ durable = false } = {}) {
  const folder = await mkdtemp(join(tmpdir(), "senior-pet-care-postgres-"));
  const user = unprivilegedUser();
  if (user.uid) await chown(folder, user.uid, user.gid!);
  const options = { ...user, cwd: folder };
  const initdb = ["-D", folder, "-U", "postgres", "-A", "trust", "-E", "UTF8", "--locale=C", "--no-sync"];
  await promisify(execFile)(postgresProgram("initdb"), initdb, options);

  const port = await freePort();
  const urlOf = (database: string) => `postgres://postgres@127.0.0.1:${port}/${database}`;
  const settings = ["listen_addresses=127.0.0.1", "unix_socket_directories=", `fsync=${durable}`];
  let program: Program;
  let databases = 0;

  async function start() {
    const args = ["-D", folder, "-p", String(port), ...settings.flatMap((setting) => ["-c", setting])];
    program = startProgram(postgresProgram("postgres"), args, options);
    await program.until(() => queryPostgres(urlOf("postgres"), "select 1").then(Boolean, () => false));
  }
  /** A crash skips the checkpoint, so the next start has to recover from the log. */
  const stop = ({ crash = false } = {}) => program.stop(crash ? "SIGQUIT" : "SIGINT");

  await start();
  return {
    url: urlOf("postgres"),
    /** Gives the URL of a new, empty database. */
    async createDatabase() {
      const name = `test_${++databases}`;
      await queryPostgres(urlOf("postgres"), `create database ${name}`);
      return urlOf(name);
    },
    start,
    stop,
    async restart() {
      await stop();
      await start();
    },
    async close() {
      await stop({ crash: true });
      await rm(folder, { recursive: true, force: true });
    },
  };
}
