import type { DoseRecord, Pet, Reminder } from "../schemas/records";
import type { CalendarDate } from "../time/calendar";
import type { Alert } from "./alert";
import { singleAlert } from "./alert-text";
import { planDated, type Reach } from "./dated-alerts";
import { doseKey, recordsByDose, type DoseRef } from "./doses";
import type { AlertMemory } from "./memory";
import { nextOccurrence } from "./occurrences";
import { planRepeating } from "./repeating-alerts";

export interface AlertLimits {
  /** How many alerts may be pending at once. */
  slots: number;
  /** Whether the OS has a repeating trigger that keeps to a named zone. */
  canRepeat: boolean;
}

// iOS keeps 64 notifications and Android 500 alarms. The rest is left for calls, the test alert and the system.
export const IOS_LIMITS: AlertLimits = { slots: 60, canRepeat: true };
export const ANDROID_LIMITS: AlertLimits = { slots: 490, canRepeat: false };

export interface Household {
  pets: readonly Pick<Pet, "id" | "name">[];
  reminders: readonly Reminder[];
  /** At least those planned from three days ago onwards. */
  records: readonly DoseRecord[];
}

export interface PlanInput extends Household {
  memory: Pick<AlertMemory, "cameDue" | "snoozes">;
  nowMs: number;
  deviceZone: string;
  limits: AlertLimits;
}

export interface AlertPlan {
  /** Most urgent first. */
  alerts: Alert[];
  /** Null if the alerts never run out. */
  reach: Reach | null;
}

const MAX_SNOOZE_SHARE = 1 / 3;

/** Tells whether a dose still calls for attention: its reminder is on, its pet exists and nobody has recorded it. */
export function openDoses({ pets, reminders, records }: Household): (dose: DoseRef) => boolean {
  const petIds = new Set(pets.map(({ id }) => id));
  const live = new Set(reminders.filter(({ enabled, petId }) => enabled && petIds.has(petId)).map(({ id }) => id));
  const recorded = recordsByDose(records);
  return (dose) => live.has(dose.reminderId) && !recorded.has(doseKey(dose));
}

/** The doses that must not alert at their planned time: those recorded, and those that have come due once already. */
export function settledDoses(records: readonly DoseRecord[], cameDue: readonly DoseRef[]): Map<string, DoseRef> {
  return new Map([...recordsByDose(records).values(), ...cameDue].map((dose) => [doseKey(dose), dose]));
}

/** The alerts that the device should hold. Pure: the same household and time give the same plan, in the same order. */
export function planAlerts(input: PlanInput): AlertPlan {
  const { memory, nowMs, deviceZone, limits } = input;
  const petNames = new Map(input.pets.map(({ id, name }) => [id, name]));
  const reminders = input.reminders
    .flatMap((reminder) => {
      const petName = petNames.get(reminder.petId);
      return petName !== undefined && reminder.enabled ? [{ reminder, petName }] : [];
    })
    .sort((a, b) => (a.reminder.petId + a.reminder.id < b.reminder.petId + b.reminder.id ? -1 : 1));

  const isOpen = openDoses(input);
  const snoozed = memory.snoozes
    .flatMap(({ untilMs: atMs, ...dose }) => {
      const source = reminders.find(({ reminder }) => reminder.id === dose.reminderId);
      if (!source || atMs <= nowMs || !isOpen(dose)) return [];
      const item = { ...source, date: dose.date, atMs, isLead: false };
      return [singleAlert(`snooze/${doseKey(dose)}`, item, { atMs }, deviceZone)];
    })
    .slice(0, Math.floor(limits.slots * MAX_SNOOZE_SHARE));

  const settled = settledDoses(input.records, memory.cameDue);
  const lastSettled = new Map<string, CalendarDate>();
  for (const { reminderId, date } of settled.values()) {
    if (date > (lastSettled.get(reminderId) ?? "")) lastSettled.set(reminderId, date);
  }

  const slots = limits.slots - snoozed.length;
  const unfinished = reminders.filter(({ reminder }) => nextOccurrence(reminder, nowMs, deviceZone));
  const repeating = limits.canRepeat
    ? planRepeating(unfinished, { nowMs, deviceZone, slots, lastSettled })
    : { alerts: [], rest: unfinished };
  const dated = planDated(repeating.rest, {
    nowMs,
    deviceZone,
    slots: slots - repeating.alerts.length,
    settled: new Set(settled.keys()),
  });
  return { alerts: [...snoozed, ...repeating.alerts, ...dated.alerts], reach: dated.reach };
}
