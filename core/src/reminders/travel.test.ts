import { expect, test } from "vitest";
import { HOUR_MS, remindersAway, settledDoses, travelChoices, type DoseRecord, type Reminder } from "../index";
import { aRecord, aReminder } from "./testing/household";

const insulin = [aReminder(), aReminder({ time: "20:00" })];

function gaps(reminders: Reminder[], now: string, deviceZone: string, records: DoseRecord[] = []) {
  return travelChoices(reminders, settledDoses(records, []), Date.parse(now), deviceZone).map((choice) => ({
    home: choice.home.gapMs! / HOUR_MS,
    local: choice.local.gapMs! / HOUR_MS,
    passesOverDose: choice.passesOverDose,
  }));
}

test("New York to London would put twice-daily insulin 7 hours after the last dose", () => {
  expect(gaps(insulin, "2027-01-11T15:00:00Z", "Europe/London")).toEqual([
    { home: 12, local: 7, passesOverDose: false },
  ]);
});

test("the owner is told if local time has passed a dose that is still ahead at home", () => {
  expect(gaps(insulin, "2027-01-11T21:00:00Z", "Europe/London")).toEqual([
    { home: 12, local: 19, passesOverDose: true },
  ]);
});

test("flying back over the date line does not make a given date due again", () => {
  const tablet = aReminder({ timeZone: "Asia/Tokyo" });
  expect(gaps([tablet], "2027-01-11T01:00:00Z", "America/Los_Angeles", [aRecord(tablet, "2027-01-11")])).toEqual([
    { home: 24, local: 41, passesOverDose: false },
  ]);
});

test("nothing is asked for the same clocks under another name, an appointment or a finished course", () => {
  const nowMs = Date.parse("2027-01-11T15:00:00Z");
  expect(remindersAway(insulin, nowMs, "America/Toronto")).toEqual([]);
  const others = [
    aReminder({ type: "appointment" }),
    aReminder({ endDate: "2027-01-05" }),
    aReminder({ timeZone: null }),
  ];
  expect(remindersAway(others, nowMs, "Europe/London")).toEqual([]);
});
