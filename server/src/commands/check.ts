import { randomUUID, X509Certificate } from "node:crypto";
import { constants, existsSync } from "node:fs";
import { access } from "node:fs/promises";
import { dirname } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { DAY_MS } from "@senior-pet-care/core";
import { sql } from "drizzle-orm";
import { type Config, loadConfig } from "../config";
import type { Driver } from "../db/driver";
import { reasonOf } from "../db/errors";
import { missingMigrations, refuseUnfinishedRestore } from "../db/migrate";
import { openPostgres } from "../db/postgres";
import { probeWrites } from "../db/write-probe";
import { createMailer } from "../gateways/mail";
import { createRelay } from "../gateways/relay";
import { allocate } from "../gateways/relay-probe";
import { OperatorError } from "../operator-error";
import type { Command } from "./command";
import { requireDatabase, SILENT_LOG } from "./database";

const NOTIFY_TIMEOUT_MS = 5000;
/** Automatic renewal begins long before this, so a certificate so near its end is not being renewed. */
const FEWEST_DAYS_LEFT = 7;

/** Says what it found, or throws. It changes nothing. */
type Check = (config: Config) => Promise<string>;

async function requireNotifications(driver: Driver): Promise<void> {
  const channel = `check_${randomUUID().replaceAll("-", "")}`;
  let hear = (): void => undefined;
  const heard = new Promise<boolean>((resolve) => (hear = () => resolve(true)));
  await driver.listen(channel, { onPayload: hear, onReconnect: () => undefined });
  await driver.db.execute(sql`select pg_notify(${channel}, '')`);
  if (!(await Promise.race([heard, sleep(NOTIFY_TIMEOUT_MS, false, { ref: false })]))) {
    throw new Error("LISTEN hears nothing. A pooler must be in session mode");
  }
}

const checkDatabase: Check = async (config) => {
  requireDatabase(config);
  if (!("url" in config.database)) return "embedded, for a local server";
  const driver = await openPostgres(config.database.url, SILENT_LOG);
  try {
    const missing = await driver.inScriptTransaction(async (run) => {
      await refuseUnfinishedRestore(run);
      const [may] = await run("select has_schema_privilege(current_schema, 'create') as create");
      if (!may?.create) throw new Error("its user cannot make tables, and must own the database");
      return missingMigrations(run);
    });
    await probeWrites(driver.db);
    await requireNotifications(driver);
    return missing.length > 0 ? "takes writes; the next start will migrate it" : "takes writes";
  } finally {
    await driver.close();
  }
};

const checkDataDir: Check = async ({ dataDir }) => {
  let existing = dataDir;
  while (!existsSync(existing)) existing = dirname(existing);
  await access(existing, constants.W_OK);
  return `${dataDir} can hold the revocation log`;
};

const checkMail: Check = async (config) => {
  const mailer = createMailer(config, SILENT_LOG);
  if (!mailer.delivers) return "none, for a local server";
  await mailer.verify();
  return "the server answers and accepts the login";
};

const checkRelay: Check = async ({ relay }) => {
  if (!relay) return "none, for a local server";
  const [server] = createRelay(relay).iceConfig("check", Date.now()).iceServers;
  const urls = relay.urls.filter((url) => url.startsWith("turn"));
  for (const url of urls) {
    const release = await allocate(url, server!).catch((error: unknown) => {
      throw new Error(`${url}: ${reasonOf(error)}`);
    });
    await release();
  }
  return `gave an allocation at ${urls.join(" and ")}`;
};

const checkCertificate: Check = async ({ tls, local }) => {
  if (!tls) return local ? "none, for a local server" : "left to the proxy";
  const { subject, subjectAltName, validFrom, validTo } = new X509Certificate(tls.cert);
  const daysLeft = (Date.parse(validTo) - Date.now()) / DAY_MS;
  if (Date.parse(validFrom) > Date.now()) throw new Error(`not valid until ${validFrom}`);
  if (daysLeft < FEWEST_DAYS_LEFT) throw new Error(`${daysLeft < 0 ? "ran" : "runs"} out on ${validTo}. Renew it`);
  return `${Math.floor(daysLeft)} days left for ${subjectAltName ?? subject}`;
};

const CHECKS: Record<string, Check> = {
  database: checkDatabase,
  folder: checkDataDir,
  mail: checkMail,
  relay: checkRelay,
  certificate: checkCertificate,
};

export const checkCommand: Command = {
  name: "check",
  async run({ env }) {
    const config = loadConfig(env);
    const results = await Promise.allSettled(Object.values(CHECKS).map((check) => check(config)));
    Object.keys(CHECKS).forEach((name, index) => {
      const result = results[index]!;
      const [verdict, detail] =
        result.status === "fulfilled" ? ["ok", result.value] : ["FAILED", reasonOf(result.reason)];
      console.log(`${name.padEnd(12)} ${verdict.padEnd(7)} ${detail}`);
    });
    if (results.some(({ status }) => status === "rejected")) throw new OperatorError("The service is not ready.");
  },
};
