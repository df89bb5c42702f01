import { DAYS_MESSAGE, MONTHS_MESSAGE, type FlatReminder } from "../schemas/reminders";
import { addCalendarDays, calendarDaysBetween, weekdayOf, type CalendarDate } from "../time/calendar";

/** What decides the days on which a step is due. */
export type DateRule = Pick<FlatReminder, "repeat" | "startDate"> &
  Partial<Pick<FlatReminder, "weekdays" | "intervalDays" | "intervalMonths" | "endDate">>;

export interface RuleProblem {
  field: "weekdays" | "intervalDays" | "intervalMonths" | "endDate" | "startDate" | "repeat" | "doses";
  message: string;
}

export const LAST_DATE: CalendarDate = "2999-12-31";

const monthNumber = (date: CalendarDate): number => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));

/** A day that the month lacks, such as the 31st, becomes its last day. */
export function addCalendarMonths(date: CalendarDate, months: number): CalendarDate {
  const lastDay = new Date(Date.UTC(Number(date.slice(0, 4)), Number(date.slice(5, 7)) + months, 0));
  lastDay.setUTCDate(Math.min(Number(date.slice(8)), lastDay.getUTCDate()));
  return lastDay.toISOString().slice(0, 10);
}

function firstMatchFrom(rule: DateRule, date: CalendarDate): CalendarDate | null {
  const { startDate, intervalDays, intervalMonths } = rule;
  switch (rule.repeat) {
    case "asNeeded":
      return null;
    case "once":
      return date === startDate ? date : null;
    case "daily":
      return date;
    case "weekly": {
      const waits = (rule.weekdays ?? []).map((weekday) => (weekday - weekdayOf(date) + 7) % 7);
      return waits.length > 0 ? addCalendarDays(date, Math.min(...waits)) : null;
    }
    case "everyN": {
      if (!intervalDays) return null;
      return addCalendarDays(startDate, Math.ceil(calendarDaysBetween(startDate, date) / intervalDays) * intervalDays);
    }
    case "everyNMonths": {
      if (!intervalMonths) return null;
      const months = Math.ceil((monthNumber(date) - monthNumber(startDate)) / intervalMonths) * intervalMonths;
      const match = addCalendarMonths(startDate, months);
      return match >= date ? match : addCalendarMonths(startDate, months + intervalMonths);
    }
  }
}

/** The first planned date on or after `from`, by arithmetic, so an old start date costs nothing. */
export function plannedDateFrom(rule: DateRule, from: CalendarDate): CalendarDate | null {
  const lastDate = rule.endDate ?? LAST_DATE;
  const date = from > lastDate ? null : firstMatchFrom(rule, from > rule.startDate ? from : rule.startDate);
  return date !== null && date <= lastDate ? date : null;
}

/** Why a rule is incomplete or can never fire. It ignores the clock, since a change made offline may arrive late. */
export function ruleProblem(rule: DateRule): RuleProblem | null {
  const { repeat, startDate, endDate } = rule;
  if (repeat === "weekly" && !rule.weekdays?.length) return { field: "weekdays", message: "Choose at least one day" };
  if (repeat === "everyN" && !rule.intervalDays) return { field: "intervalDays", message: DAYS_MESSAGE };
  if (repeat === "everyNMonths" && !rule.intervalMonths) return { field: "intervalMonths", message: MONTHS_MESSAGE };
  if (endDate && endDate < startDate) {
    return { field: "endDate", message: "Choose an end date on or after the start date" };
  }
  if (repeat !== "asNeeded" && plannedDateFrom(rule, startDate) === null) {
    return { field: "endDate", message: "None of the chosen days falls between the start and end dates" };
  }
  return null;
}
