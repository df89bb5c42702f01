import { randomUUID } from "node:crypto";
import { plannedOn } from "@senior-pet-care/core";
import { describe, expect, it } from "vitest";
import { z } from "zod";
import type { SqlDriver } from "@/platform/storage/sql-driver";
import { createStore } from "./create-store";
import { definePreference } from "./preferences";
import { ALL_DAYS, doseDraft, logDraft, petDraft, reminderDraft } from "./testing/drafts";
import { openNodeDriver } from "./testing/node-driver";
import { openTestStore, TEST_USER_ID } from "./testing/test-store";

const openOn = (driver: SqlDriver) => createStore({ driver, userId: TEST_USER_ID, now: Date.now, newUuid: randomUUID });

describe("saving on the device", () => {
  it("edits a day's log rather than adding a second, and sends it once", async () => {
    const store = await openTestStore();
    const pet = await store.save("pets", petDraft());
    const first = await store.save("logs", logDraft(pet.id));
    await store.save("logs", logDraft(pet.id, { mood: 1 }));
    expect(await store.logs(ALL_DAYS)).toMatchObject([{ id: first.id, mood: 1 }]);
    expect(await store.unsentCount()).toBe(2);
  });

  it("changes no past dose of a course when the clock is days slow, once it has heard the server's", async () => {
    const store = await openTestStore({ now: () => Date.parse("2026-03-07T12:00:00Z") });
    const pet = await store.save("pets", petDraft());
    const course = await store.save("reminders", reminderDraft(pet.id));
    const present = { nowMs: Date.parse("2026-03-10T12:00:00Z"), deviceZone: "UTC" };
    store.noteServerTime(present.nowMs);
    const regimen = [{ ...course.regimen[0], doses: [{ slot: "1", amount: "1 unit" }] }];
    const edited = await store.save("reminders", { ...course, regimen });
    const amounts = ["2026-03-08", "2026-03-10", "2026-03-11"].map((day) => plannedOn(edited, day, present)[0].amount);
    expect(amounts).toEqual(["2 units", "2 units", "1 unit"]);
  });

  it("stamps an edit later than its row when the clock has gone back", async () => {
    let nowMs = Date.parse("2026-03-10T12:00:00Z");
    const store = await openTestStore({ now: () => nowMs });
    const pet = await store.save("pets", petDraft());
    nowMs = Date.parse("2020-01-01T00:00:00Z");
    expect(await store.save("pets", { ...pet, name: "Miso" })).toMatchObject({
      createdAt: pet.createdAt,
      updatedAt: "2026-03-10T12:00:00.001Z",
    });
  });

  it("keeps no row whose outbox entry could not be written", async () => {
    const driver = openNodeDriver();
    const store = await openOn(driver);
    await driver.exec("CREATE TRIGGER full BEFORE INSERT ON outbox BEGIN SELECT RAISE(ROLLBACK, 'disk is full'); END");
    await expect(store.save("pets", petDraft())).rejects.toThrow("disk is full");
    expect(await store.pets()).toEqual([]);
  });

  it("saves a log and its doses together or not at all, naming the bad field", async () => {
    const store = await openTestStore();
    const pet = await store.save("pets", petDraft());
    const reminder = await store.save("reminders", reminderDraft(pet.id));
    const saving = store.saveAll(async ({ save }) => {
      await save("doses", doseDraft(reminder));
      await save("logs", logDraft(pet.id, { mood: 6 }));
    });
    await expect(saving).rejects.toMatchObject({ field: "mood" });
    expect(await store.doses(ALL_DAYS)).toEqual([]);
  });

  it("lets overlapping saves all finish, whichever of them fails", async () => {
    const store = await openTestStore();
    await Promise.allSettled(["A", "", "B"].map((name) => store.save("pets", petDraft({ name }))));
    expect((await store.pets()).map((pet) => pet.name).sort()).toEqual(["A", "B"]);
  });

  it("never shows a read the rows of a save that then fails", async () => {
    const store = await openTestStore();
    const pet = await store.save("pets", petDraft());
    let isSaving = true;
    const saving = store.saveAll(async ({ save }) => {
      for (const title of ["Insulin", ""]) await save("reminders", reminderDraft(pet.id, { title }));
    });
    void saving.catch(() => (isSaving = false));
    while (isSaving) expect(await store.reminders()).toEqual([]);
    await expect(saving).rejects.toMatchObject({ field: "title" });
  });

  it("deletes a pet with all that is its own, and refuses to bring any of it back", async () => {
    const store = await openTestStore();
    const [gone, kept] = [await store.save("pets", petDraft()), await store.save("pets", petDraft({ name: "Miso" }))];
    for (const pet of [gone, kept]) {
      await store.save("logs", logDraft(pet.id));
      await store.save("doses", doseDraft(await store.save("reminders", reminderDraft(pet.id))));
    }
    await store.remove("pets", gone);
    const left = [await store.reminders(), await store.logs(ALL_DAYS), await store.doses(ALL_DAYS)].flat();
    expect(left.map((row) => row.petId)).toEqual([kept.id, kept.id, kept.id]);
    await expect(store.save("pets", gone)).rejects.toMatchObject({ code: "deleted" });
    await expect(store.save("logs", logDraft(gone.id))).rejects.toMatchObject({ code: "deleted" });
  });

  it("keeps the dose records of a deleted reminder", async () => {
    const store = await openTestStore();
    const reminder = await store.save("reminders", reminderDraft((await store.save("pets", petDraft())).id));
    await store.save("doses", doseDraft(reminder));
    await store.remove("reminders", reminder);
    expect([await store.reminders(), await store.doses(ALL_DAYS)]).toMatchObject([[], [{ status: "given" }]]);
  });

  it("tells subscribers which kinds changed", async () => {
    const store = await openTestStore();
    const pet = await store.save("pets", petDraft());
    const heard: unknown[] = [];
    store.subscribe((change) => heard.push(change));
    await store.save("logs", logDraft(pet.id));
    expect(heard).toEqual([{ topics: new Set(["logs", "sync"]), origin: "device" }]);
  });
});

