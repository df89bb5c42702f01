import { alertMemorySchema, EMPTY_ALERT_MEMORY, type AlertMemory } from "@senior-pet-care/core";
import { z } from "zod";
import type { Store } from "@/store/create-store";
import { definePreference } from "@/store/preferences";

export const alertMemoryPreference = definePreference("alert-memory", alertMemorySchema, EMPTY_ALERT_MEMORY);

/** When every alert was last set afresh, and under which permissions. */
export const lastArmingPreference = definePreference(
  "last-arming",
  z.object({ access: z.string(), atMs: z.number() }),
  { access: "", atMs: 0 },
);

/** The device's zone when the owner last chose to keep home time, so that each trip asks once. */
export const homeTimeKeptInPreference = definePreference("home-time-kept-in", z.string().nullable(), null);

/** By reminder id, the crossed edits that someone has looked at on this device. */
export const seenClashesPreference = definePreference("seen-clashes", z.record(z.string(), z.string()), {});

/** The reminders that the owner has chosen not to join to others of their name. */
export const declinedJoinsPreference = definePreference("declined-joins", z.array(z.string()), []);

/** The read and the change happen in one step, so two updates never lose each other's work. */
export async function updateAlertMemory(
  store: Store,
  update: (memory: AlertMemory) => AlertMemory,
): Promise<AlertMemory> {
  const memory = update(store.preference(alertMemoryPreference));
  await store.setPreference(alertMemoryPreference, memory);
  return memory;
}
