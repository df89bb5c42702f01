import { copyFileSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { doseLabel, flatReminderOf, fromVersion1 } from "@senior-pet-care/core";
import { afterAll, expect, it, onTestFinished } from "vitest";
import { openDevice } from "@/sync/testing/test-device";
import { pullRows, push } from "../../../server/src/records/testing/rows";
import { startTestServer } from "../../../server/src/testing";
import { contentsOf, everythingIn, FIXTURES } from "./testing/contents";
import { openNodeDriver } from "./testing/node-driver";
import { openTestStore } from "./testing/test-store";

const folder = mkdtempSync(join(tmpdir(), "device-"));
afterAll(() => rmSync(folder, { recursive: true }));

function released(version: number) {
  const path = join(mkdtempSync(join(folder, "copy-")), "device.db");
  copyFileSync(join(FIXTURES, `device-${version}.db`), path);
  return { path, held: JSON.parse(readFileSync(join(FIXTURES, `device-${version}.json`), "utf8")) };
}

const withoutStamps = (rows: { updatedAt: string }[]) => rows.map(({ updatedAt, ...row }) => row);

it("opens version 1 whole, with its unsent and refused changes and its settings", async () => {
  const { path, held } = released(1);
  const store = await openTestStore({ path });
  expect(await contentsOf(store)).toMatchObject({ pets: held.pets, logs: withoutStamps(held.logs) });
  const now = { nowMs: Date.now(), deviceZone: "UTC" };
  expect((await store.reminders()).map((reminder) => flatReminderOf(reminder, now))).toMatchObject(held.reminders);
  const doses = await store.doses({ from: "2026-01-01", to: "2026-12-31" });
  expect(doses.map((dose) => ({ ...dose, label: doseLabel(dose) }))).toMatchObject(held.doses);
  expect(await store.refusedChanges()).toMatchObject([{ row: { mood: 1 }, message: "Refused" }]);
  expect([await store.waitingCount(), store.profile.getState().weightUnit]).toEqual([3, "lb"]);

  await store.discardRefused((await store.refusedChanges())[0]!);
  expect(await store.log(held.pets[0].id, "2026-03-10")).toMatchObject({ note: "Slept well", medsGiven: ["Fish oil"] });
  await store.close();
});

it("opens version 2 whole", async () => {
  const { path, held } = released(2);
  const store = await openTestStore({ path });
  expect(await everythingIn(store)).toMatchObject(held);
  await store.close();
});

it("sends a server all that version 1 held and the server lacks, its unsent deletion too", async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { path, held } = released(1);
  const { owner, store, sync } = await openDevice(server, undefined, { path });
  await store.retryRefused();
  await sync();
  expect(await pullRows(owner)).toEqual(await contentsOf(store));
  expect(await pullRows(owner)).toMatchObject({ logs: withoutStamps(held.logs), profiles: [{ weightUnit: "lb" }] });
  const deleted = held.waiting.find(({ change }) => change.action === "delete").key;
  expect((await owner.call("PUT", "/reminders", { ...held.reminders[0], id: deleted })).status).toBe(410);
  await store.close();
});

it.for([
  { unsent: "skipped", onServer: "given", kept: ["given", "skipped"] },
  { unsent: "given", onServer: "skipped", kept: ["given"] },
])("lets no skip hide a giving, where version 1 had $unsent unsent", async ({ unsent, onServer, kept }) => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { path, held } = released(1);
  // The skip is saved later, so it would win a contest of times.
  const [{ reminderId, petId }, date] = [held.doses[0], "2026-03-09"];
  const row = (status) => {
    const at = `${date}T0${status === "given" ? 8 : 9}:00:00.000Z`;
    return { ...held.doses[0], date, status, at, updatedAt: at };
  };
  const driver = openNodeDriver(path);
  const key = `${date}/${reminderId}`;
  await driver.run("INSERT INTO records VALUES ('doses', ?, ?, ?)", [key, petId, JSON.stringify(row(unsent))]);
  await driver.run("INSERT INTO outbox (kind, key, pet_id, change_id) VALUES ('doses', ?, ?, 'dose')", [key, petId]);
  await driver.close();

  const { owner, store, sync } = await openDevice(server, undefined, { path });
  await sync();
  await push(owner, fromVersion1("doses", row(onServer)));
  await sync();
  const doses = await store.doses({ from: date, to: date });
  expect(doses.map(({ status, at }) => [status, at]).sort()).toEqual(kept.map((status) => [status, row(status).at]));
  await store.close();
});

it("leaves alone a database that a newer app has written", async () => {
  const path = join(folder, "newer.db");
  const driver = openNodeDriver(path);
  await driver.exec("PRAGMA user_version = 999");
  await driver.close();
  await expect(openTestStore({ path })).rejects.toThrow("newer version of the app");
});
