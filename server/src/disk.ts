import { closeSync, fstatSync, fsyncSync, openSync, statSync } from "node:fs";

/** Returns once an open file's contents, or an open folder's list of names, would survive a power cut. */
export function syncDescriptor(descriptor: number): void {
  // Windows cannot sync a folder.
  if (process.platform !== "win32" || fstatSync(descriptor).isFile()) fsyncSync(descriptor);
}

export function syncPath(path: string): void {
  // Windows syncs only a file that is open for writing, and no system opens a folder so.
  const descriptor = openSync(path, statSync(path).isFile() ? "r+" : "r");
  try {
    syncDescriptor(descriptor);
  } finally {
    closeSync(descriptor);
  }
}
