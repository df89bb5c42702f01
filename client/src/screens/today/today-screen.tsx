import {
  addCalendarDays,
  dateField,
  doseKey,
  plannedInstant,
  wallClockAt,
  type CalendarDate,
  type Dose,
} from "@senior-pet-care/core";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useDosesOfDay, useNow, useSettledDoses } from "@/reminders";
import { usePets, useReminders, useToday } from "@/store";
import {
  Button,
  Card,
  EmptyState,
  ErrorState,
  formatDate,
  formatDay,
  IconButton,
  LoadingState,
  Screen,
  Screenful,
} from "@/ui";
import { TravelPrompt } from "../reminders/travel-prompt";
import { DoseRow } from "./dose-row";
import { describeProgress } from "./dose-words";
import { useLastNight } from "./use-last-night";

const showDay = (date: CalendarDate | undefined): void => router.setParams({ date, reminderId: undefined });

function DoseCard({
  eyebrow,
  doses,
  canRecord,
}: {
  eyebrow?: string;
  doses: Dose[];
  canRecord: boolean;
}): ReactElement | null {
  const now = useNow();
  const pets = usePets().data;
  const settled = useSettledDoses();
  if (doses.length === 0 || !pets) return null;
  return (
    <Card flush eyebrow={eyebrow}>
      <Screenful count={6}>
        {doses.map((dose) => {
          const petName = pets.find(({ id }) => id === dose.petId)?.name ?? "";
          return (
            <DoseRow
              key={doseKey(dose)}
              dose={dose}
              petName={petName}
              now={now}
              hasAlerted={settled.has(doseKey(dose))}
              canRecord={canRecord}
            />
          );
        })}
      </Screenful>
    </Card>
  );
}

/**
 * With `reminderId`, `date` is that dose's planned date, and the dose comes first. Without it, `date` is the day
 * shown.
 */
export function TodayScreen(): ReactElement {
  const params = useLocalSearchParams<{ date?: string; reminderId?: string }>();
  const { deviceZone } = useNow();
  const today = useToday();
  const date = dateField.safeParse(params.date).data ?? today;
  const opened = useReminders().data?.find(({ id }) => id === params.reminderId);
  const day = opened ? wallClockAt(plannedInstant(opened, date, deviceZone), deviceZone).date : date;
  const { doses, error, retry } = useDosesOfDay(day);
  const lastNight = useLastNight();

  const isOpened = (dose: Dose): boolean => dose.reminderId === opened?.id && dose.date === date;
  const fromAlert = doses?.filter(isOpened) ?? [];
  const earlier = day === today ? lastNight : [];
  const arrows = (
    <View className="-mr-3 flex-row">
      <IconButton icon="arrow-back" label="Previous day" onPress={() => showDay(addCalendarDays(day, -1))} />
      <IconButton icon="arrow-forward" label="Next day" onPress={() => showDay(addCalendarDays(day, 1))} />
    </View>
  );

  return (
    <Screen
      title={formatDay(day, today)}
      subtitle={doses?.length && day <= today ? `${formatDate(day)} · ${describeProgress(doses)}` : formatDate(day)}
      back="/pets"
      action={arrows}
    >
      <DoseCard eyebrow="From your alert" doses={fromAlert} canRecord={day <= today} />
      <TravelPrompt />
      {error && <ErrorState message="The doses could not be read." onRetry={retry} />}
      {!doses && !error && <LoadingState />}
      <DoseCard eyebrow="Last night" doses={earlier} canRecord />
      <DoseCard
        eyebrow={fromAlert.length + earlier.length > 0 ? formatDay(day, today) : undefined}
        doses={doses?.filter((dose) => !isOpened(dose)) ?? []}
        canRecord={day <= today}
      />
      {doses?.length === 0 && (
        <EmptyState
          icon="checkmark-done-outline"
          title={day === today ? "Nothing is due today" : "Nothing on this day"}
          message="Doses from your reminders appear here."
          action={{ label: "Add a reminder", variant: "outline", onPress: () => router.push("/reminders/new") }}
        />
      )}
      {day !== today && <Button label="Back to today" variant="ghost" onPress={() => showDay(undefined)} />}
    </Screen>
  );
}
