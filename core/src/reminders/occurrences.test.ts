import { existsSync, readFileSync } from "node:fs";
import fc from "fast-check";
import { afterEach, describe, expect, test, vi } from "vitest";
import { addCalendarDays, DAY_MS, meetsClockChange, occurrences, ruleProblem, type RepeatRule } from "../index";
import { oracleDoses } from "./testing/oracle";

interface Case {
  reminder: RepeatRule;
  expected: string[];
  /** False if only the first doses are listed. */
  complete?: boolean;
}

const OWN_CASES = new URL("repeat-rules.json", import.meta.url);
// More cases in the same form may lie beside the repository.
const FURTHER_CASES = new URL("../../../../shared/cases/repeat-rules.json", import.meta.url);
const cases: Case[] = [OWN_CASES, FURTHER_CASES]
  .filter(existsSync)
  .flatMap((file) => JSON.parse(readFileSync(file, "utf8")));

const ZONES = [
  "UTC",
  "America/New_York",
  "Europe/London",
  "Australia/Lord_Howe",
  "America/Santiago",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
];
const daily: RepeatRule = { repeat: "daily", time: "08:00", startDate: "2027-01-01", timeZone: "UTC" };
const instants = (rule: RepeatRule, from: string | number, to: string | number) =>
  occurrences(rule, new Date(from), new Date(to)).map(({ at }) => at.toISOString());

afterEach(() => vi.unstubAllEnvs());

test.for(ZONES)("the worked cases hold on a host in %s", (hostZone) => {
  vi.stubEnv("TZ", hostZone);
  expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(hostZone);
  for (const { reminder, expected, complete = true } of cases) {
    const to = complete ? "2100-01-01" : Date.parse(expected.at(-1)!) + 1;
    expect(instants(reminder, "1990-01-01", to), JSON.stringify(reminder)).toEqual(expected);
  }
});

test("a rule without a zone keeps the host's", () => {
  vi.stubEnv("TZ", "Asia/Tokyo");
  expect(instants({ ...daily, timeZone: null }, "2027-01-05", "2027-01-06")).toEqual(["2027-01-05T23:00:00.000Z"]);
});

test("the range holds its start and not its end, so that neighbouring ranges share no dose", () => {
  expect(instants(daily, "2027-01-05T08:00Z", "2027-01-06T08:00Z")).toEqual(["2027-01-05T08:00:00.000Z"]);
  expect(instants(daily, "2027-01-06", "2027-01-05")).toEqual([]);
});

test("the widest range works, an invalid date is refused, and a reminder that is off has no doses", () => {
  expect(instants({ ...daily, endDate: "2027-01-02" }, -8.64e15, 8.64e15)).toHaveLength(2);
  expect(instants(daily, "2999-12-30", 8.64e15)).toHaveLength(2);
  expect(() => instants(daily, "soon", "2027-01-05")).toThrow("Give two valid dates");
  expect(instants({ ...daily, enabled: false }, "2027-01-01", "2027-02-01")).toEqual([]);
});

test("every N days keeps its rhythm from a start date long ago", () => {
  const rule: RepeatRule = { ...daily, repeat: "everyN", intervalDays: 7, startDate: "1900-01-01" };
  expect(instants(rule, "2027-01-01", "2027-01-10")).toEqual(["2027-01-04T08:00:00.000Z"]);
});

test("every N months falls on the last day of a short month, and returns to the 31st", () => {
  const rule: RepeatRule = { ...daily, repeat: "everyNMonths", intervalMonths: 1, startDate: "2027-12-31" };
  const dates = instants(rule, "2028-01-01", "2028-06-01").map((instant) => instant.slice(5, 10));
  expect(dates).toEqual(["01-31", "02-29", "03-31", "04-30", "05-31"]);
});

const anyDate = fc.integer({ min: 0, max: 1000 }).map((days) => addCalendarDays("2026-01-01", days));
const anyTime = fc.constantFrom(
  "00:00",
  "00:30",
  "01:00",
  "01:45",
  "02:00",
  "02:15",
  "03:00",
  "08:00",
  "23:00",
  "23:59",
);

test("any rule gives the doses that rrule gives", () => {
  const anyRule = fc.record({
    repeat: fc.constantFrom("once", "daily", "weekly", "everyN", "everyNMonths"),
    intervalMonths: fc.integer({ min: 1, max: 7 }),
    time: anyTime,
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    intervalDays: fc.integer({ min: 1, max: 40 }),
    startDate: anyDate,
    endDate: fc.option(anyDate, { freq: 2 }),
    timeZone: fc.constantFrom(...ZONES),
  });
  const property = fc.property(anyRule, anyDate, fc.nat(DAY_MS), (rule, day, offsetMs) => {
    const from = Date.parse(day) + offsetMs;
    const to = from + 200 * DAY_MS;
    const doses = occurrences(rule, new Date(from), new Date(to)).map(({ date, at }) => ({ date, atMs: at.getTime() }));
    expect(doses).toEqual(oracleDoses(rule, rule.timeZone, from - 1, to - 1));
  });
  fc.assert(property, { seed: 4, numRuns: 300 });
});

test.for([
  ["02:30", "America/New_York", true],
  ["01:30", "America/New_York", true],
  ["03:00", "America/New_York", false],
  ["23:30", "America/Santiago", true],
  ["02:30", "Asia/Tokyo", false],
] as const)("a clock change meets %s in %s: %s", ([time, timeZone, isMet]) => {
  expect(meetsClockChange(time, timeZone, Date.parse("2027-01-11"))).toBe(isMet);
});

describe("a rule is refused", () => {
  test.for<[string, Partial<RepeatRule>, string]>([
    ["without weekdays", { repeat: "weekly", weekdays: [] }, "weekdays"],
    ["without an interval", { repeat: "everyN", intervalDays: null }, "intervalDays"],
    ["if it ends before it starts", { endDate: "2026-12-31" }, "endDate"],
    ["if none of its weekdays is in its range", { repeat: "weekly", weekdays: [1], endDate: "2027-01-03" }, "endDate"],
  ])("%s", ([, fields, field]) => {
    expect(ruleProblem({ ...daily, ...fields })).toMatchObject({ field });
  });

  test("but not if its only dose is on its end date", () => {
    expect(ruleProblem({ ...daily, repeat: "weekly", weekdays: [1], endDate: "2027-01-04" })).toBeNull();
  });
});
