import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { freePort, isListening, startProgram } from "./programs";

export type TestCoturn = Awaited<ReturnType<typeof startCoturn>>;

/** A real relay on loopback. `env` points a server at it. */
export async function startCoturn() {
  const folder = await mkdtemp(join(tmpdir(), "senior-pet-care-coturn-"));
  const port = await freePort();
  const secret = randomBytes(32).toString("hex");
  const program = startProgram("turnserver", [
    "-n",
    "--listening-ip=127.0.0.1",
    "--relay-ip=127.0.0.1",
    `--listening-port=${port}`,
    "--use-auth-secret",
    `--static-auth-secret=${secret}`,
    "--realm=localhost",
    "--allow-loopback-peers",
    "--relay-threads=1",
    "--no-cli",
    "--no-tls",
    "--no-dtls",
    "--log-file=stdout",
    `--pidfile=${join(folder, "pid")}`,
    `--userdb=${join(folder, "users")}`,
  ]);
  await program.until(() => isListening(port));

  return {
    port,
    secret,
    env: { TURN_URLS: `turn:127.0.0.1:${port}`, TURN_SECRET: secret },
    output: program.output,
    async close() {
      await program.stop("SIGKILL");
      await rm(folder, { recursive: true, force: true });
    },
  };
}
