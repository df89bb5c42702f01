import type { Course, Step } from "../schemas/reminders";
import { calendarDaysBetween, weekdayOf, type CalendarDate } from "../time/calendar";
import { clocksAgree, wallClockAt } from "../time/zones";
import { timedDoses } from "./regimen";

/** The present, as one device shows it. */
export interface Now {
  nowMs: number;
  deviceZone: string;
  /** Whether the device is set to the 12-hour clock. */
  hour12?: boolean;
}

/** Indexed as `weekdays` are: 0 is Sunday. */
export const WEEKDAY_NAMES = ["Sunday", "Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday"] as const;
export const WEEK_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0] as const;

const MONTH_NAMES = ["Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec"];
const NEAR_DAYS: Record<number, string> = { [-1]: "yesterday", 0: "today", 1: "tomorrow" };

export function listInWords(items: readonly string[]): string {
  return items.length > 1 ? `${items.slice(0, -1).join(", ")} and ${items.at(-1)}` : items.join("");
}

/** "Tue 9 Mar", with the year unless it is that of `today`. */
export function describeDate(date: CalendarDate, today: CalendarDate): string {
  const year = date.slice(0, 4) === today.slice(0, 4) ? "" : ` ${date.slice(0, 4)}`;
  const weekday = WEEKDAY_NAMES[weekdayOf(date)]?.slice(0, 3);
  return `${weekday} ${Number(date.slice(8))} ${MONTH_NAMES[Number(date.slice(5, 7)) - 1]}${year}`;
}

/** "today", "tomorrow", "yesterday" or the date. */
export function describeDay(date: CalendarDate, today: CalendarDate): string {
  return NEAR_DAYS[calendarDaysBetween(today, date)] ?? describeDate(date, today);
}

/** "20:00", or "8:00 PM" on the 12-hour clock. */
export function describeTime(time: string, hour12 = false): string {
  const hour = Number(time.slice(0, 2));
  return hour12 ? `${hour % 12 || 12}${time.slice(2)}\u00a0${hour < 12 ? "AM" : "PM"}` : time;
}

/** "tomorrow at 08:00", on the device's clocks. */
export function describeInstant(atMs: number, { nowMs, deviceZone, hour12 }: Now): string {
  const { date, time } = wallClockAt(atMs, deviceZone);
  return `${describeDay(date, wallClockAt(nowMs, deviceZone).date)} at ${describeTime(time, hour12)}`;
}

/** "New York" for America/New_York. */
export function zoneName(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf("/") + 1).replaceAll("_", " ");
}

/** " New York time" where the device's clocks differ from that zone's at `atMs`, and otherwise nothing. */
function zoneSuffix(timeZone: string | null, atMs: number, { deviceZone }: Now): string {
  return !timeZone || clocksAgree(atMs, timeZone, deviceZone) ? "" : ` ${zoneName(timeZone)} time`;
}

/** "08:00", or "08:00 New York time" away from home. */
export function describePlannedTime(dose: { time: string; timeZone: string; atMs: number }, now: Now): string {
  return describeTime(dose.time, now.hour12) + zoneSuffix(dose.timeZone, dose.atMs, now);
}

const every = (count: number | null, unit: string): string =>
  count === 1 ? `every ${unit}` : `every ${count} ${unit}s`;

function describeRepeat(step: Step): string {
  const days = WEEK_FROM_MONDAY.filter((day) => step.weekdays?.includes(day)).map((day) => WEEKDAY_NAMES[day]);
  switch (step.repeat) {
    case "once":
      return "once";
    case "daily":
      return "every day";
    case "weekly":
      if (days.length === 7) return "every day";
      return `every ${listInWords(days.length > 2 ? days.map((day) => day.slice(0, 3)) : days)}`;
    case "everyN":
      return every(step.intervalDays, "day");
    case "everyNMonths":
      return every(step.intervalMonths, "month");
    case "asNeeded":
      return step.minGapHours ? `as needed, at least ${step.minGapHours} h apart` : "as needed";
  }
}

export const capitalised = (text: string): string => text.replace(/^./, (letter) => letter.toUpperCase());

/** "2 units", or "3 units and 2 units" in the order of the day if they differ. Empty if the step has no amounts. */
export function describeAmounts(step: Step, times: Course["times"]): string {
  const amounts = (step.repeat === "asNeeded" ? step.doses : timedDoses(step, times)).map(({ amount }) => amount);
  return new Set(amounts).size === 1
    ? (amounts[0] ?? "")
    : listInWords(amounts.map((amount) => amount ?? "no set amount"));
}

/** How much and how often, without times or dates: "2 units twice a day", "100 ml every 3 days". */
export function describeDosing(step: Step, times: Course["times"]): string {
  const count = timedDoses(step, times).length;
  const repeat = describeRepeat(step);
  const perDay = count === 2 ? "twice a day" : `${count} times a day`;
  const often = count < 2 ? repeat : repeat === "every day" ? perDay : `${perDay}, ${repeat}`;
  return `${describeAmounts(step, times)} ${often}`.trim();
}

/** "Every 3 days at 08:00 and 20:00, until Tue 9 Mar". The start date is named only while it lies ahead. */
export function describeSchedule(
  step: Step,
  { times, timeZone }: Pick<Course, "times" | "timeZone">,
  now: Now,
): string {
  const today = wallClockAt(now.nowMs, now.deviceZone).date;
  const list = listInWords(timedDoses(step, times).map(({ time }) => describeTime(time, now.hour12)));
  const at = list && ` at ${list}${zoneSuffix(timeZone, now.nowMs, now)}`;
  if (step.repeat === "once") return `Once on ${describeDate(step.startDate, today)}${at}`;
  const from = step.startDate > today ? ` from ${describeDate(step.startDate, today)}` : "";
  const until = step.endDate ? ` until ${describeDate(step.endDate, today)}` : "";
  return `${capitalised(describeRepeat(step))}${at}${from || until ? "," : ""}${from}${until}`;
}

/** A step in one line: "2 units · Every day at 08:00 and 20:00". */
export function describeStep(step: Step, course: Pick<Course, "times" | "timeZone">, now: Now): string {
  return [describeAmounts(step, course.times), describeSchedule(step, course, now)].filter(Boolean).join(" · ");
}
