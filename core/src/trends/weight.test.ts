import { describe, expect, test } from "vitest";
import { addCalendarDays, describeWarning, trendWarnings } from "../index";
import { shareWarned } from "./testing/weighed-cats";

const TODAY = "2026-04-06";
const LB = 0.45359237;
const ago = (days) => addCalendarDays(TODAY, -days);

/** `weights` is by days ago. */
function warningsFor(weights, { pet = {}, entries = [] } = {}) {
  const logs = Object.entries(weights).map(([days, weightKg]) => ({
    date: ago(days),
    appetite: 4,
    mobility: 4,
    mood: 4,
    weightKg,
  }));
  const profile = { weightKg: null, weighedOn: null, createdAt: "2020-01-01T00:00:00Z", glucoseLimits: null, ...pet };
  return trendWarnings({ pet: profile, logs, entries }, TODAY);
}
const kinds = (...given) => warningsFor(...given).map(({ kind }) => kind);
const series = (days, everyDays, weightAt) =>
  Object.fromEntries(
    Array.from({ length: days / everyDays + 1 }, (_, index) => [index * everyDays, weightAt(index * everyDays)]),
  );

describe("a change of weight", () => {
  test.each([
    { name: "exactly 5% down", weights: { 30: 6, 0: 5.7 }, warns: true },
    { name: "exactly 5% up", weights: { 30: 6, 0: 6.3 }, warns: true },
    { name: "exactly 5% in pounds", weights: { 9: 20 * LB, 2: 19 * LB }, warns: true },
    { name: "4.9% down", weights: { 30: 10, 0: 9.51 }, warns: false },
    { name: "4.9% up", weights: { 30: 10, 0: 10.49 }, warns: false },
    { name: "one weight alone", weights: { 0: 10 }, warns: false },
    { name: "a weight from 31 days ago, with a later one", weights: { 31: 10.6, 30: 10, 0: 10 }, warns: false },
    { name: "a weight from tomorrow", weights: { 5: 10, [-1]: 12 }, warns: false },
    { name: "monthly weigh-ins, 31 days apart", weights: { 31: 10, 0: 9.1 }, warns: true },
    { name: "the one before, 90 days back", weights: { 90: 10, 0: 9.4 }, warns: true },
    { name: "the one before, 91 days back", weights: { 91: 10, 0: 9.4 }, warns: false },
    { name: "a change 30 days ago still stands", weights: { 40: 10, 30: 9.4 }, warns: true },
    { name: "a change 31 days ago does not", weights: { 41: 10, 31: 9.4 }, warns: false },
    { name: "a newer weigh-in clears it", weights: { 10: 10, 5: 9.5, 0: 9.8 }, warns: false },
    { name: "logs without a weight", weights: { 30: null, 20: 10, 10: 9, 0: null }, warns: true },
  ])("$name: warns is $warns", ({ weights, warns }) => {
    expect(kinds(weights)).toEqual(warns ? ["weight-change"] : []);
  });

  test("cites the largest change, in the owner's unit, and asks to weigh again", () => {
    const [warning] = warningsFor({ 25: 9.8 * LB, 10: 10 * LB, 0: 9.35 * LB });
    expect(describeWarning(warning, "lb")).toEqual({
      title: "Weight is down 6.5%",
      message:
        "It went from 10 lb to 9.35 lb in 10 days. This is worth discussing with a vet. It rests on one weigh-in, so weigh again to be sure.",
    });
  });

  test("weighing again confirms a loss, however old the weight that it is held against", () => {
    const entries = [{ type: "weight", date: TODAY, time: "09:00", value: 9.1, unit: null }];
    expect(warningsFor({ 45: 10, 1: 9.1 }, { entries })).toMatchObject([{ kind: "weight-change", restsOnOne: false }]);
  });

  test("the weight in the profile counts as the first weigh-in, and only as that", () => {
    expect(kinds({ 0: 9 }, { pet: { weightKg: 10, weighedOn: TODAY } })).toEqual(["weight-change"]);
    expect(kinds({ 0: 9 }, { pet: { weightKg: 10, createdAt: `${ago(20)}T09:00:00Z` } })).toEqual(["weight-change"]);
    expect(kinds({ 8: 9, 1: 9 }, { pet: { weightKg: 10, weighedOn: TODAY } })).toEqual([]);
  });
});

describe("a slow loss", () => {
  test("of 15% in six months warns, from weekly weigh-ins, monthly ones or only two", () => {
    for (const everyDays of [6, 30, 180]) {
      const [warning, ...others] = warningsFor(series(180, everyDays, (days) => 4.25 + days / 240));
      expect(describeWarning(warning, "kg").message).toMatch("fell about 15% in 6 months, from 5 kg to 4.25 kg");
      expect(others).toEqual([]);
    }
  });

  test("is not hidden by a steady half year before it, or by a sudden gain after it", () => {
    expect(kinds(series(364, 7, (days) => 5 - Math.max(0, 150 - days) / 530))).toEqual(["slow-loss"]);
    expect(kinds({ ...series(180, 6, (days) => 4.25 + days / 240), 0: 4.55 })).toEqual(["weight-change", "slow-loss"]);
  });

  test("under 5%, a slow gain and one mistyped weight are no slow loss", () => {
    expect(kinds(series(364, 7, (days) => 4.76 + (0.24 * days) / 364))).toEqual([]);
    expect(kinds(series(364, 7, (days) => 5 - days / 500))).toEqual([]);
    expect(kinds({ ...series(364, 7, () => 5), 364: 11 })).toEqual([]);
  });

  test("is caught in 19 of 20 cats that lose 8.9% in a year, and seen in under 1 of 20 steady ones", () => {
    expect(shareWarned(0.089, 200, 1)).toBeGreaterThanOrEqual(0.95);
    expect(shareWarned(0, 200, 2)).toBeLessThan(0.05);
  });
});
