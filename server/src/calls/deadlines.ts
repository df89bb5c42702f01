import { ABSENCE_DEADLINE_MS, SECOND_MS } from "@senior-pet-care/core";
import { lte, sql } from "drizzle-orm";
import type { Context } from "../context";
import { toInstant } from "../db/schema/columns";
import { consultations } from "../db/schema/consultations";
import { hasStatus } from "./consultations";
import { moveAndAnnounce } from "./moves";
import { startJoinedCalls } from "./rooms";

/** A side that was seen this recently is still there. It is also long enough for apps to find a restarted server. */
const STILL_THERE_MS = 15 * SECOND_MS;

/**
 * Fires every deadline that has passed, cancels requests for deleted pets, and fails the calls of withdrawn vets.
 * Any process may.
 * `uptimeMs` is how long this one has been able to hear and
 * record the sides without a break, since nobody is absent from a server that was not listening.
 */
export async function sweepDeadlines(context: Context, uptimeMs: number): Promise<void> {
  const nowMs = context.now();
  const isDue = lte(consultations.deadlineAt, toInstant(nowMs));
  await moveAndAnnounce(context, "expire", isDue);
  await moveAndAnnounce(context, "cancel", sql`not exists (select from pets where pets.id = ${consultations.petId})`);
  await moveAndAnnounce(
    context,
    "fail",
    sql`not exists (select from vet_profiles where user_id = ${consultations.vetId} and verified)`,
  );
  await startJoinedCalls(context);
  if (uptimeMs >= STILL_THERE_MS) await moveAndAnnounce(context, "fail", hasStatus(["accepted"]), isDue);
  if (uptimeMs < ABSENCE_DEADLINE_MS) return;

  const sides = sql`${consultations.ownerSeenAt}, ${consultations.vetSeenAt}`;
  const absentSince = toInstant(nowMs - ABSENCE_DEADLINE_MS);
  const isActive = hasStatus(["active"]);
  await moveAndAnnounce(context, "fail", isActive, sql`greatest(${sides}) <= ${absentSince}`);
  await moveAndAnnounce(
    context,
    "end",
    isActive,
    sql`least(${sides}) <= ${absentSince} and greatest(${sides}) > ${toInstant(nowMs - STILL_THERE_MS)}`,
  );
}
