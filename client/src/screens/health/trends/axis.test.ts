import fc from "fast-check";
import { expect, test } from "vitest";
import { axisAround, axisLabels } from "./axis";

test("a steady weight gets a calm axis with round marks", () => {
  expect(axisLabels(axisAround([12.4, 12.45]))).toEqual(["11.5", "12.0", "12.5", "13.0", "13.5"]);
  expect(axisLabels(axisAround([22, 31]))).toEqual(["20", "25", "30", "35"]);
});

test("the weight axis holds every weight, from a mouse to a horse, with distinct labels from zero up", () => {
  const weights = fc.array(fc.double({ min: 0.01, max: 3300, noNaN: true }), { minLength: 1 });
  fc.assert(
    fc.property(weights, (values) => {
      const axis = axisAround(values);
      const marks = axisLabels(axis).map(Number);
      expect(marks[0]).toBeGreaterThanOrEqual(0);
      expect(marks[0]).toBeLessThanOrEqual(Math.min(...values) + 1e-9);
      expect(marks.at(-1)).toBeGreaterThanOrEqual(Math.max(...values) - 1e-9);
      expect(new Set(marks).size).toBe(axis.sections + 1);
    }),
    { seed: 5, numRuns: 500 },
  );
});
