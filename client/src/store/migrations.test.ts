import { copyFileSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { doseLabel, flatReminderOf } from "@senior-pet-care/core";
import { afterAll, expect, it, onTestFinished } from "vitest";
import { openDevice } from "@/sync/testing/test-device";
import { pullRows } from "../../../server/src/records/testing/rows";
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

it("leaves alone a database that a newer app has written", async () => {
  const path = join(folder, "newer.db");
  const driver = openNodeDriver(path);
  await driver.exec("PRAGMA user_version = 999");
  await driver.close();
  await expect(openTestStore({ path })).rejects.toThrow("newer version of the app");
});
