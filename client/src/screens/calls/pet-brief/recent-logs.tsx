import {
  addCalendarDays,
  formatWeight,
  METRIC_LABELS,
  SCORE_METRICS,
  VET_LOG_DAYS,
  type HealthLog,
  type PetBrief,
  type ScoreMetric,
} from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useWeightUnit } from "@/store";
import { Card, formatDay, formatTime, Text } from "@/ui";

const LOW_SCORE = 2;
// With large text the scores drop below their day.
const SCORES = "grow basis-48 flex-row justify-around shrink";

function Score({ metric, value }: { metric: ScoreMetric; value: number }): ReactElement {
  const isLow = value <= LOW_SCORE;
  return (
    <View
      accessible
      role="img"
      aria-label={`${METRIC_LABELS[metric]} ${value} of 5`}
      className={`w-[40px] items-center rounded-md ${isLow ? "bg-warning" : "bg-raised"}`}
    >
      <Text variant="label" tone={isLow ? "page" : "main"}>
        {value}
      </Text>
    </View>
  );
}

/** The server lists a dose as "Insulin · 2 units · 20:00", whatever clock this device uses. */
const onDeviceClock = (dose: string): string => dose.replace(/(?<= · )\d\d:\d\d$/, formatTime);

function Day({ day, log }: { day: string; log: HealthLog | undefined }): ReactElement {
  const unit = useWeightUnit();
  const details =
    log &&
    [log.weightKg && formatWeight(log.weightKg, unit), ...log.medsGiven.map(onDeviceClock)].filter(Boolean).join("\n");
  return (
    <View role="listitem" className="gap-1 border-b border-line px-[16px] py-2">
      <View className="flex-row flex-wrap items-center">
        <Text variant="caption" tone={log ? "main" : "muted"} className="w-24">
          {day}
        </Text>
        <View className={SCORES}>
          {log ? (
            SCORE_METRICS.map((metric) => <Score key={metric} metric={metric} value={log[metric]} />)
          ) : (
            <Text variant="caption" tone="muted" className="italic">
              No log
            </Text>
          )}
        </View>
      </View>
      {Boolean(details) && <Text variant="caption">{details}</Text>}
      {Boolean(log?.note) && (
        <Text variant="caption" tone="main">
          “{log?.note}”
        </Text>
      )}
    </View>
  );
}

/** Newest first. A day without a log keeps its row, since a gap can mean as much as a low score. */
export function RecentLogs({ logs, today }: Pick<PetBrief, "logs" | "today">): ReactElement {
  const dates = Array.from({ length: VET_LOG_DAYS }, (_, daysAgo) => addCalendarDays(today, -daysAgo));
  return (
    <Card flush eyebrow={`Last ${VET_LOG_DAYS} days`} aside={<Text variant="caption">1 is poor, 5 is good</Text>}>
      <View aria-hidden className="flex-row flex-wrap border-b border-line px-[16px] pb-2">
        <View className="w-24" />
        <View className={SCORES}>
          {SCORE_METRICS.map((metric) => (
            <Text key={metric} variant="caption" numberOfLines={1} className="flex-1 text-center">
              {METRIC_LABELS[metric]}
            </Text>
          ))}
        </View>
      </View>
      <View role="list">
        {dates.map((date) => (
          <Day key={date} day={formatDay(date, today)} log={logs.find((log) => log.date === date)} />
        ))}
      </View>
    </Card>
  );
}
