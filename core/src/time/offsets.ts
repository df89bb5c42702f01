import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "./calendar";

export const WEEK_MS = 7 * DAY_MS;
/** More than any zone's offset, so a wall time read as UTC is within this of its instant. */
export const MARGIN_MS = 2 * DAY_MS;

/** From the epoch's own weekday. */
const WEEKDAYS = ["Thu", "Fri", "Sat", "Sun", "Mon", "Tue", "Wed"];

const clocks = new Map<string, Intl.DateTimeFormat>();
const steadyOffsets = new Map<string, number | null>();

/** Throws a RangeError for a zone that this device does not know. */
function clockOf(timeZone: string): Intl.DateTimeFormat {
  const key = timeZone.toLowerCase();
  const fields = { weekday: "short", hour: "2-digit", minute: "2-digit", second: "2-digit" } as const;
  const clock = clocks.get(key) ?? new Intl.DateTimeFormat("en-US", { ...fields, hourCycle: "h23", timeZone });
  clocks.set(key, clock);
  return clock;
}

/** A phone's own clock setting can override the 24-hour cycle that was asked for. Midnight may then be 12 AM, or 24. */
function hourOfDay(hours: number, text: string): number {
  const period = /([ap])\.?\s?m\b/i.exec(text)?.[1]?.toLowerCase();
  return period ? (hours % 12) + (period === "p" ? 12 : 0) : hours % 24;
}

// Zone libraries read `formatToParts`, whose labels Hermes on iOS only guesses. A weekday and a time, as plain text,
// give the offset in any year and on any engine.
function lookUpOffsetMs(epochMs: number, timeZone: string): number {
  const text = clockOf(timeZone).format(epochMs);
  const day = WEEKDAYS.findIndex((name) => text.includes(name));
  const [, hours, minutes, seconds] = /(\d+):(\d+):(\d+)/.exec(text) ?? [];
  if (day < 0 || !hours) throw new Error(`The clock of ${timeZone} cannot be read from "${text}"`);
  const wallMs =
    day * DAY_MS + hourOfDay(Number(hours), text) * HOUR_MS + Number(minutes) * MINUTE_MS + Number(seconds) * SECOND_MS;
  const aheadMs = wallMs - Math.floor(epochMs / SECOND_MS) * SECOND_MS;
  return aheadMs - Math.round(aheadMs / WEEK_MS) * WEEK_MS;
}

/**
 * Null near a clock change. A plan converts hundreds of wall times, and each look-up is slow on a phone, so one
 * remembered offset serves a whole week.
 */
export function steadyOffsetMs(epochMs: number, timeZone: string): number | null {
  const week = Math.floor(epochMs / WEEK_MS);
  const key = `${week} ${timeZone.toLowerCase()}`;
  let offsetMs = steadyOffsets.get(key);
  if (offsetMs === undefined) {
    const before = lookUpOffsetMs(week * WEEK_MS - MARGIN_MS, timeZone);
    offsetMs = before === lookUpOffsetMs((week + 1) * WEEK_MS + MARGIN_MS, timeZone) ? before : null;
    steadyOffsets.set(key, offsetMs);
  }
  return offsetMs;
}

/** How far the clocks of `timeZone` are ahead of UTC at an instant. */
export function offsetMsAt(epochMs: number, timeZone: string): number {
  return steadyOffsetMs(epochMs, timeZone) ?? lookUpOffsetMs(epochMs, timeZone);
}
