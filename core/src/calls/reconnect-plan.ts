import { SECOND_MS } from "../time/calendar";

export interface ReconnectPlan {
  delayMs: number;
  /** How long the attempt gets to open. */
  timeoutMs: number;
}

/**
 * When to try the server's socket again; `attempt` counts from 0, and `random` is from 0 to 1.
 *
 * In a call, a try that hangs is replaced after 2 s, because TCP's own retries grow too far apart. Trying faster makes
 * Chromium throttle the page's sockets. Every fourth try gets longer, for links too slow to open in 2 s.
 */
export function reconnectPlan(attempt: number, inCall: boolean, random: number): ReconnectPlan {
  if (inCall) return { delayMs: Math.min(attempt * 400, 1500), timeoutMs: (attempt % 4 === 3 ? 5 : 2) * SECOND_MS };
  return { delayMs: Math.min(2 ** attempt * 500, 10 * SECOND_MS) * (0.5 + random / 2), timeoutMs: 10 * SECOND_MS };
}
