import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { describeError } from "@/api";
import { consultationQuery } from "@/calls/notes/vet-queries";
import { OFFLINE, petNameOf } from "@/calls/wording";
import { deviceTimeZone } from "@/platform/time-zone";
import { Banner, ErrorState, formatDateTime, goBack, LoadingState, Screen, useLeave } from "@/ui";
import { AfterCall } from "./after-call";

export function ConsultNoteScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: consultation, error, isPaused, isPlaceholderData, refetch } = useQuery(consultationQuery(id));
  const leave = useLeave();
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
  const subtitle = `${petNameOf(consultation)} · ${formatDateTime(consultation.requestedAt, deviceTimeZone())}`;
  return (
    <Screen title="Consult note" subtitle={subtitle} back="/queue">
      {/* The copy from the list may be older than the note, so the form starts again from the fresh one. */}
      <AfterCall
        key={`${id} ${isPlaceholderData}`}
        consultation={consultation}
        onSaved={() => leave(() => goBack("/queue"))}
      />
    </Screen>
  );
}
