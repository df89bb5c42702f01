import { account } from "@/account";
import { queryClient } from "@/api";
import { reportWindowClosed } from "@/platform/foreground";
import { cancelAllAlerts } from "@/reminders";
import { clearStore, closeStore, openStore } from "@/store";
import { createStartup, type Feature } from "./create-startup";
import { FEATURES } from "./features";
import { followAccount } from "./follow-account";

/** What the server sent for one user must not be shown to the next. */
const forgetServerData: Feature = () => () => queryClient.clear();

export const startup = createStartup(
  account.state,
  { openStore, closeStore, clearStore, cancelAlerts: cancelAllAlerts },
  [forgetServerData, ...FEATURES],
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
