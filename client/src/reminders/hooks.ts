import {
  dosesComeDue,
  dosesOfDays,
  inOrderOfDay,
  nextDoses,
  spentDoses,
  wallClockAt,
  type AlertMemory,
  type CalendarDate,
  type Days,
  type Dose,
  type DoseHistory,
  type Household,
  type PlannedDose,
  type Reminder,
} from "@senior-pet-care/core";
import type { UseQueryResult } from "@tanstack/react-query";
import { useStore } from "zustand";
import type { NotificationPermission } from "@/platform/alerts/types";
import { usePreference, useStoreQuery, useToday } from "@/store";
import { readHistory, readHousehold } from "./history";
import { alertMemoryPreference } from "./preferences";
import { reminders as service } from "./service";
import { undoneDoses } from "./undone-doses";
import { useNow } from "./use-now";

const TOPICS = ["reminders", "doses", "pets"] as const;

export function useDoseHistory<Part = DoseHistory>(
  days: Days,
  petId?: string,
  select?: (history: DoseHistory) => Part,
): UseQueryResult<Part> {
  return useStoreQuery([...TOPICS], ["dose-history", days, petId], (store) => readHistory(store, days, petId), select);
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
  // Selected, so that a dose which has not changed stays the same object and its row is not drawn again.
  const {
    data: doses,
    error,
    refetch,
  } = useDoseHistory({ from: day, to: day }, petId, (history) => {
    const listed = dosesOfDays(history, { from: day, to: day }, now);
    const gone = Object.values(undone).filter(
      (dose) =>
        (petId ?? dose.petId) === dose.petId &&
        !history.reminders.some(({ id, deleted }) => id === dose.reminderId && !deleted) &&
        wallClockAt(dose.atMs, now.deviceZone).date === day &&
        !listed.some(({ key }) => key === dose.key),
    );
    return [...listed, ...gone].sort(inOrderOfDay);
  });
  return { doses, error, retry: () => void refetch() };
}

const lastSpent = new WeakMap<Household, { memory: AlertMemory; nowMs: number; keys: ReadonlySet<string> }>();

/** Each row of a list asks, so it is worked out once for all. */
function sharedSpentDoses(household: Household, memory: AlertMemory, nowMs: number): ReadonlySet<string> {
  const last = lastSpent.get(household);
  if (last?.memory === memory && last.nowMs === nowMs) return last.keys;
  const keys = spentDoses(household, dosesComeDue(memory, nowMs));
  lastSpent.set(household, { memory, nowMs, keys });
  return keys;
}

/** The keys of the recent and coming doses that will not alert: those recorded, and those that came due already. */
export function useSpentDoses(): ReadonlySet<string> | undefined {
  const { nowMs } = useNow();
  const { data: household } = useHousehold();
  const [memory] = usePreference(alertMemoryPreference);
  return household && sharedSpentDoses(household, memory, nowMs);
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
