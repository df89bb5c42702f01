import { describeInstant } from "@senior-pet-care/core";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useNextDose, useNow } from "@/reminders";
import { useReminders } from "@/store";
import { Card, ListRow } from "@/ui";
import { SyncLine } from "@/screens/sync/sync-line";

function NextDose({ petId }: { petId: string }): ReactElement {
  const now = useNow();
  const nextDose = useNextDose();
  const { data: reminders } = useReminders(petId);
  if (!nextDose || !reminders) return <ListRow icon="alarm-outline" tone="muted" label="Loading…" />;
  const [next] = reminders.flatMap((reminder) => nextDose(reminder) ?? []).sort((a, b) => a.atMs - b.atMs);
  return next ? (
    <ListRow
      icon="alarm-outline"
      label={[next.title, next.amount].filter(Boolean).join(" · ")}
      hint={`Due ${describeInstant(next.atMs, now)}`}
      onPress={() => router.push(`/reminders/${next.reminderId}`)}
    />
  ) : (
    <ListRow
      icon="add"
      label="Nothing coming up"
      hint="Add a reminder"
      onPress={() => router.push(`/reminders/new?petId=${petId}`)}
    />
  );
}

export function NextReminderCard({ petId }: { petId: string }): ReactElement {
  return (
    <Card eyebrow="Next reminder" flush>
      <NextDose petId={petId} />
      <View className="px-4 py-3">
        <SyncLine />
      </View>
    </Card>
  );
}
