import { Mutex } from "async-mutex";
import { createStore as createState } from "zustand/vanilla";
import { newUuid } from "@/platform/ids";
import { openSqlite } from "@/platform/storage/sqlite";
import { acquireStorage } from "@/platform/storage/storage-lock";
import { createStore, type Store } from "./create-store";

export type StoreState =
  | { status: "closed" | "opening" | "other-tab" | "failed" }
  | { status: "open"; userId: string; storeId: string; store: Store };

export const storeState = createState<StoreState>(() => ({ status: "closed" }));

const turn = new Mutex();

function databaseName(storeId: string): string {
  return `${storeId}.db`;
}

async function closeCurrent(): Promise<void> {
  const state = storeState.getState();
  storeState.setState({ status: "closed" }, true);
  if (state.status === "open") await state.store.close();
}

/**
 * Makes this account's store the current one; calling it again, as a background task may, gives the same store.
 * While another tab has the data, the status is "other-tab", and the promise resolves when that tab closes.
 */
export function openStore(userId: string, storeId = userId): Promise<Store> {
  return turn.runExclusive(async () => {
    const state = storeState.getState();
    if (state.status === "open" && state.userId === userId) return state.store;
    await closeCurrent();
    storeState.setState({ status: "opening" }, true);
    try {
      await acquireStorage(() => storeState.setState({ status: "other-tab" }, true));
      const store = await createStore({
        driver: await openSqlite(databaseName(storeId)),
        userId,
        now: () => Date.now(),
        newUuid,
      });
      storeState.setState({ status: "open", userId, storeId, store }, true);
      return store;
    } catch (error) {
      storeState.setState({ status: "failed" }, true);
      throw error;
    }
  });
}

/** Keeps the data, unsent changes included, for this account's next sign-in. */
export function closeStore(): Promise<void> {
  return turn.runExclusive(closeCurrent);
}

/** Deletes an account's data from this device, whether or not its store is open. */
export function clearStore(storeId: string): Promise<void> {
  return turn.runExclusive(async () => {
    const state = storeState.getState();
    if (state.status === "open" && state.storeId === storeId) await closeCurrent();
    await acquireStorage(() => storeState.setState({ status: "other-tab" }, true));
    await (await openSqlite(databaseName(storeId))).destroy();
  });
}

/** For event handlers and other code that runs only while someone is signed in. */
export function currentStore(): Store {
  const state = storeState.getState();
  if (state.status !== "open") throw new Error("No account's data is open on this device");
  return state.store;
}
