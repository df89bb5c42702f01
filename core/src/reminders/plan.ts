import type { Alert } from "./alert";
import { alertFor, endOf, refillAlert } from "./alert-text";
import { planDated, type Reach } from "./dated-alerts";
import { recordsByDose, type DoseHistory } from "./doses";
import { planFollowUps } from "./follow-ups";
import type { AlertMemory } from "./memory";
import { openDoses, type Household } from "./open-doses";
import { amountAt, doseKey, upcomingDoses, type DoseRef } from "./planned-doses";
import { planRepeating } from "./repeating-alerts";
import type { Now } from "./wording";

export interface AlertLimits {
  /** How many alerts may be pending at once. */
  slots: number;
  /** Whether the OS has a repeating trigger that keeps to a named zone. */
  canRepeat: boolean;
}

// iOS keeps 64 notifications and Android 500 alarms. The rest is left for calls, the test alert and the system.
export const IOS_LIMITS: AlertLimits = { slots: 60, canRepeat: true };
export const ANDROID_LIMITS: AlertLimits = { slots: 490, canRepeat: false };

export interface PlanInput extends Household, Now {
  memory: Pick<AlertMemory, "cameDue" | "snoozes" | "refills">;
  limits: AlertLimits;
  /** Alerts about no dose, which the plan must make room for. */
  careAlerts?: readonly Alert[];
}

export interface AlertPlan {
  /** Most urgent first. */
  alerts: Alert[];
  /** Null if the alerts never run out. */
  reach: Reach | null;
}

/** The most of the slots that each kind may take, so that the doses themselves always keep some. */
const MAX_SHARES = { snoozes: 1 / 4, followUps: 1 / 2, refills: 1 / 20, careAlerts: 1 / 20 };

/** The keys of the doses that must not alert at their time: those recorded, and those that came due once already. */
export function spentDoses(history: DoseHistory, cameDue: readonly DoseRef[]): Set<string> {
  return new Set([...recordsByDose(history).keys(), ...cameDue.map(doseKey)]);
}

/** The alerts that the device should hold. Pure: the same household and time give the same plan, in the same order. */
export function planAlerts(input: PlanInput): AlertPlan {
  const { memory, nowMs, deviceZone, hour12, limits, careAlerts = [] } = input;
  const now = { nowMs, deviceZone, hour12 };
  const pets = new Map(input.pets.map(({ id, name, care }) => [id, { petName: name, care }]));
  const sources = input.reminders
    .flatMap((reminder) => {
      const pet = pets.get(reminder.petId);
      return pet && reminder.enabled && !reminder.deleted ? [{ reminder, ...pet }] : [];
    })
    .sort((a, b) => (a.reminder.petId + a.reminder.id < b.reminder.petId + b.reminder.id ? -1 : 1));
  const sourceOf = (id: string): (typeof sources)[number] | undefined => sources.find((it) => it.reminder.id === id);
  const capped = (alerts: readonly Alert[], share: number): Alert[] =>
    alerts.slice(0, Math.floor(limits.slots * share));

  const openDose = openDoses(input, now);
  const snoozes = memory.snoozes.flatMap(({ untilMs: atMs, ...ref }) => {
    const [source, planned] = [sourceOf(ref.reminderId), openDose(ref)];
    if (!source || !planned || atMs === null || atMs <= nowMs || atMs >= endOf(source)) return [];
    const dose = { ...planned, amount: amountAt(source.reminder, planned, nowMs, now) };
    return alertFor(`snooze/${doseKey(ref)}`, [{ ...source, dose, purpose: "dose" }], { atMs }, now);
  });
  const refills = [...memory.refills]
    .sort((a, b) => a.atMs - b.atMs)
    .flatMap(({ reminderId, atMs, runsOutAtMs }) => {
      const source = sourceOf(reminderId);
      return source && atMs > nowMs && atMs < endOf(source) ? refillAlert(source, atMs, runsOutAtMs, now) : [];
    });
  const followUps = planFollowUps(sources, recordsByDose(input), memory, now);
  const extras = [
    ...capped(followUps.sure, MAX_SHARES.followUps),
    ...capped(refills, MAX_SHARES.refills),
    ...capped(careAlerts, MAX_SHARES.careAlerts),
  ];
  const snoozed = capped(snoozes, MAX_SHARES.snoozes);

  const slots = limits.slots - snoozed.length - extras.length;
  const context = { ...now, slots, spent: spentDoses(input, memory.cameDue) };
  const unfinished = sources.filter(({ reminder }) => !upcomingDoses(reminder, now).next().done);
  const repeating = limits.canRepeat ? planRepeating(unfinished, context) : { alerts: [], rest: unfinished };
  const dated = planDated(repeating.rest, { ...context, slots: slots - repeating.alerts.length });
  const alerts = [...snoozed, ...repeating.alerts, ...dated.alerts, ...extras, ...followUps.further];
  return { alerts: alerts.slice(0, limits.slots), reach: dated.reach };
}
