import { expect, test } from "vitest";
import {
  concernAbout,
  countOnFrom,
  dosesOfDays,
  gapChange,
  givenTimeProblem,
  HOUR_MS,
  withEdit,
  type DoseRecord,
  type Reminder,
} from "../index";
import { aRecord, aReminder, at, NEW_YORK, nowAt, withAmount } from "./testing/household";

const iso = (dayAndTime: string) => new Date(at(dayAndTime)).toISOString();
const insulin = aReminder({ evening: "20:00" });

function doseOf(reminder: Reminder, records: DoseRecord[], index: number) {
  const days = { from: "2027-01-11", to: "2027-01-11" };
  return dosesOfDays({ reminders: [reminder], records }, days, nowAt("11 12:00"))[index]!;
}

test("a question comes before a dose that is given already, too close to another, or early", () => {
  const concern = (index: number, when: string, ...records: DoseRecord[]) =>
    concernAbout(doseOf(insulin, records, index), at(when), { reminders: [insulin], records }, NEW_YORK);
  const morning = aRecord(insulin, "2027-01-11", { at: iso("11 09:30") });
  expect(concern(1, "11 09:31", morning)).toEqual({ kind: "close", other: { record: morning, atMs: at("11 09:30") } });
  expect(concern(0, "11 09:31", morning)?.kind).toBe("given");
  expect(concern(1, "11 18:00", morning)).toMatchObject({ kind: "early", other: { record: morning } });
  expect(concern(1, "11 19:30", morning)).toBeNull();
  expect(concern(1, "11 20:00", { ...morning, at: iso("11 15:00") })?.kind).toBe("close");
  expect(concern(1, "11 20:00", { ...morning, at: iso("11 15:00"), status: "skipped" })).toBeNull();
});

test("a taper's first dose on alternate days brings no question when it is given as planned", () => {
  const daily = aReminder({ endDate: "2027-01-10" }).regimen[0]!;
  const alternate = { ...daily, repeat: "everyN", intervalDays: 2, startDate: "2027-01-11", endDate: null } as const;
  const taper = aReminder({ regimen: [daily, alternate] });
  const concern = (...records: DoseRecord[]) =>
    concernAbout(doseOf(taper, records, 0), at("11 08:00"), { reminders: [taper], records }, NEW_YORK);
  const last = aRecord(taper, "2027-01-10");
  expect(concern(last)).toBeNull();
  expect(concern({ ...last, at: iso("10 22:00") })?.kind).toBe("close");
  expect(concern({ ...last, slot: null, time: null })?.kind).toBe("close");
});

test("a dose that is given as needed keeps the owner's own gap", () => {
  const pill = aReminder({ repeat: "asNeeded", minGapHours: 8 });
  const records = [{ ...aRecord(insulin, "2027-01-11"), reminderId: pill.id, slot: null, time: null }];
  const concern = (when: string) =>
    concernAbout(
      { ...doseOf(pill, records, 0), key: "new", atMs: at(when) },
      at(when),
      { reminders: [pill], records },
      NEW_YORK,
    );
  expect([concern("11 15:59")?.kind, concern("11 16:00")]).toEqual(["close", null]);
});

test("a given time is not in the future, nor a year early", () => {
  const problem = (atMs: number) => givenTimeProblem(doseOf(insulin, [], 0), atMs, at("11 12:00"));
  expect([problem(at("11 12:01")), problem(Date.parse("2026-01-11T13:00Z")), problem(at("10 23:00"))]).toEqual([
    "Choose a time that has passed",
    "That is long before this dose was due. Check the date",
    null,
  ]);
});

test("moving a dose given at 23:30 to 00:30 leaves a short gap, and a new amount changes no gap", () => {
  const tablet = aReminder({ time: "23:30" });
  const history = { reminders: [tablet], records: [aRecord(tablet, "2027-01-11")] };
  const change = (edit: object) =>
    gapChange(tablet, withEdit(tablet, edit, at("11 23:40")), history, nowAt("11 23:40"));
  expect(change({ times: { 1: "00:30" } })?.after).toMatchObject({ gapMs: HOUR_MS, verdict: "short" });
  expect(change({ times: { 1: "22:00" } })?.after.verdict).toBeNull();
  expect(change(withAmount(tablet, "3 units"))).toBeNull();
});

test("an every-few-days dose that is given on another day can be counted on from, within its step", () => {
  const { regimen } = aReminder({ repeat: "everyN", intervalDays: 3, endDate: "2027-01-16" });
  expect(countOnFrom(regimen, "2027-01-10", "2027-01-11")).toMatchObject({ nextDate: "2027-01-14" });
  expect(countOnFrom(regimen, "2027-01-10", "2027-01-10")).toBeNull();
  expect(countOnFrom(regimen, "2027-01-13", "2027-01-14")).toBeNull();
  expect(countOnFrom(insulin.regimen, "2027-01-10", "2027-01-11")).toBeNull();
});
