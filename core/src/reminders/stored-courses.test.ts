import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  addCalendarDays,
  addressOf,
  changeMissedByJoin,
  clashOf,
  describeDosing,
  doseLabel,
  dosesOfDays,
  editRecord,
  fromUnsentVersion1,
  fromVersion1,
  joinEdits,
  mergeRecords,
  occurrences,
  plannedBetween,
  possibleJoins,
  rowOf,
  ruleProblem,
  type Draft,
  type StoredRecord,
} from "../index";
import { aFlatReminder, aReminder, at, MISO, NEW_YORK, nowAt, testId, withAmount } from "./testing/household";

describe("two devices that edit one course", () => {
  const base = aReminder({ dose: "20 mg" });
  const edit = (record: StoredRecord<"reminders">, after: Draft<"reminders">, device: string, when: string) =>
    editRecord(record, { after }, { device, userId: testId(1), nowMs: at(when) });
  const stored = edit({ ...addressOf("reminders", base), edits: [] }, base, "a", "01 00:00");
  const merged = (first: Draft<"reminders">, second: Draft<"reminders">) =>
    rowOf(mergeRecords(edit(stored, first, "a", "11 09:00"), edit(stored, second, "b", "11 10:00")))!;

  test("end with a regimen that one of them saved, and both can see the one that lost", () => {
    const { regimen, times } = aReminder({ dose: "10 mg", evening: "20:00" });
    const reminder = merged({ regimen, times }, withAmount(base, "15 mg"));
    expect(describeDosing(reminder.regimen[0]!, reminder.times)).toBe("15 mg every day");
    expect(clashOf(reminder)).toMatchObject({ lost: [{ value: regimen }] });
  });

  test("keep both a new amount and a moved time, a pause, a name or a zone", () => {
    for (const other of [
      { times: { 1: "07:00" } },
      { enabled: false },
      { title: "Pred" },
      { timeZone: "Europe/Paris" },
    ]) {
      const reminder = merged(withAmount(base, "3 units"), other);
      expect(reminder).toMatchObject({ ...withAmount(base, "3 units"), ...other });
      expect(clashOf(reminder)).toBeNull();
    }
  });

  test("hear of a change to a reminder that crossed its being joined to another, and of nothing else", () => {
    const kept = aReminder({ id: testId(2), time: "20:00" });
    const joinedOn = (device: string, when: string) => {
      const [, absorbing] = joinEdits(possibleJoins([kept, rowOf(stored)!], nowAt(when))[0]!);
      return editRecord(stored, absorbing!, { device, userId: testId(1), nowMs: at(when) });
    };
    const missed = (other: typeof stored) => changeMissedByJoin(rowOf(mergeRecords(joinedOn("a", "11 10:00"), other))!);
    expect([missed(stored), missed(joinedOn("b", "11 11:00"))]).toEqual([null, null]);
    for (const when of ["11 09:00", "11 11:00"]) {
      for (const change of [
        withAmount(base, "5 mg"),
        { times: { 1: "07:00" } },
        { enabled: false },
        { deleted: true },
      ]) {
        expect(missed(edit(stored, change, "b", when))?.wanted).toMatchObject(change);
      }
    }
  });

  test("add one evening dose between them, not two", () => {
    const { regimen } = aReminder({ dose: "20 mg", evening: "20:00" });
    const reminder = merged({ regimen, times: { 2: "19:00" } }, { regimen, times: { 2: "20:00" } });
    const doses = plannedBetween(reminder, at("11 00:00"), at("12 00:00"), nowAt("20 00:00"));
    expect(doses.map(({ time }) => time)).toEqual(["08:00", "20:00"]);
  });
});

describe("from release 0.1.0", () => {
  const released = (sample = {}) => {
    const { intervalMonths, minGapHours, ...row } = aFlatReminder({ updatedAt: "2027-01-11T12:00:00.000Z", ...sample });
    return row;
  };
  const insulin = released();
  const dose = (fields = {}) => ({
    reminderId: insulin.id,
    petId: MISO.id,
    date: "2027-01-10",
    status: "given",
    at: "2027-01-10T13:05:00.000Z",
    label: "Insulin · 1 unit · 08:00",
    updatedAt: "2027-01-10T13:05:00.000Z",
    ...fields,
  });
  const doseOf = (record: StoredRecord) => rowOf(record as StoredRecord<"doses">);
  const reminderOf = (row: typeof insulin) => rowOf(fromVersion1("reminders", row) as StoredRecord<"reminders">)!;

  test("a reminder has exactly the doses that it had, before its last edit and after", () => {
    const anyDate = fc.nat(60).map((days) => addCalendarDays("2026-12-01", days));
    const anyRule = fc.record({
      repeat: fc.constantFrom("once", "daily", "weekly", "everyN"),
      weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
      intervalDays: fc.integer({ min: 1, max: 9 }),
      time: fc.constantFrom("00:00", "02:30", "23:59"),
      timeZone: fc.constantFrom(null, NEW_YORK, "Pacific/Kiritimati"),
      startDate: anyDate,
      endDate: fc.option(anyDate),
      enabled: fc.boolean(),
    });
    const [from, to] = [new Date("2026-11-01"), new Date("2027-04-01")];
    const property = fc.property(anyRule, (rule) => {
      fc.pre(!ruleProblem(rule));
      const due = plannedBetween(reminderOf(released(rule)), +from, +to, nowAt("20 00:00")).filter(
        (it) => !it.isPaused,
      );
      expect(due.map(({ date, atMs }) => ({ date, at: new Date(atMs) }))).toEqual(
        occurrences(rule, from, to, NEW_YORK),
      );
    });
    fc.assert(property, { seed: 1, numRuns: 60 });
  });

  test("a record still answers its dose, with the amount that it had", () => {
    const history = { reminders: [reminderOf(insulin)], records: [doseOf(fromVersion1("doses", dose()))!] };
    expect(dosesOfDays(history, { from: "2027-01-10", to: "2027-01-10" }, nowAt("20 00:00"))).toMatchObject([
      { amount: "1 unit", atMs: at("10 08:00"), records: [{ at: dose().at }] },
    ]);
  });

  test.for(["Fluids · 20:00", "Eye · left · 1 drop · 08:00", "Anything"])("the label %s is kept", (label) => {
    expect(doseLabel(doseOf(fromVersion1("doses", dose({ label })))!)).toBe(label);
  });

  test("an undone dose has no record, also where the Undo had not been sent", () => {
    const undone = dose({ status: "unrecorded", at: null, updatedAt: "2027-01-10T14:00:00.000Z" });
    const onServer = fromVersion1("doses", dose());
    expect(doseOf(mergeRecords(onServer, fromVersion1("doses", undone)))).toBeNull();
    expect(doseOf(mergeRecords(onServer, fromUnsentVersion1("doses", undone, dose(), "phone")))).toBeNull();
  });
});
