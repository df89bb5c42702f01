import { DAY_MS, MINUTE_MS } from "../time/calendar";
import type { Alert } from "./alert";
import { alertFor, delayOf, endOf, type AlertItem, type PetReminder } from "./alert-text";
import type { AlertMemory } from "./memory";
import { amountAt, doseKey, plannedBetween } from "./planned-doses";
import type { Now } from "./wording";

export const FOLLOW_UP_MINUTES = 30;
const FOLLOW_UP_MS = FOLLOW_UP_MINUTES * MINUTE_MS;
const HORIZON_MS = 7 * DAY_MS;
/** However few slots there are, this many follow-ups are set, so that a rare dose has one too. */
const LEAST_COUNT = 4;

export interface FollowUps {
  /** Those of the next 24 hours' doses, or a few more. They come before any dose's first alert. */
  sure: Alert[];
  /** The rest of the week's, for slots that are left over. */
  further: Alert[];
}

/** The alerts that come if a dose is not recorded, soonest first. Doses that are due together share them. */
export function planFollowUps(
  reminders: PetReminder[],
  recorded: { has(key: string): boolean },
  memory: Pick<AlertMemory, "cameDue" | "snoozes">,
  now: Now,
): FollowUps {
  const { nowMs } = now;
  const cameDueAt = new Map(memory.cameDue.map((dose) => [doseKey(dose), dose.atMs]));
  const quietUntil = new Map(memory.snoozes.map((snooze) => [doseKey(snooze), snooze.untilMs ?? Infinity]));
  const byInstant = new Map<number, AlertItem[]>();
  for (const source of reminders) {
    const { reminder } = source;
    if (reminder.type === "appointment" || reminder.followUps === 0) continue;
    const spanMs = delayOf(source) + reminder.followUps * FOLLOW_UP_MS;
    // A dose that had passed when the reminder was added never alerted.
    const fromMs = Math.max(nowMs - spanMs, Math.min(Date.parse(reminder.history.regimen[0]!.at), nowMs) + 1);
    const doses = plannedBetween(reminder, fromMs, nowMs + HORIZON_MS + spanMs, now);
    for (const [index, planned] of doses.entries()) {
      const key = doseKey(planned);
      const hasMoved = (cameDueAt.get(key) ?? planned.atMs) !== planned.atMs;
      if (planned.isPaused || recorded.has(key) || hasMoved || planned.atMs > nowMs + HORIZON_MS) continue;
      const dose = { ...planned, amount: amountAt(reminder, planned, nowMs, now) };
      const lastMs = Math.min(dose.atMs + spanMs, (doses[index + 1]?.atMs ?? Infinity) - 1, endOf(source) - 1);
      for (let atMs = dose.atMs + delayOf(source) + FOLLOW_UP_MS; atMs <= lastMs; atMs += FOLLOW_UP_MS) {
        if (atMs <= Math.max(nowMs, quietUntil.get(key) ?? 0)) continue;
        const items = byInstant.get(atMs) ?? [];
        items.push({ ...source, dose, purpose: "follow-up" });
        byInstant.set(atMs, items);
      }
    }
  }
  const minutes = [...byInstant].sort(([a], [b]) => a - b);
  const alerts = minutes.map(([atMs, items]) => alertFor(`follow-up/${atMs}`, items, { atMs }, now));
  const lastSure = minutes.findLastIndex(([, items]) => items.some(({ dose }) => dose.atMs <= nowMs + DAY_MS));
  const count = Math.max(lastSure + 1, LEAST_COUNT);
  return { sure: alerts.slice(0, count), further: alerts.slice(count) };
}
