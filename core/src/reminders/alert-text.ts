import { isMedicine, type Reminder } from "../schemas/reminders";
import { wallClockAt } from "../time/zones";
import type { Alert, AlertTrigger } from "./alert";
import type { PlannedDose } from "./planned-doses";
import { describeDate, describePlannedTime, listInWords, type Now } from "./wording";

/** How this device alerts for a pet that it does not care for alone. */
export interface SharedCare {
  /** How long after its time a dose alerts, so that whoever goes first can record it. */
  delayMs: number;
  /** When the user's access ends. Nothing alerts from then on. */
  endsAtMs: number;
}

export interface PetReminder {
  care?: SharedCare;
  reminder: Reminder;
  petName: string;
}

/** One thing to say: a dose, the same again because nobody answered, or the advance notice of an appointment. */
export interface AlertItem extends PetReminder {
  dose: PlannedDose;
  purpose: "dose" | "follow-up" | "lead";
}

const ALERT_KINDS = { medication: "dose", treatment: "dose", appointment: "appointment", reading: "reading" } as const;
const MAX_LISTED = 8;
const FOLLOW_UP_NOTE = "Not recorded on this phone: check before giving";
const SHARED_NOTE = "Someone may have given it already: open to check first";

/** Nobody gives an appointment, so its alert has no reason to wait. */
export function delayOf({ reminder, care }: PetReminder): number {
  return reminder.type === "appointment" ? 0 : (care?.delayMs ?? 0);
}

export function endOf({ care }: PetReminder): number {
  return care?.endsAtMs ?? Infinity;
}

function notesFor(items: AlertItem[]): string[] {
  const medicines = items.filter(({ reminder }) => isMedicine(reminder));
  if (medicines.some((item) => item.purpose === "follow-up" || delayOf(item) > 0)) return [FOLLOW_UP_NOTE];
  return medicines.some(({ care }) => care) ? [SHARED_NOTE] : [];
}

function details({ reminder, dose, purpose }: AlertItem, now: Now): string {
  const time = describePlannedTime(dose, now);
  const lead = reminder.leadMinutes === 60 ? `In an hour, at ${time}` : `Tomorrow at ${time}`;
  const when = purpose === "lead" ? lead : `Planned for ${time}`;
  return dose.amount ? `${dose.amount} · ${when}` : when;
}

const heading = ({ petName, reminder }: PetReminder): string => `${petName}: ${reminder.title}`;

/** One item has an alert with buttons. Several are listed in one that has none. */
export function alertFor(id: string, items: AlertItem[], trigger: AlertTrigger, now: Now): Alert {
  const first = items[0]!;
  const note = notesFor(items);
  const common = {
    id,
    trigger,
    doses: items.map(({ dose: { reminderId, slot, date, amount } }) => {
      return { reminderId, slot, date: "atMs" in trigger ? date : null, amount };
    }),
    ringsWhenSilent: items.some(({ reminder, purpose }) => reminder.ringsWhenSilent && purpose !== "lead"),
  };
  if (items.length === 1) {
    const kind = first.purpose === "lead" ? "lead" : ALERT_KINDS[first.reminder.type];
    return { ...common, kind, title: heading(first), body: [...note, details(first, now)].join("\n") };
  }
  const pets = [...new Set(items.map(({ petName }) => petName))];
  const lines = items.slice(0, MAX_LISTED).map((item) => `${heading(item)} · ${details(item, now)}`);
  if (items.length > MAX_LISTED) lines.push(`and ${items.length - MAX_LISTED} more`);
  const title = `${items.length} reminders for ${pets.length > 3 ? `${pets.length} pets` : listInWords(pets)}`;
  return { ...common, kind: "shared", title, body: [...note, ...lines].join("\n") };
}

export function refillAlert(source: PetReminder, atMs: number, runsOutAtMs: number | null, now: Now): Alert {
  const dayOf = (instantMs: number): string => wallClockAt(instantMs, now.deviceZone).date;
  const state = runsOutAtMs ? `It runs out about ${describeDate(dayOf(runsOutAtMs), dayOf(atMs))}` : "Little is left";
  return {
    id: `refill/${source.reminder.id}`,
    kind: "refill",
    title: heading(source),
    body: `Time for a refill. ${state}.`,
    trigger: { atMs },
    doses: [],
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

export function careAlert({ id, atMs, title, body }: Pick<Alert, "id" | "title" | "body"> & { atMs: number }): Alert {
  return { id: `care/${id}`, kind: "care", title, body, trigger: { atMs }, doses: [], ringsWhenSilent: false };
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
