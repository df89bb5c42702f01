import {
  alertFingerprint,
  dosesOfAlert,
  LATE_ALERT_MS,
  planAlerts,
  type Alert,
  type DoseRef,
  type PlanInput,
  type Reach,
  openDoses,
} from "@senior-pet-care/core";
import type { AlertDevice, HeldAlert } from "@/platform/alerts/types";

export interface Outcome {
  reach: Reach | null;
  /** The soonest dated alert that is set. */
  nextAtMs: number | null;
  /** The device refused at least one change. */
  failed: boolean;
}

interface Options {
  /** Sets even the alerts that look right, because what the device lists need not be armed, or armed exactly. */
  rearm: boolean;
  now(): number;
}

/** A repeating alert counts as the most urgent. */
function dueAtMs({ alert }: Pick<HeldAlert, "alert">): number {
  return alert && "atMs" in alert.trigger ? alert.trigger.atMs : -Infinity;
}

function isStillWanted(alert: Alert | null, shownAtMs: number, openDose: (dose: DoseRef) => unknown): boolean {
  return (
    alert !== null && (["test", "refill", "care"].includes(alert.kind) || dosesOfAlert(alert, shownAtMs).some(openDose))
  );
}

/**
 * Makes the device hold the planned alerts and no others, touching only those that differ. It keeps no state of its
 * own: stopped at any point, the next run finishes the work.
 */
export async function applyPlan(
  device: AlertDevice,
  input: Omit<PlanInput, "limits">,
  { rearm, now }: Options,
): Promise<Outcome> {
  const { nowMs } = input;
  const openDose = openDoses(input, input);
  const pending = await device.pending();
  // An alert whose time has passed may be on its way. No plan holds it any more, and cancelling it would lose it.
  const kept = pending.filter((held) => {
    const isLate = dueAtMs(held) <= nowMs && dueAtMs(held) > nowMs - LATE_ALERT_MS;
    return (isLate || held.alert?.kind === "test") && isStillWanted(held.alert, nowMs, openDose);
  });
  const lateCount = kept.filter(({ alert }) => alert?.kind !== "test").length;
  const slots = Math.max(device.limits.slots - lateCount, 1);
  const { alerts, reach } = planAlerts({ ...input, limits: { ...device.limits, slots } });

  let failed = false;
  const attempt = (change: Promise<void>): Promise<void> =>
    change.catch((error: unknown) => {
      if (!failed) console.warn("An alert could not be changed", error);
      failed = true;
    });

  // Cancelling comes first, to make room. The soonest go last and come back first, so they are unset only briefly.
  const wantedIds = new Set([...alerts, ...kept].map(({ id }) => id));
  const strays = pending.filter(({ id }) => !wantedIds.has(id)).sort((a, b) => dueAtMs(b) - dueAtMs(a) || 0);
  for (const { id } of strays) await attempt(device.cancel(id));

  const heldById = new Map(pending.map(({ id, alert }) => [id, alert]));
  for (const alert of alerts) {
    const held = heldById.get(alert.id);
    if (held && !rearm && alertFingerprint(held) === alertFingerprint(alert)) continue;
    const heldAtMs = dueAtMs({ alert: held ?? null });
    const firedMeanwhile = heldAtMs > nowMs && heldAtMs <= now();
    if (!firedMeanwhile) await attempt(device.schedule(alert));
  }

  for (const { id, alert, shownAtMs } of await device.shown()) {
    if (!isStillWanted(alert, shownAtMs, openDose)) await attempt(device.dismiss(id));
  }
  const dated = alerts.map((alert) => dueAtMs({ alert })).filter(Number.isFinite);
  return { reach, nextAtMs: dated.length > 0 ? Math.min(...dated) : null, failed };
}
