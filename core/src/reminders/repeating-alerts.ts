import type { Reminder } from "../schemas/records";
import { weekdayOf, type CalendarDate } from "../time/calendar";
import type { Alert } from "./alert";
import { sharedAlert, singleAlert, type AlertItem } from "./alert-text";
import { nextOccurrence } from "./occurrences";
import { meetsClockChange } from "../time/zones";

export interface PetReminder {
  reminder: Reminder;
  petName: string;
}

interface Context {
  nowMs: number;
  deviceZone: string;
  slots: number;
  /** By reminder id, the latest planned date that must stay silent. */
  lastSettled: Map<string, CalendarDate>;
}

// Reminders that need dated alerts keep at least the rest.
const REPEATING_SHARE = 2 / 3;
const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

function weekdaysOf(reminder: Reminder): number[] {
  if (reminder.repeat === "weekly") return EVERY_DAY.filter((day) => reminder.weekdays?.includes(day));
  if (reminder.repeat === "daily") return EVERY_DAY;
  if (reminder.repeat !== "everyN") return [];
  if (reminder.intervalDays === 7) return [weekdayOf(reminder.startDate)];
  return reminder.intervalDays === 1 ? EVERY_DAY : [];
}

/** A repeating trigger has no start, no end and no way to skip a day, and its choice at a clock change is unknown. */
function pickExactlyRepeating(reminders: PetReminder[], { nowMs, deviceZone, lastSettled }: Context): PetReminder[] {
  const unsafeTimes = new Map<string, boolean>();
  return reminders.filter(({ reminder }) => {
    if (reminder.endDate || (reminder.type === "appointment" && reminder.leadMinutes)) return false;
    const { time } = reminder;
    const timeZone = reminder.timeZone ?? deviceZone;
    const trigger = { repeat: "weekly" as const, weekdays: weekdaysOf(reminder), startDate: "1900-01-01", time };
    const first = nextOccurrence(trigger, nowMs, timeZone);
    if (!first || first.date < reminder.startDate || first.date <= (lastSettled.get(reminder.id) ?? "")) return false;
    const key = time + timeZone;
    if (!unsafeTimes.has(key)) unsafeTimes.set(key, meetsClockChange(time, timeZone, nowMs));
    return !unsafeTimes.get(key);
  });
}

/** Gives repeating triggers to the reminders that they suit, and returns the others as `rest`. */
export function planRepeating(reminders: PetReminder[], context: Context): { alerts: Alert[]; rest: PetReminder[] } {
  const { nowMs, deviceZone, slots } = context;
  const repeating = new Set(pickExactlyRepeating(reminders, context));
  const groups = new Map<string, { trigger: Alert["trigger"]; items: AlertItem[] }>();
  for (const { reminder, petName } of repeating) {
    const weekdays = weekdaysOf(reminder);
    for (const weekday of weekdays.length === 7 ? [null] : weekdays) {
      const trigger = { time: reminder.time, timeZone: reminder.timeZone ?? deviceZone, weekday };
      const key = `${weekday ?? "daily"}/${trigger.time}/${trigger.timeZone}`;
      const group = groups.get(key) ?? { trigger, items: [] };
      group.items.push({ reminder, petName, date: null, atMs: nowMs, isLead: false });
      groups.set(key, group);
    }
  }

  const rest = reminders.filter((reminder) => !repeating.has(reminder));
  const room = rest.length > 0 ? slots * REPEATING_SHARE : slots;
  if (groups.size > room) return { alerts: [], rest: reminders };
  let spare = room - groups.size;
  const alerts = [...groups].flatMap(([key, { trigger, items }]) => {
    if (items.length - 1 > spare) return [sharedAlert(`shared/${key}`, items, trigger, deviceZone)];
    spare -= items.length - 1;
    const [days] = key.split("/");
    return items.map((item) => singleAlert(`repeat/${item.reminder.id}/${days}`, item, trigger, deviceZone));
  });
  return { alerts, rest };
}
