import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { describeError } from "@/api";
import { noteDraftsPreference, type NoteDraft } from "@/calls/notes/drafts";
import { callsQuery, consultationQuery } from "@/calls/notes/vet-queries";
import { petNameOf } from "@/calls/wording";
import { usePreference } from "@/store";
import { Badge, Card, ErrorState, ListRow } from "@/ui";
import { whenRequested } from "./past-calls";

const PREVIEW_LENGTH = 60;

function NoteRow({ id, label, hint }: { id: string; label: string; hint: string }): ReactElement {
  return <ListRow icon="create-outline" label={label} hint={hint} onPress={() => router.push(`/notes/${id}`)} />;
}

/** It is listed from the device, so it shows offline too. Reading its call also drops it if the owner has left. */
function DraftRow({ id, draft }: { id: string; draft: NoteDraft }): ReactElement {
  const { data: call } = useQuery(consultationQuery(id));
  if (!call) return <NoteRow id={id} label="Draft" hint={[...draft.vetNote].slice(0, PREVIEW_LENGTH).join("")} />;
  const kind = call.notedAt ? "Correction not sent" : "Draft";
  return <NoteRow id={id} label={petNameOf(call)} hint={`${whenRequested(call)} · ${kind}`} />;
}

/** Every draft that was not sent, and every finished call that has no note. */
export function UnwrittenNotes(): ReactElement | null {
  const { data, error, refetch } = useQuery(callsQuery({ unwritten: true }));
  const [drafts] = usePreference(noteDraftsPreference);
  const unstarted = data?.filter(({ id, ownerId }) => ownerId !== null && !drafts[id]) ?? [];
  const count = unstarted.length + Object.keys(drafts).length;
  return (
    <>
      {count > 0 && (
        <Card flush eyebrow="Notes to write" aside={<Badge label={String(count)} tone="warning" />}>
          {Object.entries(drafts).map(([id, draft]) => (
            <DraftRow key={id} id={id} draft={draft} />
          ))}
          {unstarted.map((call) => (
            <NoteRow key={call.id} id={call.id} label={petNameOf(call)} hint={whenRequested(call)} />
          ))}
        </Card>
      )}
      {error && !data && (
        <ErrorState title="Notes to write could not be listed" message={describeError(error)} onRetry={refetch} />
      )}
    </>
  );
}
