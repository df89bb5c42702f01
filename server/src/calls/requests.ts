import { randomUUID } from "node:crypto";
import {
  type Answer,
  type Consultation,
  type ConsultNote,
  type ConsultRequest,
  type Exit,
  isLive,
  JOIN_DEADLINE_MS,
  Refusal,
  REQUEST_EXPIRY_MS,
} from "@senior-pet-care/core";
import { and, eq, gt, sql } from "drizzle-orm";
import type { Context } from "../context";
import { sqlStateOf } from "../db/errors";
import { vetProfiles } from "../db/schema/accounts";
import { toInstant } from "../db/schema/columns";
import { consultations } from "../db/schema/consultations";
import { pets } from "../db/schema/records";
import {
  consultationView,
  findConsultations,
  getConsultation,
  involves,
  notFound,
  openConsultationOf,
  type Party,
  takesNote,
} from "./consultations";
import { announce } from "./events";
import { isOnline } from "./lobby";
import { moveAndAnnounce, transitionSql } from "./moves";
import { openingSignals } from "./offers";

const UNIQUE_VIOLATION = "23505";

const alreadyOpen = (): Refusal => new Refusal("already-open", "You already have a consultation open.");

/** Repeating it with the same id gives the same consultation. */
export async function requestConsultation(
  context: Context,
  owner: Party,
  request: ConsultRequest,
): Promise<Consultation> {
  const { db } = context;
  const id = request.id ?? randomUUID();
  const nowMs = context.now();
  const [pet] = await db
    .select({ hasVet: sql<boolean>`exists (select from ${vetProfiles} where ${isOnline(nowMs)})` })
    .from(pets)
    .where(and(eq(pets.id, request.petId), eq(pets.ownerId, owner.id)));

  if (pet?.hasVet) {
    const times = { requestedAt: toInstant(nowMs), deadlineAt: toInstant(nowMs + REQUEST_EXPIRY_MS) };
    const [created] = await db
      .insert(consultations)
      .values({ ...request, id, ...times, ownerId: owner.id, status: "requested", roomName: `room-${id}` })
      .onConflictDoNothing()
      .returning(consultationView);
    if (created) announce(context, { kind: "moved", consultation: created });
    if (created) return created;
  }

  const [earlier] = await findConsultations(db, eq(consultations.id, id));
  if (earlier?.ownerId === owner.id) return earlier;
  if (earlier) throw notFound();
  if (!pet) throw new Refusal("not-found", "That pet is not on the server yet, or was deleted.", "petId");
  if (pet.hasVet || (await openConsultationOf(db, owner))) throw alreadyOpen();
  throw new Refusal("no-vets", "No vets available right now");
}

function whyNotAccepted({ status, acceptedAt }: Consultation): Refusal {
  if (acceptedAt !== null) return new Refusal("already-taken", "Already taken");
  if (status === "cancelled") return new Refusal("already-cancelled", "The owner cancelled this request.");
  if (status === "failed") return new Refusal("too-late", "This request is no longer open.");
  return new Refusal("already-expired", "This request has expired.");
}

/** One vet wins. The same vet's repeat gives the same consultation. */
export async function acceptConsultation(
  context: Context,
  vet: Party,
  id: string,
  answer?: Answer,
): Promise<Consultation> {
  const nowMs = context.now();
  const { allowed, changes } = transitionSql("accept", nowMs);
  const [won] = await context.db
    .update(consultations)
    .set({ ...changes, vetId: vet.id, deadlineAt: toInstant(nowMs + JOIN_DEADLINE_MS) })
    .where(and(allowed, eq(consultations.id, id), gt(consultations.deadlineAt, toInstant(nowMs))))
    .returning({ ...consultationView, parked: consultations.parkedOffer })
    .catch((error: unknown) => {
      throw sqlStateOf(error) === UNIQUE_VIOLATION ? new Refusal("vet-busy", "Finish your current call first.") : error;
    });

  if (won) {
    const { parked, ...consultation } = won;
    announce(context, { kind: "moved", consultation, signals: openingSignals(parked, answer) });
    return consultation;
  }
  const [current] = await findConsultations(context.db, eq(consultations.id, id));
  if (!current) throw notFound();
  if (current.vetId !== vet.id) throw whyNotAccepted(current);
  if (!isLive(current.status)) throw new Refusal("too-late", "This call is over.");
  return current;
}

export async function exitConsultation(
  context: Context,
  party: Party,
  id: string,
  exit: Exit,
  at?: string,
): Promise<Consultation> {
  const [moved] = await moveAndAnnounce(context, exit, and(eq(consultations.id, id), involves(party)), at);
  if (moved) return moved;
  const { status } = await getConsultation(context.db, party, id);
  throw new Refusal("too-late", `This consultation is ${status}, so you cannot ${exit} it.`);
}

export async function writeNote(context: Context, vet: Party, id: string, note: ConsultNote): Promise<Consultation> {
  const [noted] = await context.db
    .update(consultations)
    .set({ vetNote: note.vetNote, followUp: note.followUp || null, notedAt: toInstant(context.now()) })
    .where(and(eq(consultations.id, id), involves(vet), takesNote))
    .returning(consultationView);
  if (!noted) {
    await getConsultation(context.db, vet, id);
    throw new Refusal("too-late", "The owner has deleted their account, so no note can be kept.");
  }
  announce(context, { kind: "noted", consultation: noted });
  return noted;
}
