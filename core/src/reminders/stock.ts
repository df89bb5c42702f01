import type { Regimen, Reminder } from "../schemas/reminders";
import { addCalendarDays, DAY_MS, type CalendarDate } from "../time/calendar";
import { parseDecimal, withPlainDigits } from "../schemas/numbers";
import { DUE_WINDOW_MS, recordsByDose, type DoseHistory } from "./doses";
import { GAP_LOOKBACK_DAYS, givingsOf } from "./guards";
import { doseKey, plannedBetween, upcomingDoses, type PlannedDose } from "./planned-doses";
import { stepOn } from "./regimen";
import { todayOf } from "./overlaps";
import type { Now } from "./wording";

/** Stock is low this long before it runs out, or with this few doses left of a medicine that is given as needed. */
export const REFILL_ALERT_DAYS = 7;
const LOW_DOSE_COUNT = 3;
const HORIZON_MS = 366 * DAY_MS;
// Thirds of a tablet must add up to a whole one.
const ROUNDING = 1e-6;

const singular = (unit: string): string => unit.toLowerCase().replace(/(?<=..)s$/, "");

/** Reads "2 units", "0,5 ml", "1/2 tablet" and "1½ tablets". Null for anything else, such as "2 x 5 mg". */
export function parseAmount(amount: string | null): { quantity: number; unit: string } | null {
  const plain = withPlainDigits((amount ?? "").replace(/[¼-¾⅓⅔]/, " $&").normalize("NFKC")).replace("⁄", "/");
  const [, decimal, top, bottom, unit] = /^(?:([\d.,]+)(?![\d/]))?\s*(?:(\d)\/([1-9]))?\s*(\p{L}+)$/u.exec(plain) ?? [];
  const whole = decimal ? parseDecimal(decimal) : { value: 0 };
  if (!unit || !("value" in whole) || !(decimal || top)) return null;
  return { quantity: whole.value + (top ? Number(top) / Number(bottom) : 0), unit };
}

/** How much of the stock a dose takes. Null if its amount is not a number of the stock's unit. */
function quantityOf(amount: string | null, unit: string | null): number | null {
  if (unit === null) return 1;
  const parsed = parseAmount(amount);
  return parsed && singular(parsed.unit) === singular(unit) ? parsed.quantity : null;
}

/** The unit that all of a regimen's amounts are in, if there is one. Stock can then be counted in it. */
export function unitOf(regimen: Regimen): string | null {
  const amounts = regimen.flatMap(({ doses }) => doses.map(({ amount }) => amount));
  const unit = parseAmount(amounts[0] ?? null)?.unit;
  return unit && amounts.every((amount) => quantityOf(amount, unit) !== null) ? unit : null;
}

/** The earliest date of a record that can have drawn on the stock, since a dose may be given long after its date. */
export function stockRecordsFrom({ countedAt }: NonNullable<Reminder["stock"]>): CalendarDate {
  return addCalendarDays(countedAt.slice(0, 10), -GAP_LOOKBACK_DAYS);
}

/** A dose whose time has just gone is still due, so the stock must cover it too. */
function* dosesToCover(reminder: Reminder, now: Now): Generator<PlannedDose, void> {
  yield* plannedBetween(reminder, now.nowMs - DUE_WINDOW_MS, now.nowMs + 1, now).filter(({ isPaused }) => !isPaused);
  yield* upcomingDoses(reminder, now);
}

export interface StockLevel {
  left: number;
  unit: string | null;
  /** The first dose that it does not cover. Null if it lasts the course or a year, or no dose is planned. */
  runsOutAtMs: number | null;
  isLow: boolean;
}

/**
 * What is left after the doses given since the count, so Undo and corrections cannot make it drift. Null if no stock is
 * kept, and "unknown" if an amount is not in the unit that was counted.
 */
export function stockLevel(reminder: Reminder, history: DoseHistory, now: Now): StockLevel | "unknown" | null {
  if (!reminder.stock) return null;
  const { quantity, unit, countedAt } = reminder.stock;
  let left = quantity;
  for (const { record, atMs } of givingsOf(history, reminder.id, now.deviceZone)) {
    const used = atMs > Date.parse(countedAt) ? quantityOf(record.amount, unit) : 0;
    if (used === null) return "unknown";
    left = Math.max(0, left - used);
  }

  const recorded = recordsByDose(history);
  let [rest, runsOutAtMs] = [left, null as number | null];
  for (const dose of dosesToCover(reminder, now)) {
    const needed = recorded.has(doseKey(dose)) ? 0 : quantityOf(dose.amount, unit);
    if (needed === null) return "unknown";
    rest -= needed;
    if (rest < -ROUNDING) runsOutAtMs = dose.atMs;
    if (runsOutAtMs !== null || dose.atMs > now.nowMs + HORIZON_MS) break;
  }
  const step = stepOn(reminder.regimen, todayOf(reminder, now));
  const isLow =
    step.repeat === "asNeeded"
      ? left <= LOW_DOSE_COUNT * (quantityOf(step.doses[0]!.amount, unit) ?? 0)
      : (runsOutAtMs ?? Infinity) <= now.nowMs + REFILL_ALERT_DAYS * DAY_MS;
  return { left, unit, runsOutAtMs, isLow };
}
