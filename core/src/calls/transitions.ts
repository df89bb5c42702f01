import type { ConsultationStatus } from "../schemas/consultations";

export const LIVE_STATUSES = ["accepted", "active"] as const;
export const OPEN_STATUSES = ["requested", ...LIVE_STATUSES] as const;

/** Every way in which a consultation can move. None leaves a finished status. */
export const TRANSITIONS = {
  accept: { from: ["requested"], to: "accepted" },
  cancel: { from: ["requested"], to: "cancelled" },
  expire: { from: ["requested"], to: "expired" },
  bothJoined: { from: ["accepted"], to: "active" },
  /** A hang-up, or one side left alone for too long. */
  end: { from: LIVE_STATUSES, to: "ended" },
  /** A lost connection, or a side that never joined. */
  fail: { from: LIVE_STATUSES, to: "failed" },
  noRoomToken: { from: OPEN_STATUSES, to: "failed" },
} as const satisfies Record<string, { from: readonly ConsultationStatus[]; to: ConsultationStatus }>;

export type Transition = keyof typeof TRANSITIONS;

/** The transitions that an app asks for to get out of a consultation; each is also a route. */
export const EXITS = ["cancel", "end", "fail"] as const;
export type Exit = (typeof EXITS)[number];

function isAmong(statuses: readonly ConsultationStatus[], status: ConsultationStatus): boolean {
  return statuses.includes(status);
}

export const isOpen = (status: ConsultationStatus): boolean => isAmong(OPEN_STATUSES, status);
export const isLive = (status: ConsultationStatus): boolean => isAmong(LIVE_STATUSES, status);

/** Null when the table has no such move. */
export function nextStatus(status: ConsultationStatus, transition: Transition): ConsultationStatus | null {
  const { from, to } = TRANSITIONS[transition];
  return isAmong(from, status) ? to : null;
}

/** Statuses only move forward, so news of an earlier one is late and can be dropped. */
export function isEarlierStatus(status: ConsultationStatus, than: ConsultationStatus): boolean {
  const order: readonly ConsultationStatus[] = OPEN_STATUSES;
  return isOpen(status) && (!isOpen(than) || order.indexOf(status) < order.indexOf(than));
}

/** What hanging up means at this status. */
export function hangUpExit(status: ConsultationStatus): Exit {
  return status === "requested" ? "cancel" : "end";
}
