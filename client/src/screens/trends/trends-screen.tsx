import {
  addCalendarDays,
  describeWarning,
  METRICS,
  MIN_TREND_LOGS,
  trendWarnings,
  type CalendarDate,
  type HealthLog,
  type Pet,
} from "@senior-pet-care/core";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { PetGate } from "@/screens/pet-profile/pet-gate";
import { useLogs, useToday, useWeightUnit } from "@/store";
import { Banner, EmptyState, ErrorState, LoadingState, Screen, SegmentedControl } from "@/ui";
import { TrendCard } from "./trend-card";

const LONGEST_RANGE_DAYS = 90;
const RANGES = [7, 30, LONGEST_RANGE_DAYS].map((days) => ({ value: days, label: `${days} days` }));

function Trends({ petId, logs, today }: { petId: string; logs: HealthLog[]; today: CalendarDate }): ReactElement {
  const unit = useWeightUnit();
  const [days, setDays] = useState(30);
  return (
    <>
      {trendWarnings(logs, today).map((warning) => (
        <Banner
          key={warning.metric}
          tone="warning"
          {...describeWarning(warning, unit)}
          action={{
            label: "Talk to a vet",
            accessibilityLabel: `Talk to a vet about ${warning.metric}`,
            icon: "videocam-outline",
            onPress: () => router.dismissTo({ pathname: "/consult", params: { petId } }),
          }}
        />
      ))}
      {logs.length < MIN_TREND_LOGS ? (
        <EmptyState
          icon="analytics-outline"
          title="Log a few days to see trends"
          message={`It takes ${MIN_TREND_LOGS} logs within ${LONGEST_RANGE_DAYS} days.`}
          action={{ label: "Open Daily Log", onPress: () => router.push({ pathname: "/log", params: { petId } }) }}
        />
      ) : (
        <>
          <SegmentedControl label="Range" hideLabel options={RANGES} value={days} onChange={setDays} />
          {METRICS.map((metric) => (
            <TrendCard key={metric} metric={metric} logs={logs} today={today} days={days} unit={unit} />
          ))}
        </>
      )}
    </>
  );
}

function PetTrends({ pet }: { pet: Pet }): ReactElement {
  const today = useToday();
  const logs = useLogs({ petId: pet.id, from: addCalendarDays(today, 1 - LONGEST_RANGE_DAYS), to: today });
  return (
    <Screen title="Trends" subtitle={pet.name} back>
      {logs.isPending && <LoadingState />}
      {logs.isError && <ErrorState message="The logs could not be read from this device." onRetry={logs.refetch} />}
      {logs.isSuccess && <Trends petId={pet.id} logs={logs.data} today={today} />}
    </Screen>
  );
}

export function TrendsScreen(): ReactElement {
  return <PetGate>{(pet) => <PetTrends pet={pet} />}</PetGate>;
}
