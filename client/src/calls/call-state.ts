import { type Consultation, type Exit, isEarlierStatus, isOpen, TRANSITIONS } from "@senior-pet-care/core";
import type { Absence, CallState } from "./call-types";

export type CallEvent =
  | { type: "start"; id: string }
  | { type: "start-failed"; id: string }
  /** `attended`: the user is there to be connected. */
  | { type: "news"; consultation: Consultation; attended: boolean }
  | { type: "join" }
  | { type: "step-out"; id: string; why: Absence }
  | { type: "exit"; exit: Exit | "expire"; at: string }
  | { type: "dismiss" };

export const IDLE: CallState = { phase: "idle" };

export function callId(state: CallState): string | null {
  if (state.phase === "idle") return null;
  return state.phase === "starting" ? state.id : state.consultation.id;
}

/** The phases in which the microphone may be open. */
export function isEngaged(state: CallState): boolean {
  return state.phase === "starting" || state.phase === "waiting" || state.phase === "live";
}

function engagedIn(consultation: Consultation): CallState {
  return { phase: consultation.status === "requested" ? "waiting" : "live", consultation };
}

function afterNews(state: CallState, consultation: Consultation, attended: boolean): CallState {
  const open = isOpen(consultation.status);
  // A user has one open consultation at most, so news of another means that ours is over.
  if (state.phase === "idle" || callId(state) !== consultation.id) {
    return open ? { phase: "joinable", consultation, why: "away" } : state;
  }
  if (state.phase !== "starting" && isEarlierStatus(consultation.status, state.consultation.status)) return state;
  if (!open) return { phase: "over", consultation };
  if (state.phase === "joinable") {
    const justAccepted = state.consultation.status === "requested" && consultation.status === "accepted";
    return { phase: "joinable", consultation, why: justAccepted ? "vet-ready" : state.why };
  }
  const wouldSurprise = state.phase !== "live" && consultation.status !== "requested" && !attended;
  return wouldSurprise ? { phase: "joinable", consultation, why: "vet-ready" } : engagedIn(consultation);
}

export function nextCallState(state: CallState, event: CallEvent): CallState {
  switch (event.type) {
    case "start":
      return state.phase === "idle" || state.phase === "over" ? { phase: "starting", id: event.id } : state;
    case "start-failed":
      return state.phase === "starting" && state.id === event.id ? IDLE : state;
    case "news":
      return afterNews(state, event.consultation, event.attended);
    case "join":
      return state.phase === "joinable" ? engagedIn(state.consultation) : state;
    case "step-out":
      if ((state.phase !== "live" && state.phase !== "waiting") || state.consultation.id !== event.id) return state;
      return { phase: "joinable", consultation: state.consultation, why: event.why };
    case "exit":
      if (state.phase === "idle" || state.phase === "over") return state;
      if (state.phase === "starting") return IDLE;
      return {
        phase: "over",
        consultation: {
          ...state.consultation,
          status: TRANSITIONS[event.exit].to,
          endReason: TRANSITIONS[event.exit].reason,
          endedAt: event.at,
          deadlineAt: null,
        },
      };
    case "dismiss":
      return state.phase === "over" ? IDLE : state;
  }
}
