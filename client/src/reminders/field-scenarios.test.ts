// Faults that other reminder apps have shipped, each with the right result.
import { DAY_MS, doseState, MINUTE_MS } from "@senior-pet-care/core";
import { describe, expect, test } from "vitest";
import { BISCUIT, household } from "../../../core/src/reminders/testing/household";
import { at, scene, times } from "./testing/scene";
import { alertOf } from "./testing/simulated-phone";

describe.for(["ios", "android"] as const)("on %s", (os) => {
  test("R1: a moved dose alerts once, saved twice or killed at any step", async () => {
    for (const steps of [0, 1, 2, 30, Infinity]) {
      const { phone, save } = await scene(os, at("11 15:00"));
      const insulin = await save({ time: "19:00", endDate: "2027-02-28" });
      await save({ time: "19:00", endDate: "2027-02-28", title: "Fluids" });
      phone.changesUntilKilled = steps;
      await Promise.all([save({ ...insulin, time: "20:30" }), save({ ...insulin, time: "20:30" })]);
      phone.kill();
      await phone.open();
      const shown = phone
        .waitUntil(at("12 00:00"))
        .filter((it) => alertOf(it).doses.some(({ reminderId }) => reminderId === insulin.id));
      expect(times(shown)).toEqual([at("11 20:30")]);
    }
  });

  test("R1: a dose that was given does not alert at its new time", async () => {
    const { phone, save, record } = await scene(os, at("11 15:00"));
    const insulin = await save({ time: "19:00" });
    await record(insulin, "2027-01-11", "given");
    await save({ ...insulin, time: "20:30" });
    expect(times(phone.waitUntil(at("12 23:00")))).toEqual([at("12 20:30")]);
  });

  test("R2: Given after midnight credits the alert's day, and the next day still alerts", async () => {
    const { phone, save, doses } = await scene(os, at("10 12:00"));
    await save({ petId: BISCUIT.id, time: "23:30" });
    phone.kill();
    await phone.press(phone.waitUntil(at("11 00:20"))[0]!, "given");
    expect(await doses("2027-01-10")).toMatchObject([
      { records: [{ status: "given", at: "2027-01-11T05:20:00.000Z" }] },
    ]);
    expect(await doses("2027-01-11")).toMatchObject([{ records: [] }]);
    expect(times(phone.waitUntil(at("12 00:00")))).toEqual([at("11 23:30")]);
  });

  test("R3: choosing Los Angeles time after today's alert gives the next one tomorrow", async () => {
    const { phone, save } = await scene(os, at("11 07:00"));
    const supplement = await save({ time: "09:00" });
    phone.kill();
    expect(phone.waitUntil("2027-01-11T15:00:00Z")).toHaveLength(1);
    phone.timeZone = "America/Los_Angeles";
    await phone.open();
    await save({ ...supplement, timeZone: phone.timeZone });
    expect(times(phone.waitUntil("2027-01-13T00:00:00Z"))).toEqual([Date.parse("2027-01-12T17:00:00Z")]);
  });

  test("R4: in London, insulin stays 12 hours apart on New York time", async () => {
    const { phone, save } = await scene(os, at("11 07:00"));
    await save({ evening: "20:00" });
    phone.timeZone = "Europe/London";
    await phone.open();
    expect(phone.waitUntil("2027-01-12T02:00:00Z")).toMatchObject([
      { atMs: Date.parse("2027-01-11T13:00:00Z"), content: { body: "2 units · Planned for 08:00 New York time" } },
      { atMs: Date.parse("2027-01-12T01:00:00Z"), content: { body: "2 units · Planned for 20:00 New York time" } },
    ]);
  });

  test("R5: after a restart at night there is one alert, without the app", async () => {
    const { phone, save } = await scene(os, at("10 07:00"));
    await save();
    phone.waitUntil(at("11 03:00"));
    phone.reboot();
    expect(times(phone.waitUntil(at("11 23:00")))).toEqual([at("11 08:00")]);
  });

  test("R6: after a force-stop the dose shows as not recorded, and later alerts come once each", async () => {
    const { phone, save, doses } = await scene(os, at("11 07:00"));
    await save();
    phone.waitUntil(at("11 08:30"));
    phone.forceStop();
    phone.waitUntil(at("11 09:10"));
    await phone.open();
    expect(doseState((await doses("2027-01-11"))[0]!, phone.clock.nowMs)).toBe("missed");
    expect(times(phone.waitUntil(at("13 12:00")))).toEqual([at("12 08:00"), at("13 08:00")]);
  });

  test("R9: a tap on a cold start opens the dose once, or Pet List if the pet is gone", async () => {
    const { phone, save, store } = await scene(os, at("11 07:00"));
    const { id } = await save({ petId: BISCUIT.id });
    phone.kill();
    const [first, second] = phone.waitUntil(at("12 08:01"));
    await phone.press(first!);
    expect(phone.state.route).toBe(`/today?date=2027-01-11&reminderId=${id}&slot=1`);
    expect(phone.app?.process.lastResponse).toBeNull();

    phone.kill();
    await phone.press(first!);
    expect(phone.state.route).toBeNull();

    phone.kill();
    await store.remove("pets", BISCUIT);
    await phone.press(second!);
    expect(phone.state.route).toBe("/pets");
  });

  test("R10: two alerts for one medicine differ, and recording one leaves the other unrecorded and silent", async () => {
    const { phone, save, doses, system } = await scene(os, at("11 07:00"));
    await save({ evening: "20:00" });
    const shown = phone.waitUntil(at("11 20:01"));
    expect(shown.map(({ content }) => `${content.title}, ${content.body}`)).toEqual([
      "Miso: Insulin, 2 units · Planned for 08:00",
      "Miso: Insulin, 2 units · Planned for 20:00",
    ]);
    await phone.press(shown[1]!, "given");
    expect((await doses("2027-01-11")).map((dose) => doseState(dose, phone.clock.nowMs))).toEqual(["missed", "given"]);
    expect([...system.tray.values()]).toEqual([shown[0]]);
    expect(phone.waitUntil(at("12 07:59"))).toEqual([]);
  });

  test("R11: a swipe records nothing, a time can be given later, and undo makes a dose due again", async () => {
    const { phone, save, doses, record, system } = await scene(os, at("11 07:00"));
    const insulin = await save();
    const tablet = await save({ petId: BISCUIT.id, time: "20:00" });
    phone.waitUntil(at("11 17:00"));
    system.tray.clear();
    await phone.open();
    expect(await doses("2027-01-11")).toMatchObject([{ records: [] }, { records: [] }]);

    await record(insulin, "2027-01-11", "given", at("11 08:10"));
    await record(tablet, "2027-01-11", "given");
    await record(tablet, "2027-01-11", "undo");
    expect(await doses("2027-01-11")).toMatchObject([
      { records: [{ at: "2027-01-11T13:10:00.000Z" }] },
      { records: [] },
    ]);
    expect(times(phone.waitUntil(at("11 23:00")))).toEqual([at("11 20:00")]);
  });
});

