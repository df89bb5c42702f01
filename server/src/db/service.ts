import { OperatorError } from "../operator-error";
import type { Db } from "./driver";
import { service } from "./schema/operator";

export async function readService(db: Db): Promise<typeof service.$inferSelect> {
  const [row] = await db.select().from(service);
  return row!;
}

/** A local server would add sample vets to a production database, and let anyone sign in to it as anyone. */
export async function claimDatabase(db: Db, { local }: { local: boolean }): Promise<void> {
  const { isProduction } = await readService(db);
  if (local && isProduction) {
    throw new OperatorError("This is a production database. Use its server's settings, with NODE_ENV=production.");
  }
  if (!local && !isProduction) await db.update(service).set({ isProduction: true });
}
