import { account } from "@/account";
import { queryClient } from "@/api";
import { startCallAttention } from "@/calls/attention/start-call-attention";
import { startCalls } from "@/calls/services";
import { eraseSharedFiles } from "@/platform/documents/shared-folder";
import { reportWindowClosed } from "@/platform/foreground";
import { cancelAllAlerts, startReminders } from "@/reminders";
import { clearStore, closeStore, openStore } from "@/store";
import { startSync } from "@/sync";
import { createStartup, type Feature } from "./create-startup";
import { followAccount } from "./follow-account";

/** What the server sent for one user must not be shown to the next. */
const forgetServerData: Feature = () => () => queryClient.clear();

/** A report or an export that was shared must not outlast the sign-in. */
const startSharedFiles: Feature = () => eraseSharedFiles;

/** Started in this order once the user's store is open, and stopped in reverse. */
const FEATURES: Feature[] = [
  forgetServerData,
  startSharedFiles,
  startSync,
  startReminders,
  startCalls,
  startCallAttention,
];

export const startup = createStartup(
  account.state,
  { openStore, closeStore, clearStore, cancelAlerts: cancelAllAlerts },
  FEATURES,
);

/** Called once a screen exists; its result, when the last is gone. A background task opens only what it needs. */
export function launch(): () => void {
  void startup.reconcile();
  const stopFollowing = followAccount();
  return () => {
    stopFollowing();
    reportWindowClosed();
  };
}
