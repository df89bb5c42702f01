import { MINUTE_MS, Refusal, SECOND_MS } from "@senior-pet-care/core";
import { inArray, lte, sql } from "drizzle-orm";
import type { Context } from "../context";
import { signInCounters } from "../db/schema/accounts";
import { toInstant } from "../db/schema/columns";
import type { Quota } from "../limits";
import { keyedHash } from "./secret";

type Dependencies = Pick<Context, "db" | "now" | "secret">;

export class TooFast extends Refusal {
  readonly retryAfterSeconds: number;

  constructor(waitMs: number) {
    const minutes = Math.max(1, Math.ceil(waitMs / MINUTE_MS));
    const wait = minutes > 90 ? `${Math.ceil(minutes / 60)} hours` : minutes > 1 ? `${minutes} minutes` : "a minute";
    super("too-fast", `Too many tries. Try again in ${wait}.`);
    this.retryAfterSeconds = Math.ceil(waitMs / SECOND_MS);
  }
}

/** Counts one use, in the database so that the limit holds across processes. Throws past it. */
export async function spend({ db, now, secret }: Dependencies, quota: Quota, subject: string): Promise<void> {
  const nowMs = now();
  const expiresAt = toInstant(nowMs + quota.windowMs);
  const isOver = lte(signInCounters.expiresAt, toInstant(nowMs));
  const [counter] = await db
    .insert(signInCounters)
    .values({ keyHash: keyedHash(secret, quota.name, subject), count: 1, expiresAt })
    .onConflictDoUpdate({
      target: signInCounters.keyHash,
      set: {
        count: sql`case when ${isOver} then 1 else ${signInCounters.count} + 1 end`,
        expiresAt: sql`case when ${isOver} then excluded.expires_at else ${signInCounters.expiresAt} end`,
      },
    })
    .returning();
  if (counter!.count > quota.max) throw new TooFast(Date.parse(counter!.expiresAt) - nowMs);
}

export async function clearQuotas({ db, secret }: Dependencies, quotas: Quota[], subject: string): Promise<void> {
  const keys = quotas.map((quota) => keyedHash(secret, quota.name, subject));
  await db.delete(signInCounters).where(inArray(signInCounters.keyHash, keys));
}
