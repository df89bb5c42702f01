import { idField, optional, serverInfoSchema, userSchema, type User } from "@senior-pet-care/core";
import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { DeviceMemory } from "@/platform/storage/device-memory";

const KEY = "account";

/** An account that has data on this device. */
const tenantSchema = z.object({ user: userSchema, email: z.string(), storeId: idField.optional() });

/** What the device remembers, so that the app opens offline. It holds no token. */
const stateSchema = z.object({
  /** Whose data and alerts are on this device. They stay when the server ends the sign-in. */
  resident: optional(tenantSchema),
  /** Accounts whose data waits, with no alerts, for their next sign-in. */
  kept: z.array(tenantSchema).default([]),
  /** The address that a code was last asked for, in case the app closes while the user reads the mail. */
  codeRequest: optional(z.object({ email: z.string(), atMs: z.number() })),
  /** Lets a code be entered again after the reply was lost. It is no use without the code. */
  retryKey: optional(idField),
  signedIn: z.boolean().default(false),
  /** The last resident's account was deleted, which Sign-in confirms. */
  deleted: z.boolean().default(false),
  serverInfo: optional(serverInfoSchema),
  /** A sign-out that the server has not heard of yet. */
  mustRevoke: z.boolean().default(false),
  /**
   * Clean-up is recorded before it starts, so that it finishes even if the app is killed half way. This cancels the
   * alerts, under the name that devices have stored.
   */
  mustCancelAlarms: z.boolean().default(false),
  /** Store ids. */
  mustErase: z.array(idField).default([]),
});

export type AccountState = z.output<typeof stateSchema>;
export type Tenant = z.output<typeof tenantSchema>;

/** Names the tenant's database: the id that their account had when it was first opened here. */
export function storeIdOf({ storeId, user }: Tenant): string {
  return storeId ?? user.id;
}

export function signedInUser({ resident, signedIn }: AccountState): User | null {
  return signedIn && resident ? resident.user : null;
}

/** No account has data or alerts here, and none are waiting to be cleaned up. */
export function isDeviceEmpty({ resident, kept, mustErase, mustCancelAlarms }: AccountState): boolean {
  return !resident && kept.length === 0 && mustErase.length === 0 && !mustCancelAlarms;
}

/** iOS's keychain outlives an uninstall, and a cookie outlives a page's storage: whatever was left there is ended. */
const FIRST_RUN = JSON.stringify({ mustRevoke: true });

export function createAccountState(memory: DeviceMemory): StoreApi<AccountState> {
  const load = (): AccountState => stateSchema.parse(JSON.parse(memory.read(KEY) ?? FIRST_RUN));
  const state = createStore(load);
  state.subscribe((next) => memory.write(KEY, JSON.stringify(stateSchema.parse(next))));
  memory.onOutsideChange?.(() => state.setState(load()));
  return state;
}
