import { isDated, type SyncRequest } from "@senior-pet-care/core";
import { Semaphore } from "async-mutex";
import { and, count, eq, isNotNull } from "drizzle-orm";
import { refusalFor } from "../account/authenticate";
import type { Context } from "../context";
import { batched } from "../db/batched";
import type { Db } from "../db/driver";
import { users } from "../db/schema/accounts";
import { ledgers, records } from "../db/schema/records";
import { holdAccess, peopleAround, type Access } from "./access";
import { applyConsequences } from "./consequences";
import { decide, type Change, type Counts, type Decision } from "./decide";
import { announceHouseholds, announceRecords } from "./events";
import { IS_UNDATED } from "./reads";
import { dropOldSeries } from "./receipts";
import { wentBack } from "./refusals";
import { createStorage, type Snapshot, type Wanted, type Write } from "./storage";

const MOST_CHANGES_SHARED = 8;
/** Well under the pool's size, so that large writes never take every connection. */
const MOST_TRANSACTIONS = 3;

type Receipt = Pick<Wanted, "series"> & Pick<SyncRequest, "receipt">;
type Written = Decision & Pick<Snapshot, "receipt" | "carerIds">;

/** The one way in which records are written. Call it in the household's turn. */
export type WriteRecords = (access: Access, changes: Change[], receipt?: Receipt) => Promise<Written>;

interface Statements {
  load(wanted: Wanted): Promise<Snapshot | null | undefined>;
  commit(write: Write): Promise<number | null | undefined>;
}

async function lockLedger(context: Context, tx: Db, ownerId: string): Promise<void> {
  // The user is locked first, as erasing an account does, so the two wait for each other and never deadlock.
  const [user] = await tx.select({ id: users.id }).from(users).where(eq(users.id, ownerId)).for("no key update");
  if (!user) throw await refusalFor({ ...context, db: tx }, ownerId);
  await tx
    .insert(ledgers)
    .values({ ownerId, version: 0, bytes: 0 })
    .onConflictDoUpdate({ target: ledgers.ownerId, set: { version: ledgers.version } });
}

async function countUndated(tx: Db, ownerId: string): Promise<Counts> {
  const rows = await tx
    .select({ kind: records.kind, count: count() })
    .from(records)
    .where(and(eq(records.ownerId, ownerId), IS_UNDATED, isNotNull(records.edits)))
    .groupBy(records.kind);
  return Object.fromEntries(rows.map((row) => [row.kind, row.count]));
}

/**
 * A write loads the records, decides, and commits if the household has not changed since. Most are a few logs or doses,
 * which share those two statements with other households' and take no lock. The rest, a carer's, and any that meet
 * another process's write, do the same in a transaction of their own.
 */
export function createWriter(context: Context): WriteRecords {
  const storage = createStorage(context.db);
  const shared: Statements = { load: batched(storage.load), commit: batched(storage.commit) };
  const transactions = new Semaphore(MOST_TRANSACTIONS);

  return async (asked, changes, { series, receipt } = { series: null, receipt: 0 }) => {
    const { ownerId } = asked;

    async function attempt(access: Access, { load, commit }: Statements, counts: Counts): Promise<Written | null> {
      const snapshot = await load({ ownerId, series, addresses: changes.map(({ address }) => address) });
      if (!snapshot) return null;
      if (snapshot.receipt < receipt) throw wentBack();
      const { outcomes, changed, write } = await decide(access, changes, snapshot, counts, context.now());
      const newReceipt = await commit({ series, ...write });
      if (typeof newReceipt !== "number") return null;
      return { outcomes, changed, write, receipt: newReceipt, carerIds: snapshot.carerIds };
    }

    async function attemptAlone(tx: Db): Promise<Written> {
      const access = await holdAccess({ ...context, db: tx }, asked);
      await lockLedger(context, tx, ownerId);
      const { load, commit } = createStorage(tx);
      const written = await attempt(
        access,
        { load: async (wanted) => (await load([wanted]))[0], commit: async (write) => (await commit([write]))[0] },
        await countUndated(tx, ownerId),
      );
      if (!written) throw new Error("A locked household changed");
      await applyConsequences(tx, ownerId, written.changed);
      return written;
    }

    const canShare =
      !asked.carer && changes.length <= MOST_CHANGES_SHARED && changes.every(({ address }) => isDated(address.kind));
    const written =
      (canShare && (await attempt(asked, shared, {}))) ||
      (await transactions.runExclusive(() => context.db.transaction(attemptAlone)));

    if (written.receipt === 1) await dropOldSeries(context.db, ownerId);
    if (written.changed.length > 0) {
      const petIds = [...new Set(written.changed.flatMap(({ petId }) => petId ?? []))];
      announceRecords(context, { ownerId, carerIds: written.carerIds, petIds });
    }
    if (written.changed.some(({ kind }) => kind === "profiles")) {
      announceHouseholds(context, await peopleAround(context.db, ownerId));
    }
    return written;
  };
}
