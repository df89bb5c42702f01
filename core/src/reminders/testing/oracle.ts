// A second way to the same answers, which shares no code with the product.
import { RRule } from "rrule";
import type { RepeatRule } from "../occurrences";
import { oracleInstant } from "./wall-clock";

const DAY_MS = 86_400_000;

/** The doses after `afterMs`, up to and including `untilMs`. */
export function oracleDoses(rule: RepeatRule, timeZone: string, afterMs: number, untilMs: number) {
  if (rule.repeat === "asNeeded") return [];
  const { SU, MO, TU, WE, TH, FR, SA } = RRule;
  const [isMonthly, day] = [rule.repeat === "everyNMonths", Number(rule.startDate.slice(8))];
  const recurrence = new RRule(
    {
      freq: rule.repeat === "weekly" ? RRule.WEEKLY : isMonthly ? RRule.MONTHLY : RRule.DAILY,
      // The start's day of the month, or the last of the days before it that the month has.
      ...(isMonthly && { bymonthday: [28, 29, 30, 31].filter((it) => it < day).concat(day), bysetpos: -1 }),
      dtstart: new Date(rule.startDate),
      until: rule.endDate ? new Date(rule.endDate) : null,
      count: rule.repeat === "once" ? 1 : null,
      interval: rule.repeat === "everyN" ? rule.intervalDays! : isMonthly ? rule.intervalMonths! : 1,
      byweekday: rule.repeat === "weekly" ? rule.weekdays!.map((it) => [SU, MO, TU, WE, TH, FR, SA][it]!) : null,
    },
    true,
  );
  return recurrence
    .between(new Date(afterMs - 2 * DAY_MS), new Date(untilMs + DAY_MS), true)
    .map((it) => it.toISOString().slice(0, 10))
    .map((date) => ({ date, atMs: oracleInstant(date, rule.time, timeZone) }))
    .filter(({ atMs }) => atMs > afterMs && atMs <= untilMs);
}
