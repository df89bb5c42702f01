import type { Consultation } from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import type { CallSession } from "@/calls/call-types";
import { useCall, useIsPractice, useLobbyView } from "@/calls/hooks";
import { STALL_TITLES, useStall } from "@/calls/queue-stall";
import { OFFLINE } from "@/calls/wording";
import { useOnline } from "@/platform/network";
import { Banner, Button, Card, colors, formatTimer, Screen, Text } from "@/ui";
import { ClockText } from "../shared/clock-text";
import { ClinicAdvice } from "../shared/clinic-advice";
import { Composer } from "../messages/composer";
import { MessageList } from "../messages/message-list";
import { Avatar } from "./avatar";
import { CallControls } from "./call-controls";
import { OwnPicture } from "./own-picture";

function placeInWords(place: number | null): string {
  if (place === null) return "Ringing the vets";
  return place === 1 ? "You're next in the queue" : `You're number ${place} in the queue`;
}

export function WaitingView({
  session,
  consultation,
}: {
  session: CallSession;
  consultation: Consultation;
}): ReactElement {
  const place = useCall((view) => view.place);
  const hasPicture = useCall(({ capture }) => capture?.cameraLive);
  const isPractice = useIsPractice();
  const stall = useStall();
  const isUrgent = consultation.urgentSigns.length > 0;
  const isOnline = useOnline();
  const isCutOff = useLobbyView(({ connected }) => !connected) || !isOnline;
  const deadlineMs = Date.parse(consultation.deadlineAt ?? consultation.requestedAt);

  return (
    <Screen
      title="Waiting for a vet"
      subtitle={isPractice ? "Practice call: no real vet" : "Stay on this screen to be connected at once"}
      back="/"
      footer={<Button label="Cancel request" variant="outline" onPress={session.hangUp} />}
    >
      {isCutOff && !isPractice && (
        <Banner
          tone="danger"
          icon="cloud-offline"
          title={isOnline ? "Reconnecting…" : OFFLINE}
          message="Your request keeps its place, but you need a connection to be answered."
        />
      )}
      {stall && !isCutOff && (
        <Banner
          tone="danger"
          icon="moon"
          title={STALL_TITLES[stall]}
          message="Your request stays open in case another comes online, but don't count on it."
        />
      )}
      {(isUrgent || stall) && <ClinicAdvice petId={consultation.petId} isUrgent={isUrgent} />}
      <View className="overflow-hidden rounded-2xl border border-line bg-card">
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1 p-[16px]">
          <ActivityIndicator aria-hidden color={colors.teal} />
          <Text role="status" variant="label" className="shrink grow">
            {stall ? "Still waiting" : placeInWords(place)}
          </Text>
          <ClockText role="timer" tone="secondary" say={(nowMs) => `${formatTimer(deadlineMs - nowMs)} left`} />
        </View>
        <View
          className={`w-full items-center justify-end gap-2 bg-raised p-2 ${hasPicture ? "aspect-[4/3] max-h-[360px]" : "pt-4"}`}
        >
          {hasPicture ? (
            <View className="absolute inset-0">
              <OwnPicture />
            </View>
          ) : (
            <Avatar role="owner" size={72} />
          )}
          <View className="max-w-full rounded-2xl bg-page/90 px-3 py-1">
            <Text variant="caption" tone="main" className="text-center">
              Nobody can see or hear you yet
            </Text>
          </View>
        </View>
        <View className="px-[8px] py-[12px]">
          <CallControls session={session} />
        </View>
      </View>
      {!isPractice && (
        <Card eyebrow="Messages and photos">
          <Text variant="caption">Nobody reads these until a vet accepts.</Text>
          <MessageList consultation={consultation} role="owner" />
          <Composer consultation={consultation} role="owner" />
        </Card>
      )}
      {!isUrgent && !stall && <ClinicAdvice petId={consultation.petId} />}
    </Screen>
  );
}
