import notifyKit, { AndroidNotificationSetting } from "react-native-notify-kit";
import { ALERT_CHANNEL_ID } from "./native";

/** expo-notifications has no such check, and falls back to inexact alarms in silence. */
export async function allowsExactAlarms(): Promise<boolean> {
  const { android } = await notifyKit.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

export const openExactAlarmSettings = (): Promise<void> => notifyKit.openAlarmPermissionSettings();
export const openAlertChannelSettings = (): Promise<void> => notifyKit.openNotificationSettings(ALERT_CHANNEL_ID);
