import {
  amountAt,
  concernAbout,
  countOnFrom,
  DAY_MS,
  describeDay,
  describeInstant,
  givingsOf,
  instantOf,
  leastGapMs,
  stepOn,
  todayOf,
  wallClockAt,
  type Concern,
  type Dose,
  type DoseHistory,
  type DoseRecord,
  type Now,
} from "@senior-pet-care/core";
import { doseDraft } from "@/reminders/dose-records";
import { readHistory, sinceDaysAgo } from "@/reminders/history";
import { byWhom, type NameOf } from "@/reminders/people";
import { currentNow } from "@/reminders/use-now";
import { currentStore } from "@/store";
import { choose, confirm, formatDuration } from "@/ui";

/** The last giving is told of if it was within this many days, or near enough to matter. */
const LAST_GIVING_DAYS = 7;

function historyAround(dose: Dose, atMs: number, now: Now): Promise<DoseHistory> {
  const { date } = wallClockAt(Math.min(dose.atMs, atMs), now.deviceZone);
  const days = LAST_GIVING_DAYS + Math.ceil((2 * leastGapMs(dose)) / DAY_MS);
  return readHistory(currentStore(), sinceDaysAgo(date, days), dose.petId);
}

const CONCERN_TITLES = {
  given: "This dose is already recorded as given",
  close: "Another dose was given close to this",
  early: "This dose is not due yet",
};

function describeConcern({ kind, other }: Concern, dose: Dose, atMs: number, now: Now, nameOf: NameOf): string {
  const lines: string[] = [];
  if (other) {
    const { record } = other;
    const when = record.at ? describeInstant(other.atMs, now) : `for the dose due ${describeInstant(other.atMs, now)}`;
    const apart = `, ${formatDuration(Math.abs(atMs - other.atMs))} ${other.atMs > atMs ? "after" : "before"} this one`;
    const gap = kind === "close" && record.at ? apart : "";
    const what = [dose.title, record.amount].filter(Boolean).join(", ") + (record.amount ? "," : "");
    lines.push(`${what} was given${byWhom(nameOf(record.createdBy, dose.petId))} ${when}${gap}.`);
  }
  const minGapHours = !dose.planned && dose.reminder && stepOn(dose.reminder.regimen, dose.date).minGapHours;
  if (minGapHours) lines.push(`The gap set for it is at least ${minGapHours} h.`);
  if (dose.planned && dose.atMs > now.nowMs) {
    lines.push(`This dose is planned for ${describeInstant(dose.atMs, now)}. Once it is recorded, it will not alert.`);
  }
  return lines.join(" ");
}

/** Undefined if the owner closes the question. */
async function amountGiven(
  { reminder, planned, amount }: Dose,
  atMs: number,
  now: Now,
): Promise<string | null | undefined> {
  const changedTo = reminder && planned ? amountAt(reminder, planned, atMs, now) : amount;
  if (changedTo === amount) return amount;
  return choose(
    { title: "How much was given?", message: "The amount was changed after this dose came due." },
    [amount, changedTo].map((value) => ({ value, label: value ?? "No set amount" })),
  );
}

/** After the latest dose of an every-few-days course is given on another day, offers to count from that day. */
async function offerToCountOn(dose: Dose, atMs: number, history: DoseHistory, now: Now): Promise<void> {
  const reminder = await currentStore().reminder(dose.reminderId);
  if (!reminder || !dose.planned || stepOn(reminder.regimen, dose.date).doses.length > 1) return;
  const today = todayOf(reminder, now);
  const givenOn = todayOf(reminder, { ...now, nowMs: atMs });
  const offer = countOnFrom(reminder.regimen, dose.date, givenOn);
  const isLatest = givingsOf(history, reminder.id, now.deviceZone).every(
    ({ record }) => record.date <= dose.date || record.slot === null,
  );
  // A dose given just after midnight is the evening's.
  const isOtherDay = Math.abs(atMs - dose.atMs) > DAY_MS / 4;
  if (!offer || !isLatest || !isOtherDay) return;
  // An edit cannot plan a dose for a time that has gone, so the dose that was promised would never come.
  if (instantOf(offer.nextDate, dose.planned.time, dose.planned.timeZone) <= now.nowMs) return;
  const isWanted = await confirm({
    title: `Count on from ${describeDay(givenOn, today)}?`,
    message: `This dose was planned for ${describeDay(dose.date, today)}. The doses after it can keep their days, or be counted from the day that it was given.`,
    confirmLabel: `Next dose ${describeDay(offer.nextDate, today)}`,
    cancelLabel: "Keep the planned days",
  });
  if (isWanted) await currentStore().save("reminders", { ...reminder, regimen: offer.regimen }, reminder);
}

/** Records a dose as given. It first asks what needs asking, and never refuses. */
export async function giveDose(dose: Dose, atMs: number | null, nameOf: NameOf, reason?: string | null): Promise<void> {
  const now = currentNow();
  const givenAtMs = atMs ?? dose.atMs;
  const history = await historyAround(dose, givenAtMs, now);
  const concern = concernAbout(dose, givenAtMs, history, now.deviceZone);
  const isConfirmed =
    !concern ||
    (await choose(
      { title: CONCERN_TITLES[concern.kind], message: describeConcern(concern, dose, givenAtMs, now, nameOf) },
      [
        { value: false, label: "Don't record it", variant: "teal" },
        { value: true, label: "It was given: record it" },
      ],
    ));
  const amount = isConfirmed ? await amountGiven(dose, givenAtMs, now) : undefined;
  if (amount === undefined) return;
  await currentStore().save("doses", { ...doseDraft({ ...dose, amount }, "given", atMs), reason });
  if (atMs !== null) await offerToCountOn(dose, atMs, history, now);
}

export async function skipDose(dose: Dose): Promise<void> {
  await currentStore().save("doses", doseDraft(dose, "skipped", Date.now()));
}

export type Correction = Pick<DoseRecord, "at" | "amount" | "reason">;

export async function correctRecord(dose: Dose, record: DoseRecord, correction: Correction): Promise<void> {
  await currentStore().save("doses", { ...record, ...correction }, record);
  if (record.status !== "given" || !correction.at || correction.at === record.at) return;
  const [atMs, now] = [Date.parse(correction.at), currentNow()];
  await offerToCountOn(dose, atMs, await historyAround(dose, atMs, now), now);
}
