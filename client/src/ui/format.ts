import {
  calendarDaysBetween,
  capitalised,
  describeDay,
  describeTime,
  MINUTE_MS,
  SECOND_MS,
  wallClockAt,
  type CalendarDate,
} from "@senior-pet-care/core";
import { format, parseISO } from "date-fns";
import { uses12HourClock } from "@/platform/clock-format";

/** "6 Jan 2027" */
export function formatDate(date: CalendarDate): string {
  return format(parseISO(date), "d MMM yyyy");
}

/** "6 Jan" */
export function formatShortDate(date: CalendarDate): string {
  return format(parseISO(date), "d MMM");
}

/** "Jan 2027" */
export function formatMonth(date: CalendarDate): string {
  return format(parseISO(date), "MMM yyyy");
}

/** "Today", "Yesterday", "Tomorrow", "Wed 6 Jan", or the full date in another year. */
export function formatDay(date: CalendarDate, today: CalendarDate): string {
  const isNear = Math.abs(calendarDaysBetween(today, date)) <= 1;
  if (!isNear && date.slice(0, 4) !== today.slice(0, 4)) return formatDate(date);
  return capitalised(describeDay(date, today));
}

/** An `HH:mm` time on the 12- or 24-hour clock, as the device is set. */
export function formatTime(time: string): string {
  return describeTime(time, uses12HourClock());
}

/** "6 Jan 2027, 08:05" */
export function formatDateTime(instant: string | number, timeZone: string): string {
  const { date, time } = wallClockAt(new Date(instant).getTime(), timeZone);
  return `${formatDate(date)}, ${formatTime(time)}`;
}

/** A running timer: "0:07", "12:30", "1:02:03". */
export function formatTimer(elapsedMs: number): string {
  const seconds = Math.max(0, Math.floor(elapsedMs / SECOND_MS));
  const pad = (part: number): string => String(part % 60).padStart(2, "0");
  const minutes = Math.floor(seconds / 60);
  return minutes < 60 ? `${minutes}:${pad(seconds)}` : `${Math.floor(minutes / 60)}:${pad(minutes)}:${pad(seconds)}`;
}

/** "45 s", "12 min", "1 h 5 min", "7 h". */
export function formatDuration(durationMs: number): string {
  if (durationMs < MINUTE_MS) return `${Math.max(0, Math.floor(durationMs / SECOND_MS))} s`;
  const minutes = Math.round(durationMs / MINUTE_MS);
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  return [hours > 0 && `${hours} h`, rest > 0 && `${rest} min`].filter(Boolean).join(" ");
}
