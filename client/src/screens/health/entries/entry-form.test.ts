import { expect, test } from "vitest";
import { entryFormSchema, entryValues } from "./entry-form";

const now = { date: "2026-06-10", time: "10:30" };

function check(basisFields, typed = {}) {
  const basis = { petId: "1", entry: null, weightUnit: "lb", glucoseUnit: "mmol/L", askedBy: null, ...basisFields };
  const { data, error } = entryFormSchema(basis, () => now).safeParse({ ...entryValues(basis, now), ...typed });
  return data ?? error.issues.map(({ path, message }) => `${path}: ${message}`);
}

test("a symptom needs nothing typed, and a reading is taken as people type it", () => {
  expect(check({ type: "cough" })).toMatchObject({ ...now, value: null, unit: null, note: null });
  expect(check({ type: "glucose" }, { value: " ١٢,٤ " })).toMatchObject({ value: 12.4, unit: "mmol/L" });
  expect(check({ type: "weight" }, { value: "4,5 kg" })).toMatchObject({ value: 4.5, unit: null });
});

test.each([
  [{ type: "glucose" }, { value: "HI" }, "value: If the meter shows no number, save what it says as a note"],
  [{ type: "glucose", glucoseUnit: null }, { value: "9" }, "unit: Choose the meter's unit"],
  [{ type: "breaths" }, {}, "value: Enter a number"],
  [{ type: "note" }, { note: " " }, "note: Write the note"],
  [{ type: "cough" }, { time: "10:31" }, "time: That time has not come yet"],
  [{ type: "weight", askedBy: { date: "2026-06-09" } }, { value: "9" }, "time: Choose a time"],
])("%j with %j is refused", (basis, typed, problem) => {
  expect(check(basis, typed)).toEqual([problem]);
});

test("an untouched entry keeps its exact weight, and a time from a clock that is ahead", () => {
  const entry = { date: "2026-06-11", time: "01:00", value: 4.123456, unit: null, note: null };
  expect(check({ type: "weight", entry })).toMatchObject(entry);
});
