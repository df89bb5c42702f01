import { eq } from "drizzle-orm";
import type { Context } from "../context";
import { users, vetProfiles } from "../db/schema/accounts";
import { eraseAccount } from "./erasure";
import { addVet, type NewVet } from "./vets";

const SAMPLE_REGION = "Local sample";

export const SAMPLE_VETS: NewVet[] = [
  { email: "vet@example.com", displayName: "Dr Sample", licenceNumber: "0001", licenceRegion: SAMPLE_REGION },
  { email: "vet2@example.com", displayName: "Dr Example", licenceNumber: "0002", licenceRegion: SAMPLE_REGION },
];

/** A sample vet who was renamed or withdrawn stays so. */
export async function addSampleVets(context: Context): Promise<void> {
  for (const vet of SAMPLE_VETS) {
    if ((await context.db.$count(users, eq(users.email, vet.email))) === 0) await addVet(context, vet);
  }
}

/** For a database that a local server used before it went into production. */
export async function eraseSampleVets(context: Context): Promise<void> {
  const samples = await context.db.select().from(vetProfiles).where(eq(vetProfiles.licenceRegion, SAMPLE_REGION));
  for (const { userId } of samples) await eraseAccount(context, userId);
}
