import { Platform } from "react-native";
import type { Duty } from "./notification-types";

// A browser's tab runs for as long as it is open. iOS suspends the app, and only Apple's push service could wake it.
export const duty: Duty = {
  reach: Platform.OS === "ios" ? "in-front" : "tab-open",
  set: async () => {},
  onGoOffDuty: () => () => {},
};
