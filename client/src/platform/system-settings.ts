import { openSettings, sendIntent } from "expo-linking";
import { Platform } from "react-native";

/** Null where the app cannot open them, so that a screen explains the steps in place of a button. */
export const openSystemSettings: (() => Promise<void>) | null = openSettings;

/** Only Android lets an app open this page. */
export const openDateSettings: (() => Promise<void>) | null =
  Platform.OS === "android" ? () => sendIntent("android.settings.DATE_SETTINGS") : null;
