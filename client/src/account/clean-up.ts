import type { StoreApi } from "zustand/vanilla";
import type { AccountState } from "./account-state";

export interface Cleaner {
  clearStore(storeId: string): Promise<void>;
  cancelAlerts(): Promise<void>;
}

/** Does the clean-up that the account's state has recorded. It is safe to repeat. */
export async function cleanUp(account: StoreApi<AccountState>, device: Cleaner): Promise<void> {
  if (account.getState().mustCancelAlarms) {
    await device.cancelAlerts();
    account.setState({ mustCancelAlarms: false });
  }
  for (const storeId of account.getState().mustErase) {
    await device.clearStore(storeId);
    account.setState(({ mustErase }) => ({ mustErase: mustErase.filter((id) => id !== storeId) }));
  }
}
