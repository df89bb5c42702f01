import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  amountAt,
  DAY_MS,
  doseKey,
  doseState,
  dosesOfDays,
  MINUTE_MS,
  nextDoses,
  plannedBetween,
  wallClockAt,
  withEdit,
  type DoseRecord,
  type Reminder,
} from "../index";
import { aRecord, aReminder, at, NEW_YORK, nowAt, withAmount } from "./testing/household";

/** "08:00 2 units given" for each dose of a day in January, as seen on the 20th. */
function day(dayOfMonth: string, reminder: Reminder, records: DoseRecord[] = [], now = nowAt("20 12:00")) {
  const date = `2027-01-${dayOfMonth}`;
  return dosesOfDays({ reminders: [reminder], records }, { from: date, to: date }, now).map(
    (dose) => `${wallClockAt(dose.atMs, now.deviceZone).time} ${dose.amount} ${doseState(dose, now.nowMs)}`,
  );
}

const insulin = aReminder({ evening: "20:00" });

describe("an edit acts from when it was made", () => {
  test("a new amount leaves earlier days and that morning alone", () => {
    const raised = withEdit(insulin, withAmount(insulin, "3 units"), at("11 09:30"));
    expect(day("08", raised)).toEqual(["08:00 2 units missed", "20:00 2 units missed"]);
    expect(day("11", raised)).toEqual(["08:00 2 units missed", "20:00 3 units missed"]);
    const [morning] = plannedBetween(raised, at("11 00:00"), at("12 00:00"), nowAt("11 10:00"));
    expect(["11 08:10", "11 09:40"].map((it) => amountAt(raised, morning!, at(it), nowAt("11 10:00")))).toEqual([
      "2 units",
      "3 units",
    ]);
  });

  test("a day's pause shows as a pause, and not as missed doses", () => {
    const resumed = withEdit(withEdit(insulin, { enabled: false }, at("11 07:00")), { enabled: true }, at("12 09:00"));
    expect(day("10", resumed)).toEqual(["08:00 2 units missed", "20:00 2 units missed"]);
    expect(day("11", resumed)).toEqual(["08:00 2 units paused", "20:00 2 units paused"]);
    expect(day("12", resumed)).toEqual(["08:00 2 units paused", "20:00 2 units missed"]);
  });

  test("a deleted reminder keeps its past", () => {
    const deleted = withEdit(insulin, { deleted: true }, at("11 09:30"));
    expect([day("10", deleted).length, day("11", deleted).length, day("12", deleted).length]).toEqual([2, 1, 0]);
  });

  test("a dose that has come due is not due again at a later time, but an appointment is put off", () => {
    const moved = (reminder: Reminder) => withEdit(reminder, { times: { 1: "10:00" } }, at("11 09:30"));
    expect(day("11", moved(aReminder()))).toEqual(["08:00 2 units missed"]);
    expect(day("12", moved(aReminder()))).toEqual(["10:00 2 units missed"]);
    expect(day("11", moved(aReminder({ type: "appointment" })))).toEqual(["10:00 2 units missed"]);
  });

  test("a dose that is moved to a time that has passed keeps its old time once, unless the next is nearer", () => {
    const earlier = withEdit(insulin, { times: { 2: "18:00" } }, at("11 19:00"));
    expect([day("11", earlier)[1], day("12", earlier)[1]]).toEqual(["20:00 2 units missed", "18:00 2 units missed"]);
    const pastMidnight = withEdit(aReminder({ time: "23:30" }), { times: { 1: "00:30" } }, at("11 22:00"));
    expect([day("11", pastMidnight), day("12", pastMidnight)]).toEqual([[], ["00:30 2 units missed"]]);
  });

  test("a time that is added after it has passed is no missed dose", () => {
    const evening = aReminder({
      regimen: [{ ...insulin.regimen[0]!, doses: [{ slot: "2", amount: "2 units" }] }],
      times: insulin.times,
    });
    expect(day("11", withEdit(evening, { regimen: insulin.regimen }, at("11 09:30")))).toEqual([
      "20:00 2 units missed",
    ]);
  });

  test("an edit from a clock that is ahead is in force at once", () => {
    const paused = withEdit(insulin, { enabled: false }, at("11 21:00"));
    expect(day("11", paused, [], nowAt("11 19:00"))).toEqual(["08:00 2 units missed", "20:00 2 units paused"]);
  });
});

