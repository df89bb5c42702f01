/** A day on someone's calendar, as `YYYY-MM-DD`. It has no zone, and sorts as text. */
export type CalendarDate = string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Date-only text parses as UTC, which has no clock changes, so the host's zone never enters this arithmetic.
function dateAtUtc(epochMs: number): CalendarDate {
  return new Date(epochMs).toISOString().slice(0, 10);
}

export function addCalendarDays(date: CalendarDate, days: number): CalendarDate {
  return dateAtUtc(Date.parse(date) + days * DAY_MS);
}

/** Positive when `to` is the later day. */
export function calendarDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** 0 is Sunday. */
export function weekdayOf(date: CalendarDate): number {
  return new Date(date).getUTCDay();
}

/** Today at UTC+14: nobody's calendar shows a later day. */
export function latestDateOnEarth(nowMs: number): CalendarDate {
  return dateAtUtc(nowMs + 14 * HOUR_MS);
}
