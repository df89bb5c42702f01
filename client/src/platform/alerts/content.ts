import { alertSchema, SNOOZE_MINUTES, type Alert } from "@senior-pet-care/core";
import { z } from "zod";
import type { AlertAnswer, TestArrival } from "./types";

const SNOOZE = { action: "snooze", title: `Snooze ${SNOOZE_MINUTES} min` };

export const ALERT_BUTTONS: Partial<Record<Alert["kind"], { action: string; title: string }[]>> = {
  dose: [{ action: "given", title: "Given" }, SNOOZE],
  appointment: [{ action: "given", title: "Done" }, SNOOZE],
};

/** A phone stores the alert as JSON text, and a browser as an object. */
function parseIfText(value: unknown): unknown {
  if (typeof value !== "string") return value;
  try {
    return JSON.parse(value);
  } catch {
    return null;
  }
}

const dataSchema = z
  .object({
    alert: z.preprocess(parseIfText, alertSchema).nullable().catch(null),
    // Only a path inside the app, so that a push message cannot send anyone to another site.
    href: z
      .string()
      .regex(/^\/(?![/\\])/)
      .nullable()
      .catch(null),
  })
  .catch({ alert: null, href: null });

export function readNotificationData(data: unknown): Pick<AlertAnswer, "alert" | "href"> {
  return dataSchema.parse(data);
}

/** Null for any alert but a test. */
export function arrivalOf(alert: Alert | null, shownAtMs: number, appWasOpen: boolean): TestArrival | null {
  return alert?.kind === "test" && "atMs" in alert.trigger
    ? { dueAtMs: alert.trigger.atMs, shownAtMs, appWasOpen }
    : null;
}

export function readAction(identifier: string): AlertAnswer["action"] {
  return identifier === "given" || identifier === "snooze" ? identifier : "open";
}
