import type { Tombstone } from "@senior-pet-care/core";
import { and, eq } from "drizzle-orm";
import { doseRecords, healthLogs, pets, reminders, tombstones } from "../db/schema/records";
import { MAX_ROWS_PER_ACCOUNT } from "../limits";
import { nextVersion, type Ledger } from "./ledger";

async function deleteLiveRow(ledger: Ledger, { kind, id }: Tombstone): Promise<boolean> {
  const { tx, ownerId } = ledger;
  const table = kind === "pets" ? pets : reminders;
  const isOwned = and(eq(table.id, id), eq(table.ownerId, ownerId));
  if ((await tx.$count(table, isOwned)) === 0) return false;
  if (kind === "pets") {
    for (const child of [reminders, healthLogs, doseRecords])
      ledger.rowCount -= await tx.$count(child, eq(child.petId, id));
  }
  await tx.delete(table).where(isOwned);
  ledger.rowCount -= 1;
  return true;
}

/**
 * Replaces a pet or reminder with its tombstone, and says whether this owner ever had it. With
 * `evenIfUnknown`, an id that was never seen gets one too, since the request that creates it may still be on its way.
 */
export async function deleteRecord(
  ledger: Ledger,
  tombstone: Tombstone,
  { evenIfUnknown = false } = {},
): Promise<boolean> {
  const { tx, ownerId } = ledger;
  const { kind, id } = tombstone;
  const isRecorded = and(eq(tombstones.ownerId, ownerId), eq(tombstones.id, id), eq(tombstones.kind, kind));
  if ((await tx.$count(tombstones, isRecorded)) > 0) return true;
  const wasLive = await deleteLiveRow(ledger, tombstone);
  if (wasLive || (evenIfUnknown && ledger.rowCount < MAX_ROWS_PER_ACCOUNT)) {
    await tx.insert(tombstones).values({ kind, id, ownerId, version: nextVersion(ledger) });
    ledger.rowCount += 1;
  }
  return wasLive;
}
