import { isDeepStrictEqual } from "node:util";
import { type Consultation, type ConsultNote, DAY_MS, type EarlierNote, Refusal } from "@senior-pet-care/core";
import { and, desc, eq, isNotNull, ne, or } from "drizzle-orm";
import type { Context } from "../context";
import type { Db } from "../db/driver";
import { toInstant } from "../db/schema/columns";
import { consultations } from "../db/schema/consultations";
import { MAX_CORRECTIONS } from "./limits";
import { callerHasAccess, consultationView, findConsultations, involves, notFound, type Party } from "./consultations";
import { announce } from "./events";

const MOST_EARLIER_NOTES = 20;

type Row = typeof consultations.$inferSelect;

/** Changes what the assigned vet has advised, during the call or after it, and tells all who may read it. */
async function advise(
  context: Context,
  vet: Party,
  id: string,
  change: (row: Row) => Partial<Row> | null,
): Promise<Consultation> {
  const isThis = eq(consultations.id, id);
  const { consultation, hasCaller } = await context.db.transaction(async (db) => {
    const [row] = await db
      .select()
      .from(consultations)
      .where(and(isThis, involves(vet)))
      .for("update");
    if (!row) throw notFound();
    if (!row.ownerId) throw new Refusal("too-late", "The owner has deleted their account, so no note can be kept.");
    const changes = change(row);
    if (changes) await db.update(consultations).set(changes).where(isThis);
    return {
      consultation: (await findConsultations(db, isThis))[0]!,
      hasCaller: (await db.$count(consultations, and(isThis, callerHasAccess))) > 0,
    };
  });
  const { ownerId, callerId, vetId } = consultation;
  announce(context, { kind: "noted", consultation, toUserIds: [ownerId, vetId, hasCaller ? callerId : null] });
  return consultation;
}

/** A second note is a correction, and the first is kept with its date. Sending the same words again changes nothing. */
export function writeNote(context: Context, vet: Party, id: string, written: ConsultNote): Promise<Consultation> {
  const note = { ...written, followUp: written.followUp || null };
  return advise(context, vet, id, ({ vetNote, followUp, followUpOn, notedAt, noteVersions, requestedAt }) => {
    // The day of the call may be a day earlier where the vet is.
    if (note.followUpOn && note.followUpOn < toInstant(Date.parse(requestedAt) - DAY_MS).slice(0, 10)) {
      throw new Refusal("invalid", "Choose a follow-up date that is not before the call.", "followUpOn");
    }
    if (vetNote === null || notedAt === null) return { ...note, notedAt: toInstant(context.now()) };
    if (isDeepStrictEqual(note, { vetNote, followUp, followUpOn })) return null;
    if (noteVersions.length >= MAX_CORRECTIONS) {
      throw new Refusal("limit-reached", `A note can be corrected at most ${MAX_CORRECTIONS} times.`);
    }
    return {
      ...note,
      // Apps tell versions apart by their dates, which must rise whatever the clock does.
      notedAt: toInstant(Math.max(context.now(), Date.parse(notedAt) + 1)),
      noteVersions: [...noteVersions, { vetNote, followUp, followUpOn, notedAt }],
    };
  });
}

/** "Go to a clinic now". It works after the call too, which may have dropped just before the vet could say it. */
export function referToClinic(context: Context, vet: Party, id: string): Promise<Consultation> {
  return advise(context, vet, id, ({ referredAt }) => (referredAt ? null : { referredAt: toInstant(context.now()) }));
}

/** What vets advised in the pet's other consultations, newest first. No reason, message or photo is part of it. */
export function readEarlierNotes(db: Db, pet: { id: string; ownerId: string }, except: string): Promise<EarlierNote[]> {
  const { id, requestedAt, vetName, vetNote, followUp, followUpOn, referredAt } = consultationView;
  return db
    .select({ id, requestedAt, vetName, vetNote, followUp, followUpOn, referredAt })
    .from(consultations)
    .where(
      and(
        eq(consultations.ownerId, pet.ownerId),
        eq(consultations.petId, pet.id),
        ne(id, except),
        or(isNotNull(vetNote), isNotNull(referredAt)),
      ),
    )
    .orderBy(desc(requestedAt))
    .limit(MOST_EARLIER_NOTES);
}
