import { addCalendarDays, HOUR_MS, type Dose } from "@senior-pet-care/core";
import { useDosesOfDay, useNow } from "@/reminders";
import { useToday } from "@/store";

const STILL_CURRENT_MS = 8 * HOUR_MS;

/**
 * Yesterday's late doses. Just after midnight they are the ones that the owner means, and not today's of the same
 * name.
 */
export function useLastNight(): Dose[] {
  const { nowMs } = useNow();
  const { doses = [] } = useDosesOfDay(addCalendarDays(useToday(), -1));
  return doses.filter(({ at }) => nowMs - at.getTime() < STILL_CURRENT_MS);
}
