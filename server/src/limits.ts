import { DAY_MS, MINUTE_MS, SECOND_MS } from "@senior-pet-care/core";

export const MAX_BODY_BYTES = 1024 * 1024;
export const MAX_FRAME_BYTES = 64 * 1024;
export const MAX_JSON_DEPTH = 16;
export const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;
export const SILENCE_TIMEOUT_MS = 30 * SECOND_MS;
export const MAX_DEVICE_TOKENS = 20;

/** Ten pets, each logged and dosed twice a day for ten years, take about a fifth of it. */
export const MAX_ACCOUNT_BYTES = 256 * 1024 * 1024;
export const MAX_RECORD_BYTES = 512 * 1024;
/** What a record is counted as beside its edits: its key and its indexes. */
export const RECORD_OVERHEAD_BYTES = 200;
/** A sync reply ends with the record that takes it past this. */
export const MAX_PAGE_BYTES = 2 * 1024 * 1024;
/** Larger, because a device pays for each page as well as for each byte, and neither side parses this one. */
export const MAX_HISTORY_PAGE_BYTES = 4 * 1024 * 1024;
/** For a list that comes in one reply. */
export const MAX_LIST_BYTES = 8 * 1024 * 1024;
/** One user's requests to one route that a process works on at once. The others wait in line. */
export const MAX_IN_HAND_PER_ROUTE = 3;
export const MAX_IN_LINE = 100;
export const MAX_SERIES_PER_HOUSEHOLD = 200;

export interface Quota {
  name: string;
  max: number;
  windowMs: number;
}

export const CODES_PER_EMAIL: Quota = { name: "codes-per-email", max: 15, windowMs: 10 * MINUTE_MS };
export const CODES_PER_CLIENT: Quota = { name: "codes-per-client", max: 600, windowMs: 10 * MINUTE_MS };
/** Tries of 6-digit codes. Past it, the client is sent long codes. */
export const SHORT_TRIES_PER_CLIENT: Quota = { name: "tries-per-client", max: 1200, windowMs: 10 * MINUTE_MS };
/** Codes asked for and wrong tries, together. Past it, the address is sent long codes. A sign-in clears it. */
export const SHORT_CODE_ALLOWANCE: Quota = { name: "short-code-allowance", max: 12, windowMs: DAY_MS };

export const MAX_SOCKETS_PER_USER = 10;
export const MAX_FRAMES_PER_WINDOW = 500;
export const FRAME_WINDOW_MS = 10 * SECOND_MS;
/** Frames that one socket may have waiting to be handled. */
export const MAX_WAITING_FRAMES = 100;
/** A socket that lets this much pile up unread is dropped. */
export const MAX_UNSENT_BYTES = 1024 * 1024;
