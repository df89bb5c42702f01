import { zodResolver } from "@hookform/resolvers/zod";
import { REMINDER_TYPES, type Pet, type Reminder } from "@senior-pet-care/core";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import {
  Banner,
  Button,
  ErrorState,
  FormSegmentedControl,
  FormSelectField,
  FormTextField,
  goBack,
  Screen,
  Text,
  useAttempt,
  useLeaveGuard,
} from "@/ui";
import { REMINDER_TYPE_LOOKS } from "../reminders/reminder-types";
import { reminderFormSchema, type ReminderValues } from "./form-values";
import { saveReminders } from "./save-reminders";
import { ScheduleFields } from "./schedule-fields";
import { SchedulePreview } from "./schedule-preview";

interface ReminderFormProps {
  title: string;
  /** The pets that the reminder may be for. */
  pets: Pet[];
  initialValues(): ReminderValues;
  existing?: Reminder;
  note?: string;
}

const TYPES = REMINDER_TYPES.map((value) => ({ value, label: REMINDER_TYPE_LOOKS[value].label }));
const EXAMPLES = {
  medication: { title: "Insulin", dose: "2 units" },
  treatment: { title: "Fluids", dose: "100 ml" },
  appointment: { title: "Blood test", dose: "No breakfast" },
};

export function ReminderForm({ title, pets, initialValues, existing, note }: ReminderFormProps): ReactElement {
  const [defaultValues] = useState(initialValues);
  const { control, handleSubmit, formState } = useForm<ReminderValues, unknown, Reminder[]>({
    resolver: zodResolver(reminderFormSchema(Date.now, existing)),
    defaultValues,
  });
  const [type, repeat, endDate] = useWatch({ control, name: ["type", "repeat", "endDate"] });
  const { failure, attempt } = useAttempt("The reminder could not be saved. Try again.");
  const leave = useLeaveGuard(formState.isDirty);

  const saveThen = (navigate: (saved: Reminder[]) => void): (() => Promise<void>) =>
    handleSubmit((rows) =>
      attempt(async () => {
        if (await saveReminders(rows)) leave(() => navigate(rows));
      }),
    );
  const save = saveThen(() => goBack("/reminders"));
  const addNextStep = saveThen(([step]) => router.replace({ pathname: "/reminders/new", params: { after: step?.id } }));

  // A phone's pickers take no focus, so the first problem is also named where the owner has just tapped.
  const { times, ...fieldErrors } = formState.errors;
  const firstProblem = [...Object.values(fieldErrors), times?.find?.(Boolean)?.time].find(Boolean)?.message;
  const footer = (
    <>
      {failure && <ErrorState message={failure} />}
      {Boolean(firstProblem) && <Text variant="caption" tone="danger">{`Not saved yet. ${firstProblem}.`}</Text>}
      <Button label="Save" busy={formState.isSubmitting} onPress={save} />
    </>
  );

  return (
    <Screen
      title={title}
      subtitle={pets.length === 1 ? `For ${pets[0]?.name}` : undefined}
      back="/reminders"
      footer={footer}
    >
      {note && <Banner tone="secondary" message={note} />}
      {existing?.enabled === false && (
        <Banner tone="secondary" message="This reminder is off. Switch it on in Reminders." />
      )}
      {pets.length > 1 && (
        <FormSelectField
          control={control}
          name="petId"
          label="Pet"
          options={pets.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <FormSegmentedControl control={control} name="type" label="Type" options={TYPES} />
      <FormTextField control={control} name="title" label="Title" placeholder={`Like “${EXAMPLES[type].title}”`} />
      <FormTextField
        control={control}
        name="dose"
        label={type === "appointment" ? "Details (optional)" : "Dose (optional)"}
        placeholder={`Like “${EXAMPLES[type].dose}”`}
        autoCapitalize="none"
        autoCorrect={false}
      />

      <ScheduleFields control={control} />

      <SchedulePreview control={control} />
      {type !== "appointment" && repeat !== "once" && endDate !== "" && (
        <Button
          label="Save and add next step"
          icon="trending-down"
          variant="outline"
          disabled={formState.isSubmitting}
          onPress={addNextStep}
        />
      )}
    </Screen>
  );
}
