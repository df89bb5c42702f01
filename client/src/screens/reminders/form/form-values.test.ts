import type { Reminder } from "@senior-pet-care/core";
import { expect, test } from "vitest";
import { aReminder, MISO, NEW_YORK, nowAt, testId } from "../../../../../core/src/reminders/testing/household";
import { reminderFormSchema } from "./form-schema";
import { newValues, nextStepValues, valuesOf, type ReminderValues } from "./form-values";

const blank = (params = {}) =>
  newValues(
    { title: "Insulin", ...params },
    { id: testId(1), petId: MISO.id, today: "2027-01-11", deviceZone: NEW_YORK },
  );

function submit(opened: Reminder | null, edit: (values: ReminderValues) => unknown, when = "11 09:30") {
  const values = opened ? valuesOf(opened, NEW_YORK) : blank();
  edit(values);
  const { data, error } = reminderFormSchema(() => nowAt(when), opened).safeParse(values);
  return { fields: data?.fields, problems: error?.issues.map(({ path, message }) => `${path.join(".")}: ${message}`) };
}

const steroid = aReminder({ dose: "20 mg", evening: "20:00", startDate: "2027-01-05", endDate: "2027-01-14" });

test("a next step starts the day after the edited end, at both times, and needs its dose", () => {
  const taper = (amount: string) => (values: ReminderValues) => {
    values.steps[0]!.endDate = "2027-01-09";
    values.steps.push({ ...nextStepValues(values.steps), amount });
  };
  expect(submit(steroid, taper("10 mg"), "06 12:00").fields?.regimen[1]).toMatchObject({
    startDate: "2027-01-10",
    endDate: "2027-01-14",
    doses: [{ amount: "10 mg" }, { amount: "10 mg" }],
  });
  expect(submit(steroid, taper(" ")).problems).toContain("steps.1.amount: Enter this step's dose");
  expect(
    submit(aReminder(), (values) => values.steps.push({ ...nextStepValues(values.steps), amount: "1" })).problems,
  ).toEqual(["steps.0.endDate: Choose when this step ends"]);
});

test("a next step keeps the rhythm of every few days, and can drop a time", () => {
  const fluids = aReminder({ repeat: "everyN", intervalDays: 3, evening: "20:00", endDate: "2027-01-14" });
  const doses = { slot1: { amount: "50 ml" }, slot2: { isOmitted: true } };
  const { fields } = submit(fluids, ({ steps }) => steps.push({ ...nextStepValues(steps), isUniform: false, doses }));
  expect(fields?.regimen[1]).toMatchObject({ startDate: "2027-01-16", doses: [{ slot: "1", amount: "50 ml" }] });
});

test("a course can be ended after its last dose, but a new one cannot lie wholly in the past", () => {
  const endToday = (values: ReminderValues) => (values.steps[0]!.endDate = "2027-01-11");
  expect(submit(aReminder(), endToday).fields?.regimen[0]?.endDate).toBe("2027-01-11");
  expect(submit(null, endToday).problems).toEqual([expect.stringContaining("Every dose would be in the past")]);
});

test("what was not touched is saved exactly as it was stored", () => {
  const odd = aReminder({ weekdays: [1], intervalDays: 5, timeZone: null });
  const { history, updatedAt, createdBy, updatedBy, ...stored } = odd;
  expect(submit(odd, (values) => (values.times[0]!.time = "07:00")).fields).toEqual({
    ...stored,
    times: { 1: "07:00" },
  });
});

test("a time that replaces another takes its slot, so today's dose does not come due again", () => {
  const slotsAfter = (...times: ReminderValues["times"]) => {
    const { regimen, times: saved } = submit(steroid, (values) => (values.times = times)).fields!;
    return regimen[0]!.doses.map(({ slot }) => `${slot} ${saved[slot]}`);
  };
  expect(slotsAfter({ name: "slot2", time: "20:00" }, { name: "new", time: "10:00" })).toEqual(["1 10:00", "2 20:00"]);
  expect(slotsAfter({ name: "slot1", time: "20:00" })).toEqual(["2 20:00"]);
  expect(slotsAfter({ name: "slot2", time: "21:00" })).toEqual(["2 21:00"]);
});

test("each bad field is named, and numbers are read as people type them", () => {
  const step = (fields: object) => (values: ReminderValues) => Object.assign(values.steps[0]!, fields);
  expect(submit(null, step({ repeat: "everyN", intervalDays: " ３ " })).fields?.regimen[0]?.intervalDays).toBe(3);
  expect(submit(null, step({ repeat: "asNeeded", minGapHours: "6,5" })).fields?.regimen[0]?.minGapHours).toBe(6.5);
  expect(submit(null, step({ repeat: "everyN", intervalDays: "2.5" })).problems).toEqual([
    "steps.0.intervalDays: Enter a number of days from 1 to 365",
  ]);
  expect(submit(null, ({ times }) => times.push({ name: "new", time: "08:00" })).problems).toEqual([
    "times.1.time: This time is listed already",
  ]);
});

test("a link fills the form in, and what makes no sense in it is left out", () => {
  expect(blank({ type: "appointment", startDate: "2027-02-01", time: "25:00" })).toMatchObject({
    times: [{ time: "08:00" }],
    steps: [{ repeat: "once", startDate: "2027-02-01" }],
  });
});

test("removing a time leaves the other time its own amount, and gives none to a step that had none then", () => {
  const [step] = steroid.regimen;
  const withDoses = (...doses: { slot: string; amount: string }[]) =>
    aReminder({ times: steroid.times, regimen: [{ ...step!, doses }] });
  const [morning, evening] = [
    { slot: "1", amount: "4 units" },
    { slot: "2", amount: "2 units" },
  ];
  const dropMorning = ({ times }: ReminderValues) => times.shift();
  expect(submit(withDoses(morning, evening), dropMorning).fields?.regimen[0]?.doses).toEqual([evening]);

  const taper = withDoses(morning, evening);
  taper.regimen.push({ ...step!, startDate: "2027-01-15", endDate: null, doses: [morning] });
  expect(submit(taper, dropMorning).problems).toEqual(["steps.1.isUniform: Choose at least one time"]);
});
