import { execFileSync } from "node:child_process";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";
import { beforeAll, expect, test } from "vitest";

let android;
let ios;

// What `expo prebuild` would write, worked out without either platform's SDK.
beforeAll(() => {
  const expo = createRequire(import.meta.url).resolve("expo/bin/cli");
  const output = execFileSync(process.execPath, [expo, "config", "--type", "introspect", "--json"], {
    cwd: fileURLToPath(new URL("../client", import.meta.url)),
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    encoding: "utf8",
  });
  const generated = JSON.parse(output)._internal.modResults;
  android = generated.android.manifest.manifest;
  ios = generated.ios;
});

const permissions = (isBlocked: boolean) =>
  android["uses-permission"]
    .filter(({ $ }) => ($["tools:node"] === "remove") === isBlocked)
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
    .sort();

test("Android asks for what calls and exact alarms need, and no more", () => {
  expect(permissions(false)).toEqual([
    "ACCESS_NETWORK_STATE",
    "BLUETOOTH",
    "BLUETOOTH_CONNECT",
    "CAMERA",
    "CHANGE_NETWORK_STATE",
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_CAMERA",
    "FOREGROUND_SERVICE_MICROPHONE",
    "FOREGROUND_SERVICE_SPECIAL_USE",
    "INTERNET",
    "MODIFY_AUDIO_SETTINGS",
    "RECORD_AUDIO",
    "SCHEDULE_EXACT_ALARM",
    "VIBRATE",
    "WAKE_LOCK",
  ]);
  expect(permissions(true)).toEqual([
    "ACCESS_NOTIFICATION_POLICY",
    "READ_EXTERNAL_STORAGE",
    "SYSTEM_ALERT_WINDOW",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("Android has one foreground service, for calls and for duty, and backs nothing up", () => {
  const [application] = android.application;
  expect(application.service.map(({ $ }) => $["android:foregroundServiceType"])).toEqual([
    "microphone|camera|specialUse",
  ]);
  expect(application.service[0].property[0].$["android:value"]).toContain("vet");
  expect(application.$["android:allowBackup"]).toBe("false");
});

test("iOS keeps call audio in the background, claims no other mode than its task's, and insists on TLS", () => {
  expect(ios.infoPlist).toMatchObject({
    UIBackgroundModes: ["audio", "processing"],
    NSCameraUsageDescription: expect.stringContaining("vet"),
    NSMicrophoneUsageDescription: expect.stringContaining("consultation"),
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
  });
  expect(ios.infoPlist).not.toHaveProperty("NSFaceIDUsageDescription");
});

test("iOS is claimed no entitlement but the one for time-sensitive alerts", () => {
  expect(ios.entitlements).toEqual({ "com.apple.developer.usernotifications.time-sensitive": true });
});

test("iOS 27 finds the scene manifest without which it stops the app at launch", () => {
  const [scene] = ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  expect(scene.UISceneDelegateClassName).toBe("EXExpoAppSceneDelegate");
});
