import {
  addCalendarDays,
  DAY_MS,
  doseState,
  dosesOfDays,
  evenGapMs,
  HOUR_MS,
  stepOn,
  type Dose,
  type Reminder,
} from "@senior-pet-care/core";
import { useMemo } from "react";
import { useDoseHistory, useDosesOfDay, useNow } from "@/reminders";
import { useToday } from "@/store";

const LAST_NIGHT_MS = 8 * HOUR_MS;
const RARE_DOSE_DAYS = 7;

/**
 * The doses of earlier days that still matter today. Just after midnight, last night's are the ones that the owner
 * means. And a dose that comes only every few days stays in sight, if it has no record, until the next one's day.
 */
export function useEarlierDoses(): Dose[] {
  const now = useNow();
  const today = useToday();
  const { doses: yesterdays = [] } = useDosesOfDay(addCalendarDays(today, -1));
  const from = addCalendarDays(today, -RARE_DOSE_DAYS);
  const { data: history } = useDoseHistory({ from, to: today });

  const rare = useMemo(() => {
    const isRare = ({ regimen, enabled, deleted, type }: Reminder): boolean =>
      enabled && !deleted && type !== "appointment" && (evenGapMs(stepOn(regimen, today)) ?? 0) > DAY_MS;
    const reminders = history?.reminders.filter(isRare) ?? [];
    const records = history?.records.filter(({ reminderId }) => reminders.some(({ id }) => id === reminderId)) ?? [];
    const latest = new Map(
      dosesOfDays({ reminders, records }, { from, to: today }, now).map((it) => [it.reminderId, it]),
    );
    const todays = new Set(dosesOfDays({ reminders, records }, { from: today, to: today }, now).map(({ key }) => key));
    // One that has just been recorded stays too, so that it can be undone.
    const isCurrent = (dose: Dose): boolean =>
      doseState(dose, now.nowMs) === "missed" ||
      dose.records.some(({ updatedAt }) => now.nowMs - Date.parse(updatedAt) < HOUR_MS);
    return [...latest.values()].filter((dose) => !todays.has(dose.key) && isCurrent(dose));
  }, [history, from, today, now]);

  // A second record can arrive hours later, from a phone that was offline.
  const staysFor = (dose: Dose): number => (doseState(dose, now.nowMs) === "twice" ? DAY_MS : LAST_NIGHT_MS);
  const lastNight = yesterdays.filter((dose) => now.nowMs - dose.atMs < staysFor(dose) && !dose.planned?.isPaused);
  return [...rare.filter(({ key }) => !lastNight.some((dose) => dose.key === key)), ...lastNight];
}
