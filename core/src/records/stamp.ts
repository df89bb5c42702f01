/** An edit is stamped later than the row it edits, so it wins even from a device whose clock is slow. */
export function nextStamp(nowMs: number, editedStamp?: string): string {
  return new Date(editedStamp === undefined ? nowMs : Math.max(nowMs, Date.parse(editedStamp) + 1)).toISOString();
}
