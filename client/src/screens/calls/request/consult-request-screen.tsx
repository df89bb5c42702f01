import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { EmptyState, ErrorState, LoadingState, Screen } from "@/ui";
import { ClinicAdvice } from "../shared/clinic-advice";
import { useLivingPets } from "@/screens/pets/shared/living-pets";
import { HistoryButton } from "./history-button";
import { RequestForm } from "./request-form";

export function ConsultRequestScreen(): ReactElement {
  const { petId } = useLocalSearchParams<{ petId?: string }>();
  const pets = useLivingPets();
  const suggested = pets.data?.find(({ id }) => id === petId) ?? pets.data?.[0];
  if (pets.data && suggested) return <RequestForm pets={pets.data} suggested={suggested} />;
  return (
    <Screen title="Talk to a vet" action={<HistoryButton />}>
      {pets.isPending && <LoadingState />}
      {pets.isError && <ErrorState message="Your pets could not be read." onRetry={pets.refetch} />}
      {pets.isSuccess && (
        <EmptyState
          icon="paw-outline"
          title="Add your pet first"
          message="A name and a species are enough to call a vet."
          action={{ label: "Add a pet", icon: "add", onPress: () => router.push("/pets/new") }}
        />
      )}
      <ClinicAdvice offerToSave />
    </Screen>
  );
}
