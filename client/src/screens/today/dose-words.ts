import {
  describeInstant,
  describePlannedTime,
  doseLabel,
  doseState,
  HOUR_MS,
  wallClockAt,
  type Dose,
  type DoseState,
} from "@senior-pet-care/core";
import type { Now } from "@/reminders/use-now";
import type { IconName, Tone } from "@/ui";

export interface DoseWords {
  /** On the device's clock. */
  time: string;
  title: string;
  /** The dose, and the planned time at home if that differs. */
  details: string[];
  /** The button that records it. It must not read as if the dose had been given. */
  action: string;
  status: { label: string; tone: Tone; icon: IconName };
}

const LOOKS: Record<DoseState, Omit<DoseWords["status"], "label">> = {
  due: { tone: "secondary", icon: "time-outline" },
  unrecorded: { tone: "warning", icon: "help-circle-outline" },
  given: { tone: "success", icon: "checkmark-circle" },
  skipped: { tone: "secondary", icon: "remove-circle-outline" },
};

export function isAboutNow({ at }: Dose, nowMs: number): boolean {
  return Math.abs(at.getTime() - nowMs) <= HOUR_MS;
}

/** `hasAlerted` marks a dose that came due, and was then moved to a time that is still ahead. */
export function doseWords(dose: Dose, { nowMs, deviceZone }: Now, hasAlerted = false): DoseWords {
  const { reminder, record } = dose;
  const state = doseState(dose, nowMs);
  const planned = wallClockAt(dose.at.getTime(), deviceZone);
  const verb = reminder?.type === "appointment" ? "Done" : "Given";

  let given = verb;
  if (record?.at) {
    const { date, time } = wallClockAt(Date.parse(record.at), deviceZone);
    given += date === planned.date ? ` at ${time}` : ` ${describeInstant(Date.parse(record.at), nowMs, deviceZone)}`;
  }
  const due = hasAlerted ? "Alerted earlier, not recorded" : isAboutNow(dose, nowMs) ? "Due soon" : "Due later";
  const label = { due, unrecorded: "Not recorded", skipped: "Skipped", given }[state];
  const words = { time: planned.time, action: `Mark ${verb.toLowerCase()}`, status: { ...LOOKS[state], label } };

  // A record tells what was given then, whatever the reminder says now.
  if (!reminder || (record && record.label !== doseLabel(reminder))) {
    return { ...words, title: record?.label ?? "", details: [] };
  }
  const atHome = describePlannedTime(reminder, dose.at.getTime(), deviceZone);
  return {
    ...words,
    title: reminder.title,
    details: [reminder.dose ?? "", atHome === reminder.time ? "" : atHome].filter(Boolean),
  };
}

/** "2 of 5 recorded" */
export function describeProgress(doses: Dose[]): string {
  return `${doses.filter(({ record }) => record).length} of ${doses.length} recorded`;
}
