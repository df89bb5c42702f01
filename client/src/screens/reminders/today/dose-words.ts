import {
  describeInstant,
  describePlannedTime,
  describeTime,
  doseState,
  isMedicine,
  wallClockAt,
  type Dose,
  type DoseRecord,
  type DoseState,
  type Now,
} from "@senior-pet-care/core";
import { byWhom, type NameOf } from "@/reminders/people";
import type { IconName, Tone } from "@/ui";

export interface StateLook {
  label: string;
  tone: Tone;
  icon: IconName;
}

/** Each state has a shape of its own, so that colour never carries it alone. */
export const STATE_LOOKS: Record<DoseState, StateLook> = {
  later: { label: "Due later", tone: "secondary", icon: "time-outline" },
  due: { label: "Due now", tone: "teal", icon: "alarm" },
  missed: { label: "Not recorded", tone: "warning", icon: "help-circle-outline" },
  given: { label: "Given", tone: "success", icon: "checkmark-circle" },
  twice: { label: "Given twice", tone: "danger", icon: "warning" },
  skipped: { label: "Skipped", tone: "secondary", icon: "remove-circle-outline" },
  paused: { label: "Paused", tone: "muted", icon: "pause" },
  untracked: { label: "Before this reminder was added", tone: "muted", icon: "ellipse-outline" },
};

const isOnlyDone = ({ reminder }: Dose): boolean => reminder !== null && !isMedicine(reminder);

export function timeHere(atMs: number, { deviceZone, hour12 }: Now): string {
  return describeTime(wallClockAt(atMs, deviceZone).time, hour12);
}

export interface DoseWords {
  /** On the device's clock. */
  time: string;
  /** The amount, and the planned time at home if that differs. */
  details: string[];
  /** The button that records it. It must not read as if the dose had been given. */
  action: string;
  state: DoseState;
  status: StateLook;
}

function statusLabel(dose: Dose, state: DoseState, nowMs: number, cameDue: boolean): string {
  const isAhead = dose.atMs > nowMs;
  if (state === "paused" && dose.reminder?.deleted !== false) return "Reminder deleted";
  if (state !== "due" && state !== "later") return STATE_LOOKS[state].label;
  if (isAhead && cameDue) return "Was due earlier, not recorded";
  return isAhead && state === "due" ? "Due soon" : STATE_LOOKS[state].label;
}

/** `cameDue` marks a dose whose time came on this device, before it heard that the dose had been moved to later. */
export function doseWords(dose: Dose, now: Now, cameDue = false): DoseWords {
  const state = doseState(dose, now.nowMs);
  const time = timeHere(dose.atMs, now);
  const atHome = dose.planned ? describePlannedTime(dose.planned, now) : time;
  return {
    time,
    details: [dose.amount ?? "", atHome === time ? "" : atHome].filter(Boolean),
    action: dose.reminder?.type === "reading" ? "Enter reading" : isOnlyDone(dose) ? "Mark done" : "Mark given",
    state,
    status: { ...STATE_LOOKS[state], label: statusLabel(dose, state, now.nowMs, cameDue) },
  };
}

/** "Given at 08:02", "Given by Anna, yesterday at 22:10". The owner's own records name nobody unless a dose has two. */
export function describeRecord(dose: Dose, record: DoseRecord, now: Now, nameOf: NameOf): string {
  const name = nameOf(record.createdBy, record.petId);
  const by = byWhom(name === "you" && dose.records.length === 1 ? null : name);
  if (record.status === "skipped") return `Skipped${by}`;
  const head = `${isOnlyDone(dose) ? "Done" : "Given"}${by}`;
  if (!record.at) return `${head}, time not known`;
  const atMs = Date.parse(record.at);
  const isSameDay = wallClockAt(atMs, now.deviceZone).date === wallClockAt(dose.atMs, now.deviceZone).date;
  if (by) return `${head}, ${isSameDay ? timeHere(atMs, now) : describeInstant(atMs, now)}`;
  return `${head} ${isSameDay ? `at ${timeHere(atMs, now)}` : describeInstant(atMs, now)}`;
}

/** The planned doses that call for a record, or have one. */
export function countedDoses(doses: Dose[]): Dose[] {
  return doses.filter(({ planned }) => planned && !planned.isPaused);
}

/** "2 of 5 recorded" */
export function describeProgress(counted: Dose[]): string {
  return `${counted.filter(({ records }) => records.length > 0).length} of ${counted.length} recorded`;
}
