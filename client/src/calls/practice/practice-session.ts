import {
  hangUpExit,
  RECONNECT_DEADLINE_MS,
  REQUEST_EXPIRY_MS,
  SECOND_MS,
  TRANSITIONS,
  type Consultation,
} from "@senior-pet-care/core";
import { createStore } from "zustand/vanilla";
import type { LocalMedia, OpenMedia } from "@/platform/calls/media-types";
import { BLANK_CONSULTATION } from "../blank-consultation";
import type { CallSession, CallView, LinkView } from "../call-types";
import { NO_CALL } from "../shown-call";

const PRESENT = { muted: false, sendingVideo: true, cameraUnavailable: false, onHold: false };
const CALM: LinkView = { ...NO_CALL.link, health: { kind: "up" }, other: PRESENT };

const ACCEPT_AT_S = 4;
/** Seconds from the start, and what a real call might show then. */
const SCRIPT: [number, (nowMs: number) => Partial<LinkView>][] = [
  [5, () => ({})],
  [15, () => ({ other: { ...PRESENT, muted: true } })],
  [19, () => ({ weak: true })],
  [23, (nowMs) => ({ health: { kind: "reconnecting", lostAtMs: nowMs, failsAtMs: nowMs + RECONNECT_DEADLINE_MS } })],
  [27, () => ({})],
];

const instant = (afterMs = 0): string => new Date(Date.now() + afterMs).toISOString();

function practiceConsultation(): Consultation {
  return {
    ...BLANK_CONSULTATION,
    id: "practice",
    mode: "video",
    status: "requested",
    roomName: "practice",
    requestedAt: instant(),
    deadlineAt: instant(REQUEST_EXPIRY_MS),
    ownerName: "You",
    callerName: "You",
    vetName: "Practice vet",
  };
}

/** A call with nobody, which `join` starts. The microphone and camera are real, and nothing leaves the device. */
export function createPracticeSession(openMedia: OpenMedia, onDismiss: () => void): CallSession {
  const store = createStore<CallView>(() => NO_CALL);
  let consultation = practiceConsultation();
  let media: LocalMedia | null = null;
  let timers: ReturnType<typeof setTimeout>[] = [];

  const showCapture = (): void => store.setState({ capture: media?.capture ?? null });
  const choose = (change: Partial<CallView["choices"]>): void =>
    store.setState(({ choices }) => ({ choices: { ...choices, ...change } }));
  const refuse = (): Promise<void> => Promise.reject(new Error("End the practice call first"));

  function answer(): void {
    consultation = { ...consultation, status: "active", acceptedAt: instant(), startedAt: instant() };
    store.setState({ call: { phase: "live", consultation }, place: null });
  }

  return {
    store,
    now: () => Date.now(),
    request: refuse,
    accept: refuse,
    async join() {
      store.setState({ call: { phase: "starting", id: consultation.id }, choices: { muted: false, cameraOn: true } });
      const opened = await openMedia({ muted: false, cameraOn: true }, showCapture);
      if (store.getState().call.phase !== "starting") return opened.release();
      media = opened;
      const choices = { muted: false, cameraOn: media.capture.cameraLive };
      store.setState({ call: { phase: "waiting", consultation }, capture: media.capture, choices, place: 1 });
      timers = [
        setTimeout(answer, ACCEPT_AT_S * SECOND_MS),
        ...SCRIPT.map(([atS, change]) =>
          setTimeout(() => store.setState({ link: { ...CALM, ...change(Date.now()) } }), atS * SECOND_MS),
        ),
      ];
    },
    hangUp() {
      timers.forEach(clearTimeout);
      media?.release();
      media = null;
      const { to, reason } = TRANSITIONS[hangUpExit(consultation.status)];
      consultation = { ...consultation, status: to, endReason: reason, endedAt: instant() };
      store.setState({ ...NO_CALL, call: { phase: "over", consultation } });
    },
    dismiss: onDismiss,
    setMuted(muted) {
      media?.setMuted(muted);
      choose({ muted });
    },
    async setCameraOn(cameraOn) {
      await media?.setCameraOn(cameraOn);
      choose({ cameraOn });
    },
    flipCamera: async () => media?.flip(),
    setWatching() {},
  };
}
