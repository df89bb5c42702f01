import type { Consultation } from "@senior-pet-care/core";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { CallRequest } from "@/calls/call-types";
import { useIsPractice } from "@/calls/hooks";
import { historyHref } from "@/calls/notes/history";
import type { CallStart } from "@/calls/use-call-start";
import { otherName, outcomeTitle, talkTimeMs } from "@/calls/wording";
import { Button, Card, formatDuration, goBack, IconDisc, Screen, Text } from "@/ui";
import { EmergencyAdvice } from "../call-shared/emergency-advice";
import { StartProblemBanner } from "../call-shared/start-problem";
import { NoteForm } from "../consult-note/note-form";
import { ReasonCard } from "../consult-note/reason-card";

function explain(consultation: Consultation): string {
  const { status, notedAt, startedAt } = consultation;
  const name = otherName(consultation, "owner");
  if (status === "expired") return "One tap puts you back in the queue.";
  if (status === "cancelled") return "No vet was connected.";
  if (status === "failed")
    return "You can ask again with one tap. If your signal is weak, move closer to your Wi-Fi first.";
  if (notedAt) return `${name} has written a note about the call.`;
  return startedAt
    ? `${name} will write a note. You'll be told when it arrives.`
    : "It ended before you were connected.";
}

interface OwnerOutcomeProps {
  consultation: Consultation;
  starter: CallStart;
  onAskAgain: (request: CallRequest) => void;
}

export function OwnerOutcome({ consultation, starter, onAskAgain }: OwnerOutcomeProps): ReactElement {
  const isPractice = useIsPractice();
  const { status, petId, petName, mode, reason, notedAt } = consultation;
  const talkedMs = talkTimeMs(consultation);
  const wentWell = status === "ended" && talkedMs !== null;
  const request = petId && petName ? { petId, mode, reason: reason ?? "" } : null;
  const urgesRetry = request && !wentWell && status !== "cancelled";
  const askAgain = request && (
    <Button
      label="Ask again"
      icon="refresh"
      variant={urgesRetry ? "teal" : "outline"}
      busy={starter.isStarting}
      onPress={() => onAskAgain(request)}
    />
  );
  const footer = (
    <>
      {notedAt && <Button label="Read the note" onPress={() => router.dismissTo(historyHref(consultation))} />}
      {askAgain}
      <Button label="Done" variant={urgesRetry || notedAt ? "outline" : "teal"} onPress={() => goBack()} />
    </>
  );

  return (
    <Screen title={isPractice ? "Practice call" : "Consultation"} subtitle={petName ?? undefined} footer={footer}>
      <StartProblemBanner
        problem={starter.problem}
        onVoice={request ? () => onAskAgain({ ...request, mode: "voice" }) : undefined}
      />
      <View className="grow items-center justify-center gap-3 py-2">
        <IconDisc
          name={
            wentWell
              ? "checkmark"
              : status === "expired"
                ? "hourglass-outline"
                : status === "failed"
                  ? "cloud-offline-outline"
                  : "close"
          }
          tone={wentWell ? "success" : urgesRetry ? "warning" : "secondary"}
          size={88}
        />
        <Text variant="headline" heading={2} className="text-center">
          {outcomeTitle(consultation)}
        </Text>
        {talkedMs !== null && (
          <Text variant="label" className="text-center">
            {formatDuration(talkedMs)} with {otherName(consultation, "owner")}
          </Text>
        )}
        <Text tone="secondary" className="text-center">
          {isPractice ? "That was only practice: nobody saw or heard you." : explain(consultation)}
        </Text>
      </View>
      {!wentWell && !isPractice && <EmergencyAdvice />}
      {Boolean(urgesRetry && reason) && (
        <Card eyebrow="Your reason">
          <Text>{reason}</Text>
        </Card>
      )}
    </Screen>
  );
}

/** A vet goes straight on to the note. */
export function VetOutcome({ consultation }: { consultation: Consultation }): ReactElement {
  const talkedMs = talkTimeMs(consultation);
  const subtitle = [consultation.petName, talkedMs !== null && formatDuration(talkedMs)].filter(Boolean).join(" · ");
  const toQueue = (): void => router.dismissTo("/queue");
  return (
    <Screen title={outcomeTitle(consultation)} subtitle={subtitle}>
      <ReasonCard reason={consultation.reason} />
      <NoteForm consultation={consultation} onSaved={toQueue} />
      <Button label={consultation.notedAt ? "Back to the queue" : "Write it later"} variant="ghost" onPress={toQueue} />
    </Screen>
  );
}
