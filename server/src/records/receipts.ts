import { and, desc, eq, notInArray, sql } from "drizzle-orm";
import type { Db } from "../db/driver";
import { syncReceipts } from "../db/schema/records";
import { MAX_SERIES_PER_HOUSEHOLD } from "../limits";

/** Call it when a series begins. A device whose series is dropped compares its records with the server's once more. */
export async function dropOldSeries(db: Db, ownerId: string): Promise<void> {
  const isOfHousehold = eq(syncReceipts.ownerId, ownerId);
  const newest = db
    .select({ series: syncReceipts.series })
    .from(syncReceipts)
    .where(isOfHousehold)
    .orderBy(desc(syncReceipts.version), syncReceipts.count)
    .limit(MAX_SERIES_PER_HOUSEHOLD);
  await db.delete(syncReceipts).where(and(isOfHousehold, notInArray(syncReceipts.series, newest)));
}

/** Counts a page that is about to be sent. It commits after what the page holds, so a server that keeps it keeps that. */
export async function nextReceipt(db: Db, ownerId: string, series: string, version: number): Promise<number> {
  const [{ count } = { count: 0 }] = await db
    .insert(syncReceipts)
    .values({ ownerId, series, count: 1, version })
    .onConflictDoUpdate({
      target: [syncReceipts.ownerId, syncReceipts.series],
      set: { count: sql`${syncReceipts.count} + 1`, version },
    })
    .returning({ count: syncReceipts.count });
  if (count === 1) await dropOldSeries(db, ownerId);
  return count;
}
