import { wallClockAt, type Dose, type DoseRecord, type Draft, type Now, type Reminder } from "@senior-pet-care/core";

/** A new record of a dose. `atMs` is null if nobody has said when. */
export function doseDraft(dose: Dose, status: DoseRecord["status"], atMs: number | null): Draft<"doses"> {
  const { petId, date, reminderId, title, amount, planned } = dose;
  const at = atMs === null ? null : new Date(atMs).toISOString();
  const { slot = null, time = null, timeZone = null } = planned ?? {};
  return { petId, date, reminderId, slot, status, at, title, amount, time, timeZone };
}

/** A dose that no plan holds: one given as needed, or an extra one. */
export function unplannedDose(reminder: Reminder, amount: string | null, { nowMs, deviceZone }: Now): Dose {
  const { id: reminderId, petId, title } = reminder;
  const { date } = wallClockAt(nowMs, deviceZone);
  return { key: reminderId, reminderId, petId, date, title, amount, atMs: nowMs, planned: null, reminder, records: [] };
}
