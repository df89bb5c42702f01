import { describeInstant, describeStep, givingsOf, HOUR_MS, type Reminder, type Step } from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useDoseHistory, useNow } from "@/reminders";
import { unplannedDose } from "@/reminders/dose-records";
import { sinceDaysAgo } from "@/reminders/history";
import { byWhom, useNameOf } from "@/reminders/people";
import { currentNow } from "@/reminders/use-now";
import { useToday } from "@/store";
import { Button, Text } from "@/ui";
import { useDoseActions } from "./use-dose-actions";

/** As long as the longest minimum gap. */
const RECENT_DAYS = 7;

interface AsNeededRowProps {
  reminder: Reminder;
  step: Step;
  petName: string;
}

export function AsNeededRow({ reminder, step, petName }: AsNeededRowProps): ReactElement {
  const now = useNow();
  const nameOf = useNameOf();
  const { give, feedback } = useDoseActions();
  const { data: history } = useDoseHistory(sinceDaysAgo(useToday(), RECENT_DAYS), reminder.petId);
  const last = history && givingsOf(history, reminder.id, now.deviceZone).at(-1);
  const gapEndsAtMs = last && step.minGapHours ? last.atMs + step.minGapHours * HOUR_MS : 0;
  const name = `${petName}, ${reminder.title}`;
  return (
    <View role="group" aria-label={`${name}, as needed`} className="gap-2 border-b border-line p-4">
      <View className="gap-0.5">
        <Text variant="title">{reminder.title}</Text>
        <Text tone="secondary">{`${petName} · ${describeStep(step, reminder, now)}`}</Text>
      </View>
      <Text variant="caption" role="status">
        {last
          ? `Last given${byWhom(nameOf(last.record.createdBy, reminder.petId))} ${describeInstant(last.atMs, now)}`
          : history && `None recorded in the last ${RECENT_DAYS} days`}
      </Text>
      {gapEndsAtMs > now.nowMs && (
        <Text variant="caption" tone="warning">{`The gap set for it ends ${describeInstant(gapEndsAtMs, now)}`}</Text>
      )}
      {feedback}
      <Button
        label="Give now"
        accessibilityLabel={`Give now: ${name}`}
        variant="outline"
        onPress={() => give(unplannedDose(reminder, step.doses[0]?.amount ?? null, currentNow()))}
      />
    </View>
  );
}
