import { SECOND_MS, testAlert } from "@senior-pet-care/core";
import { createStore } from "zustand/vanilla";
import { alertDevice } from "@/platform/alerts";
import { CHECK_ALERT_ID, type TestArrival } from "@/platform/alerts/types";
import { openSystemSettings } from "@/platform/system-settings";
import { requestNotificationPermission } from "@/reminders";
import { settingsRemedy, type Finding } from "./finding";

const LEAD_MS = 20 * SECOND_MS;
const ON_TIME_MS = 5 * SECOND_MS;

const label = alertDevice.needsOpenApp ? "Alert behind another tab" : "Alert on a locked screen";
const leave = alertDevice.needsOpenApp ? "Switch to another tab" : "Lock the phone";

interface AlertTrial {
  /** When the last alert was set for. Null if this run of the app has set none. */
  dueAtMs: number | null;
  arrival: TestArrival | null;
}

/** Outside the screen, which a tap on the alert may replace. */
export const alertTrial = createStore<AlertTrial>(() => ({ dueAtMs: null, arrival: null }));

/** Sets an alert in just the way that a reminder's is set. */
export async function startAlertTrial(): Promise<void> {
  if ((await requestNotificationPermission()) !== "granted") return;
  const dueAtMs = Date.now() + LEAD_MS;
  await alertDevice.dismiss(CHECK_ALERT_ID);
  await alertDevice.schedule({
    ...testAlert(dueAtMs),
    id: CHECK_ALERT_ID,
    body: "Open the app to see if it came on time.",
  });
  alertTrial.setState({ dueAtMs, arrival: null });
}

/** It also finds the alert of an earlier run, since a phone may close the app while it is locked. */
export async function lookForArrival(): Promise<void> {
  if (alertTrial.getState().arrival) return;
  const arrival = await alertDevice.testArrival(CHECK_ALERT_ID);
  const { dueAtMs } = alertTrial.getState();
  if (arrival && (dueAtMs === null || arrival.dueAtMs === dueAtMs)) alertTrial.setState({ arrival });
}

export function alertFinding({ dueAtMs, arrival }: AlertTrial, nowMs: number): Finding {
  const remedy = settingsRemedy(openSystemSettings);
  if (arrival) {
    const lateMs = Math.max(arrival.shownAtMs - arrival.dueAtMs, 0);
    const came = `It came ${(lateMs / SECOND_MS).toFixed(1)} seconds after its time`;
    if (lateMs > ON_TIME_MS)
      return { label, status: "fail", detail: `${came}. Check alarms and battery saving.`, remedy };
    if (arrival.appWasOpen)
      return { label, status: "note", detail: `${came}, but with the app open. ${leave} next time.` };
    return { label, status: "pass", detail: `${came}.` };
  }
  if (dueAtMs === null)
    return { label, status: "untested", detail: "Measures how late an alert comes while you are away." };
  if (nowMs < dueAtMs + ON_TIME_MS) {
    const seconds = Math.max(Math.ceil((dueAtMs - nowMs) / SECOND_MS), 0);
    return { label, status: "running", detail: `${leave} now, and come back when it alerts, in ${seconds} seconds.` };
  }
  const detail = "It has not come, or was swiped away. Check Do Not Disturb and battery saving, and try again.";
  return { label, status: "fail", detail, remedy };
}
