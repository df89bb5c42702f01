import type { DoseRecord, Reminder } from "../schemas/records";
import { addCalendarDays, HOUR_MS, type CalendarDate } from "../time/calendar";
import { instantOf, wallClockAt } from "../time/zones";
import { occurrences } from "./occurrences";

export interface DoseRef {
  reminderId: string;
  /** The planned date. */
  date: CalendarDate;
}

export interface Dose extends DoseRef {
  petId: string;
  /** Null once the reminder has been deleted. */
  reminder: Reminder | null;
  /** When it is planned or, without a reminder, when it was recorded. */
  at: Date;
  /** Null unless it was given or skipped. */
  record: DoseRecord | null;
}

/** `due` is still to come; `unrecorded` has passed. */
export type DoseState = "due" | "unrecorded" | "given" | "skipped";

/** Calendars on Earth differ by up to 26 hours, so a day's doses may be planned for dates this far either side. */
export const PLANNED_DATE_SPREAD_DAYS = 2;

export function doseKey({ reminderId, date }: DoseRef): string {
  return `${reminderId}/${date}`;
}

/** The given and skipped records, by `doseKey`. */
export function recordsByDose(records: readonly DoseRecord[]): Map<string, DoseRecord> {
  return new Map(records.filter(({ status }) => status !== "unrecorded").map((record) => [doseKey(record), record]));
}

export function doseState(dose: Dose, nowMs: number): DoseState {
  return dose.record?.status ?? (dose.at.getTime() > nowMs ? "due" : "unrecorded");
}

/** When a dose counts as recorded: now, unless the owner is plainly filling in an earlier day. */
export function defaultRecordedAtMs(dose: Pick<Dose, "at">, nowMs: number): number {
  return nowMs - dose.at.getTime() > 12 * HOUR_MS ? dose.at.getTime() : nowMs;
}

export function plannedInstant(reminder: Reminder, date: CalendarDate, deviceZone: string): number {
  return instantOf(date, reminder.time, reminder.timeZone ?? deviceZone);
}

/**
 * The doses that fall in one day on the device's clocks, in order. Away from home, that day need not be their planned
 * date. A recorded dose stays listed after its reminder is changed, switched off or deleted.
 */
export function dosesOfDay(
  reminders: readonly Reminder[],
  records: readonly DoseRecord[],
  day: CalendarDate,
  deviceZone: string,
): Dose[] {
  const from = new Date(instantOf(day, "00:00", deviceZone));
  const to = new Date(instantOf(addCalendarDays(day, 1), "00:00", deviceZone));
  const doses = new Map<string, Dose>();
  for (const reminder of reminders) {
    for (const { date, at } of occurrences(reminder, from, to, deviceZone)) {
      const dose = { reminderId: reminder.id, petId: reminder.petId, date, at, reminder, record: null };
      doses.set(doseKey(dose), dose);
    }
  }
  const remindersById = new Map(reminders.map((reminder) => [reminder.id, reminder]));
  for (const [key, record] of recordsByDose(records)) {
    const { reminderId, petId, date } = record;
    const reminder = remindersById.get(reminderId) ?? null;
    const at = new Date(reminder ? plannedInstant(reminder, date, deviceZone) : (record.at ?? record.updatedAt));
    const itsDay = reminder ? wallClockAt(at.getTime(), deviceZone).date : date;
    if (itsDay === day) doses.set(key, { reminderId, petId, date, at, reminder, record });
  }
  return [...doses.values()].sort(
    (a, b) =>
      a.at.getTime() - b.at.getTime() ||
      a.petId.localeCompare(b.petId) ||
      (a.reminder?.title ?? "").localeCompare(b.reminder?.title ?? "") ||
      a.reminderId.localeCompare(b.reminderId),
  );
}
