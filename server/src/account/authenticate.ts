import { Refusal, type User } from "@senior-pet-care/core";
import { eq, sql } from "drizzle-orm";
import { LRUCache } from "lru-cache";
import { batched } from "../db/batched";
import type { Db } from "../db/driver";
import { signIns, users, vetProfiles } from "../db/schema/accounts";
import { wasErased } from "./erasures";
import { readAccessToken, signInAgain, type AccessClaims, type Signer } from "./tokens";

const REMEMBERED_TOKENS = 20_000;

/** The bus topic that announces an ended sign-in, a deleted account or a withdrawn vet, so that open sockets follow. */
export const ACCOUNT_CHANGED = "account-changed";

export interface AccountChange {
  userId: string;
  /** Set when only one of the user's sign-ins is concerned. */
  signInId?: string;
  change: "signed-out" | "deleted" | "withdrawn" | "verified";
}

export interface SignedInUser extends User {
  /** True only for a vet whose licence the operator has checked. */
  verified: boolean;
  signInId: string;
}

export interface Authenticator {
  /** Reads the sign-in and its user afresh, so sign-out, deletion and withdrawal act at once. Throws a `Refusal`. */
  authenticate(token: string): Promise<{ user: SignedInUser; expiresAtMs: number }>;
  /** Checks only the signature and the expiry, without the database. */
  readToken(token: string): Promise<AccessClaims>;
}

type Dependencies = Signer & { db: Db };

/** Why a genuine token no longer works. */
export async function refusalFor(dependencies: Dependencies, userId: string): Promise<Refusal> {
  const isErased = await wasErased(dependencies, userId);
  return isErased ? new Refusal("account-deleted", "This account has been deleted.") : signInAgain();
}

function createUserLoader({ db }: Dependencies): (signInId: string) => Promise<SignedInUser | undefined> {
  const query = db
    .select({
      id: users.id,
      role: users.role,
      displayName: users.displayName,
      verified: sql<boolean>`${users.role} = 'vet' and coalesce(${vetProfiles.verified}, false)`,
      signInId: signIns.id,
    })
    .from(signIns)
    .innerJoin(users, eq(users.id, signIns.userId))
    .leftJoin(vetProfiles, eq(vetProfiles.userId, users.id))
    .where(sql`${signIns.id} = any(${sql.placeholder("ids")}::uuid[])`)
    .prepare("signed_in_users");
  return batched(async (ids: string[]) => {
    const found = new Map((await query.execute({ ids })).map((user) => [user.signInId, user]));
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
      const { userId, signInId, expiresAtMs } = await readToken(token);
      const user = await loadUser(signInId);
      if (!user) throw await refusalFor(dependencies, userId);
      return { user, expiresAtMs };
    },
  };
}
