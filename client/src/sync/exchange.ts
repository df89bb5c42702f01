import {
  MAX_CHANGES_PER_PUSH,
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
import type { QueuedChange } from "@/store/outbox";

const MIN_CHANGES_PER_PUSH = 10;
const MIN_ROWS_PER_PULL = 50;
/** After a timeout. On a link too slow for a full request, trying the same again would never end. */
const SHRINK_BY = 4;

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
  let pushLimit = MAX_CHANGES_PER_PUSH;
  let pullLimit = MAX_ROWS_PER_PULL;
  // A request that was given up on may still arrive, and from a fast clock it would beat the edits that followed it.
  // So it goes again as it was, before them: the server then knows it for a repeat.
  let unanswered: QueuedChange[] = [];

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
    for (;;) {
      if (unanswered.length === 0) unanswered = await store.nextBatch();
      if (unanswered.length === 0) break;
      const part = unanswered.slice(0, pushLimit);
      const outcomes = await send(part.map((queued) => queued.change)).catch((error: unknown) => {
        if (error instanceof TimedOut) pushLimit = Math.max(MIN_CHANGES_PER_PUSH, Math.floor(part.length / SHRINK_BY));
        throw error;
      });
      await store.settle(part, outcomes);
      unanswered = unanswered.slice(part.length);
    }
    pushLimit = MAX_CHANGES_PER_PUSH;
  }

  async function pullPage(): Promise<boolean> {
    const cursor = (await store.cursor()) ?? undefined;
    const { data: page } = await http
      .get<PullPage>("/sync", { params: { cursor, limit: pullLimit } })
      .catch((error: unknown) => {
        if (error instanceof TimedOut) pullLimit = Math.max(MIN_ROWS_PER_PULL, Math.floor(pullLimit / SHRINK_BY));
        throw error;
      });
    if (page.cursor !== cursor) await store.applyPage(page);
    if (!page.more) pullLimit = MAX_ROWS_PER_PULL;
    return page.more;
  }

  return { push: () => turn.runExclusive(push), pullPage: () => turn.runExclusive(pullPage) };
}