it("subscribers hear of a long history once, with its last page", async () => {
  const [source, store] = [await openTestStore(), await openTestStore()];
  const pet = await source.save("pets", petDraft());
  const log = await source.save("logs", logDraft(pet.id, { date: "2020-01-01", note: 'Said "ミャー"\n' }));
  const [petRecord, { kind, key, edits }] = await source.nextBatch("");
  const heard: boolean[] = [];
  store.subscribe(({ topics }) => heard.push(topics.has("logs")));
  for (const page of [{ records: [petRecord] }, { history: JSON.stringify({ [`${kind}/${key}`]: edits }) }, {}, {}]) {
    await store.applyPage("", { records: [], ...page, receipt: 1, cursor: "1", more: heard.length < 2 });
  }
  expect(heard).toEqual([false, false, true, false]);
  expect(await store.log(pet.id, "2020-01-01")).toEqual(log);
});

describe("reading days", () => {
  it("includes both ends, and searches by key instead of scanning history", async () => {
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
    const { id: petId } = await store.save("pets", petDraft());
    for (const day of [1, 2, 3, 4]) await store.save("logs", logDraft(petId, { date: `2026-03-0${day}` }));
    plans.length = 0;

    const days = { from: "2026-03-02", to: "2026-03-03" };
    expect(await store.logs(days)).toMatchObject([{ date: days.from }, { date: days.to }]);
    expect(await store.logs({ petId, ...days })).toHaveLength(2);
    expect(await store.latestLog(petId)).toMatchObject({ date: "2026-03-04" });
    expect(plans).toEqual(Array(3).fill(expect.stringContaining("PRIMARY KEY (kind=? AND key>? AND key<?)")));
  });
});

describe("preferences", () => {
  const unit = definePreference("unit", z.enum(["kg", "lb"]), "kg");

  it("last, stay out of the outbox, and fall back when the stored value no longer fits", async () => {
    const driver = openNodeDriver();
    await (await openOn(driver)).setPreference(unit, "lb");
    const reopened = await openOn(driver);
    expect(reopened.preference(unit)).toBe("lb");
    expect(reopened.preference(definePreference(unit.key, z.number(), 7))).toBe(7);
    expect(await reopened.unsentCount()).toBe(0);
  });

  it("return to the saved value when a write fails", async () => {
    const store = await openTestStore();
    await store.close();
    await expect(store.setPreference(unit, "lb")).rejects.toThrow();
    expect(store.preference(unit)).toBe("kg");
  });
});
