import { clocksAgree, nextDoses, wallClockAt, type Reminder } from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { useNow, useSpentDoses } from "@/reminders";
import { useToday } from "@/store";
import { Card, formatDay, Text } from "@/ui";
import { timeHere } from "../today/dose-words";
import { previewOf } from "./form-schema";
import type { ReminderValues } from "./form-values";
import type { FieldsProps } from "./time-fields";

const PREVIEW_COUNT = 4;

export function SchedulePreview({ control, opened }: FieldsProps & { opened: Reminder | null }): ReactElement {
  const now = useNow();
  const today = useToday();
  const spent = useSpentDoses() ?? new Set();
  const reminder = previewOf(useWatch({ control }) as ReminderValues, opened, now);
  const doses = reminder ? nextDoses(reminder, spent, now, PREVIEW_COUNT) : [];
  const whyNone = reminder?.enabled ? "None: no dose is left." : "None while this reminder is paused.";
  return (
    <Card eyebrow="Next alerts">
      {doses.map(({ atMs, amount, slot, timeZone }) => (
        <View key={`${atMs} ${slot}`} className="flex-row flex-wrap justify-between gap-x-3">
          <Text className="shrink">
            {[formatDay(wallClockAt(atMs, now.deviceZone).date, today), amount].filter(Boolean).join(" · ")}
          </Text>
          <Text variant="label" tone="teal">
            {timeHere(atMs, now) + (clocksAgree(atMs, timeZone, now.deviceZone) ? "" : " here")}
          </Text>
        </View>
      ))}
      {doses.length === 0 && (
        <Text tone="secondary">{reminder ? whyNone : "Complete the schedule to see its dates."}</Text>
      )}
    </Card>
  );
}
