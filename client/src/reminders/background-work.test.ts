import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";
import { petDraft, reminderDraft } from "@/store/testing/drafts";
import { createExchange, syncFully } from "@/sync/exchange";
import { openDevice } from "@/sync/testing/test-device";
import { startTestServer, type TestServer } from "../../../server/src/testing";
import { createBackgroundWork } from "./background-work";
import { notificationOf } from "./testing/simulated-expo";
import { SimulatedPhone } from "./testing/simulated-phone";

const MORNING = "2027-01-11T07:00:00Z";
const TODAY = { from: "2027-01-11", to: "2027-01-11" };

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ now: MORNING })));
afterAll(() => server.close());

/** An Android phone that holds alerts for insulin at 08:00 with its app closed, and another device of the household. */
async function closedPhone() {
  const phone = await SimulatedPhone.create("android", { nowMs: Date.parse(MORNING) }, "UTC");
  const other = await openDevice(server, undefined, { now: () => phone.clock.nowMs });
  onTestFinished(() => expect(phone.system.violations).toEqual([]));
  const pet = await other.store.save("pets", petDraft());
  const insulin = await other.store.save("reminders", reminderDraft(pet.id, { timeZone: "UTC" }));
  await other.sync();
  const exchange = createExchange(phone.store, other.http);
  await syncFully(exchange);
  await phone.open();
  phone.kill();

  function wake({ isOnline = true } = {}) {
    const { reminders, device } = phone.wake();
    return { device, ...createBackgroundWork({ reminders, sync: async () => isOnline && syncFully(exchange) }) };
  }
  async function pressGiven(options?) {
    const [shown] = phone.waitUntil("2027-01-11T08:01:00Z");
    const { device, onAnswer } = wake(options);
    await onAnswer(device.readAnswer({ actionIdentifier: "given", notification: notificationOf(phone.system, shown) }));
  }
  const othersDoses = () => other.sync().then(() => other.store.doses(TODAY));
  return { phone, other, insulin, wake, pressGiven, othersDoses };
}

test("Given on an alert reaches the other carer while the app stays closed", async () => {
  const { pressGiven, othersDoses } = await closedPhone();
  await pressGiven();
  expect(await othersDoses()).toMatchObject([{ status: "given" }]);
});

test("Given without a network is sent by the next top-up", async () => {
  const { pressGiven, wake, othersDoses } = await closedPhone();
  await pressGiven({ isOnline: false });
  expect(await othersDoses()).toEqual([]);
  await wake().topUp();
  expect(await othersDoses()).toMatchObject([{ status: "given" }]);
});

test("a medicine that was stopped on another device stops alerting at the next top-up", async () => {
  const { phone, other, insulin, wake } = await closedPhone();
  await other.store.remove("reminders", insulin);
  await other.sync();
  await wake().topUp();
  expect(phone.waitUntil("2027-01-12T09:00:00Z")).toEqual([]);
});

test("a top-up sets every alert again only twice a day, or when a permission has changed", async () => {
  const { phone, wake } = await closedPhone();
  async function changesAt(instant: string) {
    phone.waitUntil(instant);
    phone.system.changes.length = 0;
    await wake().topUp();
    return phone.system.changes.length;
  }
  expect(await changesAt("2027-01-11T07:15:00Z")).toBe(0);

  phone.system.exactAllowed = false;
  phone.system.killAlarms();
  await changesAt("2027-01-11T07:30:00Z");
  expect(phone.system.armed.size).toBe(phone.system.stored.size);

  expect(await changesAt("2027-01-11T19:45:00Z")).toBeGreaterThan(400);
});
