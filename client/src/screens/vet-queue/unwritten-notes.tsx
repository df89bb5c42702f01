import { isOpen } from "@senior-pet-care/core";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { describeError } from "@/api";
import { useLobby, useLobbyView } from "@/calls/hooks";
import { noteDraftsPreference } from "@/calls/notes/drafts";
import { unwrittenNotesQuery } from "@/calls/notes/vet-queries";
import { deviceTimeZone } from "@/platform/time-zone";
import { usePreference } from "@/store";
import { Badge, Card, ErrorState, formatDateTime, ListRow } from "@/ui";

export function UnwrittenNotes(): ReactElement | null {
  const lobby = useLobby();
  // Calls may have ended while the server was out of reach, so the list is read again on each return.
  const enabled = useLobbyView(({ connected }) => connected);
  const { data, error, refetch } = useQuery({ ...unwrittenNotesQuery, enabled });
  const [drafts] = usePreference(noteDraftsPreference);
  useEffect(() => lobby?.onConsultation(({ status }) => !isOpen(status) && void refetch()), [lobby, refetch]);

  if (error && !data) {
    return <ErrorState title="Notes to write could not be listed" message={describeError(error)} onRetry={refetch} />;
  }
  if (!data?.length) return null;
  return (
    <Card flush eyebrow="Notes to write" aside={<Badge label={String(data.length)} tone="warning" />}>
      {data.map(({ id, petName, requestedAt }) => (
        <ListRow
          key={id}
          icon="create-outline"
          label={petName ?? "Deleted pet"}
          hint={formatDateTime(requestedAt, deviceTimeZone()) + (drafts[id] ? " · Draft" : "")}
          onPress={() => router.push(`/notes/${id}`)}
        />
      ))}
    </Card>
  );
}
