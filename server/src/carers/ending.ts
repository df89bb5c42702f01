import { and, eq, inArray, isNull, lte, or, sql, type SQL } from "drizzle-orm";
import { announceMoves } from "../calls/events";
import { closeOpen } from "../calls/moves";
import type { Context } from "../context";
import type { Db } from "../db/driver";
import { signIns, users } from "../db/schema/accounts";
import { alertChoices, carers } from "../db/schema/carers";
import { toInstant } from "../db/schema/columns";
import { consultations } from "../db/schema/consultations";
import { announceHouseholds } from "../records/events";
import { RELAY_AFTER_RESTORE_MS } from "./limits";

type Invited = Pick<typeof carers.$inferSelect, "ownerId" | "email">;

/** The owners of these invitations, whoever has one of their addresses, and the owners' other carers. */
async function peopleConcerned(db: Db, invitations: Invited[]): Promise<string[]> {
  const ownerIds = invitations.map(({ ownerId }) => ownerId);
  const addresses = invitations.flatMap(({ email }) => email ?? []);
  const others = await db
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.email, addresses))
    .union(
      db
        .select({ id: sql<string>`${carers.carerId}` })
        .from(carers)
        .where(and(inArray(carers.ownerId, ownerIds), isNull(carers.endedAt), sql`${carers.carerId} is not null`)),
    );
  return [...new Set([...ownerIds, ...others.map(({ id }) => id)])];
}

export async function tellOfInvitations(context: Context, invitations: Invited[]): Promise<void> {
  announceHouseholds(context, await peopleConcerned(context.db, invitations));
}

/**
 * Ends the invitations that match, and any consultation that their carers have open about those pets. It runs inside
 * the caller's transaction, and returns what to call once that has committed.
 */
async function endCareIn(context: Context, db: Db, which: SQL | undefined): Promise<() => void> {
  const ending = await db
    .select()
    .from(carers)
    .where(and(isNull(carers.endedAt), which))
    .orderBy(carers.id)
    .for("no key update");
  if (ending.length === 0) return () => undefined;
  const people = await peopleConcerned(db, ending);
  const closed: Awaited<ReturnType<typeof closeOpen>> = [];
  for (const { id, ownerId, carerId } of ending) {
    await db
      .update(carers)
      .set({ endedAt: toInstant(context.now()), email: null })
      .where(eq(carers.id, id));
    if (!carerId) continue;
    const phones = db.select({ id: signIns.id }).from(signIns).where(eq(signIns.userId, carerId));
    await db
      .delete(alertChoices)
      .where(and(eq(alertChoices.household, ownerId), inArray(alertChoices.signInId, phones)));
    const isTheirCall = and(eq(consultations.ownerId, ownerId), eq(consultations.callerId, carerId));
    closed.push(...(await closeOpen({ ...context, db }, isTheirCall)));
  }
  return () => {
    announceMoves(context, closed);
    announceHouseholds(context, people);
  };
}

export async function endCare(context: Context, which: SQL | undefined): Promise<void> {
  const announce = await context.db.transaction((db) => endCareIn(context, db, which));
  announce();
}

/** As `endCareIn`, for every invitation from or to someone whose account is being erased. */
export async function eraseCare(context: Context, db: Db, user: { id: string; email: string }): Promise<() => void> {
  const announce = await endCareIn(context, db, or(eq(carers.ownerId, user.id), eq(carers.email, user.email)));
  await db.delete(alertChoices).where(eq(alertChoices.household, user.id));
  // Households that they left long ago still show their name.
  const knewThem = await peopleConcerned(db, await db.select().from(carers).where(eq(carers.carerId, user.id)));
  return () => {
    announce();
    announceHouseholds(context, knewThem);
  };
}

/** Records close to a carer by the clock alone. This ends the rest: their call, and their place in the household. */
export async function endLapsedCare(context: Context): Promise<void> {
  const hasLapsed = and(isNull(carers.endedAt), lte(carers.endsAt, toInstant(context.now())));
  if ((await context.db.$count(carers, hasLapsed)) > 0) await endCare(context, hasLapsed);
}

/** After a restore, a carer's phone may hold the only copy of someone else's edit. */
export async function letCarersRelay({ db, now }: Context): Promise<void> {
  await db
    .update(carers)
    .set({ relaysUntil: toInstant(now() + RELAY_AFTER_RESTORE_MS) })
    .where(isNull(carers.endedAt));
}
