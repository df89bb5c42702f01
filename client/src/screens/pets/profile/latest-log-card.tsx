import {
  formatWeight,
  medsGivenOn,
  METRIC_LABELS,
  SCORE_METRICS,
  type CalendarDate,
  type HealthLog,
} from "@senior-pet-care/core";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { uses12HourClock } from "@/platform/clock-format";
import { useMakersOf } from "@/reminders/people";
import { useStoreQuery, useWeightUnit, type Store } from "@/store";
import { Badge, Card, ErrorState, formatDay, metricTones, Text } from "@/ui";
import { Fact } from "./fact";

async function readLatestLog(store: Store, petId: string): Promise<HealthLog | null> {
  const log = await store.latestLog(petId);
  return (
    log && {
      ...log,
      medsGiven: medsGivenOn(log, await store.doses({ petId, from: log.date, to: log.date }), uses12HourClock()),
    }
  );
}

export function LatestLogCard({ petId, today }: { petId: string; today: CalendarDate }): ReactElement {
  const query = useStoreQuery(["logs", "doses"], ["latest-log", petId], (store) => readLatestLog(store, petId));
  const unit = useWeightUnit();
  const makersOf = useMakersOf();
  const log = query.data;

  if (query.isError)
    return <ErrorState message="The latest log could not be read." onRetry={() => void query.refetch()} />;
  if (!log) {
    return (
      <Card eyebrow="Latest log">
        {log === null && <Text tone="secondary">Nothing logged yet. Choose Log today to start.</Text>}
      </Card>
    );
  }
  return (
    <Card
      eyebrow="Latest log"
      aside={<Badge label={formatDay(log.date, today)} tone={log.date === today ? "success" : "secondary"} />}
      onPress={() => router.push(`/log?petId=${petId}&date=${log.date}`)}
    >
      <View className="flex-row flex-wrap gap-3">
        {SCORE_METRICS.map((metric) => (
          <View key={metric} className="grow">
            <Text variant="caption">{METRIC_LABELS[metric]}</Text>
            <Text variant="title" tone={metricTones[metric]}>
              {log[metric]} of 5
            </Text>
          </View>
        ))}
      </View>
      <Fact label="Weight" value={log.weightKg === null ? null : formatWeight(log.weightKg, unit)} />
      <Fact label="Medications given" value={log.medsGiven.join("\n")} />
      <Fact label="Note" value={log.note} />
      <Fact label="Logged by" value={makersOf(log)} />
    </Card>
  );
}
