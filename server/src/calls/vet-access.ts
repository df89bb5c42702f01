import {
  addCalendarDays,
  type HealthLog,
  LIVE_STATUSES,
  type PetBrief,
  plannedDateFrom,
  VET_LOG_DAYS,
  wallClockAt,
} from "@senior-pet-care/core";
import { and, eq, type SQL } from "drizzle-orm";
import type { Context } from "../context";
import { consultations } from "../db/schema/consultations";
import { pets } from "../db/schema/records";
import { readDays, readLogs, readPet, readReminders, type DayRange } from "../records/reads";
import { notFound } from "../records/refusals";
import { hasStatus } from "./consultations";
import { readEarlierNotes } from "./notes";

/** The one way in which a vet reaches a pet: being its assigned vet, in a consultation that is accepted or active. */
async function grantFor({ db, now }: Context, vetId: string, which: SQL): Promise<{ petId: string; days: DayRange }> {
  const [call] = await db
    .select({ petId: pets.id, timeZone: consultations.timeZone })
    .from(consultations)
    .innerJoin(pets, and(eq(pets.id, consultations.petId), eq(pets.ownerId, consultations.ownerId)))
    .where(and(which, eq(consultations.vetId, vetId), hasStatus(LIVE_STATUSES)));
  if (!call) throw notFound();
  const today = wallClockAt(now(), call.timeZone ?? "UTC").date;
  return { petId: call.petId, days: { from: addCalendarDays(today, 1 - VET_LOG_DAYS), to: today } };
}

/** Only the start is trimmed: the owner's calendar may be ahead of the zone that the request named. */
export async function readLogsAsVet(
  context: Context,
  vetId: string,
  petId: string,
  asked: DayRange,
): Promise<HealthLog[]> {
  const { days } = await grantFor(context, vetId, eq(consultations.petId, petId));
  const logs = await readLogs(context.db, petId, { ...asked, from: asked.from > days.from ? asked.from : days.from });
  return logs.map(({ createdBy, updatedBy, ...log }) => log);
}

export async function readBrief(context: Context, vetId: string, consultationId: string): Promise<PetBrief> {
  const { db } = context;
  const { petId, days } = await grantFor(context, vetId, eq(consultations.id, consultationId));
  const pet = await readPet(db, petId);
  if (!pet) throw notFound();
  const [logs, reminders, doses] = await Promise.all([
    readLogs(db, petId, days),
    readReminders(db, { ownerId: pet.ownerId, petId }),
    readDays(db, "doses", petId, { from: addCalendarDays(days.to, -400), to: addCalendarDays(days.to, 2) }),
  ]);
  const lastGiven = doses.filter(({ status }) => status === "given").reverse();
  const medications = reminders
    .filter((reminder) => reminder.type !== "appointment")
    .map((reminder) => ({
      reminder,
      lastGivenAt: lastGiven.find((dose) => dose.reminderId === reminder.id)?.at ?? null,
    }))
    // A course that has just ended, or whose alerts are off, still matters if the pet had it lately.
    .filter(
      ({ reminder, lastGivenAt }) =>
        (reminder.enabled && plannedDateFrom(reminder, days.to)) || (lastGivenAt ?? "") >= days.from,
    );
  return { pet, today: days.to, logs, medications, earlierNotes: await readEarlierNotes(db, pet, consultationId) };
}
