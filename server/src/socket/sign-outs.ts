import { SECOND_MS } from "@senior-pet-care/core";
import { and, eq, lte } from "drizzle-orm";
import { announce } from "../calls/events";
import type { Context } from "../context";
import { vetProfiles } from "../db/schema/accounts";
import { toInstant } from "../db/schema/columns";

/** Time for another device, on any process, to answer a heartbeat and be recorded. */
const WAIT_MS = 8 * SECOND_MS;

/** Takes a vet who signed out off duty, unless another of their devices is heard from afterwards. */
export class VetSignOuts {
  private readonly signedOutAtMs = new Map<string, number>();

  constructor(private readonly context: Context) {}

  /** An owner has no vet profile, so adding one changes nothing. */
  add(vetId: string): void {
    this.signedOutAtMs.set(vetId, this.context.now());
  }

  async sweep(): Promise<void> {
    const { context } = this;
    for (const [vetId, atMs] of this.signedOutAtMs) {
      if (context.now() - atMs < WAIT_MS) continue;
      const changed = await context.db
        .update(vetProfiles)
        .set({ available: false })
        .where(
          and(
            eq(vetProfiles.userId, vetId),
            eq(vetProfiles.available, true),
            lte(vetProfiles.lastSeenAt, toInstant(atMs)),
          ),
        )
        .returning({ id: vetProfiles.userId });
      this.signedOutAtMs.delete(vetId);
      if (changed.length > 0) announce(context, { kind: "presence", vetId, available: false });
    }
  }
}
