import { editRecord, rowOf } from "@senior-pet-care/core";
import { sql } from "drizzle-orm";
import { afterAll, beforeAll, expect, it, vi } from "vitest";
import { deletion, logRow, petRow, pull, push, reminderRow, save, syncFields } from "../records/testing/rows";
import { openSocket } from "../socket/testing/test-socket";
import { startPostgres, startTestServer, type TestServer } from "../testing";
import { letCarersRelay } from "./ending";
import { addCarer } from "./testing/add-carer";

let postgres;
let server: TestServer;
beforeAll(async () => {
  postgres = await startPostgres();
  server = await startTestServer({ databaseUrl: await postgres.createDatabase(), now: "2026-03-10T12:00:00Z" });
  vi.spyOn(server.context.mailer, "send").mockResolvedValue();
});
afterAll(async () => {
  await server.close();
  await postgres.close();
});

async function scene() {
  const owner = await server.signIn();
  const pet = petRow();
  await owner.call("PUT", "/pets", pet);
  const carer = await addCarer(server, owner);
  const send = (...records) => carer.call("POST", "/sync", { ...syncFields(), household: owner.id, records });
  const refusalOf = async (record) => (await send(record)).body.outcomes[0].refusal?.message;
  const logs = async () => (await owner.call("GET", `/pets/${pet.id}/logs`)).body;
  return { owner, carer, pet, send, refusalOf, logs };
}

it("lets a carer use the flat routes on shared pets beside their own, and tells open apps of each change", async () => {
  const { owner, carer, pet, logs } = await scene();
  const [ownerSocket, carerSocket] = await Promise.all(
    [owner, carer].map(({ accessToken }) => openSocket(server.socketUrl, accessToken)),
  );
  const reminder = reminderRow(pet.id);
  await owner.call("PUT", "/reminders", reminder);
  await carerSocket.next("records:changed");
  await carer.call("PUT", `/pets/${pet.id}/logs/2026-03-10`, logRow(pet.id));
  await Promise.all([ownerSocket.next("records:changed"), ownerSocket.next("records:changed")]);
  expect(await logs()).toMatchObject([{ createdBy: carer.id }]);

  await carer.call("PUT", "/pets", petRow({ name: "Miso" }));
  expect((await carer.call("GET", "/pets")).body).toMatchObject([
    { name: "Miso", ownerId: carer.id },
    { name: "Biscuit", ownerId: owner.id },
  ]);
  expect((await owner.call("GET", "/pets")).body).toHaveLength(1);
  await carer.call("PUT", "/reminders", { ...reminder, title: "Caninsulin", updatedAt: "2026-03-10T11:00:00Z" });
  for (const person of [owner, carer]) {
    expect((await person.call("GET", "/reminders")).body).toMatchObject([{ title: "Caninsulin" }]);
  }
  for (const socket of [ownerSocket, carerSocket]) socket.close();
});

it("keeps to the owner what is the owner's, also while a carer may relay", async () => {
  const { owner, carer, pet, refusalOf } = await scene();
  const died = { ...pet, diedOn: "2026-03-09" };
  for (const isAfterRestore of [false, true]) {
    if (isAfterRestore) await letCarersRelay(server.context);
    expect((await carer.call("PUT", "/pets", { ...died, updatedAt: "2026-03-10T10:00:00Z" })).status).toBe(403);
    expect(await refusalOf(deletion("pets", pet.id))).toBe("Only the owner can delete a pet.");
    expect(await refusalOf(save("pets", petRow(), carer.id))).toBe("Only the owner can add a pet.");
    const profile = { id: owner.id, clinicPhone: "1", updatedAt: pet.updatedAt };
    expect(await refusalOf(save("profiles", profile, carer.id))).toBe("Only the owner can change their details.");
  }
});

it("lets a carer save a whole pet without being taken to say that it lives, and never bring one back", async () => {
  const { owner, carer, pet } = await scene();
  const put = (person, fields, hour) =>
    person.call("PUT", "/pets", { ...pet, ...fields, updatedAt: `2026-03-10T${hour}:00:00Z` });
  expect((await put(carer, { breed: "Beagle" }, "09")).body).toMatchObject({ breed: "Beagle", ownerId: owner.id });
  await put(owner, { diedOn: "2026-03-09" }, "10");
  expect((await put(carer, { diedOn: null }, "11")).status).toBe(403);
});

