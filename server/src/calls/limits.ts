import { MINUTE_MS } from "@senior-pet-care/core";

const MIB = 1024 * 1024;

/** Each request rings every vet. Only those that the owner cancelled count, never expired or failed ones. */
export const MAX_CANCELLED_REQUESTS = 10;
export const CANCELLED_WINDOW_MS = 10 * MINUTE_MS;
/** For this long after a vet hands a call back, a new request about that pet goes first. */
export const HAND_BACK_PRIORITY_MS = 30 * MINUTE_MS;

export const MAX_MESSAGES_WHILE_WAITING = 20;
export const MAX_MESSAGES_PER_SIDE = 300;
export const MAX_CARRIED_MESSAGES = 200;
/** Of all the messages about an owner's pets, carried copies included. Photos have their own limit. */
export const MAX_MESSAGE_BYTES_PER_ACCOUNT = 16 * MIB;
export const MAX_CORRECTIONS = 20;

export const MAX_PHOTO_BYTES = 10 * MIB;
export const MAX_PHOTO_PIXELS = 25_000_000;
export const STORED_PHOTO_SIDE_PX = 2048;
export const MAX_PHOTOS_PER_CONSULTATION = 20;
export const MAX_PHOTO_BYTES_PER_ACCOUNT = 100 * MIB;
