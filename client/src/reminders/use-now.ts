import { MINUTE_MS, type Now } from "@senior-pet-care/core";
import { useSyncExternalStore } from "react";
import { uses12HourClock } from "@/platform/clock-format";
import { onEachMinute, shownTimeZone } from "@/store";

export function currentNow(): Now {
  return { nowMs: Date.now(), deviceZone: shownTimeZone(), hour12: uses12HourClock() };
}

let shown: Now = { nowMs: NaN, deviceZone: "" };

function currentMinute(): Now {
  const nowMs = Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
  if (nowMs !== shown.nowMs || shownTimeZone() !== shown.deviceZone) shown = { ...currentNow(), nowMs };
  return shown;
}

/** The start of the current minute. It is the same object until that or the zone changes. */
export function useNow(): Now {
  return useSyncExternalStore(onEachMinute, currentMinute);
}
