/** `unavailable`: missing, or held by another app. `insecure`: a browser hides devices from a page without HTTPS. */
export type Access = "granted" | "denied" | "unavailable" | "insecure";

export interface CallAccess {
  microphone: Access;
  /** Null when it was not asked for. */
  camera: Access | null;
}
