import { dosesOfAlert, withSnooze, type Alert, type DoseRef } from "@senior-pet-care/core";
import { CHECK_ALERT_ID, type AlertAnswer } from "@/platform/alerts/types";
import type { Store } from "@/store/create-store";
import { doseDraft } from "./dose-records";
import { alertMemoryPreference, updateAlertMemory } from "./preferences";

const REMEMBERED_ANSWERS = 20;

async function recordGiven(store: Store, { reminderId, date }: DoseRef, atMs: number): Promise<void> {
  const reminder = await store.reminder(reminderId);
  if (!reminder) return;
  const { petId } = reminder;
  const records = await store.doses({ petId, from: date, to: date });
  // Someone else in the house may have recorded it first, and theirs is the true time.
  if (records.some((record) => record.reminderId === reminderId && record.status === "given")) return;
  await store.save("doses", doseDraft({ reminderId, petId, date, reminder, record: null }, "given", atMs));
}

async function routeOf(store: Store, alert: Alert, doses: DoseRef[]): Promise<string> {
  if (alert.id === CHECK_ALERT_ID) return "/check";
  if (doses.length === 0) return "/reminders";
  for (const { reminderId, date } of doses) {
    if (!(await store.reminder(reminderId))) continue;
    return alert.kind === "shared" ? "/today" : `/today?date=${date}&reminderId=${reminderId}`;
  }
  return "/pets";
}

/**
 * Applies an answer to a reminder's alert, once however often it is reported. Resolves to the route to open, if any.
 */
export async function applyAnswer(store: Store, alert: Alert, answer: AlertAnswer): Promise<string | null> {
  const { action, shownAtMs, answeredAtMs, opensApp } = answer;
  const key = `${action} ${alert.id} ${shownAtMs}`;
  if (store.preference(alertMemoryPreference).answers.includes(key)) return null;

  const doses = dosesOfAlert(alert, shownAtMs);
  const [dose] = doses;
  if (dose && action === "given") await recordGiven(store, dose, answeredAtMs);
  await updateAlertMemory(store, (memory) => ({
    ...(dose && action === "snooze" ? withSnooze(memory, dose, answeredAtMs) : memory),
    answers: [key, ...memory.answers].slice(0, REMEMBERED_ANSWERS),
  }));
  return opensApp ? routeOf(store, alert, doses) : null;
}
