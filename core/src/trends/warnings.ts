import { addCalendarDays, type CalendarDate } from "../time/calendar";
import {
  meanOf,
  MIN_TREND_LOGS,
  readingsBetween,
  SCORE_METRICS,
  type Reading,
  type ScoreMetric,
  type TrendLog,
} from "./series";

export const RECENT_DAYS = 7;
export const PRIOR_DAYS = 30;
const WEIGHT_DAYS = 30;
const SCORE_DROP = 1;
const WEIGHT_CHANGE = 0.05;
// A change of exactly the threshold warns, but in floating point it can come out a hair short.
const TOLERANCE = 1e-9;

export interface ScoreWarning {
  metric: ScoreMetric;
  recentMean: number;
  recentLogs: number;
  priorMean: number;
  priorLogs: number;
}

export interface WeightWarning {
  metric: "weight";
  earliest: Reading;
  latest: Reading;
  /** A share of the earliest weight; negative for a loss. */
  change: number;
}

export type TrendWarning = ScoreWarning | WeightWarning;

function scoreWarning(logs: readonly TrendLog[], metric: ScoreMetric, today: CalendarDate): ScoreWarning | null {
  const priorEnd = addCalendarDays(today, -RECENT_DAYS);
  const recent = readingsBetween(logs, metric, addCalendarDays(priorEnd, 1), today);
  const prior = readingsBetween(logs, metric, addCalendarDays(priorEnd, 1 - PRIOR_DAYS), priorEnd);
  if (recent.length < MIN_TREND_LOGS || prior.length < MIN_TREND_LOGS) return null;
  const [recentMean, priorMean] = [meanOf(recent), meanOf(prior)];
  if (priorMean - recentMean < SCORE_DROP - TOLERANCE) return null;
  return { metric, recentMean, recentLogs: recent.length, priorMean, priorLogs: prior.length };
}

function weightWarning(logs: readonly TrendLog[], today: CalendarDate): WeightWarning | null {
  const [earliest, ...later] = readingsBetween(logs, "weight", addCalendarDays(today, -WEIGHT_DAYS), today);
  const latest = later.at(-1);
  if (!earliest || !latest) return null;
  const change = (latest.value - earliest.value) / earliest.value;
  return Math.abs(change) < WEIGHT_CHANGE - TOLERANCE ? null : { metric: "weight", earliest, latest, change };
}

/** At most one warning a metric, from one pet's logs in any order. */
export function trendWarnings(logs: readonly TrendLog[], today: CalendarDate): TrendWarning[] {
  return [...SCORE_METRICS.map((metric) => scoreWarning(logs, metric, today)), weightWarning(logs, today)].filter(
    (warning) => warning !== null,
  );
}
