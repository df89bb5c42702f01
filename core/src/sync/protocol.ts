import { z } from "zod";
import { errorBodySchema } from "../schemas/errors";
import { idField } from "../schemas/fields";
import { storedRecordSchema } from "./check";

export const MAX_RECORDS_PER_PUSH = 200;
export const MAX_RECORDS_PER_PULL = 5000;

const countField = z.coerce.number().int().nonnegative();

/**
 * How far a pull has come. Only the server reads it: a version of the household, and during a pull of everything, the
 * kind and key of the last record sent.
 */
const cursorField = z.string().regex(/^\d{1,16}(\/\w{1,40}\/[\w/-]{1,200})?$/, "That is not a cursor");

/** The cursor from which a pull gives everything. */
export const FIRST_CURSOR = "0";

const syncRequest = z.object({
  format: countField,
  /** The id of the owner whose records these are. Left out, the caller's own. */
  household: idField.optional(),
  /**
   * The server counts the replies that it gives to each series, and `receipt` is the last count that the device stored.
   * A server whose own count is lower has lost something that it told this device.
   */
  series: idField,
  receipt: countField,
});

/** Records are checked one at a time, after the request is accepted, so that a bad one never blocks the rest. */
export const pushBody = syncRequest.extend({ records: z.array(z.unknown()).max(MAX_RECORDS_PER_PUSH) });

/** The record as the server now has it; or, if its pet is deleted, that pet's. */
const outcomeSchema = z.union([z.object({ record: storedRecordSchema }), z.object({ refusal: errorBodySchema })]);

export const pushReplySchema = z.object({
  /** In the order sent. If they would be too large there are fewer, and the other records must be sent again. */
  outcomes: z.array(outcomeSchema),
  receipt: z.number(),
  /** The household's latest cursor before and after. A device whose cursor was `from` has nothing to pull. */
  from: cursorField,
  to: cursorField,
});

/** Without a cursor, the reply holds the pets, the reminders and recent days; the pages after it hold everything. */
export const pullQuery = syncRequest.extend({
  cursor: cursorField.optional(),
  limit: z.coerce.number().int().min(1).max(MAX_RECORDS_PER_PULL).default(MAX_RECORDS_PER_PULL),
});

export const pullPageSchema = z.object({
  records: z.array(storedRecordSchema),
  receipt: z.number(),
  cursor: cursorField,
  more: z.boolean(),
});

export type SyncRequest = z.output<typeof syncRequest>;
export type Outcome = z.output<typeof outcomeSchema>;
export type PushReply = z.output<typeof pushReplySchema>;
export type PullQuery = z.output<typeof pullQuery>;
export type PullPage = z.output<typeof pullPageSchema>;
