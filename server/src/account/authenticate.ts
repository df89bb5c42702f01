import { Refusal, type User } from "@senior-pet-care/core";
import { eq, sql } from "drizzle-orm";
import { LRUCache } from "lru-cache";
import type { Context } from "../context";
import { batched } from "../db/batched";
import { erasedAccounts, users, vetProfiles } from "../db/schema/accounts";
import { keyedHash } from "./secret";
import { readAccessToken, signInAgain, type AccessClaims } from "./tokens";

const REMEMBERED_TOKENS = 20_000;

/** The bus topic that announces a deleted account or a withdrawn vet, so that open sockets follow. */
export const ACCOUNT_CHANGED = "account-changed";

export interface AccountChange {
  userId: string;
  change: "deleted" | "withdrawn" | "verified";
}

export interface SignedInUser extends User {
  /** True only for a vet whose licence the operator has checked. */
  verified: boolean;
}

export interface Authenticator {
  /** Reads the user afresh, so deletion and withdrawal act at once. Throws a `Refusal`. */
  authenticate(token: string): Promise<{ user: SignedInUser; expiresAtMs: number }>;
  /** Checks only the signature and the expiry, without the database. */
  readToken(token: string): Promise<AccessClaims>;
}

type Dependencies = Pick<Context, "db" | "now" | "secret">;

export function erasedIdHash(secret: Uint8Array, userId: string): string {
  return keyedHash(secret, "erased", userId);
}

/** Why a genuine token no longer works. */
export async function refusalFor({ db, secret }: Dependencies, userId: string): Promise<Refusal> {
  const isErased = await db.$count(erasedAccounts, eq(erasedAccounts.idHash, erasedIdHash(secret, userId)));
  return isErased ? new Refusal("account-deleted", "This account has been deleted.") : signInAgain();
}

function createUserLoader({ db }: Dependencies): (userId: string) => Promise<SignedInUser | undefined> {
  const query = db
    .select({
      id: users.id,
      role: users.role,
      displayName: users.displayName,
      verified: sql<boolean>`${users.role} = 'vet' and coalesce(${vetProfiles.verified}, false)`,
    })
    .from(users)
    .leftJoin(vetProfiles, eq(vetProfiles.userId, users.id))
    .where(sql`${users.id} = any(${sql.placeholder("ids")}::uuid[])`)
    .prepare("signed_in_users");
  return batched(async (ids: string[]) => {
    const found = new Map((await query.execute({ ids })).map((user) => [user.id, user]));
    return ids.map((id) => found.get(id));
  });
}

export function createAuthenticator(dependencies: Dependencies): Authenticator {
  const loadUser = createUserLoader(dependencies);
  const checkedTokens = new LRUCache<string, AccessClaims>({ max: REMEMBERED_TOKENS });

  async function readToken(token: string): Promise<AccessClaims> {
    const known = checkedTokens.get(token);
    if (known && known.expiresAtMs > dependencies.now()) return known;
    const claims = await readAccessToken(dependencies, token);
    checkedTokens.set(token, claims);
    return claims;
  }

  return {
    readToken,
    async authenticate(token) {
      const { userId, expiresAtMs } = await readToken(token);
      const user = await loadUser(userId);
      if (!user) throw await refusalFor(dependencies, userId);
      return { user, expiresAtMs };
    },
  };
}
