import {
  addCalendarDays,
  formatWeight,
  meanOf,
  METRIC_LABELS,
  readingsBetween,
  SCORE_METRICS,
  trendSeries,
  type CalendarDate,
  type Metric,
} from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { useLogs, useWeightUnit } from "@/store";
import { formatDay, metricTones, Sparkline, StatTile, Text, TileGrid } from "@/ui";

const DAYS = 30;

/** Each metric over the last month; nothing if the month has no log. */
export function RecentStats({ petId, today }: { petId: string; today: CalendarDate }): ReactElement | null {
  const from = addCalendarDays(today, 1 - DAYS);
  const logs = useLogs({ petId, from, to: today }).data ?? [];
  const unit = useWeightUnit();
  if (logs.length === 0) return null;

  const values = (metric: Metric): (number | null)[] =>
    trendSeries(logs, metric, today, DAYS).map(({ value }) => value);
  const weighing = readingsBetween(logs, "weight", from, today).at(-1);
  return (
    <>
      <Text variant="eyebrow" heading={2}>
        Last {DAYS} days
      </Text>
      <TileGrid>
        {SCORE_METRICS.map((metric) => (
          <StatTile
            key={metric}
            label={METRIC_LABELS[metric]}
            value={meanOf(readingsBetween(logs, metric, from, today)).toFixed(1)}
            footnote="Average, out of 5"
            tone={metricTones[metric]}
          >
            <Sparkline values={values(metric)} tone={metricTones[metric]} height={26} />
          </StatTile>
        ))}
        <StatTile
          label={METRIC_LABELS.weight}
          value={weighing ? formatWeight(weighing.value, unit) : null}
          footnote={weighing ? formatDay(weighing.date, today) : "None logged"}
          tone={metricTones.weight}
        >
          <Sparkline values={values("weight")} tone={metricTones.weight} scale="fit" height={26} />
        </StatTile>
      </TileGrid>
    </>
  );
}
