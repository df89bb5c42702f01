import { addCalendarDays, DAY_MS, type CalendarDate } from "./calendar";
import { MARGIN_MS, offsetMsAt, steadyOffsetMs, WEEK_MS } from "./offsets";

/** Like PST or IST: some engines take them, but they are not IANA's. */
const ABBREVIATION = /^(?!CET|EET|EST|GMT|HST|MET|MST|UCT|WET)[A-Z]{2}T$/i;

export function isTimeZone(name: string): boolean {
  try {
    offsetMsAt(0, name);
    return /^[A-Za-z][\w+/-]*$/.test(name) && !ABBREVIATION.test(name);
  } catch {
    return false;
  }
}

/** What calendars and clocks in `timeZone` show at an instant; the time is `HH:mm`. */
export function wallClockAt(epochMs: number, timeZone: string): { date: CalendarDate; time: string } {
  const text = new Date(epochMs + offsetMsAt(epochMs, timeZone)).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

/** Each instant at which the clocks show a wall time, in order: none if they skip it, and two if they repeat it. */
function instantsShowing(asUtcMs: number, timeZone: string): number[] {
  const offsets = new Set([asUtcMs - DAY_MS, asUtcMs + DAY_MS].map((epochMs) => offsetMsAt(epochMs, timeZone)));
  return [...offsets]
    .filter((offsetMs) => offsetMsAt(asUtcMs - offsetMs, timeZone) === offsetMs)
    .map((offsetMs) => asUtcMs - offsetMs);
}

/** A time that a clock change skips moves forward by the gap; one that it repeats means the first. */
export function instantOf(date: CalendarDate, time: string, timeZone: string): number {
  const asUtcMs = Date.parse(`${date}T${time}Z`);
  const offsetMs = steadyOffsetMs(asUtcMs, timeZone);
  if (offsetMs !== null) return asUtcMs - offsetMs;
  return instantsShowing(asUtcMs, timeZone)[0] ?? asUtcMs - offsetMsAt(asUtcMs - DAY_MS, timeZone);
}

export function clocksAgree(epochMs: number, zoneA: string, zoneB: string): boolean {
  return zoneA === zoneB || offsetMsAt(epochMs, zoneA) === offsetMsAt(epochMs, zoneB);
}

/** Whether a clock change in the coming year skips or repeats this wall time. */
export function meetsClockChange(time: string, timeZone: string, nowMs: number): boolean {
  const firstWeek = Math.floor((nowMs - MARGIN_MS) / WEEK_MS);
  for (let week = firstWeek; week <= firstWeek + 54; week++) {
    if (steadyOffsetMs(week * WEEK_MS, timeZone) !== null) continue;
    for (let day = 0; day < 7; day++) {
      const asUtcMs = Date.parse(`${addCalendarDays("1970-01-01", week * 7 + day)}T${time}Z`);
      if (instantsShowing(asUtcMs, timeZone).length !== 1) return true;
    }
  }
  return false;
}
