import { eq } from "drizzle-orm";
import { SAMPLE_REGION } from "../account/sample-vets";
import type { Context } from "../context";
import { vetProfiles } from "../db/schema/accounts";
import { eraseAccount } from "./erase-account";

/** For a database that a local server used before it went into production. */
export async function eraseSampleVets(context: Context): Promise<void> {
  const samples = await context.db.select().from(vetProfiles).where(eq(vetProfiles.licenceRegion, SAMPLE_REGION));
  for (const { userId } of samples) await eraseAccount(context, userId);
}
