import { addCalendarDays, DAY_MS, type CalendarDate } from "../time/calendar";
import { instantOf } from "../time/zones";
import { LAST_DATE, plannedDateFrom, type DateRule } from "./rule";

/** One time of day on the days of a rule. */
export interface RepeatRule extends DateRule {
  time: string;
  timeZone?: string | null;
  enabled?: boolean;
}

export interface Occurrence {
  /** The planned date, on the calendar of the reminder's zone. */
  date: CalendarDate;
  at: Date;
}

const EARLIEST_MS = Date.parse("1900-01-01");
const LATEST_MS = Date.parse(LAST_DATE) + 2 * DAY_MS;

/** Every dose at or after `fromMs`, lazily and in order. `deviceZone` serves a rule that has no zone of its own. */
function* occurrencesFrom(rule: RepeatRule, fromMs: number, deviceZone: string): Generator<Occurrence, void> {
  if (rule.enabled === false || fromMs > LATEST_MS) return;
  // No zone's calendar is more than a day behind UTC's.
  const dayBefore = new Date(Math.max(fromMs - DAY_MS, EARLIEST_MS)).toISOString().slice(0, 10);
  let date = plannedDateFrom(rule, dayBefore);
  while (date !== null) {
    const atMs = instantOf(date, rule.time, rule.timeZone ?? deviceZone);
    if (atMs >= fromMs) yield { date, at: new Date(atMs) };
    date = plannedDateFrom(rule, addCalendarDays(date, 1));
  }
}

/** When a rule is due, from `from` up to but not including `to`, in order. One that is switched off never is. */
export function occurrences(
  rule: RepeatRule,
  from: Date,
  to: Date,
  deviceZone: string = Intl.DateTimeFormat().resolvedOptions().timeZone,
): Occurrence[] {
  if (Number.isNaN(from.getTime()) || Number.isNaN(to.getTime())) throw new RangeError("Give two valid dates");
  const due: Occurrence[] = [];
  for (const occurrence of occurrencesFrom(rule, from.getTime(), deviceZone)) {
    if (occurrence.at >= to) break;
    due.push(occurrence);
  }
  return due;
}
