import type { Revision } from "../schemas/edits";
import { COURSE_FIELDS, type Course, type Reminder, type ReminderFields } from "../schemas/reminders";

/** A reminder's course as it stood from one edit until the next. */
export interface Version extends Course {
  /** The first version also covers all earlier time. */
  fromMs: number;
  by: string | null;
}

const known = new WeakMap<Reminder, Version[]>();

function listVersions({ history, title, regimen }: Reminder): Version[] {
  const writes = COURSE_FIELDS.flatMap((field) =>
    history[field].map(({ value, at, by }) => ({ field, value, by, atMs: Date.parse(at) })),
  ).sort((a, b) => a.atMs - b.atMs);
  const addedAtMs = Date.parse(history.regimen[0]?.at ?? "");
  const blank = { title, regimen, times: {}, timeZone: null, enabled: true, deleted: false };
  const versions: Version[] = [{ ...blank, fromMs: -Infinity, by: null }];
  for (const { field, value, by, atMs } of writes) {
    const last = versions.at(-1)!;
    const fromMs = atMs > addedAtMs ? atMs : -Infinity;
    if (fromMs === last.fromMs) versions.pop();
    versions.push({
      ...last,
      [field]: field === "times" ? { ...last.times, ...(value as object) } : value,
      fromMs,
      by,
    });
  }
  return versions;
}

/** Oldest first. An edit from a device whose clock is ahead of this one's is in force from `nowMs`. */
export function versionsOf(reminder: Reminder, nowMs: number): Version[] {
  const versions = known.get(reminder) ?? listVersions(reminder);
  known.set(reminder, versions);
  if (versions.at(-1)!.fromMs <= nowMs) return versions;
  const past = versions.filter(({ fromMs }) => fromMs < nowMs);
  return [...past, { ...versions.at(-1)!, fromMs: nowMs }];
}

/** The reminder as it would be if `fields` were saved at `nowMs`. Without `reminder`, they make a new one. */
export function withEdit(reminder: Reminder, fields: Partial<ReminderFields>, nowMs: number): Reminder;
export function withEdit(reminder: null, fields: ReminderFields, nowMs: number): Reminder;
export function withEdit(reminder: Reminder | null, fields: Partial<ReminderFields>, nowMs: number): Reminder {
  const at = new Date(Math.max(nowMs, reminder ? Date.parse(reminder.updatedAt) + 1 : nowMs)).toISOString();
  const revisionsOf = (field: keyof Course): Revision<unknown>[] => {
    const earlier: Revision<unknown>[] = reminder?.history[field] ?? [];
    if (fields[field] === undefined) return earlier;
    const revision = { value: fields[field], at, by: null, replaced: false };
    return [...earlier.map((it) => ({ ...it, replaced: true })), revision];
  };
  return {
    createdBy: null,
    updatedBy: null,
    ...reminder,
    ...fields,
    times: { ...reminder?.times, ...fields.times },
    updatedAt: at,
    history: Object.fromEntries(COURSE_FIELDS.map((field) => [field, revisionsOf(field)])),
  } as Reminder;
}
