import { emailField, requiredText } from "@senior-pet-care/core";
import { eq, inArray, type SQL } from "drizzle-orm";
import { z } from "zod";
import type { Context } from "../context";
import { users, vetProfiles } from "../db/schema/accounts";
import { toInstant } from "../db/schema/columns";
import { OperatorError } from "../operator-error";
import { ACCOUNT_CHANGED, type AccountChange } from "./authenticate";

export const newVetSchema = z.object({
  email: emailField,
  displayName: requiredText(60, "Enter the name that owners see"),
  licenceNumber: requiredText(60, "Enter the licence number"),
  licenceRegion: requiredText(60, "Enter the region that issued the licence"),
});

export type NewVet = z.output<typeof newVetSchema>;
export type VetListing = NewVet & { verified: boolean };

type Dependencies = Pick<Context, "db" | "bus" | "now">;

/** Adds a verified vet, or updates and reinstates the vet who has this address. Gives their id. */
export async function addVet(
  { db, bus, now }: Dependencies,
  { email, displayName, ...licence }: NewVet,
): Promise<string> {
  const userId = await db.transaction(async (transaction) => {
    const [user] = await transaction
      .insert(users)
      .values({ email, displayName, role: "vet", createdAt: toInstant(now()) })
      .onConflictDoUpdate({ target: users.email, set: { displayName }, setWhere: eq(users.role, "vet") })
      .returning({ id: users.id });
    if (!user) {
      throw new OperatorError(`${email} is a pet owner's account. Use another address, or have them delete it first.`);
    }
    const profile = { ...licence, verified: true };
    await transaction
      .insert(vetProfiles)
      .values({ userId: user.id, ...profile })
      .onConflictDoUpdate({ target: vetProfiles.userId, set: profile });
    return user.id;
  });
  await bus.publish(ACCOUNT_CHANGED, { userId, change: "verified" } satisfies AccountChange);
  return userId;
}

export function listVets({ db }: Pick<Context, "db">): Promise<VetListing[]> {
  const { licenceNumber, licenceRegion, verified } = vetProfiles;
  return db
    .select({ email: users.email, displayName: users.displayName, licenceNumber, licenceRegion, verified })
    .from(vetProfiles)
    .innerJoin(users, eq(users.id, vetProfiles.userId))
    .orderBy(users.email);
}

/** The accounts and their notes stay, but they can no longer see the queue or take a call. Gives how many matched. */
export async function withdrawVets({ db, bus }: Dependencies, which: SQL): Promise<number> {
  const vets = await db
    .update(vetProfiles)
    .set({ verified: false, available: false })
    .where(which)
    .returning({ userId: vetProfiles.userId });
  await Promise.all(
    vets.map(({ userId }) => bus.publish(ACCOUNT_CHANGED, { userId, change: "withdrawn" } satisfies AccountChange)),
  );
  return vets.length;
}

export async function withdrawVet(context: Dependencies, email: string): Promise<void> {
  const withAddress = context.db.select({ id: users.id }).from(users).where(eq(users.email, email));
  const count = await withdrawVets(context, inArray(vetProfiles.userId, withAddress));
  if (count === 0) throw new OperatorError(`No vet has the address ${email}.`);
}
