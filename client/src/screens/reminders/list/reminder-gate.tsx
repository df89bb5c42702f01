import type { Pet, Reminder } from "@senior-pet-care/core";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { usePets, useReminders } from "@/store";
import { EmptyState, ErrorState, LoadingState, Screen } from "@/ui";

interface ReminderGateProps {
  id: string;
  /** The screen's title until the reminder is read. */
  title: string;
  children(reminder: Reminder, pet: Pet): ReactElement;
}

/** Shows one reminder's screen once it is read, or why it cannot be. */
export function ReminderGate({ id, title, children }: ReminderGateProps): ReactElement {
  const pets = usePets();
  const reminders = useReminders();
  const reminder = reminders.data?.find((each) => each.id === id);
  const pet = pets.data?.find((each) => each.id === reminder?.petId);
  if (reminder && pet) return children(reminder, pet);
  const retry = (): Promise<unknown> => Promise.all([pets.refetch(), reminders.refetch()]);
  return (
    <Screen title={title} back="/reminders">
      {pets.error || reminders.error ? (
        <ErrorState message="Your reminders could not be read." onRetry={retry} />
      ) : pets.data && reminders.data ? (
        <EmptyState
          icon="alarm-outline"
          title="This reminder has been deleted"
          action={{ label: "See your reminders", onPress: () => router.dismissTo("/reminders") }}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
