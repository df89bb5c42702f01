import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { aReminder } from "../../../core/src/reminders/testing/household";
import { petRow, save as recordOf } from "../../../server/src/records/testing/rows";
import { at, scene, times } from "./testing/scene";

const MARIA = randomUUID();

/** The phone of someone who cares for Maria's cat, which has insulin at 08:00 and 23:45. */
async function carersPhone(os: "ios" | "android", { endsAtMs = null as number | null, followUps = 0 } = {}) {
  const setting = await scene(os, at("11 07:00"));
  const { store, phone } = setting;
  const people = [
    { id: MARIA, name: "Maria", role: "owner", until: null },
    { id: store.userId, name: "Anna", role: "carer", until: null },
  ];
  const invitation = { id: randomUUID(), until: null, endsAt: endsAtMs && new Date(endsAtMs).toISOString() };
  await store.takeHouseholds([{ ownerId: MARIA, invitation, people, phones: [] }]);
  const pet = petRow({ name: "Tom" });
  const [morning, night] = ["08:00", "23:45"].map((time) =>
    aReminder({ id: randomUUID(), petId: pet.id, time, followUps }),
  );
  const records = [recordOf("pets", pet, MARIA), ...[morning, night].map((it) => recordOf("reminders", it, MARIA))];
  await store.applyPage(MARIA, { records, receipt: 1, cursor: "3", more: false });
  async function choose(alerts) {
    await store.chooseAlerts(MARIA, alerts);
    await phone.settle();
  }
  await phone.settle();
  return { ...setting, morning, choose };
}

describe.for(["ios", "android"] as const)("a carer's phone on %s", (os) => {
  test("sets nothing until they choose, and then says whose pet it is and to check first", async () => {
    const { phone, system, choose } = await carersPhone(os);
    expect(system.stored.size).toBe(0);
    await choose("on-time");
    expect(phone.waitUntil(at("11 08:01")).map(({ content }) => content)).toMatchObject([
      { title: "Tom (Maria's): Insulin", body: expect.stringContaining("check first") },
    ]);
    await choose("off");
    expect([...system.stored.keys(), ...system.tray.keys()]).toEqual([]);
  });

  test("alerts 30 minutes later, even if opened meanwhile, unless it has heard of a record", async () => {
    const { phone, choose, record, morning } = await carersPhone(os, { followUps: 1 });
    await choose("later");
    expect(phone.waitUntil(at("11 08:10"))).toEqual([]);
    await phone.open();
    expect(times(phone.waitUntil(at("11 08:31")))).toEqual([at("11 08:30")]);
    await phone.open();
    expect(times(phone.waitUntil(at("12 08:10")))).toEqual(
      ["11 09:00", "12 00:15", "12 00:45"].map((time) => at(time)),
    );
    await record(morning, "2027-01-12", "given");
    expect(phone.waitUntil(at("12 12:00"))).toEqual([]);
  });

  test.for([
    ["on-time", ["11 08:00", "11 08:30", "11 20:00", "11 23:45"]],
    ["later", ["11 08:30", "11 09:00", "11 20:00", "11 23:59"]],
  ])("alerting %s, says that it will stop and does so after the last day, never opened", async ([alerts, expected]) => {
    const { phone, store, choose } = await carersPhone(os, { endsAtMs: at("12 00:00"), followUps: 1 });
    await choose(alerts);
    phone.kill();
    const shown = phone.waitUntil(at("20 00:00"));
    expect(times(shown)).toEqual(expected.map((time) => at(time)));
    expect(shown[2].content.title).toBe("Alerts for Maria's pets stop in 4 hours");
    await phone.open();
    expect((await store.pets()).map(({ name }) => name)).not.toContain("Tom");
  });

  test("once removed, cancels that household's alerts, says so, and keeps their own", async () => {
    const { phone, store, choose, save } = await carersPhone(os);
    await save();
    await choose("on-time");
    await store.takeHouseholds([]);
    await phone.settle();
    const shown = phone.waitUntil(at("12 07:00")).map(({ content }) => content);
    expect(shown.map(({ title }) => title)).toEqual(["Alerts for Maria's pets have stopped", "Miso: Insulin"]);
    expect(shown[1].body).not.toContain("check first");
  });
});
