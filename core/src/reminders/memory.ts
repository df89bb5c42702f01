import { z } from "zod";
import { FIRST_SLOT, flatReminderSchema, type Reminder } from "../schemas/reminders";
import { addCalendarDays, DAY_MS, HOUR_MS } from "../time/calendar";
import { instantOf, wallClockAt } from "../time/zones";
import { occurrences } from "./occurrences";
import { openDoses, type Household } from "./open-doses";
import { todayOf } from "./overlaps";
import { doseKey, type DoseRef } from "./planned-doses";
import { hasEnded, timedDoses } from "./regimen";
import { REFILL_ALERT_DAYS, stockLevel } from "./stock";
import type { Now } from "./wording";

export const SNOOZE_MINUTES = 10;
/** Longer than a change of time and zone together can move a dose. */
export const ALERT_MEMORY_DAYS = 3;
/** A clock that is set back further than this was wrong, and what came due by it has yet to come. */
const CLOCK_CORRECTION_MS = 2 * HOUR_MS;
const REFILL_TIME = "10:00";

const slot = z.string().default(FIRST_SLOT);
const doseRefSchema = z.object({ reminderId: z.string(), slot, date: z.string() });

/** What one device knows about its own alerts. It never syncs. */
export const alertMemorySchema = z.object({
  /** When the alerts were last set, and from which rules, each with its zone filled in. */
  armedAtMs: z.number(),
  armed: z.array(
    flatReminderSchema
      .omit({ petId: true, type: true, title: true, dose: true, leadMinutes: true, enabled: true, updatedAt: true })
      .extend({ slot, delayMs: z.number().optional() }),
  ),
  /** Doses whose time has come here. An earlier move that this device hears of late must not make one alert twice. */
  cameDue: z.array(doseRefSchema.extend({ atMs: z.number() })),
  /** Doses that are quiet until they alert at `untilMs`, or for good if that is null. */
  snoozes: z.array(doseRefSchema.extend({ untilMs: z.number().nullable() })),
  /** The one refill alert that each count of a stock gets. */
  refills: z
    .array(
      z.object({ reminderId: z.string(), countedAt: z.string(), atMs: z.number(), runsOutAtMs: z.number().nullable() }),
    )
    .default([]),
  /** The latest answers to alerts, because the OS can report one more than once. */
  answers: z.array(z.string()),
});

export type AlertMemory = z.output<typeof alertMemorySchema>;

export const EMPTY_ALERT_MEMORY: AlertMemory = {
  armedAtMs: 0,
  armed: [],
  cameDue: [],
  snoozes: [],
  refills: [],
  answers: [],
};

/** The doses that have come due by `nowMs`, under the rules from which the alerts were set. */
export function dosesComeDue(memory: AlertMemory, nowMs: number): AlertMemory["cameDue"] {
  const oldestMs = nowMs - ALERT_MEMORY_DAYS * DAY_MS;
  const fromMs = Math.max(memory.armedAtMs + 1, oldestMs);
  const recent = memory.armed.flatMap(({ delayMs = 0, ...rule }) =>
    occurrences(rule, new Date(fromMs - delayMs), new Date(nowMs + 1 - delayMs), "UTC").map(({ date, at }) => ({
      reminderId: rule.id,
      slot: rule.slot,
      date,
      atMs: at.getTime(),
    })),
  );
  const wasClockWrong = memory.armedAtMs > nowMs + CLOCK_CORRECTION_MS;
  const earlier = memory.cameDue.filter(({ atMs }) => atMs >= oldestMs && (atMs <= nowMs || !wasClockWrong));
  return [...new Map([...recent, ...earlier].map((dose) => [doseKey(dose), dose])).values()];
}

function rulesOf(reminder: Reminder, { pets }: Household, now: Now): AlertMemory["armed"] {
  const pet = pets.find(({ id }) => id === reminder.petId);
  if (!pet) return [];
  const { id, regimen, times } = reminder;
  const timeZone = reminder.timeZone ?? now.deviceZone;
  return regimen
    .filter((step) => !hasEnded(step, todayOf(reminder, now)))
    .flatMap((step) => {
      const { doses: _doses, ...rule } = step;
      return timedDoses(step, times).map(({ slot, time }) => ({
        ...rule,
        id,
        slot,
        time,
        timeZone,
        delayMs: pet.care?.delayMs,
      }));
    });
}

function refillOf(reminder: Reminder, memory: AlertMemory, household: Household, now: Now): AlertMemory["refills"] {
  const { id: reminderId, stock } = reminder;
  if (!stock) return [];
  const known = memory.refills.find((it) => it.reminderId === reminderId && it.countedAt === stock.countedAt);
  if (known && known.atMs <= now.nowMs) return [known];
  const level = stockLevel(reminder, household, now);
  if (level === null || level === "unknown" || !(level.isLow || level.runsOutAtMs)) return [];
  const { runsOutAtMs } = level;
  const lowAtMs = Math.max(now.nowMs, (runsOutAtMs ?? 0) - REFILL_ALERT_DAYS * DAY_MS);
  const { date } = wallClockAt(lowAtMs, now.deviceZone);
  const atMs = [date, addCalendarDays(date, 1)]
    .map((day) => instantOf(day, REFILL_TIME, now.deviceZone))
    .find((instantMs) => instantMs > now.nowMs)!;
  return [{ reminderId, countedAt: stock.countedAt, atMs, runsOutAtMs }];
}

/** Brings the memory up to now, when the alerts are about to be set from `household`. */
export function advanceMemory(memory: AlertMemory, household: Household, now: Now): AlertMemory {
  const { nowMs } = now;
  const openDose = openDoses(household, now);
  const live = household.reminders.filter(({ enabled, deleted }) => enabled && !deleted);
  return {
    armedAtMs: nowMs,
    // An appointment that moves should alert again, and a second alert for one harms nobody.
    armed: live.filter(({ type }) => type !== "appointment").flatMap((reminder) => rulesOf(reminder, household, now)),
    cameDue: dosesComeDue(memory, nowMs),
    snoozes: memory.snoozes.filter((snooze) => {
      const dose = openDose(snooze);
      return dose && (snooze.untilMs ?? dose.atMs + DAY_MS) > nowMs;
    }),
    refills: live.flatMap((reminder) => refillOf(reminder, memory, household, now)),
    answers: memory.answers,
  };
}

/** Makes a dose alert once more at `untilMs` and not before. With null, it does not alert again. */
export function withSnooze(
  memory: AlertMemory,
  { reminderId, slot, date }: DoseRef,
  untilMs: number | null,
): AlertMemory {
  const snooze = { reminderId, slot, date, untilMs };
  return { ...memory, snoozes: [...memory.snoozes.filter((other) => doseKey(other) !== doseKey(snooze)), snooze] };
}
