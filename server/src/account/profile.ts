import type { deviceTokenBody } from "@senior-pet-care/core";
import { and, desc, eq, notInArray } from "drizzle-orm";
import type { z } from "zod";
import type { Context } from "../context";
import { deviceTokens } from "../db/schema/accounts";
import { toInstant } from "../db/schema/columns";
import { MAX_DEVICE_TOKENS } from "../limits";
import { refusalFor, type SignedInUser } from "./authenticate";
import { lockSignIn } from "./sign-ins";

/** A device belongs to whoever signed in on it last, until that sign-in ends. An account keeps its most recent devices. */
export async function saveDeviceToken(
  context: Context,
  { id: userId, signInId }: SignedInUser,
  { pushToken, platform }: z.output<typeof deviceTokenBody>,
): Promise<void> {
  await context.db.transaction(async (db) => {
    if (!(await lockSignIn(db, { userId, signInId }))) throw await refusalFor({ ...context, db }, userId);
    await db.delete(deviceTokens).where(eq(deviceTokens.pushToken, pushToken));
    const isTheirs = eq(deviceTokens.userId, userId);
    const newest = db
      .select({ pushToken: deviceTokens.pushToken })
      .from(deviceTokens)
      .where(isTheirs)
      .orderBy(desc(deviceTokens.updatedAt))
      .limit(MAX_DEVICE_TOKENS - 1);
    await db.delete(deviceTokens).where(and(isTheirs, notInArray(deviceTokens.pushToken, newest)));
    await db
      .insert(deviceTokens)
      .values({ userId, signInId, pushToken, platform, updatedAt: toInstant(context.now()) })
      .onConflictDoNothing();
  });
}
