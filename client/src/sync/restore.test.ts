import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { addCalendarDays, DAY_MS } from "@senior-pet-care/core";
import { sql } from "drizzle-orm";
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from "vitest";
import { contentsOf } from "@/store/testing/contents";
import { logDraft, petDraft } from "@/store/testing/drafts";
import { pullRows } from "../../../server/src/records/testing/rows";
import { startTestServer, type TestServer } from "../../../server/src/testing";
import { backUp, openDevice } from "./testing/test-device";

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ now: "2026-03-10T12:00:00Z" })));
afterAll(() => server.close());

async function ownerWithBackup(history = 0) {
  const device = await openDevice(server);
  const pet = await device.store.save("pets", petDraft());
  const logDay = (day: number, fields = {}) =>
    device.store.save("logs", logDraft(pet.id, { date: addCalendarDays("2026-03-10", -day), ...fields }));
  for (let day = 1; day <= history; day++) await logDay(100 + day);
  await device.sync();
  return { ...device, pet, logDay, restore: await backUp(server, device.owner.id) };
}

test("a pet deleted after the backup is gone everywhere again, with what the backup held of it", async () => {
  const { owner, store, sync, pet, restore } = await ownerWithBackup(2);
  await store.remove("pets", pet);
  await sync();
  await restore();
  const newPhone = await openDevice(server, owner);
  await newPhone.sync();
  await sync();
  await newPhone.sync();
  for (const rows of [await pullRows(owner), await contentsOf(store), await contentsOf(newPhone.store)]) {
    expect(rows).toMatchObject({ pets: [], logs: [] });
  }
});

test("the server regains what it lacks and is sent nothing else, beside a log refused for a year ahead", async () => {
  const { owner, store, http, sync, logDay, restore } = await ownerWithBackup(30);
  for (let day = 0; day < 5; day++) await logDay(day);
  await logDay(-365);
  await sync();
  await restore();
  const post = vi.spyOn(http, "post");
  await sync();
  expect((await pullRows(owner)).logs).toHaveLength(35);
  const sent = post.mock.calls.flatMap(([, body]) => body.records);
  expect(sent.filter(({ kind }) => kind === "logs")).toHaveLength(5);
  expect([await store.unsentCount(), await store.refusedChanges()]).toMatchObject([1, [{ kind: "logs" }]]);
});

test("a device notices though the server's clock went back and others have since written past its cursor", async () => {
  const { owner, store, sync, pet, logDay, restore } = await ownerWithBackup();
  await logDay(1, { note: "Only on this phone now" });
  await store.save("pets", { ...pet, name: "Renamed before" });
  await sync();
  await restore();
  const other = await openDevice(server, owner);
  await other.sync();
  await other.store.save("pets", { ...pet, breed: "Set since" });
  for (const day of ["01", "02", "03"]) await other.store.save("logs", logDraft(pet.id, { date: `2026-02-${day}` }));
  server.clock.advance(-DAY_MS);
  await other.sync();
  await sync();
  server.clock.advance(DAY_MS);

  expect(await contentsOf(store)).toEqual(await pullRows(owner));
  expect(await pullRows(owner)).toMatchObject({
    pets: [{ name: "Renamed before", breed: "Set since" }],
    logs: [{}, {}, {}, { note: "Only on this phone now" }],
  });
});

test("another device's change comes back from whichever device still has it", async () => {
  const { owner, sync, pet, restore } = await ownerWithBackup();
  const lostPhone = await openDevice(server, owner);
  await lostPhone.sync();
  await lostPhone.store.save("logs", logDraft(pet.id));
  await lostPhone.sync();
  await sync();
  await restore();
  await sync();
  expect((await pullRows(owner)).logs).toHaveLength(1);
});

test("data whose account the server has lost becomes the new account's, settings and authorship too", async () => {
  const folder = mkdtempSync(join(tmpdir(), "restore-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const path = join(folder, "device.db");
  const before = await openDevice(server, undefined, { path });
  await before.store.save("logs", logDraft((await before.store.save("pets", petDraft())).id));
  await before.store.save("profiles", { weightUnit: "lb" });
  await before.sync();
  await before.store.close();
  await server.context.db.execute(sql`delete from users where id = ${before.owner.id}`);

  const { owner, store, sync } = await openDevice(server, await server.signIn(before.owner.email), { path });
  await sync();
  expect(await pullRows(owner)).toMatchObject({
    profiles: [{ id: owner.id, weightUnit: "lb" }],
    pets: [{ name: "Biscuit" }],
    logs: [{ createdBy: owner.id }],
  });
  await store.close();
});
