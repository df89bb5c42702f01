import type { LaunchOptions } from "@playwright/test";
import { findChromium } from "../../scripts/lib/programs.js";

// This list replaces Playwright's. The first three cost a second of processor time for every window.
const UNWANTED_FEATURES = [
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  "PreloadTopChromeWebUI",
  "AimEnabled",
  "DestroyProfileOnBrowserClose",
  "HttpsFirstBalancedModeAutoEnable",
  "HttpsUpgrades",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
  "ThirdPartyStoragePartitioning",
];

const QUIET = [
  `--disable-features=${UNWANTED_FEATURES.join()}`,
  "--disable-background-networking",
  "--disable-component-update",
  "--disable-sync",
  "--no-first-run",
  "--disable-quic",
];

// No flag answers the permission prompt: each device is granted what its test says, and is denied the rest.
const MEDIA = ["--use-fake-device-for-media-stream=device-count=3", "--allow-loopback-in-peer-connection"];

/** The installed Chromium, with a fake camera and microphone. A later flag overrides an earlier one. */
export function launchOptions(...extraArgs: string[]): LaunchOptions & { executablePath: string; args: string[] } {
  const executablePath = findChromium();
  if (!executablePath) throw new Error("Install chromium, or set CHROMIUM to the browser's path");
  return { executablePath, args: [...QUIET, ...MEDIA, ...extraArgs] };
}
