import type { Reminder } from "../schemas/records";
import { DAY_MS } from "../time/calendar";
import { medicineKey } from "./courses";
import { doseKey, type DoseRef } from "./doses";
import { nextOccurrence, occurrences, type Occurrence } from "./occurrences";
import { clocksAgree } from "../time/zones";

export interface TravelOutcome {
  /** Null if no dose would be left. */
  nextAtMs: number | null;
  /** From the dose before. Null if there was none. */
  gapMs: number | null;
}

export interface TravelChoice {
  /** One of the medicine's reminders; twice-daily insulin is one choice. */
  reminder: Reminder;
  home: TravelOutcome;
  local: TravelOutcome;
  /** A dose that is still ahead on home time has already passed on local time, and would not alert. */
  passesOverDose: boolean;
}

const LONGEST_INTERVAL_MS = 366 * DAY_MS;

/**
 * The doses still to come that keep another zone's clocks. One that is off moves with the rest; an appointment stays
 * where it was made.
 */
export function remindersAway(reminders: readonly Reminder[], nowMs: number, deviceZone: string): Reminder[] {
  return reminders.filter(
    (reminder) =>
      reminder.type !== "appointment" &&
      !clocksAgree(nowMs, reminder.timeZone ?? deviceZone, deviceZone) &&
      nextOccurrence({ ...reminder, enabled: true }, nowMs, deviceZone),
  );
}

/** For each medicine kept on home time, the gap to its next dose if it stays there and if it follows the device. */
export function travelChoices(
  reminders: readonly Reminder[],
  settled: ReadonlyMap<string, DoseRef>,
  nowMs: number,
  deviceZone: string,
): TravelChoice[] {
  const away = remindersAway(reminders, nowMs, deviceZone);
  const next = (reminder: Reminder): Occurrence | null =>
    nextOccurrence(reminder, nowMs, deviceZone, (date) => settled.has(doseKey({ reminderId: reminder.id, date })));
  const moved = (reminder: Reminder): Reminder =>
    away.includes(reminder) ? { ...reminder, timeZone: deviceZone } : reminder;

  const medicines = new Map(away.filter(({ enabled }) => enabled).map((reminder) => [medicineKey(reminder), reminder]));
  return [...medicines.values()].map((reminder) => {
    const course = reminders.filter((other) => medicineKey(other) === medicineKey(reminder));
    const nextAt = (rules: Reminder[]): number =>
      Math.min(...rules.map((rule) => next(rule)?.at.getTime() ?? Infinity));
    const homeAtMs = nextAt(course);
    // Up to the next dose that is still open, so that one recorded early counts as the dose before.
    const until = new Date(homeAtMs === Infinity ? nowMs : homeAtMs);
    const earlier = course.flatMap((rule) =>
      occurrences(rule, new Date(nowMs - LONGEST_INTERVAL_MS), until, deviceZone),
    );
    const previousMs = Math.min(nowMs, Math.max(...earlier.map(({ at }) => at.getTime())));
    const outcome = (atMs: number): TravelOutcome => ({
      nextAtMs: atMs === Infinity ? null : atMs,
      gapMs: Number.isFinite(atMs - previousMs) ? atMs - previousMs : null,
    });
    return {
      reminder,
      home: outcome(homeAtMs),
      local: outcome(nextAt(course.map(moved))),
      passesOverDose: course.some((rule) => (next(moved(rule))?.date ?? "9999") > (next(rule)?.date ?? "9999")),
    };
  });
}
