import { Temporal } from "temporal-polyfill";
import { addCalendarDays, DAY_MS, type CalendarDate } from "../time/calendar";
import { instantOf } from "../time/zones";

// A plan converts hundreds of wall times, and each full conversion is slow on a phone. Most weeks hold no clock
// change, so one remembered offset serves a whole week.
const WEEK_MS = 7 * DAY_MS;
const MARGIN_MS = 2 * DAY_MS;
const steadyOffsets = new Map<string, number | null>();

function lookUpOffsetMs(epochMs: number, timeZone: string): number {
  return Temporal.Instant.fromEpochMilliseconds(epochMs).toZonedDateTimeISO(timeZone).offsetNanoseconds / 1e6;
}

/** Null near a clock change. */
function steadyOffsetMs(epochMs: number, timeZone: string): number | null {
  const week = Math.floor(epochMs / WEEK_MS);
  const key = `${week} ${timeZone}`;
  let offsetMs = steadyOffsets.get(key);
  if (offsetMs === undefined) {
    const before = lookUpOffsetMs(week * WEEK_MS - MARGIN_MS, timeZone);
    offsetMs = before === lookUpOffsetMs((week + 1) * WEEK_MS + MARGIN_MS, timeZone) ? before : null;
    steadyOffsets.set(key, offsetMs);
  }
  return offsetMs;
}

/** Gives what `instantOf` gives. */
export function quickInstantOf(date: CalendarDate, time: string, timeZone: string): number {
  const asUtcMs = Date.parse(`${date}T${time}Z`);
  const offsetMs = steadyOffsetMs(asUtcMs, timeZone);
  return offsetMs === null ? instantOf(date, time, timeZone) : asUtcMs - offsetMs;
}

export function clocksAgree(epochMs: number, zoneA: string, zoneB: string): boolean {
  const offsetMs = (zone: string): number => steadyOffsetMs(epochMs, zone) ?? lookUpOffsetMs(epochMs, zone);
  return zoneA === zoneB || offsetMs(zoneA) === offsetMs(zoneB);
}

function isSkippedOrRepeated(date: CalendarDate, time: string, timeZone: string): boolean {
  const wall = Temporal.PlainDateTime.from(`${date}T${time}`);
  const earlier = wall.toZonedDateTime(timeZone, { disambiguation: "earlier" });
  return !earlier.equals(wall.toZonedDateTime(timeZone, { disambiguation: "later" }));
}

/** Whether a clock change in the coming year skips or repeats this wall time. */
export function meetsClockChange(time: string, timeZone: string, nowMs: number): boolean {
  const firstWeek = Math.floor((nowMs - MARGIN_MS) / WEEK_MS);
  for (let week = firstWeek; week <= firstWeek + 54; week++) {
    if (steadyOffsetMs(week * WEEK_MS, timeZone) !== null) continue;
    for (let day = 0; day < 7; day++) {
      if (isSkippedOrRepeated(addCalendarDays("1970-01-01", week * 7 + day), time, timeZone)) return true;
    }
  }
  return false;
}
