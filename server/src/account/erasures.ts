import { createHash } from "node:crypto";
import { inArray } from "drizzle-orm";
import type { Db } from "../db/driver";
import { erasedAccounts } from "../db/schema/accounts";
import { keyedHash } from "./secret";

/** An id is random, so its hash needs no key, and an erasure outlives a change of TOKEN_SECRET. */
function idHashOf(userId: string): string {
  return createHash("sha256").update(userId).digest("base64url");
}

export async function recordErasure({ db }: { db: Db }, userId: string): Promise<void> {
  await db
    .insert(erasedAccounts)
    .values({ idHash: idHashOf(userId) })
    .onConflictDoNothing();
}

/** False for an account that the server merely lacks, as after a restore. */
export async function wasErased({ db, secret }: { db: Db; secret: Uint8Array }, userId: string): Promise<boolean> {
  // Release 0.1.0 stored keyed hashes.
  const hashes = [idHashOf(userId), keyedHash(secret, "erased", userId)];
  return (await db.$count(erasedAccounts, inArray(erasedAccounts.idHash, hashes))) > 0;
}
