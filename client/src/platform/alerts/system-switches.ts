import { getPermissionsAsync } from "expo-notifications";
import { openSystemSettings } from "../system-settings";
import type { SystemSwitch } from "./types";

export const SYSTEM_SWITCHES: SystemSwitch[] = [
  {
    label: "Sound and lock screen",
    async isRight() {
      const { ios } = await getPermissionsAsync();
      return Boolean(ios?.allowsSound && ios.allowsDisplayOnLockScreen);
    },
    whenRight: "Both are allowed. The mute switch still silences alerts, so leave the ringer on.",
    whenWrong: "Turn on Sounds and Lock Screen in this app's notification settings.",
    open: openSystemSettings,
  },
];
