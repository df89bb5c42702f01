import notifyKit, { AndroidNotificationSetting } from "react-native-notify-kit";

/** expo-notifications has no such check, and falls back to inexact alarms in silence. */
export async function allowsExactAlarms(): Promise<boolean> {
  const { android } = await notifyKit.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

export const openExactAlarmSettings = (): Promise<void> => notifyKit.openAlarmPermissionSettings();
/** The page that lists every channel. */
export const openAlertChannelSettings = (): Promise<void> => notifyKit.openNotificationSettings();
