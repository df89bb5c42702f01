import { randomBytes } from "node:crypto";
import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import type { SignIn } from "@senior-pet-care/core";
import type { Environment } from "../settings";
import { caller } from "./http";
import { freePort, isListening, startProgram, type Program } from "./programs";
import type { TestSmtp } from "./smtp";

const TSX = pathToFileURL(createRequire(import.meta.url).resolve("tsx")).href;
export const CLI = fileURLToPath(new URL("../cli.ts", import.meta.url));

/** For servers on PostgreSQL, whose revocation logs each have a name of their own. */
const SHARED_DATA_DIR = join(tmpdir(), `senior-pet-care-logs-${process.getuid?.()}`);

/** Node's arguments for running a TypeScript file. */
export const fromSource = (entry: string) => ["--import", TSX, entry];

/** Runs `senior-pet-care` with only these settings, in a folder that has no .env. `nodeArgs` can name a bundle instead. */
export function runCli(args: string[], env: Environment, nodeArgs = fromSource(CLI)): Program {
  return startProgram(process.execPath, [...nodeArgs, ...args], {
    cwd: fileURLToPath(new URL(".", import.meta.url)),
    env: { PATH: process.env.PATH, DATA_DIR: SHARED_DATA_DIR, ...env },
  });
}

/** Production settings on loopback, with a relay address that nothing answers. Add the database, mail and TLS. */
export function productionEnv(...parts: Environment[]): Environment {
  const secret = () => randomBytes(32).toString("hex");
  const base = { NODE_ENV: "production", HOST: "127.0.0.1", TOKEN_SECRET: secret() };
  return Object.assign(base, { TURN_URLS: "turn:127.0.0.1:9", TURN_SECRET: secret() }, ...parts);
}

export type ServerProcess = Awaited<ReturnType<typeof spawnServer>>;

/** The real server in a process of its own. `env` needs DATABASE_URL or DATA_DIR. `start` brings it back on the same port. */
export async function spawnServer(env: Environment, nodeArgs?: string[]) {
  const port = Number(env.PORT ?? (await freePort()));
  const ca = env.TLS_CERT_FILE ? readFileSync(env.TLS_CERT_FILE) : undefined;
  const url = `${ca ? "https" : "http"}://127.0.0.1:${port}`;
  const callWith = (accessToken?: string) => caller(url, accessToken, ca);
  const call = callWith();
  let program: Program;

  async function start() {
    program = runCli(["serve"], { ...env, PORT: String(port) }, nodeArgs);
    await program.until(() => isListening(port));
  }

  await start();
  return {
    url,
    port,
    socketUrl: `${url.replace("http", "ws")}/ws`,
    get program() {
      return program;
    },
    call,
    callWith,
    /** Signs in over HTTP, with the mailed code or else the stand-in. */
    async signIn(email: string, smtp?: TestSmtp) {
      if (smtp) await call("POST", "/auth/request-code", { email });
      const reply = await call("POST", "/auth/verify", { email, code: smtp ? await smtp.codeFor(email) : "000000" });
      if (reply.status !== 200) throw new Error(`Sign-in failed: ${reply.body.message}`);
      const tokens = reply.body as Required<SignIn>;
      return { ...tokens, id: tokens.user.id, email, call: callWith(tokens.accessToken) };
    },
    start,
    stop: () => program.stop(),
    kill: () => program.stop("SIGKILL"),
  };
}
