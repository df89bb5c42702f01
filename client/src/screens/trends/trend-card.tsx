import {
  addCalendarDays,
  formatWeight,
  meanOf,
  METRIC_LABELS,
  readingsBetween,
  trendSeries,
  weightIn,
  type CalendarDate,
  type Metric,
  type TrendLog,
  type WeightUnit,
} from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card, colors, formatShortDate, IconDisc, metricTones, Text, type IconName } from "@/ui";
import { SCORE_AXIS, weightAxis } from "./chart-shape";
import { TrendChart } from "./trend-chart";

const ICONS: Record<Metric, IconName> = {
  appetite: "restaurant-outline",
  mobility: "paw-outline",
  mood: "happy-outline",
  weight: "scale-outline",
};

interface TrendCardProps {
  metric: Metric;
  logs: readonly TrendLog[];
  today: CalendarDate;
  days: number;
  unit: WeightUnit;
}

export function TrendCard({ metric, logs, today, days, unit }: TrendCardProps): ReactElement {
  const isWeight = metric === "weight";
  const plotted = (value: number): number => (isWeight ? weightIn(value, unit) : value);
  const inWords = (value: number): string => (isWeight ? formatWeight(value, unit) : String(Number(value.toFixed(1))));

  const from = addCalendarDays(today, 1 - days);
  const readings = readingsBetween(logs, metric, from, today);
  const values = readings.map(({ value }) => value);
  const [first, latest] = [readings[0], readings.at(-1)];
  const tone = metricTones[metric];

  return (
    <Card>
      <View className="flex-row flex-wrap items-center gap-x-3">
        <IconDisc name={ICONS[metric]} tone={tone} />
        <Text variant="title" heading={2} className="grow">
          {METRIC_LABELS[metric]}
        </Text>
        {latest && (
          <Text variant="caption">
            Latest{"  "}
            <Text variant="title" tone={tone}>
              {inWords(latest.value)}
            </Text>
            {!isWeight && " of 5"}
          </Text>
        )}
      </View>
      {first && latest ? (
        <>
          <View
            accessible
            role="img"
            aria-label={
              `${METRIC_LABELS[metric]} over ${days} days: from ${inWords(first.value)} on ${formatShortDate(first.date)} ` +
              `to ${inWords(latest.value)} on ${formatShortDate(latest.date)}. ` +
              `Lowest ${inWords(Math.min(...values))}, highest ${inWords(Math.max(...values))}.`
            }
          >
            <TrendChart
              values={trendSeries(logs, metric, today, days).map(({ value }) => value && plotted(value))}
              mean={plotted(meanOf(readings))}
              axis={isWeight ? weightAxis(values.map(plotted)) : SCORE_AXIS}
              color={colors[tone]}
            >
              {[formatShortDate(from), formatShortDate(addCalendarDays(from, Math.floor(days / 2))), "Today"].map(
                (label) => (
                  <Text key={label} variant="caption" tone="muted" className="shrink">
                    {label}
                  </Text>
                ),
              )}
            </TrendChart>
          </View>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <View aria-hidden className="flex-row gap-[3px]">
              {[1, 2, 3].map((dash) => (
                <View key={dash} className="h-px w-[4px] bg-muted" />
              ))}
            </View>
            <Text variant="caption" className="grow">
              Average {inWords(meanOf(readings))}
            </Text>
            <Text variant="caption">
              {isWeight
                ? `${readings.length} ${readings.length === 1 ? "weigh-in" : "weigh-ins"}`
                : `${readings.length} of ${days} days logged`}
            </Text>
          </View>
        </>
      ) : (
        <Text tone="secondary">
          No {metric} logged in the last {days} days. Add it in the Daily Log.
        </Text>
      )}
    </Card>
  );
}
