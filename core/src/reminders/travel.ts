import type { Reminder } from "../schemas/reminders";
import { clocksAgree } from "../time/zones";
import type { DoseHistory } from "./doses";
import { gapChange, type GapChange } from "./guards";
import { isRunning } from "./overlaps";
import { withEdit } from "./versions";
import type { Now } from "./wording";

/** The courses that keep another zone's clocks. A paused one moves with the rest; an appointment stays where it is. */
export function remindersAway(reminders: readonly Reminder[], now: Now): Reminder[] {
  const { nowMs, deviceZone } = now;
  return reminders.filter(
    (reminder) =>
      reminder.type !== "appointment" &&
      !clocksAgree(nowMs, reminder.timeZone ?? deviceZone, deviceZone) &&
      isRunning(reminder, now),
  );
}

/** For each medicine on home time, the gap between doses if it stays there (`before`) and if it follows the device. */
export function travelChoices(history: DoseHistory, now: Now): (GapChange & { reminder: Reminder })[] {
  return remindersAway(history.reminders, now).flatMap((reminder) => {
    const change = gapChange(reminder, withEdit(reminder, { timeZone: now.deviceZone }, now.nowMs), history, now);
    return change ? [{ ...change, reminder }] : [];
  });
}
