import { byEntryTime, limitCrossed, MOST_SLEEPING_BREATHS } from "../records/entries";
import type { Entry, GlucoseLimits } from "../schemas/entries";
import { addCalendarDays, type CalendarDate } from "../time/calendar";
import {
  between,
  firstOfDays,
  meanOf,
  medianOf,
  MIN_TREND_LOGS,
  readingsOf,
  SCORE_METRICS,
  YEAR_DAYS,
  type HealthRecord,
  type Reading,
  type ScoreMetric,
} from "./series";
import { CHANGE, slowLoss, suddenChange, TOLERANCE, type WeightChange, type WeightRule } from "./weight";

export const RECENT_DAYS = 7;
export const PRIOR_DAYS = 30;
const SCORE_DROP = 1;

const BREATH_DAYS = 14;
const USUAL_BREATH_DAYS = 90;
const LEAST_USUAL_COUNTS = 5;
const BREATH_RISE = 1.25;
const COUNTS_OVER_LIMIT = 2;
// At 16 a minute, two more breaths in the 30 seconds are already a quarter more.
const COUNTS_OVER_USUAL = 3;

const GLUCOSE_DAYS = 2;

export interface ScoreWarning {
  kind: "score";
  metric: ScoreMetric;
  recentMean: number;
  priorMean: number;
}

export interface WeightWarning extends WeightChange {
  kind: "weight-change" | "slow-loss";
  metric: "weight";
  /** There would be no such warning without the latest weigh-in. */
  restsOnOne: boolean;
}

export interface BreathsWarning {
  kind: "breaths";
  metric: "breaths";
  counts: Reading[];
  /** Null if the counts are high for any pet. */
  usual: number | null;
}

export interface GlucoseWarning {
  kind: "glucose";
  metric: "glucose";
  entry: Entry;
  limits: GlucoseLimits;
  crossed: "low" | "high";
}

export type TrendWarning = ScoreWarning | WeightWarning | BreathsWarning | GlucoseWarning;

function scoreWarning(record: HealthRecord, metric: ScoreMetric, today: CalendarDate): ScoreWarning | null {
  const scores = readingsOf(record, metric);
  const priorEnd = addCalendarDays(today, -RECENT_DAYS);
  const recent = between(scores, firstOfDays(RECENT_DAYS, today), today);
  const prior = between(scores, firstOfDays(PRIOR_DAYS, priorEnd), priorEnd);
  if (recent.length < MIN_TREND_LOGS || prior.length < MIN_TREND_LOGS) return null;
  const [recentMean, priorMean] = [meanOf(recent), meanOf(prior)];
  return priorMean - recentMean < SCORE_DROP - TOLERANCE ? null : { kind: "score", metric, recentMean, priorMean };
}

function weightWarnings(record: HealthRecord, today: CalendarDate): (WeightWarning | null)[] {
  const weighIns = readingsOf(record, "weight").filter(({ date }) => date <= today);
  function judge(kind: WeightWarning["kind"], rule: WeightRule): WeightWarning | null {
    const found = rule(weighIns, today);
    if (!found) return null;
    const before = rule(weighIns.slice(0, -1), today);
    return { kind, metric: "weight", ...found, restsOnOne: Math.sign(before?.change ?? 0) !== Math.sign(found.change) };
  }
  const [sudden, slow] = [judge("weight-change", suddenChange), judge("slow-loss", slowLoss)];
  // A sudden loss tilts the trend too. The trend is news only if it had fallen far before that.
  const isSameNews = sudden && slow && sudden.change < 0 && sudden.earliest.value > slow.earliest.value * (1 - CHANGE);
  return isSameNews ? [sudden] : [sudden, slow];
}

function breathsWarning(record: HealthRecord, today: CalendarDate): BreathsWarning | null {
  const all = readingsOf(record, "breaths");
  const from = firstOfDays(BREATH_DAYS, today);
  const recent = between(all, from, today);
  function lastCounts(count: number, isHigh: (value: number) => boolean): Reading[] | null {
    const last = recent.slice(-count);
    return last.length === count && last.every(({ value }) => isHigh(value)) ? last : null;
  }
  const overLimit = lastCounts(COUNTS_OVER_LIMIT, (value) => value > MOST_SLEEPING_BREATHS);
  if (overLimit) return { kind: "breaths", metric: "breaths", counts: overLimit, usual: null };

  const earlier = between(all, firstOfDays(USUAL_BREATH_DAYS, today), today).slice(0, -COUNTS_OVER_USUAL);
  if (earlier.length < LEAST_USUAL_COUNTS) return null;
  const usual = medianOf(earlier);
  const counts = lastCounts(COUNTS_OVER_USUAL, (value) => value >= usual * BREATH_RISE);
  return counts && { kind: "breaths", metric: "breaths", counts, usual };
}

function glucoseWarning({ pet, entries }: HealthRecord, today: CalendarDate): GlucoseWarning | null {
  const recent = between(entries, firstOfDays(GLUCOSE_DAYS, today), today).sort(byEntryTime);
  const entry = recent.findLast(({ type }) => type === "glucose");
  const limits = pet.glucoseLimits;
  if (!entry || !limits) return null;
  const crossed = limitCrossed(entry, limits);
  return crossed && { kind: "glucose", metric: "glucose", entry, limits, crossed };
}

/** The days whose logs and entries decide today's warnings. They also fill the longest chart, and its first mean. */
export function healthDays(today: CalendarDate): { from: CalendarDate; to: CalendarDate } {
  return { from: addCalendarDays(today, -YEAR_DAYS - RECENT_DAYS), to: today };
}

/** The most pressing first. */
export function trendWarnings(record: HealthRecord, today: CalendarDate): TrendWarning[] {
  return [
    breathsWarning(record, today),
    glucoseWarning(record, today),
    ...SCORE_METRICS.map((metric) => scoreWarning(record, metric, today)),
    ...weightWarnings(record, today),
  ].filter((warning) => warning !== null);
}