test("a record keeps its time and amount through every edit", () => {
  const records = [aRecord(insulin, "2027-01-11", { slot: "2", at: new Date(at("11 15:00")).toISOString() })];
  const edits = [
    { times: { 2: "21:00" } },
    withAmount(insulin, "9 units"),
    { deleted: true },
    { timeZone: "Asia/Tokyo" },
  ];
  for (const edit of edits) {
    expect(day("11", withEdit(insulin, edit, at("11 16:00")), records)).toContain("20:00 2 units given");
  }
});

test("two records of one dose both stay, and a skip never hides a giving", () => {
  const [given, again] = [aRecord(insulin, "2027-01-11"), aRecord(insulin, "2027-01-11")];
  const skipped = aRecord(insulin, "2027-01-11", { status: "skipped", at: "2027-01-11T14:00:00.000Z" });
  const stateOf = (...records: DoseRecord[]) => day("11", insulin, records)[0]?.split(" ").at(-1);
  expect([stateOf(skipped), stateOf(given, skipped), stateOf(given, again)]).toEqual(["skipped", "given", "twice"]);
});

test("nothing counts as missed before the reminder was added", () => {
  const added = aReminder({ addedOn: "2027-01-11" });
  expect([...day("10", added), ...day("11", added)]).toEqual(["08:00 2 units untracked", "08:00 2 units missed"]);
});

test("two doses that two people's edits put at one time are one dose", () => {
  expect(day("12", withEdit(insulin, { times: { 1: "20:00" } }, at("11 07:00")))).toEqual(["20:00 2 units missed"]);
});

test("no edit changes a dose whose time had come, or makes any dose due twice", () => {
  const time = fc.constantFrom("00:00", "00:30", "08:00", "12:00", "20:00", "23:30");
  const step = fc.record({
    intervalDays: fc.integer({ min: 1, max: 3 }),
    slots: fc.subarray(["1", "2", "3"], { minLength: 1 }),
  });
  const anyEdit = fc.oneof(
    fc.record({ times: fc.dictionary(fc.constantFrom("1", "2", "3"), time) }),
    fc.record({ enabled: fc.boolean() }),
    fc.record({ timeZone: fc.constantFrom(NEW_YORK, "Pacific/Kiritimati", "Pacific/Pago_Pago", "Europe/London") }),
    step.map(({ intervalDays, slots }) => ({
      regimen: [
        {
          ...insulin.regimen[0]!,
          repeat: "everyN" as const,
          intervalDays,
          doses: slots.map((slot) => ({ slot, amount: `${intervalDays} ml` })),
        },
      ],
    })),
  );
  const property = fc.property(fc.array(fc.tuple(anyEdit, fc.integer({ min: 1, max: 2000 }))), (edits) => {
    let reminder = aReminder({ evening: "20:00", times: { 1: "08:00", 2: "20:00", 3: "14:00" } });
    let nowMs = at("05 00:00");
    for (const [edit, minutes] of edits) {
      nowMs += minutes * MINUTE_MS;
      const now = { nowMs, deviceZone: NEW_YORK };
      const past = plannedBetween(reminder, at("01 00:00"), nowMs + 1, now);
      reminder = withEdit(reminder, edit, nowMs);
      expect(plannedBetween(reminder, at("01 00:00"), nowMs + 1, now)).toEqual(past);

      const ahead = plannedBetween(reminder, nowMs + 1, nowMs + 5 * DAY_MS, now).filter(({ isPaused }) => !isPaused);
      expect(new Set([...past, ...ahead].map(doseKey)).size).toBe(past.length + ahead.length);
      expect(nextDoses(reminder, new Set(), now, ahead.length || 1)).toEqual(ahead);
    }
  });
  fc.assert(property, { seed: 11, numRuns: 150 });
});
