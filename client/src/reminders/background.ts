import { account, cleanUp } from "@/account";
import { defineAlertTasks } from "@/platform/alerts/tasks";
import { clearStore } from "@/store";
import { listenToDevice, reminders } from "./service";

/** Alerts come first, as they need no network. An account deleted elsewhere then stops ringing, with the app unopened. */
async function topUp(): Promise<void> {
  await reminders.reconcile();
  await account.forgetDeleted();
  await cleanUp(account.state, { cancelAlarms: reminders.cancelAll, clearStore });
}

// The entry file imports this, so it runs whoever is signed in, and when the OS starts the app without a screen.
defineAlertTasks({ onAnswer: reminders.answer, topUp });
listenToDevice();
void reminders.reconcile();
