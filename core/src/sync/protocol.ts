import { z } from "zod";
import { errorBodySchema } from "../schemas/errors";
import { idField } from "../schemas/fields";
import { storedRecordSchema } from "./check";
import type { RecordKind } from "./kinds";
import type { StoredRecord } from "./record";

export const MAX_RECORDS_PER_PUSH = 200;
export const MAX_RECORDS_PER_PULL = 10_000;

const countField = z.coerce.number().int().nonnegative();

/** How far a pull has come. Only the server reads it. */
const cursorField = z.string().regex(/^\d{1,16}(\/[\w/-]{0,240})?$/, "That is not a cursor");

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

/** Without a cursor, the reply holds the pets, the reminders and recent days; the pages after it hold the history. */
export const pullQuery = syncRequest.extend({
  cursor: cursorField.optional(),
  limit: z.coerce.number().int().min(1).max(MAX_RECORDS_PER_PULL).default(MAX_RECORDS_PER_PULL),
});

export const pullPageSchema = z.object({
  records: z.array(storedRecordSchema),
  /**
   * Only on the pages that follow a pull without a cursor: logs, doses and entries, as `edits` by `kind/key`. It has the
   * reply's second line to itself, so that a device can hand it to its database unread.
   */
  history: z.record(z.string(), storedRecordSchema.shape.edits).optional(),
  receipt: z.number(),
  cursor: cursorField,
  more: z.boolean(),
});

export type SyncRequest = z.output<typeof syncRequest>;
export type Outcome = z.output<typeof outcomeSchema>;
export type PushReply = z.output<typeof pushReplySchema>;
export type PullQuery = z.output<typeof pullQuery>;
/** `history` is left as JSON text. */
export type PullPage = Omit<z.output<typeof pullPageSchema>, "history"> & { history?: string };

/** Null if the text is not a page, as when a captive portal answers in the server's place. */
export function parsePullPage(text: string): PullPage | null {
  if (!text.startsWith('{"records":[')) return null;
  const [start = "", history, end] = text.split("\n");
  return { ...(JSON.parse(history === undefined ? start : `${start}null${end}`) as PullPage), history };
}

export function recordsOfHistory(history: string): StoredRecord[] {
  return Object.entries(JSON.parse(history) as Record<string, StoredRecord["edits"]>).map(([name, edits]) => {
    const [kind, petId, ...rest] = name.split("/") as [RecordKind, string, ...string[]];
    return { kind, key: [petId, ...rest].join("/"), petId, edits };
  });
}
