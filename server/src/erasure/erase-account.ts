import { eq } from "drizzle-orm";
import { ACCOUNT_CHANGED, type AccountChange } from "../account/authenticate";
import { forgetAddress } from "../account/codes";
import { recordErasure } from "../account/erasures";
import { eraseConsultations } from "../calls/erasure";
import { eraseCare } from "../carers/ending";
import type { Context } from "../context";
import { users } from "../db/schema/accounts";

/** Removes the person in one transaction. Records, profile, device tokens and sign-ins cascade from the user's row. */
export async function eraseAccount(context: Context, userId: string): Promise<void> {
  const announcements = await context.db.transaction(async (db) => {
    // Holding the row makes every concurrent insert that refers to it wait, and then fail.
    const [user] = await db.select().from(users).where(eq(users.id, userId)).for("update");
    // Also for an account that a restored backup lacks, so that its devices clear themselves.
    await recordErasure({ db }, userId);
    if (!user) return [];
    const announce = [await eraseCare(context, db, user), await eraseConsultations(context, db, user)];
    await db.delete(users).where(eq(users.id, userId));
    await forgetAddress({ ...context, db }, user.email);
    return announce;
  });
  for (const announce of announcements) announce();
  await context.bus.publish(ACCOUNT_CHANGED, { userId, change: "deleted" } satisfies AccountChange);
}
