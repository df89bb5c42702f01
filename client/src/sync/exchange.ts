import {
  FIRST_CURSOR,
  isRefusal,
  MAX_RECORDS_PER_PULL,
  MAX_RECORDS_PER_PUSH,
  parsePullPage,
  SYNC_FORMAT,
  type PullPage,
  type PushReply,
  type StoredRecord,
  type SyncRequest,
} from "@senior-pet-care/core";
import { Mutex } from "async-mutex";
import type { AxiosInstance } from "axios";
import { TimedOut, Unreachable } from "@/api/errors";
import type { Store } from "@/store/create-store";
import type { SyncPosition } from "@/store/households";
import { createHouseholdList } from "./household-list";

const MIN_RECORDS_PER_PUSH = 5;
const MIN_RECORDS_PER_PULL = 50;
/** After a timeout. On a link too slow for a full request, trying the same again would never end. */
const SHRINK_BY = 4;

export interface Exchange {
  /** Resolves when every change in the outbox has been taken or refused. */
  push(): Promise<void>;
  /** Fetches and stores the next page of each household, and says whether sync has more to do. */
  pullPage(): Promise<boolean>;
  /** Makes the next pull ask which households the user is in, and who else is. */
  askForHouseholds(): void;
}

function requestFor({ id, series, receipt }: SyncPosition): SyncRequest {
  return { format: SYNC_FORMAT, household: id || undefined, series, receipt };
}

/** Runs the steps in order. One that fails does not stop the rest, unless it timed out: then the link is at fault. */
async function tryAll(steps: (() => Promise<boolean>)[]): Promise<boolean[]> {
  const [results, failures] = [[] as boolean[], [] as unknown[]];
  for (const step of steps) {
    try {
      results.push(await step());
    } catch (error) {
      if (error instanceof TimedOut) throw error;
      failures.push(error);
    }
  }
  if (failures.length > 0) throw failures[0];
  return results;
}

/** The two halves of sync, for every kind of record. They take turns, so that receipts reach the store in order. */
export function createExchange(store: Store, http: Pick<AxiosInstance, "get" | "post" | "put">): Exchange {
  const list = createHouseholdList(store, http);
  const turn = new Mutex();
  let pushLimit = MAX_RECORDS_PER_PUSH;
  let pullLimit = MAX_RECORDS_PER_PULL;
  /** The page after the one that is being stored, by the request that asked for it. */
  let fetchedAhead: { request: string; page: Promise<PullPage> } | null = null;

  async function send(household: SyncPosition, records: StoredRecord[]): Promise<PushReply> {
    try {
      const { data } = await http.post<PushReply>("/sync", { ...requestFor(household), records });
      // A captive portal answers with a page of its own.
      if (!data.outcomes?.length) throw new Unreachable();
      return data;
    } catch (error) {
      if (error instanceof TimedOut) pushLimit = Math.max(MIN_RECORDS_PER_PUSH, Math.floor(records.length / SHRINK_BY));
      if (!isRefusal(error, "invalid", "too-large")) throw error;
      // The whole request was turned down: halving it finds the record at fault, and lets the others through.
      if (records.length > 1) return send(household, records.slice(0, Math.ceil(records.length / 2)));
      return { outcomes: [{ refusal: error.body }], receipt: household.receipt, from: FIRST_CURSOR, to: FIRST_CURSOR };
    }
  }

  async function pushBatch(household: SyncPosition): Promise<boolean> {
    const batch = (await store.nextBatch(household.id)).slice(0, pushLimit);
    if (batch.length === 0) return false;
    await store.applyOutcomes(household.id, batch, await send(household, batch));
    return true;
  }

  async function fetchPage(household: SyncPosition): Promise<PullPage> {
    const params = { ...requestFor(household), cursor: household.cursor ?? undefined, limit: pullLimit };
    const { data } = await http.get<string>("/sync", { params, responseType: "text" }).catch((error: unknown) => {
      if (error instanceof TimedOut) pullLimit = Math.max(MIN_RECORDS_PER_PULL, Math.floor(pullLimit / SHRINK_BY));
      throw error;
    });
    const page = parsePullPage(data);
    if (!page) throw new Unreachable();
    return page;
  }

  /** In a long history, the network fetches one page while SQLite stores the last. */
  async function pullOne(household: SyncPosition): Promise<boolean> {
    const nameOf = ({ series, receipt, cursor }: SyncPosition): string => `${series} ${receipt} ${cursor}`;
    const ahead = fetchedAhead?.request === nameOf(household) ? fetchedAhead.page : null;
    if (ahead) fetchedAhead = null;
    const page = await (ahead ?? fetchPage(household));
    if (page.more && !fetchedAhead) {
      const next = { ...household, receipt: page.receipt, cursor: page.cursor };
      fetchedAhead = { request: nameOf(next), page: fetchPage(next) };
    }
    const [stored] = await Promise.allSettled([store.applyPage(household.id, page), fetchedAhead?.page]);
    if (stored.status === "rejected") throw stored.reason;
    // Last, so that it never holds up a page.
    if (!page.more) await list.reportAlerts(household.id);
    return page.more || (await store.nextBatch(household.id)).length > 0;
  }

  /** Throws the error again unless it can be cured. Says whether the household has more to do. */
  async function recover({ id }: SyncPosition, error: unknown): Promise<boolean> {
    fetchedAhead = null;
    if (isRefusal(error, "went-back")) {
      await store.compareAgain(id);
      return true;
    }
    if (!isRefusal(error, "not-found")) throw error;
    // Only the list can say that access has ended, and so erase anything.
    list.markStale();
    await list.refresh();
    if ((await store.households()).some((held) => held.id === id)) throw error;
    return false;
  }

  /** Takes one step in each household, and says whether any has more to do. */
  async function inEachHousehold(step: (household: SyncPosition) => Promise<boolean>): Promise<boolean> {
    const steps = (await store.households()).map(
      (household) => () => step(household).catch((error: unknown) => recover(household, error)),
    );
    return (await tryAll(steps)).includes(true);
  }

  return {
    askForHouseholds: list.markStale,
    push: () =>
      turn.runExclusive(async () => {
        // A page that was fetched before a push would bring an older receipt than the push's.
        while (await inEachHousehold(pushBatch)) fetchedAhead = null;
        pushLimit = MAX_RECORDS_PER_PUSH;
      }),
    pullPage: () =>
      turn.runExclusive(async () => {
        const [, hasMore = false] = await tryAll([
          () => list.refresh().then(() => false),
          () => inEachHousehold(pullOne),
        ]);
        if (!hasMore) [pullLimit, fetchedAhead] = [MAX_RECORDS_PER_PULL, null];
        return hasMore;
      }),
  };
}

/** Pushes, and pulls one page even if some household's push failed. Says whether there is more to do. */
export async function syncStep({ push, pullPage }: Pick<Exchange, "push" | "pullPage">): Promise<boolean> {
  return (await tryAll([() => push().then(() => false), pullPage])).includes(true);
}

export async function syncFully(exchange: Exchange): Promise<void> {
  while (await syncStep(exchange));
}
