import { INTERVAL_MESSAGE, type Reminder } from "../schemas/records";
import { addCalendarDays, calendarDaysBetween, weekdayOf, type CalendarDate } from "../time/calendar";

/** The fields of a reminder that decide when it is due. */
export type RepeatRule = Pick<Reminder, "repeat" | "time" | "startDate"> &
  Partial<Pick<Reminder, "weekdays" | "intervalDays" | "endDate" | "timeZone" | "enabled">>;

export interface RuleProblem {
  field: "weekdays" | "intervalDays" | "endDate";
  message: string;
}

export const LAST_DATE: CalendarDate = "2999-12-31";

function firstMatchFrom(rule: RepeatRule, date: CalendarDate): CalendarDate | null {
  switch (rule.repeat) {
    case "once":
      return date === rule.startDate ? date : null;
    case "daily":
      return date;
    case "weekly": {
      const waits = (rule.weekdays ?? []).map((weekday) => (weekday - weekdayOf(date) + 7) % 7);
      return waits.length > 0 ? addCalendarDays(date, Math.min(...waits)) : null;
    }
    case "everyN": {
      if (!rule.intervalDays) return null;
      const steps = Math.ceil(calendarDaysBetween(rule.startDate, date) / rule.intervalDays);
      return addCalendarDays(rule.startDate, steps * rule.intervalDays);
    }
  }
}

/** The first planned date on or after `from`, by arithmetic, so an old start date costs nothing. */
export function plannedDateFrom(rule: RepeatRule, from: CalendarDate): CalendarDate | null {
  const date = firstMatchFrom(rule, from > rule.startDate ? from : rule.startDate);
  return date !== null && date <= (rule.endDate ?? LAST_DATE) ? date : null;
}

/** Why a rule is incomplete or can never fire. It ignores the clock, since a change made offline may arrive late. */
export function ruleProblem(rule: RepeatRule): RuleProblem | null {
  if (rule.repeat === "weekly" && !rule.weekdays?.length) {
    return { field: "weekdays", message: "Choose at least one day" };
  }
  if (rule.repeat === "everyN" && !rule.intervalDays) {
    return { field: "intervalDays", message: INTERVAL_MESSAGE };
  }
  if (rule.endDate && rule.endDate < rule.startDate) {
    return { field: "endDate", message: "Choose an end date on or after the start date" };
  }
  if (plannedDateFrom(rule, rule.startDate) === null) {
    return { field: "endDate", message: "None of the chosen days falls between the start and end dates" };
  }
  return null;
}
