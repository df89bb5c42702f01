import Storage from "expo-sqlite/kv-store";

/** Small values that are no secret and are needed before the first screen. Uninstalling the app removes them. */
export interface DeviceMemory {
  read(key: string): string | null;
  write(key: string, value: string): void;
  /** Fires when another tab of the same browser writes. */
  onOutsideChange?(listener: () => void): void;
}

export const deviceMemory: DeviceMemory = {
  read: (key) => Storage.getItemSync(key),
  write: (key, value) => Storage.setItemSync(key, value),
};
