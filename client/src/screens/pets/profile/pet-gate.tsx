import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { NotFetchedYet } from "@/screens/sync/not-fetched-yet";
import { usePet, type HeldPet } from "@/store";
import { useIsAwaitingFirstPull } from "@/sync";
import { EmptyState, ErrorState, LoadingState, Screen } from "@/ui";

/** Shows the screen of the pet in the route, or why there is none. */
export function PetGate({ children }: { children: (pet: HeldPet) => ReactElement }): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const pet = usePet(id);
  const isAwaitingFirstPull = useIsAwaitingFirstPull();
  if (pet.data) return children(pet.data);
  return (
    <Screen title="Pet" back="/pets">
      {pet.isError ? (
        <ErrorState message="This pet could not be read from this device." onRetry={() => void pet.refetch()} />
      ) : pet.isPending || pet.isFetching ? (
        <LoadingState />
      ) : isAwaitingFirstPull ? (
        <NotFetchedYet />
      ) : (
        <EmptyState
          icon="paw"
          title="This pet is not here"
          message="It may have been deleted on another device."
          action={{ label: "See your pets", onPress: () => router.dismissTo("/pets") }}
        />
      )}
    </Screen>
  );
}
