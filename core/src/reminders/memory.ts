import { z } from "zod";
import { reminderSchema } from "../schemas/records";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../time/calendar";
import { doseKey, type DoseRef } from "./doses";
import { occurrences } from "./occurrences";
import { openDoses, type Household } from "./plan";

export const SNOOZE_MINUTES = 10;
/** Longer than a change of time and zone together can move a dose. */
export const ALERT_MEMORY_DAYS = 3;
/** A clock that is set back further than this was wrong, and what came due by it has yet to come. */
const CLOCK_CORRECTION_MS = 2 * HOUR_MS;

const doseRefSchema = z.object({ reminderId: z.string(), date: z.string() });

/** What one device knows about its own alerts. It never syncs. */
export const alertMemorySchema = z.object({
  /** When the alerts were last set, and from which rules, each with its zone filled in. */
  armedAtMs: z.number(),
  armed: z.array(
    reminderSchema.pick({
      id: true,
      repeat: true,
      time: true,
      weekdays: true,
      intervalDays: true,
      startDate: true,
      endDate: true,
      timeZone: true,
    }),
  ),
  /** Doses whose time has come here. Moving one to a later time or zone must not alert for it twice. */
  cameDue: z.array(doseRefSchema.extend({ atMs: z.number() })),
  snoozes: z.array(doseRefSchema.extend({ untilMs: z.number() })),
  /** The latest answers to alerts, because the OS can report one more than once. */
  answers: z.array(z.string()),
});

export type AlertMemory = z.output<typeof alertMemorySchema>;

export const EMPTY_ALERT_MEMORY: AlertMemory = { armedAtMs: 0, armed: [], cameDue: [], snoozes: [], answers: [] };

/** The doses that have come due by `nowMs`, under the rules from which the alerts were set. */
export function dosesComeDue(memory: AlertMemory, nowMs: number): AlertMemory["cameDue"] {
  const oldestMs = nowMs - ALERT_MEMORY_DAYS * DAY_MS;
  const from = new Date(Math.max(memory.armedAtMs + 1, oldestMs));
  const recent = memory.armed.flatMap((rule) =>
    occurrences(rule, from, new Date(nowMs + 1), "UTC").map(({ date, at }) => ({
      reminderId: rule.id,
      date,
      atMs: at.getTime(),
    })),
  );
  const wasClockWrong = memory.armedAtMs > nowMs + CLOCK_CORRECTION_MS;
  const earlier = memory.cameDue.filter(({ atMs }) => atMs >= oldestMs && (atMs <= nowMs || !wasClockWrong));
  return [...new Map([...recent, ...earlier].map((dose) => [doseKey(dose), dose])).values()];
}

/** Brings the memory up to `nowMs`, at which the alerts are about to be set from `household`. */
export function advanceMemory(
  memory: AlertMemory,
  household: Household,
  nowMs: number,
  deviceZone: string,
): AlertMemory {
  const isOpen = openDoses(household);
  return {
    armedAtMs: nowMs,
    // An appointment that moves should alert again, and a second alert for one harms nobody.
    armed: household.reminders
      .filter(({ enabled, type }) => enabled && type !== "appointment")
      .map(({ id, repeat, time, weekdays, intervalDays, startDate, endDate, timeZone }) => {
        return { id, repeat, time, weekdays, intervalDays, startDate, endDate, timeZone: timeZone ?? deviceZone };
      }),
    cameDue: dosesComeDue(memory, nowMs),
    snoozes: memory.snoozes.filter((snooze) => snooze.untilMs > nowMs && isOpen(snooze)),
    answers: memory.answers,
  };
}

export function withSnooze(memory: AlertMemory, dose: DoseRef, nowMs: number): AlertMemory {
  const others = memory.snoozes.filter((snooze) => doseKey(snooze) !== doseKey(dose));
  return { ...memory, snoozes: [...others, { ...dose, untilMs: nowMs + SNOOZE_MINUTES * MINUTE_MS }] };
}
