import { Refusal } from "../schemas/errors";
import {
  FIRST_SLOT,
  flatReminderSchema,
  stepSchema,
  type FlatReminder,
  type Reminder,
  type ReminderFields,
} from "../schemas/reminders";
import { todayOf } from "./overlaps";
import { regimenProblem, stepOn, timedDoses } from "./regimen";
import type { Now } from "./wording";

/** Shown for a step that is given as needed, since a flat reminder must have a time. */
const NO_TIME = "00:00";

/** A reminder's first time of day in its present step. */
export function flatReminderOf(reminder: Reminder, now: Now): FlatReminder {
  const step = stepOn(reminder.regimen, todayOf(reminder, now));
  const [timed] = timedDoses(step, reminder.times);
  return flatReminderSchema.parse({
    ...reminder,
    ...step,
    dose: (timed ?? step.doses[0]!).amount,
    time: timed?.time ?? NO_TIME,
  });
}

type FlatFields = Omit<FlatReminder, "dose" | "time" | keyof Reminder["regimen"][number]>;

/**
 * The fields that save a flat reminder. In a course that exists it changes one time of one step, and keeps the others:
 * those with its `time` and `startDate` if there are such, and otherwise those that `flatReminderOf` shows.
 */
export function fromFlatReminder(
  flat: FlatReminder,
  existing: Reminder | null,
  now: Now,
): FlatFields & Pick<ReminderFields, "regimen" | "times"> {
  const { id, petId, type, title, timeZone, leadMinutes, enabled, updatedAt, time, dose: amount } = flat;
  const steps = existing?.regimen ?? [];
  const step =
    steps.find(({ startDate }) => startDate === flat.startDate) ?? (existing && stepOn(steps, todayOf(existing, now)));
  const timed = step && existing ? timedDoses(step, existing.times) : [];
  const slot = (timed.find((dose) => dose.time === time) ?? timed[0] ?? step?.doses[0])?.slot ?? FIRST_SLOT;

  const doses = step?.doses.map((dose) => (dose.slot === slot ? { slot, amount } : dose)) ?? [{ slot, amount }];
  const saved = stepSchema.parse({ ...flat, doses });
  const regimen = step ? steps.map((each) => (each === step ? saved : each)) : [saved];
  const times = flat.repeat === "asNeeded" ? {} : { [slot]: time };
  const problem = regimenProblem({ regimen, times: { ...existing?.times, ...times } });
  if (problem) throw new Refusal("invalid", problem.message, problem.field);
  return { id, petId, type, title, timeZone, leadMinutes, enabled, updatedAt, regimen, times };
}
