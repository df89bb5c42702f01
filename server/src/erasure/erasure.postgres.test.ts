import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { addCarer } from "../carers/testing/add-carer";
import { logRow, petRow, save, syncFields } from "../records/testing/rows";
import { openSocket } from "../socket/testing/test-socket";
import { queryPostgres, readAllTables, startPostgres, startTestServer } from "../testing";
import { createHousehold } from "../testing/household";

let postgres, server, otherServer;

beforeAll(async () => {
  postgres = await startPostgres();
  server = await startTestServer({ databaseUrl: postgres.url });
  otherServer = await startTestServer({ databaseUrl: postgres.url });
});
afterAll(async () => {
  await Promise.all([server.close(), otherServer.close()]);
  await postgres.close();
});

async function tablesHolding(...traces) {
  const tables = Object.entries(await readAllTables(server.context.db));
  return tables
    .filter(([, rows]) => traces.some((trace) => JSON.stringify(rows).includes(trace)))
    .map(([name]) => name);
}

const tracesOf = ({ owner, pet, reminder, mark }) => [owner.id, pet.id, reminder.id, mark];

describe("deleting an owner's account", () => {
  it("leaves nothing of them in any table, and all of everyone else", async () => {
    const [leaving, staying] = [await createHousehold(server), await createHousehold(server)];
    for (const { owner } of [leaving, staying]) {
      const carer = await addCarer(server, owner);
      await carer.call("PUT", `/households/${owner.id}/alerts`, { alerts: "later" });
    }
    // These are keyed hashes that lapse within a day. One for an invited address must outlive whoever invited it.
    await queryPostgres(postgres.url, "delete from sign_in_counters");
    await server.call("POST", "/auth/request-code", { email: leaving.owner.email });
    await leaving.consult(leaving.pastVet, { waiting: true });
    const filled = await tablesHolding(...tracesOf(leaving));
    const unfilled = Object.keys(await readAllTables(server.context.db)).filter((name) => !filled.includes(name));
    expect(unfilled).toEqual([
      "audit_events",
      "erased_accounts",
      "migrations",
      "revocations",
      "secrets",
      "service",
      "sign_in_codes",
      "sign_in_counters",
      "vet_profiles",
    ]);

    expect((await leaving.owner.call("DELETE", "/account")).status).toBe(204);

    expect(await tablesHolding(...tracesOf(leaving))).toEqual([]);
    expect(await readAllTables(server.context.db)).toMatchObject({ sign_in_codes: [], sign_in_counters: [] });
    expect(await tablesHolding(...tracesOf(staying))).toEqual(filled);
    expect(await queryPostgres(postgres.url, "select 1 from consultations where status = 'requested'")).toEqual([]);
  });

  it("ends a live call and closes their sockets on another process, and the vet keeps an anonymous record", async () => {
    const { owner, pastVet: vet, pet, consult } = await createHousehold(server);
    const id = await consult(vet);
    const ownerSocket = await openSocket(otherServer.socketUrl, owner.accessToken);
    const vetSocket = await openSocket(otherServer.socketUrl, vet.accessToken);

    await owner.call("DELETE", "/account");

    expect(await ownerSocket.closed).toBe(4401);
    const anonymous = { id, status: "ended", ownerId: null, petId: null, reason: null, petName: null, vetNote: null };
    expect((await vetSocket.next("call:ended")).consultation).toMatchObject(anonymous);
    expect((await vet.call("GET", `/consultations/${id}`)).body).toMatchObject(anonymous);
    expect((await vet.call("GET", `/pets/${pet.id}/logs`)).status).toBe(404);
  });

  it("tells their other devices why, and gives the address a new, empty account", async () => {
    const { owner, pet } = await createHousehold(server);
    const tablet = await otherServer.signIn(owner.email);
    await owner.call("DELETE", "/account");
    const reborn = await server.signIn(owner.email);

    const refusal = { status: 401, body: { error: "account-deleted" } };
    expect(await tablet.call("POST", "/sync", { ...syncFields(), records: [save("pets", pet)] })).toMatchObject(
      refusal,
    );
    expect(await otherServer.call("POST", "/auth/refresh", { refreshToken: tablet.refreshToken })).toMatchObject(
      refusal,
    );
    expect(reborn.id).not.toBe(owner.id);
    expect((await reborn.call("GET", "/pets")).body).toEqual([]);
    expect((await reborn.call("GET", "/consultations")).body).toEqual([]);
  });

  it("leaves nothing behind when their other devices and their vet write at that moment", async () => {
    for (let round = 0; round < 15; round++) {
      const household = await createHousehold(server);
      const { owner, pet, mark, pastVet, pastId } = household;
      const tablet = await otherServer.signIn(owner.email);
      const writes = [
        () => tablet.call("PUT", "/pets", petRow({ name: mark })),
        () => tablet.call("PUT", `/pets/${pet.id}/logs/2026-01-01`, logRow(pet.id, { note: mark })),
        () => tablet.call("PUT", "/device-token", { pushToken: mark, platform: "web" }),
        () => tablet.call("POST", "/consultations", { id: randomUUID(), petId: pet.id, mode: "voice", reason: mark }),
        () => otherServer.call("POST", "/auth/refresh", { refreshToken: tablet.refreshToken }),
        () => pastVet.call("POST", `/consultations/${pastId}/note`, { vetNote: mark }),
      ];
      const deletion = () => owner.call("DELETE", "/account");
      const replies = await Promise.all(writes.toSpliced(round % 7, 0, deletion).map((send) => send()));

      expect(replies[round % 7].status).toBe(204);
      expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
      expect(await tablesHolding(...tracesOf(household))).toEqual([]);
    }
  });
});

it("deleting a vet's account removes them, and the owner keeps the note from a former vet", async () => {
  const { owner, pastVet: vet, pastId, mark } = await createHousehold(server);
  await vet.call("PUT", "/device-token", { pushToken: "vet-device", platform: "web" });

  expect((await vet.call("DELETE", "/account")).status).toBe(204);

  expect(await tablesHolding(vet.id, vet.email, "vet-device")).toEqual([]);
  expect((await owner.call("GET", `/consultations/${pastId}`)).body).toMatchObject({
    vetName: "Former vet",
    vetNote: `Summary ${mark}`,
  });
});
