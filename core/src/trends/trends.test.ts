import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { addCalendarDays, describeWarning, trendLine, trendWarnings } from "../index";

const TODAY = "2026-04-06";
const log = (daysAgo, fields = {}) => ({
  date: addCalendarDays(TODAY, -daysAgo),
  appetite: 4,
  mobility: 4,
  mood: 4,
  ...fields,
});
const logsOn = (daysAgo, fields = {}) => daysAgo.map((day) => log(day, fields));
const span = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);
const appetites = (firstDaysAgo, scores) => scores.map((appetite, index) => log(firstDaysAgo + index, { appetite }));
const PET = { weightKg: null, weighedOn: null, createdAt: "2020-01-01T00:00:00Z", glucoseLimits: null };
const warningsOf = (logs) => trendWarnings({ pet: PET, logs, entries: [] }, TODAY);
const warned = (logs) => warningsOf(logs).map(({ metric }) => metric);

describe("score warnings", () => {
  test("30 days of appetite 4, then 7 of appetite 2, warn with the numbers behind it", () => {
    const [warning, ...others] = warningsOf([...logsOn(span(7, 36)), ...logsOn(span(0, 6), { appetite: 2 })]);

    expect(warning).toEqual({ kind: "score", metric: "appetite", recentMean: 2, priorMean: 4 });
    expect(others).toEqual([]);
    expect(describeWarning(warning, "kg")).toEqual({
      title: "Appetite is lower than usual",
      message:
        "It averaged 2.0 in the last 7 days, down from 4.0 in the 30 days before. This is worth discussing with a vet.",
    });
  });

  test.each([
    { name: "3 logs at the edges of both windows warn", recent: [0, 1, 6], prior: [7, 8, 36], warns: true },
    { name: "2 recent logs are too few", recent: [0, 6], prior: [7, 8, 9], warns: false },
    { name: "2 prior logs are too few", recent: [0, 1, 2], prior: [7, 36], warns: false },
    { name: "7 days ago is not recent", recent: [0, 1, 7], prior: [8, 9, 10], warns: false },
    { name: "6 days ago is not prior", recent: [0, 1, 2], prior: [6, 7, 8], warns: false },
    { name: "37 days ago is not prior", recent: [0, 1, 2], prior: [7, 8, 37], warns: false },
    { name: "tomorrow is not recent", recent: [-1, 0, 1], prior: [7, 8, 9], warns: false },
  ])("$name", ({ recent, prior, warns }) => {
    const logs = [...logsOn(recent, { mood: 1 }), ...logsOn(prior, { mood: 5 })];
    expect(warned(logs)).toEqual(warns ? ["mood"] : []);
  });

  test("a drop of exactly 1.0 warns, though 13/3 - 10/3 is less in floating point", () => {
    expect(13 / 3 - 10 / 3).toBeLessThan(1);
    expect(warned([...appetites(0, [3, 3, 4]), ...appetites(7, [4, 4, 5])])).toEqual(["appetite"]);
  });

  test("a drop just under 1.0 does not warn, nor does a rise", () => {
    expect(warned([...appetites(0, [3, 3, 3]), ...logsOn(span(7, 35)), log(36, { appetite: 3 })])).toEqual([]);
    expect(warned([...appetites(0, [5, 5, 5]), ...appetites(7, [1, 1, 1])])).toEqual([]);
  });

  test("agrees with whole-number arithmetic on any scores, in any order", () => {
    const scores = (maxLength) => fc.array(fc.integer({ min: 1, max: 5 }), { minLength: 3, maxLength });
    const sum = (values) => values.reduce((total, value) => total + value, 0);
    fc.assert(
      fc.property(scores(7), scores(30), (recent, prior) => {
        const isDrop = sum(prior) * recent.length - sum(recent) * prior.length >= recent.length * prior.length;
        const logs = [...appetites(0, recent), ...appetites(7, prior)].sort((a, b) => a.appetite - b.appetite);
        expect(warned(logs)).toEqual(isDrop ? ["appetite"] : []);
      }),
      { seed: 5, numRuns: 2000 },
    );
  });
});

