import { expect, test } from "vitest";
import { aReminder, MISO, NEW_YORK, testId } from "../../../../core/src/reminders/testing/household";
import { newValues, nextStepValues, reminderFormSchema, valuesOf, type ReminderValues } from "./form-values";

let serial = 0;
const start = { petId: MISO.id, today: "2027-01-11", deviceZone: NEW_YORK, newId: () => testId(++serial) };
// Noon in New York.
const now = () => Date.parse("2027-01-11T17:00:00Z");
const submit = (fields: Partial<ReminderValues>) =>
  reminderFormSchema(now).safeParse({ ...newValues({ title: "Insulin" }, start), ...fields });
const row = (time: string) => ({ reminderId: start.newId(), time });

test("each time becomes a reminder, without the fields that its kind does not use", () => {
  const stale = { weekdays: [1], intervalDays: "oops", leadMinutes: 60, dose: "  " };
  const unused = { weekdays: null, intervalDays: null, leadMinutes: null, dose: null, timeZone: NEW_YORK };
  expect(submit({ ...stale, times: [row("08:00"), row("20:00")] }).data).toMatchObject([
    { ...unused, time: "08:00" },
    { ...unused, time: "20:00" },
  ]);
});

test.for(["3", " 3 ", "３", "٣"])("an interval typed as “%s” is three days", (intervalDays) => {
  expect(submit({ repeat: "everyN", intervalDays }).data).toMatchObject([{ intervalDays: 3 }]);
});

test.for<[string, Partial<ReminderValues>, string]>([
  ["half a day", { repeat: "everyN", intervalDays: "1,5" }, "intervalDays"],
  ["366 days", { repeat: "everyN", intervalDays: "366" }, "intervalDays"],
  ["a time listed twice", { times: [row("08:00"), row("08:00")] }, "times.1.time"],
  ["an empty time", { times: [row("")] }, "times.0.time"],
  ["a single time that has passed", { repeat: "once" }, "times.0.time"],
  ["a course that is over", { startDate: "2027-01-01", endDate: "2027-01-11" }, "endDate"],
  ["a blank title", { title: " " }, "title"],
])("the form refuses %s beside its field", ([, fields, path]) => {
  expect(submit(fields).error?.issues.map((issue) => issue.path.join("."))).toEqual([path]);
});

test("a finished reminder can be reworded, and saving it untouched changes nothing", () => {
  const finished = aReminder({ repeat: "weekly", weekdays: [1, 5], endDate: "2027-01-05" });
  const saved = reminderFormSchema(now, finished).parse(valuesOf(finished, "Europe/London"));
  expect(saved).toEqual([{ ...finished, updatedAt: expect.any(String) }]);
});

test("nonsense in a link is left out", () => {
  const link = { type: "party", title: ["a", "b"], time: "25:00", startDate: "soon", repeat: "hourly" };
  expect(newValues(link, start)).toMatchObject({
    type: "medication",
    title: "",
    times: [{ time: "08:00" }],
    startDate: "2027-01-11",
    repeat: "daily",
  });
});

test("the next step of a twice-daily taper has both times, new ids and no dose yet", () => {
  const steps = ["20:00", "08:00"].map((time) => aReminder({ time, endDate: "2027-01-07" }));
  const next = nextStepValues(steps[0]!, steps, start);
  expect(next).toMatchObject({ dose: "", startDate: "2027-01-08", times: [{ time: "08:00" }, { time: "20:00" }] });
  expect(next.times.map(({ reminderId }) => reminderId)).not.toContain(steps[0]!.id);
});
