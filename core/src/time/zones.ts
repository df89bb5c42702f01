import { Temporal } from "temporal-polyfill";
import type { CalendarDate } from "./calendar";

export function isTimeZone(name: string): boolean {
  try {
    Temporal.Instant.fromEpochMilliseconds(0).toZonedDateTimeISO(name);
    return /^[A-Za-z][\w+/-]*$/.test(name);
  } catch {
    return false;
  }
}

/** What calendars and clocks in `timeZone` show at an instant; the time is `HH:mm`. */
export function wallClockAt(epochMs: number, timeZone: string): { date: CalendarDate; time: string } {
  const text = Temporal.Instant.fromEpochMilliseconds(epochMs).toZonedDateTimeISO(timeZone).toString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

/** A time that a clock change skips moves forward by the gap; one that it repeats means the first. */
export function instantOf(date: CalendarDate, time: string, timeZone: string): number {
  return Temporal.PlainDateTime.from(`${date}T${time}`).toZonedDateTime(timeZone).epochMilliseconds;
}
