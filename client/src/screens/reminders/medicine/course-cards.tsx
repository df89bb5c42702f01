import {
  changesOf,
  describeAmounts,
  describeDosing,
  describeSchedule,
  hasEnded,
  lastDayOf,
  stepOn,
  todayOf,
  type Reminder,
} from "@senior-pet-care/core";
import { router } from "expo-router";
import { useMemo, useState, type ReactElement } from "react";
import { View } from "react-native";
import { useNextDose, useNow } from "@/reminders";
import { byWhom, useNameOf } from "@/reminders/people";
import { currentStore, useToday } from "@/store";
import { Badge, Button, Card, ErrorState, formatDay, formatShortDate, SwitchRow, Text, useAttempt } from "@/ui";
import { describeNext } from "../list/course-words";

/** What to give now, and how. */
export function PresentCard({ reminder }: { reminder: Reminder }): ReactElement {
  const now = useNow();
  const nextDose = useNextDose();
  const { failure, attempt } = useAttempt();
  const { id, petId, times, instructions, enabled } = reminder;
  const step = stepOn(reminder.regimen, todayOf(reminder, now));
  const amounts = describeAmounts(step, times);
  const next = nextDose?.(reminder);
  const status = nextDose && describeNext(reminder, next, now);
  return (
    <Card>
      <View className="gap-1">
        {amounts !== "" && <Text variant="headline">{amounts}</Text>}
        <Text>{describeSchedule(step, reminder, now)}</Text>
        {Boolean(status) && (
          <Text variant="label" tone={next ? "teal" : "muted"}>
            {status}
          </Text>
        )}
      </View>
      {Boolean(instructions) && (
        <View>
          <Text variant="eyebrow">Instructions</Text>
          <Text>{instructions}</Text>
        </View>
      )}
      <SwitchRow
        label="Reminder on"
        hint={enabled ? "Switch it off to pause." : "Paused: no dose is due, and none counts as missed."}
        value={enabled}
        onChange={(isOn) => attempt(() => currentStore().save("reminders", { id, petId, enabled: isOn }))}
      />
      {failure && <ErrorState message={failure} />}
      <Button
        label="Edit"
        icon="create-outline"
        variant="outline"
        onPress={() => router.push(`/reminders/${id}/edit`)}
      />
    </Card>
  );
}

export function StepsCard({ reminder }: { reminder: Reminder }): ReactElement | null {
  const today = todayOf(reminder, useNow());
  if (reminder.regimen.length < 2) return null;
  return (
    <Card flush eyebrow="Steps">
      {reminder.regimen.map((step) => {
        const lastDay = lastDayOf(step);
        const isOver = hasEnded(step, today);
        return (
          <View key={step.startDate} className="flex-row flex-wrap items-center gap-2 border-b border-line px-4 py-3">
            <View className="shrink grow basis-40">
              <Text variant="label" tone={isOver ? "secondary" : "main"}>
                {describeDosing(step, reminder.times)}
              </Text>
              <Text variant="caption">
                {`${formatShortDate(step.startDate)} ${lastDay ? `to ${formatShortDate(lastDay)}` : "onwards"}`}
              </Text>
            </View>
            {step.startDate <= today && <Badge label={isOver ? "Over" : "Now"} tone={isOver ? "secondary" : "teal"} />}
          </View>
        );
      })}
    </Card>
  );
}

const RECENT_CHANGES = 5;

export function ChangesCard({ reminder }: { reminder: Reminder }): ReactElement | null {
  const now = useNow();
  const today = useToday();
  const nameOf = useNameOf();
  const [showsAll, setShowsAll] = useState(false);
  const changes = useMemo(() => changesOf(reminder, now).reverse(), [reminder, now]);
  if (changes.length === 0) return null;
  return (
    <Card eyebrow="Changes">
      {changes.slice(0, showsAll ? undefined : RECENT_CHANGES).map(({ text, day, by }, index) => (
        <View key={index}>
          <Text>{text}</Text>
          <Text variant="caption">{formatDay(day, today) + byWhom(nameOf(by, reminder.petId))}</Text>
        </View>
      ))}
      {!showsAll && changes.length > RECENT_CHANGES && (
        <Button label={`Show all ${changes.length}`} variant="ghost" onPress={() => setShowsAll(true)} />
      )}
    </Card>
  );
}
