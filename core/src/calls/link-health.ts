import { MINUTE_MS, SECOND_MS } from "../time/calendar";
import { ABSENCE_DEADLINE_MS, RECONNECT_DEADLINE_MS } from "./deadlines";

/** Healthy calls were never silent for more than about 120 ms. Browsers take 6 s to report a loss themselves. */
export const STALL_MS = 850;
/** While media is down, both sides signal through the server at least every second. */
const UNREACHABLE_MS = 3 * SECOND_MS;
/** However the blame moves between the sides, a call without media does not outlast this. */
const LONGEST_LOSS_MS = ABSENCE_DEADLINE_MS + RECONNECT_DEADLINE_MS;

/** Messages keep a call without media open, until nobody has written for this long. */
const TEXT_SILENCE_MS = 2 * MINUTE_MS;

/** All times are on one clock. */
export type LinkHealth =
  | { kind: "connecting"; failsAtMs: number | null }
  | { kind: "up" }
  /** Our own connection is gone, or both sides reach the server and still have no media. */
  | { kind: "reconnecting"; lostAtMs: number; failsAtMs: number }
  /** Our connection is fine and the other side is gone. The server ends the call at about `endsAtMs`. */
  | { kind: "alone"; lostAtMs: number; endsAtMs: number };

export const CONNECTING: LinkHealth = { kind: "connecting", failsAtMs: null };

export interface LinkFacts {
  nowMs: number;
  receiving: boolean;
  /** Both sides have joined. Until then, the server's own deadline applies. */
  started: boolean;
  serverHeardAtMs: number;
  /** Through the server. */
  otherHeardAtMs: number;
  /** When either person last wrote a message. */
  messagedAtMs: number;
}

export function isReachable(heardAtMs: number, nowMs: number): boolean {
  return nowMs - heardAtMs < UNREACHABLE_MS;
}

/** No media arrives, but both people are there and are writing to each other. */
export function isTexting({ nowMs, receiving, otherHeardAtMs, messagedAtMs }: LinkFacts): boolean {
  return !receiving && isReachable(otherHeardAtMs, nowMs) && nowMs - messagedAtMs < TEXT_SILENCE_MS;
}

export function nextLinkHealth(health: LinkHealth, facts: LinkFacts): LinkHealth {
  const { nowMs } = facts;
  if (facts.receiving) return health.kind === "up" ? health : { kind: "up" };
  const failsAtMs = nowMs + RECONNECT_DEADLINE_MS;
  if (isTexting(facts)) {
    // The deadline keeps moving, in steps, as each change redraws the screen.
    const isFresh = health.kind === "reconnecting" && nowMs - health.lostAtMs < SECOND_MS;
    return isFresh ? health : { kind: "reconnecting", lostAtMs: nowMs, failsAtMs };
  }
  // The server's word must be newer than the other side's silence, or our own outage would look like theirs.
  const isAlone = (sinceMs: number): boolean =>
    isReachable(facts.serverHeardAtMs, nowMs) &&
    !isReachable(Math.max(facts.otherHeardAtMs, sinceMs), facts.serverHeardAtMs);
  const alone = (lostAtMs: number): LinkHealth => ({
    kind: "alone",
    lostAtMs,
    endsAtMs: lostAtMs + ABSENCE_DEADLINE_MS,
  });

  switch (health.kind) {
    case "up":
      return { kind: "reconnecting", lostAtMs: nowMs, failsAtMs };
    case "connecting": {
      const onTheClock = facts.started || !isReachable(facts.serverHeardAtMs, nowMs);
      if (!onTheClock) return health.failsAtMs === null ? health : CONNECTING;
      if (health.failsAtMs === null) return { kind: "connecting", failsAtMs };
      const sinceMs = health.failsAtMs - RECONNECT_DEADLINE_MS;
      return isAlone(sinceMs) ? alone(sinceMs) : health;
    }
    case "reconnecting":
      return isAlone(health.lostAtMs) ? alone(health.lostAtMs) : health;
    case "alone":
      if (isAlone(health.lostAtMs)) return health;
      return {
        kind: "reconnecting",
        lostAtMs: health.lostAtMs,
        failsAtMs: Math.min(failsAtMs, health.lostAtMs + LONGEST_LOSS_MS),
      };
  }
}

export function hasLinkFailed(health: LinkHealth, nowMs: number): boolean {
  if (health.kind === "alone") return nowMs >= health.lostAtMs + LONGEST_LOSS_MS;
  return health.kind !== "up" && health.failsAtMs !== null && nowMs >= health.failsAtMs;
}

/** The same health, on a clock that is `byMs` ahead. */
export function shiftLinkHealth(health: LinkHealth, byMs: number): LinkHealth {
  switch (health.kind) {
    case "up":
      return health;
    case "connecting":
      return health.failsAtMs === null ? health : { ...health, failsAtMs: health.failsAtMs + byMs };
    case "reconnecting":
      return { ...health, lostAtMs: health.lostAtMs + byMs, failsAtMs: health.failsAtMs + byMs };
    case "alone":
      return { ...health, lostAtMs: health.lostAtMs + byMs, endsAtMs: health.endsAtMs + byMs };
  }
}

export interface Repair {
  step: "restart-ice" | "rebuild";
  /** How long it gets before the next. Later ones get longer, as a slow link may simply need the time. */
  waitMs: number;
}

/** `attempt` counts from 0, and only while the other side can be reached. */
export function repairFor(attempt: number): Repair {
  return { step: attempt < 2 ? "restart-ice" : "rebuild", waitMs: Math.min(2 + 2 * attempt, 10) * SECOND_MS };
}
