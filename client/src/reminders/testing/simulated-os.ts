import type * as Expo from "expo-notifications";
import { instantsShowing, wallText } from "../../../../core/src/reminders/testing/wall-clock";

export type Os = "ios" | "android";
export interface Request {
  identifier: string;
  content: Expo.NotificationContentInput;
  trigger: Record<string, string | number | boolean | undefined> | null;
}
export interface Delivery extends Request {
  atMs: number;
}

export type Channel = Pick<Expo.NotificationChannelInput, "importance" | "enableVibrate" | "audioAttributes">;

const DAY_MS = 86_400_000;
export const ALARM_USAGE = 4;

const holdsNull = (value: unknown): boolean =>
  value === null || (typeof value === "object" && Object.values(value).some(holdsNull));

/** Where a clock change skips or repeats the time, this trigger fires never or twice: the worst that iOS could do. */
function nextCalendarMatch(
  { hour, minute, weekday, timezone }: NonNullable<Request["trigger"]>,
  afterMs: number,
): number {
  const time = [hour, minute].map((part) => String(part).padStart(2, "0")).join(":");
  for (let dayMs = Date.parse(wallText(afterMs, String(timezone)).slice(0, 10)); ; dayMs += DAY_MS) {
    const day = new Date(dayMs);
    if (weekday !== undefined && day.getUTCDay() + 1 !== weekday) continue;
    const atMs = instantsShowing(day.toISOString().slice(0, 10), time, String(timezone)).find((it) => it > afterMs);
    if (atMs) return atMs;
  }
}

/** A phone's notification system, with the limits and habits that its documentation and sources describe. */
export class SimulatedOs {
  permission: "granted" | "denied" | "undetermined" = "granted";
  exactAllowed = true;
  soundAllowed = true;
  doNotDisturb = false;
  /** Android 13: the permission is held, but the app's notifications are off. */
  switchedOff = false;
  readonly channels = new Map<string, Channel>();
  readonly categories = new Map<string, Expo.NotificationAction[]>();
  /** What the library lists. */
  readonly stored = new Map<string, Request>();
  /** What will really fire, and when. */
  readonly armed = new Map<string, number>();
  readonly tray = new Map<string, Delivery>();
  readonly delivered: Delivery[] = [];
  /** Calls that a real phone would punish. */
  readonly violations: string[] = [];
  /** Each schedule and cancel, in order. */
  readonly changes: string[] = [];

  constructor(
    readonly os: Os,
    private readonly now: () => number,
    /** From 0 to 1: how much of its hour an inexact alarm takes. */
    private readonly lateness = () => 0.5,
  ) {}

  private refuse(reason: string): never {
    this.violations.push(reason);
    throw new Error(reason);
  }

  private arm(id: string, atMs: number) {
    const isInexact = this.os === "android" && !this.exactAllowed;
    this.armed.set(id, atMs + (isInexact ? Math.floor(this.lateness() * 3_600_000) : 0));
  }

  schedule(input: Request) {
    const request: Request = JSON.parse(JSON.stringify(input));
    const { identifier, content, trigger } = request;
    this.changes.push(`schedule ${identifier}`);
    if (this.os === "ios" && holdsNull(content.data)) this.refuse("A null in a property list");
    if (!trigger?.type) return this.deliver(request, this.now());
    if (content.categoryIdentifier && !this.categories.has(content.categoryIdentifier)) this.refuse("Unknown category");
    if (this.os === "android" && trigger.type !== "date") this.refuse("Android has no such trigger");
    if (this.os === "android" && !this.channels.has(String(trigger.channelId))) this.refuse("Unknown channel");
    if (trigger.type === "calendar" && !(trigger.repeats && trigger.timezone)) this.refuse("A floating trigger");
    const atMs = trigger.type === "date" ? Number(trigger.date) : nextCalendarMatch(trigger, this.now());
    if (atMs - (this.os === "ios" ? atMs % 1000 : 0) <= this.now()) this.refuse("A date in the past");
    if (!this.armed.has(identifier) && this.armed.size >= (this.os === "ios" ? 64 : 500))
      this.refuse("Too many alerts");
    this.stored.set(identifier, request);
    this.arm(identifier, atMs);
  }

  cancel(identifier: string) {
    this.changes.push(`cancel ${identifier}`);
    this.stored.delete(identifier);
    this.armed.delete(identifier);
  }

  private deliver(request: Request, atMs: number) {
    if (this.permission !== "granted" || this.channels.get(String(request.trigger?.channelId))?.importance === 2)
      return;
    this.delivered.push({ ...request, atMs });
    this.tray.set(request.identifier, { ...request, atMs });
  }

  /** How a notification makes itself known. On Android only its channel decides; iOS always obeys the mute switch. */
  effectsOf({ trigger }: Request) {
    if (this.os === "ios") return { vibrates: true, ringsWhenSilent: false };
    const channel = this.channels.get(String(trigger?.channelId));
    return {
      vibrates: channel?.enableVibrate === true,
      ringsWhenSilent: channel?.audioAttributes?.usage === ALARM_USAGE,
    };
  }

  /** Fires what is due by the clock, in order. */
  catchUp() {
    const due: Delivery[] = [];
    for (const [id, firstMs] of this.armed) {
      const request = this.stored.get(id)!;
      let atMs = firstMs;
      while (atMs <= this.now()) {
        due.push({ ...request, atMs });
        atMs = request.trigger?.type === "calendar" ? nextCalendarMatch(request.trigger, atMs) : Infinity;
      }
      if (atMs !== Infinity) this.armed.set(id, atMs);
      else for (const list of [this.armed, this.stored]) list.delete(id);
    }
    for (const delivery of due.sort((a, b) => a.atMs - b.atMs)) this.deliver(delivery, delivery.atMs);
  }

  /** A force-stop, or withdrawing the exact alarm permission: Android's alarms die, and the library still lists them. */
  killAlarms() {
    if (this.os === "android") this.armed.clear();
  }

  /** Android re-arms what is stored, and drops what it missed. iOS keeps its list. */
  boot() {
    this.tray.clear();
    if (this.os === "ios") return;
    this.armed.clear();
    for (const [id, { trigger }] of this.stored) {
      if (Number(trigger?.date) > this.now()) this.arm(id, Number(trigger?.date));
      else this.stored.delete(id);
    }
  }
}
