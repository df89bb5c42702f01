import { describeInstant } from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useOnline } from "@/platform/network";
import { useNow } from "@/reminders";
import { useStoreQuery } from "@/store";
import { useLastCheckedMs, useSyncActivity } from "@/sync";
import { Icon, Text } from "@/ui";
import { summarizeSync } from "./sync-summary";
import { useRefusedChanges } from "./use-refused-changes";

/** For every screen that shows doses. It is always present, so that a save never makes the screen jump. */
export function SyncLine(): ReactElement {
  const now = useNow();
  const checkedMs = useLastCheckedMs();
  const { icon, text, isStale } = summarizeSync({
    isOnline: useOnline(),
    activity: useSyncActivity(),
    waiting: useStoreQuery(["sync"], ["waiting"], (store) => store.waitingCount()).data ?? 0,
    refused: useRefusedChanges().length,
    lastChecked: checkedMs === null ? null : describeInstant(checkedMs, now),
  });
  const tone = isStale ? "warning" : "muted";
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} tone={tone} size={18} />
      <Text variant="caption" tone={tone} className="flex-1">
        {text}
      </Text>
    </View>
  );
}
