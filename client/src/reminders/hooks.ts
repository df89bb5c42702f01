import {
  dosesComeDue,
  dosesOfDays,
  inOrderOfDay,
  nextDoses,
  spentDoses,
  wallClockAt,
  type CalendarDate,
  type Days,
  type Dose,
  type DoseHistory,
  type Household,
  type PlannedDose,
  type Reminder,
} from "@senior-pet-care/core";
import type { UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";
import { useStore } from "zustand";
import type { NotificationPermission } from "@/platform/alerts/types";
import { usePreference, useStoreQuery, useToday } from "@/store";
import { readHistory, readHousehold } from "./history";
import { alertMemoryPreference } from "./preferences";
import { reminders as service } from "./service";
import { undoneDoses } from "./undone-doses";
import { useNow } from "./use-now";

const TOPICS = ["reminders", "doses", "pets"] as const;

export function useDoseHistory(days: Days, petId?: string): UseQueryResult<DoseHistory> {
  return useStoreQuery([...TOPICS], ["dose-history", days, petId], (store) => readHistory(store, days, petId));
}

export function useHousehold(): UseQueryResult<Household> {
  const today = useToday();
  return useStoreQuery([...TOPICS], ["household", today], (store) => readHousehold(store, today));
}

export interface DosesOfDay {
  /** Undefined while loading, or if the store could not be read. */
  doses: Dose[] | undefined;
  error: Error | null;
  retry(): void;
}

/** The doses of one day on the device's calendar, paused ones included. Without `petId`, all pets'. */
export function useDosesOfDay(day: CalendarDate, petId?: string): DosesOfDay {
  const now = useNow();
  const undone = useStore(undoneDoses);
  const { data: history, error, refetch } = useDoseHistory({ from: day, to: day }, petId);
  const doses = useMemo(() => {
    if (!history) return undefined;
    const listed = dosesOfDays(history, { from: day, to: day }, now);
    const gone = Object.values(undone).filter(
      (dose) =>
        (petId ?? dose.petId) === dose.petId &&
        !history.reminders.some(({ id, deleted }) => id === dose.reminderId && !deleted) &&
        wallClockAt(dose.atMs, now.deviceZone).date === day &&
        !listed.some(({ key }) => key === dose.key),
    );
    return [...listed, ...gone].sort(inOrderOfDay);
  }, [history, undone, day, petId, now]);
  return { doses, error, retry: () => void refetch() };
}

/** The keys of the recent and coming doses that will not alert: those recorded, and those that came due already. */
export function useSpentDoses(): ReadonlySet<string> | undefined {
  const { nowMs } = useNow();
  const { data: household } = useHousehold();
  const [memory] = usePreference(alertMemoryPreference);
  return useMemo(() => household && spentDoses(household, dosesComeDue(memory, nowMs)), [household, memory, nowMs]);
}

/** Gives the function that finds the dose for which a reminder will next alert. Undefined while loading. */
export function useNextDose(): ((reminder: Reminder) => PlannedDose | undefined) | undefined {
  const now = useNow();
  const spent = useSpentDoses();
  return spent && ((reminder) => nextDoses(reminder, spent, now, 1)[0]);
}

/** Null until the device has answered. It is read again on each return to the app. */
export function useNotificationPermission(): NotificationPermission | null {
  return useStore(service.state, ({ access }) => access?.permission ?? null);
}
