import { rowOf, type StoredRecord } from "@senior-pet-care/core";
import { and, eq, sql } from "drizzle-orm";
import type { Db } from "../db/driver";
import { users } from "../db/schema/accounts";
import { pets } from "../db/schema/records";
import { RECORD_OVERHEAD_BYTES } from "../limits";

async function copyPet(tx: Db, ownerId: string, record: StoredRecord<"pets">): Promise<void> {
  const pet = rowOf(record);
  if (pet) {
    const { id, name, species, birthDate, estimatedAgeYears, ageEstimatedOn, createdAt } = pet;
    const fields = { name, species, birthDate, estimatedAgeYears, ageEstimatedOn, createdAt };
    await tx
      .insert(pets)
      .values({ id, ownerId, ...fields })
      .onConflictDoUpdate({ target: pets.id, set: fields, setWhere: eq(pets.ownerId, ownerId) });
    return;
  }
  await tx.delete(pets).where(and(eq(pets.id, record.key), eq(pets.ownerId, ownerId)));
  await tx.execute(sql`
    with erased as (
      delete from records where owner_id = ${ownerId} and pet_id = ${record.key} and kind <> 'pets'
      returning ${RECORD_OVERHEAD_BYTES}::int + coalesce(octet_length(edits), 0) as size)
    update ledgers set bytes = bytes - (select coalesce(sum(size), 0) from erased) where owner_id = ${ownerId}`);
}

/** A vet's name is the operator's to set. */
async function copyName(tx: Db, ownerId: string, record: StoredRecord<"profiles">): Promise<void> {
  await tx
    .update(users)
    .set({ displayName: rowOf(record)?.displayName ?? "" })
    .where(and(eq(users.id, ownerId), eq(users.role, "owner")));
}

/** Keeps the copies that queries join in step with their records, and removes all that a deleted pet had. */
export async function applyConsequences(tx: Db, ownerId: string, changed: StoredRecord[]): Promise<void> {
  for (const record of changed) {
    if (record.kind === "pets") await copyPet(tx, ownerId, record as StoredRecord<"pets">);
    if (record.kind === "profiles") await copyName(tx, ownerId, record as StoredRecord<"profiles">);
  }
}
