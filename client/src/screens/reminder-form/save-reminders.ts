import {
  describeDay,
  describeInstant,
  doseKey,
  dosesComeDue,
  listInWords,
  occurrencesFrom,
  overlapsOf,
  recordsByDose,
  twinsOf,
  type DoseRef,
  type Overlap,
  type Reminder,
} from "@senior-pet-care/core";
import { deviceTimeZone } from "@/platform/time-zone";
import { alertMemoryPreference } from "@/reminders/preferences";
import { reminders as service } from "@/reminders/service";
import { currentStore, today } from "@/store";
import { confirm } from "@/ui";

/** The overlaps that saving `rows` would leave with the other reminders. */
export function overlapsAfter(rows: Reminder[], all: Reminder[], day: string): Overlap[] {
  const others = all.filter(({ id }) => !rows.some((row) => row.id === id));
  const overlaps = rows.flatMap((row) => overlapsOf(row, others, day));
  return [...new Map(overlaps.map((overlap) => [overlap.other.id, overlap])).values()];
}

export function describeOverlap({ other, date }: Overlap, day: string): string {
  const name = other.dose ? `${other.title}, ${other.dose},` : other.title;
  return `${name} is also due ${date === day ? "" : "from "}${describeDay(date, day)} at ${other.time}.`;
}

async function twinsToChange(existing: Reminder, { dose }: Reminder, all: Reminder[]): Promise<Reminder[]> {
  const twins = dose === existing.dose ? [] : twinsOf(existing, all);
  if (twins.length === 0) return [];
  const times = listInWords(twins.map(({ time }) => time));
  const isWanted = await confirm({
    title: `Change the dose at ${times} too?`,
    message: `${existing.title} at ${times} would go from ${existing.dose ?? "no set dose"} to ${dose ?? "no set dose"}.`,
    confirmLabel: twins.length === 1 ? "Change both" : "Change all",
    cancelLabel: "Only this one",
  });
  return isWanted ? twins.map((twin) => ({ ...twin, dose })) : [];
}

/** A dose that has alerted may have been given and not recorded, so only the owner can ask to hear of it again. */
async function dosesToAlertAgain(row: Reminder): Promise<DoseRef[]> {
  const store = currentStore();
  const [nowMs, deviceZone] = [Date.now(), deviceTimeZone()];
  const next = occurrencesFrom(row, nowMs + 1, deviceZone).next().value;
  if (!next) return [];
  const dose = { reminderId: row.id, date: next.date };
  const earlier = dosesComeDue(store.preference(alertMemoryPreference), nowMs).find(
    (it) => doseKey(it) === doseKey(dose),
  );
  const records = await store.doses({ petId: row.petId, from: dose.date, to: dose.date });
  if (!earlier || recordsByDose(records).has(doseKey(dose))) return [];
  const isWanted = await confirm({
    title: "Alert again for this dose?",
    message: `It was due ${describeInstant(earlier.atMs, nowMs, deviceZone)} and is not recorded. If it has been given, a second alert could lead to a double dose.`,
    confirmLabel: `Alert again ${describeInstant(next.at.getTime(), nowMs, deviceZone)}`,
    cancelLabel: "Start with the next dose",
  });
  return isWanted ? [dose] : [];
}

/** Asks what needs asking, then saves. Resolves to false if the owner went back to the form. */
export async function saveReminders(drafts: Reminder[]): Promise<boolean> {
  const store = currentStore();
  const all = await store.reminders();
  const rows = drafts.map((row) => ({ ...row, enabled: all.find(({ id }) => id === row.id)?.enabled ?? true }));
  const edited = rows.find((row) => all.some(({ id }) => id === row.id));
  const existing = all.find(({ id }) => id === edited?.id);
  if (edited && existing) rows.push(...(await twinsToChange(existing, edited, all)));

  const overlaps = overlapsAfter(rows, all, today());
  const isAccepted =
    overlaps.length === 0 ||
    (await confirm({
      title: "This overlaps another reminder",
      message: `${overlaps.map((overlap) => describeOverlap(overlap, today())).join(" ")} Both would alert.`,
      confirmLabel: "Save anyway",
      cancelLabel: "Keep editing",
    }));
  if (!isAccepted) return false;

  const isMoved = edited && (edited.time !== existing?.time || edited.timeZone !== existing.timeZone);
  const again = isMoved ? await dosesToAlertAgain(edited) : [];
  await store.saveAll(async ({ save }) => {
    for (const row of rows) await save("reminders", row);
  });
  if (again.length > 0) await service.alertAgain(again);
  if (service.state.getState().access?.permission === "undetermined") void service.requestPermission();
  return true;
}
