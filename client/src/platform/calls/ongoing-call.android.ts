import { Mutex } from "async-mutex";
import { PermissionsAndroid } from "react-native";
import notifyKit, {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
  EventType,
  type Event,
} from "react-native-notify-kit";
import { createListeners } from "@/lib/listeners";
import { isInFront } from "../foreground";
import { ONGOING_CALL_ID, type OngoingCall, type OngoingCallAction } from "./notice-types";

const { FOREGROUND_SERVICE_TYPE_CAMERA, FOREGROUND_SERVICE_TYPE_MICROPHONE } = AndroidForegroundServiceType;
const HANG_UP = "hang-up";

const turns = new Mutex();
const actions = createListeners<OngoingCallAction>();
let wanted: OngoingCall | null = null;
let service: { types: AndroidForegroundServiceType[]; runners: (() => void)[] } | null = null;

// While the runner is pending, JavaScript's timers keep running in the background. It can start after the call ended.
notifyKit.registerForegroundService(
  () => new Promise((finish) => (service ? service.runners.push(() => finish()) : finish())),
);

async function handle({ type, detail }: Event): Promise<void> {
  if (detail.notification?.id !== ONGOING_CALL_ID) return;
  if (type === EventType.PRESS) actions.tell("open");
  if (type === EventType.ACTION_PRESS && detail.pressAction?.id === HANG_UP) {
    actions.tell("hang-up");
  }
}
notifyKit.onBackgroundEvent(handle);
notifyKit.onForegroundEvent((event) => void handle(event));

/** Android crashes an app whose service claims a type without its permission. */
async function permittedTypes(): Promise<AndroidForegroundServiceType[]> {
  const { CAMERA, RECORD_AUDIO } = PermissionsAndroid.PERMISSIONS;
  if (!(await PermissionsAndroid.check(RECORD_AUDIO))) return [];
  const camera = (await PermissionsAndroid.check(CAMERA)) ? [FOREGROUND_SERVICE_TYPE_CAMERA] : [];
  return [FOREGROUND_SERVICE_TYPE_MICROPHONE, ...camera];
}

async function stop(): Promise<void> {
  if (!service) return;
  service.runners.forEach((finish) => finish());
  service = null;
  await notifyKit.stopForegroundService();
}

async function settle(): Promise<void> {
  if (!wanted) return stop();
  const channelId = await notifyKit.createChannel({
    id: "ongoing-call",
    name: "Consultation in progress",
    importance: AndroidImportance.LOW,
  });
  const permitted = await permittedTypes();
  // From the background, a service may change its words, but may neither start nor claim another type.
  const types = isInFront() ? permitted : (service?.types ?? []);
  if (!wanted || types.length === 0) return;
  service = { types, runners: service?.runners ?? [] };
  await notifyKit.displayNotification({
    ...wanted,
    id: ONGOING_CALL_ID,
    android: {
      channelId,
      asForegroundService: true,
      foregroundServiceTypes: types,
      category: AndroidCategory.CALL,
      smallIcon: "notification_icon",
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      pressAction: { id: "default", launchActivity: "default" },
      actions: [{ title: "Hang up", pressAction: { id: HANG_UP } }],
    },
  });
}

/** Runs the foreground service without which Android takes the microphone from an app in the background. */
export function setOngoingCall(call: OngoingCall | null): Promise<void> {
  wanted = call;
  return turns.runExclusive(settle);
}

export function onOngoingCallAction(listener: (action: OngoingCallAction) => void): () => void {
  return actions.add(listener);
}
