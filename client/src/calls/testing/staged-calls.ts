import type { Consultation, QueueEntry } from "@senior-pet-care/core";
import { createStore } from "zustand/vanilla";
import { BLANK_CONSULTATION } from "../blank-consultation";
import type { CallView, LobbyView } from "../call-types";
import { callServices } from "../services";
import { NO_CALL, shownCall } from "../shown-call";

export const NOW_MS = Date.parse("2026-06-10T09:00:00Z");
export const secondsFromNow = (seconds: number) => new Date(NOW_MS + seconds * 1000).toISOString();

const USUAL_REASONS = { ended: "hung-up", failed: "connection-lost", expired: "unanswered", cancelled: "cancelled" };

export const consultation = (change: Partial<Consultation> = {}): Consultation => ({
  ...BLANK_CONSULTATION,
  id: "0b6f3c1e-5a52-4d0b-9d57-3f1c2a7e8b10",
  petId: "7c1d9e52-1f0a-4c3b-8e6d-2a9b4f5c6d70",
  ownerId: "3e8a1b64-9c2d-4f70-a5b1-6d4c2e9f8a30",
  mode: "video",
  reason: "Off his food",
  status: "active",
  roomName: "room",
  requestedAt: secondsFromNow(-100),
  acceptedAt: secondsFromNow(-66),
  startedAt: secondsFromNow(-65),
  endReason: USUAL_REASONS[change.status] ?? null,
  petName: "Biscuit",
  ownerName: "Biscuit's owner",
  callerId: "3e8a1b64-9c2d-4f70-a5b1-6d4c2e9f8a30",
  callerName: "Biscuit's owner",
  vetName: "Dr Test",
  ...change,
});

export const queueEntry = (change: Partial<QueueEntry> = {}): QueueEntry => ({
  id: "request",
  petName: "Miso",
  species: "cat",
  ageYears: 15,
  age: { years: 15, months: 0, estimated: false },
  urgentSigns: [],
  needsText: false,
  afterHandBack: false,
  reason: "Drinking a lot",
  mode: "video",
  requestedAt: secondsFromNow(-42),
  ...change,
});

/** A session and a lobby whose states a test sets by hand, behind the real screens and adapters. */
export function stageCalls(view: Partial<CallView> = {}, lobbyView: Partial<LobbyView> = {}) {
  const command = () => jest.fn(async (..._args: unknown[]) => {});
  const session = {
    store: createStore<CallView>(() => ({ ...NO_CALL, ...view })),
    now: () => NOW_MS,
    ...{ request: command(), accept: command(), join: command(), hangUp: command(), dismiss: command() },
    ...{ setMuted: command(), setCameraOn: command(), flipCamera: command(), setWatching: command() },
    ...{ leaveAll: command(), stop: command() },
  };
  const lobby = {
    store: createStore<LobbyView>(() => ({ connected: true, vets: null, queue: [], presence: null, ...lobbyView })),
    setAvailable: command(),
    dismissLapse: command(),
    watchVets: () => () => {},
    onConsultation: () => () => {},
    onFrame: () => () => {},
  };
  callServices.setState({ session, lobby }, true);
  shownCall.setState({ session, isPractice: false, wantsCallScreen: false });
  return { session, lobby };
}
