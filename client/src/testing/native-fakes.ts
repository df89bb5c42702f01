// Stands in for the phone's OS in every jest test. A test's own `jest.mock` replaces any of these.
import { configure } from "@testing-library/react-native";

configure({ asyncUtilTimeout: 30_000 });

jest.mock("@/platform/storage/sqlite", () => require("@/store/testing/sqlite-mock"));

jest.mock("expo-sqlite/kv-store", () => {
  const values = new Map<string, string>();
  return {
    getItemSync: (key: string) => values.get(key) ?? null,
    setItemSync: (key: string, value: string) => void values.set(key, value),
    removeItemSync: (key: string) => values.delete(key),
  };
});

jest.mock("expo-secure-store", () => {
  const values = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: jest.fn(async (key: string) => values.get(key) ?? null),
    setItemAsync: jest.fn(async (key: string, value: string) => void values.set(key, value)),
    deleteItemAsync: jest.fn(async (key: string) => void values.delete(key)),
  };
});

jest.mock("expo-crypto", () => {
  const { randomUUID, webcrypto } = require("node:crypto");
  return { randomUUID, getRandomValues: (array: Uint8Array) => webcrypto.getRandomValues(array) };
});

jest.mock("expo-notifications", () => require("@/reminders/testing/jest-expo").expoNotifications);
jest.mock("react-native-notify-kit", () => require("react-native-notify-kit/jest-mock"));

jest.mock("expo-localization", () => ({ getCalendars: jest.fn(() => [{ timeZone: "UTC" }]) }));

jest.mock("expo-font", () => ({ isLoaded: () => true, loadAsync: async () => {}, useFonts: () => [true, null] }));

jest.mock("@react-native-community/netinfo", () => require("@react-native-community/netinfo/jest/netinfo-mock"));
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));

jest.mock("react-native/Libraries/Modal/Modal", () => require("./simulated-modal"));

// Android's picker dialogs.
const mockDialog = () => ({ open: jest.fn(() => new Promise(() => {})), dismiss: jest.fn() });
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker", () => mockDialog());
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker", () => mockDialog());
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker", () => mockDialog());
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker", () => mockDialog());

// This phone has no network: every request fails at once, and no socket ever opens.
const axios = require("axios");
axios.defaults.adapter = (config: unknown) => Promise.reject(new axios.AxiosError("Offline", "ERR_NETWORK", config));
Object.assign(globalThis, {
  WebSocket: class {
    addEventListener() {}
    removeEventListener() {}
    close() {}
  },
});

// The microphone, camera and call audio, beneath the libraries' own JavaScript.
require("@/calls/testing/call-phone").installCallPhone();
jest.mock("expo-audio", () => require("@/calls/testing/call-phone").expoAudio);
jest.mock("expo-camera", () => require("@/calls/testing/call-phone").expoCamera);
jest.mock("expo-keep-awake", () => require("@/calls/testing/call-phone").expoKeepAwake);
jest.mock("expo-video", () => {
  const player = { play() {} };
  return { useVideoPlayer: () => player, VideoView: "PracticeVideo" };
});
