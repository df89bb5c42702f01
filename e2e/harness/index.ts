export { expect } from "@playwright/test";
export { DESKTOP, openDevice, PHONE, type Device, type DeviceOptions } from "./device";
export { test, type Open, type Person } from "./fixtures";
export { expectAccessible, expectFitsLargeText, screenshot } from "./looks";
export { seedCourse, seedLog, seedPet, seedReminder } from "./seed";
export { addPet, button, enterCode, requestCode, retryAfter, signIn } from "./steps";
export { readableStorage } from "./storage";
