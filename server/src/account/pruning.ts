import { HOUR_MS } from "@senior-pet-care/core";
import { eq, lte, notExists } from "drizzle-orm";
import type { Context } from "../context";
import { refreshTokens, signInCodes, signInCounters, signIns } from "../db/schema/accounts";
import { toInstant } from "../db/schema/columns";

export async function pruneExpired({ db, now }: Context): Promise<void> {
  for (const table of [signInCodes, signInCounters, refreshTokens]) {
    await db.delete(table).where(lte(table.expiresAt, toInstant(now())));
  }
  await db
    .delete(signIns)
    .where(notExists(db.select().from(refreshTokens).where(eq(refreshTokens.signInId, signIns.id))));
}

/** Expired rows are already ignored; this only frees their space. Gives the way to stop. */
export function startPruning(context: Context): () => void {
  const timer = setInterval(() => {
    pruneExpired(context).catch((error: unknown) => context.log.warn({ err: error }, "pruning failed"));
  }, HOUR_MS);
  return () => clearInterval(timer);
}
