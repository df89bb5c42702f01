import fc from "fast-check";
import { expect, test } from "vitest";
import { axisLabels, chartPoints, weightAxis } from "./chart-shape";

test("a steady weight gets a calm axis with round marks", () => {
  expect(axisLabels(weightAxis([12.4, 12.45]))).toEqual(["11.5", "12.0", "12.5", "13.0", "13.5"]);
  expect(axisLabels(weightAxis([22, 31]))).toEqual(["20", "25", "30", "35"]);
});

test("the weight axis holds every weight, from a mouse to a horse, with distinct labels from zero up", () => {
  const weights = fc.array(fc.double({ min: 0.01, max: 3300, noNaN: true }), { minLength: 1 });
  fc.assert(
    fc.property(weights, (values) => {
      const axis = weightAxis(values);
      const marks = axisLabels(axis).map(Number);
      expect(marks[0]).toBeGreaterThanOrEqual(0);
      expect(marks[0]).toBeLessThanOrEqual(Math.min(...values) + 1e-9);
      expect(marks.at(-1)).toBeGreaterThanOrEqual(Math.max(...values) - 1e-9);
      expect(new Set(marks).size).toBe(axis.sections + 1);
    }),
    { seed: 5, numRuns: 500 },
  );
});

test("each value is drawn on its day, and a gap is cut straight down on both sides", () => {
  let x = 0;
  const drawn = chartPoints([null, null, 3, 0, null, null, 2, null], 10).map(({ value, spacing }) => {
    x += spacing;
    return `${value ?? "gap"} at ${x - spacing}`;
  });

  expect(drawn).toEqual([
    ...["gap at 0", "gap at 20", "3 at 20", "0 at 30", "gap at 30"],
    ...["gap at 60", "2 at 60", "gap at 60"],
  ]);
});
