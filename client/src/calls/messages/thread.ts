import type { Message, Role } from "@senior-pet-care/core";
import { z } from "zod";

export const unsentSchema = z.object({
  id: z.string(),
  consultationId: z.string(),
  text: z.string().optional(),
  photo: z.object({ base64: z.string(), width: z.number(), height: z.number() }).optional(),
});

/** A message that the server has not confirmed. */
export type Unsent = z.output<typeof unsentSchema> & {
  /** Of a photo's upload, from 0 to 1. */
  progress?: number;
  /** The last try got no answer. Another follows by itself. */
  isDelayed?: boolean;
  /** Why the server turned it down. Only the user tries again. */
  refusal?: string;
};

/** `id` is set for a message that was already tried, so that it cannot arrive twice. */
export type MessageContent = Pick<Unsent, "text" | "photo"> & { id?: string };

/** What this device knows of one consultation's messages. */
export interface Thread {
  /** By position. There may be gaps while missed ones are being fetched. */
  messages: Message[];
  reading: "pending" | "done" | "failed";
  /** The user has been shown every message up to this position. */
  seenUpTo: number;
  /** Typed, but not yet sent. */
  draft: string;
}

export const EMPTY_THREAD: Thread = { messages: [], reading: "pending", seenUpTo: 0, draft: "" };

export function withMessages(known: Message[], arrived: Message[]): Message[] {
  const byPosition = new Map([...known, ...arrived].map((message) => [message.position, message]));
  return [...byPosition.values()].sort((a, b) => a.position - b.position);
}

/** The position up to which none is missing. */
export function completeUpTo(messages: Message[]): number {
  return messages.filter(({ position }, index) => position === index + 1).length;
}

/** One from the other side waits until all before it have arrived. */
export function shownMessages({ messages }: Thread, role: Role): Message[] {
  const complete = completeUpTo(messages);
  return messages.filter(({ position, sender }) => position <= complete || sender === role);
}

export function unreadMessages(thread: Thread, role: Role): Message[] {
  return shownMessages(thread, role).filter(
    ({ position, sender, carried }) => position > thread.seenUpTo && sender !== role && !(carried && sender === "vet"),
  );
}
