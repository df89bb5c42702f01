import type { DoseRecord, Reach, Reminder } from "@senior-pet-care/core";
import { oracleDoses } from "../../../../core/src/reminders/testing/oracle";
import { oracleInstant, wallText } from "../../../../core/src/reminders/testing/wall-clock";
import type { Delivery } from "./simulated-os";
import { alertOf, type SimulatedPhone } from "./simulated-phone";

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

interface Owed {
  key: string;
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
  private readonly cameDue = new Set<string>();
  private readonly snoozes = new Map<string, number>();
  private reminders: Reminder[] = [];
  private records: DoseRecord[] = [];
  private recorded = new Set<string>();
  private timeZone = "";
  private reach: Reach | null = null;
  private isSilenced = false;
  private graceMs = 0;

  constructor(private readonly phone: SimulatedPhone) {}

  get isWaitingForLateAlert() {
    return this.owed.some(({ status }) => status === "owed");
  }

  private isOpen(key: string) {
    return !this.recorded.has(key) && this.reminders.some(({ id, enabled }) => enabled && key.startsWith(id));
  }

  /** The app has just run to the end: from now on it answers for what its store holds. */
  async appRan() {
    const { store, state, clock, system } = this.phone;
    const before = new Set(this.reminders.map((reminder) => JSON.stringify(reminder)));
    this.reminders = await store.reminders();
    // An edited appointment's late alert may give way to the alert for its new time.
    const edited = this.reminders.filter((it) => it.type === "appointment" && !before.has(JSON.stringify(it)));
    for (const entry of this.owed) if (edited.some(({ id }) => entry.key.startsWith(id))) entry.status = "optional";
    this.records = await store.doses({
      from: new Date(clock.nowMs - 5 * DAY_MS).toISOString().slice(0, 10),
      to: "2999-12-31",
    });
    this.recorded = new Set(
      this.records.filter((it) => it.status !== "unrecorded").map((it) => `${it.reminderId}/${it.date}`),
    );
    this.timeZone = this.phone.timeZone;
    this.reach = state.reach;
    this.isSilenced = false;
    this.graceMs = system.os === "android" && !system.exactAllowed ? HOUR_MS : 2000;
    for (const entry of this.owed) if (entry.key !== "last" && !this.isOpen(entry.key)) entry.status = "closed";
    // What lies ahead again, after the clock went back, is worked out anew.
    this.owed = this.owed.filter(({ key, atMs }) => key !== "last" && atMs <= clock.nowMs);
    for (const key of this.snoozes.keys()) if (!this.isOpen(key)) this.snoozes.delete(key);
    if (state.failed) this.faults.push("The reconciler failed");
    if (this.reach && this.reach.lastAtMs < clock.nowMs + 3 * DAY_MS) this.faults.push("The reach is under three days");
  }

  snoozed(key: string) {
    this.snoozes.set(key, this.phone.clock.nowMs + 10 * MINUTE_MS);
  }

  /** Android has dropped the alerts that were on their way and, if `untilOpened`, all others. */
  alarmsLost({ untilOpened }: { untilOpened: boolean }) {
    this.owed = [];
    this.isSilenced = untilOpened;
  }

  private owe(key: string, atMs: number) {
    if (this.isSilenced) return;
    const status = this.reach && atMs > this.reach.lastAtMs ? "optional" : "owed";
    this.owed.push({ key, atMs, deadlineMs: atMs + this.graceMs, status });
  }

  private oweBetween(afterMs: number, untilMs: number) {
    for (const reminder of this.reminders.filter(({ enabled }) => enabled)) {
      const timeZone = reminder.timeZone ?? this.timeZone;
      const lead = reminder.type === "appointment" ? reminder.leadMinutes : null;
      for (const { date, atMs } of oracleDoses(reminder, timeZone, afterMs, untilMs + (lead ? 2 * DAY_MS : 0))) {
        const key = `${reminder.id}/${date}`;
        const isWanted = !this.recorded.has(key) && !this.cameDue.has(key);
        if (atMs <= untilMs && reminder.type !== "appointment") this.cameDue.add(key);
        if (!isWanted) continue;
        if (atMs <= untilMs) this.owe(key, atMs);
        if (!lead) continue;
        const dayBefore = new Date(Date.parse(date) - DAY_MS).toISOString().slice(0, 10);
        const leadAtMs = lead === 60 ? atMs - HOUR_MS : oracleInstant(dayBefore, reminder.time, timeZone);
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
    return kind === "last" ? ["last"] : doses.map(({ reminderId, date }) => `${reminderId}/${date ?? shownOn()}`);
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
          (it) => it.key === key && Math.abs(it.atMs - plannedMs) <= 2000 && atMs <= it.deadlineMs,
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
