import { Mutex } from "async-mutex";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { openChannel } from "../alerts/channels";
import type { CallNotification } from "./notification-types";

// A dismissal must not overtake the posting that it undoes.
const turns = new Mutex();

export function showNotification({ id, title, body, href, silent = false }: CallNotification): Promise<void> {
  return turns.runExclusive(async () => {
    if (!(await Notifications.getPermissionsAsync()).granted) return;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { href }, sound: !silent, interruptionLevel: "timeSensitive" },
      trigger: Platform.OS === "android" ? { channelId: await openChannel(Notifications, "consultations") } : null,
    });
  });
}

export function clearNotification(id: CallNotification["id"]): Promise<void> {
  return turns.runExclusive(() => Notifications.dismissNotificationAsync(id));
}
