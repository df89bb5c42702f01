import { LATE_ALERT_MS, SECOND_MS, type Alert } from "@senior-pet-care/core";
import { z } from "zod";
import { canNotify, closeInBrowser, showInBrowser, shownInBrowser } from "../browser-notifications";
import { ALERT_BUTTONS, arrivalOf, readAction, readNotificationData } from "./content";
import {
  ALERT_ID_PREFIX,
  type AlertDevice,
  type AlertListeners,
  type NotificationPermission,
  type TestArrival,
} from "./types";

/** public/notification-clicks.js leaves each click in this cache, and says so on the channel of the same name. */
const CLICKS = "notification-clicks";
// A long timer drifts while the computer sleeps or its clock is set, so the clock is read again this often.
const MAX_WAIT_MS = 5 * SECOND_MS;

const clickSchema = z.object({ action: z.string(), data: z.unknown(), shownAtMs: z.number(), clickedAtMs: z.number() });

const pending = new Map<string, { alert: Alert; atMs: number }>();
const arrivals = new Map<string, TestArrival>();
let timer: ReturnType<typeof setTimeout> | undefined;
let listeners: AlertListeners | undefined;

function permission(): NotificationPermission {
  if (!canNotify) return "unsupported";
  return Notification.permission === "default" ? "undetermined" : Notification.permission;
}

async function show(alert: Alert): Promise<void> {
  const options = {
    body: alert.body,
    tag: ALERT_ID_PREFIX + alert.id,
    data: { alert },
    actions: ALERT_BUTTONS[alert.kind],
  };
  await showInBrowser(alert.title, options);
  const arrival = permission() === "granted" && arrivalOf(alert, Date.now(), !document.hidden);
  if (arrival) arrivals.set(alert.id, arrival);
}

function showDue(): void {
  const due = [...pending.values()].filter(({ atMs }) => atMs <= Date.now());
  for (const { alert } of due) pending.delete(alert.id);
  wakeForNext();
  if (due.length === 0) return;
  // After a long sleep an old alert would only urge catching up.
  const fresh = due.filter(({ atMs }) => atMs > Date.now() - LATE_ALERT_MS);
  Promise.all(fresh.map(({ alert }) => show(alert)))
    .catch(console.error)
    .finally(() => listeners?.onShown());
}

function wakeForNext(): void {
  clearTimeout(timer);
  if (pending.size === 0) return;
  const nextAtMs = Math.min(...[...pending.values()].map(({ atMs }) => atMs));
  timer = setTimeout(showDue, Math.min(nextAtMs - Date.now(), MAX_WAIT_MS));
}

async function deliverClicks({ onAnswer }: AlertListeners): Promise<void> {
  const cache = await caches.open(CLICKS);
  for (const request of await cache.keys()) {
    const click = clickSchema.safeParse(await (await cache.match(request))?.json()).data;
    if (click) {
      const action = readAction(click.action);
      const { shownAtMs, clickedAtMs: answeredAtMs } = click;
      await onAnswer({
        action,
        ...readNotificationData(click.data),
        shownAtMs,
        answeredAtMs,
        opensApp: action === "open",
      });
    }
    await cache.delete(request);
  }
}

export const alertDevice: AlertDevice = {
  // Each alert that is shown tops the list up.
  limits: { slots: 200, canRepeat: false },
  needsOpenApp: true,
  access: async () => ({ permission: permission(), channelOn: true, exact: true }),
  async requestPermission() {
    if (canNotify) await Notification.requestPermission();
  },
  pending: async () => [...pending.values()].map(({ alert }) => ({ id: alert.id, alert })),
  async schedule(alert) {
    if (!("atMs" in alert.trigger)) throw new Error("A browser has no repeating trigger");
    pending.set(alert.id, { alert, atMs: alert.trigger.atMs });
    wakeForNext();
  },
  async cancel(id) {
    pending.delete(id);
  },
  shown: async () =>
    (await shownInBrowser())
      .filter(({ tag }) => tag.startsWith(ALERT_ID_PREFIX))
      .map(({ tag, data }) => ({
        id: tag.slice(ALERT_ID_PREFIX.length),
        alert: readNotificationData(data).alert,
        // Only a repeating trigger's doses depend on this.
        shownAtMs: 0,
      })),
  dismiss: (id) => closeInBrowser(ALERT_ID_PREFIX + id),
  testArrival: async (id) => arrivals.get(id) ?? null,
  listen(next) {
    listeners = next;
    if (!canNotify) return;
    const deliver = (): void => void navigator.locks.request(CLICKS, () => deliverClicks(next)).catch(console.error);
    new BroadcastChannel(CLICKS).addEventListener("message", deliver);
    deliver();
  },
};
