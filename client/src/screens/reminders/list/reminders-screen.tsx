import { isRunning, stepOn, timedDoses, todayOf, type Pet, type Reminder } from "@senior-pet-care/core";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useHousehold, useNextDose, useNow } from "@/reminders";
import { SyncLine } from "@/screens/sync/sync-line";
import { usePetLabel, useReminders } from "@/store";
import { Button, Card, EmptyState, ErrorState, ListRow, LoadingState, Screen, Screenful } from "@/ui";
import { CareBanners } from "@/screens/account/carers/care-banners";
import { useLivingPets } from "@/screens/pets/shared/living-pets";
import { AlertProblemBanner } from "./alert-banners";
import { ReachNote, TestAlertCard } from "./alerts-card";
import { ClashBanner } from "./clash-banner";
import { JoinOffer } from "./join-offer";
import { ReminderRow } from "./reminder-row";
import { TravelPrompt } from "./travel-prompt";

const addReminder = (petId?: string): void =>
  router.push({ pathname: "/reminders/new", params: petId ? { petId } : {} });

function PetReminders({ pet, reminders }: { pet: Pet; reminders: Reminder[] }): ReactElement | null {
  const now = useNow();
  const labelOf = usePetLabel();
  const nextDose = useNextDose();
  const { data: household } = useHousehold();
  if (!nextDose || !household) return null;
  // Switching one off leaves it under the owner's thumb; only finished courses sink.
  const place = (reminder: Reminder): string => {
    const [first] = timedDoses(stepOn(reminder.regimen, todayOf(reminder, now)), reminder.times);
    return `${Number(!isRunning(reminder, now))} ${first?.time ?? "24:00"} ${reminder.title}`;
  };
  return (
    <Card flush eyebrow={labelOf(pet.id)}>
      {[...reminders]
        .sort((a, b) => place(a).localeCompare(place(b)))
        .map((reminder) => (
          <ReminderRow key={reminder.id} reminder={reminder} next={nextDose(reminder)} history={household} />
        ))}
      {reminders.length === 0 && (
        <ListRow icon="add" label={`Add one for ${pet.name}`} onPress={() => addReminder(pet.id)} />
      )}
    </Card>
  );
}

function ReminderList({ pets, reminders, only }: { pets: Pet[]; reminders: Reminder[]; only?: Pet }): ReactElement {
  if (pets.length === 0) {
    return (
      <EmptyState
        icon="paw-outline"
        title="Add a pet first"
        message="Each reminder belongs to one of your pets."
        action={{ label: "Add a pet", icon: "add", onPress: () => router.push("/pets/new") }}
      />
    );
  }
  if (reminders.length === 0) {
    return (
      <EmptyState
        icon="alarm-outline"
        title="No reminders yet"
        message="Get an alert for each medication, treatment and appointment, even without a connection."
        action={{ label: "Add your first reminder", icon: "add", onPress: () => addReminder(only?.id) }}
      />
    );
  }
  return (
    <>
      {reminders.map((reminder) => (
        <ClashBanner key={reminder.id} reminder={reminder} />
      ))}
      <JoinOffer />
      <Screenful count={3}>
        {(only ? [only] : pets).map((pet) => (
          <PetReminders key={pet.id} pet={pet} reminders={reminders.filter(({ petId }) => petId === pet.id)} />
        ))}
      </Screenful>
      {only && pets.length > 1 && (
        <Button label="Show all pets" variant="ghost" onPress={() => router.setParams({ petId: undefined })} />
      )}
    </>
  );
}

export function RemindersScreen(): ReactElement {
  const { petId } = useLocalSearchParams<{ petId?: string }>();
  const pets = useLivingPets();
  const reminders = useReminders();
  const only = pets.data?.find(({ id }) => id === petId);
  const add = <Button label="Add" accessibilityLabel="Add reminder" icon="add" onPress={() => addReminder(only?.id)} />;
  return (
    <Screen title="Reminders" subtitle={only && `For ${only.name}`} action={pets.data?.length ? add : undefined}>
      <SyncLine />
      <CareBanners />
      <AlertProblemBanner />
      <TravelPrompt canReopen />
      <ReachNote />
      {pets.data && reminders.data ? (
        <ReminderList pets={pets.data} reminders={reminders.data} only={only} />
      ) : pets.error || reminders.error ? (
        <ErrorState
          message="Your reminders could not be read."
          onRetry={() => Promise.all([pets.refetch(), reminders.refetch()])}
        />
      ) : (
        <LoadingState />
      )}
      <TestAlertCard />
    </Screen>
  );
}
