// Bundles the app for Android and iOS, which catches imports that only the web accepts.
import { expoExport } from "./lib/expo.js";
import { inRoot } from "./lib/run.js";

// Hermes's compiler is not published for Linux on Arm.
const bytecode = process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];

expoExport(["--platform", "android", "--platform", "ios", "--output-dir", inRoot("client/.expo/phones"), ...bytecode], {
  EXPO_PUBLIC_SERVER_URL: "https://pets.example.com",
});
console.log("The Android and iOS bundles are in client/.expo/phones.");
