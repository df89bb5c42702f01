import { randomUUID } from "node:crypto";
import { DAY_MS, MINUTE_MS, type SignIn, type User } from "@senior-pet-care/core";
import { and, eq, gt, sql } from "drizzle-orm";
import type { Context } from "../context";
import { refreshTokens, users } from "../db/schema/accounts";
import { toInstant } from "../db/schema/columns";
import { refusalFor } from "./authenticate";
import { keyedHash } from "./secret";
import { readRefreshToken, signAccessToken, signRefreshToken } from "./tokens";

export const REFRESH_LIFETIME_MS = 180 * DAY_MS;
/** How long a used refresh token still works, in case the reply that carried its successor was lost. */
export const REFRESH_GRACE_MS = 5 * MINUTE_MS;

export const USER_COLUMNS = { id: users.id, role: users.role, displayName: users.displayName };

type Dependencies = Pick<Context, "db" | "now" | "secret">;

async function issueTokens(context: Dependencies, user: User, signInId: string): Promise<Required<SignIn>> {
  const refreshToken = await signRefreshToken(context, { userId: user.id, signInId });
  await context.db.insert(refreshTokens).values({
    tokenHash: keyedHash(context.secret, "refresh", refreshToken),
    signInId,
    userId: user.id,
    expiresAt: toInstant(context.now() + REFRESH_LIFETIME_MS),
  });
  return { accessToken: await signAccessToken(context, user.id), refreshToken, user };
}

/** For an address that has been proved. A new address becomes an owner. */
export async function signIn(context: Dependencies, email: string): Promise<Required<SignIn>> {
  const [user] = await context.db
    .insert(users)
    .values({ email, role: "owner", createdAt: toInstant(context.now()) })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning(USER_COLUMNS);
  return issueTokens(context, user!, randomUUID());
}

export async function refreshSignIn(context: Dependencies, token: string): Promise<Required<SignIn>> {
  const { userId, signInId } = await readRefreshToken(context, token);
  const nowMs = context.now();
  const tokens = await context.db.transaction(async (db) => {
    // The lock orders this against a sign-out or a deletion, which would otherwise miss the new token.
    const [user] = await db.select(USER_COLUMNS).from(users).where(eq(users.id, userId)).for("share");
    const isThisToken = eq(refreshTokens.tokenHash, keyedHash(context.secret, "refresh", token));
    const [used] = await db
      .update(refreshTokens)
      .set({ expiresAt: sql`least(${refreshTokens.expiresAt}, ${toInstant(nowMs + REFRESH_GRACE_MS)})` })
      .where(and(isThisToken, gt(refreshTokens.expiresAt, toInstant(nowMs))))
      .returning({ signInId: refreshTokens.signInId });
    return user && used ? issueTokens({ ...context, db }, user, signInId) : null;
  });
  if (tokens) return tokens;

  // A spent token that comes back may have been stolen, so its successors go too.
  await signOut(context, token);
  throw await refusalFor(context, userId);
}

/** Ends the sign-in that the token belongs to. The user's other devices stay signed in. */
export async function signOut(context: Dependencies, token: string): Promise<void> {
  const claims = await readRefreshToken(context, token).catch(() => null);
  if (!claims) return;
  await context.db.transaction(async (db) => {
    await db.select({ id: users.id }).from(users).where(eq(users.id, claims.userId)).for("no key update");
    await db.delete(refreshTokens).where(eq(refreshTokens.signInId, claims.signInId));
  });
}
