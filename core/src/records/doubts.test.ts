import { expect, test } from "vitest";
import { ageDoubt, breathsDoubt, dayDoubt, glucoseDoubt, weightDoubt } from "./doubts";

const LB = 0.45359237;

test("a weight is held against the last one, or else against its species", () => {
  expect(weightDoubt(940 * LB, "cat", 9 * LB, "lb")).toBe("940 lb is far from the last weight, 9 lb.");
  expect(weightDoubt(940 * LB, "cat", null, "lb")).toBe("940 lb is unusual for a cat.");
  expect(weightDoubt(9, "cat", 9 * LB, "kg")).not.toBeNull();
  expect([weightDoubt(9, "dog", 10, "kg"), weightDoubt(500, "other", null, "kg")]).toEqual([null, null]);
});

test("a day is doubted only outside the pet's life", () => {
  const pet = { name: "Miso", birthDate: "2010-03-14", diedOn: "2026-01-05" };
  expect(["2010-03-13", "2010-03-14", "2026-01-05", "2026-01-06"].map((date) => dayDoubt(date, pet))).toEqual([
    "That day is before Miso was born.",
    null,
    null,
    "That day is after Miso died.",
  ]);
});

test("a reading in the wrong unit, or an age with a digit too many, is doubted", () => {
  expect([
    glucoseDoubt(250, "mmol/L"),
    glucoseDoubt(12, "mg/dL"),
    breathsDoubt(240),
    ageDoubt(130, "dog"),
  ]).not.toContain(null);
  expect([glucoseDoubt(28, "mmol/L"), glucoseDoubt(450, "mg/dL"), breathsDoubt(60), ageDoubt(80, "other")]).toEqual(
    Array(4).fill(null),
  );
});
