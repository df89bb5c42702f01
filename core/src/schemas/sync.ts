import { z } from "zod";
import { errorBodySchema } from "./errors";
import { idField } from "./fields";
import { doseRecordSchema, healthLogSchema, petSchema, RECORD_KINDS, reminderSchema } from "./records";

export const MAX_CHANGES_PER_PUSH = 200;
export const MAX_ROWS_PER_PULL = 2500;

const tombstoneSchema = z.object({ kind: z.enum(["pets", "reminders"]), id: idField });

/** Rows are checked one at a time, after the request is accepted, so that a bad one never blocks the rest. */
const changeSchema = z.discriminatedUnion("action", [
  z.object({ action: z.literal("save"), kind: z.enum(RECORD_KINDS), row: z.unknown() }),
  tombstoneSchema.extend({ action: z.literal("delete") }),
]);

export const pushBody = z.object({ changes: z.array(changeSchema).max(MAX_CHANGES_PER_PUSH) });

const outcomeSchema = z.discriminatedUnion("result", [
  z.object({
    result: z.literal("saved"),
    /** The row that won, which may be another device's. */
    row: z.union([petSchema, reminderSchema, healthLogSchema, doseRecordSchema]),
  }),
  z.object({ result: z.literal("deleted"), tombstone: tombstoneSchema }),
  z.object({ result: z.literal("refused"), refusal: errorBodySchema }),
]);

/** One outcome for each change, in the same order. */
export const pushReplySchema = z.object({ outcomes: z.array(outcomeSchema) });

/** Without a cursor, the reply holds the pets, the reminders and recent days; the pages after it hold everything. */
export const pullQuery = z.object({
  cursor: z.coerce.number().int().nonnegative().optional(),
  limit: z.coerce.number().int().min(1).max(MAX_ROWS_PER_PULL).default(MAX_ROWS_PER_PULL),
});

export const pullPageSchema = z.object({
  pets: z.array(petSchema),
  reminders: z.array(reminderSchema),
  logs: z.array(healthLogSchema),
  doses: z.array(doseRecordSchema),
  tombstones: z.array(tombstoneSchema),
  cursor: z.number(),
  more: z.boolean(),
});

export type Tombstone = z.output<typeof tombstoneSchema>;
export type Change = z.output<typeof changeSchema>;
export type ChangeOutcome = z.output<typeof outcomeSchema>;
export type PushReply = z.output<typeof pushReplySchema>;
export type PullPage = z.output<typeof pullPageSchema>;
export type PullQuery = z.output<typeof pullQuery>;
