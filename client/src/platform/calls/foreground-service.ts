// Android only: import it from `.android.ts` files.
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
import { ONGOING_CALL_ID, type OngoingCall } from "./notification-types";

const {
  FOREGROUND_SERVICE_TYPE_CAMERA: CAMERA_TYPE,
  FOREGROUND_SERVICE_TYPE_MICROPHONE: MICROPHONE_TYPE,
  FOREGROUND_SERVICE_TYPE_SPECIAL_USE: DUTY_TYPE,
} = AndroidForegroundServiceType;

const JOBS = {
  call: {
    channel: { id: "ongoing-call", name: "Consultation in progress" },
    category: AndroidCategory.CALL,
    button: { title: "Hang up", pressAction: { id: "hang-up" } },
  },
  duty: {
    channel: { id: "on-duty", name: "On duty" },
    category: AndroidCategory.SERVICE,
    button: { title: "Go off duty", pressAction: { id: "go-off-duty" } },
  },
};

type Job = keyof typeof JOBS;

const turns = new Mutex();
const wanted: Record<Job, OngoingCall | null> = { call: null, duty: null };
let service: { types: AndroidForegroundServiceType[]; runners: (() => void)[] } | null = null;

/** The id of the button that was pressed, or "open" for a tap on a call's notification. */
export const servicePresses = createListeners<string>();

// While the runner is pending, JavaScript's timers keep running in the background. It can start after the call ended.
notifyKit.registerForegroundService(
  () => new Promise((finish) => (service ? service.runners.push(() => finish()) : finish())),
);

async function handle({ type, detail }: Event): Promise<void> {
  if (detail.notification?.id !== ONGOING_CALL_ID) return;
  if (type === EventType.PRESS && wanted.call) servicePresses.tell("open");
  if (type === EventType.ACTION_PRESS && detail.pressAction) servicePresses.tell(detail.pressAction.id);
}
notifyKit.onBackgroundEvent(handle);
notifyKit.onForegroundEvent((event) => void handle(event));

/** Android crashes an app whose service claims a type without its permission. */
async function permittedCallTypes(): Promise<AndroidForegroundServiceType[]> {
  const { CAMERA, RECORD_AUDIO } = PermissionsAndroid.PERMISSIONS;
  if (!(await PermissionsAndroid.check(RECORD_AUDIO))) return [];
  return (await PermissionsAndroid.check(CAMERA)) ? [MICROPHONE_TYPE, CAMERA_TYPE] : [MICROPHONE_TYPE];
}

/** From the background, a service may change its words or give up a type, but may neither start nor claim one. */
function typesToClaim(callTypes: AndroidForegroundServiceType[]): AndroidForegroundServiceType[] {
  const types = [...(wanted.call ? callTypes : []), ...(wanted.duty ? [DUTY_TYPE] : [])];
  if (isInFront()) return types;
  const held = service?.types ?? [];
  // Any change claims the microphone afresh, so a call keeps just what it has.
  return wanted.call ? held : types.filter((type) => held.includes(type));
}

async function stop(): Promise<void> {
  if (!service) return;
  service.runners.forEach((finish) => finish());
  service = null;
  await notifyKit.stopForegroundService();
}

async function applyJobs(): Promise<void> {
  const job = wanted.call ? "call" : "duty";
  const notification = wanted[job];
  if (!notification) return stop();
  const { channel, category, button } = JOBS[job];
  const channelId = await notifyKit.createChannel({ ...channel, importance: AndroidImportance.LOW });
  const types = typesToClaim(await permittedCallTypes());
  if (types.length === 0) return stop();
  service = { types, runners: service?.runners ?? [] };
  await notifyKit.displayNotification({
    ...notification,
    id: ONGOING_CALL_ID,
    android: {
      channelId,
      asForegroundService: true,
      foregroundServiceTypes: types,
      category,
      smallIcon: "notification_icon",
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      pressAction: { id: "default", launchActivity: "default" },
      actions: [button],
    },
  });
}

/**
 * Starts, rewords or ends one of the service's jobs. The two share one service and one notification: notify-kit runs
 * only one, and a vet whose call ends with the screen off could not start another.
 */
export function setServiceJob(job: Job, notification: OngoingCall | null): Promise<void> {
  wanted[job] = notification;
  return turns.runExclusive(applyJobs);
}
