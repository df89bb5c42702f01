import { addCalendarDays, calendarDaysBetween, type CalendarDate } from "../time/calendar";
import { between, meanOf, medianOf, YEAR_DAYS, type Reading } from "./series";

export const CHANGE = 0.05;
// A change of exactly the threshold warns, but in floating point it can come out a hair short.
export const TOLERANCE = 1e-9;

export const SUDDEN_DAYS = 30;
const LONGEST_GAP_DAYS = 90;
/** A weigh-in this soon after another repeats it. */
const REPEAT_DAYS = 3;

const SLOW_SPANS_DAYS = [YEAR_DAYS, 180];
/** How much home scales are taken to wobble, until the weigh-ins themselves say more. */
const USUAL_WOBBLE = 0.02;
/** That assumption counts for this many weeks of weigh-ins. */
const USUAL_WOBBLE_WEEKS = 4;
/** A slow loss must be this many times its standard error. */
const LEAST_CERTAINTY = 3;

export interface WeightChange {
  /** For a slow loss, the ends of the fitted line. */
  earliest: Reading;
  latest: Reading;
  /** A share of the earliest weight; negative for a loss. */
  change: number;
}

/** Takes weigh-ins that are oldest first, and none after today. */
export type WeightRule = (weighIns: readonly Reading[], today: CalendarDate) => WeightChange | null;

function changeBetween(earliest: Reading, latest: Reading): WeightChange {
  return { earliest, latest, change: latest.value / earliest.value - 1 };
}

function largest(changes: WeightChange[]): WeightChange | null {
  const large = changes.filter(({ change }) => Math.abs(change) >= CHANGE - TOLERANCE);
  return large.sort((a, b) => Math.abs(b.change) - Math.abs(a.change))[0] ?? null;
}

/** The latest weigh-in against each of the 30 days before it, and against the last one that it does not repeat. */
export const suddenChange: WeightRule = (weighIns, today) => {
  const latest = weighIns.at(-1);
  if (!latest || calendarDaysBetween(latest.date, today) > SUDDEN_DAYS) return null;
  const daysBefore = ({ date }: Reading): number => calendarDaysBetween(date, latest.date);
  const earlier = between(weighIns.slice(0, -1), addCalendarDays(latest.date, -LONGEST_GAP_DAYS), latest.date);
  const previous = earlier.findLast((weighIn) => daysBefore(weighIn) > REPEAT_DAYS);
  const compared = earlier.filter((weighIn) => weighIn === previous || daysBefore(weighIn) <= SUDDEN_DAYS);
  return largest(compared.map((earliest) => changeBetween(earliest, latest)));
};

interface Point {
  day: number;
  value: number;
}

/** One point a week, so that a week of daily weigh-ins counts no more than another week, and a slip counts little. */
function weeklyMedians(points: readonly Point[]): Point[] {
  const weeks = new Map<number, Point[]>();
  for (const point of points) {
    const week = Math.floor(point.day / 7);
    weeks.set(week, [...(weeks.get(week) ?? []), point]);
  }
  return [...weeks.values()].map((week) => ({
    day: meanOf(week.map(({ day }) => ({ value: day }))),
    value: medianOf(week),
  }));
}

/** Fits a straight line by least squares. Null unless it falls by more than the scales' wobble can explain. */
function fittedLoss(weighIns: readonly Reading[]): WeightChange | null {
  const [first, last] = [weighIns[0], weighIns.at(-1)];
  const spanDays = first && last ? calendarDaysBetween(first.date, last.date) : 0;
  if (!first || !last || spanDays <= SUDDEN_DAYS) return null;
  const weeks = weeklyMedians(
    weighIns.map(({ date, value }) => ({ day: calendarDaysBetween(first.date, date), value })),
  );
  const sum = (term: (point: Point) => number): number => weeks.reduce((total, point) => total + term(point), 0);
  const [meanDay, meanKg] = [sum(({ day }) => day) / weeks.length, meanOf(weeks)];
  const spread = sum(({ day }) => (day - meanDay) ** 2);
  const slope = sum(({ day, value }) => (day - meanDay) * value) / spread;
  const fitted = (day: number): number => meanKg + slope * (day - meanDay);

  const scatter = sum(({ day, value }) => (value - fitted(day)) ** 2);
  const assumedScatter = USUAL_WOBBLE_WEEKS * (USUAL_WOBBLE * meanKg) ** 2;
  const variance = (scatter + assumedScatter) / (weeks.length - 2 + USUAL_WOBBLE_WEEKS);
  if (-slope < LEAST_CERTAINTY * Math.sqrt(variance / spread)) return null;
  return changeBetween({ date: first.date, value: fitted(0) }, { date: last.date, value: fitted(spanDays) });
}

/** A loss over the last year, or the last half of it, which a long steady spell before would hide. */
export const slowLoss: WeightRule = (weighIns, today) => {
  const latest = weighIns.at(-1);
  if (!latest || calendarDaysBetween(latest.date, today) > LONGEST_GAP_DAYS) return null;
  return largest(
    SLOW_SPANS_DAYS.flatMap((days) => fittedLoss(between(weighIns, addCalendarDays(today, -days), today)) ?? []),
  );
};
