import { eq } from "drizzle-orm";
import type { Context } from "../context";
import { users } from "../db/schema/accounts";
import { addVet, type NewVet } from "./vets";

export const SAMPLE_REGION = "Local sample";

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
