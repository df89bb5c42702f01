import { SECOND_MS } from "@senior-pet-care/core";
import { describe, expect, test, vi } from "vitest";
import { BISCUIT, household, MISO } from "../../../core/src/reminders/testing/household";
import { at, scene, times } from "./testing/scene";

describe.for(["ios", "android"] as const)("on %s", (os) => {
  test("a second run changes nothing, and an edit touches only its own alerts", async () => {
    const { phone, save, system } = await scene(os, at("11 07:00"));
    for (const reminder of household({ endDate: "2027-01-15" })) await save(reminder);
    const tablet = await save({ title: "Tablet", endDate: "2027-01-13" });
    system.changes.length = 0;
    await phone.open();
    expect(system.changes).toEqual([]);
    await save({ ...tablet, dose: "1 tablet" });
    expect(system.changes).toEqual(
      ["11", "12", "13"].map((day) => `schedule reminder/dose/${tablet.id}/2027-01-${day}/1`),
    );
  });

  test("switching off, or deleting the reminder or its pet, leaves no alert pending or showing", async () => {
    const { phone, save, store, system } = await scene(os, at("11 07:00"));
    const [off, deleted] = [await save(), await save(), await save({ petId: BISCUIT.id })];
    expect(phone.waitUntil(at("11 08:01"))).toHaveLength(3);
    await save({ ...off, enabled: false });
    await save({ ...deleted, deleted: true });
    await store.remove("pets", BISCUIT);
    await phone.settle();
    expect([...system.stored.keys(), ...system.tray.keys()]).toEqual([]);
  });

  test("renaming a pet renames its alerts", async () => {
    const { phone, save, store } = await scene(os, at("11 07:00"));
    await save();
    await store.save("pets", { ...(await store.pet(MISO.id))!, name: "Mochi" });
    await phone.settle();
    expect(phone.waitUntil(at("11 09:00"))[0]?.content.title).toBe("Mochi: Insulin");
  });

  test("Snooze alerts ten minutes later, survives a kill, and is cancelled for good by a record", async () => {
    const { phone, save, record } = await scene(os, at("11 07:00"));
    const insulin = await save();
    phone.kill();
    await phone.press(phone.waitUntil(at("11 08:02"))[0]!, "snooze");
    phone.kill();
    await phone.open();
    const again = phone.waitUntil(at("11 08:13"));
    expect(times(again)).toEqual([at("11 08:12")]);
    await phone.press(again[0]!, "snooze");
    await record(insulin, "2027-01-11", "given");
    await record(insulin, "2027-01-11", "undo");
    expect(phone.waitUntil(at("11 23:00"))).toEqual([]);
  });

  test("Given adds to a record made elsewhere, and a replayed Given does not take back an undo", async () => {
    const { phone, save, record, doses } = await scene(os, at("11 07:00"));
    const insulin = await save();
    const [shown] = phone.waitUntil(at("11 08:30"));
    await record(insulin, "2027-01-11", "given", at("11 08:05"));
    await phone.press(shown!, "given");
    const instants = ["2027-01-11T13:05:00.000Z", "2027-01-11T13:30:00.000Z"];
    expect(await doses("2027-01-11")).toMatchObject([{ records: instants.map((at) => ({ at })) }]);
    for (let count = 0; count < 2; count++) await record(insulin, "2027-01-11", "undo");
    phone.kill();
    await phone.press(shown!, "given");
    expect(await doses("2027-01-11")).toMatchObject([{ records: [] }]);
  });

  test("Given records the amount that the alert said, and no time if it is tapped hours late", async () => {
    const { phone, save, doses } = await scene(os, at("11 07:00"));
    const insulin = await save();
    const [first] = phone.waitUntil(at("11 08:05"));
    await save({ ...insulin, dose: "4 units" });
    await phone.press(first!, "given");
    await phone.press(phone.waitUntil(at("12 17:00"))[0]!, "given");
    expect([...(await doses("2027-01-11")), ...(await doses("2027-01-12"))]).toMatchObject([
      { records: [{ amount: "2 units", at: "2027-01-11T13:05:00.000Z" }] },
      { records: [{ amount: "4 units", at: null }] },
    ]);
  });

  test("an unanswered alert comes again with the app closed, and Given on both is one giving", async () => {
    const { phone, save, doses } = await scene(os, at("11 07:00"));
    await save({ followUps: 2 });
    phone.kill();
    const shown = phone.waitUntil(at("11 08:45"));
    expect(times(shown)).toEqual([at("11 08:00"), at("11 08:30")]);
    for (const alert of shown) await phone.press(alert, "given");
    expect(await doses("2027-01-11")).toMatchObject([{ records: [{ status: "given" }] }]);
    expect(phone.waitUntil(at("12 07:59"))).toEqual([]);
  });

  test("starting with the next dose ends a snooze and the follow-ups", async () => {
    const { phone, save } = await scene(os, at("11 07:00"));
    const insulin = await save({ followUps: 2 });
    await phone.press(phone.waitUntil(at("11 08:02"))[0]!, "snooze");
    await save({ ...insulin, time: "10:00", followUps: 2 });
    await phone.app!.reminders.snooze({ reminderId: insulin.id, slot: "1", date: "2027-01-11" }, null);
    expect(times(phone.waitUntil(at("12 10:01")))).toEqual([at("12 10:00")]);
  });

  test("a refill alert comes once, and stays in the tray", async () => {
    const { phone, save, system } = await scene(os, at("11 07:00"));
    await save({ repeat: "asNeeded", stock: { quantity: 2, unit: null, countedAt: "2027-01-11T00:00:00Z" } });
    expect(phone.waitUntil(at("11 10:01"))).toMatchObject([
      { content: { body: "Time for a refill. Little is left." } },
    ]);
    await phone.open();
    expect([system.tray.size, phone.waitUntil(at("20 00:00"))]).toEqual([1, []]);
  });

  test("a dose that has alerted stays silent at a later time that day, unless the owner asks", async () => {
    const { phone, save } = await scene(os, at("11 07:00"));
    const insulin = await save();
    phone.waitUntil(at("11 08:30"));
    await save({ ...insulin, time: "09:00" });
    expect(phone.waitUntil(at("11 09:30"))).toEqual([]);
    await save({ ...insulin, time: "10:00" });
    await phone.app!.reminders.snooze({ reminderId: insulin.id, slot: "1", date: "2027-01-11" }, at("11 10:00"));
    expect(times(phone.waitUntil(at("12 11:00")))).toEqual([at("11 10:00"), at("12 10:00")]);
  });

  test("a clock that ran a day fast silences nothing once it is put right", async () => {
    const { phone, save } = await scene(os, at("11 07:00"));
    await save();
    phone.waitUntil(at("12 09:00"));
    await phone.open();
    phone.clock.nowMs = at("11 07:10");
    await phone.open();
    expect(times(phone.waitUntil(at("12 09:00")))).toEqual([at("11 08:00"), at("12 08:00")]);
  });

  test("a dose saved in its last moment still alerts", async () => {
    const { phone, save } = await scene(os, at("11 08:00") - 1);
    await save({ repeat: "once", startDate: "2027-01-11" });
    expect(phone.waitUntil(at("11 08:01"))).toHaveLength(1);
  });

  test("other notifications are left alone, shown in the foreground, and open their route", async () => {
    const { phone, save, system } = await scene(os, at("11 07:00"));
    const notification = (identifier: string, href: string) => ({
      identifier,
      content: { data: { href } },
      trigger: null,
    });
    system.schedule(notification("call", "/call"));
    system.stored.set("later", notification("later", "/call"));
    await save();
    await phone.app!.reminders.cancelAll();
    expect([[...system.stored.keys()], [...system.tray.keys()]]).toEqual([["later"], ["call"]]);
    expect(await phone.app!.process.handler?.handleNotification(undefined as never)).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: true,
    });

    await phone.press(system.tray.get("call")!);
    expect(phone.state.route).toBe("/call");
    await phone.press({ ...notification("push", "//elsewhere.example"), atMs: 0 });
    expect(phone.state.route).toBeNull();
  });

  test("sign-out cancels everything, even against a run that is under way", async () => {
    const { phone, store, save, system } = await scene(os, at("11 07:00"));
    const insulin = await save({ endDate: "2027-02-28" });
    await store.save("reminders", { ...insulin, times: { 1: "09:00" } });
    phone.hasResident = false;
    await phone.app!.reminders.cancelAll();
    await phone.open();
    expect(system.stored.size).toBe(0);
  });

  test("the test alert outlives a run, and an alert from another version of the app does not", async () => {
    const { phone, system } = await scene(os, at("11 07:00"));
    system.stored.set("reminder/old", { identifier: "reminder/old", content: { data: { alert: 1 } }, trigger: null });
    await phone.app!.reminders.sendTestAlert();
    await phone.open();
    expect([...system.stored.keys()]).toEqual(["reminder/test"]);
    expect(times(phone.waitUntil(at("11 07:01")))).toEqual([at("11 07:00") + 5 * SECOND_MS]);
  });

  test("an alert that the system refuses is reported, spares the rest, and is set by the next run", async () => {
    const { phone, save, system } = await scene(os, at("11 07:00"));
    vi.spyOn(console, "warn").mockImplementationOnce(() => {});
    vi.spyOn(phone.app!.device, "schedule").mockRejectedValueOnce(new Error("Refused"));
    await save({ endDate: "2027-01-13" });
    expect([phone.state.failed, system.stored.size]).toEqual([true, 2]);
    await phone.open();
    expect([phone.state.failed, system.stored.size]).toEqual([false, 3]);
  });
});

