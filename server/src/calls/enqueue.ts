import { type Consultation, type ConsultRequest, Refusal, REQUEST_EXPIRY_MS } from "@senior-pet-care/core";
import { and, desc, eq, gt, isNotNull, sql } from "drizzle-orm";
import { TooFast } from "../account/quotas";
import { keyedHash } from "../account/secret";
import type { Context } from "../context";
import type { Db } from "../db/driver";
import { toInstant } from "../db/schema/columns";
import { consultations } from "../db/schema/consultations";
import { holdAccess, type Access } from "../records/access";
import { consultationView, findConsultations, involves, type Party } from "./consultations";
import { CANCELLED_WINDOW_MS, HAND_BACK_PRIORITY_MS, MAX_CANCELLED_REQUESTS } from "./limits";
import { carriedCount, carryMessages, hasRoomForMessages } from "./messages";
import { nextTurn } from "./queue";

async function requireFewCancelled(db: Db, caller: Party, nowMs: number): Promise<void> {
  const { status, requestedAt } = consultations;
  const [oldestCounted] = await db
    .select({ requestedAt })
    .from(consultations)
    .where(and(involves(caller), eq(status, "cancelled"), gt(requestedAt, toInstant(nowMs - CANCELLED_WINDOW_MS))))
    .orderBy(desc(requestedAt))
    .offset(MAX_CANCELLED_REQUESTS - 1)
    .limit(1);
  if (oldestCounted) throw new TooFast(Date.parse(oldestCounted.requestedAt) + CANCELLED_WINDOW_MS - nowMs);
}

async function carriedConsultation(db: Db, caller: Party, petId: string, id: string): Promise<Consultation> {
  const [found] = await findConsultations(
    db,
    involves(caller),
    eq(consultations.id, id),
    eq(consultations.petId, petId),
  );
  if (found) return found;
  throw new Refusal("not-found", "This pet has no such consultation to carry messages from.", "carryOverFrom");
}

/** Adds a request in its turn. Gives nothing if the id is taken, or the caller or the pet has one open. */
export async function enqueue(
  { db, now, secret }: Context,
  access: Access,
  { carryOverFrom, ...request }: ConsultRequest & { id: string; petName: string },
  source: string,
): Promise<Consultation | undefined> {
  const { ownerId, user: caller } = access;
  const nowMs = now();
  await requireFewCancelled(db, caller, nowMs);
  // A full account carries nothing, but is never kept from a vet.
  const mayCarry = carryOverFrom && (await hasRoomForMessages(db, ownerId));
  const carried = mayCarry ? await carriedConsultation(db, caller, request.petId, carryOverFrom) : null;
  const handedBack = and(
    involves(caller),
    eq(consultations.petId, request.petId),
    isNotNull(consultations.handBackReason),
    gt(consultations.endedAt, toInstant(nowMs - HAND_BACK_PRIORITY_MS)),
  );
  const sourceHash = keyedHash(secret, "request-source", source);

  return db.transaction(async (transaction) => {
    await holdAccess({ db: transaction, now }, access);
    const [created] = await transaction
      .insert(consultations)
      .values({
        ...request,
        ownerId,
        callerId: caller.id,
        status: "requested",
        roomName: `room-${request.id}`,
        requestedAt: toInstant(nowMs),
        deadlineAt: toInstant(nowMs + REQUEST_EXPIRY_MS),
        afterHandBack: sql`exists (select from ${consultations} where ${handedBack})`,
        sourceHash,
        turn: await nextTurn(transaction, sourceHash, Boolean(request.urgentSigns?.length)),
        messageCount: carried ? carriedCount(carried) : 0,
      })
      .onConflictDoNothing()
      .returning(consultationView);
    if (created && carried) await carryMessages(transaction, carried, created.id);
    return created;
  });
}
