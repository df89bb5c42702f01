import { doseKey, plannedBetween, plannedOn, type Reach, type Reminder } from "@senior-pet-care/core";
import { oracleDoses } from "../../../../core/src/reminders/testing/oracle";
import { oracleInstant, wallText } from "../../../../core/src/reminders/testing/wall-clock";
import type { Delivery } from "./simulated-os";
import { alertOf, type SimulatedPhone } from "./simulated-phone";

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

interface Owed {
  key: string;
  isFollowUp?: boolean;
  atMs: number;
  deadlineMs: number;
  /** `optional` may or may not come. `closed` was recorded or switched off while its alert was on its way. */
  status: "owed" | "optional" | "closed";
}

/** Works out from one phone's records alone which alerts its owner is owed, and holds each delivery against that. */
export class AlertAudit {
  readonly faults: string[] = [];
  readonly seen = new Map<string, number>();
  private owed: Owed[] = [];
  private readonly cameDue = new Map<string, number>();
  private readonly snoozes = new Map<string, number>();
  private reminders: Reminder[] = [];
  private recorded = new Set<string>();
  private timeZone = "";
  private reach: Reach | null = null;
  private isSilenced = false;
  private graceMs = 0;
  private ranAtMs = 0;

  constructor(private readonly phone: SimulatedPhone) {}

  get isWaitingForLateAlert() {
    return this.owed.some(({ status, atMs }) => status === "owed" && atMs <= this.phone.clock.nowMs);
  }

  private get now() {
    return { nowMs: this.ranAtMs, deviceZone: this.timeZone };
  }

  private isOpen(key: string) {
    const [id, date] = key.split("/");
    const reminder = this.reminders.find((it) => it.id === id && it.enabled);
    return !this.recorded.has(key) && !!reminder && plannedOn(reminder, date!, this.now).map(doseKey).includes(key);
  }

  /**
   * The doses after `afterMs` and up to `untilMs`, by the `rrule` package. Only for the days next to an edit do they come
   * from the product, whose rules for those days the story checks by itself.
   */
  private dosesOf(reminder: Reminder, afterMs: number, untilMs: number) {
    const { id, regimen, times } = reminder;
    const timeZone = reminder.timeZone ?? this.timeZone;
    const steadyMs = Math.min(untilMs, Math.max(afterMs, Date.parse(reminder.updatedAt) + 3 * DAY_MS));
    const near = plannedBetween(reminder, afterMs + 1, steadyMs + 1, this.now).filter(({ isPaused }) => !isPaused);
    const far = regimen.flatMap((step) =>
      step.doses
        .filter(({ slot }, index) => step.doses.findIndex((it) => times[it.slot] === times[slot]) === index)
        .flatMap(({ slot }) => {
          const time = times[slot]!;
          const doses = oracleDoses({ ...step, time }, timeZone, steadyMs, untilMs);
          return doses.map((dose) => ({ ...dose, reminderId: id, slot, time, timeZone }));
        }),
    );
    return [...near, ...far].map((dose) => ({ ...dose, key: doseKey(dose) })).sort((a, b) => a.atMs - b.atMs);
  }

  /** Those of the next day's doses are owed, unless they are too many for the phone. Those of the week may come. */
  private oweFollowUps() {
    const nowMs = this.ranAtMs;
    const followUps: Owed[] = [];
    for (const reminder of this.reminders.filter(({ enabled, type }) => enabled && type !== "appointment")) {
      const doses = this.dosesOf(reminder, nowMs - 3 * HOUR_MS, nowMs + 8 * DAY_MS);
      for (const [index, { key, atMs: dueMs }] of doses.entries()) {
        const hasAlerted = dueMs > nowMs ? !this.cameDue.has(key) : this.cameDue.get(key) === dueMs;
        for (let count = 1; count <= reminder.followUps && !this.recorded.has(key); count++) {
          const atMs = dueMs + count * 30 * MINUTE_MS;
          if (atMs <= Math.max(nowMs, this.snoozes.get(key) ?? 0) || atMs >= (doses[index + 1]?.atMs ?? Infinity))
            continue;
          const status = hasAlerted && dueMs <= nowMs + DAY_MS ? "owed" : "optional";
          followUps.push({ key, isFollowUp: true, atMs, deadlineMs: atMs + this.graceMs, status });
        }
      }
    }
    const soon = new Set(followUps.filter(({ atMs }) => atMs < nowMs + 26 * HOUR_MS).map(({ atMs }) => atMs));
    this.owed.push(...followUps.map((it) => (soon.size > 28 ? { ...it, status: "optional" as const } : it)));
  }

