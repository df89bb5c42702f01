import { describeReading, ENTRY_LABELS, MOST_SLEEPING_BREATHS } from "../records/entries";
import { formatWeight } from "../records/weight";
import { listInWords } from "../reminders/wording";
import type { WeightUnit } from "../schemas/profile";
import { calendarDaysBetween } from "../time/calendar";
import type { Metric, ScoreMetric } from "./series";
import { PRIOR_DAYS, RECENT_DAYS, type TrendWarning, type WeightWarning } from "./warnings";

export const METRIC_LABELS: Record<Metric, string> = {
  appetite: "Appetite",
  mobility: "Mobility",
  mood: "Mood",
  weight: ENTRY_LABELS.weight,
  breaths: ENTRY_LABELS.breaths,
  glucose: ENTRY_LABELS.glucose,
};

/** From 1 to 5, so that two people, or one person a year apart, score alike. */
export const SCORE_WORDS: Record<ScoreMetric, readonly string[]> = {
  appetite: ["Not eating", "Eating a little", "Eating about half", "Eating most", "Eating well"],
  mobility: ["Barely moving", "Needs help", "Stiff or slow", "A little stiff", "Moving freely"],
  mood: ["Withdrawn", "Low", "Quiet", "Content", "Bright"],
};

/** "3, Eating about half" */
export function describeScore(metric: ScoreMetric, score: number): string {
  return `${score}, ${SCORE_WORDS[metric][score - 1]}`;
}

export interface WarningWords {
  title: string;
  message: string;
}

const ADVICE = "This is worth discussing with a vet.";
const WEIGH_AGAIN = "It rests on one weigh-in, so weigh again to be sure.";

function weightWords({ kind, earliest, latest, change, restsOnOne }: WeightWarning, unit: WeightUnit): WarningWords {
  const days = calendarDaysBetween(earliest.date, latest.date);
  const [from, to] = [earliest, latest].map(({ value }) => formatWeight(value, unit));
  const percent = Math.abs(change * 100);
  const span = days > 75 ? `${Math.round(days / 30.4)} months` : days > 1 ? `${days} days` : "a day";
  const ending = restsOnOne ? `${ADVICE} ${WEIGH_AGAIN}` : ADVICE;
  return kind === "slow-loss"
    ? {
        title: "Weight is slowly going down",
        message: `Its trend fell about ${percent.toFixed(0)}% in ${span}, from ${from} to ${to}. ${ending}`,
      }
    : {
        title: `Weight is ${change < 0 ? "down" : "up"} ${percent.toFixed(1)}%`,
        message: `It went from ${from} to ${to} in ${span}. ${ending}`,
      };
}

/** Says what the numbers did, and never what it could mean. */
export function describeWarning(warning: TrendWarning, unit: WeightUnit): WarningWords {
  switch (warning.kind) {
    case "score": {
      const recent = `${warning.recentMean.toFixed(1)} in the last ${RECENT_DAYS} days`;
      const prior = `${warning.priorMean.toFixed(1)} in the ${PRIOR_DAYS} days before`;
      return {
        title: `${METRIC_LABELS[warning.metric]} is lower than usual`,
        message: `It averaged ${recent}, down from ${prior}. ${ADVICE}`,
      };
    }
    case "breaths": {
      const counts = listInWords(warning.counts.map(({ value }) => String(value)));
      const level =
        warning.usual === null ? `over ${MOST_SLEEPING_BREATHS}` : `a quarter or more over the usual ${warning.usual}`;
      return {
        title: "Sleeping breaths are staying high",
        message: `The last counts were ${counts} a minute, which is ${level}. ${ADVICE} If breathing is hard work, go to a clinic now.`,
      };
    }
    case "glucose": {
      const { entry, limits, crossed } = warning;
      return {
        title: `Glucose is ${crossed === "low" ? "below" : "above"} the vet's limit`,
        message: `The last reading was ${describeReading(entry, unit)}, and the limit is ${limits[crossed]} ${limits.unit}. ${ADVICE}`,
      };
    }
    default:
      return weightWords(warning, unit);
  }
}
