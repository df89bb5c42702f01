import { AppState, DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from "react-native";

type Permission = "microphone" | "camera" | "bluetooth";
type Answer = "ask" | "granted" | "denied";

interface Track {
  kind: "audio" | "video";
  enabled: boolean;
  /** Another app has had the camera. Only starting the capture again brings frames back. */
  frozen?: boolean;
  settings: { width?: number; facingMode?: string };
}

const fresh = () => ({
  permissions: { microphone: "ask", camera: "ask", bluetooth: "ask" } as Record<Permission, Answer>,
  /** Native tracks and streams, which live until they are released. */
  tracks: new Map<string, Track>(),
  streams: new Set<string>(),
  /** While set, devices take this long to open. */
  opening: null as Promise<void> | null,
  audio: null as { route: string; chosen: string | null } | null,
  headset: null as "BLUETOOTH" | "WIRED_HEADSET" | null,
  ringing: false,
  /** incall-manager's ringback, which plays the waiting tone. */
  tone: false,
  /** A connection has been given an answer. From then on WebRTC runs the audio unit, connected or not. */
  voiceUnit: false,
  awake: new Set<string>(),
  /** The one switch that expo-keep-awake and incall-manager both set. */
  screenHeld: false,
  /** Calls that would crash a real phone, or silence its call. */
  violations: [] as string[],
});

/** A phone's microphone, camera and call audio, with the rules that its documentation and sources describe. */
export const phone = fresh();
export const resetPhone = () => Object.assign(phone, fresh());

const appStateListeners = new Set<(state: string) => void>();
const interruptionListeners = new Set<(event: { interrupted: boolean }) => void>();
let nextId = 0;
let audioEventListeners = 0;
let defaultRoute = "EARPIECE";

export function setAppState(state: "active" | "background") {
  AppState.currentState = state;
  [...appStateListeners].forEach((listener) => listener(state));
}

/** A telephone call begins or ends. */
export function setInterrupted(interrupted: boolean) {
  if (interrupted) phone.tone = false;
  if (Platform.OS === "ios") return interruptionListeners.forEach((listener) => listener({ interrupted }));
  DeviceEventEmitter.emit("onAudioFocusChange", {
    eventText: interrupted ? "AUDIOFOCUS_LOSS_TRANSIENT" : "AUDIOFOCUS_GAIN",
  });
}

/** iOS runs an app in the background only while it makes sound. An open audio session is not enough. */
export const isSuspended = () =>
  Platform.OS === "ios" && AppState.currentState === "background" && !phone.tone && !phone.voiceUnit;

/** Android's camera app comes to the front. The call's track is told nothing. */
export function takeCamera() {
  for (const track of phone.tracks.values()) if (track.kind === "video") track.frozen = true;
}

/** Android destroys the activity: React unmounts, and then incall-manager stops. */
export async function swipeOutOfRecents(unmount: () => void) {
  setAppState("background");
  unmount();
  await Promise.resolve();
  inCallManager.stop();
}

/** What is really capturing. */
export const running = () =>
  [...phone.tracks.values()]
    .filter(({ enabled, frozen }) => enabled && !frozen)
    .map(({ kind }) => kind)
    .sort();

function reroute() {
  if (!phone.audio) return null;
  const skipped =
    Platform.OS === "android" && phone.headset === "BLUETOOTH" && phone.permissions.bluetooth !== "granted";
  const headsets = phone.headset && !skipped ? [phone.headset] : [];
  phone.audio.route = phone.audio.chosen ?? headsets[0] ?? defaultRoute;
  const available = JSON.stringify([...headsets, "SPEAKER_PHONE", "EARPIECE"]);
  const report = { availableAudioDeviceList: available, selectedAudioDevice: phone.audio.route };
  if (Platform.OS === "android") DeviceEventEmitter.emit("onAudioDeviceChanged", report);
  return report;
}

export function plugIn(headset: "BLUETOOTH" | "WIRED_HEADSET") {
  phone.headset = headset;
  reroute();
  const isHeard = Platform.OS === "android" || audioEventListeners > 0;
  if (headset === "WIRED_HEADSET" && isHeard) DeviceEventEmitter.emit("WiredHeadset", { isPlugged: true });
}

function ask(permission: Permission) {
  if (phone.permissions[permission] === "ask") phone.permissions[permission] = "granted";
  return phone.permissions[permission] === "granted";
}

const webRtc = {
  addListener() {},
  removeListeners() {},
  requestPermission: async (name: Permission) => ask(name),
  async getUserMedia(
    constraints: { audio?: object; video?: Track["settings"] },
    succeed: (...result: unknown[]) => void,
  ) {
    await phone.opening;
    const tracks = (["audio", "video"] as const).flatMap((kind) => {
      if (!constraints[kind]) return [];
      const id = `track-${nextId++}`;
      const settings = kind === "video" ? { ...constraints.video } : {};
      phone.tracks.set(id, { kind, enabled: true, settings });
      return [{ id, kind, enabled: true, readyState: "live", remote: false, settings }];
    });
    const streamId = `stream-${nextId++}`;
    phone.streams.add(streamId);
    succeed(streamId, tracks);
  },
  mediaStreamCreate: (id: string) => phone.streams.add(id),
  mediaStreamRelease: (id: string) => phone.streams.delete(id),
  mediaStreamAddTrack() {},
  mediaStreamRemoveTrack() {},
  mediaStreamTrackRelease: (id: string) => phone.tracks.delete(id),
  mediaStreamTrackSetEnabled: (_peer: number, id: string, enabled: boolean) =>
    Object.assign(phone.tracks.get(id)!, { enabled }, !enabled && { frozen: false }),
  mediaStreamTrackApplyConstraints: async (id: string, settings: object) => (phone.tracks.get(id)!.settings = settings),
};

const inCallManager = {
  addListener: () => audioEventListeners++,
  removeListeners: (count: number) => (audioEventListeners -= count),
  start(media: string) {
    if (Platform.OS === "ios" && AppState.currentState === "background") phone.violations.push("Audio began unseen");
    defaultRoute = media === "video" ? "SPEAKER_PHONE" : "EARPIECE";
    phone.audio ??= { route: defaultRoute, chosen: null };
    phone.screenHeld = true;
    reroute();
  },
  stop() {
    phone.audio = null;
    phone.tone = false;
    // It runs on a thread of its own.
    void Promise.resolve().then(() => (phone.screenHeld = false));
  },
  setForceSpeakerphoneOn(flag: -1 | 0 | 1) {
    const off = Platform.OS === "android" ? "EARPIECE" : (phone.headset ?? "EARPIECE");
    phone.audio!.chosen = flag === 1 ? "SPEAKER_PHONE" : flag === -1 ? off : null;
    reroute();
  },
  async chooseAudioRoute(route: string) {
    if (Platform.OS === "ios") throw new Error("chooseAudioRoute is Android's");
    if (phone.audio) phone.audio.chosen = route;
    return reroute();
  },
  getIsWiredHeadsetPluggedIn: async () => phone.headset === "WIRED_HEADSET",
  startRingback(file: string) {
    if (file !== "_BUNDLE_") phone.violations.push("A system sound, which App Review refuses");
    if (isSuspended()) phone.violations.push("Audio began unseen");
    else phone.tone = true;
  },
  stopRingback: () => void (phone.tone = false),
  startRingtone() {
    if (phone.audio || phone.voiceUnit) phone.violations.push("Ringing replaced the call's audio session");
    phone.ringing = true;
  },
  stopRingtone() {
    if (phone.ringing && (phone.audio || phone.voiceUnit))
      phone.violations.push("The ring's end closed the call's audio session");
    phone.ringing = false;
  },
};

export const expoAudio = { requestRecordingPermissionsAsync: async () => ({ granted: ask("microphone") }) };
export const expoCamera = { Camera: { requestCameraPermissionsAsync: async () => ({ granted: ask("camera") }) } };
export const expoKeepAwake = {
  async activateKeepAwakeAsync(tag: string) {
    if (phone.awake.size === 0) phone.screenHeld = true;
    phone.awake.add(tag);
  },
  async deactivateKeepAwake(tag: string) {
    phone.awake.delete(tag);
    if (phone.awake.size === 0) phone.screenHeld = false;
  },
};

const ANDROID_NAMES: Record<string, Permission> = {
  "android.permission.RECORD_AUDIO": "microphone",
  "android.permission.CAMERA": "camera",
  "android.permission.BLUETOOTH_CONNECT": "bluetooth",
};

const listenIn =
  <Listener>(listeners: Set<Listener>) =>
  (_event: string, listener: Listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  };

export function installCallPhone() {
  Object.assign(NativeModules, { WebRTCModule: webRtc, InCallManager: inCallManager });
  Object.assign(globalThis.expo.modules, { AudioInterruptions: { addListener: listenIn(interruptionListeners) } });
  Object.assign(AppState, { currentState: "active", addEventListener: jest.fn(listenIn(appStateListeners)) });
  Object.assign(PermissionsAndroid, {
    check: async (name: string) => phone.permissions[ANDROID_NAMES[name]] === "granted",
    request: async (name: string) => (ask(ANDROID_NAMES[name]) ? "granted" : "denied"),
  });
}
