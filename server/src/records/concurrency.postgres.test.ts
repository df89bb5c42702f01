import { addCalendarDays, rowsOf, type StoredRecord } from "@senior-pet-care/core";
import { eq, sql } from "drizzle-orm";
import { afterAll, beforeAll, describe, expect, it, vi } from "vitest";
import { ledgers, records } from "../db/schema/records";
import { startPostgres, startTestServer, type TestServer, type TestUser } from "../testing";
import { logRow, petRow, pull, push, save } from "./testing/rows";

let postgres: Awaited<ReturnType<typeof startPostgres>>;
let servers: TestServer[];

beforeAll(async () => {
  postgres = await startPostgres();
  servers = [
    await startTestServer({ databaseUrl: postgres.url }),
    await startTestServer({ databaseUrl: postgres.url }),
  ];
});
afterAll(async () => {
  for (const server of servers) await server.close();
  await postgres.close();
});

/** The same owner, signed in at each of two server processes. */
async function ownerWithPet() {
  const owner = await servers[0]!.signIn();
  const pet = petRow();
  await owner.call("PUT", "/pets", pet);
  const putLog = (user: TestUser, date: string) => user.call("PUT", `/pets/${pet.id}/logs/${date}`, logRow(pet.id));
  return { owner, elsewhere: await servers[1]!.signIn(owner.email), pet, putLog };
}

/** Holds the household's ledger, as a slow write would, while each request in turn starts and comes to wait. */
async function queuedUp(owner: TestUser, requests: (() => Promise<{ status: number }>)[], meanwhile = async () => {}) {
  const { db } = servers[0]!.context;
  const pending: Promise<{ status: number }>[] = [];
  await db.transaction(async (tx) => {
    await tx.select().from(ledgers).where(eq(ledgers.ownerId, owner.id)).for("update");
    for (const request of requests) {
      pending.push(request());
      const waiting = () => db.$count(sql`pg_locks`, sql`not granted`);
      await vi.waitFor(async () => expect(await waiting()).toBe(pending.length), { timeout: 8000 });
    }
    await meanwhile();
  });
  return (await Promise.all(pending)).map(({ status }) => status);
}

describe("with two processes on PostgreSQL", () => {
  it("a storm of writes to the same days loses no note, and a device that pulls throughout misses none", async () => {
    const { owner, elsewhere, pet } = await ownerWithPet();
    const seen = new Map<string, StoredRecord>();
    let [cursor, isWriting] = ["0", true];
    async function follow() {
      for (let more = true; more;) {
        const { body } = await pull(owner, { cursor, limit: 7 });
        for (const record of body.records) if (record.kind === "logs") seen.set(record.key, record);
        ({ cursor, more } = body);
      }
    }
    const following = (async () => {
      while (isWriting) await follow();
    })();
    const writers = ["a", "b", "c", "d", "e", "f"];
    await Promise.all(
      writers.map(async (note, index) => {
        for (let day = 0; day < 25; day++) {
          const log = save("logs", logRow(pet.id, { date: addCalendarDays("2025-01-01", day), note }));
          expect(await push(index % 2 ? owner : elsewhere, log)).toMatchObject([{ record: {} }]);
        }
      }),
    ).finally(() => (isWriting = false));
    await following;
    await follow();

    const notes = rowsOf([...seen.values()]).map(({ note }) => note.split("\n\n").sort());
    expect(notes).toEqual(Array(25).fill(writers));
  });

  it("a household that is held up delays no other", async () => {
    const [slow, other] = [await ownerWithPet(), await ownerWithPet()];
    const statuses = await queuedUp(slow.owner, [() => slow.putLog(slow.owner, "2026-03-01")], async () => {
      expect((await other.putLog(other.owner, "2026-03-01")).status).toBe(200);
    });
    expect(statuses).toEqual([200]);
  });

  it("a log that waited behind its pet's delete is told so, and stores nothing", async () => {
    const { owner, elsewhere, pet, putLog } = await ownerWithPet();
    const requests = [() => owner.call("DELETE", `/pets/${pet.id}`), () => putLog(elsewhere, "2026-03-01")];
    expect(await queuedUp(owner, requests)).toEqual([204, 410]);
    expect((await pull(owner)).body.records).toMatchObject([{ edits: null }]);
  });

  it("deleting the account during a write waits for it, then leaves nothing", async () => {
    const { owner, elsewhere, putLog } = await ownerWithPet();
    const requests = [() => putLog(elsewhere, "2026-03-01"), () => owner.call("DELETE", "/account")];
    expect(await queuedUp(owner, requests)).toEqual([200, 204]);
    for (const table of [ledgers, records]) {
      expect(await servers[0]!.context.db.$count(table, eq(table.ownerId, owner.id))).toBe(0);
    }
  });
});
