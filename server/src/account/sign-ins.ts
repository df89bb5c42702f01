import { randomUUID } from "node:crypto";
import { DAY_MS, Refusal, type SignIn, type User } from "@senior-pet-care/core";
import { and, eq, gt, ne, type SQL } from "drizzle-orm";
import type { Context } from "../context";
import type { Db } from "../db/driver";
import { refreshTokens, signIns, users } from "../db/schema/accounts";
import { toInstant } from "../db/schema/columns";
import { ACCOUNT_CHANGED, refusalFor, type AccountChange } from "./authenticate";
import { keyedHash } from "./secret";
import { readRefreshToken, signAccessToken, signRefreshToken, type SignInClaims } from "./tokens";

export const REFRESH_LIFETIME_MS = 180 * DAY_MS;

export const USER_COLUMNS = { id: users.id, role: users.role, displayName: users.displayName };

type Dependencies = Pick<Context, "db" | "now" | "secret">;

/** The same `tokenId` always gives the same refresh token. */
async function issueTokens(
  context: Dependencies,
  user: User,
  signInId: string,
  tokenId: string,
): Promise<Required<SignIn>> {
  const claims = { userId: user.id, signInId };
  const refreshToken = await signRefreshToken(context, claims, tokenId);
  await context.db.insert(refreshTokens).values({
    ...claims,
    tokenHash: keyedHash(context.secret, "refresh", refreshToken),
    expiresAt: toInstant(context.now() + REFRESH_LIFETIME_MS),
  });
  return { accessToken: await signAccessToken(context, claims), refreshToken, user };
}

/** For an address that has been proved. A new address becomes an owner. */
export function signIn(context: Dependencies, email: string): Promise<Required<SignIn>> {
  return context.db.transaction(async (db) => {
    const [user] = await db
      .insert(users)
      .values({ email, role: "owner", createdAt: toInstant(context.now()) })
      .onConflictDoUpdate({ target: users.email, set: { email }, setWhere: eq(users.blocked, false) })
      .returning(USER_COLUMNS);
    if (!user) throw new Refusal("forbidden", "This account is blocked. Contact the service's operator.");
    const signInId = randomUUID();
    await db.insert(signIns).values({ id: signInId, userId: user.id });
    return issueTokens({ ...context, db }, user, signInId, randomUUID());
  });
}

/** Keeps a sign-in from ending or changing until the transaction is over. Gives its user, or null if it has ended. */
export async function lockSignIn(db: Db, { userId, signInId }: SignInClaims): Promise<User | null> {
  // The user comes first, as in a deletion, so that the two cannot deadlock.
  const [user] = await db.select(USER_COLUMNS).from(users).where(eq(users.id, userId)).for("key share");
  const [live] = await db.select().from(signIns).where(eq(signIns.id, signInId)).for("no key update");
  return user && live ? user : null;
}

/**
 * A token works until its successor is used, so a lost reply signs nobody out. It has only one successor, however
 * often it is sent, so a sign-in never has more than two live tokens.
 */
export async function refreshSignIn(context: Context, token: string): Promise<Required<SignIn>> {
  const claims = await readRefreshToken(context, token);
  const tokenHash = keyedHash(context.secret, "refresh", token);
  const tokens = await context.db.transaction(async (db) => {
    const user = await lockSignIn(db, claims);
    const isLive = and(eq(refreshTokens.tokenHash, tokenHash), gt(refreshTokens.expiresAt, toInstant(context.now())));
    if (!user || (await db.$count(refreshTokens, isLive)) === 0) return null;
    await db
      .delete(refreshTokens)
      .where(and(eq(refreshTokens.signInId, claims.signInId), ne(refreshTokens.tokenHash, tokenHash)));
    return issueTokens({ ...context, db }, user, claims.signInId, keyedHash(context.secret, "successor", token));
  });
  if (tokens) return tokens;

  // A spent token that comes back may have been stolen, so its successors go too.
  await endSignIns(context, eq(signIns.id, claims.signInId));
  throw await refusalFor(context, claims.userId);
}

/** Ends the sign-in that the token belongs to. The user's other devices stay signed in. */
export async function signOut(context: Context, token: string): Promise<void> {
  const claims = await readRefreshToken(context, token).catch(() => null);
  if (claims) await endSignIns(context, eq(signIns.id, claims.signInId));
}

/** Ends every sign-in of one user or, given none, of everyone. Devices keep their data. */
export function signOutEverywhere(context: Pick<Context, "db" | "bus">, userId?: string): Promise<void> {
  return endSignIns(context, userId === undefined ? undefined : eq(signIns.userId, userId));
}

/** Access, refresh and push tokens end with their sign-in's row, and its sockets close on hearing of it. */
async function endSignIns({ db, bus }: Pick<Context, "db" | "bus">, which: SQL | undefined): Promise<void> {
  for (const { id, userId } of await db.delete(signIns).where(which).returning()) {
    await bus.publish(ACCOUNT_CHANGED, { userId, signInId: id, change: "signed-out" } satisfies AccountChange);
  }
}
