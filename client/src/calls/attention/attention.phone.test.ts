import { waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { audioOutputs } from "@/platform/calls/audio-outputs";
import { callAudio } from "@/platform/calls/call-audio";
import { askCallPermissions } from "@/platform/calls/call-permissions";
import type { Capture } from "@/platform/calls/media-types";
import { reportWindowClosed } from "@/platform/foreground";
import { appProcess, system } from "@/reminders/testing/jest-expo";
import type { CallState } from "../call-types";
import { NO_CALL, shownCall } from "../shown-call";
import { pressServiceNotification, service, startRunner } from "../testing/android-service";
import {
  isSuspended,
  phone,
  plugIn,
  resetPhone,
  setAppState,
  setInterrupted,
  swipeOutOfRecents,
} from "../testing/call-phone";
import { consultation, queueEntry, stageCalls } from "../testing/staged-calls";
import { followCall } from "./follow-call";
import { followDuty } from "./follow-duty";
import { followQueue } from "./follow-queue";

const isAndroid = Platform.OS === "android";
const settled = () => new Promise((resolve) => setImmediate(resolve));
const tray = () => [...system.tray.values()].map(({ content }) => `${content.title} -> ${content.data?.href}`);
const capture = { cameraLive: true } as Capture;
const STARTING: CallState = { phase: "starting", id: "call" };
const WAITING: CallState = { phase: "waiting", consultation: consultation({ status: "requested" }) };
const LIVE: CallState = { phase: "live", consultation: consultation() };
const over = (status: "ended" | "expired"): CallState => ({ phase: "over", consultation: consultation({ status }) });

const AVAILABLE = { available: true, verified: true, lapsed: false };
const VET_READY: CallState = {
  phase: "joinable",
  consultation: consultation({ status: "accepted" }),
  why: "vet-ready",
};

let calls: ReturnType<typeof stageCalls>;
let stops: (() => void)[];

async function enter(call: CallState) {
  calls.session.store.setState({ call, capture: call.phase === "waiting" || call.phase === "live" ? capture : null });
  await settled();
}

async function move(state: "active" | "background") {
  setAppState(state);
  await settled();
}

function expectNothingLeft() {
  expect(phone.screenHeld).toBe(false);
  expect({ ...service, audio: phone.audio, awake: [...phone.awake], ringing: phone.ringing, tray: tray() }).toEqual({
    ...{ notification: null, types: [], runners: 0, audio: null, awake: [], ringing: false, tray: [] },
  });
}

beforeEach(async () => {
  resetPhone();
  setAppState("active");
  jest.spyOn(Platform, "Version", "get").mockReturnValue(isAndroid ? 34 : "18.0");
  await askCallPermissions(true);
  calls = stageCalls({ choices: { muted: false, cameraOn: true } });
  stops = [followQueue(calls.lobby, calls.session), followDuty(calls.lobby), followCall(calls.session, "owner")];
});

// Signing out is one more way for a call to end.
afterEach(async () => {
  stops.forEach((stop) => stop());
  await settled();
  expectNothingLeft();
  expect(phone.violations).toEqual([]);
});

if (isAndroid) {
  test("C1: the microphone service starts on the tap, and carries the call into the background", async () => {
    await enter(STARTING);
    expect(service.types).toEqual(["microphone", "camera"]);
    startRunner();
    await enter(WAITING);
    await move("background");
    await enter(LIVE);
    expect(service).toMatchObject({
      runners: 1,
      notification: { title: "Call with Dr Test", android: { ongoing: true } },
    });
  });

  test("the service claims the camera only once it is allowed, and only in front", async () => {
    phone.permissions.camera = "denied";
    await enter(LIVE);
    phone.permissions.camera = "granted";
    await move("background");
    expect(service.types).toEqual(["microphone"]);
    await move("active");
    expect(service.types).toEqual(["microphone", "camera"]);
  });

  test("a user who leaves just after the tap gets the service on return, not a crash", async () => {
    calls.session.store.setState({ call: STARTING });
    await move("background");
    expect(service.notification).toBeNull();
    await move("active");
    expect(service.types).toContain("microphone");
  });

  test("a runner that starts after the call has ended finishes at once", async () => {
    await enter(LIVE);
    await enter(over("ended"));
    startRunner();
    await settled();
    expectNothingLeft();
  });

  test("the notification reopens Call, and hangs up", async () => {
    await enter(LIVE);
    await move("background");
    await pressServiceNotification();
    expect(shownCall.getState().wantsCallScreen).toBe(true);
    await pressServiceNotification("Hang up");
    expect(calls.session.hangUp).toHaveBeenCalledTimes(1);
  });

  test("a Bluetooth headset is used, and can be chosen again after the speaker", async () => {
    plugIn("BLUETOOTH");
    await enter(LIVE);
    expect(phone.audio?.route).toBe("BLUETOOTH");
    await callAudio.select("SPEAKER_PHONE");
    expect(phone.audio?.route).toBe("SPEAKER_PHONE");
    await callAudio.select("BLUETOOTH");
    expect(audioOutputs.getState().selectedId).toBe("BLUETOOTH");
  });

  test("swiping the app out of Recents leaves the call's sound where it was", async () => {
    await enter(LIVE);
    await callAudio.select("EARPIECE");
    await swipeOutOfRecents(reportWindowClosed);
    expect(phone.audio).toBeNull();
    await waitFor(() => expect(phone.audio?.route).toBe("EARPIECE"));
  });

  test("a vet on duty keeps one service, with the screen off, through a call and after it", async () => {
    calls.lobby.store.setState({ presence: AVAILABLE });
    await settled();
    startRunner();
    expect([service.types, service.notification?.title, phone.screenHeld]).toEqual([["duty"], "On duty", false]);
    await move("background");
    calls.lobby.store.setState({ queue: [queueEntry()] });
    expect(phone.ringing).toBe(true);

    await move("active");
    await enter(LIVE);
    expect(service.types).toEqual(["microphone", "camera", "duty"]);
    await move("background");
    await enter(over("ended"));
    expect(service).toMatchObject({ types: ["duty"], runners: 1, notification: { title: "On duty" } });
  });

  test("the duty notification says when requests cannot arrive, and goes off duty", async () => {
    calls.lobby.store.setState({ presence: AVAILABLE });
    await settled();
    await move("background");
    calls.lobby.store.setState({ connected: false });
    await settled();
    expect(service.notification?.title).toBe("On duty, but not connected");

    await pressServiceNotification();
    expect(shownCall.getState().wantsCallScreen).toBe(false);
    await pressServiceNotification("Go off duty");
    expect(calls.lobby.setAvailable).toHaveBeenCalledWith(false);
    calls.lobby.store.setState({ presence: { ...AVAILABLE, available: false } });
    await settled();
    expectNothingLeft();
  });

  test("duty that another device began starts its service once the app is opened", async () => {
    await move("background");
    calls.lobby.store.setState({ presence: AVAILABLE });
    await settled();
    expect(service.notification).toBeNull();
    await move("active");
    expect(service.types).toEqual(["duty"]);
  });
} else {
  test("a tone keeps the app running for an owner who leaves just after the tap, until they are told of the vet", async () => {
    await enter(STARTING);
    await move("background");
    await enter(WAITING);
    expect(isSuspended()).toBe(false);

    const beforeCall = jest.spyOn(appProcess, "beforeCall");
    beforeCall.mockImplementation(() => (isSuspended() ? new Promise(() => {}) : Promise.resolve()));
    await enter(VET_READY);
    beforeCall.mockRestore();
    expect(tray()).toEqual(["A vet is ready -> /call"]);
    expect(phone.tone).toBe(false);
    await move("active");
    await enter(over("ended"));
  });

  test("the tone plays until the call's own sound runs, and again after a telephone call", async () => {
    await enter(WAITING);
    setInterrupted(true);
    await move("active");
    await enter(LIVE);
    expect(phone.tone).toBe(true);
    calls.session.store.setState({ link: { ...NO_CALL.link, health: { kind: "up" } } });
    await move("active");
    expect(phone.tone).toBe(false);
  });

  test("an available vet's screen stays on after a call, as locking would take them offline", async () => {
    calls.lobby.store.setState({ presence: AVAILABLE });
    await enter(LIVE);
    await enter(over("ended"));
    expect([phone.screenHeld, [...phone.awake]]).toEqual([true, ["queue"]]);
  });

  test("a notification leads back to the call for as long as the app is in the background", async () => {
    await enter(LIVE);
    expect(tray()).toEqual([]);
    await move("background");
    expect(tray()).toEqual(["Call with Dr Test -> /call"]);
    await move("active");
    expect(tray()).toEqual([]);
  });
}

test("C6, C8: a call that ends while the phone is locked leaves nothing behind", async () => {
  await enter(LIVE);
  expect([...phone.awake]).toEqual(["call"]);
  await move("background");
  await enter(over("ended"));
  expectNothingLeft();
});

test("C2: an owner who left while waiting is told that the vet is ready", async () => {
  await enter(WAITING);
  await move("background");
  await enter(VET_READY);
  expect(tray()).toEqual(["A vet is ready -> /call"]);
  expect([service.notification, phone.audio]).toEqual([null, null]);
  await move("active");
  await enter(LIVE);
  expect(tray()).toEqual([]);
  expect(phone.audio).not.toBeNull();
});

test("an expiry is announced only to an owner who did not see it", async () => {
  await enter(over("expired"));
  await move("background");
  expect(tray()).toEqual([]);
  await move("active");
  await enter(STARTING);
  await move("background");
  await enter(over("expired"));
  expect(tray()).toEqual(["No vet could answer, try again -> /call"]);
});

test("video starts on the speaker, which switches off, and a headset that is plugged in takes over", async () => {
  const choose = (kind: string) => callAudio.select(audioOutputs.getState().outputs.find((it) => it.kind === kind)!.id);
  await enter(LIVE);
  expect(phone.audio?.route).toBe("SPEAKER_PHONE");
  await choose("earpiece");
  expect(phone.audio?.route).toBe("EARPIECE");
  await choose("speaker");
  plugIn("WIRED_HEADSET");
  await settled();
  expect(phone.audio?.route).toBe("WIRED_HEADSET");
});

test("a vet's phone rings once for a request, says nothing of the pet, and never rings into a call", async () => {
  calls.lobby.store.setState({ presence: AVAILABLE, queue: [queueEntry()] });
  await settled();
  expect(phone.ringing).toBe(true);
  expect(tray()).toEqual(["New consultation request -> /queue"]);
  expect(JSON.stringify([...system.tray.values()])).not.toMatch(/Miso|Drinking|cat\b/);

  await enter(STARTING);
  await enter(LIVE);
  calls.lobby.store.setState({ queue: [queueEntry({ id: "next" })] });
  await settled();
  expect([phone.ringing, tray()]).toEqual([false, []]);

  await enter(over("ended"));
  expect(phone.ringing).toBe(true);
});

test("the ring is over before a connection that is made at Accept can start its audio", async () => {
  calls.lobby.store.setState({ presence: AVAILABLE, queue: [queueEntry()] });
  calls.session.store.setState({ call: STARTING });
  phone.voiceUnit = true;
  await settled();
  expect([phone.ringing, phone.violations]).toEqual([false, []]);
});

test("a request during a practice call is announced without taking its sound", async () => {
  const practice = stageCalls({ call: LIVE, capture });
  stops.push(followCall(practice.session, "owner"));
  calls.lobby.store.setState({ presence: AVAILABLE, queue: [queueEntry()] });
  await settled();
  expect([phone.ringing, tray()]).toEqual([false, ["New consultation request -> /queue"]]);
});
