import { mkdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { expect, it, onTestFinished } from "vitest";
import {
  caller,
  createCertificate,
  freePort,
  fromSource,
  isListening,
  productionEnv,
  queryPostgres,
  startCoturn,
  startPostgres,
  startProgram,
  startSmtp,
} from "../testing";
import { documentedBlocks } from "../testing/operating-page";
import { temporaryFolder } from "../testing/temporary-folder";

const ROOT = new URL("../../../", import.meta.url);
const PASSWORD = "p@ss:w/rd";

/** Takes the comment mark off each of these settings in .env.example, and changes nothing else. */
async function fillInExample(values) {
  const example = await readFile(new URL(".env.example", ROOT), "utf8");
  return example.replace(/^# (\w+)=.*$/gm, (line, name) => (values[name] ? `${name}="${values[name]}"` : line));
}

it(
  "the operating page's commands work as they are written, from install to restore",
  { timeout: 300_000 },
  async () => {
    const [postgres, certificate, coturn] = await Promise.all([
      startPostgres(),
      createCertificate({ days: 30 }),
      startCoturn(),
    ]);
    const smtp = await startSmtp();
    onTestFinished(() => Promise.all([postgres, certificate, coturn, smtp].map((part) => part.close())));
    const [{ hba_file }] = await queryPostgres(postgres.url, "show hba_file");
    await writeFile(hba_file, "host all postgres 127.0.0.1/32 trust\nhost all all 127.0.0.1/32 scram-sha-256\n");
    await queryPostgres(postgres.url, "select pg_reload_conf()");

    const folder = await temporaryFolder();
    const [databasePort, PORT] = [new URL(postgres.url).port, await freePort()];
    const DATABASE_URL = `postgres://care:${encodeURIComponent(PASSWORD)}@127.0.0.1:${databasePort}/care`;
    const settings = productionEnv({ DATABASE_URL, PORT, NODE_ENV: "" }, smtp.env, coturn.env, certificate.env);
    await writeFile(join(folder, ".env"), await fillInExample(settings));

    const cli = [process.execPath, ...fromSource(new URL("server/src/cli.ts", ROOT).pathname)].join(" ");
    const programs = {
      "senior-pet-care": `exec ${cli} "$@"`,
      // Becomes PostgreSQL's administrator, and types the new password twice.
      sudo: `shift 2; printf '%s\\n' '${PASSWORD}' '${PASSWORD}' | PGHOST=127.0.0.1 PGPORT=${databasePort} PGUSER=postgres "$@"`,
    };
    await mkdir(join(folder, "bin"));
    for (const [name, script] of Object.entries(programs)) {
      await writeFile(join(folder, "bin", name), `#!/bin/sh\n${script}\n`, { mode: 0o755 });
    }
    const options = { cwd: folder, env: { PATH: `${join(folder, "bin")}:${process.env.PATH}` }, detached: true };

    const blocks = documentedBlocks("sh");
    async function runBlockWith(text) {
      const [block] = blocks.splice(
        blocks.findIndex((each) => each.includes(text)),
        1,
      );
      const shell = startProgram("sh", ["-ec", block], options);
      expect(await shell.exited, block + shell.output()).toBe(0);
      return shell.output();
    }
    async function serve() {
      const server = startProgram("senior-pet-care", ["serve"], options);
      onTestFinished(() => server.stop("SIGKILL"));
      await server.until(() => isListening(PORT));
      return server;
    }
    const call = caller(`https://127.0.0.1:${PORT}`, undefined, certificate.ca);
    async function signIn(email) {
      await call("POST", "/auth/request-code", { email });
      return (await call("POST", "/auth/verify", { email, code: await smtp.codeFor(email) })).body.user;
    }

    await runBlockWith("createdb");
    expect(await runBlockWith("care check")).toMatch(/^\d+\.\d+\.\d+\n(\w+ +ok .*\n){5}$/);
    const server = await serve();
    expect((await call("GET", "/info")).body).toMatchObject({ local: false, standInCode: null });
    const kept = await signIn("kept@example.com");
    await signIn("owner@example.com");

    expect(await runBlockWith("vets add")).not.toContain("vet@example.com");
    expect(await runBlockWith("users erase")).toContain("owner@example.com is erased");
    expect(await runBlockWith("care audit")).toContain("vet-withdrawn");
    expect(await runBlockWith("care backup")).toContain("accounts: 2");
    await server.stop();
    expect(await runBlockWith("care restore")).toContain("replayed from the log");
    await serve();
    expect(await signIn("kept@example.com")).toEqual(kept);

    // What is left would change this machine, or is a setting.
    expect(blocks.map((block) => block.split(/[ =]/, 2)[0])).toEqual(["npm", "sudo", "TURN_URLS"]);
  },
);
