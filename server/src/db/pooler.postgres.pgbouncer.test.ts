import { chmod, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { sql } from "drizzle-orm";
import { afterAll, beforeAll, expect, it, onTestFinished } from "vitest";
import { freePort, isListening, startPostgres, startProgram, startTestServer, unprivilegedUser } from "../testing";
import { command } from "../testing/command";
import { createHousehold } from "../testing/household";
import { temporaryFolder } from "../testing/temporary-folder";

let postgres;
beforeAll(async () => {
  postgres = await startPostgres();
});
afterAll(() => postgres.close());

/** Gives the URL of the database through a PgBouncer that has its default settings, but for the mode. */
async function startPooler(mode) {
  const [folder, port] = [await temporaryFolder(), await freePort()];
  const settings = [
    "[databases]",
    `postgres = host=127.0.0.1 port=${new URL(postgres.url).port} user=postgres`,
    "[pgbouncer]",
    ...[
      "listen_addr = 127.0.0.1",
      `listen_port = ${port}`,
      "unix_socket_dir =",
      "auth_type = any",
      `pool_mode = ${mode}`,
    ],
  ];
  await writeFile(join(folder, "pgbouncer.ini"), settings.join("\n"));
  await chmod(folder, 0o755);
  const pooler = startProgram("pgbouncer", [join(folder, "pgbouncer.ini")], unprivilegedUser());
  onTestFinished(() => pooler.stop("SIGKILL"));
  await pooler.until(() => isListening(port));
  return `postgres://postgres@127.0.0.1:${port}/postgres`;
}

it("two servers work through PgBouncer in session mode, with their time zone, time limit and bus", async () => {
  const databaseUrl = await startPooler("session");
  const [first, second] = [await startTestServer({ databaseUrl }), await startTestServer({ databaseUrl })];
  onTestFinished(() => Promise.all([first.close(), second.close()]));
  const heard = new Promise((resolve) => second.context.bus.subscribe("greeting", resolve));

  await createHousehold(first);
  await first.context.bus.publish("greeting", "hello");

  expect(await heard).toBe("hello");
  const settings = sql`select current_setting('timezone') as zone, current_setting('statement_timeout') as timeout`;
  expect((await first.context.db.execute(settings)).rows).toEqual([{ zone: "UTC", timeout: "10s" }]);
  expect((await command({ DATABASE_URL: databaseUrl }, "check")).ok).toBe(true);
});

it("check refuses transaction mode", async () => {
  expect((await command({ DATABASE_URL: await startPooler("transaction") }, "check")).output).toMatch(
    /database +FAILED .*session mode/,
  );
});
