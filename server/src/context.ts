import type { FastifyBaseLogger } from "fastify";
import { createAuthenticator, type Authenticator } from "./account/authenticate";
import { loadLocalSecret } from "./account/secret";
import type { Config } from "./config";
import { openBus, type Bus } from "./db/bus";
import type { Db, Driver } from "./db/driver";
import { createMailer, type Mailer } from "./gateways/mail";
import { createRelay, type Relay } from "./gateways/relay";
import { countingFailures, createMetrics, type Metrics } from "./metrics/metrics";

export interface Context extends Authenticator {
  config: Config;
  db: Db;
  bus: Bus;
  log: FastifyBaseLogger;
  mailer: Mailer;
  relay: Relay;
  metrics: Metrics;
  /** Epoch milliseconds. The only clock: SQL never asks for the time. */
  now(): number;
  /** Signs tokens and keys hashes. It is the same in every process, and after a restart. */
  secret: Uint8Array;
}

export async function createContext(
  config: Config,
  driver: Driver,
  log: FastifyBaseLogger,
  now: () => number,
): Promise<Context> {
  const { db } = driver;
  const secret = new TextEncoder().encode(config.tokenSecret ?? (await loadLocalSecret(db)));
  const bus = await openBus(driver, log);
  const metrics = createMetrics();
  return {
    config,
    db,
    bus,
    log,
    now,
    secret,
    metrics,
    mailer: countingFailures(createMailer(config, log), metrics),
    relay: createRelay(config.relay),
    ...createAuthenticator({ db, now, secret }),
  };
}
