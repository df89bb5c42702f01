/** A notification about a consultation. It never holds health data: a locked screen shows it to anyone. */
export interface CallNotification {
  /** A later notification with the same id replaces this one. */
  id: `consult-${string}`;
  title: string;
  body: string;
  /** The route that a tap opens. */
  href: string;
  silent?: boolean;
}

export interface OngoingCall {
  title: string;
  body: string;
}

export const ONGOING_CALL_ID = "consult-ongoing";

export type OngoingCallAction = "open" | "hang-up";

/** What keeps a vet who is Available within reach of owners. */
export interface Duty {
  /** When a request can reach this device. */
  reach: "always" | "in-front" | "tab-open";
  /** Null ends the duty. Call it again whenever the app is opened, as it can begin only in front. */
  set(notification: OngoingCall | null): Promise<void>;
  onGoOffDuty(listener: () => void): () => void;
}
