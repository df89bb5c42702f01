import { nextStamp } from "@senior-pet-care/core";
import { toInstant } from "../db/schema/columns";

const REMEMBERED_STAMPS = 16;

export interface Stamps {
  updatedAt: string;
  clampedStamps: string[] | null;
}

/**
 * The stamps to store if a write stamped `claimed` beats the stored row, and null if it loses. On a tie the stored
 * row stays, and the reply tells the device so.
 *
 * A stamp from the future is stored as the present, so a fast clock cannot freeze a row. It is remembered, because
 * sent again after a lost reply it would beat any edit made in between.
 */
export function winningStamps(claimed: string, stored: Stamps | undefined, nowMs: number): Stamps | null {
  const clampedStamps = stored?.clampedStamps ?? null;
  if (stored && (claimed <= stored.updatedAt || clampedStamps?.includes(claimed))) return null;
  if (claimed <= toInstant(nowMs)) return { updatedAt: claimed, clampedStamps };
  return {
    updatedAt: nextStamp(nowMs, stored?.updatedAt),
    clampedStamps: [...(clampedStamps ?? []), claimed].slice(-REMEMBERED_STAMPS),
  };
}
