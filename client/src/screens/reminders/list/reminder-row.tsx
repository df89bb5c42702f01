import {
  describeAmounts,
  describeSchedule,
  isRunning,
  stepOn,
  stockLevel,
  todayOf,
  type DoseHistory,
  type PlannedDose,
  type Reminder,
} from "@senior-pet-care/core";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { useNow } from "@/reminders";
import { currentStore } from "@/store";
import { ErrorState, IconButton, IconDisc, oncePerTap, Switch, Text, useAttempt } from "@/ui";
import { describeNext, describeStock } from "./course-words";
import { REMINDER_TYPE_LOOKS } from "./reminder-types";

interface ReminderRowProps {
  reminder: Reminder;
  next: PlannedDose | undefined;
  history: DoseHistory;
}

export function ReminderRow({ reminder, next, history }: ReminderRowProps): ReactElement {
  const now = useNow();
  const { failure, attempt } = useAttempt();
  const { id, petId, title, regimen, enabled } = reminder;
  const step = stepOn(regimen, todayOf(reminder, now));
  const isActive = enabled && isRunning(reminder, now);
  const tone = isActive ? "main" : "secondary";
  const amounts = [
    describeAmounts(step, reminder.times),
    regimen.length > 1 && `step ${regimen.indexOf(step) + 1} of ${regimen.length}`,
  ].filter(Boolean);
  const status = describeNext(reminder, next, now);
  const stock = isActive ? stockLevel(reminder, history, now) : null;
  return (
    <View className="border-b border-line">
      <View className="flex-row">
        <Pressable
          role="button"
          accessibilityHint="Opens its page"
          onPress={oncePerTap(() => router.push(`/reminders/${id}`))}
          className="flex-1 flex-row flex-wrap gap-x-3 gap-y-1 py-3 pl-4 pr-2 web:focus-visible:-outline-offset-2 active:bg-pressed"
        >
          <IconDisc name={REMINDER_TYPE_LOOKS[reminder.type].icon} tone={isActive ? "teal" : "muted"} />
          <View className="shrink grow basis-32 gap-0.5">
            <Text variant="label" tone={tone}>
              {title}
            </Text>
            {amounts.length > 0 && <Text tone={tone}>{amounts.join(" · ")}</Text>}
            <Text variant="caption">{describeSchedule(step, reminder, now)}</Text>
            {status !== null && (
              <Text variant="caption" tone={next ? "teal" : "muted"}>
                {status}
              </Text>
            )}
            {stock && (
              <Text variant="caption" tone={stock === "unknown" || stock.isLow ? "warning" : "secondary"}>
                {describeStock(stock, now)}
              </Text>
            )}
          </View>
        </Pressable>
        <View className="items-center justify-between py-1 pr-3">
          <Switch
            label={title}
            value={enabled}
            onChange={(isOn) => attempt(() => currentStore().save("reminders", { id, petId, enabled: isOn }))}
          />
          <IconButton
            icon="create-outline"
            tone="muted"
            label={`Edit ${title}`}
            onPress={() => router.push(`/reminders/${id}/edit`)}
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
