import { Platform } from "react-native";
import { simulatedExpo, type AppProcess } from "./simulated-expo";
import { SimulatedOs } from "./simulated-os";

/** The notification system behind expo-notifications in every jest test. */
export const system = new SimulatedOs(Platform.OS === "ios" ? "ios" : "android", () => Date.now());
export const appProcess: AppProcess = { beforeCall: async () => {}, lastResponse: null };
export const expoNotifications = simulatedExpo(system, appProcess);
