import type { User } from "@senior-pet-care/core";
import { and, eq, inArray, isNull, or, sql, type SQL } from "drizzle-orm";
import type { Context } from "../context";
import type { Db } from "../db/driver";
import { users } from "../db/schema/accounts";
import { carers } from "../db/schema/carers";
import { toInstant } from "../db/schema/columns";
import { readOwnerId } from "./reads";
import { notFound } from "./refusals";

type Dependencies = Pick<Context, "db" | "now">;
type Person = Pick<User, "id" | "role">;

/** A person's access to one owner's records. */
export interface Access {
  ownerId: string;
  user: Person;
  /** Null for the owner. For a while after a restore, a carer may relay the edits of others, which the server lost. */
  carer: { mayRelay: boolean } | null;
}

/** Matches the invitations, accepted or not, that nobody has ended and whose last day is not over. */
export function isStanding(nowMs: number): SQL {
  return sql`${carers.endedAt} is null and coalesce(${carers.endsAt} > ${toInstant(nowMs)}, true)`;
}

function isCareBy(user: Person, nowMs: number, ownerId?: string): SQL | undefined {
  return and(eq(carers.carerId, user.id), isStanding(nowMs), ownerId ? eq(carers.ownerId, ownerId) : undefined);
}

function selectCare({ db, now }: Dependencies, user: Person, ownerId?: string): Promise<Omit<Access, "user">[]> {
  const mayRelay = sql<boolean>`coalesce(${carers.relaysUntil} > ${toInstant(now())}, false)`;
  return db
    .select({ ownerId: carers.ownerId, carer: { mayRelay } })
    .from(carers)
    .where(isCareBy(user, now(), ownerId))
    .orderBy(carers.acceptedAt);
}

/** The one check of whose records a person may read and change. Without `ownerId`, their own, which takes no query. */
export async function findAccess(context: Dependencies, user: Person, ownerId = user.id): Promise<Access | null> {
  if (ownerId === user.id) return { ownerId, user, carer: null };
  const [care] = await selectCare(context, user, ownerId);
  return care ? { ...care, user } : null;
}

export async function accessTo(context: Dependencies, user: Person, ownerId?: string): Promise<Access> {
  const access = await findAccess(context, user, ownerId);
  if (!access) throw notFound();
  return access;
}

/** To the household that holds a pet. One that the server lacks would be the person's own. */
export async function accessToPet(context: Dependencies, user: Person, petId: string): Promise<Access> {
  return accessTo(context, user, (await readOwnerId(context.db, "pets", petId)) ?? undefined);
}

/** As `accessTo`, in a transaction. A removal waits for its end, so nothing of a carer's commits after one. */
export async function holdAccess({ db, now }: Dependencies, { user, ownerId }: Access): Promise<Access> {
  if (ownerId !== user.id) {
    // The users are locked first, as erasing an account does, so the two wait for each other and never deadlock.
    await db
      .select({ id: users.id })
      .from(users)
      .where(inArray(users.id, [ownerId, user.id]))
      .for("key share");
    await db
      .select({ id: carers.id })
      .from(carers)
      .where(isCareBy(user, now(), ownerId))
      .for("share");
  }
  return accessTo({ db, now }, user, ownerId);
}

/** The person's own household, and then each that they care for. */
export async function everyAccess(context: Dependencies, user: Person): Promise<Access[]> {
  const shared = await selectCare(context, user);
  return [await accessTo(context, user), ...shared.map((care) => ({ ...care, user }))];
}

/** The person, and all who share a household with them. */
export async function peopleAround(db: Db, userId: string): Promise<string[]> {
  const caredFor = db
    .select({ ownerId: carers.ownerId })
    .from(carers)
    .where(and(eq(carers.carerId, userId), isNull(carers.endedAt)));
  const pairs = await db
    .select({ ownerId: carers.ownerId, carerId: carers.carerId })
    .from(carers)
    .where(and(isNull(carers.endedAt), or(eq(carers.ownerId, userId), inArray(carers.ownerId, caredFor))));
  return [...new Set([userId, ...pairs.flatMap(({ ownerId, carerId }) => (carerId ? [ownerId, carerId] : []))])];
}
