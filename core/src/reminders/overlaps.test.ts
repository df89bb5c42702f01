import { expect, test } from "vitest";
import { doseState, dosesOfDays, overlapOf, possibleJoins, withEdit, type DoseRecord, type Reminder } from "../index";
import { aRecord, aReminder, at, BISCUIT, nowAt, type Sample } from "./testing/household";

const now = nowAt("11 12:00");

function joined(reminders: Reminder[]): Reminder[] {
  const [{ kept, course, absorbed }] = possibleJoins(reminders, now) as [ReturnType<typeof possibleJoins>[number]];
  return [
    withEdit(kept, course, now.nowMs),
    ...absorbed.map(({ reminder, slot }) =>
      withEdit(reminder, { deleted: true, joinedTo: { reminderId: kept.id, slot } }, now.nowMs),
    ),
  ];
}

const doses = (reminders: Reminder[], records: DoseRecord[] = []) =>
  dosesOfDays({ reminders, records }, { from: "2026-12-25", to: "2027-04-01" }, now);
const summary = (reminders: Reminder[], records: DoseRecord[] = []) =>
  doses(reminders, records).map((dose) => [dose.atMs, dose.amount, doseState(dose, now.nowMs)]);

const FIRST = { endDate: "2027-01-14", dose: "20 mg" };
const SECOND = { startDate: "2027-01-15", endDate: "2027-01-21", dose: "10 mg" };

test.for<[string, Sample[]]>([
  ["twice a day", [{}, { time: "20:00", title: " insulin", startDate: "2027-01-03" }]],
  ["a twice-daily taper", [FIRST, { ...FIRST, time: "20:00" }, SECOND, { ...SECOND, time: "20:00" }]],
  ["a taper to every other day", [FIRST, { ...SECOND, repeat: "everyN", intervalDays: 2 }]],
])("joining %s leaves the very same doses, as one medicine", ([, samples]) => {
  const apart = samples.map(aReminder);
  expect(summary(joined(apart))).toEqual(summary(apart));
  expect(new Set(doses(joined(apart)).map(({ reminderId }) => reminderId)).size).toBe(1);
  expect(possibleJoins(joined(apart), now)).toEqual([]);
});

test("a dose that a phone which is behind records for a joined reminder is not due again", () => {
  const apart = [aReminder(), aReminder({ time: "20:00" })];
  const records = ["2027-01-10", "2027-01-12"].map((date) => aRecord(apart[1]!, date));
  expect(summary(joined(apart), records)).toEqual(summary(apart, records));
  expect(doses(joined(apart), records).find(({ atMs }) => atMs === at("12 20:00"))?.records).toHaveLength(1);
});

test.for<[string, Sample]>([
  ["another pet's", { petId: BISCUIT.id, time: "20:00" }],
  ["another medicine", { title: "Insulin glargine", time: "20:00" }],
  ["one at the same time", {}],
  ["one on other days", { time: "20:00", repeat: "everyN", intervalDays: 2 }],
  ["a paused one", { time: "20:00", enabled: false }],
])("no join is offered with %s", ([, other]) =>
  expect(possibleJoins([aReminder(), aReminder(other)], now)).toEqual([]),
);

test("a second reminder for a medicine overlaps only while both run", () => {
  const first = aReminder(FIRST);
  expect(overlapOf(aReminder({ startDate: "2027-01-14", title: "INSULIN" }), [first], now)).toBe(first);
  expect(overlapOf(aReminder(SECOND), [first], now)).toBeUndefined();
});
