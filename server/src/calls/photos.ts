import { isLive, MAX_PHOTOS_WITH_REQUEST, type Message, Refusal } from "@senior-pet-care/core";
import { and, eq, inArray, isNull, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Context } from "../context";
import type { Db } from "../db/driver";
import { consultations } from "../db/schema/consultations";
import { messages } from "../db/schema/messages";
import { MAX_PHOTO_BYTES_PER_ACCOUNT, MAX_PHOTOS_PER_CONSULTATION } from "./limits";
import { cleanPhoto } from "./clean-photo";
import { getConsultation, isReadableBy, type Party } from "./consultations";
import { appendMessage, type Thread } from "./messages";

type PhotoKey = Pick<Message, "consultationId" | "id">;

const noSuchPhoto = (): Refusal => new Refusal("not-found", "This photo is no longer available.");

async function requireRoom({ db, ownerId, isWaiting, sent }: Thread, bytes: number): Promise<void> {
  if (isWaiting && sent.photos >= MAX_PHOTOS_WITH_REQUEST) {
    throw new Refusal("limit-reached", `Send at most ${MAX_PHOTOS_WITH_REQUEST} photos until a vet accepts.`);
  }
  if (sent.photos >= MAX_PHOTOS_PER_CONSULTATION) {
    throw new Refusal("limit-reached", `Send at most ${MAX_PHOTOS_PER_CONSULTATION} photos in one consultation.`);
  }
  const [kept] = await db
    .select({ bytes: sql`coalesce(sum(octet_length(${messages.jpeg})), 0)`.mapWith(Number) })
    .from(messages)
    .innerJoin(consultations, eq(consultations.id, messages.consultationId))
    .where(sql`${consultations.ownerId} = ${ownerId}`);
  if (kept!.bytes + bytes > MAX_PHOTO_BYTES_PER_ACCOUNT) {
    throw new Refusal("limit-reached", "There is no room for more photos. Delete some old ones in History.");
  }
}

export async function sendPhoto(context: Context, owner: Party, key: PhotoKey, upload: unknown): Promise<Message> {
  // Decoding is costly, so a stranger is refused before it.
  await getConsultation(context.db, owner, key.consultationId);
  const { jpeg, ...photo } = await cleanPhoto(upload, owner.id);
  return appendMessage(context, owner, key, async (thread) => {
    await requireRoom(thread, jpeg.length);
    return { photo, jpeg };
  });
}

/** Like the pet's record, photos close to the vet when the call ends. */
export async function readPhoto(db: Db, party: Party, key: PhotoKey): Promise<Buffer> {
  const { status } = await getConsultation(db, party, key.consultationId);
  if (party.role === "vet" && !isLive(status)) throw noSuchPhoto();
  const original = alias(messages, "original");
  const firstSentIn = sql`coalesce(${messages.carriedFrom}, ${messages.consultationId})`;
  const [found] = await db
    .select({ jpeg: original.jpeg })
    .from(messages)
    .innerJoin(original, and(eq(original.consultationId, firstSentIn), eq(original.id, messages.id)))
    .where(and(eq(messages.consultationId, key.consultationId), eq(messages.id, key.id)));
  if (!found?.jpeg) throw noSuchPhoto();
  return found.jpeg;
}

/** It also goes from each consultation that it was carried into. The message stays, to show that there was one. */
export async function deletePhoto(db: Db, owner: Party, key: PhotoKey): Promise<void> {
  await getConsultation(db, owner, key.consultationId);
  const theirs = db.select({ id: consultations.id }).from(consultations).where(isReadableBy(owner));
  const emptied = await db
    .update(messages)
    .set({ photo: null, jpeg: null })
    .where(and(inArray(messages.consultationId, theirs), eq(messages.id, key.id), isNull(messages.text)))
    .returning({ id: messages.id });
  if (emptied.length === 0) throw noSuchPhoto();
}
