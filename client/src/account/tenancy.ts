import type { User } from "@senior-pet-care/core";
import { storeIdOf, type AccountState, type Tenant } from "./account-state";

// Whose data is on this device, and what becomes of it. Each function gives the changes to make to the state.

type Changes = Partial<AccountState>;

export function tenantsOf({ resident, kept }: AccountState): Tenant[] {
  return resident ? [resident, ...kept] : kept;
}

/** The resident leaves, and their reminders stop. Their data waits for their next sign-in, or is erased. */
export function vacate({ resident, kept, mustErase }: AccountState, { keepData }: { keepData: boolean }): Changes {
  if (!resident) return {};
  return {
    resident: null,
    signedIn: false,
    mustRevoke: true,
    mustCancelAlarms: true,
    ...(keepData ? { kept: [...kept, resident] } : { mustErase: [...mustErase, storeIdOf(resident)] }),
  };
}

/** For an account that the server says was deleted. */
export function forget(state: AccountState, userId: string): Changes {
  if (state.resident?.user.id === userId) return { ...vacate(state, { keepData: false }), deleted: true };
  const gone = state.kept.find(({ user }) => user.id === userId);
  if (!gone) return {};
  return { kept: state.kept.filter((tenant) => tenant !== gone), mustErase: [...state.mustErase, storeIdOf(gone)] };
}

/** The data that a sign-in would take up. Its id is another if a restore lost the account, or if that was deleted. */
export function tenantFor(state: AccountState, { role }: User, email: string): Tenant | undefined {
  return tenantsOf(state).find((tenant) => tenant.email === email && tenant.user.role === role);
}

/** Makes the user the resident. If their address had a deleted account here, `forget` that first. */
export function admit(state: AccountState, user: User, email: string): Changes {
  const own = tenantFor(state, user, email);
  return {
    resident: { user, email, storeId: own && storeIdOf(own) },
    kept: tenantsOf(state).filter((tenant) => tenant !== own),
    signedIn: true,
    deleted: false,
    mustRevoke: false,
    mustCancelAlarms: state.mustCancelAlarms || (state.resident !== null && state.resident !== own),
  };
}
