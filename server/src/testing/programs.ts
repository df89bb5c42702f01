import { spawn, type SpawnOptions } from "node:child_process";
import { once } from "node:events";
import { connect, createServer, type AddressInfo } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";

const PATIENCE_MS = 60_000;

export async function freePort(): Promise<number> {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}

export async function isListening(port: number): Promise<boolean> {
  const socket = connect(port, "127.0.0.1");
  return once(socket, "connect")
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

export type Program = ReturnType<typeof startProgram>;

/** A child process that keeps its output, and does not outlive this one. */
export function startProgram(command: string, args: string[], options: SpawnOptions = {}) {
  const child = spawn(command, args, { ...options, stdio: ["ignore", "pipe", "pipe"] });
  let output = "";
  let hasExited = false;
  for (const stream of [child.stdout, child.stderr]) stream.setEncoding("utf8").on("data", (text) => (output += text));
  child.on("error", (error) => (output += error.message));
  const kill = () => child.kill("SIGKILL");
  process.setMaxListeners(process.getMaxListeners() + 1).on("exit", kill);
  const exited = new Promise<number | null>((resolve) => {
    child.on("close", (code) => {
      hasExited = true;
      process.off("exit", kill);
      resolve(code);
    });
  });

  return {
    pid: child.pid!,
    output: () => output,
    isRunning: () => !hasExited,
    /** Its exit code, or null after a signal. */
    exited,
    async until(isReady: () => boolean | Promise<boolean>) {
      const deadline = Date.now() + PATIENCE_MS;
      while (!(await isReady())) {
        if (hasExited || Date.now() > deadline) throw new Error(`${command} did not get ready:\n${output}`);
        await sleep(25);
      }
    },
    stop(signal: NodeJS.Signals = "SIGTERM") {
      child.kill(signal);
      return exited;
    },
  };
}
