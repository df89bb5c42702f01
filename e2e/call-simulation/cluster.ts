import { rm } from "node:fs/promises";
import { loadConfig } from "../../server/src/config";
import { type Context, createContext } from "../../server/src/context";
import { openDatabase } from "../../server/src/db/open";
import { users, vetProfiles } from "../../server/src/db/schema/accounts";
import { createRecords } from "../../server/src/records/service";
import { petRow } from "../../server/src/records/testing/rows";
import { Hub } from "../../server/src/socket/hub";
import { createDataDir } from "../../server/src/testing";
import type { Dice } from "./dice";
import type { Timeline } from "./timeline";

const EPOCH_MS = Date.parse("2026-06-10T02:00:00Z");
/** Less often than in production, as the database is the slow part. That only makes catching up later. */
const TICK_MS = 2000;
const LOBBY_REST_MS = 1000;
/** Only its credentials are made: the modelled peers never contact it. */
const RELAY = { TURN_URLS: "turn:127.0.0.1:3478", TURN_SECRET: "a-secret-shared-with-the-relay-0123456789" };

export interface Process {
  context: Context;
  /** Null while it is down. */
  hub: Hub | null;
  onCrash: Set<() => void>;
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

/** Two processes of the real server logic on one real database. Between them, messages are lost, late and repeated. */
export async function startCluster(time: Timeline, dice: Dice, { relayOnly = true } = {}) {
  const errors: unknown[] = [];
  const record = (entry: unknown) => errors.push(entry);
  const log = { error: record, warn: record };
  const dataDir = await createDataDir();
  const config = loadConfig({ DATA_DIR: dataDir, ...RELAY, TURN_RELAY_ONLY: String(relayOnly) });
  const driver = await openDatabase(config.database, log);
  const base = await createContext(config, driver, log, () => EPOCH_MS + time.now());
  const boot = (context: Context) => new Hub(context, time.now, () => time.sleep(LOBBY_REST_MS));
  // Real tokens are checked on other threads and real ids are random, so with either a seed would not repeat.
  const people = new Map();
  const authenticate = async (userId: string) => ({ user: people.get(userId), expiresAtMs: Infinity });

  async function addUser(name: string, role: string) {
    const user = { id: dice.uuid(), role, displayName: name };
    await base.db
      .insert(users)
      .values({ ...user, email: `${name}@example.com`, createdAt: new Date(EPOCH_MS).toISOString() });
    people.set(user.id, user);
    return user;
  }

  const subscribers = [new Set(), new Set()];
  const deliver = (to: number, topic: string, message: unknown) =>
    subscribers[to].forEach((one) => one.topic === topic && one.handler(message));

  const processes = subscribers.map((own, index): Process => {
    const bus = {
      subscribe(topic, handler) {
        const subscriber = { topic, handler };
        own.add(subscriber);
        return () => own.delete(subscriber);
      },
      async publish(topic, message) {
        deliver(index, topic, message);
        const copies = dice.chance(0.03) ? dice.pick([0, 2]) : 1;
        for (let copy = 0; copy < copies; copy++) {
          time.after(dice.chance(0.03) ? dice.between(0, 4000) : 0, () => deliver(1 - index, topic, message));
        }
      },
    };
    const context = { ...base, bus, authenticate };
    const process = { context, hub: boot(context), onCrash: new Set() };
    time.every(TICK_MS, () => process.hub?.tick());
    return process;
  });

  return {
    processes,
    errors,
    relayOnly,
    context: base,
    crash(process: Process, downMs: number) {
      if (!process.hub) return;
      void process.hub.stop();
      process.hub = null;
      process.onCrash.forEach((cut) => cut());
      time.after(downMs, () => void (process.hub = boot(process.context)));
    },
    async addOwner(name: string) {
      const user = await addUser(name, "owner");
      const pet = await createRecords(base).put({ ownerId: user.id, user }, "pets", petRow({ id: dice.uuid() }));
      return { ...user, petId: pet.id };
    },
    async addVet(name: string) {
      const user = await addUser(name, "vet");
      await base.db
        .insert(vetProfiles)
        .values({ userId: user.id, licenceNumber: "T-1", licenceRegion: "Test", verified: true });
      return user;
    },
    async close() {
      await driver.close();
      await rm(dataDir, { recursive: true });
    },
  };
}
