import type { Reminder } from "../schemas/reminders";
import { addCalendarDays, DAY_MS, type CalendarDate } from "../time/calendar";
import { instantOf } from "../time/zones";
import { timedDoses } from "./regimen";
import { plannedDateFrom } from "./rule";
import { versionsOf, type Version } from "./versions";
import type { Now } from "./wording";

/** What identifies a planned dose, so that no change of time, amount or zone makes it due a second time. */
export interface DoseRef {
  reminderId: string;
  slot: string;
  /** On the calendar of the reminder's zone. */
  date: CalendarDate;
}

export interface PlannedDose extends DoseRef {
  petId: string;
  title: string;
  amount: string | null;
  time: string;
  timeZone: string;
  atMs: number;
  isPaused: boolean;
}

export function doseKey({ reminderId, date, slot }: DoseRef): string {
  return `${reminderId}/${date}/${slot}`;
}

const utcDate = (atMs: number): CalendarDate => new Date(atMs).toISOString().slice(0, 10);
const byInstant = (a: PlannedDose, b: PlannedDose): number => a.atMs - b.atMs;

function dosesUnder(reminder: Reminder, version: Version, date: CalendarDate, deviceZone: string): PlannedDose[] {
  const step = version.regimen.find((each) => plannedDateFrom(each, date) === date);
  if (!step || version.deleted) return [];
  const { id: reminderId, petId } = reminder;
  const timeZone = version.timeZone ?? deviceZone;
  return timedDoses(step, version.times).map(({ slot, time, amount }) => {
    const atMs = instantOf(date, time, timeZone);
    return {
      reminderId,
      slot,
      date,
      petId,
      title: version.title,
      amount,
      time,
      timeZone,
      atMs,
      isPaused: !version.enabled,
    };
  });
}

function* datesUnder({ regimen }: Version, from: CalendarDate): Generator<CalendarDate, void> {
  for (const step of regimen) {
    for (let date = plannedDateFrom(step, from); date; date = plannedDateFrom(step, addCalendarDays(date, 1)))
      yield date;
  }
}

function firstDoseMs(reminder: Reminder, version: Version, deviceZone: string): number {
  for (const date of datesUnder(version, utcDate(version.fromMs - DAY_MS))) {
    const dose = dosesUnder(reminder, version, date, deviceZone).find(({ atMs }) => atMs > version.fromMs);
    if (dose) return dose.atMs;
  }
  return Infinity;
}

/** What an edit makes of one dose, from how it was planned before and how the new version plans it. */
function afterEdit(
  reminder: Reminder,
  version: Version,
  [old, next]: (PlannedDose | undefined)[],
  deviceZone: string,
): PlannedDose | undefined {
  const isAhead = next !== undefined && next.atMs > version.fromMs;
  // A dose whose time has come may have been given, so it stands. An appointment can be put off.
  if (old && old.atMs <= version.fromMs) return isAhead && reminder.type === "appointment" ? next : old;
  if (isAhead) return next;
  if (!old || !next) return undefined;
  // It was moved to a time that had passed. It keeps its old time once more, unless the next dose is nearer to that.
  const isCrowded = firstDoseMs(reminder, version, deviceZone) - old.atMs < old.atMs - next.atMs;
  return isCrowded ? undefined : { ...next, time: old.time, timeZone: old.timeZone, atMs: old.atMs };
}

/** A reminder's doses of one planned date. Each edit acts only on the doses that were still ahead when it was made. */
export function plannedOn(reminder: Reminder, date: CalendarDate, { nowMs, deviceZone }: Now): PlannedDose[] {
  const versions = versionsOf(reminder, nowMs);
  // In every zone, a date's doses fall between these.
  const [earliestMs, latestMs] = [Date.parse(date) - DAY_MS, Date.parse(date) + 2 * DAY_MS];
  const [first, ...edits] = versions.filter(
    ({ fromMs }, index) => fromMs < latestMs && (versions[index + 1]?.fromMs ?? Infinity) > earliestMs,
  );
  let doses = dosesUnder(reminder, first!, date, deviceZone);
  for (const version of edits) {
    const both = [doses, dosesUnder(reminder, version, date, deviceZone)];
    doses = [...new Set(both.flat().map(({ slot }) => slot))].flatMap((slot) => {
      const pair = both.map((list) => list.find((dose) => dose.slot === slot));
      return afterEdit(reminder, version, pair, deviceZone) ?? [];
    });
    // One that keeps its old time may have been replaced there by another.
    doses = doses.filter((dose, index, all) => all.findIndex(({ atMs }) => atMs === dose.atMs) === index);
  }
  return doses.map((dose) => (reminder.joinedTo ? { ...dose, ...reminder.joinedTo } : dose)).sort(byInstant);
}

function plannedOnDates(reminder: Reminder, fromMs: number, toMs: number, now: Now): PlannedDose[] {
  const doses: PlannedDose[] = [];
  for (let date = utcDate(fromMs); date <= utcDate(toMs); date = addCalendarDays(date, 1)) {
    doses.push(...plannedOn(reminder, date, now));
  }
  return doses.sort(byInstant);
}

/** From `fromMs` up to but not including `toMs`, in order, paused doses included. */
export function plannedBetween(reminder: Reminder, fromMs: number, toMs: number, now: Now): PlannedDose[] {
  return plannedOnDates(reminder, fromMs - DAY_MS, toMs + DAY_MS, now).filter(
    ({ atMs }) => atMs >= fromMs && atMs < toMs,
  );
}

/** Every dose that is still to come, lazily and in order. A paused or deleted reminder has none. */
export function* upcomingDoses(reminder: Reminder, now: Now): Generator<PlannedDose, void> {
  if (!reminder.enabled || reminder.deleted) return;
  // Later dates follow the present version alone.
  const nearMs = now.nowMs + DAY_MS;
  const near = plannedOnDates(reminder, now.nowMs - DAY_MS, nearMs, now);
  yield* near.filter(({ atMs }) => atMs > now.nowMs);
  const present = versionsOf(reminder, now.nowMs).at(-1)!;
  for (const date of datesUnder(present, utcDate(nearMs + DAY_MS))) {
    yield* dosesUnder(reminder, present, date, now.deviceZone).sort(byInstant);
  }
}

/** The next `count` doses whose keys are not in `spent`. */
export function nextDoses(
  reminder: Reminder,
  spent: { has(key: string): boolean },
  now: Now,
  count: number,
): PlannedDose[] {
  const doses: PlannedDose[] = [];
  for (const dose of upcomingDoses(reminder, now)) {
    if (!spent.has(doseKey(dose)) && doses.push(dose) === count) break;
  }
  return doses;
}

/** The amount that the reminder gave for this dose at `atMs`. It differs if it was changed after the dose came due. */
export function amountAt(reminder: Reminder, dose: PlannedDose, atMs: number, now: Now): string | null {
  const version = versionsOf(reminder, now.nowMs).findLast(({ fromMs }) => fromMs <= atMs)!;
  if (version.fromMs < dose.atMs) return dose.amount;
  return (dosesUnder(reminder, version, dose.date, now.deviceZone).find(({ slot }) => slot === dose.slot) ?? dose)
    .amount;
}
