import { randomUUID } from "node:crypto";
import { existsSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { onTestFinished } from "vitest";
import { createApi } from "@/api/create-api";
import { startNetwork } from "@/api/testing/network";
import { createSecureVault } from "@/api/token-vault";
import { createStartup } from "@/startup/create-startup";
import type { Store } from "@/store/create-store";
import { openTestStore } from "@/store/testing/test-store";
import { signedInUser } from "../account-state";
import { createAccount } from "../create-account";

/** The real account, start-up, HTTP client and SQLite files. Only the OS's keychain, storage and alerts are faked. */
export async function startPhone(serverUrl: string) {
  const network = await startNetwork(serverUrl);
  const folder = mkdtempSync(join(tmpdir(), "senior-pet-care-phone-"));
  const fileOf = (userId: string) => join(folder, `${userId}.db`);
  const os = {
    keychain: new Map<string, string>(),
    storage: new Map<string, string>(),
    /** The users whose alerts are set. */
    alerts: new Set<string>(),
    isDiskBroken: false,
    clockAheadMs: 0,
  };
  let store: Store | undefined;

  async function closeStore() {
    await store?.close();
    store = undefined;
  }

  async function launch() {
    await closeStore();
    const server = createApi({
      serverUrl: network.url,
      vault: createSecureVault({
        read: async (key) => os.keychain.get(key) ?? null,
        write: async (key, value) => void os.keychain.set(key, value),
        remove: async (key) => void os.keychain.delete(key),
      }),
    });
    const account = createAccount({
      server,
      newUuid: randomUUID,
      now: () => Date.now() + os.clockAheadMs,
      memory: { read: (key) => os.storage.get(key) ?? null, write: (key, value) => void os.storage.set(key, value) },
    });
    const running = new Set<string>();
    const startup = createStartup(
      account.state,
      {
        openStore: async (userId, storeId) => (store = await openTestStore({ userId, path: fileOf(storeId) })),
        closeStore,
        clearStore: async (storeId) => {
          if (os.isDiskBroken) throw new Error("The disk failed");
          rmSync(fileOf(storeId), { force: true });
        },
        cancelAlerts: async () => os.alerts.clear(),
      },
      [
        ({ id }) => {
          os.alerts.add(id);
          running.add(id);
          return () => running.delete(id);
        },
      ],
    );
    await startup.reconcile();
    const user = () => signedInUser(account.state.getState());
    return {
      account,
      server,
      startup,
      running,
      user,
      store: () => store!,
      settled: startup.reconcile,
      async signIn(email: string) {
        await account.signIn(email, "000000");
        await startup.reconcile();
        return user()!;
      },
    };
  }

  onTestFinished(async () => {
    network.close();
    await closeStore();
    rmSync(folder, { recursive: true });
  });
  return { os, network, launch, hasDataOf: (userId: string) => existsSync(fileOf(userId)) };
}
