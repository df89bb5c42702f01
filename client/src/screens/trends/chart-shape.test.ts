import fc from "fast-check";
import { expect, test } from "vitest";
import { axisLabels, fillOutline, weightAxis } from "./chart-shape";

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

test("the fill stands on the logged days alone, with upright sides, and a lone day gets a column", () => {
  const corners = fillOutline([null, null, 3, 1, null, null, 2], 10).map(({ x, value }) => `${x},${value}`);

  expect(corners.join(" ")).toBe("20,0 20,3 30,1 30,0 56,0 56,2 64,2 64,0");
});
