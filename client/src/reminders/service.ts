import type { User } from "@senior-pet-care/core";
import { account, storeIdOf } from "@/account";
import { alertDevice } from "@/platform/alerts";
import type { NotificationPermission } from "@/platform/alerts/types";
import { uses12HourClock } from "@/platform/clock-format";
import { isInFront, onForeground } from "@/platform/foreground";
import { deviceTimeZone } from "@/platform/time-zone";
import { currentStore, openStore, type Store } from "@/store";
import { createReminders } from "./create-reminders";

export async function residentStore(): Promise<Store | null> {
  const { resident, mustCancelAlarms } = account.state.getState();
  return resident?.user.role === "owner" && !mustCancelAlarms ? openStore(resident.user.id, storeIdOf(resident)) : null;
}

export const reminders = createReminders({
  device: alertDevice,
  residentStore,
  isInFront,
  now: () => Date.now(),
  timeZone: deviceTimeZone,
  uses12HourClock,
});

let isListening = false;

/** Lasts as long as the process, so that alerts and their buttons keep working after the server ends a sign-in. */
export function listenToDevice(): void {
  if (isListening) return;
  isListening = true;
  alertDevice.listen({ onAnswer: reminders.answer, onShown: reminders.reconcile });
  onForeground(reminders.reconcile);
}

/** For both roles: a vet has no reminders, but taps on notifications arrive here. Stopping leaves the alerts set. */
export function startReminders(_user: User): () => void {
  listenToDevice();
  return reminders.watch(currentStore());
}

/** For sign-out, account deletion and another account's sign-in. It needs no open store. */
export const cancelAllAlerts = reminders.cancelAll;

/** Shows the system's prompt, if it still can be shown. */
export async function requestNotificationPermission(): Promise<NotificationPermission> {
  await reminders.requestPermission();
  return reminders.state.getState().access?.permission ?? "undetermined";
}
