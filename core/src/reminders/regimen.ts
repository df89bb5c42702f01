import type { Course, Regimen, Step } from "../schemas/reminders";
import { addCalendarDays, DAY_MS, HOUR_MS, type CalendarDate } from "../time/calendar";
import { addCalendarMonths, plannedDateFrom, ruleProblem, type DateRule, type RuleProblem } from "./rule";

export interface TimedDose {
  slot: string;
  time: string;
  amount: string | null;
}

type Times = Course["times"];

/** A step's doses in the order of the day. Two people's edits can put two at one time, and only one of those is due. */
export function timedDoses(step: Step, times: Times): TimedDose[] {
  const byTime = new Map<string, TimedDose>();
  for (const { slot, amount } of step.repeat === "asNeeded" ? [] : step.doses) {
    const time = times[slot];
    if (time && !byTime.has(time)) byTime.set(time, { slot, time, amount });
  }
  return [...byTime.values()].sort((a, b) => (a.time < b.time ? -1 : 1));
}

/** Whether two people's edits have left two of a step's doses at one time. */
export function hasSharedTime({ regimen, times }: Pick<Course, "regimen" | "times">): boolean {
  return regimen.some((step) => step.repeat !== "asNeeded" && timedDoses(step, times).length < step.doses.length);
}

export function lastDayOf(step: DateRule): CalendarDate | null {
  return step.repeat === "once" ? step.startDate : (step.endDate ?? null);
}

export function hasEnded(step: DateRule, date: CalendarDate): boolean {
  return (lastDayOf(step) ?? date) < date;
}

/** The step that runs on a day or, failing that, the next to start or the last. */
export function stepOn(regimen: Regimen, date: CalendarDate): Step {
  return regimen.find((step) => !hasEnded(step, date)) ?? regimen.at(-1)!;
}

/** The day after a step ends. If both steps count days or months alike, the new one keeps that rhythm. */
export function nextStepStart(previous: DateRule, next: Omit<DateRule, "startDate">): CalendarDate | null {
  const lastDay = lastDayOf(previous);
  if (!lastDay) return null;
  const dayAfter = addCalendarDays(lastDay, 1);
  const keepsRhythm = previous.repeat === next.repeat && ["everyN", "everyNMonths"].includes(next.repeat);
  return (keepsRhythm && plannedDateFrom({ ...previous, endDate: null }, dayAfter)) || dayAfter;
}

/** The first thing that is wrong with a regimen, and in which step. */
export function regimenProblem({
  regimen,
  times,
}: Pick<Course, "regimen" | "times">): (RuleProblem & { step: number }) | null {
  for (const [index, step] of regimen.entries()) {
    const previous = regimen[index - 1];
    if (previous && !hasEnded(previous, step.startDate)) {
      return { step: index - 1, field: "endDate", message: "End this step before the next one starts" };
    }
    const problem = ruleProblem(step);
    if (problem) return { ...problem, step: index };
    const slots = new Set(
      step.doses.map(({ slot }) => slot).filter((slot) => step.repeat === "asNeeded" || times[slot]),
    );
    if (slots.size < step.doses.length) return { step: index, field: "doses", message: "Give each dose its own time" };
  }
  return null;
}

/** The fewest days from one of a step's days to the next. Null if it has no rhythm. */
function periodDays({ repeat, weekdays, intervalDays, intervalMonths }: Step): number | null {
  if (repeat === "daily") return 1;
  if (repeat === "everyN") return intervalDays;
  if (repeat === "everyNMonths") return intervalMonths && 28 * intervalMonths;
  if (repeat !== "weekly" || !weekdays) return null;
  return Math.min(...weekdays.flatMap((a) => weekdays.map((b) => (b - a + 7) % 7 || 7)));
}

/** The shortest time that a step plans between two doses, or the owner's minimum for one that is given as needed. */
export function shortestGapMs(step: Step, times: Times): number | null {
  if (step.repeat === "asNeeded") return step.minGapHours && step.minGapHours * HOUR_MS;
  const instants = timedDoses(step, times).map(({ time }) => Date.parse(`1970-01-01T${time}Z`));
  const days = periodDays(step);
  if (days) instants.push((instants[0] ?? 0) + days * DAY_MS);
  return instants.length > 1 ? Math.min(...instants.slice(1).map((atMs, index) => atMs - instants[index]!)) : null;
}

/** The gap that a step's doses would have if they were evenly spaced. */
export function evenGapMs(step: Step): number | null {
  const days = periodDays(step);
  return days && (days === 1 || step.doses.length === 1 ? days * DAY_MS : DAY_MS) / step.doses.length;
}

/** Every `hours` hours from `first`, in the order of the day. */
export function evenlySpacedTimes(first: string, hours: number): string[] {
  const firstMs = Date.parse(`1970-01-01T${first}Z`);
  return Array.from({ length: 24 / hours }, (_, index) =>
    new Date(firstMs + index * hours * HOUR_MS).toISOString().slice(11, 16),
  );
}

/**
 * The regimen with its days or months counted from `givenOn`, for a dose that was planned for another day, and the day
 * of the dose that is then next. Null if the step has no such rhythm, or no room for another dose.
 */
export function countOnFrom(
  regimen: Regimen,
  plannedFor: CalendarDate,
  givenOn: CalendarDate,
): { regimen: Regimen; nextDate: CalendarDate } | null {
  const step = stepOn(regimen, plannedFor);
  const { repeat, intervalDays, intervalMonths } = step;
  const nextDate =
    (repeat === "everyN" && intervalDays && intervalDays > 1 && addCalendarDays(givenOn, intervalDays)) ||
    (repeat === "everyNMonths" && intervalMonths && addCalendarMonths(givenOn, intervalMonths));
  if (!nextDate || givenOn === plannedFor || hasEnded(step, nextDate)) return null;
  return { nextDate, regimen: regimen.map((each) => (each === step ? { ...step, startDate: nextDate } : each)) };
}
