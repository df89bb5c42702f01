import {
  amountField,
  isSameValue,
  regimenProblem,
  reminderSchema,
  stepSchema,
  todayOf,
  upcomingDoses,
  wallTimeField,
  withEdit,
  type Now,
  type Reminder,
  type ReminderFields,
  type Step,
} from "@senior-pet-care/core";
import { z } from "zod";
import {
  rowNameOf,
  rulesOf,
  usedSlots,
  valuesOf,
  type ReminderValues,
  type StepValues,
  type TimeRow,
} from "./form-values";

interface Problem {
  path: (string | number)[];
  message: string;
}

/**
 * The slot of each row. A time that takes the place of a removed one takes its slot too, so that a dose which was given
 * today does not come due again as a new one.
 */
function slotsOf(rows: TimeRow[], opened: Reminder | null): string[] {
  const used = opened ? usedSlots(opened) : [];
  const free = new Set([...used, ...Array.from({ length: 99 }, (_, index) => String(index + 1))]);
  const slots: (string | undefined)[] = [];
  const fits: ((slot: string, row: TimeRow) => boolean)[] = [
    (slot, { name, time }) => rowNameOf(slot) === name && opened?.times[slot] === time,
    (slot, { time }) => used.includes(slot) && opened?.times[slot] === time,
    (slot, { name }) => rowNameOf(slot) === name,
    () => true,
  ];
  for (const fit of fits) {
    rows.forEach((row, index) => free.delete((slots[index] ??= [...free].find((slot) => fit(slot, row))) ?? ""));
  }
  return slots as string[];
}

/** A step's doses as typed, each with the place of its field. */
function typedDoses(
  step: StepValues,
  rows: TimeRow[],
  slots: string[],
): { slot: string; text: string; path: string[] }[] {
  const isSingle = step.isUniform || step.repeat === "asNeeded";
  const doses = rows.flatMap(({ name }, index) => {
    const slot = slots[index]!;
    if (isSingle) return { slot, text: step.amount, path: ["amount"] };
    return step.doses[name]?.isOmitted
      ? []
      : { slot, text: step.doses[name]?.amount ?? "", path: ["doses", name, "amount"] };
  });
  return doses.sort((a, b) => Number(a.slot) - Number(b.slot)).slice(0, step.repeat === "asNeeded" ? 1 : undefined);
}

/** What the values would save, unchecked. */
function rawFieldsOf(
  values: ReminderValues,
  opened: Reminder | null,
): Partial<ReminderFields> & Pick<Reminder, "regimen" | "times"> {
  const { times: rows, steps, instructions, leadMinutes, asksFor, ...rest } = values;
  const slots = slotsOf(rows, opened);
  const isTimed = steps.some(({ repeat }) => repeat !== "asNeeded");
  return {
    ...rest,
    instructions: instructions.trim() || null,
    asksFor: rest.type === "reading" ? asksFor : null,
    leadMinutes: (rest.type === "appointment" && (leadMinutes as 60 | 1440)) || null,
    times: isTimed ? Object.fromEntries(rows.map(({ time }, index) => [slots[index]!, time])) : {},
    regimen: rulesOf(steps).map((rule, index): Step => {
      const doses = typedDoses(steps[index]!, rows, slots).map(({ slot, text }) => ({
        slot,
        amount: text.trim() || null,
      }));
      return { ...rule, doses };
    }),
  };
}

function scheduleProblems(values: ReminderValues, opened: Reminder | null, needsAmounts: boolean): Problem[] {
  const { regimen, times } = rawFieldsOf(values, opened);
  const problems: Problem[] = [];
  const add = (message: string | undefined, ...path: Problem["path"]): void =>
    void (message && problems.push({ path, message }));
  const inStep = (index: number, field: PropertyKey | undefined): Problem["path"] => [
    "steps",
    index,
    field === "doses" ? "isUniform" : String(field),
  ];

  for (const [index, { time }] of Object.keys(times).length > 0 ? values.times.entries() : []) {
    const isRepeated = values.times.findIndex((row) => row.time === time) < index;
    const message = wallTimeField.safeParse(time).error?.issues[0]?.message;
    add(message ?? (isRepeated ? "This time is listed already" : undefined), "times", index, "time");
  }
  for (const [index, step] of values.steps.entries()) {
    for (const { text, path } of typedDoses(step, values.times, slotsOf(values.times, opened))) {
      const isMissing = needsAmounts && text.trim() === "";
      const message = amountField.safeParse(text).error?.issues[0]?.message;
      add(message ?? (isMissing ? "Enter this step's dose" : undefined), "steps", index, ...path);
    }
    if (index < values.steps.length - 1 && step.repeat !== "once" && !step.endDate) {
      add("Choose when this step ends", ...inStep(index, "endDate"));
    }
    for (const { path, message } of stepSchema.safeParse(regimen[index]).error?.issues ?? []) {
      const isShown = path[0] === "doses" ? path.length === 1 : !(path[0] === "startDate" && step.follows);
      if (isShown) add(message, ...inStep(index, path[0]));
    }
  }
  const problem = problems.length === 0 && regimenProblem({ regimen, times });
  if (problem) add(problem.message, ...inStep(problem.step, problem.field));
  return problems;
}

