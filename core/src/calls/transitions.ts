import type { ConsultationStatus, EndReason } from "../schemas/consultations";

export const LIVE_STATUSES = ["accepted", "active"] as const;
export const OPEN_STATUSES = ["requested", ...LIVE_STATUSES] as const;

/** Every way in which a consultation can move. None leaves a finished status. */
export const TRANSITIONS = {
  accept: { from: ["requested"], to: "accepted" },
  cancel: { from: ["requested"], to: "cancelled", reason: "cancelled" },
  expire: { from: ["requested"], to: "expired", reason: "unanswered" },
  bothJoined: { from: ["accepted"], to: "active" },
  end: { from: LIVE_STATUSES, to: "ended", reason: "hung-up" },
  /** One side was left alone for too long, or hung up rather than wait. */
  drop: { from: LIVE_STATUSES, to: "ended", reason: "connection-lost" },
  /** A side could not restore its connection, or never joined. */
  fail: { from: LIVE_STATUSES, to: "failed", reason: "connection-lost" },
  handBack: { from: LIVE_STATUSES, to: "ended", reason: "handed-back" },
  withdrawVet: { from: LIVE_STATUSES, to: "failed", reason: "vet-withdrawn" },
  noRoomToken: { from: OPEN_STATUSES, to: "failed", reason: "server-fault" },
} as const satisfies Record<
  string,
  { from: readonly ConsultationStatus[]; to: ConsultationStatus; reason?: EndReason }
>;

export type Transition = keyof typeof TRANSITIONS;

/** The transitions that an app asks for to get out of a consultation; each is also a route. */
export const EXITS = ["cancel", "end", "drop", "fail"] as const;
export type Exit = (typeof EXITS)[number];

/** A call in which no media ever arrived was neither hung up nor lost. */
export function endReasonFor(reason: EndReason, mediaConnected: boolean): EndReason {
  return !mediaConnected && (reason === "hung-up" || reason === "connection-lost") ? "not-connected" : reason;
}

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
