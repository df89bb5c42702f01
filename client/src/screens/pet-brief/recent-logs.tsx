import {
  addCalendarDays,
  formatWeight,
  METRIC_LABELS,
  SCORE_METRICS,
  VET_LOG_DAYS,
  type HealthLog,
  type PetBrief,
} from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useWeightUnit } from "@/store";
import { Card, formatDay, Text } from "@/ui";

const LOW_SCORE = 2;
const ROW = "gap-1 border-b border-line px-4 py-2";
const SCORE_COLUMN = "w-[22%] items-center";

function Day({ day, log }: { day: string; log: HealthLog | undefined }): ReactElement {
  const unit = useWeightUnit();
  const details =
    log && [log.weightKg && formatWeight(log.weightKg, unit), ...log.medsGiven].filter(Boolean).join(" · ");
  return (
    <View role="listitem" className={ROW}>
      <View className="flex-row items-center">
        <Text variant="caption" tone={log ? "main" : "muted"} className="flex-1">
          {day}
        </Text>
        {!log && (
          <Text variant="caption" tone="muted" className="w-[66%] text-center italic">
            No log
          </Text>
        )}
        {log &&
          SCORE_METRICS.map((metric) => (
            <View
              key={metric}
              accessible
              role="img"
              aria-label={`${METRIC_LABELS[metric]} ${log[metric]} of 5`}
              className={SCORE_COLUMN}
            >
              <View
                className={`min-w-9 items-center rounded-md ${log[metric] <= LOW_SCORE ? "bg-warning" : "bg-raised"}`}
              >
                <Text variant="label" tone={log[metric] <= LOW_SCORE ? "page" : "main"}>
                  {log[metric]}
                </Text>
              </View>
            </View>
          ))}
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
      <View aria-hidden className="flex-row justify-end border-b border-line px-4 pb-2">
        {SCORE_METRICS.map((metric) => (
          <Text key={metric} variant="caption" numberOfLines={1} className="w-[22%] text-center">
            {METRIC_LABELS[metric]}
          </Text>
        ))}
      </View>
      <View role="list">
        {dates.map((date) => (
          <Day key={date} day={formatDay(date, today)} log={logs.find((log) => log.date === date)} />
        ))}
      </View>
    </Card>
  );
}
