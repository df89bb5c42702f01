import { describeInstant, remindersAway, travelChoices, zoneName, type TravelOutcome } from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useNow, useSettledDoses } from "@/reminders";
import { homeTimeKeptInPreference } from "@/reminders/preferences";
import { currentStore, usePets, usePreference, useReminders } from "@/store";
import { Banner, Button, ErrorState, formatDuration, Text } from "@/ui";
import { useAttempt } from "./use-attempt";

/** Asks once a trip which clocks the doses follow. With `canReopen`, an owner who kept home time can think again. */
export function TravelPrompt({ canReopen = false }: { canReopen?: boolean }): ReactElement | null {
  const { nowMs, deviceZone } = useNow();
  const all = useReminders().data ?? [];
  const pets = usePets().data ?? [];
  const settled = useSettledDoses();
  const [keptIn, setKeptIn] = usePreference(homeTimeKeptInPreference);
  const { failure, attempt } = useAttempt();

  const away = remindersAway(all, nowMs, deviceZone);
  if (!away.some(({ enabled }) => enabled)) return null;
  const [homeName, ...otherHomes] = new Set(away.map(({ timeZone }) => zoneName(timeZone ?? deviceZone)));
  const home = `${otherHomes.length > 0 ? "home" : homeName} time`;
  const local = `${zoneName(deviceZone)} time`;

  if (keptIn === deviceZone) {
    const action = { label: "Choose again", onPress: () => attempt(() => setKeptIn(null)) };
    return canReopen ? (
      <Banner tone="secondary" icon="airplane-outline" message={`Doses are on ${home}.`} action={action} />
    ) : null;
  }

  const describe = ({ nextAtMs, gapMs }: TravelOutcome): string => {
    if (nextAtMs === null) return "no dose is left";
    const gap = gapMs === null ? "" : `, ${formatDuration(gapMs)} after the last`;
    return `next dose ${describeInstant(nextAtMs, nowMs, deviceZone)} here${gap}`;
  };
  const followDevice = (): Promise<unknown> =>
    currentStore().saveReminders(away.map((reminder) => ({ ...reminder, timeZone: deviceZone })));

  return (
    <Banner
      tone="warning"
      icon="airplane-outline"
      title={`This device is on ${local}`}
      message={`Doses stay on ${home} until you choose. Ask your vet before shortening the gap between doses.`}
    >
      {travelChoices(all, settled, nowMs, deviceZone).map((choice) => (
        <View key={choice.reminder.id} className="gap-1 rounded-lg bg-card p-3">
          <Text variant="label">
            {pets.find(({ id }) => id === choice.reminder.petId)?.name}: {choice.reminder.title}
          </Text>
          <Text tone="secondary">{`On ${home}: ${describe(choice.home)}.`}</Text>
          <Text tone="secondary">{`On ${local}: ${describe(choice.local)}.`}</Text>
          {choice.passesOverDose && (
            <Text tone="warning">{`On ${local} one dose has passed already, and would not alert.`}</Text>
          )}
        </View>
      ))}
      {failure && <ErrorState message={failure} />}
      <Button label={`Keep ${home}`} onPress={() => attempt(() => setKeptIn(deviceZone))} />
      <Button label={`Use ${local}`} variant="outline" onPress={() => attempt(followDevice)} />
    </Banner>
  );
}
