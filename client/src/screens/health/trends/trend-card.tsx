import {
  calendarDaysBetween,
  isScoreMetric,
  meanOf,
  SCORE_WORDS,
  type CalendarDate,
  type Metric,
} from "@senior-pet-care/core";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Card, colors, formatShortDate, IconDisc, metricTones, Text, type IconName } from "@/ui";
import { ENTRY_ICONS } from "../entries/entry-routes";
import { describeLimitLines, describeValue, roundedValue, type Chart } from "./chart";
import { daysWithValues, DayValues } from "./day-values";
import { TrendChart } from "./trend-chart";

const ICONS: Record<Metric, IconName> = {
  ...ENTRY_ICONS,
  appetite: "restaurant-outline",
  mobility: "paw-outline",
  mood: "happy-outline",
};

function summaryOf(chart: Chart, days: number): string {
  const { label, readings } = chart;
  const values = readings.map(({ value }) => value);
  const [first, last] = [readings[0]!, readings.at(-1)!].map(
    ({ date, value }) => `${describeValue(chart, value)} on ${formatShortDate(date)}`,
  );
  const [lowest, highest] = [Math.min(...values), Math.max(...values)].map((value) => roundedValue(chart, value));
  return `${label} over ${days} days: from ${first} to ${last}. Lowest ${lowest}, highest ${highest}.`;
}

function footnoteOf(chart: Chart, days: number): string {
  const { metric, readings, limits } = chart;
  const count = readings.length;
  const noun = metric === "weight" ? "weigh-in" : "reading";
  return [
    `Average ${roundedValue(chart, meanOf(readings))}`,
    isScoreMetric(metric) ? `${count} of ${days} days logged` : `${count} ${noun}${count === 1 ? "" : "s"}`,
    ...(limits.length > 0 ? [`Dashed ${describeLimitLines(chart)}`] : []),
  ].join(" · ");
}

export function TrendCard({ chart, days }: { chart: Chart; days: number }): ReactElement {
  const { metric, label, unit } = chart;
  const [tapped, setTapped] = useState<CalendarDate | null>(null);
  const distance = (date: CalendarDate): number => Math.abs(calendarDaysBetween(date, tapped ?? date));
  const chosenDay =
    tapped && daysWithValues(chart).reduce((best, date) => (distance(date) < distance(best) ? date : best));
  const latest = chart.readings.at(-1)!.value;
  const tone = metricTones[metric];

  return (
    <Card>
      <View className="flex-row flex-wrap items-center gap-x-3">
        <IconDisc name={ICONS[metric]} tone={tone} />
        <Text variant="title" heading={2} className="shrink grow">
          {label}
        </Text>
        <Text variant="caption">
          <Text variant="title" tone={tone}>
            {roundedValue(chart, latest)}
          </Text>{" "}
          {isScoreMetric(metric) ? SCORE_WORDS[metric][latest - 1] : unit}
        </Text>
      </View>
      <View accessible role="img" aria-label={summaryOf(chart, days)}>
        <TrendChart chart={chart} color={colors[tone]} chosenDay={chosenDay} onTap={setTapped} />
      </View>
      {chosenDay && <DayValues chart={chart} date={chosenDay} onChoose={setTapped} />}
      <Text variant="caption">{footnoteOf(chart, days)}</Text>
    </Card>
  );
}
