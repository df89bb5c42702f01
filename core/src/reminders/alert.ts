import { z } from "zod";
import { addCalendarDays, HOUR_MS } from "../time/calendar";
import { wallClockAt } from "../time/zones";
import type { DoseRef } from "./doses";

/**
 * How long after its time an alert may still arrive. An inexact Android alarm can take an hour, or more on low
 * battery.
 */
export const LATE_ALERT_MS = 2 * HOUR_MS;

const triggerSchema = z.union([
  z.object({ atMs: z.number() }),
  /** Fires for ever: every day if `weekday` is null, and otherwise every week. 0 is Sunday. */
  z.object({ time: z.string(), timeZone: z.string(), weekday: z.number().nullable() }),
]);

/** One notification. It travels whole in the notification's data, so the OS's list can be compared with a plan. */
export const alertSchema = z.object({
  /** Derived from what the alert is about, so that scheduling it again replaces it. */
  id: z.string(),
  /** `dose` and `appointment` have buttons. `last` asks the owner to open the app. */
  kind: z.enum(["dose", "appointment", "lead", "shared", "last", "test"]),
  title: z.string(),
  body: z.string(),
  trigger: triggerSchema,
  /** Under a repeating trigger the date is null: it follows from when the alert was shown. */
  doses: z.array(z.object({ reminderId: z.string(), date: z.string().nullable() })),
  /** Sounds at alarm volume on a silenced phone. Only Android can do this. */
  ringsWhenSilent: z.boolean().default(false),
});

export type Alert = z.output<typeof alertSchema>;
export type AlertTrigger = Alert["trigger"];

/** Equal for two alerts that would look and behave the same, whatever the order of their keys. */
export function alertFingerprint({ kind, title, body, trigger, doses, ringsWhenSilent }: Alert): string {
  const when = "atMs" in trigger ? trigger.atMs : [trigger.time, trigger.timeZone, trigger.weekday];
  const about = doses.map(({ reminderId, date }) => [reminderId, date]);
  return JSON.stringify([kind, title, body, when, about, ringsWhenSilent]);
}

// A trigger can fire a moment before its minute begins.
const EARLY_DELIVERY_MS = 60_000;

/** The doses that an alert was shown for. When it is answered plays no part, so a late tap credits the right day. */
export function dosesOfAlert({ trigger, doses }: Alert, shownAtMs: number): DoseRef[] {
  let shownFor = "";
  if ("time" in trigger) {
    const { date, time } = wallClockAt(shownAtMs + EARLY_DELIVERY_MS, trigger.timeZone);
    shownFor = time >= trigger.time ? date : addCalendarDays(date, -1);
  }
  return doses.map(({ reminderId, date }) => ({ reminderId, date: date ?? shownFor }));
}
