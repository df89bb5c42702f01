import type { Step } from "../schemas/reminders";
import { DAY_MS, weekdayOf } from "../time/calendar";
import { meetsClockChange } from "../time/zones";
import type { Alert } from "./alert";
import { alertFor, delayOf, endOf, type AlertItem, type PetReminder } from "./alert-text";
import type { PlanContext } from "./dated-alerts";
import { occurrences } from "./occurrences";
import { nextDoses, type PlannedDose } from "./planned-doses";
import { timedDoses } from "./regimen";

// Reminders that need dated alerts keep at least the rest.
const REPEATING_SHARE = 2 / 3;
const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

function weekdaysOf(step: Step): number[] {
  if (step.repeat === "weekly") return EVERY_DAY.filter((day) => step.weekdays?.includes(day));
  if (step.repeat === "daily") return EVERY_DAY;
  if (step.repeat !== "everyN") return [];
  if (step.intervalDays === 7) return [weekdayOf(step.startDate)];
  return step.intervalDays === 1 ? EVERY_DAY : [];
}

/**
 * One dose for each of a reminder's times, if repeating triggers would fire for just its doses, and otherwise none. Such
 * a trigger has no start, no end and no way to skip a day, and its choice at a clock change is unknown.
 */
function exactlyRepeating(source: PetReminder, context: PlanContext): PlannedDose[] {
  if (delayOf(source) > 0 || endOf(source) < Infinity) return [];
  const { reminder } = source;
  const { nowMs, deviceZone, spent } = context;
  const step = reminder.regimen.at(-1)!;
  if (step.endDate || (reminder.type === "appointment" && reminder.leadMinutes)) return [];
  const timeZone = reminder.timeZone ?? deviceZone;
  const times = timedDoses(step, reminder.times).map(({ time }) => time);
  const trigger = { repeat: "weekly" as const, weekdays: weekdaysOf(step), startDate: "1900-01-01" };
  const firings = times
    .flatMap((time) => occurrences({ ...trigger, time }, new Date(nowMs + 1), new Date(nowMs + 8 * DAY_MS), timeZone))
    .sort((a, b) => +a.at - +b.at);
  const last = firings.at(-1);
  if (!last) return [];
  const doses = nextDoses(reminder, spent, context, firings.length);
  const isExact =
    firings.every(({ at, date }, index) => +at === doses[index]?.atMs && date >= step.startDate) &&
    ![...spent].some((key) => key.startsWith(reminder.id) && key > `${reminder.id}/${last.date}`) &&
    !times.some((time) => meetsClockChange(time, timeZone, nowMs));
  return isExact ? times.map((time) => ({ ...doses.find((dose) => dose.time === time)!, atMs: nowMs })) : [];
}

/** Gives repeating triggers to the reminders that they suit, and returns the others as `rest`. */
export function planRepeating(
  reminders: PetReminder[],
  context: PlanContext,
): { alerts: Alert[]; rest: PetReminder[] } {
  const groups = new Map<string, { trigger: Alert["trigger"]; items: AlertItem[] }>();
  const rest: PetReminder[] = [];
  for (const source of reminders) {
    const doses = exactlyRepeating(source, context);
    if (doses.length === 0) rest.push(source);
    const weekdays = weekdaysOf(source.reminder.regimen.at(-1)!);
    for (const dose of doses) {
      for (const weekday of weekdays.length === 7 ? [null] : weekdays) {
        const key = `${weekday ?? "daily"}/${dose.time}/${dose.timeZone}`;
        const group = groups.get(key) ?? { trigger: { time: dose.time, timeZone: dose.timeZone, weekday }, items: [] };
        group.items.push({ ...source, dose, purpose: "dose" });
        groups.set(key, group);
      }
    }
  }

  const room = rest.length > 0 ? context.slots * REPEATING_SHARE : context.slots;
  if (groups.size > room) return { alerts: [], rest: reminders };
  let spare = room - groups.size;
  const alerts = [...groups].flatMap(([key, { trigger, items }]) => {
    if (items.length - 1 > spare) return [alertFor(`shared/${key}`, items, trigger, context)];
    spare -= items.length - 1;
    const [days] = key.split("/");
    return items.map((item) =>
      alertFor(`repeat/${item.reminder.id}/${days}/${item.dose.slot}`, [item], trigger, context),
    );
  });
  return { alerts, rest };
}
