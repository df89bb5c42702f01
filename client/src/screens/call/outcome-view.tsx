import type { Consultation, EndReason } from "@senior-pet-care/core";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { CallRequest } from "@/calls/call-types";
import { useIsPractice } from "@/calls/hooks";
import { historyHref } from "@/calls/notes/history";
import type { CallStart } from "@/calls/use-call-start";
import { otherName, outcomeTitle, talkTimeMs, wasCutShort } from "@/calls/wording";
import { Button, Card, formatDuration, goBack, IconDisc, Screen, Text, type IconName } from "@/ui";
import { EmergencyAdvice } from "../call-shared/emergency-advice";
import { StartProblemBanner } from "../call-shared/start-problem";
import { NoteForm } from "../consult-note/note-form";
import { ReasonCard } from "../consult-note/reason-card";

const ASK_AGAIN = "One tap puts you back in the queue.";
const CHECK_SIGNAL = "You can ask again with one tap. If your signal is weak, move closer to your Wi-Fi first.";

/** Without advice, the screen speaks of the vet's note. */
const OUTCOMES: Record<EndReason, { icon: IconName; advice?: string }> = {
  "hung-up": { icon: "checkmark" },
  cancelled: { icon: "close", advice: "No vet was connected." },
  unanswered: { icon: "hourglass-outline", advice: ASK_AGAIN },
  "connection-lost": { icon: "cloud-offline-outline", advice: CHECK_SIGNAL },
  "not-connected": { icon: "cloud-offline-outline", advice: CHECK_SIGNAL },
  "handed-back": { icon: "swap-horizontal", advice: "Ask again, and you go to the front of the queue." },
  "vet-withdrawn": { icon: "close", advice: ASK_AGAIN },
  "server-fault": { icon: "cloud-offline-outline", advice: ASK_AGAIN },
};

function aboutNote(consultation: Consultation): string {
  const name = otherName(consultation, "owner");
  return consultation.notedAt
    ? `${name} has written a note about the call.`
    : `${name} will write a note. You'll be told when it arrives.`;
}

interface OwnerOutcomeProps {
  consultation: Consultation;
  starter: CallStart;
  onAskAgain: (request: CallRequest) => void;
}

export function OwnerOutcome({ consultation, starter, onAskAgain }: OwnerOutcomeProps): ReactElement {
  const isPractice = useIsPractice();
  const { endReason, petId, petName, mode, reason, notedAt } = consultation;
  const talkedMs = talkTimeMs(consultation);
  const { icon, advice } = OUTCOMES[endReason ?? "hung-up"];
  const wentWell = endReason === "hung-up";
  const request = petId && petName ? { petId, mode, reason: reason ?? "" } : null;
  const urgesRetry = request && wasCutShort(consultation);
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
        <IconDisc name={icon} tone={wentWell ? "success" : urgesRetry ? "warning" : "secondary"} size={88} />
        <Text variant="headline" heading={2} className="text-center">
          {outcomeTitle(consultation)}
        </Text>
        {talkedMs !== null && (
          <Text variant="label" className="text-center">
            {formatDuration(talkedMs)} with {otherName(consultation, "owner")}
          </Text>
        )}
        <Text tone="secondary" className="text-center">
          {isPractice ? "That was only practice: nobody saw or heard you." : (advice ?? aboutNote(consultation))}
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
