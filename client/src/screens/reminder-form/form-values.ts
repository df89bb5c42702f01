import {
  dateField,
  nextOccurrence,
  nextStepDates,
  reminderSchema,
  ruleProblem,
  twinsOf,
  wallTimeField,
  withPlainDigits,
  type CalendarDate,
  type Reminder,
} from "@senior-pet-care/core";
import { z } from "zod";

/** Each time of day is a reminder of its own. Its id is made with the row, so saving twice saves it once. */
export interface TimeRow {
  reminderId: string;
  time: string;
}

export interface ReminderValues extends Pick<Reminder, "petId" | "type" | "title" | "repeat" | "startDate"> {
  dose: string;
  times: TimeRow[];
  weekdays: number[];
  intervalDays: string;
  endDate: string;
  timeZone: string;
  /** 0 for no alert ahead. */
  leadMinutes: number;
}

export const MAX_TIMES = 12;

export function valuesOf(reminder: Reminder, deviceZone: string): ReminderValues {
  const { id, petId, type, title, time, repeat, startDate } = reminder;
  return {
    petId,
    type,
    title,
    repeat,
    startDate,
    dose: reminder.dose ?? "",
    times: [{ reminderId: id, time }],
    weekdays: reminder.weekdays ?? [],
    intervalDays: String(reminder.intervalDays ?? ""),
    endDate: reminder.endDate ?? "",
    timeZone: reminder.timeZone ?? deviceZone,
    leadMinutes: reminder.leadMinutes ?? 0,
  };
}

export interface Start {
  petId: string;
  today: CalendarDate;
  deviceZone: string;
  newId(): string;
}

/** A link, such as a vet's follow-up, may fill the form in. What makes no sense in it is left out. */
export function newValues(link: Record<string, unknown>, { petId, today, deviceZone, newId }: Start): ReminderValues {
  const text = z.string().catch("");
  const type = reminderSchema.shape.type.catch("medication").parse(link.type);
  return {
    petId,
    type,
    title: text.parse(link.title),
    dose: text.parse(link.dose),
    times: [{ reminderId: newId(), time: wallTimeField.catch("08:00").parse(link.time) }],
    repeat: reminderSchema.shape.repeat.catch(type === "appointment" ? "once" : "daily").parse(link.repeat),
    weekdays: [],
    intervalDays: "",
    startDate: dateField.catch(today).parse(link.startDate),
    endDate: "",
    timeZone: deviceZone,
    leadMinutes: 0,
  };
}

/** The step of a taper that follows `step`, at all of its times. The dose is left for the owner to enter. */
export function nextStepValues(step: Reminder, all: Reminder[], { deviceZone, newId }: Start): ReminderValues {
  const times = [...new Set([step, ...twinsOf(step, all)].map(({ time }) => time))].sort();
  return {
    ...valuesOf(step, deviceZone),
    ...nextStepDates(step),
    dose: "",
    times: times.map((time) => ({ reminderId: newId(), time })),
  };
}

/** Twelve hours after the first, as for twice-daily insulin. Further times are the owner's to choose. */
export function suggestTime(times: TimeRow[]): string {
  const first = times.length === 1 ? times[0]?.time : undefined;
  return first ? `${String((Number(first.slice(0, 2)) + 12) % 24).padStart(2, "0")}${first.slice(2)}` : "";
}

/** One reminder for each time, unchecked. Fields that the chosen type and repeat do not use are dropped. */
function rowsOf({ times, ...values }: ReminderValues): unknown[] {
  const { type, repeat } = values;
  const interval = withPlainDigits(values.intervalDays);
  return times.map(({ reminderId, time }) => ({
    ...values,
    id: reminderId,
    time,
    dose: values.dose.trim() || null,
    weekdays: repeat === "weekly" ? values.weekdays : null,
    intervalDays: repeat === "everyN" ? (/^\d+$/.test(interval) ? Number(interval) : 0) : null,
    endDate: (repeat !== "once" && values.endDate) || null,
    leadMinutes: (type === "appointment" && values.leadMinutes) || null,
    // The store stamps the row when it saves it.
    updatedAt: new Date(0).toISOString(),
  }));
}

/** What the form would save so far, for the preview: a missing pet or title does not hide the dates. */
export function previewOf(values: ReminderValues): Reminder[] {
  const petId = values.petId || values.times[0]?.reminderId;
  return rowsOf({ ...values, petId: petId ?? "", title: values.title.trim() || "?" }).flatMap((row) => {
    const reminder = reminderSchema.safeParse(row).data;
    return reminder && !ruleProblem(reminder) ? [reminder] : [];
  });
}

const SCHEDULE_FIELDS = ["time", "repeat", "weekdays", "intervalDays", "startDate", "endDate"] as const;

function problemsOf(row: unknown, existing: Reminder | undefined, nowMs: number): { field: string; message: string }[] {
  const { data: reminder, error } = reminderSchema.safeParse(row);
  if (!reminder) {
    return error.issues.map(({ path: [field], message }) => ({
      field: String(field),
      message: field === "petId" ? "Choose a pet" : message,
    }));
  }
  const problem = ruleProblem(reminder);
  if (problem) return [problem];
  // A finished reminder can still have its wording corrected.
  const isUnchanged =
    existing?.id === reminder.id && SCHEDULE_FIELDS.every((it) => `${existing[it]}` === `${reminder[it]}`);
  if (isUnchanged || nextOccurrence(reminder, nowMs, "UTC")) return [];
  return reminder.repeat === "once"
    ? [{ field: "time", message: "That time has passed. Choose a later time or date" }]
    : [{ field: "endDate", message: "Every dose would be in the past. Choose a later end date" }];
}

export function reminderFormSchema(now: () => number, existing?: Reminder): z.ZodType<Reminder[], ReminderValues> {
  return z.custom<ReminderValues>().transform((values, context) => {
    const rows = rowsOf(values);
    rows.forEach((row, index) => {
      const problems = problemsOf(row, existing, now());
      if (values.times.findIndex(({ time }) => time === values.times[index]?.time) < index) {
        problems.push({ field: "time", message: "This time is listed already" });
      }
      for (const { field, message } of problems) {
        context.addIssue({ code: "custom", message, path: field === "time" ? ["times", index, "time"] : [field] });
      }
    });
    return context.issues.length > 0 ? z.NEVER : rows.map((row) => reminderSchema.parse(row));
  });
}
