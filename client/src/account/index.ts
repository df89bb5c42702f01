import type { ServerInfo, User } from "@senior-pet-care/core";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { server } from "@/api";
import { newUuid } from "@/platform/ids";
import { deviceMemory } from "@/platform/storage/device-memory";
import { signedInUser } from "./account-state";
import { createAccount } from "./create-account";

export { storeIdOf } from "./account-state";
export { cleanUp } from "./clean-up";
export { telephoneUrl } from "./clinic-phone";

export const account = createAccount({ server, memory: deviceMemory, newUuid, now: () => Date.now() });

/** Known as soon as the app's code runs, offline and in a background task too. */
export function currentUser(): User | null {
  return signedInUser(account.state.getState());
}

export function useUser(): User | null {
  return useStore(account.state, useShallow(signedInUser));
}

/** Null until the server has answered once on this device. */
export function useServerInfo(): ServerInfo | null {
  return useStore(account.state, ({ serverInfo }) => serverInfo);
}
