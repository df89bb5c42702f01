import {
  calendarDaysBetween,
  clocksAgree,
  describeInstant,
  isRunning,
  stepOn,
  todayOf,
  wallClockAt,
  type Now,
  type PlannedDose,
  type Reminder,
  type StockLevel,
} from "@senior-pet-care/core";

/** What comes next in a course, or why nothing does. Null for one that is given as needed, whose rule says it all. */
export function describeNext(reminder: Reminder, next: PlannedDose | undefined, now: Now): string | null {
  if (next) {
    return `Next: ${describeInstant(next.atMs, now)}${clocksAgree(next.atMs, next.timeZone, now.deviceZone) ? "" : " here"}`;
  }
  if (!isRunning(reminder, now)) return "Finished";
  if (!reminder.enabled) return "Paused";
  return stepOn(reminder.regimen, todayOf(reminder, now)).repeat === "asNeeded" ? null : "Finished";
}

/** "12 doses left: runs out in 6 days". */
export function describeStock(level: StockLevel | "unknown", { nowMs, deviceZone }: Now): string {
  if (level === "unknown") return "The dose is now in another unit: count the stock again";
  const left = Number(level.left.toFixed(2));
  const amount = `${left} ${level.unit ?? (left === 1 ? "dose" : "doses")} left`;
  if (level.runsOutAtMs === null) return amount;
  const [today, lastDay] = [wallClockAt(nowMs, deviceZone).date, wallClockAt(level.runsOutAtMs, deviceZone).date];
  const days = calendarDaysBetween(today, lastDay);
  return `${amount}: runs out ${days === 0 ? "today" : days === 1 ? "tomorrow" : `in ${days} days`}`;
}
