import { describeInstant, remindersAway, travelChoices, zoneName, type TravelOutcome } from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useNow, useSettledDoses } from "@/reminders";
import { homeTimeKeptInPreference } from "@/reminders/preferences";
import { currentStore, usePets, usePreference, useReminders } from "@/store";
import { Banner, Button, ErrorState, formatDuration, Text, useAttempt } from "@/ui";

function Outcome({ label, nextAtMs, gapMs }: TravelOutcome & { label: string }): ReactElement {
  const { nowMs, deviceZone } = useNow();
  return (
    <View className="grow basis-28">
      <Text variant="caption">{label}</Text>
      {gapMs !== null && <Text variant="title">{`${formatDuration(gapMs)} gap`}</Text>}
      <Text variant="caption" tone="main">
        {nextAtMs === null ? "No dose is left" : `Next: ${describeInstant(nextAtMs, nowMs, deviceZone)} here`}
      </Text>
    </View>
  );
}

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

  const followDevice = (): Promise<unknown> =>
    currentStore().saveAll(async ({ save }) => {
      for (const { id, petId } of away) await save("reminders", { id, petId, timeZone: deviceZone });
    });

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
          <View className="flex-row flex-wrap gap-x-3 gap-y-2">
            <Outcome label={`On ${home}`} {...choice.home} />
            <Outcome label={`On ${local}`} {...choice.local} />
          </View>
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
