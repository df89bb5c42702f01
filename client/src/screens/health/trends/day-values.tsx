import {
  calendarDaysBetween,
  describeScore,
  isScoreMetric,
  type CalendarDate,
  type Reading,
} from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useToday } from "@/store";
import { formatDay, formatTime, IconButton, Text } from "@/ui";
import { describeValue, roundedValue, type Chart } from "./chart";

/** The days of a chart that have something to show, oldest first. */
export function daysWithValues({ readings, changes }: Chart): CalendarDate[] {
  return [...new Set([...readings, ...changes].map(({ date }) => date))].sort();
}

function describePoint(chart: Chart, { value, time }: Reading): string {
  if (isScoreMetric(chart.metric)) return describeScore(chart.metric, value);
  return time ? `${describeValue(chart, value)} at ${formatTime(time)}` : describeValue(chart, value);
}

interface DayValuesProps {
  chart: Chart;
  date: CalendarDate;
  onChoose: (date: CalendarDate) => void;
}

/** A finger cannot pick one day of a year, so arrows step from it. */
export function DayValues({ chart, date, onChoose }: DayValuesProps): ReactElement {
  const days = daysWithValues(chart);
  const [earlier, later] = [days.findLast((day) => day < date), days.find((day) => day > date)];
  const readings = chart.readings.filter((reading) => reading.date === date);
  const mean = chart.isSmoothed && readings.length > 0 && chart.line[calendarDaysBetween(chart.from, date)];
  const changes = chart.changes.filter((change) => change.date === date);
  return (
    <View className="flex-row items-start rounded-xl bg-raised">
      <IconButton
        icon="chevron-back"
        label={`${chart.label}: earlier day`}
        repeats
        disabled={!earlier}
        onPress={() => earlier && onChoose(earlier)}
      />
      <View role="status" className="flex-1 items-center py-3">
        <Text variant="label">{formatDay(date, useToday())}</Text>
        {readings.map((reading, index) => (
          <Text key={index} className="text-center">
            {describePoint(chart, reading)}
          </Text>
        ))}
        {typeof mean === "number" && <Text variant="caption">7-day mean {roundedValue(chart, mean)}</Text>}
        {changes.map(({ text }, index) => (
          <Text key={index} variant="caption" className="text-center">
            {text}
          </Text>
        ))}
      </View>
      <IconButton
        icon="chevron-forward"
        label={`${chart.label}: later day`}
        repeats
        disabled={!later}
        onPress={() => later && onChoose(later)}
      />
    </View>
  );
}
