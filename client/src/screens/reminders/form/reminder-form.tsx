import { zodResolver } from "@hookform/resolvers/zod";
import {
  ENTRY_LABELS,
  isMedicine,
  MAX_STEPS,
  READING_TYPES,
  REMINDER_TYPES,
  type Pet,
  type Reminder,
} from "@senior-pet-care/core";
import { useState, type ReactElement } from "react";
import { useFieldArray, useForm, useWatch } from "react-hook-form";
import { currentNow } from "@/reminders/use-now";
import {
  Banner,
  Button,
  Card,
  ErrorState,
  FormSelectField,
  FormTextField,
  goBack,
  IconButton,
  Screen,
  SegmentedControl,
  Text,
  useAttempt,
  useLeaveGuard,
} from "@/ui";
import { REMINDER_TYPE_LOOKS } from "../list/reminder-types";
import { AlertFields } from "./alert-fields";
import { reminderFormSchema, type Checked } from "./form-schema";
import { nextStepValues, usualRepeatOf, type ReminderValues } from "./form-values";
import { saveReminder } from "./save-reminder";
import { SchedulePreview } from "./schedule-preview";
import { StepFields } from "./step-fields";
import { TimeFields } from "./time-fields";

interface ReminderFormProps {
  title: string;
  /** The pets that the reminder may be for. */
  pets: Pet[];
  initialValues(): ReminderValues;
  existing?: Reminder;
}

const TYPES = REMINDER_TYPES.map((value) => ({ value, label: REMINDER_TYPE_LOOKS[value].label }));
const EXAMPLES = { medication: "Insulin", treatment: "Fluids", appointment: "Blood test", reading: "Evening check" };
const READINGS = READING_TYPES.map((value) => ({ value, label: ENTRY_LABELS[value] }));

function firstMessage(errors: unknown): string | undefined {
  if (typeof errors !== "object" || errors === null) return undefined;
  if ("message" in errors && typeof errors.message === "string") return errors.message;
  return Object.values(errors).map(firstMessage).find(Boolean);
}

export function ReminderForm({ title, pets, initialValues, existing }: ReminderFormProps): ReactElement {
  // Only what differs from this is saved, so an edit that arrives while the form is open is not undone.
  const [opened] = useState(existing ?? null);
  const [defaultValues] = useState(initialValues);
  const { control, handleSubmit, formState, setValue, getValues } = useForm<ReminderValues, unknown, Checked>({
    resolver: zodResolver(reminderFormSchema(currentNow, opened)),
    defaultValues,
  });
  const { fields: stepFields, append, remove } = useFieldArray({ control, name: "steps" });
  const [type, steps] = useWatch({ control, name: ["type", "steps"] });
  const { failure, attempt } = useAttempt("The reminder could not be saved. Try again.");
  const leave = useLeaveGuard(formState.isDirty);
  const hasAlerts = steps.some(({ repeat }) => repeat !== "asNeeded");
  const canAddStep = isMedicine({ type }) && steps.at(-1)?.repeat !== "once" && steps.length < MAX_STEPS;

  function changeType(next: Reminder["type"]): void {
    const isRepeatUnchosen = !opened && steps.length === 1 && steps[0]?.repeat === usualRepeatOf(type);
    if (isRepeatUnchosen) setValue("steps.0.repeat", usualRepeatOf(next));
    setValue("type", next, { shouldDirty: true });
  }

  const save = handleSubmit((checked) =>
    attempt(async () => {
      if (await saveReminder(checked, opened)) leave(() => goBack("/reminders"));
    }),
  );

  // A phone's pickers take no focus, so the first problem is also named where the owner has just tapped.
  const firstProblem = firstMessage(formState.errors);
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
      {existing &&
        existing.updatedAt !== opened?.updatedAt &&
        !formState.isSubmitting &&
        !formState.isSubmitSuccessful && (
          <Banner
            tone="warning"
            message="This reminder has just been changed elsewhere. Only what you change here is saved."
          />
        )}
      {opened && <Text variant="caption">A change acts from now on. Earlier doses stay as they were.</Text>}
      {pets.length > 1 && (
        <FormSelectField
          control={control}
          name="petId"
          label="Pet"
          options={pets.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <SegmentedControl label="Type" options={TYPES} inPairs value={type} onChange={changeType} />
      {type === "reading" && <FormSelectField control={control} name="asksFor" label="Ask for" options={READINGS} />}
      <FormTextField control={control} name="title" label="Title" placeholder={`Like “${EXAMPLES[type]}”`} />
      {hasAlerts && <TimeFields control={control} />}

      {stepFields.map(({ id }, index) => (
        <Card
          key={id}
          eyebrow={stepFields.length > 1 ? `Step ${index + 1}` : undefined}
          aside={
            index > 0 && (
              <IconButton
                icon="trash-outline"
                tone="muted"
                label={`Remove step ${index + 1}`}
                onPress={() => remove(index)}
                className="-m-3"
              />
            )
          }
        >
          <StepFields control={control} index={index} />
        </Card>
      ))}
      {canAddStep && (
        <Button
          label="Add next step"
          icon="trending-down"
          variant="outline"
          onPress={() => append(nextStepValues(getValues("steps")), { shouldFocus: false })}
        />
      )}

      <FormTextField
        control={control}
        name="instructions"
        label="Instructions (optional)"
        placeholder="Like “With food”"
        multiline
        numberOfLines={2}
      />
      {hasAlerts && <AlertFields control={control} />}
      {hasAlerts && <SchedulePreview control={control} opened={opened} />}
    </Screen>
  );
}
