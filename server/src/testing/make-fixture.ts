// Run at each release: `npx tsx server/src/testing/make-fixture.ts 0.1.0`. Never remake an older release's file.
import { execFileSync } from "node:child_process";
import { mkdirSync, writeFileSync } from "node:fs";
import { createHousehold } from "./household";
import { postgresProgram, startPostgres } from "./postgres";
import { startTestServer } from "./test-server";

const [release] = process.argv.slice(2);
if (!release) throw new Error("Name the release, such as 0.1.0");

const postgres = await startPostgres();
const env = { TOKEN_SECRET: "the fixture holds no real secret" };
const server = await startTestServer({ databaseUrl: postgres.url, env, now: "2026-03-10T12:00:00Z" });
await createHousehold(server, "kept");
await (await createHousehold(server, "gone")).owner.call("DELETE", "/account");
await server.call("POST", "/auth/request-code", { email: "owner-kept@example.com" });
await server.close();

const dump = execFileSync(postgresProgram("pg_dump"), ["--no-owner", "--column-inserts", postgres.url]).toString();
await postgres.close();

// Without psql's commands and the session's settings, it loads into any version of PostgreSQL, and into PGlite.
const statements = dump.replace(/^(--|\\|SET |SELECT pg_catalog\.set_config).*\n/gm, "").replace(/\n{2,}/g, "\n");
// A dump makes its functions before the tables that they name.
const FUNCTIONS_FIRST = "SET check_function_bodies = false;";
const folder = new URL("released/", import.meta.url);
mkdirSync(folder, { recursive: true });
writeFileSync(new URL(`${release}.sql`, folder), `${FUNCTIONS_FIRST}\n${statements.trimStart()}`, { flag: "wx" });
