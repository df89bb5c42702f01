import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { z } from "zod";
import type { SqlDriver } from "@/platform/storage/sql-driver";
import { createStore } from "./create-store";
import { definePreference, weightUnitPreference } from "./preferences";
import { ALL_DAYS, doseDraft, logDraft, petDraft, reminderDraft } from "./testing/drafts";
import { openNodeDriver } from "./testing/node-driver";
import { openTestStore } from "./testing/test-store";

const openOn = (driver: SqlDriver) =>
  createStore({ driver, now: Date.now, newUuid: randomUUID, newLocalId: randomUUID });

describe("saving on the device", () => {
  it("edits a day's log rather than adding a second, and queues it once", async () => {
    const store = await openTestStore();
    const pet = await store.savePet(petDraft());
    const first = await store.saveLog(logDraft(pet.id));
    await store.saveLog(logDraft(pet.id, { mood: 1 }));
    expect(await store.logs(ALL_DAYS)).toMatchObject([{ id: first.id, mood: 1 }]);
    expect(await store.unsentCount()).toBe(2);
  });

  it("stamps an edit later than its row when the clock has gone back", async () => {
    let nowMs = Date.parse("2026-03-10T12:00:00Z");
    const store = await openTestStore({ now: () => nowMs });
    const pet = await store.savePet(petDraft());
    nowMs = Date.parse("2020-01-01T00:00:00Z");
    expect(await store.savePet(pet)).toMatchObject({ createdAt: pet.createdAt, updatedAt: "2026-03-10T12:00:00.001Z" });
  });

  it("keeps no row whose queue entry could not be written", async () => {
    const driver = openNodeDriver();
    const store = await openOn(driver);
    await driver.exec("CREATE TRIGGER full BEFORE INSERT ON outbox BEGIN SELECT RAISE(ROLLBACK, 'disk is full'); END");
    await expect(store.savePet(petDraft())).rejects.toThrow("disk is full");
    expect(await store.pets()).toEqual([]);
  });

  it("saves a log and its doses together or not at all, naming the bad field", async () => {
    const store = await openTestStore();
    const pet = await store.savePet(petDraft());
    const reminder = await store.saveReminder(reminderDraft(pet.id));
    await expect(store.saveLog(logDraft(pet.id, { mood: 6 }), [doseDraft(reminder)])).rejects.toMatchObject({
      field: "mood",
    });
    expect(await store.doses(ALL_DAYS)).toEqual([]);
  });

  it("lets overlapping saves all finish, whichever of them fails", async () => {
    const store = await openTestStore();
    await Promise.allSettled(["A", "", "B"].map((name) => store.savePet(petDraft({ name }))));
    expect((await store.pets()).map((pet) => pet.name).sort()).toEqual(["A", "B"]);
  });

  it("never shows a read the rows of a save that then fails", async () => {
    const store = await openTestStore();
    const pet = await store.savePet(petDraft());
    let isSaving = true;
    const saving = store.saveReminders([reminderDraft(pet.id), reminderDraft(pet.id, { title: "" })]);
    void saving.catch(() => (isSaving = false));
    while (isSaving) expect(await store.reminders()).toEqual([]);
    await expect(saving).rejects.toMatchObject({ field: "title" });
  });

  it("deletes a pet with all that is its own, and refuses to bring any of it back", async () => {
    const store = await openTestStore();
    const [gone, kept] = [await store.savePet(petDraft()), await store.savePet(petDraft({ name: "Miso" }))];
    for (const pet of [gone, kept]) {
      await store.saveLog(logDraft(pet.id), [doseDraft(await store.saveReminder(reminderDraft(pet.id)))]);
    }
    await store.deletePet(gone.id);
    const left = [await store.reminders(), await store.logs(ALL_DAYS), await store.doses(ALL_DAYS)].flat();
    expect(left.map((row) => row.petId)).toEqual([kept.id, kept.id, kept.id]);
    await expect(store.savePet(gone)).rejects.toMatchObject({ code: "deleted" });
    await expect(store.saveLog(logDraft(gone.id))).rejects.toMatchObject({ code: "deleted" });
  });

  it("keeps the dose records of a deleted reminder", async () => {
    const store = await openTestStore();
    const reminder = await store.saveReminder(reminderDraft((await store.savePet(petDraft())).id));
    await store.saveDose(doseDraft(reminder));
    await store.deleteReminder(reminder.id);
    expect([await store.reminders(), await store.doses(ALL_DAYS)]).toMatchObject([[], [{ status: "given" }]]);
  });

  it("tells subscribers which kinds changed", async () => {
    const store = await openTestStore();
    const pet = await store.savePet(petDraft());
    const heard: unknown[] = [];
    store.subscribe((change) => heard.push(change));
    await store.saveLog(logDraft(pet.id));
    expect(heard).toEqual([{ topics: new Set(["logs", "sync"]), origin: "device" }]);
  });
});

describe("reading days", () => {
  it("includes both ends, and searches an index instead of scanning or sorting history", async () => {
    const driver = openNodeDriver();
    const plans: string[] = [];
    const store = await openOn({
      ...driver,
      async all(sql, params) {
        const plan = await driver.all<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`, params);
        plans.push(plan.map((step) => step.detail).join("; "));
        return driver.all(sql, params);
      },
    });
    const { id: petId } = await store.savePet(petDraft());
    for (const day of [1, 2, 3, 4]) await store.saveLog(logDraft(petId, { date: `2026-03-0${day}` }));
    plans.length = 0;

    const days = { from: "2026-03-02", to: "2026-03-03" };
    expect(await store.logs(days)).toMatchObject([{ date: days.from }, { date: days.to }]);
    expect(await store.logs({ petId, ...days })).toHaveLength(2);
    expect(await store.latestLog(petId)).toMatchObject({ date: "2026-03-04" });
    expect(plans.map((plan) => plan.replace(/^SEARCH records USING INDEX \w+ /, ""))).toEqual([
      "(kind=? AND key>? AND key<?)",
      "(pet_id=? AND kind=? AND key>? AND key<?)",
      "(pet_id=? AND kind=?)",
    ]);
  });
});

describe("preferences", () => {
  it("last, stay out of the queue, and fall back when the stored value no longer fits", async () => {
    const driver = openNodeDriver();
    await (await openOn(driver)).setPreference(weightUnitPreference, "lb");
    const reopened = await openOn(driver);
    expect(reopened.preference(weightUnitPreference)).toBe("lb");
    expect(reopened.preference(definePreference(weightUnitPreference.key, z.number(), 7))).toBe(7);
    expect(await reopened.unsentCount()).toBe(0);
  });

  it("return to the saved value when a write fails", async () => {
    const store = await openTestStore();
    await store.close();
    await expect(store.setPreference(weightUnitPreference, "lb")).rejects.toThrow();
    expect(store.preference(weightUnitPreference)).toBe("kg");
  });
});
