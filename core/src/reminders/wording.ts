import { calendarDaysBetween, weekdayOf, type CalendarDate } from "../time/calendar";
import { clocksAgree, wallClockAt } from "../time/zones";
import type { RepeatRule } from "./rule";

/** Indexed as `weekdays` are: 0 is Sunday. */
export const WEEKDAY_NAMES = ["Sunday", "Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday"] as const;
export const WEEK_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0] as const;

const MONTH_NAMES = ["Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec"];
const NEAR_DAYS: Record<number, string> = { [-1]: "yesterday", 0: "today", 1: "tomorrow" };

export function listInWords(items: readonly string[]): string {
  return items.length > 1 ? `${items.slice(0, -1).join(", ")} and ${items.at(-1)}` : items.join("");
}

/** "Tue 9 Mar", with the year unless it is that of `today`. */
function describeDate(date: CalendarDate, today: CalendarDate): string {
  const year = date.slice(0, 4) === today.slice(0, 4) ? "" : ` ${date.slice(0, 4)}`;
  const weekday = WEEKDAY_NAMES[weekdayOf(date)]?.slice(0, 3);
  return `${weekday} ${Number(date.slice(8))} ${MONTH_NAMES[Number(date.slice(5, 7)) - 1]}${year}`;
}

/** "today", "tomorrow", "yesterday" or the date. */
export function describeDay(date: CalendarDate, today: CalendarDate): string {
  return NEAR_DAYS[calendarDaysBetween(today, date)] ?? describeDate(date, today);
}

/** "tomorrow at 08:00", on the clocks of `timeZone`. */
export function describeInstant(atMs: number, nowMs: number, timeZone: string): string {
  const { date, time } = wallClockAt(atMs, timeZone);
  return `${describeDay(date, wallClockAt(nowMs, timeZone).date)} at ${time}`;
}

/** "New York" for America/New_York. */
export function zoneName(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf("/") + 1).replaceAll("_", " ");
}

/** "08:00", or "08:00 New York time" where the device's clocks differ from the rule's at that instant. */
export function describePlannedTime(rule: RepeatRule, atMs: number, deviceZone: string): string {
  const timeZone = rule.timeZone ?? deviceZone;
  return clocksAgree(atMs, timeZone, deviceZone) ? rule.time : `${rule.time} ${zoneName(timeZone)} time`;
}

function describeRepeat(rule: RepeatRule, today: CalendarDate): string {
  const days = WEEK_FROM_MONDAY.filter((day) => rule.weekdays?.includes(day)).map((day) => WEEKDAY_NAMES[day]);
  switch (rule.repeat) {
    case "once":
      return `Once on ${describeDate(rule.startDate, today)}`;
    case "daily":
      return "Every day";
    case "weekly":
      if (days.length === 7) return "Every day";
      return `Every ${listInWords(days.length > 2 ? days.map((day) => day.slice(0, 3)) : days)}`;
    case "everyN":
      return rule.intervalDays === 1 ? "Every day" : `Every ${rule.intervalDays} days`;
  }
}

/** "Every 3 days at 20:00, until Tue 9 Mar". The start date is named only while it lies ahead. */
export function describeRule(rule: RepeatRule, nowMs: number, deviceZone: string): string {
  const today = wallClockAt(nowMs, deviceZone).date;
  const head = `${describeRepeat(rule, today)} at ${describePlannedTime(rule, nowMs, deviceZone)}`;
  if (rule.repeat === "once") return head;
  const from = rule.startDate > today ? ` from ${describeDate(rule.startDate, today)}` : "";
  const until = rule.endDate ? ` until ${describeDate(rule.endDate, today)}` : "";
  return from || until ? `${head},${from}${until}` : head;
}
