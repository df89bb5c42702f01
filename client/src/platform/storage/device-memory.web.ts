import type { DeviceMemory } from "./device-memory";

export const deviceMemory: DeviceMemory = {
  read: (key) => localStorage.getItem(key),
  write: (key, value) => localStorage.setItem(key, value),
  onOutsideChange: (listener) => window.addEventListener("storage", listener),
};