/** The reminder as it would be once saved. What the owner left alone stays exactly as it was stored. */
function resultOf(values: ReminderValues, opened: Reminder | null, now: Now): Checked {
  const typed = rawFieldsOf(values, opened);
  const untouched: Record<string, unknown> = opened ? rawFieldsOf(valuesOf(opened, now.deviceZone), opened) : {};
  const changed = Object.entries(typed).filter(([name, value]) => !isSameValue(value, untouched[name]));
  const { updatedAt: _stamp, ...fields } = reminderSchema.parse({
    ...(opened ?? { addedOn: todayOf(values, now) }),
    ...Object.fromEntries(changed),
    times: { ...opened?.times, ...typed.times },
    updatedAt: new Date(now.nowMs).toISOString(),
  });
  const changes = Object.fromEntries(changed.map(([name]) => [name, fields[name as keyof ReminderFields]]));
  return { fields, reminder: opened ? withEdit(opened, changes, now.nowMs) : withEdit(null, fields, now.nowMs) };
}

export interface Checked {
  /** What to save. */
  fields: ReminderFields;
  /** The reminder that the save would leave. */
  reminder: Reminder;
}

/** Null until the schedule is whole. A missing pet or title does not hide its dates. */
export function previewOf(values: ReminderValues, opened: Reminder | null, now: Now): Reminder | null {
  if (scheduleProblems(values, opened, false).length > 0) return null;
  const petId = values.petId || values.id;
  const title = reminderSchema.shape.title.catch("?").parse(values.title);
  return resultOf({ ...values, petId, title, instructions: "" }, opened, now).reminder;
}

/** A course may be ended at any time. A new one, or a single dose that is moved, must still be to come. */
function pastProblem({ reminder }: Checked, opened: Reminder | null, now: Now): Problem | null {
  const last = reminder.regimen.at(-1)!;
  const index = reminder.regimen.length - 1;
  const isMoved = opened?.regimen.at(-1)?.startDate !== last.startDate || !isSameValue(opened.times, reminder.times);
  const mustBeAhead = last.repeat === "once" ? isMoved : !opened && last.repeat !== "asNeeded";
  const alone = withEdit(null, { ...reminder, enabled: true }, now.nowMs);
  if (!mustBeAhead || !upcomingDoses(alone, now).next().done) return null;
  return last.repeat === "once"
    ? { path: ["times", 0, "time"], message: "That time has passed. Choose a later time or date" }
    : { path: ["steps", index, "endDate"], message: "Every dose would be in the past. Choose a later end date" };
}

const textsSchema = z.object({
  petId: z.string().min(1, "Choose a pet"),
  ...reminderSchema.pick({ title: true, instructions: true }).shape,
});

/** `opened` is the reminder that the form opened on. */
export function reminderFormSchema(now: () => Now, opened: Reminder | null): z.ZodType<Checked, ReminderValues> {
  return z.custom<ReminderValues>().transform((values, context) => {
    // Steps that were stored without amounts can still have their wording corrected.
    const isUntouched = opened && isSameValue(rawFieldsOf(values, opened).regimen, opened.regimen);
    const problems = [
      ...(textsSchema.safeParse(values).error?.issues ?? []).map(({ path, message }) => ({ path: [...path], message })),
      ...scheduleProblems(values, opened, values.steps.length > 1 && !isUntouched),
    ];
    const draft = problems.length === 0 ? resultOf(values, opened, now()) : null;
    const past = draft && pastProblem(draft, opened, now());
    for (const problem of past ? [past] : problems) context.addIssue({ code: "custom", ...problem });
    return draft ?? z.NEVER;
  });
}
