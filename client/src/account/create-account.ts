import { CODE_LIFETIME_MS, isRefusal, Refusal, type User } from "@senior-pet-care/core";
import { Mutex } from "async-mutex";
import type { StoreApi } from "zustand/vanilla";
import type { Api, CodeOutcome } from "@/api/create-api";
import { Unreachable } from "@/api/errors";
import type { DeviceMemory } from "@/platform/storage/device-memory";
import { type AccountState, createAccountState, signedInUser } from "./account-state";
import { admit, forget, tenantFor, tenantsOf, vacate } from "./tenancy";

export interface Account {
  state: StoreApi<AccountState>;
  requestCode(email: string): Promise<CodeOutcome>;
  /** Where Sign-in opens: the address last used, and whether a code for it may still be entered. */
  resumeSignIn(): { email: string; awaitsCode: boolean };
  abandonCode(): void;
  /** The address whose reminders would stop if `email` signed in here, for the warning that comes first. */
  displacedBy(email: string): string | null;
  signIn(email: string, code: string): Promise<void>;
  /**
   * Takes effect at once, also offline. The promise settles when the server has been tried. The data is erased, unless
   * it is kept for that address's next sign-in.
   */
  signOut(options?: { keepData: boolean }): Promise<void>;
  deleteAccount(): Promise<void>;
  /** Takes away the banner that says the last account was deleted. */
  dismissDeleted(): void;
  /** Asks about each account that has data here, signed in or not, and gives up those that were deleted. */
  forgetDeleted(): Promise<void>;
  /** Sends an unsent sign-out, and learns of deletions and the server's mode. For each start and return of the network. */
  catchUp(): Promise<void>;
}

interface AccountDependencies {
  server: Api;
  memory: DeviceMemory;
  newUuid(): string;
  now(): number;
}

/** For work that the next `catchUp` repeats. */
function tryLater(error: unknown): void {
  if (!(error instanceof Unreachable || error instanceof Refusal)) console.warn(error);
}

export function createAccount({ server, memory, newUuid, now }: AccountDependencies): Account {
  const state = createAccountState(memory);
  const actAsUser = (): void => server.actAs(signedInUser(state.getState())?.id ?? null);
  // A sign-out that overlapped a sign-in would carry the new tokens, and end it.
  const tokenChanges = new Mutex();

  function update(user: User): void {
    const { resident } = state.getState();
    if (resident?.user.id === user.id) state.setState({ resident: { ...resident, user } });
  }

  async function revokeIfDue(): Promise<void> {
    if (!state.getState().mustRevoke) return;
    await server.revoke();
    state.setState({ mustRevoke: false });
  }

  const tryToRevoke = (): Promise<void> => tokenChanges.runExclusive(revokeIfDue).catch(tryLater);

  function forgetAccount(userId: string): Promise<void> {
    state.setState((current) => forget(current, userId));
    return tryToRevoke();
  }

  async function forgetDeleted(): Promise<void> {
    const checks = tenantsOf(state.getState()).map(async ({ user }) => {
      if (await server.wasDeleted(user.id)) await forgetAccount(user.id);
    });
    await Promise.all(checks).catch(tryLater);
  }

  async function signIn(email: string, code: string): Promise<void> {
    await revokeIfDue();
    const retryKey = state.getState().retryKey ?? newUuid();
    state.setState({ retryKey });
    const user = await server.verify(email, code, retryKey);
    // Under another id, the address's data is either a deleted account's, or the only copy of what a restore lost.
    const earlierId = tenantFor(state.getState(), user, email)?.user.id ?? user.id;
    const wasDeleted = earlierId !== user.id && (await server.wasDeleted(earlierId));
    state.setState((before) => {
      const current = { ...before, ...(wasDeleted && forget(before, earlierId)) };
      return { ...current, ...admit(current, user, email), codeRequest: null, retryKey: null };
    });
  }

  actAsUser();
  state.subscribe(actAsUser);
  server.onSignInEvent((event) => {
    if (event.type === "refreshed") update(event.user);
    else if (event.accountDeleted) void forgetAccount(event.userId);
    else state.setState({ signedIn: false });
  });

  return {
    state,
    requestCode: async (email) => {
      const outcome = await server.requestCode(email);
      state.setState({ codeRequest: { email, atMs: now() }, deleted: false });
      return outcome;
    },
    resumeSignIn: () => {
      const { codeRequest, resident } = state.getState();
      if (!codeRequest) return { email: resident?.email ?? "", awaitsCode: false };
      return { email: codeRequest.email, awaitsCode: now() - codeRequest.atMs < CODE_LIFETIME_MS };
    },
    abandonCode: () => state.setState({ codeRequest: null }),
    displacedBy: (email) => {
      const { resident } = state.getState();
      return resident?.user.role === "owner" && resident.email !== email ? resident.email : null;
    },
    signIn: (email, code) => tokenChanges.runExclusive(() => signIn(email, code)),
    signOut: (options = { keepData: false }) => {
      state.setState((current) => vacate(current, options));
      return tryToRevoke();
    },
    deleteAccount: async () => {
      const user = signedInUser(state.getState());
      await server.http.delete("/account").catch((error: unknown) => {
        if (!isRefusal(error, "account-deleted")) throw error;
      });
      if (user) await forgetAccount(user.id);
    },
    dismissDeleted: () => state.setState({ deleted: false }),
    forgetDeleted,
    catchUp: async () => {
      await Promise.all([
        tryToRevoke(),
        forgetDeleted(),
        server.serverInfo().then((serverInfo) => state.setState({ serverInfo }), tryLater),
      ]);
    },
  };
}
