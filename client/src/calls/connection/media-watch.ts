import {
  GOOD_RECEPTION,
  nextChoppiness,
  nextReception,
  SECOND_MS,
  SMOOTH_SOUND,
  STALL_MS,
} from "@senior-pet-care/core";
import type { PeerSample } from "./peer";

/** A phone call on the other side stops its sound, while the connection lives on. */
const ON_HOLD_MS = 3 * SECOND_MS;
const QUIET_MS = 300;
const STEADY_MS = SECOND_MS;

export interface MediaReading {
  receiving: boolean;
  /** Nothing was arriving, and now something is, or is about to. */
  pathReturned: boolean;
  /** No sound just now, so only the message channel can show that the connection lives. */
  quiet: boolean;
  /** Media has been arriving for a while. */
  steady: boolean;
  soundStopped: boolean;
  poorReception: boolean;
  choppySound: boolean;
}

export const NOTHING_RECEIVED: MediaReading = {
  receiving: false,
  pathReturned: false,
  quiet: true,
  steady: false,
  soundStopped: false,
  poorReception: false,
  choppySound: false,
};

/**
 * Reads one connection's running totals. It judges only at a fresh sample, so however long timers were frozen, a
 * connection that received anything meanwhile counts as healthy. `bytesAtMs` carries over from a working connection that
 * this one replaces, so that the move is no loss.
 */
export function createMediaWatch(bytesAtMs: number): (sample: PeerSample, nowMs: number) => MediaReading {
  let last = { bytesReceived: 0, checksAnswered: 0, sound: { received: 0 } };
  let soundAtMs = -Infinity;
  let receivingSinceMs = Infinity;
  let reception = GOOD_RECEPTION;
  let choppiness = SMOOTH_SOUND;

  return (sample, nowMs) => {
    const wasStalled = last.bytesReceived > 0 && receivingSinceMs === Infinity;
    const pathReturned =
      wasStalled && (sample.bytesReceived > last.bytesReceived || sample.checksAnswered > last.checksAnswered);
    if (sample.bytesReceived > last.bytesReceived) bytesAtMs = nowMs;
    if (sample.sound.received > last.sound.received) soundAtMs = nowMs;
    last = sample;
    const receiving = nowMs - bytesAtMs < STALL_MS;
    receivingSinceMs = receiving ? Math.min(receivingSinceMs, nowMs) : Infinity;
    reception = receiving ? nextReception(reception, sample.sound, nowMs) : GOOD_RECEPTION;
    choppiness = nextChoppiness(choppiness, sample.soundGaps, nowMs);
    return {
      receiving,
      pathReturned,
      quiet: nowMs - soundAtMs > QUIET_MS,
      steady: nowMs - receivingSinceMs > STEADY_MS,
      soundStopped: nowMs - Math.max(soundAtMs, receivingSinceMs) > ON_HOLD_MS,
      poorReception: reception.poor,
      choppySound: choppiness.isChoppy,
    };
  };
}
