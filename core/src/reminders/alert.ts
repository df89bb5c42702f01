import { z } from "zod";
import { FIRST_SLOT } from "../schemas/reminders";
import { addCalendarDays, HOUR_MS } from "../time/calendar";
import { wallClockAt } from "../time/zones";
import type { DoseRef } from "./planned-doses";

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
  /** `dose` and `appointment` have buttons. `last` asks the owner to open the app. `care` says that a carer's alerts end. */
  kind: z.enum(["dose", "appointment", "reading", "lead", "shared", "refill", "last", "care", "test"]),
  title: z.string(),
  body: z.string(),
  trigger: triggerSchema,
  doses: z.array(
    z.object({
      reminderId: z.string(),
      slot: z.string().default(FIRST_SLOT),
      /** Null under a repeating trigger: it follows from when the alert was shown. */
      date: z.string().nullable(),
      /** What the alert says to give, and so what Given records. An alert that release 0.1.0 set has none. */
      amount: z.string().nullable().optional(),
    }),
  ),
  /** Sounds at alarm volume on a silenced phone. Only Android can do this. */
  ringsWhenSilent: z.boolean().default(false),
});

export type Alert = z.output<typeof alertSchema>;
export type AlertTrigger = Alert["trigger"];

/** Equal for two alerts that would look and behave the same, whatever the order of their keys. */
export function alertFingerprint({ kind, title, body, trigger, doses, ringsWhenSilent }: Alert): string {
  const when = "atMs" in trigger ? trigger.atMs : [trigger.time, trigger.timeZone, trigger.weekday];
  const about = doses.map(({ reminderId, slot, date }) => [reminderId, slot, date]);
  return JSON.stringify([kind, title, body, when, about, ringsWhenSilent]);
}

// A trigger can fire a moment before its minute begins.
const EARLY_DELIVERY_MS = 60_000;

/** The doses that an alert was shown for. When it is answered plays no part, so a late tap credits the right day. */
export function dosesOfAlert({ trigger, doses }: Alert, shownAtMs: number): (Alert["doses"][number] & DoseRef)[] {
  let shownFor = "";
  if ("time" in trigger) {
    const { date, time } = wallClockAt(shownAtMs + EARLY_DELIVERY_MS, trigger.timeZone);
    shownFor = time >= trigger.time ? date : addCalendarDays(date, -1);
  }
  return doses.map((dose) => ({ ...dose, date: dose.date ?? shownFor }));
}
