import { expect, test } from "vitest";
import { defaultRecordedAtMs, describeInstant, describeRule, dosesOfDay, doseState, type Reminder } from "../index";
import { aRecord, aReminder, NEW_YORK } from "./testing/household";

const NOW_MS = Date.parse("2027-01-11T17:00:00Z");

test("a day lists its doses in order, each due, given, skipped or not recorded", () => {
  const [evening, noon, morning, dawn] = ["20:00", "11:00", "08:00", "06:00"].map((time) => aReminder({ time }));
  const records = [
    aRecord(dawn!, "2027-01-11"),
    aRecord(morning!, "2027-01-11", { status: "skipped" }),
    aRecord(noon!, "2027-01-11", { status: "unrecorded" }),
    aRecord(evening!, "2027-01-10"),
  ];
  const doses = dosesOfDay([evening!, noon!, morning!, dawn!], records, "2027-01-11", NEW_YORK);
  expect(doses.map((dose) => doseState(dose, NOW_MS))).toEqual(["given", "skipped", "unrecorded", "due"]);
});

test("a recorded dose stays on its day after the reminder is switched off, rescheduled or deleted", () => {
  const insulin = aReminder();
  const record = aRecord(insulin, "2027-01-11");
  for (const reminders of [[{ ...insulin, enabled: false }], [{ ...insulin, startDate: "2027-02-01" }], []]) {
    expect(dosesOfDay(reminders, [record], "2027-01-11", NEW_YORK)).toMatchObject([{ record }]);
    expect(dosesOfDay(reminders, [record], "2027-01-12", NEW_YORK)).toEqual([]);
  }
});

test("in London, the dose at 01:00 is the one planned for the evening before in New York", () => {
  const evening = aReminder({ time: "20:00" });
  const record = aRecord(evening, "2027-01-10");
  expect(dosesOfDay([evening], [record], "2027-01-11", "Europe/London")).toMatchObject([
    { date: "2027-01-10", at: new Date("2027-01-11T01:00:00Z"), record },
  ]);
});

test("a dose is stamped now, unless it is filled in long afterwards", () => {
  expect(defaultRecordedAtMs({ at: new Date("2027-01-11T13:00:00Z") }, NOW_MS)).toBe(NOW_MS);
  expect(defaultRecordedAtMs({ at: new Date("2027-01-09T13:00:00Z") }, NOW_MS)).toBe(
    Date.parse("2027-01-09T13:00:00Z"),
  );
});

test.for<[string, Partial<Reminder>]>([
  ["Every day at 08:00", {}],
  ["Once on Sat 1 Jan 2028 at 08:00", { repeat: "once", startDate: "2028-01-01" }],
  ["Every Monday and Sunday at 08:00", { repeat: "weekly", weekdays: [0, 1] }],
  ["Every Mon, Wed and Fri at 08:00", { repeat: "weekly", weekdays: [5, 1, 3] }],
  ["Every 3 days at 08:00, until Tue 9 Mar", { repeat: "everyN", intervalDays: 3, endDate: "2027-03-09" }],
  ["Every day at 08:00, from Mon 1 Feb", { repeat: "everyN", intervalDays: 1, startDate: "2027-02-01" }],
  ["Every day at 08:00 Los Angeles time", { timeZone: "America/Los_Angeles" }],
])("a rule reads: %s", ([words, fields]) => {
  expect(describeRule(aReminder(fields), NOW_MS, NEW_YORK)).toBe(words);
});

test("an instant reads on the given zone's calendar", () => {
  expect(describeInstant(Date.parse("2027-01-12T01:00:00Z"), NOW_MS, NEW_YORK)).toBe("today at 20:00");
  expect(describeInstant(Date.parse("2027-01-12T01:00:00Z"), NOW_MS, "Europe/London")).toBe("tomorrow at 01:00");
});
