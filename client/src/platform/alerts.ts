import * as expo from "expo-notifications";
import { Platform } from "react-native";
import { createNativeAlerts } from "./alerts-native";
import { allowsExactAlarms } from "./alerts-settings";

export const alertDevice = createNativeAlerts({
  expo,
  os: Platform.OS === "ios" ? "ios" : "android",
  allowsExactAlarms,
  now: () => Date.now(),
});
