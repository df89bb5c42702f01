import { expect, test } from "vitest";
import { nextStepDates, overlapsOf, twinsOf } from "../index";
import { aReminder, BISCUIT } from "./testing/household";

test("twins are the same dose of one pet's medicine at another time, however it was typed", () => {
  const morning = aReminder({ endDate: "2027-01-31" });
  const twin = aReminder({ time: "20:00", title: "INSULIN", dose: "2units" });
  const strangers = [
    aReminder({ time: "20:00", petId: BISCUIT.id }),
    aReminder({ time: "20:00", dose: "1 unit" }),
    aReminder({ time: "20:00", title: "Fluids" }),
    aReminder({ time: "20:00", startDate: "2027-02-01" }),
  ];
  expect(twinsOf(morning, [morning, twin, ...strangers])).toEqual([twin]);
});

test("the next step is as long, from the day after, and keeps the rhythm of every N days", () => {
  const step = aReminder({ startDate: "2027-02-22", endDate: "2027-02-28" });
  expect(nextStepDates(step)).toEqual({ startDate: "2027-03-01", endDate: "2027-03-07" });
  expect(nextStepDates({ ...step, repeat: "everyN", intervalDays: 2 })).toEqual({
    startDate: "2027-03-02",
    endDate: "2027-03-08",
  });
  expect(nextStepDates({ ...step, endDate: null })).toBeNull();
});

test("steps overlap if they share a day that is still to come", () => {
  const first = aReminder({ dose: "5 mg", endDate: "2027-01-17" });
  const second = aReminder({ dose: "2.5 mg", startDate: "2027-01-17", endDate: "2027-01-24" });
  expect(overlapsOf(second, [first, second], "2027-01-11")).toEqual([{ other: first, date: "2027-01-17" }]);
  expect(overlapsOf({ ...second, time: "09:00" }, [first], "2027-01-11")).toHaveLength(1);
  expect(overlapsOf(second, [first], "2027-01-18")).toEqual([]);
  expect(overlapsOf({ ...second, startDate: "2027-01-18" }, [first], "2027-01-11")).toEqual([]);
  expect(overlapsOf(second, [{ ...first, enabled: false }], "2027-01-11")).toEqual([]);
});

test("a smaller evening dose, and doses on alternate days, are no overlap", () => {
  const morning = aReminder();
  expect(
    overlapsOf(aReminder({ time: "20:00", dose: "1 unit", startDate: "2027-01-05" }), [morning], "2027-01-11"),
  ).toEqual([]);
  const odd = aReminder({ repeat: "everyN", intervalDays: 2 });
  expect(overlapsOf({ ...morning, ...odd, id: morning.id, startDate: "2027-01-02" }, [odd], "2027-01-11")).toEqual([]);
});
