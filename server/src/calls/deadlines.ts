import { ABSENCE_DEADLINE_MS, OPEN_STATUSES, SECOND_MS, type Transition } from "@senior-pet-care/core";
import { sql, type SQL } from "drizzle-orm";
import type { Context } from "../context";
import { toInstant } from "../db/schema/columns";
import { consultations } from "../db/schema/consultations";
import { hasStatus } from "./consultations";
import { moveAndAnnounce, transitionSql } from "./moves";
import { bothSeen } from "./rooms";

/** A side that was seen this recently is still there. It is also long enough for apps to find a restarted server. */
const STILL_THERE_MS = 15 * SECOND_MS;

interface Rule {
  transition: Transition;
  when: SQL;
  /** How long this process must have been listening, since nobody is absent from a server that was not. */
  uptimeMs?: number;
}

function rulesAt(nowMs: number): Rule[] {
  const ago = (ms: number): string => toInstant(nowMs - ms);
  const isDue = sql`deadline_at <= ${ago(0)}`;
  const [first, last] = [sql`least(owner_seen_at, vet_seen_at)`, sql`greatest(owner_seen_at, vet_seen_at)`];
  return [
    { transition: "expire", when: isDue },
    { transition: "cancel", when: sql`not exists (select from pets where pets.id = consultations.pet_id)` },
    { transition: "withdrawVet", when: sql`not exists (select from vet_profiles where user_id = vet_id and verified)` },
    { transition: "bothJoined", when: bothSeen },
    { transition: "fail", when: isDue, uptimeMs: STILL_THERE_MS },
    {
      transition: "fail",
      when: sql`status = 'active' and ${last} <= ${ago(ABSENCE_DEADLINE_MS)}`,
      uptimeMs: ABSENCE_DEADLINE_MS,
    },
    {
      transition: "drop",
      when: sql`status = 'active' and ${first} <= ${ago(ABSENCE_DEADLINE_MS)} and ${last} > ${ago(STILL_THERE_MS)}`,
      uptimeMs: ABSENCE_DEADLINE_MS,
    },
  ];
}

/** Makes every move that nobody asks for; any process may. Most seconds have none, which one read finds out. */
export async function sweepDeadlines(context: Context, uptimeMs: number): Promise<void> {
  const nowMs = context.now();
  const rules = rulesAt(nowMs).filter((rule) => uptimeMs >= (rule.uptimeMs ?? 0));
  const tests = rules.map(
    ({ transition, when }) => sql`bool_or(${transitionSql(transition, nowMs).allowed} and ${when})`,
  );
  const [found] = await context.db
    .select({ applies: sql<(boolean | null)[]>`to_json(array[${sql.join(tests, sql`, `)}])` })
    .from(consultations)
    .where(hasStatus(OPEN_STATUSES));
  for (const [index, { transition, when }] of rules.entries()) {
    if (found?.applies[index]) await moveAndAnnounce(context, transition, when);
  }
}
