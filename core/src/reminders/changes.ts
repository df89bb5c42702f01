import type { Revision } from "../schemas/edits";
import type { Regimen, Reminder } from "../schemas/reminders";
import { addCalendarDays, type CalendarDate } from "../time/calendar";
import { instantOf, wallClockAt } from "../time/zones";
import { hasEnded, lastDayOf } from "./regimen";
import { versionsOf, type Version } from "./versions";
import { describeDosing, describeTime, zoneName, type Now } from "./wording";

/** Something that changed in a course, by an edit or because a step began or ended. */
export interface CourseChange {
  /** The first five change what the pet gets. */
  kind: "started" | "dosing" | "ended" | "paused" | "resumed" | "times" | "renamed";
  atMs: number;
  /** A step's own date, wherever the device is. An edit's is on the device's calendar. */
  day: CalendarDate;
  /** Who made the edit. Null for a step that came in its turn. */
  by: string | null;
  text: string;
}

type Change = Pick<CourseChange, "kind" | "text">;

export function changesMedicine({ kind }: CourseChange): boolean {
  return kind !== "times" && kind !== "renamed";
}

/** Null once the course is over, and undefined until its first step starts. */
function dosingOn({ regimen, times, deleted }: Version, date: CalendarDate): string | null | undefined {
  if (deleted || hasEnded(regimen.at(-1)!, date)) return null;
  const step = regimen.findLast(({ startDate }) => startDate <= date);
  return step && describeDosing(step, times);
}

function dosingChange(before: string | null, after: string | null): Change[] {
  if (before === after) return [];
  if (before === null) return [{ kind: "started", text: `Started: ${after}` }];
  return [after === null ? { kind: "ended", text: "Ended" } : { kind: "dosing", text: `From ${before} to ${after}` }];
}

function editChanges(before: Version, after: Version, { hour12, deviceZone }: Now): Change[] {
  const changes: Change[] = [];
  if (before.enabled !== after.enabled) {
    changes.push(after.enabled ? { kind: "resumed", text: "Resumed" } : { kind: "paused", text: "Paused" });
  }
  for (const slot of new Set(before.regimen.flatMap(({ doses }) => doses.map((dose) => dose.slot)))) {
    const [from, to] = [before, after].map(({ times }) => times[slot] && describeTime(times[slot], hour12));
    if (from && from !== to) changes.push({ kind: "times", text: `Moved from ${from} to ${to}` });
  }
  if (before.timeZone !== after.timeZone) {
    changes.push({ kind: "times", text: `Moved to ${zoneName(after.timeZone ?? deviceZone)} time` });
  }
  if (before.title !== after.title) changes.push({ kind: "renamed", text: `Renamed from ${before.title}` });
  return changes;
}

/** All that has changed in a course up to now, oldest first. */
export function changesOf(reminder: Reminder, now: Now): CourseChange[] {
  const versions = versionsOf(reminder, now.nowMs);
  const changes: CourseChange[] = [];
  let dosing: string | null = null;
  for (const [index, version] of versions.entries()) {
    const zone = version.timeZone ?? now.deviceZone;
    const previous = versions[index - 1];
    const turns = version.regimen
      .flatMap((step) => [step.startDate, lastDayOf(step) && addCalendarDays(lastDayOf(step)!, 1)])
      .flatMap((date) => (date ? [instantOf(date, "00:00", zone)] : []))
      .filter((atMs) => atMs > version.fromMs && atMs <= (versions[index + 1]?.fromMs ?? now.nowMs));
    for (const atMs of previous ? [version.fromMs, ...turns] : turns) {
      const isEdit = previous && atMs === version.fromMs;
      const current = dosingOn(version, wallClockAt(atMs, zone).date);
      const next: string | null = current === undefined ? dosing : current;
      const found = [...dosingChange(dosing, next), ...(isEdit ? editChanges(previous, version, now) : [])];
      const day = wallClockAt(atMs, isEdit ? now.deviceZone : zone).date;
      changes.push(...found.map((change) => ({ ...change, atMs, day, by: isEdit ? version.by : null })));
      dosing = next;
    }
  }
  return changes;
}

/** Regimens that people saved without seeing each other's. The latest is in force. */
export interface Clash {
  kept: Revision<Regimen>;
  lost: Revision<Regimen>[];
}

export function clashOf({ history, deleted }: Reminder): Clash | null {
  const kept = history.regimen.at(-1);
  const lost = history.regimen.filter(
    ({ replaced, value }) => !replaced && JSON.stringify(value) !== JSON.stringify(kept?.value),
  );
  return kept && lost.length > 0 && !deleted ? { kept, lost } : null;
}
