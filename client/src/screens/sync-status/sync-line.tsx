import type { ReactElement } from "react";
import { View } from "react-native";
import { useOnline } from "@/platform/network";
import { useUnsentCount } from "@/store";
import { useIsAwaitingFirstPull, useSyncActivity } from "@/sync";
import { Icon, Text, type IconName } from "@/ui";
import { useRefusedChanges } from "./use-refused-changes";

function useSyncSummary(): { icon: IconName; text: string } {
  const isOnline = useOnline();
  const { status } = useSyncActivity();
  const isFirstPull = useIsAwaitingFirstPull();
  const refused = useRefusedChanges().length;
  const count = useUnsentCount() - refused;
  const waiting = count > 0 ? `${count} ${count === 1 ? "change" : "changes"} waiting to sync` : null;

  if (!isOnline)
    return { icon: "cloud-offline-outline", text: `Offline · ${waiting ?? "changes save on this device"}` };
  if (status === "failing") {
    return { icon: "cloud-offline-outline", text: `Can't reach the server · ${waiting ?? "trying again soon"}` };
  }
  if (waiting) return { icon: "cloud-upload-outline", text: waiting };
  if (isFirstPull || status === "fetching-history")
    return { icon: "cloud-download-outline", text: "Fetching your records…" };
  return { icon: "cloud-done-outline", text: refused > 0 ? "Everything else is synced" : "Up to date" };
}

/** Always present, so that a save never makes the screen jump. */
export function SyncLine(): ReactElement {
  const { icon, text } = useSyncSummary();
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} tone="muted" size={18} />
      <Text variant="caption" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
