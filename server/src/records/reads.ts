import {
  medsGivenOn,
  type CalendarDate,
  type DoseRecord,
  type HealthLog,
  type Pet,
  type Reminder,
} from "@senior-pet-care/core";
import { and, between, desc, eq } from "drizzle-orm";
import type { Db } from "../db/driver";
import { doseRecords, healthLogs, pets, reminders } from "../db/schema/records";
import { recordColumns } from "./kinds";

// The reads by pet check nobody's access: that is for the caller.

export type OwnedPet = Pet & { ownerId: string };

const ownedPetColumns = { ...recordColumns(pets), ownerId: pets.ownerId };

export async function readPet(db: Db, petId: string): Promise<OwnedPet | null> {
  const [pet] = await db.select(ownedPetColumns).from(pets).where(eq(pets.id, petId));
  return pet ?? null;
}

export function readOwnerPets(db: Db, ownerId: string): Promise<OwnedPet[]> {
  return db.select(ownedPetColumns).from(pets).where(eq(pets.ownerId, ownerId)).orderBy(pets.createdAt, pets.id);
}

/** By time of day. */
export function readReminders(db: Db, of: { petId: string } | { ownerId: string }): Promise<Reminder[]> {
  return db
    .select(recordColumns(reminders))
    .from(reminders)
    .where("petId" in of ? eq(reminders.petId, of.petId) : eq(reminders.ownerId, of.ownerId))
    .orderBy(reminders.time, reminders.id);
}

/** Oldest first, both ends included. Each log's `medsGiven` takes in that day's dose records. */
export async function readLogs(
  db: Db,
  petId: string,
  { from, to }: { from: CalendarDate; to: CalendarDate },
): Promise<HealthLog[]> {
  const logs = await db
    .select(recordColumns(healthLogs))
    .from(healthLogs)
    .where(and(eq(healthLogs.petId, petId), between(healthLogs.date, from, to)))
    .orderBy(healthLogs.date);
  const doses = await db
    .select(recordColumns(doseRecords))
    .from(doseRecords)
    .where(and(eq(doseRecords.petId, petId), between(doseRecords.date, from, to)))
    .orderBy(doseRecords.at, doseRecords.label);
  const dosesByDate = new Map<CalendarDate, DoseRecord[]>();
  for (const dose of doses) dosesByDate.set(dose.date, [...(dosesByDate.get(dose.date) ?? []), dose]);
  return logs.map((log) => ({ ...log, medsGiven: medsGivenOn(log, dosesByDate.get(log.date) ?? []) }));
}

/** The last given dose of each of the pet's reminders that has one. */
export async function readLastGivenDoses(db: Db, petId: string): Promise<DoseRecord[]> {
  const last = db
    .select(recordColumns(doseRecords))
    .from(doseRecords)
    .where(
      and(
        eq(doseRecords.ownerId, reminders.ownerId),
        eq(doseRecords.reminderId, reminders.id),
        eq(doseRecords.status, "given"),
      ),
    )
    .orderBy(desc(doseRecords.date))
    .limit(1)
    .as("last");
  const rows = await db.select().from(reminders).crossJoinLateral(last).where(eq(reminders.petId, petId));
  return rows.map((row) => row.last);
}
