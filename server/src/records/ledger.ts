import { eq, sql } from "drizzle-orm";
import { refusalFor } from "../account/authenticate";
import type { Context } from "../context";
import type { Db } from "../db/driver";
import { users } from "../db/schema/accounts";
import { ledgers } from "../db/schema/records";

/** One owner's records, held by one transaction. */
export interface Ledger {
  tx: Db;
  ownerId: string;
  nowMs: number;
  /** The last version given out. */
  version: number;
  rowCount: number;
}

/**
 * Versions keep up with the clock, in microseconds. After a backup is restored, new versions therefore still lie
 * beyond every device's cursor.
 */
export function versionFloor(nowMs: number): number {
  return Math.floor(nowMs) * 1000;
}

export function nextVersion(ledger: Ledger): number {
  return (ledger.version += 1);
}

/** Runs `work` in a transaction that no other write of this owner overlaps. */
export function withLedger<Result>(
  context: Context,
  ownerId: string,
  work: (ledger: Ledger) => Promise<Result>,
): Promise<Result> {
  return context.db.transaction(async (tx) => {
    // The user is locked first, as erasing an account does, so the two wait for each other and never deadlock.
    const [user] = await tx.select({ id: users.id }).from(users).where(eq(users.id, ownerId)).for("key share");
    if (!user) throw await refusalFor({ ...context, db: tx }, ownerId);
    const nowMs = context.now();
    const [held] = await tx
      .insert(ledgers)
      .values({ ownerId, version: versionFloor(nowMs), rowCount: 0 })
      .onConflictDoUpdate({
        target: ledgers.ownerId,
        set: { version: sql`greatest(${ledgers.version}, excluded.version)` },
      })
      .returning();
    const ledger: Ledger = { tx, nowMs, ...held! };
    const result = await work(ledger);
    await tx
      .update(ledgers)
      .set({ version: ledger.version, rowCount: ledger.rowCount })
      .where(eq(ledgers.ownerId, ownerId));
    return result;
  });
}
