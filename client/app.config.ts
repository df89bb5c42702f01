// Expo compiles this file alone; the hook lets it import the tokens.
import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from "expo/config-plugins";
import { colors } from "./src/ui/tokens";

const APP_ID = "app.seniorpetcare";
const cameraPermission = "The camera lets the vet see your pet, in a photo or a video consultation.";
const photosPermission = "Choose a photo of your pet, to keep or to show to a vet.";
const microphonePermission = "The microphone lets you talk during a consultation.";

const permissions = (...names: string[]): string[] => names.map((name) => `android.permission.${name}`);

const onDuty = "Keeps a vet who has switched on Available connected, so that an urgent call from an owner can ring.";

/** expo-notifications claims remote push, and expo-task-manager background fetch. The app uses neither. */
const withoutUnusedClaims: ConfigPlugin = (config) => {
  const withoutPush = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });
  return withInfoPlist(withoutPush, (mod) => {
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes?.filter((mode) => mode !== "fetch");
    return mod;
  });
};

const config: ExpoConfig = {
  name: "Senior Pet Care",
  slug: "senior-pet-care",
  scheme: "seniorpetcare",
  version: "0.2.0",
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: colors.page,
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: {
      UIBackgroundModes: ["audio"],
      NSLocalNetworkUsageDescription: "A call connects directly when the other side is on the same network.",
      // Plain HTTP only to a development server on the same network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: colors.page,
    },
    permissions: permissions("SCHEDULE_EXACT_ALARM", "BLUETOOTH_CONNECT", "CHANGE_NETWORK_STATE"),
    blockedPermissions: permissions(
      "SYSTEM_ALERT_WINDOW",
      "READ_EXTERNAL_STORAGE",
      "WRITE_EXTERNAL_STORAGE",
      "ACCESS_NOTIFICATION_POLICY",
    ),
  },
  web: { output: "single", lang: "en", themeColor: colors.page, favicon: "./assets/favicon.png" },
  plugins: [
    "expo-router",
    // iOS 27 stops an app that has no scene manifest.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    "expo-sqlite",
    "expo-localization",
    "expo-background-task",
    "@react-native-community/datetimepicker",
    ["expo-splash-screen", { image: "./assets/splash-icon.png", imageWidth: 180, backgroundColor: colors.page }],
    [
      "expo-notifications",
      // `sounds` puts the waiting tone in the app's bundle, where incall-manager finds it.
      { icon: "./assets/notification-icon.png", color: colors.teal, sounds: ["./assets/incallmanager_ringback.mp3"] },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-audio", { microphonePermission, enableBackgroundPlayback: false }],
    ["expo-camera", { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
    ["expo-image-picker", { cameraPermission, microphonePermission, photosPermission }],
    ["@config-plugins/react-native-webrtc", { cameraPermission, microphonePermission }],
    [
      "react-native-notify-kit",
      { android: { foregroundService: { types: ["microphone", "camera", "specialUse"], specialUseSubtype: onDuty } } },
    ],
  ],
  // The server's own routes are at its root, so the web app lives under /app.
  experiments: { typedRoutes: true, reactCompiler: true, baseUrl: "/app" },
};

// The first plugin to be applied has the last word.
export default withoutUnusedClaims(config);
