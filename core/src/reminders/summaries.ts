import { isMedicine, type MedicineSummary } from "../schemas/reminders";
import { wallClockAt } from "../time/zones";
import { changesMedicine, changesOf } from "./changes";
import { doseState, dosesOfDays, findPlanned, isGiven, type Days, type DoseHistory } from "./doses";
import { givingsOf } from "./guards";
import { isRunning } from "./overlaps";
import { hasEnded, stepOn } from "./regimen";
import type { Now } from "./wording";

/**
 * Each medicine and treatment that is running, or that was given or due in these days, with what became of each dose.
 * `history.records` must cover `recordDatesFor(days)`.
 */
export function summariseMedicines(history: DoseHistory, days: Days, now: Now): MedicineSummary[] {
  const all = dosesOfDays(history, days, now);
  const byTitle = [...history.reminders].sort((a, b) => a.title.localeCompare(b.title));
  return byTitle.flatMap((reminder) => {
    const { id, title, instructions, regimen, times, timeZone, enabled, deleted } = reminder;
    const doses = all
      .filter(({ reminderId }) => reminderId === id)
      .map((dose) => ({
        day: wallClockAt(dose.atMs, now.deviceZone).date,
        time: dose.planned?.time ?? null,
        amount: dose.amount,
        isAsPlanned: !!dose.planned && findPlanned(history.reminders, dose.planned, now)?.amount === dose.amount,
        state: doseState(dose, now.nowMs),
        reason: (dose.records.find(isGiven) ?? dose.records[0])?.reason ?? null,
      }));
    // One that was deleted with nothing recorded was most likely a mistake.
    const counts = deleted ? ["given", "twice", "skipped"] : ["given", "twice", "skipped", "missed"];
    const matters = (enabled && isRunning(reminder, now)) || doses.some(({ state }) => counts.includes(state));
    if (!isMedicine(reminder) || !matters) return [];

    const last = givingsOf(history, id, now.deviceZone).at(-1);
    const current = stepOn(regimen, days.to);
    return {
      ...{ id, title, instructions, times, timeZone, enabled, deleted, doses },
      regimen: regimen.filter((step) => step === current || !hasEnded(step, days.to)),
      lastGiven: last ? { at: new Date(last.atMs).toISOString(), isTimeKnown: last.record.at !== null } : null,
      changes: changesOf(reminder, now)
        .filter((change) => changesMedicine(change) && change.day >= days.from && change.day <= days.to)
        .map(({ day, text }) => ({ day, text })),
    };
  });
}
