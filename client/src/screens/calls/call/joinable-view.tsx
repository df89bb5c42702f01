import type { Consultation, Role } from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { Absence, CallSession } from "@/calls/call-types";
import type { CallStart } from "@/calls/use-call-start";
import { Button, formatTimer, Screen, Text } from "@/ui";
import { ClockText } from "../shared/clock-text";
import { ClinicAdvice } from "../shared/clinic-advice";
import { StartProblemBanner } from "../shared/start-problem";
import { Avatar } from "./avatar";
import { invitationTo } from "./joining";

interface JoinableViewProps {
  session: CallSession;
  consultation: Consultation;
  why: Absence;
  role: Role;
  starter: CallStart;
  onJoin: () => void;
}

export function JoinableView({ session, consultation, why, role, starter, onJoin }: JoinableViewProps): ReactElement {
  const { title, message, action } = invitationTo(consultation, why, role);
  const { mode, status, deadlineAt } = consultation;
  const footer = (
    <>
      <Button label={action} icon={mode === "video" ? "videocam" : "call"} busy={starter.isStarting} onPress={onJoin} />
      {why !== "replaced" && (
        <Button
          label={status === "requested" ? "Cancel request" : "End the call"}
          variant="ghost-danger"
          onPress={session.hangUp}
        />
      )}
    </>
  );
  return (
    <Screen title={mode === "video" ? "Video consultation" : "Voice consultation"} back="/" footer={footer}>
      <StartProblemBanner problem={starter.problem} />
      <View className="grow items-center justify-center gap-3">
        <Avatar role={role === "vet" ? "owner" : "vet"} />
        <Text variant="headline" heading={2} className="text-center">
          {title}
        </Text>
        <Text tone="secondary" className="text-center">
          {message}
        </Text>
        {deadlineAt && (
          <ClockText
            role="timer"
            tone="warning"
            say={(nowMs) => `${formatTimer(Date.parse(deadlineAt) - nowMs)} left`}
          />
        )}
      </View>
      {status === "requested" && <ClinicAdvice petId={consultation.petId} />}
    </Screen>
  );
}
