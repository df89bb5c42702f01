import * as expo from "expo-notifications";
import { Platform } from "react-native";
import { createNativeAlerts } from "./native";
import { allowsExactAlarms } from "./settings";

export const alertDevice = createNativeAlerts({
  expo,
  os: Platform.OS === "ios" ? "ios" : "android",
  allowsExactAlarms,
  now: () => Date.now(),
});
