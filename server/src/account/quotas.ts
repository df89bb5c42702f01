import { MINUTE_MS, Refusal, SECOND_MS } from "@senior-pet-care/core";
import { and, eq, gt, gte, lte, sql } from "drizzle-orm";
import type { Context } from "../context";
import { signInCounters } from "../db/schema/accounts";
import { toInstant } from "../db/schema/columns";
import type { Quota } from "../limits";
import { keyedHash } from "./secret";

type Dependencies = Pick<Context, "db" | "now" | "secret">;

export class TooFast extends Refusal {
  readonly retryAfterSeconds: number;

  constructor(waitMs: number, message?: string, field?: string) {
    const minutes = Math.max(1, Math.ceil(waitMs / MINUTE_MS));
    const wait = minutes > 90 ? `${Math.ceil(minutes / 60)} hours` : minutes > 1 ? `${minutes} minutes` : "a minute";
    super("too-fast", message ?? `Too many tries. Try again in ${wait}.`, field);
    this.retryAfterSeconds = Math.ceil(waitMs / SECOND_MS);
  }
}

/** One use of a quota, and where it left the count. */
export interface Use {
  keyHash: string;
  count: number;
  expiresAt: string;
  isOver: boolean;
  /** Until the count starts again. */
  waitMs: number;
}

/** Counts one use, in the database so that the limit holds across processes. */
export async function tally({ db, now, secret }: Dependencies, quota: Quota, subject: string): Promise<Use> {
  const nowMs = now();
  const expiresAt = toInstant(nowMs + quota.windowMs);
  const hasLapsed = lte(signInCounters.expiresAt, toInstant(nowMs));
  const [counter] = await db
    .insert(signInCounters)
    .values({ keyHash: keyedHash(secret, quota.name, subject), count: 1, expiresAt })
    .onConflictDoUpdate({
      target: signInCounters.keyHash,
      set: {
        count: sql`case when ${hasLapsed} then 1 else ${signInCounters.count} + 1 end`,
        expiresAt: sql`case when ${hasLapsed} then excluded.expires_at else ${signInCounters.expiresAt} end`,
      },
    })
    .returning();
  return { ...counter!, isOver: counter!.count > quota.max, waitMs: Date.parse(counter!.expiresAt) - nowMs };
}

/** Counts one use, and throws past the limit. */
export async function spend(dependencies: Dependencies, quota: Quota, subject: string): Promise<Use> {
  const use = await tally(dependencies, quota, subject);
  if (use.isOver) throw new TooFast(use.waitMs);
  return use;
}

/** Takes back the uses of work that failed, unless their count has since started again. */
export async function refund({ db }: Dependencies, uses: Use[]): Promise<void> {
  for (const { keyHash, expiresAt } of uses) {
    await db
      .update(signInCounters)
      .set({ count: sql`${signInCounters.count} - 1` })
      .where(and(eq(signInCounters.keyHash, keyHash), eq(signInCounters.expiresAt, expiresAt)));
  }
}

export async function isSpent({ db, now, secret }: Dependencies, quota: Quota, subject: string): Promise<boolean> {
  const isFull = and(
    eq(signInCounters.keyHash, keyedHash(secret, quota.name, subject)),
    gte(signInCounters.count, quota.max),
    gt(signInCounters.expiresAt, toInstant(now())),
  );
  return (await db.$count(signInCounters, isFull)) > 0;
}

/** One by one, so that a transaction locks them in the order given. */
export async function clearQuotas({ db, secret }: Dependencies, quotas: Quota[], subject: string): Promise<void> {
  for (const { name } of quotas) {
    await db.delete(signInCounters).where(eq(signInCounters.keyHash, keyedHash(secret, name, subject)));
  }
}