  /** The app has just run to the end: from now on it answers for what its store holds. */
  async appRan() {
    const { store, state, clock, system } = this.phone;
    const before = new Set(this.reminders.map((reminder) => JSON.stringify(reminder)));
    this.reminders = await store.reminders();
    // An edited appointment's late alert may give way to the alert for its new time.
    const edited = this.reminders.filter((it) => it.type === "appointment" && !before.has(JSON.stringify(it)));
    for (const entry of this.owed) if (edited.some(({ id }) => entry.key.startsWith(id))) entry.status = "optional";
    const records = await store.doses({
      from: new Date(clock.nowMs - 5 * DAY_MS).toISOString().slice(0, 10),
      to: "2999-12-31",
    });
    this.recorded = new Set(records.map((record) => doseKey({ ...record, slot: record.slot! })));
    this.ranAtMs = clock.nowMs;
    this.timeZone = this.phone.timeZone;
    this.reach = state.reach;
    this.isSilenced = false;
    this.graceMs = system.os === "android" && !system.exactAllowed ? HOUR_MS : 2000;
    for (const entry of this.owed) if (entry.key !== "last" && !this.isOpen(entry.key)) entry.status = "closed";
    // What lies ahead again, after the clock went back, is worked out anew.
    this.owed = this.owed.filter(({ key, atMs }) => key !== "last" && atMs <= clock.nowMs);
    for (const key of this.snoozes.keys()) if (!this.isOpen(key)) this.snoozes.delete(key);
    this.oweFollowUps();
    if (state.failed) this.faults.push("The reconciler failed");
    if (this.reach && this.reach.lastAtMs < clock.nowMs + 3 * DAY_MS) this.faults.push("The reach is under three days");
  }

  snoozed(key: string) {
    this.snoozes.set(key, this.phone.clock.nowMs + 10 * MINUTE_MS);
  }

  /** Android has dropped the alerts that were on their way and, if `untilOpened`, all others. */
  alarmsLost({ untilOpened }: { untilOpened: boolean }) {
    this.owed = this.owed.filter(({ atMs }) => !untilOpened && atMs > this.phone.clock.nowMs);
    this.isSilenced = untilOpened;
  }

  private owe(key: string, atMs: number) {
    if (this.isSilenced) return;
    const status = this.reach && atMs > this.reach.lastAtMs ? "optional" : "owed";
    this.owed.push({ key, atMs, deadlineMs: atMs + this.graceMs, status });
  }

  private oweBetween(afterMs: number, untilMs: number) {
    for (const reminder of this.reminders.filter(({ enabled }) => enabled)) {
      const lead = reminder.type === "appointment" ? reminder.leadMinutes : null;
      for (const { key, date, time, timeZone, atMs } of this.dosesOf(
        reminder,
        afterMs,
        untilMs + (lead ? 2 * DAY_MS : 0),
      )) {
        const isWanted = !this.recorded.has(key) && !this.cameDue.has(key);
        if (atMs <= untilMs && reminder.type !== "appointment" && !this.cameDue.has(key)) this.cameDue.set(key, atMs);
        if (!isWanted) continue;
        if (atMs <= untilMs) this.owe(key, atMs);
        if (!lead) continue;
        const dayBefore = new Date(Date.parse(date) - DAY_MS).toISOString().slice(0, 10);
        const leadAtMs = lead === 60 ? atMs - HOUR_MS : oracleInstant(dayBefore, time, timeZone);
        if (leadAtMs > afterMs && leadAtMs <= untilMs) this.owe(key, leadAtMs);
      }
    }
    for (const [key, atMs] of this.snoozes) {
      if (atMs <= untilMs && this.snoozes.delete(key)) this.owe(key, atMs);
    }
    const warnAtMs = (this.reach?.lastAtMs ?? Infinity) + 30_000;
    if (warnAtMs > afterMs && warnAtMs <= untilMs && !this.isSilenced) {
      if (warnAtMs >= this.reach!.runsOutAtMs) this.faults.push("The last alert comes after the alerts run out");
      this.owed.push({ key: "last", atMs: warnAtMs, deadlineMs: warnAtMs + this.graceMs, status: "owed" });
    }
  }

  keysOf(delivery: Delivery): string[] {
    const { kind, doses } = alertOf(delivery);
    const shownOn = () => wallText(delivery.atMs, String(delivery.trigger?.timezone)).slice(0, 10);
    return kind === "last" ? ["last"] : doses.map((dose) => doseKey({ ...dose, date: dose.date ?? shownOn() }));
  }

  /** The clock has run from `afterMs` to now, with these deliveries. */
  check(afterMs: number, deliveries: Delivery[]) {
    const { nowMs } = this.phone.clock;
    this.oweBetween(afterMs, nowMs);
    for (const delivery of deliveries) {
      const { atMs } = delivery;
      const plannedMs = delivery.trigger?.type === "date" ? Number(delivery.trigger.date) : atMs;
      const matches = this.keysOf(delivery).map((key) => {
        const index = this.owed.findIndex(
          (it) =>
            it.key === key &&
            !!it.isFollowUp === delivery.identifier.includes("/follow-up/") &&
            Math.abs(it.atMs - plannedMs) <= 2000 &&
            atMs <= it.deadlineMs,
        );
        return index < 0 ? undefined : this.owed.splice(index, 1)[0];
      });
      if (matches.includes(undefined) || matches.every((it) => it?.status === "closed")) {
        this.faults.push(`Doubled, stray or late at ${new Date(atMs).toISOString()}: ${delivery.identifier}`);
      }
      for (const tag of new Set([
        delivery.identifier.split("/")[1]!,
        "all",
        atMs - plannedMs > 2000 ? "late" : "all",
      ])) {
        this.seen.set(tag, (this.seen.get(tag) ?? 0) + 1);
      }
    }
    for (const { key, atMs, deadlineMs, status } of this.owed) {
      if (status === "owed" && deadlineMs < nowMs)
        this.faults.push(`Missed at ${new Date(atMs).toISOString()}: ${key}`);
    }
    this.owed = this.owed.filter(({ deadlineMs }) => deadlineMs >= nowMs);
  }
}
