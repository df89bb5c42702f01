import { addCalendarDays, DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "../time/calendar";
import { instantOf } from "../time/zones";
import type { Alert } from "./alert";
import { alertFor, delayOf, endOf, lastAlert, type AlertItem, type PetReminder } from "./alert-text";
import { amountAt, doseKey, plannedBetween, upcomingDoses, type PlannedDose } from "./planned-doses";
import type { Now } from "./wording";

export interface Reach {
  /** The last dose that will alert if the app is never opened. */
  lastAtMs: number;
  /** The first that will not. */
  runsOutAtMs: number;
}

export interface PlanContext extends Now {
  slots: number;
  /** The `doseKey`s that must stay silent. */
  spent: ReadonlySet<string>;
}

type DatedItem = AlertItem & { atMs: number };
interface Minute {
  atMs: number;
  items: DatedItem[];
}

/** Doses keep an alert each for as long as the plan still reaches this far. */
const AMPLE_REACH_MS = 90 * DAY_MS;
/** However short slots are, this share of them buys the soonest doses their own alert, and so a Given button. */
const BUTTON_SHARE = 0.1;
const LAST_ALERT_DELAY_MS = 30 * SECOND_MS;

/** The doses to come, after any whose time has passed but whose alert is still waiting out the delay. */
function* dosesToAlert(source: PetReminder, now: Now): Generator<PlannedDose, void> {
  const { reminder } = source;
  const delayMs = delayOf(source);
  for (const dose of delayMs > 0 ? plannedBetween(reminder, now.nowMs - delayMs, now.nowMs + 1, now) : []) {
    if (!dose.isPaused && dose.atMs <= now.nowMs) yield { ...dose, amount: amountAt(reminder, dose, now.nowMs, now) };
  }
  yield* upcomingDoses(reminder, now);
}

function* itemsOf(source: PetReminder, isLead: boolean, context: PlanContext): Generator<DatedItem, void> {
  const { reminder } = source;
  for (const dose of dosesToAlert(source, context)) {
    if (dose.atMs >= endOf(source)) return;
    // A dose of the last half hour still alerts, in the minute before the end.
    let atMs = Math.max(dose.atMs, Math.min(dose.atMs + delayOf(source), endOf(source) - MINUTE_MS));
    if (isLead) {
      atMs =
        reminder.leadMinutes === 60
          ? atMs - HOUR_MS
          : instantOf(addCalendarDays(dose.date, -1), dose.time, dose.timeZone);
    }
    if (atMs > context.nowMs && !context.spent.has(doseKey(dose))) {
      yield { ...source, dose, atMs, purpose: isLead ? "lead" : "dose" };
    }
  }
}

/** Merges every reminder's alerts into the minutes at which they are due, soonest first, as far as it is read. */
function* minutesOf(reminders: PetReminder[], context: PlanContext): Generator<Minute, void> {
  const streams = reminders
    .flatMap((source) => {
      const hasLead = source.reminder.type === "appointment" && source.reminder.leadMinutes;
      return (hasLead ? [false, true] : [false]).map((isLead) => itemsOf(source, isLead, context));
    })
    .map((items) => ({ items, head: items.next().value }));
  for (;;) {
    const atMs = streams.reduce((soonest, { head }) => Math.min(soonest, head?.atMs ?? Infinity), Infinity);
    if (atMs === Infinity) return;
    const items: DatedItem[] = [];
    for (const stream of streams) {
      while (stream.head?.atMs === atMs) {
        items.push(stream.head);
        stream.head = stream.items.next().value;
      }
    }
    yield { atMs, items };
  }
}

function alertsOf({ atMs, items }: Minute, isShared: boolean, now: Now): Alert[] {
  if (isShared) return [alertFor(`shared/${atMs}`, items, { atMs }, now)];
  return items.map((item) => alertFor(`${item.purpose}/${doseKey(item.dose)}`, [item], { atMs }, now));
}

/** Fills the slots soonest first. If they run out, the last one asks the owner to open the app. */
export function planDated(reminders: PetReminder[], context: PlanContext): { alerts: Alert[]; reach: Reach | null } {
  const { nowMs, slots } = context;
  const minutes = minutesOf(reminders, context);
  const near: Minute[] = [];
  let upcoming = minutes.next().value;
  while (upcoming && upcoming.atMs <= nowMs + AMPLE_REACH_MS && near.length <= slots) {
    near.push(upcoming);
    upcoming = minutes.next().value;
  }
  let spare = Math.max(slots - near.length - (upcoming ? 1 : 0), Math.floor(slots * BUTTON_SHARE));
  const take = (): Minute | void => {
    if (near.length > 0) return near.shift();
    const taken = upcoming;
    upcoming = minutes.next().value;
    return taken;
  };

  const alerts: Alert[] = [];
  let lastAtMs = nowMs;
  for (let minute = take(); minute; minute = take()) {
    const room = slots - alerts.length - (near.length > 0 || upcoming ? 1 : 0);
    if (room < 1) {
      const reach = { lastAtMs, runsOutAtMs: minute.atMs };
      return { alerts: [...alerts, lastAlert(lastAtMs + LAST_ALERT_DELAY_MS)], reach };
    }
    const extra = minute.items.length - 1;
    const isShared = extra > Math.min(spare, room - 1);
    // Once one minute shares, all later ones do, so that a small edit cannot reshuffle the plan.
    spare = isShared ? 0 : spare - extra;
    alerts.push(...alertsOf(minute, isShared, context));
    lastAtMs = minute.atMs;
  }
  return { alerts, reach: null };
}
