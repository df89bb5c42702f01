import {
  MAX_ROWS_PER_PULL,
  isRefusal,
  type Change,
  type ChangeOutcome,
  type PullPage,
  type PushReply,
} from "@senior-pet-care/core";
import { Mutex } from "async-mutex";
import type { AxiosInstance } from "axios";
import { TimedOut } from "@/api/errors";
import type { Store } from "@/store/create-store";

const MIN_ROWS_PER_PULL = 50;

export interface Exchange {
  /** Resolves when every queued change has been taken or refused. */
  push(): Promise<void>;
  /** Fetches and stores one page, and says whether there are more. */
  pullPage(): Promise<boolean>;
}

/**
 * The two halves of sync, for every kind of record. They take turns, so each answer from the server is at least as
 * new as the one before, and the store can take it without comparing stamps.
 */
export function createExchange(store: Store, http: Pick<AxiosInstance, "get" | "post">): Exchange {
  const turn = new Mutex();
  let limit = MAX_ROWS_PER_PULL;

  async function send(changes: Change[]): Promise<ChangeOutcome[]> {
    try {
      return (await http.post<PushReply>("/sync", { changes })).data.outcomes;
    } catch (error) {
      if (!isRefusal(error, "invalid", "too-large")) throw error;
      if (changes.length === 1) return [{ result: "refused", refusal: error.body }];
      // The whole request was turned down: halving it finds the change at fault, and lets the others through.
      const half = Math.ceil(changes.length / 2);
      return [...(await send(changes.slice(0, half))), ...(await send(changes.slice(half)))];
    }
  }

  async function push(): Promise<void> {
    for (let batch = await store.nextBatch(); batch.length > 0; batch = await store.nextBatch()) {
      await store.settle(batch, await send(batch.map((queued) => queued.change)));
    }
  }

  async function pullPage(): Promise<boolean> {
    const cursor = (await store.cursor()) ?? undefined;
    const { data: page } = await http.get<PullPage>("/sync", { params: { cursor, limit } }).catch((error: unknown) => {
      // On a link too slow for a full page, asking for the same again would never end.
      if (error instanceof TimedOut) limit = Math.max(MIN_ROWS_PER_PULL, Math.floor(limit / 4));
      throw error;
    });
    if (page.cursor !== cursor) await store.applyPage(page);
    if (!page.more) limit = MAX_ROWS_PER_PULL;
    return page.more;
  }

  return { push: () => turn.runExclusive(push), pullPage: () => turn.runExclusive(pullPage) };
}
