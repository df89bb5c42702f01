import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { freePort, isListening, startProgram } from "./programs";

export type TestCoturn = Awaited<ReturnType<typeof startCoturn>>;

/**
 * A real relay. `env` points a server at it. `through` is a command that runs it in a network namespace, and `settings`
 * are lines of a turnserver.conf.
 */
export async function startCoturn({ address = "127.0.0.1", through = [] as string[], settings = [] as string[] } = {}) {
  const folder = await mkdtemp(join(tmpdir(), "senior-pet-care-coturn-"));
  const port = await freePort();
  const secret = randomBytes(32).toString("hex");
  const [command = "", ...before] = [...through, "turnserver"];
  const program = startProgram(command, [
    ...before,
    "-n",
    `--listening-ip=${address}`,
    `--relay-ip=${address}`,
    `--listening-port=${port}`,
    "--use-auth-secret",
    `--static-auth-secret=${secret}`,
    "--realm=localhost",
    "--allow-loopback-peers",
    "--relay-threads=1",
    ...settings.map((setting) => `--${setting}`),
    "--no-cli",
    "--no-tls",
    "--no-dtls",
    "--log-file=stdout",
    `--pidfile=${join(folder, "pid")}`,
    `--userdb=${join(folder, "users")}`,
  ]);
  await program.until(() =>
    through.length > 0 ? program.output().includes("Total General servers") : isListening(port),
  );

  return {
    port,
    secret,
    env: { TURN_URLS: `turn:${address}:${port}`, TURN_SECRET: secret },
    output: program.output,
    isRunning: program.isRunning,
    async close() {
      await program.stop("SIGKILL");
      await rm(folder, { recursive: true, force: true });
    },
  };
}
