import {
  alreadyDeleted,
  describeInstant,
  describeStep,
  dosesOfDays,
  isMedicine,
  GAP_LOOKBACK_DAYS,
  gapChange,
  instantOf,
  overlapOf,
  stepOn,
  todayOf,
  unrecordedDose,
  wallClockAt,
  type Dose,
  type DoseHistory,
  type Now,
  type Reminder,
} from "@senior-pet-care/core";
import { doseDraft } from "@/reminders/dose-records";
import { readHistory, sinceDaysAgo } from "@/reminders/history";
import { reminders as service } from "@/reminders/service";
import { currentNow } from "@/reminders/use-now";
import { currentStore, today } from "@/store";
import { choose, confirm, formatDuration } from "@/ui";
import type { Checked } from "./form-schema";

async function acceptsOverlap(
  after: Reminder,
  opened: Reminder | null,
  history: DoseHistory,
  now: Now,
): Promise<boolean> {
  const other = overlapOf(after, history.reminders, now);
  if (!other || (opened && overlapOf(opened, history.reminders, now))) return true;
  const step = describeStep(stepOn(other.regimen, todayOf(other, now)), other, now);
  return confirm({
    title: `There is already a reminder for ${other.title}`,
    message: `${step}. Both would alert. To add a time or a step, edit that one instead.`,
    confirmLabel: "Save anyway",
    cancelLabel: "Keep editing",
  });
}

/** The doses to skip because the edit brings them too close to the last. Undefined if the owner goes back to the form. */
async function dosesToSkip(
  after: Reminder,
  opened: Reminder,
  history: DoseHistory,
  now: Now,
): Promise<Dose[] | undefined> {
  const gap = !isMedicine(after) ? undefined : gapChange(opened, after, history, now)?.after;
  if (gap?.verdict !== "short" || !gap.next || gap.gapMs === null) return [];
  const when = describeInstant(gap.next.atMs, now);
  return choose(
    {
      title: "Two doses would be close together",
      message: `A dose would be due ${when}, only ${formatDuration(gap.gapMs)} after the one before it. Ask your vet if you are unsure.`,
    },
    [
      { value: [unrecordedDose(gap.next, after)], label: "Save, and skip that dose" },
      { value: [], label: "Save, and keep that dose" },
      { value: undefined, label: "Keep editing" },
    ],
  );
}

interface MovedDose {
  dose: NonNullable<Dose["planned"]>;
  /** When it alerts again on this device, if it does. */
  untilMs: number | null;
}

/** A dose that has come due keeps its time, and may have been given, so only the owner can ask to hear of it again. */
async function movedDoses(
  after: Reminder,
  opened: Reminder,
  history: DoseHistory,
  now: Now,
): Promise<MovedDose[] | undefined> {
  const day = wallClockAt(now.nowMs, now.deviceZone).date;
  const moved: MovedDose[] = [];
  for (const { planned: dose, records } of dosesOfDays(history, { from: day, to: day }, now)) {
    if (dose?.reminderId !== after.id || dose.isPaused || records.length > 0 || dose.atMs > now.nowMs) continue;
    const [oldMs, newMs] = [opened, after].map(({ times, timeZone }) =>
      instantOf(dose.date, times[dose.slot] ?? dose.time, timeZone ?? now.deviceZone),
    ) as [number, number];
    if (newMs === oldMs || newMs <= now.nowMs || !isMedicine(after)) continue;
    const untilMs = await choose(
      {
        title: "Alert again for this dose?",
        message: `It was due ${describeInstant(dose.atMs, now)} and is not recorded. If it has been given, a second alert could lead to a double dose.`,
      },
      [
        { value: newMs, label: `Alert again ${describeInstant(newMs, now)}` },
        { value: null, label: "Start with the next dose" },
      ],
    );
    if (untilMs === undefined) return undefined;
    moved.push({ dose, untilMs });
  }
  return moved;
}

/** Asks what needs asking, then saves what was changed. Resolves to false if the owner went back to the form. */
export async function saveReminder({ fields, reminder: after }: Checked, opened: Reminder | null): Promise<boolean> {
  const store = currentStore();
  const now = currentNow();
  const history = await readHistory(store, sinceDaysAgo(today(), GAP_LOOKBACK_DAYS), fields.petId);
  if (history.reminders.some(({ id, deleted }) => id === fields.id && deleted)) throw alreadyDeleted("reminders");

  if (!(await acceptsOverlap(after, opened, history, now))) return false;
  const skipped = opened ? await dosesToSkip(after, opened, history, now) : [];
  const moved = opened && skipped ? await movedDoses(after, opened, history, now) : [];
  if (!skipped || !moved) return false;

  await store.saveAll(async ({ save }) => {
    await save("reminders", fields, opened);
    for (const dose of skipped) {
      await save("doses", { ...doseDraft(dose, "skipped", Date.now()), reason: "Too close to the dose before" });
    }
  });
  for (const { dose, untilMs } of moved) await service.snooze(dose, untilMs);
  if (service.state.getState().access?.permission === "undetermined") void service.requestPermission();
  return true;
}
