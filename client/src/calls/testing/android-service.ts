import { AppState } from "react-native";
import notifyKit, { AndroidForegroundServiceType as Type, EventType, type Notification } from "react-native-notify-kit";
import validateNotification from "react-native-notify-kit/dist/validators/validateNotification";
import { phone } from "./call-phone";

const kit = jest.mocked(notifyKit);
const TYPE_NAMES = {
  [Type.FOREGROUND_SERVICE_TYPE_MICROPHONE]: "microphone",
  [Type.FOREGROUND_SERVICE_TYPE_CAMERA]: "camera",
  [Type.FOREGROUND_SERVICE_TYPE_SPECIAL_USE]: "duty",
} as Record<number, "microphone" | "camera" | "duty">;

/** Android's foreground service, as notify-kit runs it. */
export const service = {
  notification: null as Notification | null,
  types: [] as string[],
  /** Headless tasks that have not finished. JavaScript's timers run in the background only while there is one. */
  runners: 0,
};

const channels = new Set<string>();
kit.createChannel.mockImplementation(async ({ id }) => (channels.add(id), id));

kit.displayNotification.mockImplementation(async (notification) => {
  const { id, android } = validateNotification(notification);
  const types = (android?.foregroundServiceTypes ?? Object.keys(TYPE_NAMES)).map((it) => TYPE_NAMES[Number(it)]);
  const claimsMore = types.some((type) => !service.types.includes(type));
  if (service.notification && service.notification.id !== id) phone.violations.push("A second service");
  if (!channels.has(android!.channelId!)) phone.violations.push("No such channel");
  if (claimsMore && AppState.currentState !== "active") phone.violations.push("A service began in the background");
  if (types.some((type) => type !== "duty" && phone.permissions[type] !== "granted"))
    phone.violations.push("A type without permission");
  if (android?.asForegroundService) Object.assign(service, { notification, types });
  return id!;
});

kit.stopForegroundService.mockImplementation(
  async () => void Object.assign(service, { notification: null, types: [] }),
);

/** The OS does this about half a second after the service starts, even if it has stopped since. */
export function startRunner() {
  service.runners++;
  void kit.registerForegroundService.mock.calls[0][0](service.notification ?? {}).then(() => service.runners--);
}

export function pressServiceNotification(actionTitle?: string) {
  const notification = service.notification!;
  const pressAction = notification.android?.actions?.find(({ title }) => title === actionTitle)?.pressAction;
  const register = AppState.currentState === "active" ? kit.onForegroundEvent : kit.onBackgroundEvent;
  const type = pressAction ? EventType.ACTION_PRESS : EventType.PRESS;
  return register.mock.calls[0][0]({ type, detail: { notification, pressAction } });
}
