import { account, cleanUp, currentUser } from "@/account";
import { defineAlertTasks, paceTopUp } from "@/platform/alerts/tasks";
import { clearStore } from "@/store";
import { syncOnce } from "@/sync";
import { createBackgroundWork } from "./background-work";
import { listenToDevice, reminders, residentStore } from "./service";

const work = createBackgroundWork({
  reminders,
  sync: async (deadlineMs) => (await residentStore()) && currentUser() && syncOnce(deadlineMs),
});

/** An account that was deleted elsewhere also stops ringing, with the app unopened. */
async function topUp(): Promise<void> {
  await work.topUp();
  await account.forgetDeleted();
  await cleanUp(account.state, { cancelAlerts: reminders.cancelAll, clearStore });
}

const pace = (): void => paceTopUp(currentUser()?.role === "owner" ? "often" : "seldom");

// The entry file imports this, so it runs whoever is signed in, and when the OS starts the app without a screen.
defineAlertTasks({ onAnswer: work.onAnswer, topUp });
pace();
account.state.subscribe(pace);
listenToDevice();
void reminders.reconcile();
