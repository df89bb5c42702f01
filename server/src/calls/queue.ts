import { petAge, type QueueEntry } from "@senior-pet-care/core";
import { and, desc, eq, sql } from "drizzle-orm";
import type { Context } from "../context";
import type { Db } from "../db/driver";
import { builtOnce } from "../db/prepared";
import { toInstant } from "../db/schema/columns";
import { consultations } from "../db/schema/consultations";
import { pets } from "../db/schema/records";
import { hasStatus, notFound, type Party } from "./consultations";
import { announce } from "./events";

const LONGEST_QUEUE = 500;

const isWaiting = hasStatus(["requested"]);
const isUrgent = sql<boolean>`(cardinality(${consultations.urgentSigns}) > 0)`;

export interface WaitingRequest {
  callerId: string | null;
  /** The vets who have passed on it. */
  passedBy: string[];
  entry: QueueEntry;
}

const waitingQuery = builtOnce((db) => {
  const { id, reason, mode, requestedAt, urgentSigns, needsText, afterHandBack } = consultations;
  const { name: petName, species, birthDate, estimatedAgeYears, ageEstimatedOn, createdAt } = pets;
  const place = sql`row_number() over (partition by ${isUrgent}
    order by ${desc(afterHandBack)}, ${consultations.turn}, ${requestedAt}, ${id})`;
  // The urgencies alternate, so that the limit cannot leave one of them out.
  return db
    .select({
      callerId: consultations.callerId,
      passedBy: consultations.passedBy,
      entry: { id, petName, species, reason, mode, requestedAt, urgentSigns, needsText, afterHandBack },
      ageFacts: { birthDate, estimatedAgeYears, ageEstimatedOn, createdAt },
    })
    .from(consultations)
    .innerJoin(pets, eq(pets.id, consultations.petId))
    .where(isWaiting)
    .orderBy(place)
    .limit(LONGEST_QUEUE)
    .prepare("waiting_requests");
});

export function hasUrgentSigns({ entry }: { entry: Pick<QueueEntry, "urgentSigns"> }): boolean {
  return entry.urgentSigns.length > 0;
}

/** Urgent ones first; within each urgency, those that were handed back, and then each in its turn. */
export async function waitingRequests({ db, now }: Pick<Context, "db" | "now">): Promise<WaitingRequest[]> {
  const rows = await waitingQuery(db).execute();
  rows.sort((a, b) => Number(hasUrgentSigns(b)) - Number(hasUrgentSigns(a)));
  const today = toInstant(now()).slice(0, 10);
  return rows.map(({ entry, ageFacts, ...request }) => {
    const age = petAge(ageFacts, today);
    return { ...request, entry: { ...entry, reason: entry.reason ?? "", ageYears: age?.years ?? null, age } };
  });
}

/**
 * Sources take turns, so one that sends many requests delays only itself. A source's first request takes the turn after
 * the one at the head of the queue, and each further one skips a turn, which leaves room for others between its own.
 * Requests from different sources stay in the order they came. Call it in the transaction that adds the request.
 */
export async function nextTurn(db: Db, sourceHash: string, urgent: boolean): Promise<number> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${sourceHash}, 0))`);
  const ownLast = sql`max(turn) filter (where source_hash = ${sourceHash})`;
  const [next] = await db
    .select({ turn: sql<number>`greatest(0, min(turn) + 1, ${ownLast} + 2)` })
    .from(consultations)
    .where(and(isWaiting, eq(isUrgent, urgent)));
  return next!.turn;
}

/** Hides a waiting request from this vet alone. */
export async function passOn(context: Context, vet: Party, id: string): Promise<void> {
  const passed = await context.db
    .update(consultations)
    .set({ passedBy: sql`array_append(array_remove(passed_by, ${vet.id}::uuid), ${vet.id}::uuid)` })
    .where(and(eq(consultations.id, id), isWaiting))
    .returning({ id: consultations.id });
  if (passed.length === 0) throw notFound();
  announce(context, { kind: "passed" });
}
