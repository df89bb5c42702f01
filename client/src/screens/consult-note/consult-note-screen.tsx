import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { describeError } from "@/api";
import { consultationQuery } from "@/calls/notes/vet-queries";
import { OFFLINE } from "@/calls/wording";
import { deviceTimeZone } from "@/platform/time-zone";
import { Banner, ErrorState, formatDateTime, goBack, LoadingState, Screen } from "@/ui";
import { NoteForm } from "./note-form";
import { ReasonCard } from "./reason-card";

export function ConsultNoteScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: consultation, error, isPaused, refetch } = useQuery(consultationQuery(id));
  if (!consultation) {
    return (
      <Screen title="Consult note" back="/queue">
        {isPaused && (
          <Banner tone="warning" title={OFFLINE} message="Your draft is safe. It opens when you are back." />
        )}
        {!isPaused && (error ? <ErrorState message={describeError(error)} onRetry={refetch} /> : <LoadingState />)}
      </Screen>
    );
  }
  const { petName, requestedAt, reason } = consultation;
  const subtitle = `${petName ?? "Deleted pet"} · ${formatDateTime(requestedAt, deviceTimeZone())}`;
  return (
    <Screen title="Consult note" subtitle={subtitle} back="/queue">
      <ReasonCard reason={reason} />
      <NoteForm key={id} consultation={consultation} onSaved={() => goBack("/queue")} />
    </Screen>
  );
}
