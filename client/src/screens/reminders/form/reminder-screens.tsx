import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { newUuid } from "@/platform/ids";
import { useNow } from "@/reminders";
import { useToday } from "@/store";
import { EmptyState, ErrorState, LoadingState, Screen } from "@/ui";
import { useLivingPets } from "@/screens/pets/shared/living-pets";
import { ReminderGate } from "../list/reminder-gate";
import { newValues, valuesOf } from "./form-values";
import { ReminderForm } from "./reminder-form";

const NEW_TITLE = "New reminder";
const EDIT_TITLE = "Edit reminder";

/** Parameters fill in the fields of the same name. */
export function NewReminderScreen(): ReactElement {
  const params = useLocalSearchParams();
  const { deviceZone } = useNow();
  const today = useToday();
  const { data: pets, error, refetch } = useLivingPets();
  if (pets?.length) {
    const petId = (pets.length === 1 ? pets[0] : pets.find(({ id }) => id === params.petId))?.id ?? "";
    return (
      <ReminderForm
        title={NEW_TITLE}
        pets={pets}
        initialValues={() => newValues(params, { id: newUuid(), petId, today, deviceZone })}
      />
    );
  }
  return (
    <Screen title={NEW_TITLE} back="/reminders">
      {error && <ErrorState message="Your pets could not be read." onRetry={refetch} />}
      {!error && !pets && <LoadingState />}
      {pets && (
        <EmptyState
          icon="paw-outline"
          title="Add a pet first"
          message="Each reminder belongs to one of your pets."
          action={{ label: "Add a pet", icon: "add", onPress: () => router.replace("/pets/new") }}
        />
      )}
    </Screen>
  );
}

export function EditReminderScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { deviceZone } = useNow();
  return (
    <ReminderGate id={id} title={EDIT_TITLE}>
      {(reminder, pet) => (
        <ReminderForm
          key={id}
          title={EDIT_TITLE}
          pets={[pet]}
          existing={reminder}
          initialValues={() => valuesOf(reminder, deviceZone)}
        />
      )}
    </ReminderGate>
  );
}
