import type { Consultation, Role } from "@senior-pet-care/core";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useCall, useIsPractice } from "@/calls/hooks";
import { describeLicence, otherName } from "@/calls/wording";
import { VideoView } from "@/platform/calls/video-view";
import { Badge, formatTimer, goBack, Icon, IconButton, Text } from "@/ui";
import { ClockText } from "../shared/clock-text";
import { Avatar } from "./avatar";
import { LinkChips, Reconnecting } from "./link-status";
import { OwnPicture } from "./own-picture";
import { PracticePicture } from "./practice-picture";

interface StageProps {
  consultation: Consultation;
  role: Role;
  /** `strip` is only the name and the timer, to leave room for a keyboard or a panel. */
  size: "wide" | "full" | "half" | "strip";
  topInset: number;
  /** Sits at the top right. */
  action?: ReactNode;
  /** Laid over the picture, below the name. */
  children?: ReactNode;
}

const PREVIEW_SIZES = {
  wide: "h-[96px] w-[128px]",
  full: "h-[144px] w-[108px]",
  half: "h-[96px] w-[72px]",
  strip: "hidden",
};

function Heading({ consultation, role }: Pick<StageProps, "consultation" | "role">): ReactElement {
  const isConnecting = useCall(({ link }) => link.health.kind === "connecting");
  const { startedAt, petName } = consultation;
  const licence = role === "owner" ? describeLicence(consultation) : null;
  const about = role === "owner" && petName ? ` · ${petName}` : "";
  return (
    <View className="shrink flex-row items-center rounded-3xl bg-page/90 pr-[16px]">
      <IconButton icon="chevron-down" label="Minimise the call" onPress={() => goBack()} />
      <View className="shrink py-[4px]">
        <Text variant="label" heading={1} numberOfLines={1}>
          {otherName(consultation, role)}
        </Text>
        {licence !== null && <Text variant="caption">{licence}</Text>}
        <ClockText
          role="timer"
          variant="caption"
          numberOfLines={1}
          say={(nowMs) =>
            (isConnecting || !startedAt ? "Connecting…" : formatTimer(nowMs - Date.parse(startedAt))) + about
          }
        />
      </View>
    </View>
  );
}

function Preview({ size }: Pick<StageProps, "size">): ReactElement | null {
  const isShown = useCall(({ capture }) => capture?.cameraLive);
  const isMuted = useCall(({ choices }) => choices.muted);
  if (!isShown) return null;
  return (
    <View className={`overflow-hidden rounded-2xl border border-line-field bg-raised ${PREVIEW_SIZES[size]}`}>
      <OwnPicture />
      {isMuted && (
        <View className="absolute bottom-[6px] left-[6px] rounded-full bg-page p-[4px]">
          <Icon name="mic-off" tone="main" size={16} />
        </View>
      )}
    </View>
  );
}

/** The other side's picture, with all that is laid over it. */
export function Stage({ consultation, role, size, topInset, action, children }: StageProps): ReactElement {
  const { health, remoteStream, other } = useCall((view) => view.link);
  const isPractice = useIsPractice();
  const name = otherName(consultation, role);
  const isVideoCall = consultation.mode === "video";
  const loss = "lostAtMs" in health ? health : null;
  const hasPicture = (other?.sendingVideo ?? isVideoCall) && size !== "strip";
  // A vet must see the whole picture; an owner's phone is filled with the vet's face.
  const fit = role === "owner" && size === "full" ? "cover" : "contain";

  return (
    <View className={`overflow-hidden bg-card ${size === "strip" ? "" : "min-h-[220px] flex-1"}`}>
      {/* Until its first frame, and whenever there is no picture, the avatar shows. The video stays attached. */}
      {size !== "strip" && (!hasPicture || health.kind === "connecting") && (
        <View className="absolute inset-0 items-center justify-center">
          {!loss && <Avatar role={role === "vet" ? "owner" : "vet"} size={size === "half" ? 72 : 112} />}
        </View>
      )}
      <View className={`absolute inset-0 ${hasPicture ? "" : "hidden"}`}>
        {remoteStream && <VideoView side="remote" stream={remoteStream} fit={fit} />}
        {isPractice && health.kind !== "connecting" && <PracticePicture />}
        {loss && <View className="absolute inset-0 bg-shade/60" />}
      </View>
      <View className="grow gap-[8px] p-[12px]" style={{ paddingTop: topInset + 12 }}>
        <View className="flex-row items-start justify-between gap-[8px]">
          <Heading consultation={consultation} role={role} />
          {action}
        </View>
        {children}
        {isPractice && (
          <View className="self-start rounded bg-page">
            <Badge label="Practice call: no real vet" tone="warning" />
          </View>
        )}
        {(loss || size !== "strip") && (
          <View className="grow justify-center">{loss && <Reconnecting loss={loss} name={name} />}</View>
        )}
        <View className="flex-row items-end gap-[8px]">
          <LinkChips name={name} expectsVideo={isVideoCall} />
          {!(loss && size === "half") && <Preview size={size} />}
        </View>
      </View>
    </View>
  );
}
