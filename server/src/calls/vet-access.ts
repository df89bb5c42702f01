import {
  addCalendarDays,
  type HealthLog,
  LIVE_STATUSES,
  type PetBrief,
  recordDatesFor,
  summariseMedicines,
  VET_LOG_DAYS,
  wallClockAt,
} from "@senior-pet-care/core";
import { and, eq, type SQL } from "drizzle-orm";
import { audit } from "../audit/trail";
import type { Context } from "../context";
import { consultations } from "../db/schema/consultations";
import { pets } from "../db/schema/records";
import { readAll, readDays, readLogs, readPet, type DayRange } from "../records/reads";
import { notFound } from "../records/refusals";
import { hasStatus } from "./consultations";
import { readEarlierNotes } from "./notes";

/** How far back a medicine's last dose is looked for: a yearly one must be found. */
const LAST_DOSE_DAYS = 400;

interface Grant {
  petId: string;
  /** The zone of the owner's calendar. */
  timeZone: string;
  days: DayRange;
}

/** The one way in which a vet reaches a pet: being its assigned vet, in a consultation that is accepted or active. */
async function grantFor(context: Context, vetId: string, which: SQL): Promise<Grant> {
  const { db, now } = context;
  const [call] = await db
    .select({ id: consultations.id, petId: pets.id, timeZone: consultations.timeZone })
    .from(consultations)
    .innerJoin(pets, and(eq(pets.id, consultations.petId), eq(pets.ownerId, consultations.ownerId)))
    .where(and(which, eq(consultations.vetId, vetId), hasStatus(LIVE_STATUSES)));
  if (!call) throw notFound();
  await audit(context, "pet-read", vetId, call.id);
  const timeZone = call.timeZone ?? "UTC";
  const today = wallClockAt(now(), timeZone).date;
  return { petId: call.petId, timeZone, days: { from: addCalendarDays(today, 1 - VET_LOG_DAYS), to: today } };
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
  const { petId, timeZone, days } = await grantFor(context, vetId, eq(consultations.id, consultationId));
  const pet = await readPet(db, petId);
  if (!pet) throw notFound();
  const [logs, entries, [photo], reminders, records] = await Promise.all([
    readLogs(db, petId, days),
    readDays(db, "entries", petId, days),
    readAll(db, "petPhotos", { ownerId: pet.ownerId, petId }),
    readAll(db, "reminders", { ownerId: pet.ownerId, petId }),
    readDays(db, "doses", petId, recordDatesFor({ ...days, from: addCalendarDays(days.to, -LAST_DOSE_DAYS) })),
  ]);
  const medications = summariseMedicines({ reminders, records }, days, { nowMs: context.now(), deviceZone: timeZone });
  const earlierNotes = await readEarlierNotes(db, pet, consultationId);
  return { pet, photo: photo?.jpeg ?? null, today: days.to, logs, entries, medications, earlierNotes };
}
