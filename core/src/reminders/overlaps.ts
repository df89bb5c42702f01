import { MAX_STEPS, type Regimen, type Reminder, type ReminderFields, type Step } from "../schemas/reminders";
import { addCalendarDays, type CalendarDate } from "../time/calendar";
import { wallClockAt } from "../time/zones";
import { hasEnded, lastDayOf, regimenProblem } from "./regimen";
import { LAST_DATE, plannedDateFrom } from "./rule";
import type { Now } from "./wording";

/** The day on the calendar that a reminder keeps. */
export function todayOf({ timeZone }: Pick<Reminder, "timeZone">, { nowMs, deviceZone }: Now): CalendarDate {
  return wallClockAt(nowMs, timeZone ?? deviceZone).date;
}

/** Neither deleted nor past its last day. It may be paused. */
export function isRunning(reminder: Pick<Reminder, "deleted" | "regimen" | "timeZone">, now: Now): boolean {
  return !reminder.deleted && !hasEnded(reminder.regimen.at(-1)!, todayOf(reminder, now));
}

/** One pet's medicine, however its name was typed. */
function medicineKey({ petId, title }: ReminderFields): string {
  return `${petId}/${title.normalize("NFKC").toLowerCase().replace(/\s+/g, " ").trim()}`;
}

/** Another reminder that is on, for the same medicine, over some of the same days from today on. */
export function overlapOf(reminder: ReminderFields, all: readonly Reminder[], now: Now): Reminder | undefined {
  const today = todayOf(reminder, now);
  const overlap = (a: Step, b: Step): boolean =>
    [a, b].every((step) => [today, a.startDate, b.startDate].every((date) => !hasEnded(step, date)));
  return all.find(
    (other) =>
      other.id !== reminder.id &&
      other.enabled &&
      !other.deleted &&
      medicineKey(other) === medicineKey(reminder) &&
      other.regimen.some((a) => reminder.regimen.some((b) => overlap(a, b))),
  );
}

/** Reminders of one name that could be one course, and the edits that make them so. */
export interface Join {
  kept: Reminder;
  course: Pick<Reminder, "regimen" | "times">;
  /** To be deleted, each with the slot of `kept` that takes its place. */
  absorbed: { reminder: Reminder; slot: string }[];
}

interface Part {
  step: Step;
  slot: string;
}

/** One step for each run of days on which the same parts run. Null if no step could have just their doses. */
function joinedRegimen(parts: Part[]): Regimen | null {
  const ends = parts.flatMap(({ step }) => lastDayOf(step) ?? []).map((date) => addCalendarDays(date, 1));
  const bounds = [...new Set([...parts.map(({ step }) => step.startDate), ...ends])].sort();
  const regimen: Regimen = [];
  for (const [index, from] of bounds.entries()) {
    const endDate = bounds[index + 1] ? addCalendarDays(bounds[index + 1]!, -1) : null;
    const running = parts.filter(
      ({ step }) => step.startDate <= from && (plannedDateFrom(step, from) ?? "9") <= (endDate ?? LAST_DATE),
    );
    const steps = running.map(({ step }) => {
      // A later start would lose a 31st that a short month has moved.
      const startDate = step.repeat === "everyNMonths" ? step.startDate : plannedDateFrom(step, from)!;
      return { ...step, startDate, endDate, doses: [] };
    });
    if (new Set(steps.map((step) => JSON.stringify(step))).size > 1) return null;
    const doses = running.map(({ step, slot }) => ({ slot, amount: step.doses[0]!.amount }));
    if (steps[0]) regimen.push({ ...steps[0], doses });
  }
  return regimen;
}

function joinOf([kept, ...others]: Reminder[]): Join | null {
  if (!kept || others.length === 0) return null;
  const timeOf = ({ regimen, times }: Reminder): string => times[regimen[0]!.doses[0]!.slot]!;
  const firstSlot = kept.regimen[0]!.doses[0]!.slot;
  const slots = new Map([[timeOf(kept), firstSlot]]);
  const usedCount = Math.max(...Object.keys(kept.times).map(Number));
  for (const time of others.map(timeOf)) if (!slots.has(time)) slots.set(time, String(usedCount + slots.size));

  const [own, ...absorbed] = [kept, ...others].map((reminder) => ({ reminder, slot: slots.get(timeOf(reminder))! }));
  const regimen = joinedRegimen(
    [own!, ...absorbed].map(({ reminder, slot }) => ({ step: reminder.regimen[0]!, slot })),
  );
  const times = { ...kept.times, ...Object.fromEntries([...slots].map(([time, slot]) => [slot, time])) };
  if (!regimen || regimen.length > MAX_STEPS || regimenProblem({ regimen, times })) return null;
  return { kept, course: { regimen, times }, absorbed };
}

/**
 * Release 0.1.0 kept each time and each step as a reminder of its own. These are the sets of such reminders that one
 * course could replace with the very same doses. Every device finds the same ones, so two that both join agree.
 */
export function possibleJoins(reminders: readonly Reminder[], now: Now): Join[] {
  const targets = new Set(reminders.map(({ joinedTo }) => joinedTo?.reminderId));
  const groups = new Map<string, Reminder[]>();
  for (const reminder of [...reminders].sort((a, b) => (a.id < b.id ? -1 : 1))) {
    const { id, regimen, type, timeZone, enabled, instructions, stock } = reminder;
    const isSingle = regimen.length === 1 && regimen[0]!.doses.length === 1 && regimen[0]!.repeat !== "asNeeded";
    if (!isSingle || type === "appointment" || stock || targets.has(id) || !isRunning(reminder, now)) continue;
    const key = JSON.stringify([medicineKey(reminder), type, timeZone, enabled, instructions]);
    groups.set(key, [...(groups.get(key) ?? []), reminder]);
  }
  return [...groups.values()].flatMap((group) => joinOf(group) ?? []);
}

/** The fields that say what an absorbed reminder gives. A join saves them again, and so marks what it has seen. */
const JOINED_FIELDS = ["regimen", "times", "enabled", "deleted"] as const;

/** The edits that make a join, each as the store's `save` takes it. */
export function joinEdits({ kept, course, absorbed }: Join): { after: Reminder; before: Partial<Reminder> }[] {
  const unknown = Object.fromEntries(JOINED_FIELDS.map((field) => [field, undefined]));
  return [
    { after: { ...kept, ...course }, before: kept },
    ...absorbed.map(({ reminder, slot }) => ({
      after: { ...reminder, deleted: true, joinedTo: { reminderId: kept.id, slot } },
      before: { ...reminder, ...unknown },
    })),
  ];
}

/** A change to a reminder by someone who had not heard that it was joined to another. The course does not have it. */
export interface MissedChange {
  at: string;
  by: string | null;
  /** The reminder as they left it. */
  wanted: Pick<Reminder, (typeof JOINED_FIELDS)[number]>;
}

export function changeMissedByJoin(reminder: Reminder): MissedChange | null {
  if (!reminder.joinedTo) return null;
  const { history, regimen, times, enabled } = reminder;
  const isJoin = (at: string): boolean => JOINED_FIELDS.every((field) => history[field].some((it) => it.at === at));
  const missed = JOINED_FIELDS.flatMap((field) =>
    history[field].filter(({ at, replaced }) => !replaced && !isJoin(at)).map((it) => ({ ...it, field })),
  ).sort((a, b) => a.at.localeCompare(b.at));
  const last = missed.at(-1);
  if (!last) return null;
  const values = Object.fromEntries(missed.map(({ field, value }) => [field, value]));
  return { at: last.at, by: last.by, wanted: { regimen, times, enabled, deleted: false, ...values } };
}
