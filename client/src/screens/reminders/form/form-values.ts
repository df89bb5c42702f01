import {
  addCalendarDays,
  calendarDaysBetween,
  dateField,
  evenlySpacedTimes,
  FIRST_SLOT,
  nextStepStart,
  parseDecimal,
  READING_TYPES,
  REMINDER_TYPES,
  REPEAT_KINDS,
  stepSchema,
  wallTimeField,
  type CalendarDate,
  type ReadingType,
  type Reminder,
  type Step,
} from "@senior-pet-care/core";
import { z } from "zod";

export interface TimeRow {
  /** Names the row within the form. It is not a number, which the form would take for an index. */
  name: string;
  time: string;
}

export interface StepValues extends Pick<Step, "repeat" | "startDate"> {
  /** True if it starts when the step before ends, whenever that is. `startDate` is then unused. */
  follows: boolean;
  endDate: string;
  weekdays: number[];
  intervalDays: string;
  intervalMonths: string;
  minGapHours: string;
  /** True if `amount` is given at every time. Otherwise `doses` says, by row name. */
  isUniform: boolean;
  amount: string;
  doses: Record<string, { isOmitted?: boolean; amount?: string } | undefined>;
}

export interface ReminderValues extends Pick<
  Reminder,
  "id" | "petId" | "type" | "title" | "followUps" | "ringsWhenSilent"
> {
  asksFor: ReadingType;
  instructions: string;
  times: TimeRow[];
  steps: StepValues[];
  timeZone: string;
  /** 0 for no alert ahead. */
  leadMinutes: number;
}

export const rowNameOf = (slot: string): string => `slot${slot}`;

/** The slots that a reminder's steps use, in the order of the day. */
export function usedSlots({ regimen, times }: Pick<Reminder, "regimen" | "times">): string[] {
  const slots = new Set(regimen.flatMap(({ doses }) => doses.map(({ slot }) => slot)));
  return [...slots].sort((a, b) => (times[a] ?? "").localeCompare(times[b] ?? ""));
}

export function valuesOf(reminder: Reminder, deviceZone: string): ReminderValues {
  const { id, petId, type, title, followUps, ringsWhenSilent, regimen } = reminder;
  const slots = usedSlots(reminder);
  const steps = regimen.map((step, index): StepValues => {
    const previous = regimen[index - 1];
    const doseAt = (slot: string): Step["doses"][number] | undefined => step.doses.find((dose) => dose.slot === slot);
    const amount = step.doses[0]!.amount;
    return {
      repeat: step.repeat,
      startDate: step.startDate,
      follows: previous !== undefined && nextStepStart(previous, step) === step.startDate,
      endDate: step.endDate ?? "",
      weekdays: step.weekdays ?? [],
      intervalDays: String(step.intervalDays ?? ""),
      intervalMonths: String(step.intervalMonths ?? 1),
      minGapHours: String(step.minGapHours ?? ""),
      isUniform: step.repeat === "asNeeded" || slots.every((slot) => doseAt(slot)?.amount === amount),
      amount: amount ?? "",
      doses: Object.fromEntries(
        slots.map((slot) => [rowNameOf(slot), { isOmitted: !doseAt(slot), amount: doseAt(slot)?.amount ?? "" }]),
      ),
    };
  });
  return {
    ...{ id, petId, type, title, followUps, ringsWhenSilent, steps },
    asksFor: reminder.asksFor ?? READING_TYPES[0],
    instructions: reminder.instructions ?? "",
    times: slots.map((slot) => ({ name: rowNameOf(slot), time: reminder.times[slot] ?? "08:00" })),
    timeZone: reminder.timeZone ?? deviceZone,
    leadMinutes: reminder.leadMinutes ?? 0,
  };
}

export const usualRepeatOf = (type: Reminder["type"]): Step["repeat"] => (type === "appointment" ? "once" : "daily");

export interface Start {
  id: string;
  petId: string;
  today: CalendarDate;
  deviceZone: string;
}

/** A link, such as a vet's follow-up, may fill the form in. What makes no sense in it is left out. */
export function newValues(params: Record<string, unknown>, { id, petId, today, deviceZone }: Start): ReminderValues {
  const text = z.string().catch("");
  const type = z.enum(REMINDER_TYPES).catch("medication").parse(params.type);
  const step = {
    repeat: z.enum(REPEAT_KINDS).catch(usualRepeatOf(type)).parse(params.repeat),
    startDate: dateField.catch(today).parse(params.startDate),
    follows: false,
    endDate: "",
    weekdays: [],
    intervalDays: "",
    intervalMonths: "1",
    minGapHours: "",
    isUniform: true,
    amount: text.parse(params.dose),
    doses: {},
  };
  return {
    id,
    petId,
    type,
    title: text.parse(params.title),
    asksFor: READING_TYPES[0],
    instructions: "",
    times: [{ name: rowNameOf(FIRST_SLOT), time: wallTimeField.catch("08:00").parse(params.time) }],
    steps: [step],
    timeZone: deviceZone,
    leadMinutes: 0,
    followUps: 1,
    ringsWhenSilent: false,
  };
}

/** Text that is no number reads as 0, which every such field refuses with its own message. */
function numberOf(text: string): number {
  const parsed = parseDecimal(text);
  return "value" in parsed ? parsed.value : 0;
}

/** Each step's rule and dates, unchecked. Fields that its repeat does not use are dropped. */
export function rulesOf(steps: StepValues[]): Omit<Step, "doses">[] {
  const rules: Omit<Step, "doses">[] = [];
  for (const { repeat, follows, startDate, ...step } of steps) {
    const rule = {
      repeat,
      weekdays: repeat === "weekly" ? step.weekdays : null,
      intervalDays: repeat === "everyN" ? numberOf(step.intervalDays) : null,
      intervalMonths: repeat === "everyNMonths" ? numberOf(step.intervalMonths) : null,
      minGapHours: repeat === "asNeeded" && step.minGapHours.trim() ? numberOf(step.minGapHours) : null,
      endDate: (repeat !== "once" && step.endDate) || null,
    };
    const previous = rules.at(-1);
    const canFollow = previous && stepSchema.omit({ doses: true }).safeParse(previous).success;
    rules.push({ ...rule, startDate: follows ? (canFollow && nextStepStart(previous, rule)) || "" : startDate });
  }
  return rules;
}

/** A taper's next step: like the last one and as long, with the amounts left for the owner to enter. */
export function nextStepValues(steps: StepValues[]): StepValues {
  const last = steps.at(-1)!;
  const doses = Object.entries(last.doses).map(([name, dose]) => [name, { isOmitted: dose?.isOmitted }]);
  const next = {
    ...last,
    follows: true,
    endDate: "",
    amount: "",
    doses: Object.fromEntries(doses) as StepValues["doses"],
  };
  const [previous, own] = rulesOf([...steps, next]).slice(-2);
  if (!previous?.endDate || !own?.startDate) return next;
  return {
    ...next,
    endDate: addCalendarDays(own.startDate, calendarDaysBetween(previous.startDate, previous.endDate)),
  };
}

/** Twelve hours after the first, as for twice-daily insulin. Further times are the owner's to choose. */
export function suggestTime(times: TimeRow[]): string {
  const first = times.length === 1 ? times[0]?.time : undefined;
  return first ? evenlySpacedTimes(first, 12)[1]! : "";
}
