// What a chart shows. The Trends screen and the printed report both draw from it.
import {
  addCalendarDays,
  between,
  calendarDaysBetween,
  changesMedicine,
  changesOf,
  convertGlucose,
  firstOfDays,
  glucoseUnitOf,
  isMedicine,
  isScoreMetric,
  METRIC_LABELS,
  MOST_SLEEPING_BREATHS,
  readingsOf,
  RECENT_DAYS,
  trendLine,
  weightIn,
  type CalendarDate,
  type Days,
  type HealthRecord,
  type LineStyle,
  type Metric,
  type Now,
  type Reading,
  type Reminder,
  type WeightUnit,
} from "@senior-pet-care/core";
import { axisAround, SCORE_AXIS, type Axis } from "./axis";

export interface MedicineChange {
  date: CalendarDate;
  text: string;
}

export interface Chart extends Days {
  metric: Metric;
  label: string;
  /** Follows a value: "kg", "of 5". */
  unit: string;
  decimals: number;
  /** Oldest first, in `unit`. There is at least one. */
  readings: Reading[];
  /** One value a day; null is a gap. */
  line: (number | null)[];
  isSmoothed: boolean;
  axis: Axis;
  limits: number[];
  changes: MedicineChange[];
}

export interface ChartRange {
  days: number;
  to: CalendarDate;
  weightUnit: WeightUnit;
  changes: MedicineChange[];
}

/** Oldest first. */
export function medicineChanges(reminders: readonly Reminder[], now: Now): MedicineChange[] {
  return reminders
    .filter(isMedicine)
    .flatMap((reminder) =>
      changesOf(reminder, now)
        .filter(changesMedicine)
        .map((change) => ({ ...change, title: reminder.title })),
    )
    .sort((a, b) => a.atMs - b.atMs)
    .map(({ day, title, text }) => ({ date: day, text: `${title} · ${text}` }));
}

function lineStyle(metric: Metric, days: number): LineStyle {
  if (metric === "weight") return { meanDays: 1, joinDays: Infinity };
  return days > RECENT_DAYS ? { meanDays: RECENT_DAYS, joinDays: RECENT_DAYS } : { meanDays: 1, joinDays: 1 };
}

function scaleOf(
  record: HealthRecord,
  metric: Metric,
  weightUnit: WeightUnit,
): Pick<Chart, "unit" | "decimals" | "limits"> {
  if (metric === "weight") return { unit: weightUnit, decimals: 2, limits: [] };
  if (metric === "breaths") return { unit: "a minute", decimals: 0, limits: [MOST_SLEEPING_BREATHS] };
  const unit = metric === "glucose" && glucoseUnitOf(record);
  if (!unit) return { unit: "of 5", decimals: 1, limits: [] };
  const vets = record.pet.glucoseLimits;
  const limits = vets
    ? [vets.low, vets.high].flatMap((limit) => (limit ? convertGlucose(limit, vets.unit, unit) : []))
    : [];
  return { unit, decimals: unit === "mg/dL" ? 0 : 1, limits };
}

/** Null if the range has no reading. */
export function chartOf(
  record: HealthRecord,
  metric: Metric,
  { days, to, weightUnit, changes }: ChartRange,
): Chart | null {
  // A weight is compared with the one 30 days before it, so that day is on the 30 days' chart too.
  const from = firstOfDays(metric === "weight" ? days + 1 : days, to);
  const all = between(readingsOf(record, metric), addCalendarDays(from, -RECENT_DAYS), to).map((reading) =>
    metric === "weight" ? { ...reading, value: weightIn(reading.value, weightUnit) } : reading,
  );
  const readings = between(all, from, to);
  if (readings.length === 0) return null;
  const style = lineStyle(metric, days);
  const line = trendLine(all, { from, to }, style);
  const scale = scaleOf(record, metric, weightUnit);
  const drawn = [...readings.map(({ value }) => value), ...line.filter((value) => value !== null), ...scale.limits];
  return {
    ...{ metric, from, to, readings, line, ...scale },
    label: METRIC_LABELS[metric],
    isSmoothed: style.meanDays > 1,
    axis: isScoreMetric(metric) ? SCORE_AXIS : axisAround(drawn),
    changes: between(changes, from, to),
  };
}

export function roundedValue({ decimals }: Chart, value: number): number {
  return Number(value.toFixed(value < 1 ? 3 : decimals));
}

/** "4.5 kg" */
export function describeValue(chart: Chart, value: number): string {
  return `${roundedValue(chart, value)} ${chart.unit}`;
}

/** Follows "dashed". */
export function describeLimitLines(chart: Chart): string {
  const limits = chart.limits.map((limit) => roundedValue(chart, limit)).join(" and ");
  return chart.metric === "glucose" ? `at ${limits}, from the vet` : `at ${limits}`;
}

/** The first, middle and last day. */
export function axisDays({ from, to, line }: Chart): CalendarDate[] {
  return [from, addCalendarDays(from, Math.floor(line.length / 2)), to];
}

export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface Plot {
  x(date: CalendarDate): number;
  y(value: number): number;
  /** SVG paths. A dot is a stroke too short to see, with round ends. */
  dots: string;
  limits: string;
  changes: string;
  dotWidth: number;
  dotOpacity: number;
}

export function plotOf({ from, line, axis, readings, limits, changes, isSmoothed }: Chart, box: Box): Plot {
  const round = (at: number): number => Math.round(at * 10) / 10;
  const x: Plot["x"] = (date) => round(box.left + (calendarDaysBetween(from, date) / (line.length - 1)) * box.width);
  const y: Plot["y"] = (value) => round(box.top + box.height * (1 - (value - axis.low) / (axis.step * axis.sections)));
  const roomPerDot = box.width / readings.length;
  return {
    x,
    y,
    dots: readings.map(({ date, value }) => `M${x(date)} ${y(value)}h0.01`).join(""),
    limits: limits.map((limit) => `M${box.left} ${y(limit)}h${box.width}`).join(""),
    changes: changes.map(({ date }) => `M${x(date)} ${box.top - 6}v${box.height + 6}`).join(""),
    dotWidth: roomPerDot > 8 ? 6 : roomPerDot > 2.5 ? 4 : 2.5,
    dotOpacity: isSmoothed && readings.length > 3 ? 0.45 : 1,
  };
}
