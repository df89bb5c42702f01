import { isMedicine, type DoseRecord, type DoseState, type Reminder } from "../schemas/reminders";
import { addCalendarDays, HOUR_MS, type CalendarDate } from "../time/calendar";
import { instantOf, wallClockAt } from "../time/zones";
import { doseKey, plannedBetween, plannedOn, type DoseRef, type PlannedDose } from "./planned-doses";
import { describeTime, type Now } from "./wording";

export interface DoseHistory {
  /** Deleted ones too. */
  reminders: readonly Reminder[];
  records: readonly DoseRecord[];
}

/** A planned dose, or one that was given without a plan, with all that is recorded of it. */
export interface Dose extends Pick<PlannedDose, "reminderId" | "date" | "petId" | "title" | "amount" | "atMs"> {
  key: string;
  /** Null if it was not planned. */
  planned: PlannedDose | null;
  /** Null only for a record whose reminder release 0.1.0 deleted. */
  reminder: Reminder | null;
  /** Oldest first. */
  records: DoseRecord[];
}

/** Calendars on Earth differ by up to 26 hours, so a day's doses may be planned for dates this far either side. */
const DATE_SPREAD_DAYS = 2;
/** A dose is due from this long before its time until this long after. */
export const DUE_WINDOW_MS = HOUR_MS;

export interface Days {
  from: CalendarDate;
  to: CalendarDate;
}

/** The dates whose records must be read to know the doses of these days. */
export function recordDatesFor({ from, to }: Days): Days {
  return { from: addCalendarDays(from, -DATE_SPREAD_DAYS), to: addCalendarDays(to, DATE_SPREAD_DAYS) };
}

/** The records, with those of a reminder that was joined to another counted as that other's. */
function joinedRecords({ reminders, records }: DoseHistory): DoseRecord[] {
  const joins = new Map(reminders.map(({ id, joinedTo }) => [id, joinedTo]));
  return records.map((record) => {
    const join = joins.get(record.reminderId);
    return join ? { ...record, reminderId: join.reminderId, slot: record.slot && join.slot } : record;
  });
}

/** By `doseKey`, oldest first. An unplanned dose has its record's id as its key. */
export function recordsByDose(history: DoseHistory): Map<string, DoseRecord[]> {
  const byDose = new Map<string, DoseRecord[]>();
  const order = ({ at, updatedAt, id }: DoseRecord): string => `${at ?? updatedAt} ${id}`;
  for (const record of joinedRecords(history).sort((a, b) => (order(a) < order(b) ? -1 : 1))) {
    const key = record.slot === null ? record.id : doseKey({ ...record, slot: record.slot });
    byDose.set(key, [...(byDose.get(key) ?? []), record]);
  }
  return byDose;
}

export function findPlanned(reminders: readonly Reminder[], ref: DoseRef, now: Now): PlannedDose | undefined {
  return reminders
    .filter(({ id, joinedTo }) => (joinedTo?.reminderId ?? id) === ref.reminderId)
    .flatMap((reminder) => plannedOn(reminder, ref.date, now))
    .find(({ slot }) => slot === ref.slot);
}

/** The dose as its record keeps it. A record from release 0.1.0 has no zone, and may have no time. */
function plannedAsRecorded(record: DoseRecord, reminder: Reminder | null, deviceZone: string): PlannedDose | null {
  const { reminderId, slot, date, petId, title, amount } = record;
  if (slot === null) return null;
  const timeZone = record.timeZone ?? reminder?.history.timeZone[0]?.value ?? deviceZone;
  const time =
    record.time ?? reminder?.times[slot] ?? wallClockAt(Date.parse(record.at ?? record.updatedAt), timeZone).time;
  const atMs = instantOf(date, time, timeZone);
  return { reminderId, slot, date, petId, title, amount, time, timeZone, atMs, isPaused: false };
}

export function unrecordedDose(planned: PlannedDose, reminder: Reminder | null): Dose {
  const { reminderId, date, petId, title, amount, atMs } = planned;
  return { key: doseKey(planned), reminderId, date, petId, title, amount, atMs, planned, reminder, records: [] };
}

/** Every dose that has a record, as it stood when it was recorded. */
export function recordedDoses(history: DoseHistory, deviceZone: string): Dose[] {
  const reminders = new Map(history.reminders.map((reminder) => [reminder.id, reminder]));
  return [...recordsByDose(history)].map(([key, records]) => {
    const record = records.find(isGiven) ?? records[0]!;
    const { reminderId, date, petId, title, amount } = record;
    const reminder = reminders.get(reminderId) ?? null;
    const planned = plannedAsRecorded(record, reminder, deviceZone);
    const atMs = planned?.atMs ?? Date.parse(record.at ?? record.updatedAt);
    return { key, reminderId, date, petId, title, amount, atMs, planned, reminder, records };
  });
}

export function inOrderOfDay(a: Dose, b: Dose): number {
  return (
    a.atMs - b.atMs || a.petId.localeCompare(b.petId) || a.title.localeCompare(b.title) || a.key.localeCompare(b.key)
  );
}

/**
 * The doses of a range of days on the device's calendar, both ends included, in order. Away from home, a dose's day
 * need not be its planned date. `history.records` must cover `recordDatesFor(days)`.
 */
export function dosesOfDays(history: DoseHistory, days: Days, now: Now): Dose[] {
  const fromMs = instantOf(days.from, "00:00", now.deviceZone);
  const toMs = instantOf(addCalendarDays(days.to, 1), "00:00", now.deviceZone);
  const doses = new Map<string, Dose>();
  for (const reminder of history.reminders) {
    const owner = history.reminders.find(({ id }) => id === reminder.joinedTo?.reminderId) ?? reminder;
    for (const planned of plannedBetween(reminder, fromMs, toMs, now)) {
      if (!reminder.petDiedOn || planned.date < reminder.petDiedOn)
        doses.set(doseKey(planned), unrecordedDose(planned, owner));
    }
  }
  for (const dose of recordedDoses(history, now.deviceZone)) doses.set(dose.key, dose);
  return [...doses.values()].filter(({ atMs }) => atMs >= fromMs && atMs < toMs).sort(inOrderOfDay);
}

export function isGiven({ status }: Pick<DoseRecord, "status">): boolean {
  return status === "given";
}

/** A skip never hides a giving. `missed` says only that nobody recorded it. */
export function doseState({ records, planned, reminder, atMs, date }: Dose, nowMs: number): DoseState {
  const givenCount = records.filter(isGiven).length;
  if (givenCount > 0) return givenCount > 1 && (!reminder || isMedicine(reminder)) ? "twice" : "given";
  if (records.length > 0) return "skipped";
  if (planned?.isPaused) return "paused";
  if (atMs > nowMs + DUE_WINDOW_MS) return "later";
  if (atMs >= nowMs - DUE_WINDOW_MS) return "due";
  return date < (reminder?.addedOn ?? "") ? "untracked" : "missed";
}

/** The text that stands for a dose in a log's `medsGiven`: "Insulin · 2 units · 08:00". */
export function doseLabel(
  { title, amount, time }: Pick<DoseRecord, "title" | "amount" | "time">,
  hour12 = false,
): string {
  return [title, amount, time && describeTime(time, hour12)].filter(Boolean).join(" · ");
}
