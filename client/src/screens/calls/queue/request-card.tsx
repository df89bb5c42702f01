import { formatAge, SPECIES_LABELS, type QueueEntry } from "@senior-pet-care/core";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { View } from "react-native";
import { describeError } from "@/api";
import { consultationsApi } from "@/calls/services";
import { Badge, Button, Card, formatTimer, Text } from "@/ui";
import { ClockText } from "../shared/clock-text";
import { UrgentSignList } from "../shared/urgent-sign-list";
import { SpeciesDisc } from "@/screens/pets/shared/species-disc";

interface RequestCardProps {
  entry: QueueEntry;
  isAccepting: boolean;
  disabled: boolean;
  onAccept: () => void;
}

export function RequestCard({ entry, isAccepting, disabled, onAccept }: RequestCardProps): ReactElement {
  const { id, petName, species, age, reason, mode, requestedAt, urgentSigns, needsText, afterHandBack } = entry;
  const pass = useMutation({ mutationFn: () => consultationsApi.pass(id) });
  const icon = mode === "video" ? "videocam" : "call";
  return (
    <View role="listitem">
      <Card>
        <UrgentSignList signs={urgentSigns} />
        <View className="flex-row flex-wrap items-start gap-x-3 gap-y-2">
          <SpeciesDisc species={species} size={44} />
          <View className="shrink grow basis-24">
            <Text variant="title" heading={3}>
              {petName}
            </Text>
            <Text variant="caption">
              {SPECIES_LABELS[species]} · {formatAge(age)}
            </Text>
          </View>
          <Badge label={mode} icon={icon} tone="teal" />
        </View>
        {(needsText || afterHandBack) && (
          <View className="flex-row flex-wrap gap-2">
            {needsText && <Badge label="Needs text" icon="chatbubble-ellipses" tone="indigo" />}
            {afterHandBack && <Badge label="Handed back" icon="swap-horizontal" tone="warning" />}
          </View>
        )}
        <Text tone={reason ? "main" : "secondary"}>{reason || "No reason given"}</Text>
        {pass.isError && (
          <Text role="alert" tone="danger">
            Not passed. {describeError(pass.error)}
          </Text>
        )}
        <View className="flex-row flex-wrap items-center gap-2">
          <ClockText
            variant="label"
            tone="warning"
            className="grow"
            say={(nowMs) => `Waiting ${formatTimer(nowMs - Date.parse(requestedAt))}`}
          />
          <View className="grow flex-row flex-wrap gap-2">
            <Button
              label="Pass"
              accessibilityLabel={`Pass on ${petName}`}
              variant="outline"
              busy={pass.isPending}
              disabled={isAccepting}
              onPress={pass.mutate}
            />
            <Button
              label="Accept"
              accessibilityLabel={`Accept ${petName}`}
              icon={icon}
              busy={isAccepting}
              disabled={disabled}
              onPress={onAccept}
              className="grow"
            />
          </View>
        </View>
      </Card>
    </View>
  );
}
