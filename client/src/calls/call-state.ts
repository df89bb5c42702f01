import type { CallState } from "./call-types";

export const IDLE: CallState = { phase: "idle" };

export function callId(state: CallState): string | null {
  if (state.phase === "idle") return null;
  return state.phase === "starting" ? state.id : state.consultation.id;
}

/** The phases in which the microphone may be open. */
export function isEngaged(state: CallState): boolean {
  return state.phase === "starting" || state.phase === "waiting" || state.phase === "live";
}
