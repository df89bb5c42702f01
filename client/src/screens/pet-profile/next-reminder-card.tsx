import { describeInstant } from "@senior-pet-care/core";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useNextReminder, useNow } from "@/reminders";
import { Card, ListRow } from "@/ui";

export function NextReminderCard({ petId }: { petId: string }): ReactElement {
  const next = useNextReminder(petId);
  const { nowMs, deviceZone } = useNow();
  return (
    <Card eyebrow="Next reminder" flush>
      {next ? (
        <ListRow
          icon="alarm-outline"
          label={[next.reminder.title, next.reminder.dose].filter(Boolean).join(" · ")}
          hint={`Due ${describeInstant(next.at.getTime(), nowMs, deviceZone)}`}
          onPress={() => router.push(`/today?date=${next.date}&reminderId=${next.reminder.id}`)}
        />
      ) : (
        <ListRow
          icon="add"
          label="Nothing coming up"
          hint="Add a reminder"
          onPress={() => router.push(`/reminders/new?petId=${petId}`)}
        />
      )}
    </Card>
  );
}
