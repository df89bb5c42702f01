import { defineConfig } from "@playwright/test";
import { launchOptions } from "./harness/chromium";

export default defineConfig({
  testMatch: "*.spec.ts",
  globalSetup: "./harness/global-setup.ts",
  // A video call keeps two cores busy.
  workers: "50%",
  forbidOnly: process.env.CI === "true",
  reporter: "list",
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: { launchOptions: launchOptions(), actionTimeout: 30_000, screenshot: "only-on-failure" },
});
