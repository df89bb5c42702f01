import type { Consultation } from "@senior-pet-care/core";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useLobbyView } from "@/calls/hooks";
import { consultationQuery } from "@/calls/notes/vet-queries";
import { describeWaiting, outcomeTitle, talkTimeMs } from "@/calls/wording";
import { Button, formatDuration, Screen, useAnnouncement, useLeave } from "@/ui";
import { AfterCall } from "./after-call";

/** A vet goes straight on to the note. The draft is kept, so a request that comes meanwhile can be taken at once. */
export function VetOutcome({ consultation: ended }: { consultation: Consultation }): ReactElement {
  // The owner may delete their account while this device is out of reach, and only a fresh read shows that.
  const { data: read } = useQuery(consultationQuery(ended.id));
  const consultation = read?.ownerId === null ? read : ended;
  const waiting = useLobbyView(({ queue }) => describeWaiting(queue));
  const leave = useLeave();
  useAnnouncement(waiting ?? undefined);

  const talkedMs = talkTimeMs(consultation);
  const subtitle = [consultation.petName, talkedMs !== null && formatDuration(talkedMs)].filter(Boolean).join(" · ");
  const title = consultation.endReason === "handed-back" ? "Call handed back" : outcomeTitle(consultation);
  const isDone = consultation.notedAt !== null || consultation.ownerId === null;
  const toQueue = (): void => router.dismissTo("/queue");
  const footer = waiting && <Button label={`${waiting}: view`} icon="people" variant="warm" onPress={toQueue} />;
  return (
    <Screen title={title} subtitle={subtitle} back="/queue" footer={footer}>
      <AfterCall consultation={consultation} onSaved={() => leave(toQueue)}>
        <Button label={isDone ? "Back to the queue" : "Write it later"} variant="ghost" onPress={toQueue} />
      </AfterCall>
    </Screen>
  );
}
