import { sendIntent } from "expo-linking";
import { getCalendars } from "expo-localization";
import { Platform } from "react-native";

/** Null if the system does not say. */
export const uses24HourClock = (): boolean | null => getCalendars()[0].uses24hourClock;

/** Only Android lets an app open this page. */
export const openDateSettings: (() => Promise<void>) | null =
  Platform.OS === "android" ? () => sendIntent("android.settings.DATE_SETTINGS") : null;
