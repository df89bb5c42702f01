import type { Consultation, ConsultRequest, LinkHealth, QueueEntry, ServerFrame } from "@senior-pet-care/core";
import type { StoreApi } from "zustand/vanilla";
import type { Capture, MediaChoices } from "@/platform/calls/media-types";

export type CallRequest = Omit<ConsultRequest, "id" | "timeZone">;

/** Why an open consultation goes on without this app. */
export type Absence =
  /** A vet accepted while the owner was looking elsewhere. */
  | "vet-ready"
  /** The app was reloaded or killed, or the call began on another device. */
  | "away"
  /** Another device has just taken the call over. */
  | "replaced";

export type CallState =
  | { phase: "idle" }
  /** A request or an accept is on its way. */
  | { phase: "starting"; id: string }
  | { phase: "waiting"; consultation: Consultation }
  /** The microphone and camera are closed until the user joins. */
  | { phase: "joinable"; consultation: Consultation; why: Absence }
  | { phase: "live"; consultation: Consultation }
  /** The status is this app's own until the server's replaces it. */
  | { phase: "over"; consultation: Consultation };

export interface OtherSide {
  muted: boolean;
  sendingVideo: boolean;
  cameraUnavailable: boolean;
  onHold: boolean;
}

/** What the live connection shows. Its times are on the server's clock. */
export interface LinkView {
  health: LinkHealth;
  remoteStream: MediaStream | null;
  /** Null until the other side has said; expect video on a video call meanwhile. */
  other: OtherSide | null;
  /** Sound is breaking up, in either direction. */
  weak: boolean;
  /** Our picture is held back so that sound gets through. It returns by itself. */
  videoPaused: boolean;
  /** No media arrives, and the call stays open because the two are writing to each other. */
  textOnly: boolean;
}

export interface CallView {
  call: CallState;
  choices: MediaChoices;
  /** Null whenever the microphone is closed. */
  capture: Capture | null;
  /** The user wanted the camera, and it gives no picture: another app may have it. */
  cameraUnavailable: boolean;
  link: LinkView;
  /** From 1, while waiting. */
  place: number | null;
}

/** One user's calls. It lives outside React, so leaving a screen never ends a call. */
export interface CallSession {
  readonly store: StoreApi<CallView>;
  /** The server's clock, in epoch milliseconds. */
  now(): number;
  /** These three reject, with the microphone closed again, if the server refuses or the microphone will not open. */
  request(request: CallRequest): Promise<void>;
  accept(entry: Pick<QueueEntry, "id" | "mode">): Promise<void>;
  join(): Promise<void>;
  /** Cancels or ends, as the phase calls for. It closes the microphone at once, online or not. */
  hangUp(): void;
  /** Leaves the `over` phase. */
  dismiss(): void;
  setMuted(muted: boolean): void;
  setCameraOn(on: boolean): Promise<void>;
  flipCamera(): Promise<void>;
  /** True while the Call screen is in front of the user. Only then does an accept connect the owner unasked. */
  setWatching(watching: boolean): void;
}

export interface LobbyView {
  connected: boolean;
  /** Null until the server has said. `online` includes the `busy`. */
  vets: { online: number; busy: number } | null;
  /** A vet's queue, with the next to be answered first. */
  queue: QueueEntry[];
  presence: { available: boolean; verified: boolean; lapsed: boolean } | null;
}

/** What surrounds the calls: who is online, and who is waiting. */
export interface Lobby {
  readonly store: StoreApi<LobbyView>;
  setAvailable(available: boolean): void;
  dismissLapse(): void;
  /** Keeps `vets` current until the returned function is called. */
  watchVets(): () => void;
  /** Hears of each change to one of the user's consultations, its note included. */
  onConsultation(listener: (consultation: Consultation) => void): () => void;
  /** For what goes on beside the call: messages, the pet's record and the place in the queue. */
  onFrame(listener: (frame: ServerFrame) => void): () => void;
}
