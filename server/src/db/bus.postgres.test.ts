import { sql } from "drizzle-orm";
import Fastify from "fastify";
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from "vitest";
import { queryPostgres, startPostgres } from "../testing";
import { openBus } from "./bus";
import { isDatabaseUnavailable } from "./errors";
import { openPostgres } from "./postgres";

const PATIENT = { timeout: 30_000 };
let postgres;

beforeAll(async () => {
  postgres = await startPostgres();
});
afterAll(() => postgres.close());

async function join() {
  const { log } = Fastify();
  const driver = await openPostgres(postgres.url, log);
  onTestFinished(driver.close);
  const bus = await openBus(driver, log);
  const heard = [];
  bus.subscribe("topic", (message) => heard.push(message));
  return { db: driver.db, bus, heard };
}

describe("the bus", () => {
  it("gives every process each message once, whole and in its sender's order", async () => {
    const members = [await join(), await join(), await join()];
    const messagesOf = (from) =>
      Array.from({ length: 40 }, (_, index) => ({ from, index, text: "é🐕'\\".repeat(index % 4 === 0 ? 8000 : 0) }));
    await Promise.all(
      members.map(async ({ bus }, from) => {
        for (const message of messagesOf(from)) {
          const sent = message.index % 3 ? bus.publish("topic", message) : bus.publishSoon("topic", message);
          if (message.index % 5 === 0) await sent;
        }
      }),
    );

    for (const { heard } of members) {
      await expect.poll(() => heard.length, PATIENT).toBe(120);
      for (const from of [0, 1, 2]) expect(heard.filter((each) => each.from === from)).toEqual(messagesOf(from));
    }
  });

  it("goes on when a subscriber throws, or a stranger notifies its channel", async () => {
    const [sender, receiver] = [await join(), await join()];
    receiver.bus.subscribe("topic", () => Promise.reject(new Error("broken")));
    await queryPostgres(postgres.url, "notify senior_pet_care, 'x 0 nonsense'; notify senior_pet_care, 'hello'");
    await sender.bus.publish("topic", 1);
    await sender.bus.publish("topic", 2);
    await expect.poll(() => receiver.heard, PATIENT).toEqual([1, 2]);
  });

  it("works within a process while PostgreSQL is down, and says when to catch up", async () => {
    const [sender, receiver] = [await join(), await join()];
    const catchUp = vi.fn();
    receiver.bus.onReconnect(catchUp);

    await postgres.stop();
    await sender.bus.publish("topic", "during");
    await postgres.start();
    await expect.poll(() => catchUp, PATIENT).toHaveBeenCalledOnce();
    await sender.bus.publish("topic", "after");

    expect(sender.heard).toEqual(["during", "after"]);
    await expect.poll(() => receiver.heard, PATIENT).toEqual(["after"]);
  });
});

it("the pool keeps all its connections through transactions that are cut off", async () => {
  const { db } = await join();
  for (let round = 0; round < 12; round++) {
    const cutOff = db.transaction((tx) => tx.execute(sql`select pg_terminate_backend(pg_backend_pid())`));
    expect(await cutOff.catch(isDatabaseUnavailable)).toBe(true);
  }
  expect((await db.transaction((tx) => tx.execute(sql`select 1 as one`))).rows).toEqual([{ one: 1 }]);
});
