import { byEntryTime, convertGlucose } from "../records/entries";
import { SYMPTOM_TYPES, type Entry, type GlucoseUnit, type SymptomType } from "../schemas/entries";
import type { HealthLog, Pet } from "../schemas/records";
import { addCalendarDays, calendarDaysBetween, type CalendarDate } from "../time/calendar";

export const SCORE_METRICS = ["appetite", "mobility", "mood"] as const;
export const METRICS = [...SCORE_METRICS, "weight", "breaths", "glucose"] as const;
export type ScoreMetric = (typeof SCORE_METRICS)[number];
export type Metric = (typeof METRICS)[number];

/** Fewer logs than this show no trend. */
export const MIN_TREND_LOGS = 3;
export const YEAR_DAYS = 365;

/** One pet's logs and entries, in any order. */
export interface HealthRecord {
  pet: Pick<Pet, "weightKg" | "weighedOn" | "createdAt" | "glucoseLimits">;
  logs: readonly Pick<HealthLog, "date" | ScoreMetric | "weightKg">[];
  entries: readonly Entry[];
}

/** A score, kilograms, breaths a minute, or glucose in the unit that `glucoseUnitOf` gives. */
export interface Reading {
  date: CalendarDate;
  value: number;
  /** Only an entry has one. */
  time?: string;
}

export function isScoreMetric(metric: Metric): metric is ScoreMetric {
  return SCORE_METRICS.some((each) => each === metric);
}

/** That of the meter which was used last. */
export function glucoseUnitOf({ entries }: Pick<HealthRecord, "entries">): GlucoseUnit | null {
  const readings = entries.filter(({ type }) => type === "glucose");
  return readings.sort(byEntryTime).at(-1)?.unit ?? null;
}

function entryReadings(record: HealthRecord, metric: Metric): Reading[] {
  const shownUnit = metric === "glucose" ? glucoseUnitOf(record) : null;
  return record.entries
    .filter(({ type }) => type === metric)
    .sort(byEntryTime)
    .flatMap(({ date, time, value, unit }) =>
      value === null ? [] : { date, time, value: unit && shownUnit ? convertGlucose(value, unit, shownUnit) : value },
    );
}

const byDate = (a: Reading, b: Reading): number => (a.date < b.date ? -1 : a.date > b.date ? 1 : 0);

/** The weight in the profile may be a rough, usual one, so it counts only as the first. */
function weighIns(record: HealthRecord): Reading[] {
  const logged = record.logs.flatMap(({ date, weightKg }) => (weightKg ? { date, value: weightKg } : []));
  const readings = [...logged, ...entryReadings(record, "weight")].sort(byDate);
  const { weightKg, weighedOn, createdAt } = record.pet;
  const date = weighedOn ?? createdAt.slice(0, 10);
  return weightKg && date <= (readings[0]?.date ?? date) ? [{ date, value: weightKg }, ...readings] : readings;
}

/** Oldest first. */
export function readingsOf(record: HealthRecord, metric: Metric): Reading[] {
  if (isScoreMetric(metric)) return record.logs.map((log) => ({ date: log.date, value: log[metric] })).sort(byDate);
  return metric === "weight" ? weighIns(record) : entryReadings(record, metric);
}

/** Both ends are included. */
export function between<Dated extends { date: CalendarDate }>(
  items: readonly Dated[],
  from: CalendarDate,
  to: CalendarDate,
): Dated[] {
  return items.filter(({ date }) => date >= from && date <= to);
}

/** The first of the `days` that end on `lastDay`. */
export function firstOfDays(days: number, lastDay: CalendarDate): CalendarDate {
  return addCalendarDays(lastDay, 1 - days);
}

export function meanOf(readings: readonly { value: number }[]): number {
  return readings.reduce((sum, { value }) => sum + value, 0) / readings.length;
}

export function medianOf(readings: readonly { value: number }[]): number {
  const sorted = [...readings].sort((a, b) => a.value - b.value);
  return meanOf(sorted.slice(Math.floor((sorted.length - 1) / 2), Math.floor(sorted.length / 2) + 1));
}

export interface LineStyle {
  /** A day's point is the mean of the readings of this many days, which end with it. */
  meanDays: number;
  /** Points that are at most this many days apart are joined. */
  joinDays: number;
}

/** A value for each day from `from` to `to`, of readings that are oldest first. A gap is null, never zero. */
export function trendLine(
  readings: readonly Reading[],
  { from, to }: { from: CalendarDate; to: CalendarDate },
  { meanDays, joinDays }: LineStyle,
): (number | null)[] {
  const line = Array<number | null>(calendarDaysBetween(from, to) + 1).fill(null);
  const points = readings.map(({ date, value }) => ({ day: calendarDaysBetween(from, date), value }));
  let previous: { day: number; value: number } | undefined;
  let first = 0;
  for (const [last, { day }] of points.entries()) {
    if (day < 0 || day >= line.length || points[last + 1]?.day === day) continue;
    while (points[first]!.day <= day - meanDays) first++;
    const value = meanOf(points.slice(first, last + 1));
    if (previous && day - previous.day <= joinDays) {
      const slope = (value - previous.value) / (day - previous.day);
      for (let gap = previous.day + 1; gap < day; gap++) line[gap] = value - slope * (day - gap);
    }
    line[day] = value;
    previous = { day, value };
  }
  return line;
}

export interface SymptomCount {
  type: SymptomType;
  count: number;
  /** On how many different days. */
  days: number;
  lastOn: CalendarDate;
}

/** Only the symptoms that occur. */
export function countSymptoms(entries: readonly Entry[]): SymptomCount[] {
  return SYMPTOM_TYPES.flatMap((type) => {
    const dates = entries.flatMap((entry) => (entry.type === type ? entry.date : [])).sort();
    return dates.length > 0 ? { type, count: dates.length, days: new Set(dates).size, lastOn: dates.at(-1)! } : [];
  });
}
