import type { Reminder } from "../schemas/records";
import type { CalendarDate } from "../time/calendar";
import type { Alert, AlertTrigger } from "./alert";
import { describePlannedTime, listInWords } from "./wording";

/** One thing to say: a dose, or the advance notice of an appointment. */
export interface AlertItem {
  reminder: Reminder;
  petName: string;
  /** Null under a repeating trigger. */
  date: CalendarDate | null;
  atMs: number;
  isLead: boolean;
}

const MAX_LISTED = 8;

function details({ reminder, atMs, isLead }: AlertItem, deviceZone: string): string {
  const time = describePlannedTime(reminder, atMs, deviceZone);
  const lead = reminder.leadMinutes === 60 ? `In an hour, at ${time}` : `Tomorrow at ${time}`;
  const when = isLead ? lead : `Planned for ${time}`;
  return reminder.dose ? `${reminder.dose} · ${when}` : when;
}

const heading = ({ petName, reminder }: AlertItem): string => `${petName}: ${reminder.title}`;

export function singleAlert(id: string, item: AlertItem, trigger: AlertTrigger, deviceZone: string): Alert {
  const kind = item.isLead ? "lead" : item.reminder.type === "appointment" ? "appointment" : "dose";
  const doses = [{ reminderId: item.reminder.id, date: item.date }];
  return { id, kind, title: heading(item), body: details(item, deviceZone), trigger, doses, ringsWhenSilent: false };
}

export function sharedAlert(id: string, items: AlertItem[], trigger: AlertTrigger, deviceZone: string): Alert {
  const pets = [...new Set(items.map(({ petName }) => petName))];
  const lines = items.slice(0, MAX_LISTED).map((item) => `${heading(item)} · ${details(item, deviceZone)}`);
  if (items.length > MAX_LISTED) lines.push(`and ${items.length - MAX_LISTED} more`);
  return {
    id,
    kind: "shared",
    title: `${items.length} reminders for ${pets.length > 3 ? `${pets.length} pets` : listInWords(pets)}`,
    body: lines.join("\n"),
    trigger,
    doses: items.map(({ reminder, date }) => ({ reminderId: reminder.id, date })),
    ringsWhenSilent: false,
  };
}

export function lastAlert(atMs: number): Alert {
  return {
    id: "last",
    kind: "last",
    title: "Open the app to keep your reminders",
    body: "This phone holds only so many alerts, and they have run out. Opening the app sets the next ones.",
    trigger: { atMs },
    doses: [],
    ringsWhenSilent: false,
  };
}

export function testAlert(atMs: number): Alert {
  return {
    id: "test",
    kind: "test",
    title: "Test alert",
    body: "Reminders will arrive like this one.",
    trigger: { atMs },
    doses: [],
    ringsWhenSilent: false,
  };
}
