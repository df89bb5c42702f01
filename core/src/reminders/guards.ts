import { isMedicine, type DoseRecord, type Reminder } from "../schemas/reminders";
import { addCalendarDays, DAY_MS, HOUR_MS } from "../time/calendar";
import { wallClockAt } from "../time/zones";
import {
  doseState,
  dosesOfDays,
  DUE_WINDOW_MS,
  isGiven,
  recordedDoses,
  recordsByDose,
  type Dose,
  type DoseHistory,
} from "./doses";
import { nextDoses, type PlannedDose } from "./planned-doses";
import { evenGapMs, shortestGapMs, stepOn } from "./regimen";
import type { Now } from "./wording";

/** A gap is short below this share of the usual one, and long above its inverse. For twice a day, 8 and 18 hours. */
const SHORT_SHARE = 2 / 3;
/** Recorded later than this, a dose may have been given at any time since, so the app does not assume that it was now. */
const LATE_RECORD_MS = 3 * HOUR_MS;
/** How far back the dose before an edit is looked for. */
export const GAP_LOOKBACK_DAYS = 35;

export function isLateRecord({ atMs }: Pick<Dose, "atMs">, nowMs: number): boolean {
  return nowMs - atMs > LATE_RECORD_MS;
}

export interface Giving {
  record: DoseRecord;
  /** The planned time, if the record has none. */
  atMs: number;
}

/** Each time that one reminder's medicine was given, oldest first. */
export function givingsOf(history: DoseHistory, reminderId: string, deviceZone: string): Giving[] {
  return recordedDoses(history, deviceZone)
    .filter((dose) => dose.reminderId === reminderId)
    .flatMap(({ records, atMs }) =>
      records.filter(isGiven).map((record) => ({ record, atMs: record.at ? Date.parse(record.at) : atMs })),
    )
    .sort((a, b) => a.atMs - b.atMs);
}

/** Two givings are too close within this time. */
export function leastGapMs({ reminder, date }: Pick<Dose, "reminder" | "date">): number {
  if (!reminder || !isMedicine(reminder)) return 0;
  const step = stepOn(reminder.regimen, date);
  return (shortestGapMs(step, reminder.times) ?? 0) * (step.repeat === "asNeeded" ? 1 : SHORT_SHARE);
}

/** Where a course changes its rhythm, the gap across the change may be as short as either step's. */
function leastGapFromMs({ record }: Giving, dose: Dose): number {
  const otherMs = record.slot !== null && dose.planned && leastGapMs({ reminder: dose.reminder, date: record.date });
  return Math.min(leastGapMs(dose), otherMs || Infinity);
}

export interface Concern {
  /** This very dose is given already, another was given too near in time, or it is not due yet. */
  kind: "given" | "close" | "early";
  /** The giving to tell of. */
  other: Giving | null;
}

/** Why the owner should be asked before a dose is recorded as given at `atMs`. */
export function concernAbout(dose: Dose, atMs: number, history: DoseHistory, deviceZone: string): Concern | null {
  const givings = givingsOf(history, dose.reminderId, deviceZone);
  const ownIds = (recordsByDose(history).get(dose.key) ?? []).map(({ id }) => id);
  const same = givings.findLast(({ record }) => ownIds.includes(record.id));
  if (same) return { kind: "given", other: same };
  const near = givings.findLast((giving) => Math.abs(atMs - giving.atMs) < leastGapFromMs(giving, dose));
  if (near) return { kind: "close", other: near };
  if (dose.atMs - atMs <= DUE_WINDOW_MS) return null;
  return { kind: "early", other: givings.findLast((giving) => giving.atMs <= atMs) ?? null };
}

/** Why a typed time cannot be when this dose was given. */
export function givenTimeProblem(dose: Dose, atMs: number, nowMs: number): string | null {
  if (atMs > nowMs) return "Choose a time that has passed";
  const isFarAhead = dose.planned && dose.atMs - atMs > Math.max(DAY_MS, leastGapMs(dose));
  return isFarAhead ? "That is long before this dose was due. Check the date" : null;
}

export interface Gap {
  /** Null if no dose is left. */
  next: PlannedDose | null;
  /** From the dose before. Null if either is missing. */
  gapMs: number | null;
}

export interface GapChange {
  before: Gap;
  after: Gap & { verdict: "short" | "long" | null };
  /** Doses that come first, and that the edit leaves as they are. */
  unmoved: PlannedDose[];
}

/** When the medicine was last given, or last due without a record, since that dose may have been given too. */
function lastDoseMs(history: DoseHistory, { id }: Reminder, now: Now): number {
  const today = wallClockAt(now.nowMs, now.deviceZone).date;
  const unrecorded = dosesOfDays(history, { from: addCalendarDays(today, -GAP_LOOKBACK_DAYS), to: today }, now).filter(
    (dose) =>
      dose.reminderId === id && dose.atMs <= now.nowMs && ["due", "missed"].includes(doseState(dose, now.nowMs)),
  );
  return Math.max(...[...unrecorded, ...givingsOf(history, id, now.deviceZone)].map(({ atMs }) => atMs));
}

/** The first gap between doses that an edit changes, counted from when the last dose was really given. */
export function gapChange(before: Reminder, after: Reminder, history: DoseHistory, now: Now): GapChange | null {
  const recorded = recordsByDose(history);
  const count = 1 + Math.max(...[...before.regimen, ...after.regimen].map(({ doses }) => doses.length));
  const [old, next] = [nextDoses(before, recorded, now, count), nextDoses(after, recorded, now, count)];
  const index = Array.from({ length: count }).findIndex((_, at) => old[at]?.atMs !== next[at]?.atMs);
  if (index < 0) return null;
  const previousMs = next[index - 1]?.atMs ?? lastDoseMs(history, before, now);
  const gapTo = (dose: PlannedDose | undefined): Gap => ({
    next: dose ?? null,
    gapMs: dose && Number.isFinite(previousMs) ? dose.atMs - previousMs : null,
  });
  const gap = gapTo(next[index]);
  const usualMs = gap.next && evenGapMs(stepOn(after.regimen, gap.next.date));
  const share = usualMs && gap.gapMs !== null ? gap.gapMs / usualMs : 1;
  const verdict = share < SHORT_SHARE ? "short" : share > 1 / SHORT_SHARE ? "long" : null;
  return { before: gapTo(old[index]), after: { ...gap, verdict }, unmoved: next.slice(0, index) };
}
