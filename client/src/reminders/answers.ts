import {
  doseKey,
  dosesOfAlert,
  findPlanned,
  instantOf,
  isGiven,
  isLateRecord,
  MINUTE_MS,
  recordsByDose,
  SNOOZE_MINUTES,
  unrecordedDose,
  withSnooze,
  type Alert,
  type DoseRef,
  type Now,
  type PlannedDose,
  type Reminder,
} from "@senior-pet-care/core";
import { CHECK_ALERT_ID, type AlertAnswer } from "@/platform/alerts/types";
import type { Store } from "@/store/create-store";
import { doseDraft } from "./dose-records";
import { readHistory } from "./history";
import { alertMemoryPreference, updateAlertMemory } from "./preferences";

const REMEMBERED_ANSWERS = 20;

type AlertDose = ReturnType<typeof dosesOfAlert>[number];

function routeToDose(dose: DoseRef): string {
  return `/today?date=${dose.date}&reminderId=${dose.reminderId}&slot=${dose.slot}`;
}

/** An edit that this device heard of late can have taken away the dose that it alerted for. */
function formerlyPlanned(reminder: Reminder, ref: DoseRef, deviceZone: string): PlannedDose {
  const { petId, title, times } = reminder;
  const [time, timeZone] = [times[ref.slot] ?? "00:00", reminder.timeZone ?? deviceZone];
  return {
    ...ref,
    petId,
    title,
    amount: null,
    time,
    timeZone,
    atMs: instantOf(ref.date, time, timeZone),
    isPaused: false,
  };
}

/** Records what the alert said, at once, whatever anyone else has recorded. */
async function recordGiven(store: Store, said: AlertDose, wasAnswered: boolean, now: Now): Promise<void> {
  const history = await readHistory(store, { from: said.date, to: said.date });
  const reminder = history.reminders.find(({ id }) => id === said.reminderId);
  if (!reminder) return;
  const ref = { ...said, ...reminder.joinedTo };
  // Given on a dose's alert, and again on its follow-up, is one giving.
  if (wasAnswered && recordsByDose(history).get(doseKey(ref))?.some(isGiven)) return;
  const planned = findPlanned(history.reminders, ref, now) ?? formerlyPlanned(reminder, ref, now.deviceZone);
  const dose = unrecordedDose(
    { ...planned, amount: said.amount === undefined ? planned.amount : said.amount },
    reminder,
  );
  await store.save("doses", doseDraft(dose, "given", isLateRecord(dose, now.nowMs) ? null : now.nowMs));
}

async function routeOf(store: Store, alert: Alert, doses: DoseRef[]): Promise<string> {
  if (alert.id === CHECK_ALERT_ID) return "/check";
  if (doses.length === 0) return "/reminders";
  for (const dose of doses) {
    if (await store.reminder(dose.reminderId)) return alert.kind === "shared" ? "/today" : routeToDose(dose);
  }
  return "/pets";
}

/**
 * Applies an answer to a reminder's alert, once however often it is reported. Resolves to the route to open, if any.
 */
export async function applyAnswer(
  store: Store,
  alert: Alert,
  answer: AlertAnswer,
  deviceZone: string,
): Promise<string | null> {
  const { action, shownAtMs, answeredAtMs, opensApp } = answer;
  const doses = dosesOfAlert(alert, shownAtMs);
  const [dose] = doses;
  const subject = `${action} ${dose ? doseKey(dose) : ""} `;
  const key = `${subject}${alert.id} ${shownAtMs}`;
  const { answers } = store.preference(alertMemoryPreference);
  if (answers.includes(key)) return null;

  if (dose && action === "given") {
    const wasAnswered = answers.some((earlier) => earlier.startsWith(subject));
    await recordGiven(store, dose, wasAnswered, { nowMs: answeredAtMs, deviceZone });
  }
  await updateAlertMemory(store, (memory) => ({
    ...(dose && action === "snooze" ? withSnooze(memory, dose, answeredAtMs + SNOOZE_MINUTES * MINUTE_MS) : memory),
    answers: [key, ...memory.answers].slice(0, REMEMBERED_ANSWERS),
  }));
  return opensApp ? routeOf(store, alert, doses) : null;
}
