import { LIVE_STATUSES, VET_SILENCE_MS } from "@senior-pet-care/core";
import { and, eq, type Placeholder, type SQL, sql } from "drizzle-orm";
import type { Context } from "../context";
import { builtOnce } from "../db/prepared";
import { vetProfiles } from "../db/schema/accounts";
import { toInstant } from "../db/schema/columns";
import { consultations } from "../db/schema/consultations";
import { hasStatus } from "./consultations";
import { announce } from "./events";

type Dependencies = Pick<Context, "db" | "now">;

function isOnlineSince(instant: string | Placeholder): SQL {
  return sql`${vetProfiles.verified} and ${vetProfiles.available} and ${vetProfiles.lastSeenAt} > ${instant}`;
}

/** A vet in a call is still online, so that owners can queue for them. */
export function isOnline(nowMs: number): SQL {
  return isOnlineSince(toInstant(nowMs - VET_SILENCE_MS));
}

const onlineVetsQuery = builtOnce((db) =>
  db
    .select({ id: vetProfiles.userId, busy: sql<boolean>`${consultations.id} is not null` })
    .from(vetProfiles)
    .leftJoin(consultations, and(eq(consultations.vetId, vetProfiles.userId), hasStatus(LIVE_STATUSES)))
    .where(isOnlineSince(sql.placeholder("since")))
    .prepare("online_vets"),
);

export function onlineVets({ db, now }: Dependencies): Promise<{ id: string; busy: boolean }[]> {
  return onlineVetsQuery(db).execute({ since: toInstant(now() - VET_SILENCE_MS) });
}

export interface Presence {
  available: boolean;
  verified: boolean;
  lapsed: boolean;
}

/** Notes that the vet is back, and says whether they had dropped out of the count meanwhile. */
export async function vetReturned(context: Dependencies, vetId: string): Promise<Presence> {
  const { available, verified } = vetProfiles;
  const [profile] = await context.db
    .select({ available, verified, online: sql<boolean | null>`${isOnline(context.now())}` })
    .from(vetProfiles)
    .where(eq(vetProfiles.userId, vetId));
  await markVetsSeen(context, [{ id: vetId, atMs: context.now() }]);
  const counts = Boolean(profile?.available && profile.verified);
  return { available: counts, verified: profile?.verified ?? false, lapsed: counts && !profile?.online };
}

/** False if the vet is not verified. */
export async function setAvailable(context: Context, vetId: string, available: boolean): Promise<boolean> {
  const changed = await context.db
    .update(vetProfiles)
    .set({ available, lastSeenAt: toInstant(context.now()) })
    .where(and(eq(vetProfiles.userId, vetId), eq(vetProfiles.verified, true)))
    .returning({ id: vetProfiles.userId });
  if (changed.length > 0) announce(context, { kind: "presence", vetId, available });
  return changed.length > 0;
}

export interface Sighting {
  id: string;
  atMs: number;
}

/** The latest sighting of each id, as the table `seen (id, at)`. */
export function sightingsTable(sightings: Sighting[]): SQL {
  const ids = sql.param(sightings.map(({ id }) => id));
  const instants = sql.param(sightings.map(({ atMs }) => toInstant(atMs)));
  return sql`(select id, max(at) as at from unnest(${ids}::uuid[], ${instants}::timestamptz[]) as one (id, at) group by id) as seen`;
}

export async function markVetsSeen({ db }: Dependencies, sightings: Sighting[]): Promise<void> {
  if (sightings.length === 0) return;
  await db.execute(sql`
    update vet_profiles set last_seen_at = greatest(last_seen_at, seen.at)
    from ${sightingsTable(sightings)} where user_id = seen.id`);
}
