import { clocksAgree, describeInstant, describeRule, type Occurrence, type Reminder } from "@senior-pet-care/core";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import type { Now } from "@/reminders/use-now";
import { currentStore } from "@/store";
import { ErrorState, IconButton, IconDisc, Switch, Text, useAttempt } from "@/ui";
import { deleteReminder } from "./delete-reminder";
import { REMINDER_TYPE_LOOKS } from "./reminder-types";

interface ReminderRowProps extends Now {
  reminder: Reminder;
  next: Occurrence | null;
}

function describeNext({ reminder, next, nowMs, deviceZone }: ReminderRowProps): string {
  if (!next) return reminder.enabled ? "Finished" : "Off";
  const atMs = next.at.getTime();
  const here = clocksAgree(atMs, reminder.timeZone ?? deviceZone, deviceZone) ? "" : " here";
  return `Next: ${describeInstant(atMs, nowMs, deviceZone)}${here}`;
}

export function ReminderRow(props: ReminderRowProps): ReactElement {
  const { reminder, next, nowMs, deviceZone } = props;
  const { failure, attempt } = useAttempt();
  const name = `${reminder.title} at ${reminder.time}`;
  return (
    <View className="border-b border-line">
      <View className="flex-row">
        <Pressable
          role="button"
          accessibilityHint="Edits the reminder"
          onPress={() => router.push(`/reminders/${reminder.id}`)}
          className="flex-1 flex-row flex-wrap gap-x-3 gap-y-1 py-3 pl-4 pr-2 web:focus-visible:-outline-offset-2 active:bg-pressed"
        >
          <IconDisc name={REMINDER_TYPE_LOOKS[reminder.type].icon} tone={next ? "teal" : "muted"} />
          <View className="shrink grow basis-32 gap-0.5">
            <Text variant="label" tone={next ? "main" : "secondary"}>
              {reminder.title}
            </Text>
            {Boolean(reminder.dose) && <Text tone={next ? "main" : "secondary"}>{reminder.dose}</Text>}
            <Text variant="caption">{describeRule(reminder, nowMs, deviceZone)}</Text>
            <Text variant="caption" tone={next ? "teal" : "muted"}>
              {describeNext(props)}
            </Text>
          </View>
        </Pressable>
        <View className="items-center justify-between py-1 pr-3">
          <Switch
            label={name}
            value={reminder.enabled}
            onChange={(enabled) => attempt(() => currentStore().save("reminders", { ...reminder, enabled }, reminder))}
          />
          <IconButton
            icon="trash-outline"
            tone="muted"
            label={`Delete ${name}`}
            onPress={() => attempt(() => deleteReminder(reminder))}
          />
        </View>
      </View>
      {failure && (
        <View className="px-4 pb-3">
          <ErrorState message={failure} />
        </View>
      )}
    </View>
  );
}
