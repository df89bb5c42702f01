import { SECOND_MS } from "../time/calendar";

const JUDGE_EVERY_MS = SECOND_MS;
/** Short packets leave less than this concealed, even when one in four is lost at random. */
const TOLERATED_SHARE = 0.06;
const MOST_EXCESS_MS = 250;
/** Long packets would fill no more of one gap than this, so an outage counts for little. */
const LONGEST_GAP_MS = 120;
const CALM_MS = 30 * SECOND_MS;

/** Running totals of the gaps in the sound that was played, which the decoder had to conceal. */
export interface SoundGaps {
  count: number;
  totalMs: number;
}

export interface Choppiness {
  isChoppy: boolean;
  /** The totals when they were last judged. */
  since: (SoundGaps & { atMs: number }) | null;
  /** Concealed sound beyond the tolerated share. It drains while the sound is better than that. */
  excessMs: number;
  lastGapAtMs: number;
}

export const SMOOTH_SOUND: Choppiness = { isChoppy: false, since: null, excessMs: 0, lastGapAtMs: -Infinity };

/** Sound is choppy when gaps keep getting past its redundancy, and stays so until there has been none for a while. */
export function nextChoppiness(before: Choppiness, gaps: SoundGaps, nowMs: number): Choppiness {
  const { since } = before;
  const totals = { ...gaps, atMs: nowMs };
  if (!since) return { ...before, since: totals };
  const elapsedMs = nowMs - since.atMs;
  if (elapsedMs < JUDGE_EVERY_MS) return before;

  const concealedMs = Math.min(gaps.totalMs - since.totalMs, (gaps.count - since.count) * LONGEST_GAP_MS);
  const excessMs = Math.min(MOST_EXCESS_MS, Math.max(0, before.excessMs + concealedMs - TOLERATED_SHARE * elapsedMs));
  const lastGapAtMs = concealedMs > 0 ? nowMs : before.lastGapAtMs;
  const isChoppy = excessMs === MOST_EXCESS_MS || (before.isChoppy && nowMs - lastGapAtMs < CALM_MS);
  return { isChoppy, since: totals, excessMs, lastGapAtMs };
}
