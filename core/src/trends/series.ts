import { addCalendarDays, type CalendarDate } from "../time/calendar";

export const SCORE_METRICS = ["appetite", "mobility", "mood"] as const;
export const METRICS = [...SCORE_METRICS, "weight"] as const;
export type ScoreMetric = (typeof SCORE_METRICS)[number];
export type Metric = (typeof METRICS)[number];

/** Fewer logs than this show no trend. */
export const MIN_TREND_LOGS = 3;

/** As much of one pet's log as trends read. */
export interface TrendLog extends Record<ScoreMetric, number> {
  date: CalendarDate;
  weightKg?: number | null;
}

/** A score, or a weight in kilograms. */
export interface Reading {
  date: CalendarDate;
  value: number;
}

/** Oldest first; both ends are included. */
export function readingsBetween(
  logs: readonly TrendLog[],
  metric: Metric,
  from: CalendarDate,
  to: CalendarDate,
): Reading[] {
  return logs
    .flatMap((log) => {
      const value = metric === "weight" ? log.weightKg : log[metric];
      return typeof value === "number" && log.date >= from && log.date <= to ? [{ date: log.date, value }] : [];
    })
    .sort((a, b) => a.date.localeCompare(b.date));
}

/** One point for each of the `days` that end today, oldest first. A day without a value is null, never zero. */
export function trendSeries(
  logs: readonly TrendLog[],
  metric: Metric,
  today: CalendarDate,
  days: number,
): { date: CalendarDate; value: number | null }[] {
  const from = addCalendarDays(today, 1 - days);
  const values = new Map(readingsBetween(logs, metric, from, today).map(({ date, value }) => [date, value]));
  return Array.from({ length: days }, (_, index) => {
    const date = addCalendarDays(from, index);
    return { date, value: values.get(date) ?? null };
  });
}

export function meanOf(readings: readonly Reading[]): number {
  return readings.reduce((sum, { value }) => sum + value, 0) / readings.length;
}
