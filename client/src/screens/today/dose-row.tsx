import type { Dose, DoseRecord } from "@senior-pet-care/core";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { recordDose } from "@/reminders";
import type { Now } from "@/reminders/use-now";
import { Button, ErrorState, Icon, Text, useAttempt } from "@/ui";
import { DoseTimeDialog } from "./dose-time-dialog";
import { doseWords, isAboutNow } from "./dose-words";

interface DoseRowProps {
  dose: Dose;
  petName: string;
  now: Now;
  hasAlerted: boolean;
  /** False on a day that has not come. */
  canRecord: boolean;
}

export function DoseRow({ dose, petName, now, hasAlerted, canRecord }: DoseRowProps): ReactElement {
  const { failure, attempt } = useAttempt();
  const [isEditingTime, setIsEditingTime] = useState(false);
  const { time, title, details, action, status } = doseWords(dose, now, hasAlerted);
  const name = `${petName}, ${title}, ${time}`;
  const record = (next: DoseRecord["status"]) => (): Promise<void> => attempt(() => recordDose(dose, next));
  // Only a dose whose time is about now stands out: a missed one is never urged.
  const isNow = isAboutNow(dose, now.nowMs) && !(hasAlerted && dose.at.getTime() > now.nowMs);

  return (
    <View role="group" aria-label={name} className="gap-3 border-b border-line p-4">
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        <Text variant="title" className="tabular-nums">
          {time}
        </Text>
        <View className="grow basis-40 gap-0.5">
          <Text variant="title">{title}</Text>
          <Text tone="secondary">{[petName, ...details].join(" · ")}</Text>
          <View className="flex-row items-center gap-1.5" role="status">
            <Icon name={status.icon} tone={status.tone} />
            <Text variant="label" tone={status.tone} className="shrink">
              {status.label}
            </Text>
          </View>
        </View>
      </View>
      {failure && <ErrorState message={failure} />}
      {dose.record ? (
        // Undo does not sit where Given was, so a double tap cannot undo the dose.
        <View className="-mb-2 flex-row flex-wrap">
          <Button label="Undo" accessibilityLabel={`Undo: ${name}`} variant="ghost" onPress={record("unrecorded")} />
          {dose.record.status === "given" && (
            <Button
              label="Change time"
              accessibilityLabel={`Change time: ${name}`}
              variant="ghost"
              onPress={() => setIsEditingTime(true)}
            />
          )}
        </View>
      ) : (
        canRecord && (
          <View className="flex-row flex-wrap gap-3">
            <Button label="Skip" accessibilityLabel={`Skip: ${name}`} variant="ghost" onPress={record("skipped")} />
            <Button
              label={action}
              accessibilityLabel={`${action}: ${name}`}
              variant={isNow ? "teal" : "outline"}
              onPress={record("given")}
              className="grow"
            />
          </View>
        )
      )}
      {isEditingTime && <DoseTimeDialog dose={dose} onClose={() => setIsEditingTime(false)} />}
    </View>
  );
}
