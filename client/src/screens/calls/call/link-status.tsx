import type { LinkHealth, QueueEntry } from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import type { CallView } from "@/calls/call-types";
import { useCall, useLobbyView } from "@/calls/hooks";
import { useOnline } from "@/platform/network";
import { describeWaiting, OFFLINE } from "@/calls/wording";
import { colors, formatTimer, Icon, Text, useAnnouncement, type IconName } from "@/ui";
import { ClockText } from "../shared/clock-text";

const OWN_CAMERA_UNAVAILABLE = "Your camera is not available: another app may be using it";

interface Chip {
  icon: IconName;
  text: string;
  warns?: boolean;
}

function chipsFor({ link, capture, cameraUnavailable }: CallView, name: string, expectsVideo: boolean): Chip[] {
  const { other, weak, videoPaused, health } = link;
  if (health.kind !== "up") return [];
  const weakText = videoPaused ? "Weak connection: your video is paused to keep the sound" : "Weak connection";
  const noPictureText = other?.cameraUnavailable
    ? `The camera of ${name} is not available`
    : `${name} has the camera off`;
  const chips: (Chip | false | undefined)[] = [
    capture?.interrupted && { icon: "pause", text: "On hold: your microphone is not available", warns: true },
    other?.onHold && { icon: "pause", text: `${name} is on hold`, warns: true },
    other?.muted && { icon: "mic-off", text: `${name} is muted` },
    cameraUnavailable && { icon: "videocam-off", text: OWN_CAMERA_UNAVAILABLE, warns: true },
    expectsVideo && other?.sendingVideo === false && { icon: "videocam-off", text: noPictureText },
    (weak || videoPaused) && { icon: "cellular", text: weakText, warns: true },
  ];
  return chips.filter((chip) => typeof chip === "object");
}

/** Nothing rings during a call, so this is how a vet learns that someone else needs them. */
function queueChips(queue: QueueEntry[]): Chip[] {
  const text = describeWaiting(queue);
  return text ? [{ icon: "people", text, warns: queue.some(({ urgentSigns }) => urgentSigns.length > 0) }] : [];
}

/** What each side should know of the other and of the connection between them, and a vet of the queue. */
export function LinkChips({ name, expectsVideo }: { name: string; expectsVideo: boolean }): ReactElement {
  const call = useCall((view) => view);
  const queue = useLobbyView((view) => view.queue);
  const chips = [...chipsFor(call, name, expectsVideo), ...queueChips(queue)];
  useAnnouncement(chips.map(({ text }) => text).join(". "));
  return (
    <View role="status" className="flex-1 items-start justify-end gap-[6px]">
      {chips.map(({ icon, text, warns }) => (
        <View
          key={text}
          className="max-w-full flex-row items-center gap-[6px] rounded-2xl bg-page/90 px-[12px] py-[6px]"
        >
          <Icon name={icon} tone={warns ? "warning" : "main"} size={16} />
          <Text variant="caption" tone={warns ? "warning" : "main"} className="shrink">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

type Loss = Extract<LinkHealth, { lostAtMs: number }>;

export function Reconnecting({ loss, name }: { loss: Loss; name: string }): ReactElement {
  const isOnline = useOnline();
  const isTextOnly = useCall(({ link }) => link.textOnly);
  const isAlone = loss.kind === "alone";
  const deadlineMs = isAlone ? loss.endsAtMs : loss.failsAtMs;
  useAnnouncement("Reconnecting");
  return (
    <View className="max-w-dialog items-center gap-1 self-center rounded-2xl border border-line-strong bg-page px-[20px] py-[12px]">
      <View role="alert" className="max-w-full flex-row items-center gap-2">
        <ActivityIndicator aria-hidden color={colors.warning} />
        <Text variant="title" tone="warning" className="shrink">
          Reconnecting…
        </Text>
      </View>
      <Text className="text-center">
        {isAlone ? `Waiting for ${name} to come back` : isOnline ? "Stay here: the call resumes by itself" : OFFLINE}
      </Text>
      {isTextOnly ? (
        <Text variant="caption" className="text-center">
          The call stays open while you write to each other
        </Text>
      ) : (
        <ClockText role="timer" variant="caption" say={(nowMs) => `${formatTimer(deadlineMs - nowMs)} left`} />
      )}
    </View>
  );
}
