import type { Consultation, EndReason } from "@senior-pet-care/core";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import type { CallRequest } from "@/calls/call-types";
import { useIsPractice } from "@/calls/hooks";
import { sendWithNextRequest } from "@/calls/messages/follow-messages";
import { useUnsent } from "@/calls/messages/hooks";
import { historyHref } from "@/calls/notes/history";
import type { CallStart } from "@/calls/use-call-start";
import { otherName, outcomeTitle, talkTimeMs, wasCutShort } from "@/calls/wording";
import { Button, Card, CheckboxRow, formatDuration, goBack, IconDisc, Screen, Text, type IconName } from "@/ui";
import { ClinicAdvice } from "../shared/clinic-advice";
import { StartProblemBanner } from "../shared/start-problem";
import { Transcript, useHasMessages } from "../messages/transcript";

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
  const { id, endReason, petId, petName, mode, reason, urgentSigns, needsText, notedAt, handBackReason } = consultation;
  const talkedMs = talkTimeMs(consultation);
  const { icon, advice } = OUTCOMES[endReason ?? "hung-up"];
  const wentWell = endReason === "hung-up";
  const isUrgent = consultation.referredAt !== null || (urgentSigns.length > 0 && !wentWell);
  const request = petId && petName ? { petId, mode, reason: reason ?? "", urgentSigns, needsText } : null;
  const urgesRetry = request && wasCutShort(consultation);
  const hasMessages = useHasMessages(consultation);
  const unsent = useUnsent(id);
  const [carryChoice, setCarryChoice] = useState<boolean>();
  const carries = hasMessages && (carryChoice ?? wasCutShort(consultation));

  function ask(again: CallRequest): void {
    sendWithNextRequest(carries ? unsent : []);
    onAskAgain({ ...again, carryOverFrom: carries ? id : undefined });
  }

  const askAgain = request && (
    <>
      {hasMessages && (
        <CheckboxRow label="Show the next vet these messages and photos" value={carries} onChange={setCarryChoice} />
      )}
      <Button
        label="Ask again"
        icon="refresh"
        variant={urgesRetry ? "teal" : "outline"}
        busy={starter.isStarting}
        onPress={() => ask(request)}
      />
    </>
  );
  const readNote = notedAt && (
    <Button
      label="Read the note"
      variant={urgesRetry ? "outline" : "teal"}
      onPress={() => router.dismissTo(historyHref(consultation))}
    />
  );
  // The footer has room for one action beside Done. The other scrolls with the page.
  const [likely, other] = urgesRetry ? [askAgain, readNote] : [readNote, askAgain];
  const footer = (
    <>
      {likely}
      <Button label="Done" variant={likely ? "outline" : "teal"} onPress={() => goBack()} />
    </>
  );

  return (
    <Screen title={isPractice ? "Practice call" : "Consultation"} subtitle={petName ?? undefined} footer={footer}>
      <StartProblemBanner
        problem={starter.problem}
        onVoice={request ? () => ask({ ...request, mode: "voice" }) : undefined}
      />
      {isUrgent && <ClinicAdvice petId={petId} isUrgent />}
      <View className="grow items-center justify-center gap-3 py-2">
        {!isUrgent && (
          <IconDisc name={icon} tone={wentWell ? "success" : urgesRetry ? "warning" : "secondary"} size={88} />
        )}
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
      {handBackReason !== null && (
        <Card eyebrow="The vet's reason">
          <Text>{handBackReason}</Text>
        </Card>
      )}
      {!isUrgent && !wentWell && !isPractice && <ClinicAdvice petId={petId} />}
      {other}
      <Transcript consultation={consultation} role="owner" />
      {Boolean(urgesRetry && reason) && (
        <Card eyebrow="Your reason">
          <Text>{reason}</Text>
        </Card>
      )}
    </Screen>
  );
}
