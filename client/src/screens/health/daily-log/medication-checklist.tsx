import { isMedicine, type CalendarDate } from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { useController, type UseFormReturn } from "react-hook-form";
import { View } from "react-native";
import { useStore } from "zustand";
import { useDosesOfDay } from "@/reminders";
import { undoneDoses } from "@/reminders/undone-doses";
import { Button, Card, CheckboxRow, ErrorState, FormTextField, Text } from "@/ui";
import { SyncLine } from "@/screens/sync/sync-line";
import { DoseCheckbox } from "./dose-checkbox";
import { withTypedMedication, type CheckedLog, type LogValues } from "./log-form";

interface MedicationChecklistProps {
  form: UseFormReturn<LogValues, unknown, CheckedLog>;
  petId: string;
  date: CalendarDate;
}

export function MedicationChecklist({ form, petId, date }: MedicationChecklistProps): ReactElement {
  const { doses = [], error, retry } = useDosesOfDay(date, petId);
  const undone = useStore(undoneDoses);
  const planned = doses.filter(
    (dose) => (!dose.reminder || isMedicine(dose.reminder)) && (!dose.planned?.isPaused || dose.key in undone),
  );
  const { value: additions, onChange: setAdditions } = useController({
    control: form.control,
    name: "additions",
  }).field;

  const add = async (): Promise<void> => {
    if (!(await form.trigger("newMedication"))) return;
    setAdditions(withTypedMedication(form.getValues()));
    form.setValue("newMedication", "", { shouldDirty: true });
  };

  return (
    <Card eyebrow="Medications given">
      {error && <ErrorState message="The doses could not be read from this device." onRetry={retry} />}
      {planned.length > 0 && (
        <>
          <SyncLine />
          <Text variant="caption">A planned dose is recorded as soon as you tick it.</Text>
        </>
      )}
      {planned.length + additions.length > 0 && (
        <View className="gap-1">
          {planned.map((dose) => (
            <DoseCheckbox key={dose.key} dose={dose} />
          ))}
          {additions.map(({ label, isGiven }, index) => (
            <CheckboxRow
              key={index}
              label={label}
              value={isGiven}
              onChange={(next) =>
                setAdditions(additions.map((addition, at) => (at === index ? { label, isGiven: next } : addition)))
              }
            />
          ))}
        </View>
      )}
      <FormTextField
        control={form.control}
        name="newMedication"
        label="Other medication"
        placeholder="Name and dose"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={add}
        trailing={<Button label="Add" accessibilityLabel="Add medication" variant="outline" onPress={add} />}
      />
    </Card>
  );
}
