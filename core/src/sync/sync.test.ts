import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { parseRecord } from "./check";
import { deleteRecord, editRecord, overwriteRecord } from "./edit";
import { hasNews, mergeRecords } from "./merge";
import { addressOf, rowOf } from "./record";
import { fromUnsentVersion1, fromVersion1 } from "./version-1";

const ID = "00000000-0000-4000-8000-000000000001";
const DAY = { petId: ID, date: "2026-03-10" };
const SCORES = { id: ID, appetite: 2, mobility: 3, mood: 4 };
const NO_LOG = { ...addressOf("logs", DAY), edits: [] };

const on = (device, time) => ({ device, userId: ID, nowMs: Date.parse(`2026-03-10T${time}Z`) });
const edit = (record, after, author, before) => editRecord(record, { after, before }, author);
const log = (fields = {}) => edit(NO_LOG, { ...SCORES, ...fields }, on("a", "08:00"));
const joined = (a, b) => {
  expect(mergeRecords(a, b)).toEqual(mergeRecords(b, a));
  return rowOf(mergeRecords(a, b));
};

describe("two people's edits", () => {
  it("keep a weight, a medication and a note when the other saves only scores for that day", () => {
    const entries = { weightKg: 4.2, medsGiven: ["Fish oil"], note: "Vomited twice" };
    const blank = { ...SCORES, mood: 1, weightKg: null, medsGiven: [], note: null };
    expect(joined(log(entries), edit(NO_LOG, blank, on("b", "09:00")))).toMatchObject({ ...entries, mood: 1 });
  });

  it("give each field to the later of those who changed it", () => {
    const a = edit(log(), { appetite: 5, mood: 5 }, on("a", "10:00"));
    const b = edit(log(), { mobility: 1, mood: 1 }, on("b", "09:00"));
    expect(joined(a, b)).toMatchObject({ appetite: 5, mobility: 1, mood: 5, updatedAt: "2026-03-10T10:00:00.000Z" });
  });

  it("keep both notes, until someone who has seen both rewrites them", () => {
    const both = mergeRecords(log({ note: "Limping" }), edit(log(), { note: "Sick" }, on("b", "09:00")));
    expect(rowOf(both).note).toBe("Limping\n\nSick");
    expect(joined(both, edit(both, { note: "Both passed" }, on("b", "10:00"))).note).toBe("Both passed");
  });

  it("keep a note that arrived while a form was open, however long the two are together", () => {
    const [first, second] = ["a".repeat(1000), "b".repeat(1000)];
    const saved = edit(log({ note: first }), { note: second }, on("b", "09:00"), rowOf(log()));
    expect(rowOf(saved).note).toBe(`${first}\n\n${second}`);
    expect(rowOf(edit(saved, { ...rowOf(saved), mood: 1 }, on("b", "10:00"))).mood).toBe(1);
  });

  it("count each one's added and removed medications, even the same one twice", () => {
    const start = log({ medsGiven: ["Aspirin", "Oil"] });
    const a = edit(start, { medsGiven: ["Oil", "Gabapentin"] }, on("a", "09:00"));
    const b = edit(start, { medsGiven: ["Aspirin", "Oil", "Gabapentin"] }, on("b", "10:00"));
    expect(joined(a, b).medsGiven).toEqual(["Oil", "Gabapentin", "Gabapentin"]);
  });

  it("never mix one's birth date with the other's estimate", () => {
    const fields = { name: "Miso", species: "cat", createdAt: "2026-01-01T00:00:00Z", estimatedAgeYears: 12 };
    const pet = edit({ ...addressOf("pets", { id: ID }), edits: [] }, fields, on("a", "08:00"));
    const a = edit(pet, { birthDate: "2012-06-01", estimatedAgeYears: null }, on("a", "09:00"));
    const b = edit(pet, { estimatedAgeYears: 14 }, on("b", "10:00"));
    expect(joined(a, b)).toMatchObject({ birthDate: null, estimatedAgeYears: 14 });
  });
});

describe("an edit", () => {
  it("beats the one that it replaced, even if that is given a later time", () => {
    const earlier = log({ mood: 1 });
    const later = edit(earlier, { mood: 5 }, on("b", "07:00"));
    const fromTheFuture = { ...earlier, edits: earlier.edits.map((it) => ({ ...it, at: it.at + 1e9 })) };
    expect(joined(later, fromTheFuture).mood).toBe(5);
  });

  it("that changes nothing leaves the record as it was", () => {
    const saved = log({ note: "Fine" });
    expect(edit(saved, { ...rowOf(saved), note: " Fine " }, on("b", "09:00"))).toBe(saved);
  });

  it("takes the place of the same device's earlier ones, so a record does not grow", () => {
    let record = log();
    for (let turn = 0; turn < 50; turn++) record = edit(record, { note: `${turn}` }, on("ab"[turn % 2], "09:00"));
    expect(record.edits).toHaveLength(3);
  });

  it("of a log that was deleted meanwhile saves all that the person typed", () => {
    const seen = rowOf(log({ note: "Mine" }));
    const saved = edit(deleteRecord(log({ note: "Mine" })), { ...seen, mood: 1 }, on("b", "09:00"), seen);
    expect(rowOf(saved)).toMatchObject({ ...SCORES, mood: 1, note: "Mine" });
  });
});

