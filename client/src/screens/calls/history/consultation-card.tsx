import type { Consultation } from "@senior-pet-care/core";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useUser } from "@/account";
import { askerName, describeLicence, talkTimeMs } from "@/calls/wording";
import { deviceTimeZone } from "@/platform/time-zone";
import { Badge, Button, Card, formatDateTime, formatDuration, IconDisc, Text } from "@/ui";
import { FoldedTranscript } from "../messages/transcript";
import { ComparedText, describeFollowUp, EarlierVersions } from "../note/note-text";
import { followUpTitle } from "./follow-up-title";

interface ConsultationCardProps {
  consultation: Consultation;
  /** Set in the list of all pets. */
  petLabel?: string;
  /** A deleted pet can have no reminder. */
  petExists: boolean;
}

function whyNoNote(consultation: Consultation): string {
  if (consultation.acceptedAt === null) return "None, as no vet took this request.";
  if (consultation.endReason === "not-connected") return "None, as the call did not connect.";
  if (consultation.endReason === "server-fault" || consultation.endReason === "vet-withdrawn") {
    return "None, as the call was cut short.";
  }
  return "Not written yet. You'll be told when it arrives.";
}

function FollowUp({ consultation, petExists }: ConsultationCardProps): ReactElement | null {
  const { petId, followUp, followUpOn, noteVersions } = consultation;
  const text = describeFollowUp(consultation);
  if (text === "") return null;
  const before = noteVersions.at(-1);
  const params = {
    petId,
    type: "appointment",
    title: followUpTitle(followUp ?? "Vet follow-up"),
    startDate: followUpOn ?? undefined,
  };
  return (
    <View className="gap-2 rounded-xl bg-raised p-3">
      <Text variant="eyebrow" tone="teal">
        Follow-up
      </Text>
      <ComparedText text={text} other={before && describeFollowUp(before)} />
      {petExists && (
        <Button
          label="Set a reminder"
          icon="alarm-outline"
          variant="outline"
          onPress={() => router.push({ pathname: "/reminders/new", params })}
        />
      )}
    </View>
  );
}

export function ConsultationCard({ consultation, petLabel, petExists }: ConsultationCardProps): ReactElement {
  const { mode, endReason, requestedAt, startedAt, vetName, reason, handBackReason } = consultation;
  const { vetNote, notedAt, noteVersions, referredAt } = consultation;
  const when = (instant: string): string => formatDateTime(instant, deviceTimeZone());
  const talkedMs = talkTimeMs(consultation);
  const length = talkedMs !== null ? formatDuration(talkedMs) : consultation.endedAt ? "Not connected" : "In progress";
  const asker = askerName(consultation, useUser()?.id);
  const licence = describeLicence(consultation);
  const before = noteVersions.at(-1);
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconDisc name={mode === "video" ? "videocam" : "call"} size={44} />
        <View className="flex-1">
          <Text variant="label" heading={2}>
            {when(startedAt ?? requestedAt)}
          </Text>
          <Text variant="caption">{[petLabel, vetName, length].filter(Boolean).join(" · ")}</Text>
          {licence !== null && <Text variant="caption">{licence}</Text>}
        </View>
      </View>
      {referredAt !== null && (
        <View className="rounded-xl border border-danger/30 bg-danger/[.12] p-3">
          <Text variant="label" tone="danger">
            The vet said: go to a clinic now
          </Text>
          <Text variant="caption">{when(referredAt)}</Text>
        </View>
      )}
      {endReason === "connection-lost" && <Badge label="Connection lost" tone="warning" />}
      {Boolean(reason) && (
        <Text variant="caption">
          {asker} asked: {reason}
        </Text>
      )}
      {!reason && asker !== "You" && <Text variant="caption">{asker} called.</Text>}
      {handBackReason !== null && <Text variant="caption">Handed back: {handBackReason}</Text>}
      <View className="gap-1 border-t border-line pt-3">
        <Text variant="eyebrow">Vet's note</Text>
        {before && notedAt !== null && <Badge label={`Corrected ${when(notedAt)}`} tone="warning" />}
        {vetNote === null ? (
          <Text tone="secondary">{whyNoNote(consultation)}</Text>
        ) : (
          <ComparedText text={vetNote} other={before?.vetNote} />
        )}
      </View>
      <FollowUp consultation={consultation} petExists={petExists} />
      <EarlierVersions consultation={consultation} />
      <FoldedTranscript consultation={consultation} role="owner" />
    </Card>
  );
}
