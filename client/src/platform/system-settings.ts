import { openSettings } from "expo-linking";

/** Null where the app cannot open them, so that a screen explains the steps in place of a button. */
export const openSystemSettings: (() => Promise<void>) | null = openSettings;
