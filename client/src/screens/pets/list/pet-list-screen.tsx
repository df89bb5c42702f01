import { router } from "expo-router";
import type { ReactElement } from "react";
import { NotFetchedYet } from "@/screens/sync/not-fetched-yet";
import { RefusedChanges } from "@/screens/sync/refused-changes";
import { SyncLine } from "@/screens/sync/sync-line";
import { TodayCard } from "@/screens/reminders/today/today-card";
import { useLogs, usePets, useToday } from "@/store";
import { useIsAwaitingFirstPull } from "@/sync";
import { Button, EmptyState, ErrorState, LoadingState, Screen } from "@/ui";
import { CareBanners } from "@/screens/account/carers/care-banners";
import { InvitationBanners } from "@/screens/account/carers/invitation-banners";
import { useWarnings } from "../shared/health-hooks";
import { PetCard } from "./pet-card";

function addPet(): void {
  router.push("/pets/new");
}

function PetCards(): ReactElement {
  const today = useToday();
  const pets = usePets();
  const logs = useLogs({ from: today, to: today });
  const warnings = useWarnings().data;
  const isAwaitingFirstPull = useIsAwaitingFirstPull();

  if (pets.isError || logs.isError) {
    const retry = (): void => void Promise.all([pets.refetch(), logs.refetch()]);
    return <ErrorState message="Your pets could not be read from this device." onRetry={retry} />;
  }
  if (!pets.data || !logs.data) return <LoadingState label="Loading your pets…" />;
  if (pets.data.length === 0 && isAwaitingFirstPull) return <NotFetchedYet />;
  if (pets.data.length === 0) {
    return (
      <EmptyState
        icon="paw"
        title="Add your first pet"
        message="Then log their days, set medication reminders and call a vet when you are worried."
        action={{ label: "Add", icon: "add", onPress: addPet }}
      />
    );
  }
  const loggedPetIds = new Set(logs.data.map((log) => log.petId));
  const livingFirst = [...pets.data].sort((a, b) => Number(a.diedOn !== null) - Number(b.diedOn !== null));
  return (
    <>
      <TodayCard />
      {livingFirst.map((pet) => (
        <PetCard
          key={pet.id}
          pet={pet}
          today={today}
          isLogged={loggedPetIds.has(pet.id)}
          warnings={warnings?.[pet.id]}
        />
      ))}
    </>
  );
}

export function PetListScreen(): ReactElement {
  const hasOwnButton = usePets().data?.length === 0;
  const isAwaitingFirstPull = useIsAwaitingFirstPull();
  return (
    <Screen title="Pets">
      <SyncLine />
      <RefusedChanges />
      <InvitationBanners most={1} />
      <CareBanners />
      <PetCards />
      {(!hasOwnButton || isAwaitingFirstPull) && (
        <Button label="Add pet" icon="add" variant="outline" onPress={addPet} />
      )}
    </Screen>
  );
}
