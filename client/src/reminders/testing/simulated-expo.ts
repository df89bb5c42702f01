import type * as Expo from "expo-notifications";
import { ALARM_USAGE, type Channel, type Delivery, type SimulatedOs } from "./simulated-os";

export const TAP = "expo.modules.notifications.actions.DEFAULT";

export function notificationOf(phone: SimulatedOs, { atMs, ...request }: Delivery) {
  return { request, date: phone.os === "ios" ? atMs / 1000 : atMs } as unknown as Expo.Notification;
}

/** What one run of the app shares with expo-notifications. */
export interface AppProcess {
  /** Runs before each native call. A killed app's call never returns. */
  beforeCall(name: string): Promise<void>;
  lastResponse: Expo.NotificationResponse | null;
  onResponse?(response: Expo.NotificationResponse): void;
  onReceived?(notification: Expo.Notification): void;
  handler?: Expo.NotificationHandler;
}

/** The part of expo-notifications that the app uses, on a simulated phone. */
export function simulatedExpo(
  phone: SimulatedOs,
  app: AppProcess = { beforeCall: async () => {}, lastResponse: null },
) {
  const permissions = () => ({
    status: phone.switchedOff ? "denied" : phone.permission,
    granted: phone.permission === "granted",
    canAskAgain: phone.permission !== "denied",
    android: { interruptionFilter: phone.doNotDisturb ? 2 : 1 },
    ios: { allowsSound: phone.soundAllowed, allowsDisplayOnLockScreen: true },
  });
  const calls = {
    getPermissionsAsync: permissions,
    requestPermissionsAsync() {
      if (phone.permission === "undetermined") phone.permission = "granted";
      return permissions();
    },
    // A channel's settings are fixed once it exists.
    setNotificationChannelAsync(id: string, channel: Channel) {
      if (!phone.channels.has(id)) phone.channels.set(id, channel);
    },
    getNotificationChannelAsync: (id: string) => phone.channels.get(id) ?? null,
    deleteNotificationChannelAsync: (id: string) => void phone.channels.delete(id),
    setNotificationCategoryAsync(id: string, actions: Expo.NotificationAction[]) {
      if (/[:-]/.test(id)) phone.violations.push("A category id with : or -");
      phone.categories.set(id, actions);
    },
    scheduleNotificationAsync: phone.schedule.bind(phone),
    cancelScheduledNotificationAsync: phone.cancel.bind(phone),
    getAllScheduledNotificationsAsync: () => [...phone.stored.values()],
    getPresentedNotificationsAsync: () => [...phone.tray.values()].map((shown) => notificationOf(phone, shown)),
    dismissNotificationAsync: (id: string) => void phone.tray.delete(id),
    registerTaskAsync: () => null,
  };
  const asyncCalls = Object.entries(calls).map(([name, call]) => [
    name,
    (...args: unknown[]) => app.beforeCall(name).then(() => Reflect.apply(call, null, args)),
  ]);
  const subscription = { remove() {} };
  return {
    ...Object.fromEntries(asyncCalls),
    SchedulableTriggerInputTypes: { DATE: "date", CALENDAR: "calendar" },
    AndroidImportance: { NONE: 2, DEFAULT: 5, HIGH: 6 },
    AndroidAudioUsage: { ALARM: ALARM_USAGE },
    setNotificationHandler: (handler: Expo.NotificationHandler) => void (app.handler = handler),
    addNotificationReceivedListener(listener: AppProcess["onReceived"]) {
      app.onReceived = listener;
      return subscription;
    },
    addNotificationResponseReceivedListener(listener: AppProcess["onResponse"]) {
      app.onResponse = listener;
      return subscription;
    },
    getLastNotificationResponse: () => app.lastResponse,
    clearLastNotificationResponse: () => void (app.lastResponse = null),
  } as typeof Expo;
}
