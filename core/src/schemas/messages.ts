import { z } from "zod";
import { idField, instantField, requiredText } from "./fields";

export const MAX_PHOTOS_WITH_REQUEST = 3;

/** Text or a photo. One with neither is a photo that its owner has deleted. */
export const messageSchema = z.object({
  id: idField,
  consultationId: idField,
  /** Counts from 1 in each consultation, with no gaps. */
  position: z.number(),
  sender: z.enum(["owner", "vet"]),
  sentAt: instantField,
  text: z.string().nullable(),
  photo: z.object({ width: z.number(), height: z.number() }).nullable(),
  /** The owner brought it along from an earlier request. */
  carried: z.boolean(),
});

export const messageBody = z.object({ id: idField, text: requiredText(1000, "Type a message") });

export const messagesQuery = z.object({
  /** Only those past this position. */
  after: z.coerce.number().int().min(0).max(1_000_000).default(0),
});

export type Message = z.output<typeof messageSchema>;
export type MessageBody = z.output<typeof messageBody>;
