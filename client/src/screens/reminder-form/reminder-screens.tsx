import { describeRule, type Pet, type Reminder } from "@senior-pet-care/core";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { newUuid } from "@/platform/ids";
import { useNow } from "@/reminders";
import { usePets, useReminders, useToday } from "@/store";
import { EmptyState, ErrorState, LoadingState, Screen } from "@/ui";
import { newValues, nextStepValues, valuesOf } from "./form-values";
import { ReminderForm } from "./reminder-form";

interface LoadedProps {
  title: string;
  children(pets: Pet[], reminders: Reminder[]): ReactElement;
}

function Loaded({ title, children }: LoadedProps): ReactElement {
  const pets = usePets();
  const reminders = useReminders();
  if (pets.data && reminders.data) return children(pets.data, reminders.data);
  const retry = (): Promise<unknown> => Promise.all([pets.refetch(), reminders.refetch()]);
  return (
    <Screen title={title} back="/reminders">
      {pets.error || reminders.error ? (
        <ErrorState message="Your reminders could not be read." onRetry={retry} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

/** `after` names the step of a taper that this one follows. Other parameters fill in the fields of the same name. */
export function NewReminderScreen(): ReactElement {
  const link = useLocalSearchParams();
  const { nowMs, deviceZone } = useNow();
  const today = useToday();
  const title = link.after ? "Next step" : "New reminder";

  function form(pets: Pet[], reminders: Reminder[]): ReactElement {
    if (pets.length === 0) {
      return (
        <Screen title={title} back="/reminders">
          <EmptyState
            icon="paw-outline"
            title="Add a pet first"
            message="Each reminder belongs to one of your pets."
            action={{ label: "Add a pet", icon: "add", onPress: () => router.replace("/pets/new") }}
          />
        </Screen>
      );
    }
    const pet = pets.length === 1 ? pets[0] : pets.find(({ id }) => id === link.petId);
    const start = { petId: pet?.id ?? "", today, deviceZone, newId: newUuid };
    const step = reminders.find(({ id }) => id === link.after);
    if (!step) return <ReminderForm key="new" title={title} pets={pets} initialValues={() => newValues(link, start)} />;
    return (
      <ReminderForm
        key={step.id}
        title={title}
        pets={pets.filter(({ id }) => id === step.petId)}
        initialValues={() => nextStepValues(step, reminders, start)}
        note={`The step before: ${step.dose ?? step.title}. ${describeRule(step, nowMs, deviceZone)}.`}
      />
    );
  }
  return <Loaded title={title}>{form}</Loaded>;
}

const EDIT_TITLE = "Edit reminder";

function Editor({ pets, reminder }: { pets: Pet[]; reminder: Reminder | undefined }): ReactElement {
  const { deviceZone } = useNow();
  if (!reminder) {
    return (
      <Screen title={EDIT_TITLE} back="/reminders">
        <EmptyState
          icon="alarm-outline"
          title="This reminder has been deleted"
          action={{ label: "See your reminders", onPress: () => router.dismissTo("/reminders") }}
        />
      </Screen>
    );
  }
  return (
    <ReminderForm
      key={reminder.id}
      title={EDIT_TITLE}
      pets={pets.filter(({ id }) => id === reminder.petId)}
      existing={reminder}
      initialValues={() => valuesOf(reminder, deviceZone)}
    />
  );
}

export function EditReminderScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded title={EDIT_TITLE}>
      {(pets, reminders) => <Editor pets={pets} reminder={reminders.find((reminder) => reminder.id === id)} />}
    </Loaded>
  );
}
