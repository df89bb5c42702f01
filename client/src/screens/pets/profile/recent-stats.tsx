import {
  between,
  firstOfDays,
  formatWeight,
  meanOf,
  METRIC_LABELS,
  readingsOf,
  RECENT_DAYS,
  SCORE_METRICS,
  trendLine,
  type CalendarDate,
  type Pet,
} from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { useWeightUnit } from "@/store";
import { formatDay, metricTones, Sparkline, StatTile, Text, TileGrid } from "@/ui";
import { useHealthRecord } from "../shared/health-hooks";

const DAYS = 30;
const SMOOTHED = { meanDays: RECENT_DAYS, joinDays: RECENT_DAYS };
const JOINED = { meanDays: 1, joinDays: DAYS };

/** Each metric over the last month; nothing if the month has no log. */
export function RecentStats({ pet, today }: { pet: Pet; today: CalendarDate }): ReactElement | null {
  const days = { from: firstOfDays(DAYS, today), to: today };
  const record = useHealthRecord(pet, days).data;
  const unit = useWeightUnit();
  if (!record?.logs.length) return null;

  const weighIns = between(readingsOf(record, "weight"), days.from, days.to);
  const weighIn = weighIns.at(-1);
  return (
    <>
      <Text variant="eyebrow" heading={2}>
        Last {DAYS} days
      </Text>
      <TileGrid>
        {SCORE_METRICS.map((metric) => {
          const scores = readingsOf(record, metric);
          return (
            <StatTile
              key={metric}
              label={METRIC_LABELS[metric]}
              value={meanOf(scores).toFixed(1)}
              footnote="Average, out of 5"
              tone={metricTones[metric]}
            >
              <Sparkline values={trendLine(scores, days, SMOOTHED)} tone={metricTones[metric]} height={26} />
            </StatTile>
          );
        })}
        <StatTile
          label={METRIC_LABELS.weight}
          value={weighIn ? formatWeight(weighIn.value, unit) : null}
          footnote={weighIn ? formatDay(weighIn.date, today) : "None logged"}
          tone={metricTones.weight}
        >
          <Sparkline values={trendLine(weighIns, days, JOINED)} tone={metricTones.weight} scale="fit" height={26} />
        </StatTile>
      </TileGrid>
    </>
  );
}
