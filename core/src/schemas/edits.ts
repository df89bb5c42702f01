import { z } from "zod";
import { idField } from "./fields";

/** The year 9999, in epoch milliseconds. */
const LATEST_MS = 253_402_300_799_999;
const epochMsField = z.int().min(-LATEST_MS).max(LATEST_MS);

/** One save of one record, by one person on one device. */
export const editSchema = z.object({
  device: z.string().regex(/^[\w-]{1,40}$/),
  /** Greater than that of every edit that its maker had seen. With `device`, it names the edit. */
  count: epochMsField,
  /** When it was made, in epoch milliseconds. The server pulls a time in the future back to its present. */
  at: epochMsField,
  /** Who made it. Null in records from before edits named anyone. */
  by: idField.nullable(),
  /** The fields that it changed. A replaced value is dropped, unless its field keeps a history. */
  values: z.record(z.string().max(40), z.unknown()),
  /** Those of its fields that a later edit has seen, and has changed or deleted. */
  replaced: z.array(z.string().max(40)).max(100).optional(),
  /** Only on a whole-row `PUT`, which has no name of its own: the latest `updatedAt` values that lay in the future. */
  futureStamps: z.array(epochMsField).max(16).optional(),
});

export type Edit = z.output<typeof editSchema>;

/** One value that a field has had. */
export interface Revision<Value> {
  value: Value;
  /** When it was saved, and so from when it acts. */
  at: string;
  by: string | null;
  /** If several revisions are not replaced, their makers did not see each other's, and the last is in force. */
  replaced: boolean;
}

/** What every row has beside its own fields. */
export interface Authorship {
  updatedAt: string;
  createdBy: string | null;
  updatedBy: string | null;
}
