// A second way to the same answers, which shares no code with the product.
import { RRule } from "rrule";
import type { RepeatRule } from "../rule";
import { oracleInstant } from "./wall-clock";

const DAY_MS = 86_400_000;

/** The doses after `afterMs`, up to and including `untilMs`. */
export function oracleDoses(rule: RepeatRule, timeZone: string, afterMs: number, untilMs: number) {
  const { SU, MO, TU, WE, TH, FR, SA } = RRule;
  const recurrence = new RRule(
    {
      freq: rule.repeat === "weekly" ? RRule.WEEKLY : RRule.DAILY,
      dtstart: new Date(rule.startDate),
      until: rule.endDate ? new Date(rule.endDate) : null,
      count: rule.repeat === "once" ? 1 : null,
      interval: rule.repeat === "everyN" ? rule.intervalDays! : 1,
      byweekday: rule.repeat === "weekly" ? rule.weekdays!.map((day) => [SU, MO, TU, WE, TH, FR, SA][day]!) : null,
    },
    true,
  );
  return recurrence
    .between(new Date(afterMs - 2 * DAY_MS), new Date(untilMs + DAY_MS), true)
    .map((day) => day.toISOString().slice(0, 10))
    .map((date) => ({ date, atMs: oracleInstant(date, rule.time, timeZone) }))
    .filter(({ atMs }) => atMs > afterMs && atMs <= untilMs);
}
