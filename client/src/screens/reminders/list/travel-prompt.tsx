import {
  describeInstant,
  GAP_LOOKBACK_DAYS,
  remindersAway,
  travelChoices,
  zoneName,
  type Gap,
} from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useDoseHistory, useNow } from "@/reminders";
import { sinceDaysAgo } from "@/reminders/history";
import { homeTimeKeptInPreference } from "@/reminders/preferences";
import { currentStore, usePets, usePreference, useReminders, useSharing, useToday } from "@/store";
import { Banner, Button, ErrorState, formatDuration, Text, useAttempt } from "@/ui";

function Outcome({ label, next, gapMs }: Gap & { label: string }): ReactElement {
  const now = useNow();
  return (
    <View className="grow basis-28">
      <Text variant="caption">{label}</Text>
      {gapMs !== null && <Text variant="title">{`${formatDuration(gapMs)} gap`}</Text>}
      <Text variant="caption" tone="main">
        {next ? `Next: ${describeInstant(next.atMs, now)} here` : "No dose is left"}
      </Text>
    </View>
  );
}

function Choices({ home, local }: { home: string; local: string }): ReactElement[] {
  const now = useNow();
  const pets = usePets().data ?? [];
  const { data: history } = useDoseHistory(sinceDaysAgo(useToday(), GAP_LOOKBACK_DAYS));
  return (history ? travelChoices(history, now) : []).map(({ reminder, before, after, unmoved }) => (
    <View key={reminder.id} className="gap-1 rounded-lg bg-card p-3">
      <Text variant="label">
        {pets.find(({ id }) => id === reminder.petId)?.name}: {reminder.title}
      </Text>
      {unmoved.map(({ atMs }) => (
        <Text
          key={atMs}
          variant="caption"
        >{`Either way, a dose is first due ${describeInstant(atMs, now)} here.`}</Text>
      ))}
      <View className="flex-row flex-wrap gap-x-3 gap-y-2">
        <Outcome label={`On ${home}`} {...before} />
        <Outcome label={`On ${local}`} {...after} />
      </View>
      {after.verdict && (
        <Text tone="warning">
          {after.verdict === "short"
            ? `On ${local} two doses come much closer together than usual.`
            : `On ${local} no dose is due, and nothing alerts, for much longer than usual.`}
        </Text>
      )}
    </View>
  ));
}

/** Asks once a trip which clocks the doses follow. With `canReopen`, an owner who kept home time can think again. */
export function TravelPrompt({ canReopen = false }: { canReopen?: boolean }): ReactElement | null {
  const now = useNow();
  const { deviceZone } = now;
  const all = useReminders().data ?? [];
  const isSharedCare = useSharing().some(({ details }) => details?.people.some(({ role }) => role === "carer"));
  const [keptIn, setKeptIn] = usePreference(homeTimeKeptInPreference);
  const { failure, attempt } = useAttempt();

  const away = remindersAway(all, now);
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

  const followDevice = (): Promise<void> =>
    currentStore().saveAll(async ({ save }) => {
      for (const { id, petId } of away) await save("reminders", { id, petId, timeZone: deviceZone });
    });

  return (
    <Banner
      tone="warning"
      icon="airplane-outline"
      title={`This device is on ${local}`}
      message={`Doses stay on ${home} until you choose. Ask your vet before changing the gap between doses.`}
    >
      {isSharedCare && (
        <Text>{`A change moves the doses for every carer. If the pets are not here with you, keep ${home}.`}</Text>
      )}
      <Choices home={home} local={local} />
      {failure && <ErrorState message={failure} />}
      <Button label={`Keep ${home}`} onPress={() => attempt(() => setKeptIn(deviceZone))} />
      <Button label={`Use ${local}`} variant="outline" onPress={() => attempt(followDevice)} />
    </Banner>
  );
}
