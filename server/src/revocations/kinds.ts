import { type SQL, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { setBlocked } from "../account/blocking";
import { withdrawVets } from "../account/vets";
import { endCare } from "../carers/ending";
import type { Context } from "../context";
import { erasedAccounts, users, vetProfiles } from "../db/schema/accounts";
import { carers } from "../db/schema/carers";
import { eraseAccount } from "../erasure/erase-account";

/**
 * Something that a restore must not undo. To add a kind, give its table a `record_revocation` trigger in a migration,
 * and add an entry to `REVOCATION_KINDS`.
 */
export interface RevocationKind {
  /** Does it again to whichever of these subjects the database holds. Doing so twice must be harmless. */
  replay(context: Context, subjects: string[]): Promise<unknown>;
  /** For a restore with no log: takes away all that may have been revoked, and says what the operator must now do. */
  withoutLog?(context: Context): Promise<string>;
}

/** Matches the rows whose id is one of the subjects. */
function isAmong(id: PgColumn, subjects: string[]): SQL {
  return sql`revocation_subject(${id}) = any(${sql.param(subjects)}::text[])`;
}

function usersAmong({ db }: Context, subjects: string[]): Promise<{ id: string }[]> {
  return db.select({ id: users.id }).from(users).where(isAmong(users.id, subjects));
}

export const REVOCATION_KINDS: Record<string, RevocationKind> = {
  "account-erased": {
    async replay(context, subjects) {
      for (const { id } of await usersAmong(context, subjects)) await eraseAccount(context, id);
      // An account that was made after the backup has no row to erase, but its devices must still be told.
      await context.db
        .insert(erasedAccounts)
        .select(sql`select unnest(${sql.param(subjects)}::text[])`)
        .onConflictDoNothing();
    },
    withoutLog: async () =>
      "Accounts deleted or blocked since the backup are back. Use `users erase` and `users block`.",
  },
  "account-blocked": {
    async replay(context, subjects) {
      for (const { id } of await usersAmong(context, subjects)) await setBlocked(context, id, true);
    },
  },
  "carer-removed": {
    replay: (context, subjects) => endCare(context, isAmong(carers.id, subjects)),
    async withoutLog(context) {
      await endCare(context, sql`true`);
      return "Every carer is removed. Tell owners to invite theirs again.";
    },
  },
  "vet-withdrawn": {
    replay: (context, subjects) => withdrawVets(context, isAmong(vetProfiles.userId, subjects)),
    async withoutLog(context) {
      await withdrawVets(context, sql`true`);
      return "Every vet is unverified. Check each licence, then use `vets add` again.";
    },
  },
};
