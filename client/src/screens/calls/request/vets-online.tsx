import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import type { LobbyView } from "@/calls/call-types";
import { OFFLINE } from "@/calls/wording";
import { colors, Icon, Text, type IconName, type Tone } from "@/ui";

interface Status {
  /** Null while the answer is awaited. */
  icon: IconName | null;
  tone: Tone;
  title: string;
  hint?: string;
}

interface VetsOnlineProps {
  isOnline: boolean;
  isServerDown: boolean;
  vets: LobbyView["vets"];
}

function statusOf({ isOnline, isServerDown, vets }: VetsOnlineProps): Status {
  if (!isOnline) {
    return { icon: "cloud-offline", tone: "warning", title: OFFLINE, hint: "A call needs Wi-Fi or mobile data." };
  }
  if (isServerDown) {
    const hint = "The app keeps trying. If you are worried, ring a clinic.";
    return { icon: "cloud-offline", tone: "warning", title: "Can't reach the vet service", hint };
  }
  if (!vets) return { icon: null, tone: "secondary", title: "Checking for vets…" };
  if (vets.online === 0) {
    const hint = "This updates as soon as one comes online.";
    return { icon: "moon", tone: "warning", title: "No vets available right now", hint };
  }
  const title = `${vets.online} ${vets.online === 1 ? "vet" : "vets"} online`;
  const hint = vets.busy >= vets.online ? "Busy with another pet. You can join the queue." : undefined;
  return { icon: "radio-button-on", tone: "success", title, hint };
}

export function VetsOnline(props: VetsOnlineProps): ReactElement {
  const { icon, tone, title, hint } = statusOf(props);
  return (
    <View role="status" aria-live="polite" className="items-center">
      <View className="max-w-full flex-row items-center gap-2">
        {icon ? <Icon name={icon} tone={tone} size={18} /> : <ActivityIndicator aria-hidden color={colors.secondary} />}
        <Text variant="label" tone={tone} className="shrink">
          {title}
        </Text>
      </View>
      {Boolean(hint) && (
        <Text variant="caption" className="text-center">
          {hint}
        </Text>
      )}
    </View>
  );
}
