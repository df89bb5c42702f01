import { and, eq, gt, type SQL, sql } from "drizzle-orm";
import type { Context } from "../context";
import { users, vetProfiles } from "../db/schema/accounts";
import { toInstant } from "../db/schema/columns";
import { consultations } from "../db/schema/consultations";
import { auditEvents } from "../db/schema/operator";

const PAGE_SIZE = 1000;

type Dependencies = Pick<Context, "db" | "now">;

/** Changes to vets are not here: the database's triggers record those. */
type Action = "pet-read" | "blocked" | "unblocked" | "signed-out" | "exported" | "erased";

export interface AuditEntry {
  at: string;
  action: string;
  /** Null once the account is erased. */
  email: string | null;
  licence: string | null;
  consultationId: string | null;
  petId: string | null;
}

/** A vet's reads of a pet are recorded once for each consultation, before anything is given out. */
export async function audit(
  { db, now }: Dependencies,
  action: Action,
  userId: string,
  consultationId?: string,
): Promise<void> {
  const licence = sql`(select ${vetProfiles.licenceRegion} || ' ' || ${vetProfiles.licenceNumber}
    from ${vetProfiles} where ${vetProfiles.userId} = ${userId})`;
  await db
    .insert(auditEvents)
    .values({ at: toInstant(now()), action, userId, licence, consultationId })
    .onConflictDoNothing();
}

/** Oldest first. With a user: what they did, what was done to them, and who read their pets. */
export async function* readAuditTrail({ db }: Pick<Context, "db">, userId?: string): AsyncGenerator<AuditEntry> {
  const { id, at, action, licence, consultationId } = auditEvents;
  const concerns: SQL | undefined = userId
    ? sql`${userId} in (${auditEvents.userId}, ${consultations.ownerId})`
    : undefined;
  for (let after = 0; ;) {
    const page = await db
      .select({ id, at, action, email: users.email, licence, consultationId, petId: consultations.petId })
      .from(auditEvents)
      .leftJoin(users, eq(users.id, auditEvents.userId))
      .leftJoin(consultations, eq(consultations.id, consultationId))
      .where(and(gt(id, after), concerns))
      .orderBy(id)
      .limit(PAGE_SIZE);
    for (const { id: position, ...entry } of page) {
      after = position;
      yield entry;
    }
    if (page.length < PAGE_SIZE) return;
  }
}
