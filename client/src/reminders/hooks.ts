import {
  addCalendarDays,
  ALERT_MEMORY_DAYS,
  doseKey,
  dosesComeDue,
  dosesOfDay,
  LAST_DATE,
  nextOccurrence,
  PLANNED_DATE_SPREAD_DAYS,
  settledDoses,
  type CalendarDate,
  type Dose,
  type DoseRef,
  type Occurrence,
  type Reminder,
} from "@senior-pet-care/core";
import { useMemo } from "react";
import { useStore } from "zustand";
import type { NotificationPermission } from "@/platform/alerts/types";
import { useDoses, usePreference, useReminders, useToday } from "@/store";
import { alertMemoryPreference } from "./preferences";
import { reminders as service } from "./service";
import { useNow } from "./use-now";

export interface DosesOfDay {
  /** Undefined while loading, or if the store could not be read. */
  doses: Dose[] | undefined;
  error: Error | null;
  retry(): void;
}

/** The doses of one day on the device's calendar, with their records. Without `petId`, all pets'. */
export function useDosesOfDay(day: CalendarDate, petId?: string): DosesOfDay {
  const { deviceZone } = useNow();
  const reminders = useReminders(petId);
  const records = useDoses({
    petId,
    from: addCalendarDays(day, -PLANNED_DATE_SPREAD_DAYS),
    to: addCalendarDays(day, PLANNED_DATE_SPREAD_DAYS),
  });
  const doses = useMemo(
    () => reminders.data && records.data && dosesOfDay(reminders.data, records.data, day, deviceZone),
    [reminders.data, records.data, day, deviceZone],
  );
  return {
    doses,
    error: reminders.error ?? records.error,
    retry: () => void Promise.all([reminders.refetch(), records.refetch()]),
  };
}

/** By `doseKey`, the recent and coming doses that will not alert: those recorded, and those that came due already. */
export function useSettledDoses(): ReadonlyMap<string, DoseRef> {
  const { nowMs } = useNow();
  const { data: records } = useDoses({ from: addCalendarDays(useToday(), -ALERT_MEMORY_DAYS), to: LAST_DATE });
  const [memory] = usePreference(alertMemoryPreference);
  return useMemo(() => settledDoses(records ?? [], dosesComeDue(memory, nowMs)), [records, memory, nowMs]);
}

/** Gives the function that tells when a reminder will next alert. */
export function useNextAlert(): (reminder: Reminder) => Occurrence | null {
  const { nowMs, deviceZone } = useNow();
  const settled = useSettledDoses();
  return (reminder) =>
    nextOccurrence(reminder, nowMs, deviceZone, (date) => settled.has(doseKey({ reminderId: reminder.id, date })));
}

/** Null if none of the pet's reminders has a dose to come. */
export function useNextReminder(petId: string): (Occurrence & { reminder: Reminder }) | null {
  const nextAlert = useNextAlert();
  const coming = (useReminders(petId).data ?? []).flatMap((reminder) => {
    const next = nextAlert(reminder);
    return next ? [{ ...next, reminder }] : [];
  });
  return coming.sort((a, b) => a.at.getTime() - b.at.getTime())[0] ?? null;
}

/** Null until the device has answered. It is read again on each return to the app. */
export function useNotificationPermission(): NotificationPermission | null {
  return useStore(service.state, ({ access }) => access?.permission ?? null);
}
