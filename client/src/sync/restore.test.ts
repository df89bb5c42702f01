import { DAY_MS } from "@senior-pet-care/core";
import { sql } from "drizzle-orm";
import { afterAll, beforeAll, expect, test } from "vitest";
import { startPhone } from "@/account/testing/test-phone";
import { doseDraft, logDraft, petDraft, reminderDraft } from "@/store/testing/drafts";
import { openTestStore } from "@/store/testing/test-store";
import { startTestServer, type TestServer } from "../../../server/src/testing";
import { createExchange } from "./exchange";
import { syncFully } from "./testing/test-device";

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test("after a backup is restored, signing in again sends what it lacks and overwrites nothing newer", async () => {
  const email = "restored@example.com";
  const app = await (await startPhone(server.url)).launch();
  const sync = () => syncFully(createExchange(app.store(), app.server.http));
  await app.signIn(email);
  const kept = await app.store().savePet(petDraft({ name: "In the backup" }));
  const lost = await app.store().savePet(petDraft({ name: "After the backup" }));
  const reminder = await app.store().saveReminder(reminderDraft(lost.id));
  await app.store().saveLog(logDraft(lost.id), [doseDraft(reminder)]);
  await sync();
  const before = (await app.server.http.get("/sync?cursor=0")).data;

  await server.context.db.execute(sql`delete from pets where id = ${lost.id}`);
  await server.context.db.execute(sql`delete from sign_ins`);
  const elsewhere = await server.signIn(email);
  await elsewhere.call("PUT", "/pets", { ...kept, name: "Renamed since", updatedAt: "2999-01-01T00:00:00Z" });
  await expect(app.server.refreshAccessToken()).rejects.toThrow();
  await app.settled();
  await app.signIn(email);
  await sync();

  const { reminders, logs, doses, pets } = (await elsewhere.call("GET", "/sync?cursor=0")).body;
  expect(before).toMatchObject({ reminders, logs, doses });
  expect(pets.map(({ name }: { name: string }) => name).sort()).toEqual(["After the backup", "Renamed since"]);
  expect(await app.store().unsentCount()).toBe(0);
});

test("history that is older than any backup is not sent again", async () => {
  let nowMs = Date.parse("2025-01-01T12:00:00Z");
  const store = await openTestStore({ now: () => nowMs });
  const pet = await store.savePet(petDraft());
  await store.saveLog(logDraft(pet.id, { date: "2025-01-01" }));
  nowMs += 90 * DAY_MS;
  await store.saveLog(logDraft(pet.id, { date: "2025-04-01" }));
  const { call } = await server.signIn();
  const batch = await store.nextBatch();
  await store.settle(
    batch,
    (await call("POST", "/sync", { changes: batch.map(({ change }) => change) })).body.outcomes,
  );

  await store.queueRecentAgain();
  expect((await store.nextBatch()).map(({ key }) => key)).toEqual([pet.id, `2025-04-01/${pet.id}`]);
});
