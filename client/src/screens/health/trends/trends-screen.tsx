import {
  between,
  calendarDaysBetween,
  countSymptoms,
  describeWarning,
  ENTRY_LABELS,
  firstOfDays,
  healthDays,
  isScoreMetric,
  METRIC_LABELS,
  METRICS,
  MIN_TREND_LOGS,
  trendWarnings,
  YEAR_DAYS,
  type CalendarDate,
  type Pet,
  type Reminder,
  type TrendWarning,
} from "@senior-pet-care/core";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { currentNow } from "@/reminders/use-now";
import { PetGate } from "@/screens/pets/profile/pet-gate";
import { useStoreQuery, useToday, useWeightUnit } from "@/store";
import {
  Banner,
  Card,
  EmptyState,
  ErrorState,
  formatDay,
  ListRow,
  LoadingState,
  Screen,
  Screenful,
  SegmentedControl,
  Text,
} from "@/ui";
import { useHealthRecord } from "@/screens/pets/shared/health-hooks";
import { lastDayOfRecord, type PetRecord } from "@/screens/pets/shared/pet-record";
import { StillFetching } from "@/screens/pets/shared/still-fetching";
import { chartOf, medicineChanges, type MedicineChange } from "./chart";
import { TrendCard } from "./trend-card";

const RANGES = [7, 30, 90, YEAR_DAYS].map((days) => ({
  value: days,
  label: days === YEAR_DAYS ? "1 year" : `${days} days`,
}));
const USUAL_RANGE_DAYS = 30;

/** The shortest range that shows every weight that a warning cites. */
function rangeShowing(warnings: TrendWarning[], today: CalendarDate): number {
  const ages = warnings.flatMap((warning) =>
    "earliest" in warning ? calendarDaysBetween(warning.earliest.date, today) : [],
  );
  return RANGES.find(({ value }) => value >= Math.max(USUAL_RANGE_DAYS, ...ages))?.value ?? YEAR_DAYS;
}

interface ChartsProps {
  record: PetRecord;
  changes: MedicineChange[];
  days: number;
  to: CalendarDate;
}

function Charts({ record, changes, days, to }: ChartsProps): ReactElement {
  const today = useToday();
  const weightUnit = useWeightUnit();
  const hasScores = record.logs.length >= MIN_TREND_LOGS;
  const charts = METRICS.filter((metric) => hasScores || !isScoreMetric(metric)).flatMap(
    (metric) => chartOf(record, metric, { days, to, weightUnit, changes }) ?? [],
  );
  const from = firstOfDays(days, to);
  const symptoms = countSymptoms(between(record.entries, from, to));
  const shownChanges = between(changes, from, to).reverse();
  const key = [
    charts.some(({ isSmoothed }) => isSmoothed) && "Faint dots are single values, and the line is their 7-day mean.",
    shownChanges.length > 0 && "A dotted upright is a change of medicine.",
    "Tap a chart for a day's values.",
  ];
  return (
    <>
      <Text variant="caption">
        {charts.length > 0 ? key.filter(Boolean).join(" ") : "Nothing to chart in these days. Try a longer range."}
      </Text>
      <Screenful key={days} count={3}>
        {charts.map((chart) => (
          <TrendCard key={chart.metric} chart={chart} days={days} />
        ))}
      </Screenful>
      {symptoms.length > 0 && (
        <Card flush eyebrow="Symptoms">
          {symptoms.map(({ type, count, lastOn }) => (
            <ListRow
              key={type}
              label={ENTRY_LABELS[type]}
              hint={`Last: ${formatDay(lastOn, today)}`}
              trailing={<Text variant="title">{count}</Text>}
            />
          ))}
        </Card>
      )}
      {shownChanges.length > 0 && (
        <Card flush eyebrow="Changes of medicine">
          {shownChanges.map(({ date, text }, index) => (
            <ListRow key={index} label={formatDay(date, today)} hint={text} />
          ))}
        </Card>
      )}
    </>
  );
}

function Trends({
  record,
  reminders,
  to,
}: {
  record: PetRecord;
  reminders: Reminder[];
  to: CalendarDate;
}): ReactElement {
  const petId = record.pet.id;
  const unit = useWeightUnit();
  const warnings = record.pet.diedOn ? [] : trendWarnings(record, to);
  const [days, setDays] = useState(() => rangeShowing(warnings, to));
  const hasScores = record.logs.length >= MIN_TREND_LOGS;
  return (
    <>
      {warnings.map((warning) => (
        <Banner
          key={`${warning.kind} ${warning.metric}`}
          tone="warning"
          {...describeWarning(warning, unit)}
          action={{
            label: "Talk to a vet",
            accessibilityLabel: `Talk to a vet about ${METRIC_LABELS[warning.metric].toLowerCase()}`,
            icon: "videocam-outline",
            onPress: () => router.dismissTo({ pathname: "/consult", params: { petId } }),
          }}
        />
      ))}
      {!hasScores && (
        <EmptyState
          icon="analytics-outline"
          title="Log a few days to see trends"
          message={`Appetite, mobility and mood take ${MIN_TREND_LOGS} logs.`}
          action={{ label: "Open Daily Log", onPress: () => router.push({ pathname: "/log", params: { petId } }) }}
        />
      )}
      {(hasScores || record.entries.length + warnings.length > 0) && (
        <>
          <SegmentedControl label="Range" hideLabel options={RANGES} value={days} onChange={setDays} />
          {days === YEAR_DAYS && <StillFetching />}
          <Charts record={record} changes={medicineChanges(reminders, currentNow())} days={days} to={to} />
        </>
      )}
    </>
  );
}

function PetTrends({ pet }: { pet: Pet }): ReactElement {
  const to = lastDayOfRecord(pet, useToday());
  const record = useHealthRecord(pet, healthDays(to));
  const reminders = useStoreQuery(
    ["reminders"],
    ["all-reminders"],
    (store) => store.all("reminders"),
    (all) => all.filter(({ petId }) => petId === pet.id),
  );
  const retry = (): void => void Promise.all([record.refetch(), reminders.refetch()]);
  return (
    <Screen title="Trends" subtitle={pet.name} back>
      {record.data && reminders.data ? (
        <Trends record={record.data} reminders={reminders.data} to={to} />
      ) : record.isError || reminders.isError ? (
        <ErrorState message="The record could not be read from this device." onRetry={retry} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

export function TrendsScreen(): ReactElement {
  return <PetGate>{(pet) => <PetTrends pet={pet} />}</PetGate>;
}
