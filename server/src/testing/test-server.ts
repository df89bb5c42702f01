import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { AddressInfo } from "node:net";
import type { SignIn } from "@senior-pet-care/core";
import { signIn } from "../account/sign-ins";
import { readRefreshToken, signAccessToken } from "../account/tokens";
import { addVet, withdrawVet } from "../account/vets";
import { buildServer, type Server } from "../app";
import { loadConfig } from "../config";
import type { Environment } from "../settings";
import { createDataDir } from "./data-dir";
import { caller, type Call } from "./http";

export interface TestUser extends Required<SignIn> {
  id: string;
  email: string;
  /** Calls as this user, with a token that is fresh however far the clock has moved. */
  call: Call;
  freshToken(): Promise<string>;
}

export interface TestServerOptions {
  /** PostgreSQL instead of PGlite. */
  databaseUrl?: string;
  /** Settings, as the server reads them from its environment. */
  env?: Environment;
  /** Where the clock starts. It runs on from there. */
  now?: string | number;
  /** Another server's clock, to share. */
  clock?: TestClock;
}

export type TestClock = ReturnType<typeof createClock>;
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

function createClock() {
  let offsetMs = 0;
  return {
    now: () => Date.now() + offsetMs,
    advance: (ms: number) => void (offsetMs += ms),
    set: (instant: string | number) => void (offsetMs = new Date(instant).getTime() - Date.now()),
  };
}

/** The real server, in this process, on a free loopback port and its own database. */
export async function startTestServer({ databaseUrl, env, now, clock = createClock() }: TestServerOptions = {}) {
  if (now !== undefined) clock.set(now);
  const isEmbedded = !databaseUrl && !env?.DATABASE_URL;
  const dataDir = env?.DATA_DIR
    ? undefined
    : await (isEmbedded ? createDataDir() : mkdtemp(join(tmpdir(), "senior-pet-care-data-")));
  const config = loadConfig({ PORT: "0", LOG_LEVEL: "error", DATA_DIR: dataDir, DATABASE_URL: databaseUrl, ...env });
  let server: Server;

  async function start() {
    server = await buildServer(config, { now: clock.now });
    await server.app.listen({ host: config.host, port: config.port });
    config.port = (server.app.server.address() as AddressInfo).port;
  }
  const stop = () => server.app.close();

  await start();
  const url = `${config.tls ? "https" : "http"}://127.0.0.1:${config.port}`;

  async function signInAs(email: string): Promise<TestUser> {
    const tokens = await signIn(server.context, email);
    const claims = await readRefreshToken(server.context, tokens.refreshToken);
    const freshToken = () => signAccessToken(server.context, claims);
    const call: Call = async (...request) => caller(url, await freshToken())(...request);
    return { ...tokens, id: tokens.user.id, email, call, freshToken };
  }

  return {
    url,
    port: config.port,
    socketUrl: `${url.replace("http", "ws")}/ws`,
    clock,
    get app() {
      return server.app;
    },
    get context() {
      return server.context;
    },
    /** Calls with no token. */
    call: caller(url),
    /** Signs in whoever has the address; by default, a new owner. */
    signIn: (email = `owner-${randomUUID()}@example.com`) => signInAs(email),
    async signInVet({ email = `vet-${randomUUID()}@example.com`, displayName = "Dr Test", verified = true } = {}) {
      await addVet(server.context, { email, displayName, licenceNumber: "T-1", licenceRegion: "Test" });
      if (!verified) await withdrawVet(server.context, email);
      return signInAs(email);
    },
    withdrawVet: (email: string) => withdrawVet(server.context, email),
    /** `stop` and `start` keep the port and the data. */
    stop,
    start,
    async restart() {
      await stop();
      await start();
    },
    async close() {
      await stop();
      if (dataDir) await rm(dataDir, { recursive: true, force: true });
    },
  };
}
