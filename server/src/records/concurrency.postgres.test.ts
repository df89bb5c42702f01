import { addCalendarDays, parseRow, recordKey, type AnyRow } from "@senior-pet-care/core";
import { eq, sql } from "drizzle-orm";
import { afterAll, beforeAll, describe, expect, it, vi } from "vitest";
import { healthLogs, ledgers } from "../db/schema/records";
import { startPostgres, startTestServer, type TestServer, type TestUser } from "../testing";
import { deleteRecord } from "./delete-record";
import { withLedger, type Ledger } from "./ledger";
import { saveRows } from "./save-rows";
import { logRow, petRow, save } from "./testing/rows";

let postgres: Awaited<ReturnType<typeof startPostgres>>;
let server: TestServer;

beforeAll(async () => {
  postgres = await startPostgres();
  server = await startTestServer({ databaseUrl: postgres.url });
});
afterAll(async () => {
  await server.close();
  await postgres.close();
});

async function ownerWithPet() {
  const owner = await server.signIn();
  const pet = petRow();
  await owner.call("PUT", "/pets", pet);
  const putLog = (date: string, fields = {}) =>
    owner.call("PUT", `/pets/${pet.id}/logs/${date}`, logRow(pet.id, fields));
  return { owner, pet, putLog };
}

function follower(owner: TestUser) {
  const seen = new Map<string, AnyRow>();
  let cursor = 0;
  async function pull() {
    for (let more = true; more;) {
      const { body } = await owner.call("GET", `/sync?cursor=${cursor}&limit=7`);
      for (const log of body.logs) seen.set(recordKey(log), log);
      ({ cursor, more } = body);
    }
  }
  return { seen, pull };
}

/** Does `first` in a transaction that stays open until `second` is waiting on it and `meanwhile` has run. */
async function overlap<Result>(
  owner: TestUser,
  first: (ledger: Ledger) => Promise<unknown>,
  second: () => Promise<Result>,
  meanwhile = async () => {},
) {
  const { pending } = await withLedger(server.context, owner.id, async (ledger) => {
    await first(ledger);
    const pending = second();
    const waiting = () => server.context.db.$count(sql`pg_locks`, sql`not granted`);
    await vi.waitFor(async () => expect(await waiting()).toBeGreaterThan(0), { timeout: 8000 });
    await meanwhile();
    return { pending };
  });
  return pending;
}

describe("on PostgreSQL", () => {
  it("a pull made while an earlier write is still uncommitted misses nothing", async () => {
    const { owner, pet, putLog } = await ownerWithPet();
    const device = follower(owner);
    const slow = parseRow("logs", logRow(pet.id, { date: "2026-03-01" }));
    await overlap(
      owner,
      (ledger) => saveRows(ledger, "logs", [slow]),
      () => putLog("2026-03-02"),
      device.pull,
    );
    await device.pull();
    expect([...device.seen.values()]).toMatchObject([{ date: "2026-03-01" }, { date: "2026-03-02" }]);
  });

  it("a device that pulls throughout a storm of writes ends with every latest row", async () => {
    const { owner, pet, putLog } = await ownerWithPet();
    const device = follower(owner);
    let isWriting = true;
    const pulling = (async () => {
      while (isWriting) await device.pull();
    })();
    await Promise.all(
      Array.from({ length: 8 }, async (_, writer) => {
        for (let turn = 0; turn < 30; turn++) {
          const date = addCalendarDays("2025-01-01", turn * 4 + (writer % 4));
          const fields = { date, note: `writer ${writer}`, updatedAt: `2026-01-01T00:00:0${writer}Z` };
          const reply = await (turn % 3 === writer % 3
            ? owner.call("POST", "/sync", { changes: [save("logs", logRow(pet.id, fields))] })
            : putLog(date, fields));
          expect(reply.status).toBe(200);
        }
      }),
    ).finally(() => (isWriting = false));
    await pulling;
    await device.pull();

    const logs: AnyRow[] = (await owner.call("GET", `/pets/${pet.id}/logs`)).body;
    expect(logs).toMatchObject(Array.from({ length: 120 }, (_, day) => ({ note: `writer ${4 + (day % 4)}` })));
    expect(device.seen).toEqual(new Map(logs.map((log) => [recordKey(log), log])));
  });

  it("a log or an edit that waited behind its pet's delete is told so, and stores nothing", async () => {
    const { owner, pet, putLog } = await ownerWithPet();
    const replies = await overlap(
      owner,
      (ledger) => deleteRecord(ledger, { kind: "pets", id: pet.id }),
      () =>
        Promise.all([putLog("2026-03-01"), owner.call("PUT", "/pets", { ...pet, updatedAt: "2026-03-11T00:00:00Z" })]),
    );
    expect(replies.map(({ status }) => status)).toEqual([410, 410]);
    expect((await owner.call("GET", "/pets")).body).toEqual([]);
  });

  it("deleting the account during a write waits for it, then leaves nothing", async () => {
    const { owner, pet } = await ownerWithPet();
    const log = parseRow("logs", logRow(pet.id));
    const reply = await overlap(
      owner,
      (ledger) => saveRows(ledger, "logs", [log]),
      () => owner.call("DELETE", "/account"),
    );
    expect(reply.status).toBe(204);
    for (const table of [ledgers, healthLogs])
      expect(await server.context.db.$count(table, eq(table.ownerId, owner.id))).toBe(0);
  });
});
