import { type Consultation, isOpen, type Message, type MessageBody, Refusal } from "@senior-pet-care/core";
import { and, eq, gt, isNull, type SQL, sql } from "drizzle-orm";
import type { Context } from "../context";
import type { Db } from "../db/driver";
import { toInstant } from "../db/schema/columns";
import { consultations } from "../db/schema/consultations";
import { messages } from "../db/schema/messages";
import { RECORD_OVERHEAD_BYTES } from "../limits";
import {
  MAX_CARRIED_MESSAGES,
  MAX_MESSAGE_BYTES_PER_ACCOUNT,
  MAX_MESSAGES_PER_SIDE,
  MAX_MESSAGES_WHILE_WAITING,
} from "./limits";
import { getConsultation, involves, notFound, type Party } from "./consultations";
import { announce } from "./events";

const { id, consultationId, position, sender, sentAt, text, photo, carriedFrom } = messages;
const messageView = {
  ...{ id, consultationId, position, sender, sentAt, text, photo },
  carried: sql<boolean>`${carriedFrom} is not null`,
};

type Content = Pick<typeof messages.$inferInsert, "text" | "photo" | "jpeg">;

/** What a new message's content is checked against. It is read, and the check runs, under the consultation's lock. */
export interface Thread {
  db: Db;
  ownerId: string | null;
  isWaiting: boolean;
  /** What this side has sent in this consultation. */
  sent: { texts: number; photos: number };
}

function findMessages(db: Db, ofConsultation: string, which: SQL): Promise<Message[]> {
  return db
    .select(messageView)
    .from(messages)
    .where(and(eq(consultationId, ofConsultation), which))
    .orderBy(position);
}

/** A vet is a side only once they have won the request, so until then nobody but the owner reads anything. */
export async function listMessages(db: Db, party: Party, ofConsultation: string, after: number): Promise<Message[]> {
  await getConsultation(db, party, ofConsultation);
  return findMessages(db, ofConsultation, gt(position, after));
}

/** Repeating it gives the stored message, also once the call is over. `admit` gives the content, or throws. */
export async function appendMessage(
  context: Context,
  party: Party,
  key: Pick<Message, "consultationId" | "id">,
  admit: (thread: Thread) => Content | Promise<Content>,
): Promise<Message> {
  const isThis = eq(consultations.id, key.consultationId);
  const { message, consultation } = await context.db.transaction(async (db) => {
    // The lock numbers the messages, and orders each against the call's end and its owner's erasure.
    const [consultation] = await db
      .select()
      .from(consultations)
      .where(and(isThis, involves(party)))
      .for("update");
    if (!consultation) throw notFound();
    const [stored] = await findMessages(db, key.consultationId, eq(id, key.id));
    if (stored) return { message: stored, consultation };
    if (!isOpen(consultation.status)) throw new Refusal("too-late", "The consultation had ended.");

    const [sent] = await db
      .select({ texts: sql`count(${text})`.mapWith(Number), photos: sql`count(*) - count(${text})`.mapWith(Number) })
      .from(messages)
      .where(and(eq(consultationId, key.consultationId), eq(sender, party.role), isNull(carriedFrom)));
    const { ownerId, status, messageCount } = consultation;
    const content = await admit({ db, ownerId, isWaiting: status === "requested", sent: sent! });
    const [added] = await db
      .insert(messages)
      .values({ ...key, ...content, position: messageCount + 1, sender: party.role, sentAt: toInstant(context.now()) })
      .returning(messageView);
    // A call in which the vet has written did connect, even if no sound or picture ever arrived.
    const mediaConnected = consultation.mediaConnected || party.role === "vet";
    await db.update(consultations).set({ messageCount: added!.position, mediaConnected }).where(isThis);
    return { message: added!, consultation };
  });
  // A repeat is announced too: the process that stored it may have died before it could.
  announce(context, {
    kind: "message",
    message,
    sides: { callerId: consultation.callerId, vetId: consultation.vetId },
  });
  return message;
}

export async function hasRoomForMessages(db: Db, ownerId: string | null): Promise<boolean> {
  const size = sql`${RECORD_OVERHEAD_BYTES}::int + coalesce(octet_length(${text}), 0)`;
  const [kept] = await db
    .select({ bytes: sql`coalesce(sum(${size}), 0)`.mapWith(Number) })
    .from(messages)
    .innerJoin(consultations, eq(consultations.id, consultationId))
    .where(sql`${consultations.ownerId} = ${ownerId}`);
  return kept!.bytes < MAX_MESSAGE_BYTES_PER_ACCOUNT;
}

export function sendText(context: Context, party: Party, to: string, body: MessageBody): Promise<Message> {
  return appendMessage(
    context,
    party,
    { consultationId: to, id: body.id },
    async ({ db, ownerId, isWaiting, sent }) => {
      if (isWaiting && sent.texts >= MAX_MESSAGES_WHILE_WAITING) {
        throw new Refusal("limit-reached", `Send at most ${MAX_MESSAGES_WHILE_WAITING} messages until a vet accepts.`);
      }
      if (sent.texts >= MAX_MESSAGES_PER_SIDE) {
        throw new Refusal("limit-reached", `Send at most ${MAX_MESSAGES_PER_SIDE} messages in one consultation.`);
      }
      if (party.role === "owner" && !(await hasRoomForMessages(db, ownerId))) {
        throw new Refusal("limit-reached", "This account has no room for more messages.");
      }
      return { text: body.text };
    },
  );
}

type Carried = Pick<Consultation, "id" | "messageCount">;

export const carriedCount = ({ messageCount }: Carried): number => Math.min(messageCount, MAX_CARRIED_MESSAGES);

/** Copies the latest messages of a finished consultation into a new one. */
export async function carryMessages(db: Db, from: Carried, toConsultation: string): Promise<void> {
  const skipped = from.messageCount - carriedCount(from);
  await db.execute(sql`
    insert into messages (consultation_id, id, position, sender, sent_at, text, photo_size, carried_from)
    select ${toConsultation}, id, position - ${skipped}, sender, sent_at, text, photo_size,
      coalesce(carried_from, consultation_id)
    from messages where consultation_id = ${from.id} and position > ${skipped} and position <= ${from.messageCount}`);
}