test("R7: iOS holds no more than 64, misses no dose within the reach, and warns before it ends", async () => {
  const { phone, save, system } = await scene("ios", at("11 07:00"));
  for (const reminder of household({ endDate: "2027-04-10" })) await save({ ...reminder, followUps: 0 });
  const { reach } = phone.state;
  expect(system.stored.size).toBeLessThanOrEqual(64);
  phone.kill();
  expect(phone.waitUntil(at("31 07:00")).flatMap((it) => alertOf(it).doses)).toHaveLength(20 * 5 + 6);
  const last = phone.waitUntil(at("31 07:00") + 60 * DAY_MS).at(-1)!;
  expect(last.content.title).toBe("Open the app to keep your reminders");
  expect(last.atMs).toBeGreaterThan(reach!.lastAtMs);
  expect(last.atMs).toBeLessThan(reach!.runsOutAtMs);
});

test("R8: Android reports inexact alarms, and sets them all again once exact ones are allowed", async () => {
  const { phone, save, system } = await scene("android", at("11 07:00"));
  system.exactAllowed = false;
  await save();
  expect(phone.state.access).toMatchObject({ exact: false });
  expect(times(phone.waitUntil(at("11 10:00")))).toEqual([at("11 08:00") + 30 * MINUTE_MS]);

  system.exactAllowed = true;
  await phone.open();
  expect(phone.state.access).toMatchObject({ exact: true });
  expect(times(phone.waitUntil(at("12 10:00")))).toEqual([at("12 08:00")]);
});
