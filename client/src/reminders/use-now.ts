import { MINUTE_MS } from "@senior-pet-care/core";
import { useSyncExternalStore } from "react";
import { onEachMinute, shownTimeZone } from "@/store";

export interface Now {
  /** The start of the current minute. */
  nowMs: number;
  deviceZone: string;
}

const currentMinuteMs = (): number => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

export function useNow(): Now {
  const nowMs = useSyncExternalStore(onEachMinute, currentMinuteMs);
  return { nowMs, deviceZone: useSyncExternalStore(onEachMinute, shownTimeZone) };
}
