import {
  clashOf,
  describeInstant,
  describeStep,
  hasSharedTime,
  isRunning,
  type Clash,
  type Reminder,
} from "@senior-pet-care/core";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useNow } from "@/reminders";
import { byWhom, useNameOf } from "@/reminders/people";
import { seenClashesPreference } from "@/reminders/preferences";
import { currentStore, usePet, usePreference } from "@/store";
import { Banner, Button, ErrorState, Text, useAttempt } from "@/ui";
import { MissedByJoin } from "./missed-by-join";

function Version({
  label,
  reminder,
  revision,
}: {
  label: string;
  reminder: Reminder;
  revision: Clash["kept"];
}): ReactElement {
  const now = useNow();
  const by = byWhom(useNameOf()(revision.by, reminder.petId));
  return (
    <View className="gap-0.5 rounded-lg bg-card p-3">
      <Text variant="caption">{`${label}, saved${by} ${describeInstant(Date.parse(revision.at), now)}`}</Text>
      {revision.value.map((step) => (
        <Text key={step.startDate} variant="label">
          {describeStep(step, reminder, now)}
        </Text>
      ))}
    </View>
  );
}

function CrossedRegimens({ reminder, clash }: { reminder: Reminder; clash: Clash }): ReactElement | null {
  // Each device remembers for itself, so that one person's answer never hides the news from the other.
  const [seen, setSeen] = usePreference(seenClashesPreference);
  const { failure, attempt } = useAttempt();
  const petName = usePet(reminder.petId).data?.name;
  const { id, petId, title } = reminder;
  const name = [clash.kept, ...clash.lost].map(({ at }) => at).join(" ");
  if (seen[id] === name) return null;
  const restore = (regimen: Reminder["regimen"]): Promise<unknown> =>
    currentStore().save("reminders", { id, petId, regimen });
  return (
    <Banner
      tone="warning"
      icon="git-compare-outline"
      title={`${petName}'s ${title} was changed on two devices`}
      message="The later change is in use. Check that it is right."
    >
      <Version label="In use" reminder={reminder} revision={clash.kept} />
      {clash.lost.map((revision) => (
        <View key={revision.at} className="gap-2">
          <Version label="Not in use" reminder={reminder} revision={revision} />
          <Button
            label="Use the earlier change instead"
            variant="outline"
            onPress={() => attempt(() => restore(revision.value))}
          />
        </View>
      ))}
      {failure && <ErrorState message={failure} />}
      <Button label="Keep the one in use" onPress={() => attempt(() => setSeen({ ...seen, [id]: name }))} />
    </Banner>
  );
}

function CrossedEdits({ reminder }: { reminder: Reminder }): ReactElement | null {
  const now = useNow();
  const clash = clashOf(reminder);
  if (clash) return <CrossedRegimens reminder={reminder} clash={clash} />;
  if (!hasSharedTime(reminder) || !isRunning(reminder, now)) return null;
  return (
    <Banner
      tone="warning"
      icon="git-compare-outline"
      title={`Two doses of ${reminder.title} have the same time`}
      message="Changes from two devices have met. Only one of the two doses is due until you correct the times."
      action={{ label: "Check the times", onPress: () => router.push(`/reminders/${reminder.id}/edit`) }}
    />
  );
}

/** Says what became of edits that two people made to a course without seeing each other's. */
export function ClashBanner({ reminder }: { reminder: Reminder }): ReactElement {
  return (
    <>
      <CrossedEdits reminder={reminder} />
      <MissedByJoin courseId={reminder.id} />
    </>
  );
}