it("lets no carer's edit beat a death that the owner has yet to send", async () => {
  const { owner, carer, pet, refusalOf } = await scene();
  const [held] = (await pull(owner)).body.records;
  const by = (person, time) => ({ device: person.id, userId: person.id, nowMs: Date.parse(`2026-03-10T${time}Z`) });
  const unsent = editRecord(held, { after: { diedOn: "2026-03-09" } }, by(owner, "10:00"));

  const lives = editRecord(held, { before: {}, after: { diedOn: null } }, by(carer, "11:00"));
  expect(await refusalOf(lives)).toBe("Only the owner can say whether a pet has died.");
  const [row] = (await carer.call("GET", "/pets")).body;
  expect((await carer.call("PUT", "/pets", { ...row, updatedAt: "2026-03-10T11:00:00Z" })).status).toBe(200);

  await push(owner, unsent);
  expect((await owner.call("GET", "/pets")).body).toMatchObject([{ id: pet.id, diedOn: "2026-03-09" }]);
});

it("lets a carer delete a reminder, but not erase its past", async () => {
  const { owner, carer, pet, refusalOf } = await scene();
  const reminder = reminderRow(pet.id);
  await owner.call("PUT", "/reminders", reminder);
  expect(await refusalOf(deletion("reminders", reminder.id))).toBe("Only the owner can erase a reminder and its past.");
  expect((await carer.call("DELETE", `/reminders/${reminder.id}`)).status).toBe(204);
  const { records } = (await pull(owner)).body;
  expect(rowOf(records.find(({ key }) => key === reminder.id))).toMatchObject({ deleted: true, updatedBy: carer.id });
});

it("takes someone else's edit from a carer only if it is known already, or after a restore", async () => {
  const { owner, carer, pet, send, refusalOf, logs } = await scene();
  const asOwner = save("logs", logRow(pet.id), owner.id);
  expect(await refusalOf(asOwner)).toMatch(/someone else's change/);
  expect(await logs()).toEqual([]);

  const [held] = (await pull(carer, { cursor: "0", household: owner.id })).body.records;
  const author = { device: "carer", userId: carer.id, nowMs: server.clock.now() };
  const { record } = (await send(editRecord(held, { after: { breed: "Beagle" } }, author))).body.outcomes[0];
  expect(rowOf(record)).toMatchObject({ breed: "Beagle", createdBy: owner.id, updatedBy: carer.id });

  await letCarersRelay(server.context);
  expect(await refusalOf(asOwner)).toBeUndefined();
});

it("refuses a carer's requests that were waiting their turn when the owner removed them", async () => {
  const { owner, carer, pet, send, logs } = await scene();
  const { db } = server.context;
  const { requests } = await db.transaction(async (tx) => {
    await tx.execute(sql`select from ledgers where owner_id = ${owner.id} for update`);
    const blocked = owner.call("PUT", `/pets/${pet.id}/logs/2026-03-01`, logRow(pet.id));
    const waits = sql`select from pg_stat_activity where wait_event_type = 'Lock'`;
    await expect.poll(async () => (await db.execute(waits)).rows.length).toBe(1);
    const checks = vi.spyOn(db, "select");
    const late = [send(save("logs", logRow(pet.id), carer.id)), pull(carer, { cursor: "0", household: owner.id })];
    await expect.poll(() => checks.mock.calls.filter(([fields]) => fields && "carer" in fields).length).toBe(2);
    checks.mockRestore();
    expect((await carer.remove()).status).toBe(204);
    return { requests: Promise.all([blocked, ...late]) };
  });
  expect((await requests).map(({ status }) => status)).toEqual([200, 404, 404]);
  expect(await logs()).toMatchObject([{ date: "2026-03-01" }]);
});

it("never tells a carer that their own account is deleted when the owner's is", async () => {
  for (let round = 0; round < 5; round++) {
    const { owner, carer, pet, send } = await scene();
    const write = () => send(save("logs", logRow(pet.id), carer.id));
    const replies = await Promise.all([write(), owner.call("DELETE", "/account"), write(), write()]);
    for (const { status } of replies) expect([200, 204, 404]).toContain(status);
    expect((await carer.call("GET", "/households")).body).toMatchObject([{ ownerId: carer.id }]);
  }
});
