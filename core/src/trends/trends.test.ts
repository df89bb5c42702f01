import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { addCalendarDays, describeWarning, trendSeries, trendWarnings } from "../index";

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
const warned = (logs) => trendWarnings(logs, TODAY).map(({ metric }) => metric);

describe("score warnings", () => {
  test("30 days of appetite 4, then 7 of appetite 2, warn with the numbers behind it", () => {
    const [warning, ...others] = trendWarnings([...logsOn(span(7, 36)), ...logsOn(span(0, 6), { appetite: 2 })], TODAY);

    expect(warning).toEqual({ metric: "appetite", recentMean: 2, recentLogs: 7, priorMean: 4, priorLogs: 30 });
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

describe("weight warnings", () => {
  test.each([
    { name: "exactly 5% down", weights: { 30: 6, 0: 5.7 }, warns: true },
    { name: "exactly 5% up", weights: { 30: 6, 0: 6.3 }, warns: true },
    { name: "exactly 5% in pounds", weights: { 9: 20 * 0.45359237, 2: 19 * 0.45359237 }, warns: true },
    { name: "4.9% down", weights: { 30: 10, 0: 9.51 }, warns: false },
    { name: "4.9% up", weights: { 30: 10, 0: 10.49 }, warns: false },
    { name: "one weight alone", weights: { 0: 10 }, warns: false },
    { name: "a weight from 31 days ago", weights: { 31: 12, 30: 10, 0: 10 }, warns: false },
    { name: "a weight from tomorrow", weights: { 5: 10, [-1]: 12 }, warns: false },
    { name: "a dip between the earliest and the latest", weights: { 20: 10, 10: 8, 0: 10 }, warns: false },
    { name: "logs without a weight at either end", weights: { 30: null, 20: 10, 10: 9, 0: undefined }, warns: true },
  ])("$name: warns is $warns", ({ weights, warns }) => {
    const logs = Object.entries(weights).map(([daysAgo, weightKg]) => log(Number(daysAgo), { weightKg }));
    expect(warned(logs)).toEqual(warns ? ["weight"] : []);
    expect(warned(logs.toReversed())).toEqual(warns ? ["weight"] : []);
  });

  test("is worded in the owner's unit", () => {
    const [warning] = trendWarnings([log(0, { weightKg: 9 }), log(21, { weightKg: 10 })], TODAY);

    expect(describeWarning(warning, "lb")).toEqual({
      title: "Weight is down 10.0%",
      message: "It went from 22.05 lb to 19.84 lb in 21 days. This is worth discussing with a vet.",
    });
  });
});

test("each metric warns once, and no logs give no warning", () => {
  const low = { appetite: 1, mobility: 1, mood: 1, weightKg: 9 };
  const logs = [...logsOn(span(0, 6), low), ...logsOn(span(7, 36), { weightKg: 10 })];

  expect(warned(logs)).toEqual(["appetite", "mobility", "mood", "weight"]);
  expect(warned([])).toEqual([]);
});

test("a series has a point for every day, and a missing day is a gap", () => {
  const logs = [log(0, { mood: 2, weightKg: null }), log(7), log(6, { mood: 5, weightKg: 4.5 }), log(-1), log(3)];
  const mood = trendSeries(logs, "mood", TODAY, 7);

  expect([mood[0].date, mood[6].date]).toEqual(["2026-03-31", TODAY]);
  expect(mood.map(({ value }) => value)).toEqual([5, null, null, 4, null, null, 2]);
  expect(trendSeries(logs, "weight", TODAY, 7).map(({ value }) => value)).toEqual([4.5, ...Array(6).fill(null)]);
});
