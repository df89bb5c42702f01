import {
  addCalendarDays,
  dateField,
  doseKey,
  findPlanned,
  FIRST_SLOT,
  hasEnded,
  stepOn,
  wallClockAt,
  type CalendarDate,
  type Dose,
} from "@senior-pet-care/core";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useDosesOfDay, useNow, useSpentDoses } from "@/reminders";
import { SyncLine } from "@/screens/sync/sync-line";
import { usePetLabel, usePets, useReminders, useToday } from "@/store";
import {
  Button,
  Card,
  EmptyState,
  ErrorState,
  formatDate,
  formatDay,
  HeaderShortcut,
  IconButton,
  LoadingState,
  Screen,
  Screenful,
} from "@/ui";
import { CareBanners } from "@/screens/account/carers/care-banners";
import { ReminderBanners } from "../list/reminder-banners";
import { AsNeededRow } from "./as-needed-row";
import { CheckFirst } from "./check-first";
import { DoseRow } from "./dose-row";
import { countedDoses, describeProgress } from "./dose-words";
import { useEarlierDoses } from "./use-earlier-doses";

const showDay = (date: CalendarDate | undefined): void =>
  router.setParams({ date, reminderId: undefined, opened: undefined });

function DoseCard({ eyebrow, doses }: { eyebrow?: string; doses: Dose[] }): ReactElement | null {
  const pets = usePets().data;
  const labelOf = usePetLabel();
  const spent = useSpentDoses();
  if (doses.length === 0 || !pets) return null;
  return (
    <Card flush eyebrow={eyebrow}>
      <Screenful count={6}>
        {doses.flatMap((dose) => {
          const pet = pets.find(({ id }) => id === dose.petId);
          return pet ? (
            <DoseRow key={dose.key} dose={dose} petName={labelOf(pet.id)} cameDue={spent?.has(dose.key)} />
          ) : (
            []
          );
        })}
      </Screenful>
    </Card>
  );
}

function EarlierCards({ doses }: { doses: Dose[] }): ReactElement[] {
  const { deviceZone } = useNow();
  const today = useToday();
  const dayOf = ({ atMs }: Dose): CalendarDate => wallClockAt(atMs, deviceZone).date;
  return [...new Set(doses.map(dayOf))]
    .sort()
    .map((day) => (
      <DoseCard key={day} eyebrow={formatDay(day, today)} doses={doses.filter((it) => dayOf(it) === day)} />
    ));
}

function AsNeededCard(): ReactElement | null {
  const today = useToday();
  const pets = usePets().data ?? [];
  const labelOf = usePetLabel();
  const rows = (useReminders().data ?? []).flatMap((reminder) => {
    const step = stepOn(reminder.regimen, today);
    const pet = pets.find(({ id }) => id === reminder.petId);
    const isOn = reminder.enabled && step.repeat === "asNeeded" && step.startDate <= today && !hasEnded(step, today);
    return isOn && pet ? (
      <AsNeededRow key={reminder.id} reminder={reminder} step={step} petName={labelOf(pet.id)} />
    ) : (
      []
    );
  });
  return rows.length === 0 ? null : (
    <Card flush eyebrow="As needed">
      {rows}
    </Card>
  );
}

/**
 * With `reminderId` and `slot`, `date` is that dose's planned date, and the dose comes first. Without them, `date` is
 * the day shown. `opened` is when an alert that led here was tapped.
 */
export function TodayScreen(): ReactElement {
  const params = useLocalSearchParams<{ date?: string; reminderId?: string; slot?: string; opened?: string }>();
  const now = useNow();
  const today = useToday();
  const date = dateField.safeParse(params.date).data ?? today;
  const ref = { reminderId: params.reminderId ?? "", slot: params.slot ?? FIRST_SLOT, date };
  const opened = findPlanned(useReminders().data ?? [], ref, now);
  const day = opened ? wallClockAt(opened.atMs, now.deviceZone).date : date;
  const { doses, error, retry } = useDosesOfDay(day);
  const stillCurrent = useEarlierDoses();

  const fromAlert = doses?.filter(({ key }) => key === doseKey(ref)) ?? [];
  const earlier = day === today ? stillCurrent : [];
  const counted = countedDoses(doses ?? []);
  const [title, fullDate] = [formatDay(day, today), formatDate(day)];
  const arrows = (
    <View className="-mr-3 flex-row">
      <IconButton repeats icon="arrow-back" label="Previous day" onPress={() => showDay(addCalendarDays(day, -1))} />
      <IconButton repeats icon="arrow-forward" label="Next day" onPress={() => showDay(addCalendarDays(day, 1))} />
    </View>
  );

  return (
    <HeaderShortcut value={null}>
      <Screen
        title={title}
        subtitle={[fullDate !== title && fullDate, counted.length > 0 && day <= today && describeProgress(counted)]
          .filter(Boolean)
          .join(" · ")}
        back="/pets"
        action={arrows}
      >
        <SyncLine />
        {params.opened && <CheckFirst key={params.opened} dose={fromAlert[0]} />}
        <DoseCard eyebrow="From your alert" doses={fromAlert} />
        <CareBanners />
        <ReminderBanners />
        {error && <ErrorState message="The doses could not be read." onRetry={retry} />}
        {!doses && !error && <LoadingState />}
        <EarlierCards doses={earlier} />
        <DoseCard
          eyebrow={fromAlert.length + earlier.length > 0 ? title : undefined}
          doses={doses?.filter((dose) => !fromAlert.includes(dose)) ?? []}
        />
        {doses?.length === 0 && (
          <EmptyState
            icon="checkmark-done-outline"
            title={day === today ? "Nothing is due today" : "Nothing on this day"}
            message="Doses from your reminders appear here."
            action={{ label: "Add a reminder", variant: "outline", onPress: () => router.push("/reminders/new") }}
          />
        )}
        {day === today ? (
          <AsNeededCard />
        ) : (
          <Button label="Back to today" variant="ghost" onPress={() => showDay(undefined)} />
        )}
      </Screen>
    </HeaderShortcut>
  );
}
