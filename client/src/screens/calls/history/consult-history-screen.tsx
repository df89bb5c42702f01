import { useQuery } from "@tanstack/react-query";
import { router, useFocusEffect, useLocalSearchParams } from "expo-router";
import { useCallback, useState, type ReactElement } from "react";
import { describeError } from "@/api";
import { historyRefresh, markNotesRead } from "@/calls/notes/follow-notes";
import { historyPreference, unreadNotesPreference } from "@/calls/notes/history";
import { OFFLINE } from "@/calls/wording";
import { currentStore, usePets, usePreference } from "@/store";
import { Banner, Button, EmptyState, ErrorState, LoadingState, Screen, Screenful, Text } from "@/ui";
import { ConsultationCard } from "./consultation-card";

const PAGE = 10;

/** One pet's past calls; without an id, every pet's, the deleted ones included. */
export function ConsultHistoryScreen(): ReactElement {
  const { id: petId } = useLocalSearchParams<{ id?: string }>();
  const [store] = useState(currentStore);
  const [history] = usePreference(historyPreference);
  const [unread] = usePreference(unreadNotesPreference);
  const refresh = useQuery(historyRefresh(store));
  const pets = usePets().data;
  const [shownCount, setShownCount] = useState(PAGE);

  useFocusEffect(
    useCallback(() => {
      const shown = unread.filter((note) => !petId || note.petId === petId).map(({ id }) => id);
      void markNotesRead(store, shown);
    }, [store, unread, petId]),
  );

  const nameOf = (id: string | null): string | undefined => pets?.find((pet) => pet.id === id)?.name;
  const labelOf = (id: string | null): string | undefined => nameOf(id) ?? (pets && "Deleted pet");
  const consultations = history?.filter((consultation) => !petId || consultation.petId === petId);
  const trouble = refresh.isPaused ? OFFLINE : refresh.error && describeError(refresh.error);

  return (
    <Screen
      title="Consult history"
      subtitle={petId ? labelOf(petId) : "All pets"}
      back={petId && nameOf(petId) ? `/pets/${petId}` : "/consult"}
      onRefresh={refresh.isPaused ? undefined : refresh.refetch}
    >
      {!consultations && !trouble && <LoadingState />}
      {!consultations && refresh.isPaused && (
        <Banner
          tone="warning"
          title={OFFLINE}
          message="History loads when you are back online, and is then kept here."
        />
      )}
      {!consultations && !refresh.isPaused && trouble && <ErrorState message={trouble} onRetry={refresh.refetch} />}
      {consultations && trouble && (
        <Text variant="caption" tone="warning">
          {refresh.isPaused ? `${OFFLINE}.` : trouble} This is the history kept on this device.
        </Text>
      )}
      {consultations?.length === 0 && (
        <EmptyState
          icon="document-text-outline"
          title="No consultations yet"
          message="After a call, the vet's note is kept here."
          action={{
            label: "Talk to a vet",
            onPress: () => router.dismissTo({ pathname: "/consult", params: { petId } }),
          }}
        />
      )}
      {consultations && (
        <Screenful count={4}>
          {consultations.slice(0, shownCount).map((consultation) => (
            <ConsultationCard
              key={consultation.id}
              consultation={consultation}
              petLabel={petId ? undefined : labelOf(consultation.petId)}
              petExists={nameOf(consultation.petId) !== undefined}
            />
          ))}
        </Screenful>
      )}
      {consultations && consultations.length > shownCount && (
        <Button label="Show earlier calls" variant="outline" onPress={() => setShownCount(shownCount + PAGE)} />
      )}
    </Screen>
  );
}
