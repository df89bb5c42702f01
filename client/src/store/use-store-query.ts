import {
  QueryClient,
  skipToken,
  useQuery,
  type Query,
  type QueryFunctionContext,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useStore } from "zustand";
import type { Store } from "./create-store";
import { storeState } from "./current-store";
import type { StoreChange, Topic } from "./database";
import { withRememberedReads } from "./remembered-reads";

// Apart from the server's queries: these never wait for the network, and only a change makes them stale.
const queries = new QueryClient({
  defaultOptions: { queries: { networkMode: "always", staleTime: Infinity, gcTime: Infinity, retry: false } },
});

async function refresh({ topics }: StoreChange): Promise<void> {
  const predicate = (query: Query): boolean => (query.queryKey[0] as Topic[]).some((topic) => topics.has(topic));
  // What no screen shows is dropped, so that a form never opens on values from before the change.
  queries.removeQueries({ predicate, type: "inactive" });
  await queries.cancelQueries({ predicate });
  await queries.invalidateQueries({ predicate });
}

const shownStores = new WeakMap<Store, Store>();

storeState.subscribe((state) => {
  queries.clear();
  if (state.status !== "open") return;
  shownStores.set(state.store, withRememberedReads(state.store));
  state.store.subscribe((change) => void refresh(change));
});

/** Reads the current store, and again whenever one of `topics` changes. `key` must hold all that `read` depends on. */
export function useStoreQuery<Data, Part = Data>(
  topics: Topic[],
  key: unknown[],
  read: (store: Store, context: Pick<QueryFunctionContext, "signal">) => Promise<Data>,
  select?: (data: Data) => Part,
): UseQueryResult<Part> {
  const state = useStore(storeState);
  const open = state.status === "open" ? state : null;
  return useQuery(
    {
      queryKey: [topics, open?.userId, ...key],
      queryFn: open ? (context) => read(shownStores.get(open.store)!, context) : skipToken,
      select,
    },
    queries,
  );
}
