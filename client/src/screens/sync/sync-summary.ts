import type { SyncActivity } from "@/sync/scheduler";
import type { IconName } from "@/ui";

export interface SyncFacts {
  isOnline: boolean;
  activity: SyncActivity;
  waiting: number;
  refused: number;
  /** As words: "today at 09:41". Null if it never has. */
  lastChecked: string | null;
}

export interface SyncSummary {
  icon: IconName;
  text: string;
  /** The screen may be missing what other people have done, and will be until something changes. */
  isStale: boolean;
}

export function summarizeSync({ isOnline, activity, waiting, refused, lastChecked }: SyncFacts): SyncSummary {
  const unsent = waiting > 0 && `${waiting} ${waiting === 1 ? "change" : "changes"} waiting to sync`;
  const checked = lastChecked ? `Last checked ${lastChecked}` : "Not checked yet";
  const stale = (cause: string): SyncSummary => ({
    icon: "cloud-offline-outline",
    text: [cause, unsent, checked].filter(Boolean).join(" · "),
    isStale: true,
  });

  if (!isOnline) return stale("Offline");
  if (activity.status === "failing") return stale(activity.reason);
  if (activity.status === "checking") {
    const text = lastChecked ? `Checking… ${checked}` : "Checking…";
    return { icon: "sync-outline", text, isStale: false };
  }
  if (activity.status === "fetching-history") {
    return { icon: "cloud-download-outline", text: "Fetching your records…", isStale: false };
  }
  if (unsent) return { icon: "cloud-upload-outline", text: unsent, isStale: false };
  const text = refused > 0 ? "Everything else is synced" : "Records are up to date";
  return { icon: "cloud-done-outline", text, isStale: false };
}
