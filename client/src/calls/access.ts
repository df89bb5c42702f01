import { askCallPermissions } from "@/platform/calls/call-permissions";
import type { CallAccess } from "@/platform/calls/call-access-types";

const granted = { microphone: false, camera: false };

/** Prompts only for what has not been granted in this run, so that Accept loses no time. */
export async function ensureAccess(withCamera: boolean): Promise<CallAccess> {
  if (granted.microphone && (granted.camera || !withCamera)) {
    return { microphone: "granted", camera: withCamera ? "granted" : null };
  }
  const access = await askCallPermissions(withCamera);
  granted.microphone = access.microphone === "granted";
  if (withCamera) granted.camera = access.camera === "granted";
  return access;
}

/** A device would not open: a browser lets a permission be withdrawn at any time. */
export function forgetAccess(): void {
  granted.microphone = granted.camera = false;
}
