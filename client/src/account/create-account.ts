import { isRefusal, Refusal, userSchema, type User } from "@senior-pet-care/core";
import type { StoreApi } from "zustand/vanilla";
import type { Api } from "@/api/create-api";
import { Unreachable } from "@/api/errors";
import type { DeviceMemory } from "@/platform/storage/device-memory";
import { type AccountState, createAccountState, signedInUser } from "./account-state";

export interface Account {
  state: StoreApi<AccountState>;
  requestCode(email: string): Promise<void>;
  /** The address whose reminders would stop if `email` signed in here, for the warning that comes first. */
  displacedBy(email: string): string | null;
  signIn(email: string, code: string): Promise<void>;
  /** Takes effect at once, also offline. The promise settles when the server has been tried. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  setDisplayName(displayName: string): Promise<void>;
  /** Sends an unsent sign-out and reads the server's mode. Call it at start and whenever the network returns. */
  catchUp(): Promise<void>;
}

/** For work that the next `catchUp` repeats. */
function tryLater(error: unknown): void {
  if (!(error instanceof Unreachable || error instanceof Refusal)) console.warn(error);
}

export function createAccount({ server, memory }: { server: Api; memory: DeviceMemory }): Account {
  const state = createAccountState(memory);
  const actAsUser = (): void => server.actAs(signedInUser(state.getState())?.id ?? null);
  let revoking: Promise<void> | undefined;

  function update(user: User): void {
    const { resident } = state.getState();
    if (resident?.user.id === user.id) state.setState({ resident: { ...resident, user } });
  }

  function evict({ deleted }: { deleted: boolean }): void {
    const { resident, mustErase } = state.getState();
    if (!resident) return;
    state.setState({
      resident: null,
      signedIn: false,
      deleted,
      mustRevoke: true,
      mustCancelAlarms: true,
      mustErase: [...mustErase, resident.user.id],
    });
  }

  async function revokeIfDue(): Promise<void> {
    if (!state.getState().mustRevoke) return;
    revoking ??= server
      .revoke()
      .then(() => state.setState({ mustRevoke: false }))
      .finally(() => (revoking = undefined));
    await revoking;
  }

  actAsUser();
  state.subscribe(actAsUser);
  server.onSignInEvent((event) => {
    if (event.type === "refreshed") return update(event.user);
    if (!event.accountDeleted) return state.setState({ signedIn: false });
    evict({ deleted: true });
    revokeIfDue().catch(tryLater);
  });

  return {
    state,
    requestCode: server.requestCode,
    displacedBy: (email) => {
      const { resident } = state.getState();
      return resident?.user.role === "owner" && resident.email !== email ? resident.email : null;
    },
    signIn: async (email, code) => {
      // Sent later, the old sign-out would carry the new cookie and end this sign-in.
      await revokeIfDue();
      const user = await server.verify(email, code);
      const { resident, mustCancelAlarms, mustErase } = state.getState();
      const displaced = resident && resident.user.id !== user.id ? resident : null;
      state.setState({
        resident: { user, email },
        signedIn: true,
        deleted: false,
        mustResend: true,
        mustCancelAlarms: mustCancelAlarms || displaced !== null,
        // The same address with a new id: the account that was here has been deleted.
        mustErase: displaced?.email === email ? [...mustErase, displaced.user.id] : mustErase,
      });
    },
    signOut: async () => {
      evict({ deleted: false });
      await revokeIfDue().catch(tryLater);
    },
    deleteAccount: async () => {
      await server.http.delete("/account").catch((error: unknown) => {
        if (!isRefusal(error, "account-deleted")) throw error;
      });
      evict({ deleted: true });
      await revokeIfDue().catch(tryLater);
    },
    setDisplayName: async (displayName) => {
      update(userSchema.parse((await server.http.put<unknown>("/account", { displayName })).data));
    },
    catchUp: async () => {
      await Promise.all([
        revokeIfDue().catch(tryLater),
        server.serverInfo().then((serverInfo) => state.setState({ serverInfo }), tryLater),
      ]);
    },
  };
}
