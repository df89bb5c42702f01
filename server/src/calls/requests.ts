import { randomUUID } from "node:crypto";
import {
  type Consultation,
  type ConsultRequest,
  type Exit,
  isLive,
  JOIN_DEADLINE_MS,
  OPEN_STATUSES,
  Refusal,
} from "@senior-pet-care/core";
import { and, eq, gt, sql } from "drizzle-orm";
import type { Context } from "../context";
import { sqlStateOf } from "../db/errors";
import { vetProfiles } from "../db/schema/accounts";
import { toInstant } from "../db/schema/columns";
import { consultations } from "../db/schema/consultations";
import { pets } from "../db/schema/records";
import { findAccess } from "../records/access";
import {
  consultationView,
  findConsultations,
  getConsultation,
  hasStatus,
  involves,
  notFound,
  openConsultationOf,
  type Party,
} from "./consultations";
import { enqueue } from "./enqueue";
import { announce } from "./events";
import { isOnline } from "./lobby";
import { moveAndAnnounce, transitionSql } from "./moves";

const UNIQUE_VIOLATION = "23505";

/** Repeating it with the same id gives the same consultation. `source` is the network address that it came from. */
export async function requestConsultation(
  context: Context,
  caller: Party,
  request: ConsultRequest,
  source: string = caller.id,
): Promise<Consultation> {
  const { db } = context;
  const id = request.id ?? randomUUID();
  const [found] = await db
    .select({
      ownerId: pets.ownerId,
      name: pets.name,
      hasVet: sql<boolean>`exists (select from ${vetProfiles} where ${isOnline(context.now())})`,
    })
    .from(pets)
    .where(eq(pets.id, request.petId));
  const access = found && (await findAccess(context, caller, found.ownerId));
  const pet = access && { ...found, access };

  const created = pet?.hasVet && (await enqueue(context, pet.access, { ...request, id, petName: pet.name }, source));
  if (created) {
    announce(context, { kind: "moved", consultation: created });
    return created;
  }

  const [earlier] = await findConsultations(db, eq(consultations.id, id));
  if (earlier) return getConsultation(db, caller, id);
  if (!pet) throw new Refusal("not-found", "That pet is not on the server yet, or was deleted.", "petId");
  const [ofPet] = await findConsultations(db, eq(consultations.petId, request.petId), hasStatus(OPEN_STATUSES));
  if (ofPet && ofPet.callerId !== caller.id) {
    throw new Refusal("already-open", `${ofPet.callerName} is already calling a vet about ${pet.name}.`, "petId");
  }
  if (pet.hasVet || (await openConsultationOf(db, caller))) {
    throw new Refusal("already-open", "You already have a consultation open.");
  }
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
  standbyId?: string,
): Promise<Consultation> {
  const nowMs = context.now();
  const { allowed, changes } = transitionSql("accept", nowMs);
  const [won] = await context.db
    .update(consultations)
    .set({
      ...changes,
      vetId: vet.id,
      deadlineAt: toInstant(nowMs + JOIN_DEADLINE_MS),
      // Copied, so that the licence behind the advice outlives the vet's account.
      vetLicenceNumber: sql`(select licence_number from vet_profiles where user_id = ${vet.id})`,
      vetLicenceRegion: sql`(select licence_region from vet_profiles where user_id = ${vet.id})`,
    })
    .where(and(allowed, eq(consultations.id, id), gt(consultations.deadlineAt, toInstant(nowMs))))
    .returning(consultationView)
    .catch((error: unknown) => {
      throw sqlStateOf(error) === UNIQUE_VIOLATION ? new Refusal("vet-busy", "Finish your current call first.") : error;
    });

  if (won) {
    announce(context, { kind: "moved", consultation: won, standbyId });
    return won;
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
  const { status, callerId } = await getConsultation(context.db, party, id);
  if (party.role === "owner" && callerId !== party.id) throw new Refusal("forbidden", "This is someone else's call.");
  throw new Refusal("too-late", `This consultation is ${status}, so you cannot ${exit} it.`);
}

/** Ends the call with a reason that the owner reads. The same vet's repeat gives the same consultation. */
export async function handBack(context: Context, vet: Party, id: string, reason: string): Promise<Consultation> {
  const { allowed, changes } = transitionSql("handBack", context.now());
  const [moved] = await context.db
    .update(consultations)
    .set({ ...changes, handBackReason: reason })
    .where(and(allowed, eq(consultations.id, id), involves(vet)))
    .returning(consultationView);
  if (moved) announce(context, { kind: "moved", consultation: moved });
  const current = moved ?? (await getConsultation(context.db, vet, id));
  if (current.endReason !== "handed-back") throw new Refusal("too-late", "This call is over.");
  return current;
}
