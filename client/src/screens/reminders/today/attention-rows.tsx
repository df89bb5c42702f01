import { addCalendarDays, doseState, isMedicine, isRunning, stockLevel, type Dose } from "@senior-pet-care/core";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useDosesOfDay, useHousehold, useNow } from "@/reminders";
import { usePetLabel, useToday } from "@/store";
import { ListRow } from "@/ui";
import { describeStock } from "../list/course-words";
import { STATE_LOOKS } from "./dose-words";

/** Tells of yesterday's doses that have no record, apart from those `listed`. It has no button to give one. */
export function UnrecordedYesterdayRow({ listed }: { listed: Dose[] }): ReactElement | null {
  const { nowMs } = useNow();
  const date = addCalendarDays(useToday(), -1);
  const { doses = [] } = useDosesOfDay(date);
  const count = doses
    .filter(({ reminder }) => reminder && !reminder.deleted && isMedicine(reminder))
    .filter((dose) => doseState(dose, nowMs) === "missed" && !listed.some(({ key }) => key === dose.key)).length;
  if (count === 0) return null;
  return (
    <ListRow
      icon={STATE_LOOKS.missed.icon}
      tone="secondary"
      label={`${count} ${count === 1 ? "dose" : "doses"} not recorded yesterday`}
      onPress={() => router.push({ pathname: "/today", params: { date } })}
    />
  );
}

/** The refill alert comes only once, so a low stock stays in sight until it is counted again. */
export function LowStockRows(): ReactElement[] {
  const now = useNow();
  const labelOf = usePetLabel();
  const { data: household } = useHousehold();
  if (!household) return [];
  return household.reminders.flatMap((reminder) => {
    const level = reminder.enabled && isRunning(reminder, now) && stockLevel(reminder, household, now);
    if (!level || (level !== "unknown" && !level.isLow)) return [];
    return (
      <ListRow
        key={reminder.id}
        icon="cube-outline"
        tone="warning"
        label={`${labelOf(reminder.petId)}: ${reminder.title}`}
        hint={describeStock(level, now)}
        onPress={() => router.push(`/reminders/${reminder.id}`)}
      />
    );
  });
}
