import { expect, test } from "vitest";
import { HOUR_MS, remindersAway, travelChoices, type DoseRecord, type Reminder } from "../index";
import { aRecord, aReminder } from "./testing/household";

const insulin = aReminder({ evening: "20:00" });

function gaps(reminder: Reminder, now: string, deviceZone: string, records: DoseRecord[] = []) {
  const [choice] = travelChoices({ reminders: [reminder], records }, { nowMs: Date.parse(now), deviceZone });
  const { before, after, unmoved } = choice!;
  return {
    home: before.gapMs! / HOUR_MS,
    local: after.gapMs! / HOUR_MS,
    verdict: after.verdict,
    unmoved: unmoved.length,
  };
}

test("New York to London would put twice-daily insulin 7 hours after the last dose", () => {
  expect(gaps(insulin, "2027-01-11T15:00Z", "Europe/London")).toEqual({
    home: 12,
    local: 7,
    verdict: "short",
    unmoved: 0,
  });
});

test("the gap counts from when the last dose was really given", () => {
  const records = [aRecord(insulin, "2027-01-11", { at: "2027-01-11T16:00:00.000Z" })];
  expect(gaps(insulin, "2027-01-11T17:00Z", "Europe/London", records)).toMatchObject({ home: 9, local: 4 });
});

test("a dose that local time has passed, and home time has not, is still due", () => {
  expect(gaps(insulin, "2027-01-11T21:00Z", "Europe/London")).toEqual({
    home: 12,
    local: 7,
    verdict: "short",
    unmoved: 1,
  });
});

test("from Sydney to Los Angeles on the same date, the owner is warned of 31 hours without a dose", () => {
  const inSydney = aReminder({ evening: "20:00", timeZone: "Australia/Sydney" });
  const records = ["1", "2"].map((slot) => aRecord(inSydney, "2027-01-11", { slot }));
  expect(gaps(inSydney, "2027-01-11T15:00Z", "America/Los_Angeles", records)).toMatchObject({
    home: 12,
    local: 31,
    verdict: "long",
  });
});

test("nothing is asked for the same clocks under another name, an appointment or a finished course", () => {
  const nowMs = Date.parse("2027-01-11T15:00:00Z");
  expect(remindersAway([insulin], { nowMs, deviceZone: "America/Toronto" })).toEqual([]);
  const others = [{ type: "appointment" as const }, { endDate: "2027-01-05" }, { timeZone: null }, { deleted: true }];
  expect(remindersAway(others.map(aReminder), { nowMs, deviceZone: "Europe/London" })).toEqual([]);
});
