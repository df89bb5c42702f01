import { formatWeight } from "../records/weight";
import type { WeightUnit } from "../schemas/profile";
import { calendarDaysBetween } from "../time/calendar";
import type { Metric } from "./series";
import { PRIOR_DAYS, RECENT_DAYS, type TrendWarning } from "./warnings";

export const METRIC_LABELS: Record<Metric, string> = {
  appetite: "Appetite",
  mobility: "Mobility",
  mood: "Mood",
  weight: "Weight",
};

const ADVICE = "This is worth discussing with a vet.";

/** Says what the numbers did, and never what it could mean. */
export function describeWarning(warning: TrendWarning, unit: WeightUnit): { title: string; message: string } {
  if (warning.metric === "weight") {
    const { earliest, latest, change } = warning;
    const days = calendarDaysBetween(earliest.date, latest.date);
    const span = days === 1 ? "a day" : `${days} days`;
    return {
      title: `Weight is ${change < 0 ? "down" : "up"} ${Math.abs(change * 100).toFixed(1)}%`,
      message: `It went from ${formatWeight(earliest.value, unit)} to ${formatWeight(latest.value, unit)} in ${span}. ${ADVICE}`,
    };
  }
  const recent = `${warning.recentMean.toFixed(1)} in the last ${RECENT_DAYS} days`;
  const prior = `${warning.priorMean.toFixed(1)} in the ${PRIOR_DAYS} days before`;
  return {
    title: `${METRIC_LABELS[warning.metric]} is lower than usual`,
    message: `It averaged ${recent}, down from ${prior}. ${ADVICE}`,
  };
}
