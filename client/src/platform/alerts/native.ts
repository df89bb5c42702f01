import { ANDROID_LIMITS, IOS_LIMITS, SECOND_MS, type Alert } from "@senior-pet-care/core";
import type * as Expo from "expo-notifications";
import { areChannelsOn, deleteRetiredChannels, openChannel, type ChannelName } from "./channels";
import { ALERT_BUTTONS, arrivalOf, readAction, readNotificationData } from "./content";
import { ALERT_ID_PREFIX, type AlertAnswer, type AlertDevice, type HeldAlert, type TestArrival } from "./types";

// iOS rejects a date that has just passed, after cutting it to whole seconds, and Android drops one in silence.
const MIN_LEAD_MS = 2 * SECOND_MS;
// A trigger can fire a moment early, when a new plan would still want it.
const REPLAN_AFTER_MS = 5 * SECOND_MS;

export interface NativeAlertDependencies {
  expo: typeof Expo;
  os: "ios" | "android";
  allowsExactAlarms(): Promise<boolean>;
  now(): number;
}

export interface NativeAlerts extends AlertDevice {
  /** Also reads the raw responses that Android hands to a background task. */
  readAnswer(response: Expo.NotificationResponse): AlertAnswer;
}

function dataOf({ content }: Expo.NotificationRequest): unknown {
  const raw = !content.data && "dataString" in content ? content.dataString : null;
  return typeof raw === "string" ? JSON.parse(raw) : content.data;
}

function ownAlert(request: Expo.NotificationRequest): HeldAlert[] {
  if (!request.identifier.startsWith(ALERT_ID_PREFIX)) return [];
  return [{ id: request.identifier.slice(ALERT_ID_PREFIX.length), alert: readNotificationData(dataOf(request)).alert }];
}

export function createNativeAlerts({ expo, os, allowsExactAlarms, now }: NativeAlertDependencies): NativeAlerts {
  const isIos = os === "ios";
  // iOS reports this date in seconds, and Android in milliseconds.
  const shownAtMs = ({ date }: Expo.Notification): number => (isIos ? date * SECOND_MS : date);
  const channelIds: Partial<Record<ChannelName, string>> = {};
  const channelId = async (name: ChannelName): Promise<string> => (channelIds[name] ??= await openChannel(expo, name));
  const arrivals = new Map<string, TestArrival>();
  let isPrepared = false;

  async function prepare(): Promise<void> {
    if (isPrepared) return;
    if (!isIos) {
      await channelId("reminders");
      await deleteRetiredChannels(expo);
    }
    for (const [kind, buttons] of Object.entries(ALERT_BUTTONS)) {
      // A closed iOS app never hears of a button that leaves it closed.
      const options = { opensAppToForeground: isIos };
      const actions = buttons.map(({ action, title }) => ({ identifier: action, buttonTitle: title, options }));
      await expo.setNotificationCategoryAsync(kind, actions);
    }
    isPrepared = true;
  }

  async function nativeTrigger({ trigger, ringsWhenSilent }: Alert): Promise<Expo.NotificationTriggerInput> {
    const { DATE, CALENDAR } = expo.SchedulableTriggerInputTypes;
    if ("atMs" in trigger) {
      const channel = isIos ? {} : { channelId: await channelId(ringsWhenSilent ? "alarms" : "reminders") };
      return { type: DATE, date: Math.max(trigger.atMs, now() + MIN_LEAD_MS), ...channel };
    }
    return {
      type: CALENDAR,
      repeats: true,
      timezone: trigger.timeZone,
      hour: Number(trigger.time.slice(0, 2)),
      minute: Number(trigger.time.slice(3)),
      ...(trigger.weekday === null ? {} : { weekday: trigger.weekday + 1 }),
    };
  }

  function readAnswer({ actionIdentifier, notification }: Expo.NotificationResponse): AlertAnswer {
    const action = readAction(actionIdentifier);
    return {
      action,
      ...readNotificationData(dataOf(notification.request)),
      shownAtMs: shownAtMs(notification),
      answeredAtMs: now(),
      opensApp: isIos || action === "open",
    };
  }

  function noteArrival(notification: Expo.Notification, appWasOpen: boolean): void {
    for (const { id, alert } of ownAlert(notification.request)) {
      const arrival = arrivalOf(alert, shownAtMs(notification), appWasOpen);
      if (arrival && arrival.dueAtMs !== arrivals.get(id)?.dueAtMs) arrivals.set(id, arrival);
    }
  }

  return {
    limits: isIos ? IOS_LIMITS : ANDROID_LIMITS,
    needsOpenApp: false,
    readAnswer,
    async access() {
      await prepare();
      // On Android 13, `granted` stays true when notifications are allowed but switched off.
      const { status, granted, canAskAgain } = await expo.getPermissionsAsync();
      return {
        permission: String(status) === "granted" ? "granted" : canAskAgain && !granted ? "undetermined" : "denied",
        channelOn: isIos || (await areChannelsOn(expo, ["reminders", "alarms"])),
        exact: await allowsExactAlarms(),
      };
    },
    async requestPermission() {
      // Android 13 shows no prompt until a channel exists.
      await prepare();
      await expo.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true, allowBadge: false } });
    },
    pending: async () => (await expo.getAllScheduledNotificationsAsync()).flatMap(ownAlert),
    async schedule(alert) {
      await prepare();
      await expo.scheduleNotificationAsync({
        identifier: ALERT_ID_PREFIX + alert.id,
        content: {
          title: alert.title,
          body: alert.body,
          // iOS stores the data as a property list, which cannot hold the alert's nulls.
          data: { alert: JSON.stringify(alert) },
          sound: true,
          interruptionLevel: "timeSensitive",
          ...(ALERT_BUTTONS[alert.kind] ? { categoryIdentifier: alert.kind } : {}),
        },
        trigger: await nativeTrigger(alert),
      });
    },
    cancel: (id) => expo.cancelScheduledNotificationAsync(ALERT_ID_PREFIX + id),
    shown: async () =>
      (await expo.getPresentedNotificationsAsync()).flatMap((notification) =>
        ownAlert(notification.request).map((held) => ({ ...held, shownAtMs: shownAtMs(notification) })),
      ),
    dismiss: (id) => expo.dismissNotificationAsync(ALERT_ID_PREFIX + id),
    async testArrival(id) {
      for (const notification of await expo.getPresentedNotificationsAsync()) noteArrival(notification, false);
      return arrivals.get(id) ?? null;
    },
    listen({ onAnswer, onShown }) {
      const deliver = (response: Expo.NotificationResponse): void => {
        noteArrival(response.notification, false);
        onAnswer(readAnswer(response)).then(() => expo.clearLastNotificationResponse(), console.error);
      };
      expo.setNotificationHandler({
        // Android shows no banner without sound.
        handleNotification: async () => ({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: true,
          shouldSetBadge: false,
        }),
      });
      // Both systems report this only to an app that is in front.
      expo.addNotificationReceivedListener((notification) => {
        noteArrival(notification, true);
        setTimeout(onShown, REPLAN_AFTER_MS);
      });
      expo.addNotificationResponseReceivedListener(deliver);
      const atLaunch = expo.getLastNotificationResponse();
      if (atLaunch) deliver(atLaunch);
    },
  };
}
