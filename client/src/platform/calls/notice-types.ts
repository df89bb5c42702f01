/** A notification about a consultation. It never holds health data: a locked screen shows it to anyone. */
export interface Notice {
  /** A later notice with the same id replaces this one. */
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