test("each metric warns once, and no logs give no warning", () => {
  const low = { appetite: 1, mobility: 1, mood: 1, weightKg: 9 };
  const logs = [...logsOn(span(0, 6), low), ...logsOn(span(7, 36), { weightKg: 10 })];

  expect(warned(logs)).toEqual(["appetite", "mobility", "mood", "weight"]);
  expect(warned([])).toEqual([]);
});

describe("a chart's line", () => {
  const days = { from: addCalendarDays(TODAY, -6), to: TODAY };
  const readings = (values) =>
    Object.entries(values)
      .map(([daysAgo, value]) => ({ date: addCalendarDays(TODAY, -daysAgo), value }))
      .reverse();

  test("day by day, has a gap for a missing day and never a zero", () => {
    const line = trendLine(readings({ 7: 1, 6: 5, 3: 4, 2: 2 }), days, { meanDays: 1, joinDays: 1 });
    expect(line).toEqual([5, null, null, 4, 2, null, null]);
  });

  test("as a 7-day mean, takes in the days before the chart, and ends at the last reading", () => {
    const line = trendLine(readings({ 13: 5, 12: 1, 6: 3, 4: 5 }), days, { meanDays: 7, joinDays: 7 });
    expect(line).toEqual([2, 3, 4, null, null, null, null]);
  });
});

const entries = (type, values, fields = {}) =>
  values.map((value, index) => ({
    ...{ type, value, unit: null, time: "22:00", ...fields },
    date: addCalendarDays(TODAY, index + 1 - values.length),
  }));
const messages = (record, today = TODAY) =>
  trendWarnings({ pet: PET, logs: [], ...record }, today).map((warning) => describeWarning(warning, "kg").message);

describe("sleeping breaths", () => {
  const usual = Array(10).fill(20);
  test.each([
    { name: "one high count only asks for another", counts: [22, 22, 44], says: null },
    { name: "two over 30 warn", counts: [22, 36, 44], says: "36 and 44 a minute, which is over 30" },
    { name: "30 itself is not over", counts: [30, 30], says: null },
    { name: "a normal count clears it", counts: [40, 44, 24], says: null },
    { name: "three a quarter over the usual warn", counts: [...usual, 25, 26, 28], says: "over the usual 20" },
    { name: "two of those do not", counts: [...usual, 26, 28], says: null },
    { name: "four counts make no usual", counts: [20, 20, 20, 20, 26, 26, 26], says: null },
  ])("$name", ({ counts, says }) => {
    const found = messages({ entries: entries("breaths", counts).reverse() });
    expect(found).toEqual(says ? [expect.stringMatching(`${says}.*worth discussing with a vet`)] : []);
  });

  test("counts from over two weeks ago no longer warn", () => {
    expect(messages({ entries: entries("breaths", [40, 44]) }, addCalendarDays(TODAY, 14))).toEqual([]);
  });
});

test("glucose warns only against the limits of the pet's own vet, in either unit", () => {
  const pet = { ...PET, glucoseLimits: { unit: "mmol/L", low: 4.1, high: 20 } };
  const reading = (value) => entries("glucose", [value], { unit: "mg/dL" });

  expect(messages({ entries: reading(40) })).toEqual([]);
  expect(messages({ pet, entries: reading(73.8) })).toEqual([]);
  expect(messages({ pet, entries: reading(360) })).toEqual([]);
  expect(messages({ pet, entries: reading(361) })[0]).toMatch("was 361 mg/dL, and the limit is 20 mmol/L");
  expect(messages({ pet, entries: reading(60) })[0]).toMatch("was 60 mg/dL, and the limit is 4.1 mmol/L");
});
