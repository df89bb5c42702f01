import { execFileSync, spawnSync } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { connect, createServer } from "node:net";
import { tmpdir } from "node:os";
import { basename, join } from "node:path";
import { pipeline } from "node:stream";
import { Worker } from "node:worker_threads";
import { type Browser, chromium } from "@playwright/test";
import type { Role } from "@senior-pet-care/core";
import { type Program, startCoturn, startProgram } from "../../server/src/testing";
import { launchOptions } from "../harness/chromium";

const SERVER_ADDRESS = "10.77.0.1";
/** Each phone has two interfaces, as for Wi-Fi and mobile data, and uses one at a time. */
const SUBNETS = { server: [0], owner: [1, 2], vet: [3, 4] };
type Host = keyof typeof SUBNETS;

/** The share of packets lost, in both directions. Media is UDP, and signalling is TCP. */
export interface Loss {
  media?: number;
  signalling?: number;
  /** Media is lost in bursts of this average length, not packet by packet. */
  burstMs?: number;
  /** The link's rate in each direction. What does not fit queues for up to 200 ms, and is then lost. */
  kbitPerSecond?: number;
  /** Added in each direction. */
  delayMs?: number;
}

export type Lab = Awaited<ReturnType<typeof startLab>>;

const ip = (args: string) => void execFileSync("ip", args.split(" "), { stdio: "pipe" });

/** A server, an owner and a vet in three network namespaces, each `roundTripMs` from the others. It needs root. */
export async function startLab(roundTripMs: number) {
  const folder = mkdtempSync(join(tmpdir(), "pet-lab-"));
  const namespace = (host: Host) => `${basename(folder)}-${host}`;
  const inside = (host: Host) => ["ip", "netns", "exec", namespace(host)];
  const undo: (() => unknown)[] = [() => rmSync(folder, { recursive: true })];
  const relayBytes = new BigInt64Array(new SharedArrayBuffer(8));
  const router = new Worker(new URL("router.js", import.meta.url), {
    workerData: { oneWayMs: roundTripMs / 2, relayBytes: relayBytes.buffer },
    execArgv: [],
  });
  undo.push(() => router.terminate());
  const [routerPort] = await once(router, "message");
  const device = (subnet: number) => `eth${subnet}${folder.slice(-6)}`;
  const current = { server: 0, owner: 0, vet: 0 };
  const programs: Pick<Program, "isRunning" | "output">[] = [];

  async function run([command = "", ...args]: string[], readyText: string) {
    const program = startProgram(command, args);
    programs.push(program);
    undo.push(() => program.stop("SIGKILL"));
    await program.until(() => program.output().includes(readyText));
  }

  function killAllInside(host: Host) {
    // One may have exited since it was listed, which `kill` reports and goes past.
    spawnSync("sh", ["-c", `kill -KILL $(ip netns pids ${namespace(host)})`]);
  }

  function takeAddress(host: Host) {
    const subnet = SUBNETS[host][current[host]]!;
    ip(`-n ${namespace(host)} address add 10.77.${subnet}.1/24 dev ${device(subnet)}`);
    ip(`-n ${namespace(host)} route replace default dev ${device(subnet)}`);
  }

  for (const host of ["server", "owner", "vet"] as const) {
    ip(`netns add ${namespace(host)}`);
    undo.push(() => ip(`netns delete ${namespace(host)}`));
    ip(`-n ${namespace(host)} link set lo up`);
    for (const subnet of SUBNETS[host]) {
      const tunnel = `TUN,tun-name=${device(subnet)},iff-no-pi`;
      const wire = `UDP-DATAGRAM:127.0.0.1:${routerPort},bind=127.77.${subnet}.1:${routerPort}`;
      await run(["socat", "-d", "-d", tunnel, wire], "starting data transfer");
      ip(`link set ${device(subnet)} netns ${namespace(host)}`);
      ip(`-n ${namespace(host)} link set ${device(subnet)} addrgenmode none up`);
    }
    takeAddress(host);
  }

  return {
    /** Makes a server on this process's loopback answer at the lab's server address, on the same port. */
    async expose(port: number) {
      const path = join(folder, `${port}.sock`);
      const door = createServer((visitor) =>
        pipeline(visitor, connect({ port, host: "127.0.0.1", noDelay: true }), visitor, () => undefined),
      );
      await once(door.listen(path), "listening");
      const listen = `TCP-LISTEN:${port},fork,nodelay,backlog=64`;
      await run(
        [...inside("server"), "socat", "-d", "-d", "-b", "65536", listen, `UNIX-CONNECT:${path}`],
        "listening on",
      );
      // socat has forked for each visitor, and a fork whose phone has vanished would wait for ever.
      undo.push(() => [door.close(), killAllInside("server")]);
      return `http://${SERVER_ADDRESS}:${port}`;
    },

    async startRelay() {
      const relay = await startCoturn({ address: SERVER_ADDRESS, through: inside("server") });
      programs.push(relay);
      undo.push(relay.close);
      return relay;
    },

    /** `origins` count as secure, which the camera needs. */
    async launch(side: Role, origins: string[], ...flags: string[]): Promise<Browser> {
      const options = launchOptions(
        `--unsafely-treat-insecure-origin-as-secure=${origins.join()}`,
        "--no-proxy-server",
        ...flags,
      );
      const executablePath = join(folder, `chromium-${side}`);
      writeFileSync(executablePath, `#!/bin/sh\nexec ${inside(side).join(" ")} "${options.executablePath}" "$@"\n`, {
        mode: 0o755,
      });
      const args = options.args.filter((flag) => !flag.includes("allow-loopback"));
      const browser = await chromium.launch({ executablePath, args });
      undo.push(() => browser.close());
      return browser;
    },

    setLoss: (side: Role, loss: Loss) => router.postMessage({ subnets: SUBNETS[side], loss }),

    /** All the UDP that has gone to and from the server's host, with its IP headers. */
    relayBytes: () => Number(Atomics.load(relayBytes, 0)),

    /** The side has no network until `joinOtherNetwork`. */
    leaveNetwork: (side: Role) =>
      ip(`-n ${namespace(side)} address flush dev ${device(SUBNETS[side][current[side]]!)}`),

    joinOtherNetwork(side: Role) {
      current[side] = 1 - current[side];
      takeAddress(side);
    },

    /** The last words of each tunnel or relay that has exited, which none should. */
    exits: () => programs.filter(({ isRunning }) => !isRunning()).map(({ output }) => output().slice(-500)),

    async close() {
      for (const step of undo.reverse()) await step();
    },
  };
}