test("Android's late alert survives a launch after its time, but not a record", async () => {
  const { phone, save, record, system } = await scene("android", at("11 07:00"));
  system.exactAllowed = false;
  const insulin = await save();
  phone.kill();
  phone.waitUntil(at("11 08:10"));
  await phone.open();
  expect(times(phone.waitUntil(at("12 08:10")))).toEqual([at("11 08:30")]);
  await record(insulin, "2027-01-12", "given");
  expect(phone.waitUntil(at("12 23:00"))).toEqual([]);
});

test("Android's Given works without opening the app; iOS opens it at the dose", async () => {
  for (const os of ["android", "ios"] as const) {
    const { phone, save, system } = await scene(os, at("11 07:00"));
    const { id } = await save();
    phone.kill();
    await phone.press(phone.waitUntil(at("11 08:01"))[0]!, "given");
    expect(phone.state.route).toBe(os === "ios" ? `/today?date=2027-01-11&reminderId=${id}&slot=1` : null);
    expect(system.tray.size).toBe(0);
  }
});

test("a shared alert has no buttons and opens Today", async () => {
  const { phone, save } = await scene("ios", at("11 07:00"));
  for (const reminder of household({ endDate: "2027-04-10" })) await save(reminder);
  const shared = phone.waitUntil(at("20 08:01")).at(-1)!;
  expect(shared.content).toMatchObject({ title: "3 reminders for Miso and Biscuit" });
  expect(shared.content.categoryIdentifier).toBeUndefined();
  await phone.press(shared);
  expect(phone.state.route).toBe("/today");
});
