import type { ReactElement } from "react";
import { useOnline } from "@/platform/network";
import { useSyncActivity } from "@/sync";
import { EmptyState, LoadingState } from "@/ui";

/** Stands in for an empty screen on a device that the server has never answered, and so does not know what there is. */
export function NotFetchedYet(): ReactElement {
  const isOnline = useOnline();
  const hasFailed = useSyncActivity((activity) => "reason" in activity);
  if (isOnline && !hasFailed) return <LoadingState label="Looking for your pets…" />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="Your pets have not been fetched yet"
      message="Any that you have added before will appear as soon as this device reaches the server."
    />
  );
}
