import { createHmac, randomBytes } from "node:crypto";
import type { Db } from "../db/driver";
import { secrets } from "../db/schema/accounts";

/** The first process to ask makes it. Production has TOKEN_SECRET instead, so that a stolen backup signs nothing. */
export async function loadLocalSecret(db: Db): Promise<string> {
  const [row] = await db
    .insert(secrets)
    .values({ name: "token", value: randomBytes(32).toString("hex") })
    .onConflictDoUpdate({ target: secrets.name, set: { name: "token" } })
    .returning();
  return row!.value;
}

/** Keyed, because codes and addresses are too few to hide behind a plain hash. */
export function keyedHash(secret: Uint8Array, purpose: string, ...values: string[]): string {
  return createHmac("sha256", secret)
    .update(JSON.stringify([purpose, ...values]))
    .digest("base64url");
}
