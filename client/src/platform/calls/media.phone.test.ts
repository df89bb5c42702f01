import { DeviceEventEmitter, Platform } from "react-native";
import { phone, resetPhone, running, setAppState, setInterrupted, takeCamera } from "@/calls/testing/call-phone";
import { openMedia } from "./media";
import type { LocalMedia } from "./media-types";

const settled = () => new Promise((resolve) => setImmediate(resolve));
const camera = () => [...phone.tracks.values()].find(({ kind }) => kind === "video");
let media: LocalMedia | undefined;
const open = async (choices = { muted: false, cameraOn: true }, onChange = () => {}) =>
  (media = await openMedia(choices, onChange));

beforeEach(() => {
  resetPhone();
  setAppState("active");
});

afterEach(async () => {
  media?.release();
  await settled();
  expect([...phone.tracks.keys(), ...phone.streams]).toEqual([]);
});

test("C8: flipping twice keeps the picture's size, and leaves nothing open", async () => {
  const media = await open();
  await media.flip();
  expect(camera()?.settings).toMatchObject({ facingMode: "environment", width: 640 });
  expect(media.capture.facing).toBe("back");
  await media.flip();
  expect(media.capture.facing).toBe("front");
  expect(running()).toEqual(["audio", "video"]);
});

test("C8: a camera that opens after the call has ended is closed at once", async () => {
  const media = await open({ muted: false, cameraOn: false });
  let finishOpening = () => {};
  phone.opening = new Promise((resolve) => (finishOpening = resolve));
  const turningOn = media.setCameraOn(true);
  await settled();
  media.release();
  finishOpening();
  await turningOn;
  expect(running()).toEqual([]);
});

test("C5: a call that resumes muted, with the camera off, captures nothing until the user chooses", async () => {
  const media = await open({ muted: true, cameraOn: false });
  expect(running()).toEqual([]);
  media.setMuted(false);
  await media.setCameraOn(true);
  expect(running()).toEqual(["audio", "video"]);
  await media.setCameraOn(false);
  expect(running()).toEqual(["audio"]);
  expect(media.capture.cameraLive).toBe(false);
});

test("quick taps on the camera button end on the last choice", async () => {
  const media = await open({ muted: false, cameraOn: false });
  await Promise.all([true, false, true, false].map((on) => media.setCameraOn(on)));
  expect(running()).toEqual(["audio"]);
});

test("without the microphone nothing opens, though the camera would", async () => {
  phone.permissions.microphone = "denied";
  await expect(open()).rejects.toBeDefined();
});

test("without the camera the call has sound, and a camera allowed later does not come on by itself", async () => {
  phone.permissions.camera = "denied";
  const media = await open();
  await expect(media.setCameraOn(true)).rejects.toBeDefined();
  setAppState("background");
  phone.permissions.camera = "granted";
  setAppState("active");
  await settled();
  expect(running()).toEqual(["audio"]);
});

test("a microphone that ends is opened again, still muted", async () => {
  const onChange = jest.fn();
  const media = await open({ muted: true, cameraOn: false }, onChange);
  const [lost] = media.capture.stream.getAudioTracks();
  DeviceEventEmitter.emit("mediaStreamTrackEnded", { trackId: lost.id });
  await settled();
  expect(media.capture.stream.getAudioTracks()).toMatchObject([{ readyState: "live", enabled: false }]);
  expect(phone.tracks.size).toBe(1);
  expect(onChange).toHaveBeenCalled();
});

test("C7: a telephone call puts the consultation on hold until it ends", async () => {
  const media = await open();
  setInterrupted(true);
  await settled();
  expect(media.capture.interrupted).toBe(true);
  setInterrupted(false);
  await settled();
  expect(media.capture.interrupted).toBe(false);
  expect(running()).toContain("audio");
});

test("the camera counts as stopped in the background on iOS, and runs on under Android's service", async () => {
  const media = await open();
  setAppState("background");
  await settled();
  expect(media.capture.cameraLive).toBe(Platform.OS === "android");
  setAppState("active");
  await settled();
  expect(media.capture.cameraLive).toBe(true);
});

if (Platform.OS === "android") {
  test("a camera that another app took runs again on return, unless it was turned off", async () => {
    const media = await open();
    setAppState("background");
    takeCamera();
    setAppState("active");
    await settled();
    expect(running()).toEqual(["audio", "video"]);

    await media.setCameraOn(false);
    setAppState("background");
    setAppState("active");
    await settled();
    expect(running()).toEqual(["audio"]);
  });
}
