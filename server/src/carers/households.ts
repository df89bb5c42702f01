import type { AlertChoice, HouseholdDetails } from "@senior-pet-care/core";
import { desc, eq, inArray, sql } from "drizzle-orm";
import { refusalFor, type SignedInUser } from "../account/authenticate";
import { lockSignIn } from "../account/sign-ins";
import type { Context } from "../context";
import { signIns, users } from "../db/schema/accounts";
import { alertChoices, carers } from "../db/schema/carers";
import { accessTo, everyAccess, isStanding, peopleAround } from "../records/access";
import { announceHouseholds } from "../records/events";
import { MAX_PAST_CARERS_NAMED } from "./limits";
import { HOUSEHOLD_NAME } from "./names";

/** The person's own household first. */
export async function listHouseholds(context: Context, user: SignedInUser): Promise<HouseholdDetails[]> {
  const { db } = context;
  const ownerIds = (await everyAccess(context, user)).map(({ ownerId }) => ownerId);
  const { id, ownerId, until, endsAt } = carers;
  const [owners, accepted, phones] = await Promise.all([
    db.select({ id: users.id, name: HOUSEHOLD_NAME }).from(users).where(inArray(users.id, ownerIds)),
    // Someone who has cared more than once is listed by their latest invitation.
    db
      .selectDistinctOn([ownerId, users.id], {
        ownerId,
        invitation: { id, until, endsAt },
        person: { id: users.id, name: HOUSEHOLD_NAME },
        acceptedAt: carers.acceptedAt,
        isCurrent: sql<boolean>`${isStanding(context.now())}`,
      })
      .from(carers)
      .innerJoin(users, eq(users.id, carers.carerId))
      .where(inArray(ownerId, ownerIds))
      .orderBy(ownerId, users.id, desc(carers.endedAt)),
    // A person can sign in any number of times, so those of their phones that alert alike are listed as one.
    db
      .selectDistinct({
        household: alertChoices.household,
        userId: signIns.userId,
        alerts: alertChoices.alerts,
        isThis: sql<boolean>`${eq(signIns.id, user.signInId)}`,
      })
      .from(alertChoices)
      .innerJoin(signIns, eq(signIns.id, alertChoices.signInId))
      .where(inArray(alertChoices.household, ownerIds))
      .orderBy(signIns.userId, alertChoices.alerts),
  ]);

  return ownerIds.flatMap((household): HouseholdDetails[] => {
    const owner = owners.find((each) => each.id === household);
    const its = accepted.filter((each) => each.ownerId === household);
    const current = its.filter(({ isCurrent }) => isCurrent);
    const invitation = current.find(({ person }) => person.id === user.id)?.invitation ?? null;
    // It has ended between the queries.
    if (!owner || (household !== user.id && !invitation)) return [];
    const past = its
      .filter(({ isCurrent }) => !isCurrent)
      .sort((a, b) => b.acceptedAt!.localeCompare(a.acceptedAt!))
      .slice(0, MAX_PAST_CARERS_NAMED);
    const people: HouseholdDetails["people"] = [
      { ...owner, role: "owner", until: null },
      ...current.map((each) => ({ ...each.person, role: "carer" as const, until: each.invitation.until })),
      ...past.map((each) => ({ ...each.person, role: "past-carer" as const, until: null })),
    ];
    const hasAccess = (userId: string): boolean => userId === household || current.some((c) => c.person.id === userId);
    const itsPhones = phones
      .filter((phone) => phone.household === household && hasAccess(phone.userId))
      .map(({ userId, alerts, isThis }) => ({ userId, alerts, isThis }));
    return [{ ownerId: household, invitation, people, phones: itsPhones }];
  });
}

/** The choice is the phone's, and works without the server. This only lets the others know of it. */
export async function reportAlerts(
  context: Context,
  user: SignedInUser,
  household: string,
  alerts: AlertChoice,
): Promise<void> {
  const { id: userId, signInId } = user;
  await accessTo(context, user, household);
  await context.db.transaction(async (db) => {
    if (!(await lockSignIn(db, { userId, signInId }))) throw await refusalFor({ ...context, db }, userId);
    await db
      .insert(alertChoices)
      .values({ signInId, household, alerts })
      .onConflictDoUpdate({ target: [alertChoices.household, alertChoices.signInId], set: { alerts } });
  });
  announceHouseholds(context, await peopleAround(context.db, userId));
}
