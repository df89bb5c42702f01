import type { Consultation } from "@senior-pet-care/core";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { talkTimeMs } from "@/calls/wording";
import { deviceTimeZone } from "@/platform/time-zone";
import { Badge, Button, Card, formatDateTime, formatDuration, IconDisc, Text } from "@/ui";
import { followUpTitle } from "./follow-up-title";

interface ConsultationCardProps {
  consultation: Consultation;
  /** Set in the list of all pets. */
  petLabel?: string;
  /** A deleted pet can have no reminder. */
  petExists: boolean;
}

export function ConsultationCard({ consultation, petLabel, petExists }: ConsultationCardProps): ReactElement {
  const { petId, mode, endReason, requestedAt, startedAt, vetName, reason, vetNote, followUp } = consultation;
  const talkedMs = talkTimeMs(consultation);
  const length = talkedMs !== null ? formatDuration(talkedMs) : consultation.endedAt ? "Not connected" : "In progress";
  const noNote =
    talkedMs === null ? "None, as the call did not connect." : "Not written yet. You'll be told when it arrives.";
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconDisc name={mode === "video" ? "videocam" : "call"} size={44} />
        <View className="flex-1">
          <Text variant="label" heading={2}>
            {formatDateTime(startedAt ?? requestedAt, deviceTimeZone())}
          </Text>
          <Text variant="caption">{[petLabel, vetName, length].filter(Boolean).join(" · ")}</Text>
        </View>
      </View>
      {endReason === "connection-lost" && <Badge label="Connection lost" tone="warning" />}
      {Boolean(reason) && <Text variant="caption">You asked: {reason}</Text>}
      <View className="gap-1 border-t border-line pt-3">
        <Text variant="eyebrow">Vet's note</Text>
        <Text selectable tone={vetNote ? "main" : "secondary"}>
          {vetNote ?? noNote}
        </Text>
      </View>
      {followUp ? (
        <View className="gap-2 rounded-xl bg-raised p-3">
          <Text variant="eyebrow" tone="teal">
            Follow-up
          </Text>
          <Text selectable>{followUp}</Text>
          {petExists && (
            <Button
              label="Set a reminder"
              icon="alarm-outline"
              variant="outline"
              onPress={() =>
                router.push({
                  pathname: "/reminders/new",
                  params: { petId, type: "appointment", title: followUpTitle(followUp) },
                })
              }
            />
          )}
        </View>
      ) : null}
    </Card>
  );
}
