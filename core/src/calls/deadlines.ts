import { MINUTE_MS, SECOND_MS } from "../time/calendar";

/** A request that no vet accepts in this time expires. */
export const REQUEST_EXPIRY_MS = 5 * MINUTE_MS;
/** An accepted consultation that both sides have not joined in this time fails. */
export const JOIN_DEADLINE_MS = 60 * SECOND_MS;
/** A side that cannot restore the call in this time marks it failed. */
export const RECONNECT_DEADLINE_MS = 30 * SECOND_MS;
/** A call ends when one side is absent for this long, and fails when both are. */
export const ABSENCE_DEADLINE_MS = 60 * SECOND_MS;
/** A vet who is not heard from for this long stops counting as online. */
export const VET_SILENCE_MS = 45 * SECOND_MS;
/** How many days of logs the assigned vet may read, today included. */
export const VET_LOG_DAYS = 14;
