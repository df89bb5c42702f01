import type { Reminder } from "../schemas/records";
import { addCalendarDays, calendarDaysBetween, type CalendarDate } from "../time/calendar";
import { plannedDateFrom, type RepeatRule } from "./rule";

// Two rules that ever share a date do so within this many doses: no interval is longer than 365 days.
const MAX_STEPS = 800;

/** One pet's medicine, however its name was typed. */
export function medicineKey({ petId, title }: Pick<Reminder, "petId" | "title">): string {
  return `${petId}/${title.normalize("NFKC").toLowerCase().replace(/\s+/g, " ").trim()}`;
}

function firstSharedDate(a: RepeatRule, b: RepeatRule, from: CalendarDate): CalendarDate | null {
  let date = plannedDateFrom(a, from);
  for (let step = 0; date !== null && step < MAX_STEPS; step++) {
    const other = plannedDateFrom(b, date);
    if (other === date || other === null) return other;
    date = plannedDateFrom(a, other);
  }
  return null;
}

function othersOfMedicine(reminder: Reminder, all: readonly Reminder[]): Reminder[] {
  return all.filter((other) => other.id !== reminder.id && medicineKey(other) === medicineKey(reminder));
}

const squeeze = (dose: string | null): string => (dose ?? "").normalize("NFKC").toLowerCase().replace(/\s/g, "");
const sameDose = (a: Reminder, b: Reminder): boolean => squeeze(a.dose) === squeeze(b.dose);

/** The same dose of the same medicine at other times of the same days: the evening half of twice-daily insulin. */
export function twinsOf(reminder: Reminder, all: readonly Reminder[]): Reminder[] {
  return othersOfMedicine(reminder, all)
    .filter((other) => other.time !== reminder.time && sameDose(other, reminder))
    .filter((other) => firstSharedDate(reminder, other, reminder.startDate))
    .sort((a, b) => a.time.localeCompare(b.time));
}

export interface Overlap {
  other: Reminder;
  /** The first day on which both are due. */
  date: CalendarDate;
}

/**
 * The steps of the same medicine that fall on the same day, from `today` on: at the same time, or with another dose
 * where one ends while the other runs on. A smaller evening dose over the same dates is deliberate, and no overlap.
 */
export function overlapsOf(reminder: Reminder, all: readonly Reminder[], today: CalendarDate): Overlap[] {
  return othersOfMedicine(reminder, all).flatMap((other) => {
    const isAnotherStep = other.startDate !== reminder.startDate && other.endDate !== reminder.endDate;
    const clashes = other.time === reminder.time || (isAnotherStep && !sameDose(other, reminder));
    const date = reminder.enabled && other.enabled && clashes ? firstSharedDate(reminder, other, today) : null;
    return date ? [{ other, date }] : [];
  });
}

/** The dates of a taper's next step: as long as this one, from the day after. Null if this one has no end. */
export function nextStepDates(rule: RepeatRule): { startDate: CalendarDate; endDate: CalendarDate } | null {
  if (!rule.endDate || rule.repeat === "once") return null;
  const dayAfter = addCalendarDays(rule.endDate, 1);
  // Every N days keeps its rhythm, so that the new step's first dose is not on the heels of the last.
  const startDate =
    rule.repeat === "everyN" ? (plannedDateFrom({ ...rule, endDate: null }, dayAfter) ?? dayAfter) : dayAfter;
  return { startDate, endDate: addCalendarDays(startDate, calendarDaysBetween(rule.startDate, rule.endDate)) };
}
