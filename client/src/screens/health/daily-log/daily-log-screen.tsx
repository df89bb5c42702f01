import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { NotFetchedYet } from "@/screens/sync/not-fetched-yet";
import { useLogs, usePets, useToday } from "@/store";
import { useIsAwaitingFirstPull } from "@/sync";
import { EmptyState, ErrorState, LoadingState, Screen } from "@/ui";
import { LogEditor } from "./log-editor";

export function DailyLogScreen(): ReactElement {
  const { petId, date } = useLocalSearchParams<{ petId?: string; date?: string }>();
  // A log begun before midnight stays on its day.
  const [openedOn] = useState(useToday());
  const pets = usePets();
  const logs = useLogs({ from: openedOn, to: openedOn });
  const isAwaitingFirstPull = useIsAwaitingFirstPull();

  // The centre button names no pet, so it opens on the first whose log is still missing.
  const offered = pets.data?.filter(({ id, diedOn }) => diedOn === null || id === petId) ?? [];
  const pet = petId
    ? offered.find(({ id }) => id === petId)
    : (offered.find(({ id }) => !logs.data?.some((log) => log.petId === id)) ?? offered[0]);
  if (pet && logs.data) {
    return <LogEditor key={`${petId} ${date}`} pets={offered} start={{ petId: pet.id, date: date || openedOn }} />;
  }

  const retry = (): void => void Promise.all([pets.refetch(), logs.refetch()]);
  return (
    <Screen title="Daily Log" back>
      {pets.isError || logs.isError ? (
        <ErrorState message="Your pets could not be read from this device." onRetry={retry} />
      ) : pets.isPending || logs.isPending ? (
        <LoadingState />
      ) : isAwaitingFirstPull ? (
        <NotFetchedYet />
      ) : petId ? (
        <EmptyState
          icon="paw"
          title="This pet is not here"
          message="It may have been deleted on another device."
          action={{ label: "See your pets", onPress: () => router.dismissTo("/pets") }}
        />
      ) : (
        <EmptyState
          icon="paw"
          title="Add a pet to start logging"
          message="A day takes a few taps, and helps you notice changes early."
          action={{ label: "Add a pet", icon: "add", onPress: () => router.replace("/pets/new") }}
        />
      )}
    </Screen>
  );
}
