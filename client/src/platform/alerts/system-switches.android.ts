import { sendIntent } from "expo-linking";
import * as expo from "expo-notifications";
import notifyKit from "react-native-notify-kit";
import { areChannelsOn } from "./channels";
import { allowsExactAlarms, openAlertChannelSettings, openExactAlarmSettings } from "./settings";
import type { SystemSwitch } from "./types";

/** Android's interruption filters above this one each hold some notifications back. */
const ALLOWS_ALL = 1;

export const SYSTEM_SWITCHES: SystemSwitch[] = [
  {
    label: "Exact alarms",
    onlyFor: "owner",
    isRight: allowsExactAlarms,
    whenRight: "Allowed, so reminders come on the minute.",
    whenWrong: "Reminders may be up to an hour late. Allow “Alarms & reminders”.",
    open: openExactAlarmSettings,
  },
  {
    label: "Notification categories",
    isRight: () => areChannelsOn(expo, ["reminders", "alarms", "consultations"]),
    whenRight: "Reminders and consultation alerts are on.",
    whenWrong: "A category for reminders or consultations is off or silent.",
    open: openAlertChannelSettings,
  },
  {
    label: "Do Not Disturb",
    isRight: async () => ((await expo.getPermissionsAsync()).android?.interruptionFilter ?? ALLOWS_ALL) <= ALLOWS_ALL,
    whenRight: "It is off now. If it comes on at night, allow this app through it.",
    whenWrong: "It is on, and silences alerts unless this app is allowed through it.",
    open: () => sendIntent("android.settings.SOUND_SETTINGS"),
  },
  {
    label: "Battery",
    onlyFor: "vet",
    isRight: async () => !(await notifyKit.isBatteryOptimizationEnabled()),
    whenRight: "Unrestricted, so the app can stay connected with the screen off.",
    whenWrong: "Battery saving may disconnect you during a shift. Set this app to Unrestricted, or Don't optimise.",
    open: () => notifyKit.openBatteryOptimizationSettings(),
  },
];
