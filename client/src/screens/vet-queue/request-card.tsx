import { formatAge, SPECIES_LABELS, type QueueEntry } from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Badge, Button, Card, formatTimer, Text } from "@/ui";
import { ClockText } from "../call-shared/clock-text";
import { SpeciesDisc } from "../pet-shared/species-disc";

interface RequestCardProps {
  entry: QueueEntry;
  isAccepting: boolean;
  disabled: boolean;
  onAccept: () => void;
}

export function RequestCard({ entry, isAccepting, disabled, onAccept }: RequestCardProps): ReactElement {
  const { petName, species, ageYears, reason, mode, requestedAt } = entry;
  const age =
    ageYears === null
      ? null
      : { years: Math.floor(ageYears), months: Math.round((ageYears % 1) * 12), estimated: false };
  const icon = mode === "video" ? "videocam" : "call";
  return (
    <View role="listitem">
      <Card>
        <View className="flex-row flex-wrap items-start gap-x-3 gap-y-2">
          <SpeciesDisc species={species} size={44} />
          <View className="shrink grow">
            <Text variant="title" heading={3}>
              {petName}
            </Text>
            <Text variant="caption">
              {SPECIES_LABELS[species]} · {formatAge(age)}
            </Text>
          </View>
          <Badge label={mode} icon={icon} tone="teal" />
        </View>
        <Text tone={reason ? "main" : "secondary"}>{reason || "No reason given"}</Text>
        <View className="flex-row flex-wrap items-center justify-between gap-3">
          <ClockText
            variant="label"
            tone="warning"
            say={(nowMs) => `Waiting ${formatTimer(nowMs - Date.parse(requestedAt))}`}
          />
          <Button
            label="Accept"
            accessibilityLabel={`Accept ${petName}`}
            icon={icon}
            busy={isAccepting}
            disabled={disabled}
            onPress={onAccept}
            className="min-w-36"
          />
        </View>
      </Card>
    </View>
  );
}
