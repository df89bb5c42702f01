import type { Access, CallAccess } from "./call-access-types";

/** A browser prompts only when a device is opened, so each is opened and closed again at once. */
async function probe(constraints: MediaStreamConstraints): Promise<Access> {
  try {
    (await navigator.mediaDevices.getUserMedia(constraints)).getTracks().forEach((track) => track.stop());
    return "granted";
  } catch (error) {
    return error instanceof DOMException && error.name === "NotAllowedError" ? "denied" : "unavailable";
  }
}

/** A camera takes a moment to open, so one that is known to be allowed is not opened twice. */
async function isAllowed(names: PermissionName[]): Promise<boolean> {
  // A browser rejects a name that it does not know.
  const answers = await Promise.allSettled(names.map((name) => navigator.permissions.query({ name })));
  return answers.every((answer) => answer.status === "fulfilled" && answer.value.state === "granted");
}

export async function askCallPermissions(withCamera: boolean): Promise<CallAccess> {
  if (!isSecureContext) return { microphone: "insecure", camera: null };
  const isKnown = await isAllowed(withCamera ? ["microphone", "camera"] : ["microphone"]);
  const both = isKnown ? "granted" : await probe({ audio: true, video: withCamera });
  const microphone = withCamera && both !== "granted" ? await probe({ audio: true }) : both;
  // Not awaited: this prompt can be ignored for ever, and the call must not wait for it.
  if (microphone === "granted" && globalThis.Notification?.permission === "default") {
    void Notification.requestPermission();
  }
  return { microphone, camera: withCamera ? both : null };
}
