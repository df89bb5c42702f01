import { SECOND_MS } from "../time/calendar";

const VERDICT_EVERY_MS = SECOND_MS;
/** Long packets of sound take a second and a half to reach this. */
const FEWEST_PACKETS = 25;
/** Four of 25. Fewer happen by chance on a link that sounds fine. */
const BAD_LOSS_SHARE = 0.15;
const VERDICTS_TO_CHANGE = 2;

export interface PacketCounts {
  received: number;
  lost: number;
}

export interface Reception {
  poor: boolean;
  /** The counts at the last verdict. */
  since: (PacketCounts & { atMs: number }) | null;
  /** How many verdicts in a row have disagreed with `poor`. */
  dissent: number;
}

export const GOOD_RECEPTION: Reception = { poor: false, since: null, dissent: 0 };

/** Judges the sound that arrives, from its running totals. One burst of loss, such as an outage, decides nothing. */
export function nextReception(reception: Reception, packets: PacketCounts, nowMs: number): Reception {
  const counts = { ...packets, atMs: nowMs };
  const { since, poor } = reception;
  if (!since || counts.received < since.received) return { ...reception, since: counts };
  const lost = counts.lost - since.lost;
  const expected = counts.received - since.received + lost;
  if (expected < FEWEST_PACKETS || nowMs - since.atMs < VERDICT_EVERY_MS) return reception;
  const dissent = lost / expected >= BAD_LOSS_SHARE === poor ? 0 : reception.dissent + 1;
  return dissent < VERDICTS_TO_CHANGE ? { poor, since: counts, dissent } : { poor: !poor, since: counts, dissent: 0 };
}

const SHORTEST_HOLD_MS = 3 * SECOND_MS;
const LONGEST_HOLD_MS = 24 * SECOND_MS;
const RELAPSE_MS = 30 * SECOND_MS;

export interface VideoPause {
  paused: boolean;
  /** When the picture returns if the link stays good, or when it last did. */
  resumeAtMs: number;
  holdMs: number;
}

export const VIDEO_RUNNING: VideoPause = { paused: false, resumeAtMs: -Infinity, holdMs: SHORTEST_HOLD_MS };

/** Sound wins over picture. A picture that spoils the sound again soon after its return stays away twice as long. */
export function nextVideoPause(pause: VideoPause, otherHearsPoorly: boolean, nowMs: number): VideoPause {
  if (!otherHearsPoorly) return pause.paused && nowMs >= pause.resumeAtMs ? { ...pause, paused: false } : pause;
  if (pause.paused) return { ...pause, resumeAtMs: nowMs + pause.holdMs };
  const relapsed = nowMs - pause.resumeAtMs < RELAPSE_MS;
  const holdMs = relapsed ? Math.min(pause.holdMs * 2, LONGEST_HOLD_MS) : SHORTEST_HOLD_MS;
  return { paused: true, resumeAtMs: nowMs + holdMs, holdMs };
}