describe("a deleted log", () => {
  it("keeps none of its text, and no older copy brings it back", () => {
    const deleted = deleteRecord(log({ note: "Wrong pet" }));
    expect(JSON.stringify(deleted)).not.toContain("Wrong pet");
    expect(joined(deleted, log({ note: "Wrong pet" }))).toBeNull();
  });

  it("leaves nothing of a correction that crossed it in the next log of that day", () => {
    const wrongPet = log({ medsGiven: ["Insulin"] });
    const corrected = edit(wrongPet, { weightKg: 31, medsGiven: ["Insulin", "Oil"], note: "Sick" }, on("b", "09:00"));
    const crossed = mergeRecords(deleteRecord(wrongPet), corrected);
    expect(rowOf(crossed)).toBeNull();
    const blank = { ...SCORES, weightKg: null, medsGiven: [], note: null };
    expect(joined(edit(crossed, blank, on("a", "10:00"), null), corrected)).toMatchObject(blank);
  });

  it("does not take with it a log of that day that its deleter never saw", () => {
    const unseen = edit(NO_LOG, { ...SCORES, note: "Right pet" }, on("b", "07:00"));
    expect(joined(deleteRecord(log({ note: "Wrong pet" })), unseen).note).toBe("Right pet");
  });
});

it("a whole row replaces both notes and the list, in its own order", () => {
  const both = mergeRecords(log({ note: "A", medsGiven: ["x", "y"] }), edit(log(), { note: "B" }, on("b", "09:00")));
  const row = { ...SCORES, note: "C", medsGiven: ["z", "x"], updatedAt: "2026-03-10T10:00:00.000Z" };
  expect(rowOf(overwriteRecord(both, row, on("server", "11:00")))).toMatchObject(row);
});

it("a whole row that is sent again and again adds nothing to a history, and still beats an older one", () => {
  const regimen = [{ repeat: "daily", startDate: "2026-01-01", doses: [{ slot: "1", amount: "2 units" }] }];
  const put = (record, title, time) =>
    overwriteRecord(
      record,
      { type: "medication", title, regimen, times: { 1: "08:00" }, updatedAt: `2026-03-10T${time}:00Z` },
      on("server", "23:00"),
    );
  let record = { ...addressOf("reminders", { id: ID, petId: ID }), edits: [] };
  for (const time of ["08:00", "09:00", "10:00", "11:00"]) record = put(record, "Insulin", time);
  expect(record.edits).toHaveLength(2);
  expect(rowOf(put(record, "Older", "10:30")).title).toBe("Insulin");
});

it("an unsent row of version 1 changes only what its device changed", () => {
  const old = { ...DAY, ...SCORES, medsGiven: ["Oil", "Pill"], weightKg: null, note: null };
  const row = (time, fields) => ({ ...old, ...fields, updatedAt: `2026-03-10T${time}:00.000Z` });
  const onServer = fromVersion1("logs", row("09:00", { weightKg: 4, medsGiven: ["Oil", "Pill", "Drops"] }));
  const unsent = fromUnsentVersion1("logs", row("10:00", { mood: 1, medsGiven: ["Pill"] }), row("08:00"), "b");
  expect(joined(onServer, unsent)).toMatchObject({ weightKg: 4, mood: 1, medsGiven: ["Pill", "Drops"] });
});

it("merging gives one result, whatever the order and however often", () => {
  const change = fc.record(
    { mood: fc.integer({ min: 1, max: 5 }), note: fc.constantFrom("x", "y", null), medsGiven: fc.subarray(["p", "q"]) },
    { requiredKeys: [] },
  );
  const step = fc.tuple(fc.nat(2), fc.oneof(change, change, fc.nat(2), fc.constant("delete")), fc.nat(23));
  fc.assert(
    fc.property(fc.array(step, { maxLength: 25, size: "max" }), (steps) => {
      const copies = [log(), log(), log()];
      const everSent = [];
      for (const [device, action, hour] of steps) {
        const author = on("abc"[device], `${String(hour).padStart(2, "0")}:00`);
        const own = copies[device];
        if (typeof action === "number") copies[device] = mergeRecords(own, copies[action]);
        else if (action === "delete") copies[device] = deleteRecord(own);
        else copies[device] = edit(own, rowOf(own) ? action : { ...SCORES, ...action }, author);
        everSent.push(copies[device]);
      }
      const [a, b, c] = copies;
      const all = mergeRecords(mergeRecords(a, b), c);
      expect(mergeRecords(b, mergeRecords(c, a))).toEqual(all);
      expect(parseRecord(JSON.parse(JSON.stringify(all)))).toEqual(all);
      for (const late of everSent) expect(hasNews(late, all)).toBe(false);
    }),
    { seed: 1, numRuns: 300 },
  );
});
