import type { User } from "@senior-pet-care/core";
import { Mutex } from "async-mutex";
import { createStore, type StoreApi } from "zustand/vanilla";
import { type AccountState, signedInUser, storeIdOf, type Tenant } from "@/account/account-state";
import { cleanUp, type Cleaner } from "@/account/clean-up";

/** Runs while a user is signed in and their store is open. It returns the function that stops it. */
export type Feature = (user: User) => () => void;

export interface Device extends Cleaner {
  /** Waits for as long as another tab holds the store. */
  openStore(userId: string, storeId: string): Promise<unknown>;
  closeStore(): Promise<void>;
}

export interface StartupState {
  /** Whom the phase is about. Screens must not show one user's store to the next. */
  userId: string | null;
  phase: "opening" | "ready" | "failed";
}

export interface Startup {
  state: StoreApi<StartupState>;
  /** Brings the device in line with the account. It runs by itself on each change; call it to try again. */
  reconcile(): Promise<void>;
}

export function createStartup(account: StoreApi<AccountState>, device: Device, features: Feature[]): Startup {
  const state = createStore<StartupState>(() => ({ userId: null, phase: "opening" }));
  const oneAtATime = new Mutex();
  let running: { userId: string; stops: (() => void)[] } | null = null;

  async function stop(): Promise<void> {
    if (!running) return;
    const { stops } = running;
    running = null;
    state.setState({ userId: null, phase: "opening" });
    for (const stopFeature of stops.reverse()) stopFeature();
    await device.closeStore();
  }

  async function start(resident: Tenant): Promise<void> {
    const { user } = resident;
    await device.openStore(user.id, storeIdOf(resident));
    running = { userId: user.id, stops: [] };
    // Sync must not send this store's rows with the tokens of whoever signed in while it opened.
    if (signedInUser(account.getState())?.id !== user.id) return stop();
    for (const feature of features) running.stops.push(feature(user));
    state.setState({ userId: user.id, phase: "ready" });
  }

  async function step(): Promise<void> {
    const { resident, signedIn, mustCancelAlarms } = account.getState();
    const user = signedInUser(account.getState());
    try {
      // Erasing another account's data interrupts nothing, least of all a call.
      if (running?.userId !== user?.id || mustCancelAlarms) await stop();
      await cleanUp(account, device);
      if (resident && signedIn && !running) await start(resident);
    } catch (error) {
      console.error(error);
      await stop();
      state.setState({ userId: user?.id ?? null, phase: "failed" });
    }
  }

  const reconcile = (): Promise<void> => oneAtATime.runExclusive(step);
  account.subscribe(() => void reconcile());
  return { state, reconcile };
}
