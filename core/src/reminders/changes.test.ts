import { expect, test } from "vitest";
import { changesOf, flatReminderOf, fromFlatReminder, summariseMedicines, withEdit } from "../index";
import { aRecord, aReminder, at, nowAt } from "./testing/household";

const [step] = aReminder({ evening: "20:00", dose: "20 mg", startDate: "2027-01-05", endDate: "2027-01-09" }).regimen;
const taper = aReminder({
  title: "Prednisolone",
  times: { 1: "08:00", 2: "20:00" },
  regimen: [
    step!,
    { ...step!, startDate: "2027-01-10", endDate: "2027-01-14", doses: [{ slot: "1", amount: "10 mg" }] },
  ],
});

test("a course lists its steps and its edits as they came", () => {
  const paused = withEdit(taper, { enabled: false }, at("07 09:00"));
  const resumed = withEdit(paused, { enabled: true, times: { 1: "09:00" } }, at("08 07:00"));
  expect(changesOf(resumed, nowAt("20 12:00")).map(({ day, text }) => `${day.slice(8)} ${text}`)).toEqual([
    "05 Started: 20 mg twice a day",
    "07 Paused",
    "08 Resumed",
    "08 Moved from 08:00 to 09:00",
    "10 From 20 mg twice a day to 10 mg every day",
    "15 Ended",
  ]);
  expect(changesOf(resumed, nowAt("09 12:00"))).toHaveLength(4);
});

test("a step keeps its date on a device that has travelled west", () => {
  const days = changesOf(taper, nowAt("20 12:00", "America/Los_Angeles")).map(({ day }) => day);
  expect(days).toEqual(["2027-01-05", "2027-01-10", "2027-01-15"]);
});

test("a summary has each dose of its days, their changes, and nothing from before them", () => {
  const records = [
    aRecord(taper, "2027-01-10"),
    aRecord(taper, "2027-01-11", { status: "skipped", reason: "Vomited" }),
  ];
  const reminders = [taper, aReminder({ type: "appointment" }), aReminder({ endDate: "2027-01-02" })];
  const summaries = summariseMedicines(
    { reminders, records },
    { from: "2027-01-10", to: "2027-01-12" },
    nowAt("12 12:00"),
  );
  expect(summaries).toMatchObject([
    {
      regimen: [{ startDate: "2027-01-10" }],
      lastGiven: { at: records[0]!.at },
      doses: [{ state: "given", amount: "10 mg" }, { state: "skipped", reason: "Vomited" }, { state: "missed" }],
      changes: [{ day: "2027-01-10", text: "From 20 mg twice a day to 10 mg every day" }],
    },
  ]);
});

test("a flat reminder shows the present step, and saving one keeps the other times and steps", () => {
  const flat = flatReminderOf(taper, nowAt("06 12:00"));
  expect(flat).toMatchObject({ dose: "20 mg", time: "08:00", startDate: "2027-01-05", endDate: "2027-01-09" });
  expect(flatReminderOf(taper, nowAt("10 12:00"))).toMatchObject({ dose: "10 mg", startDate: "2027-01-10" });
  expect(fromFlatReminder(flat, taper, nowAt("11 12:00")).regimen).toEqual(taper.regimen);
  expect(fromFlatReminder({ ...flat, dose: "15 mg", time: "07:00" }, taper, nowAt("06 12:00"))).toMatchObject({
    times: { 1: "07:00" },
    regimen: [{ doses: [{ amount: "15 mg" }, { amount: "20 mg" }] }, taper.regimen[1]],
  });
  expect(() => fromFlatReminder({ ...flat, endDate: null }, taper, nowAt("06 12:00"))).toThrow("before the next one");
});

test("saving the flat reminder of an as-needed step moves no other step's time to midnight", () => {
  const asNeeded = { ...step!, repeat: "asNeeded" as const, doses: [{ slot: "1", amount: "5 mg" }] };
  const course = aReminder({ regimen: [asNeeded, taper.regimen[1]!] });
  const now = nowAt("06 12:00");
  const saved = fromFlatReminder(flatReminderOf(course, now), course, now);
  expect(withEdit(course, saved, now.nowMs).times).toEqual({ 1: "08:00" });
});
