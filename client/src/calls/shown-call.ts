import { CONNECTING } from "@senior-pet-care/core";
import { createStore } from "zustand/vanilla";
import { IDLE } from "./call-state";
import type { CallSession, CallView } from "./call-types";

export const NO_CALL: CallView = {
  call: IDLE,
  choices: { muted: false, cameraOn: false },
  capture: null,
  cameraUnavailable: false,
  link: { health: CONNECTING, remoteStream: null, other: null, weak: false, videoPaused: false, textOnly: false },
  place: null,
};

interface ShownCall {
  /** The session behind the screens: the user's own, or a practice call while one runs. Null when signed out. */
  session: CallSession | null;
  isPractice: boolean;
  /** A notification was tapped. The screens act on it, as they may not be mounted yet. */
  wantsCallScreen: boolean;
  /** The bar's Rejoin was tapped. It is not a URL parameter, so that no link can turn a camera on. */
  wantsToJoin: boolean;
}

export const shownCall = createStore<ShownCall>(() => ({
  session: null,
  isPractice: false,
  wantsCallScreen: false,
  wantsToJoin: false,
}));

/** Whether this user already has a consultation that has not finished. */
export function hasOpenCall({ call }: CallView): boolean {
  return call.phase !== "idle" && call.phase !== "over";
}
