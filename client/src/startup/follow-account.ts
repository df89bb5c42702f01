import { account } from "@/account";
import { onForeground } from "@/platform/foreground";
import { onNetworkChange } from "@/platform/network";

/** Catches the account up with the server now, and whenever the app or the network returns. Its result stops that. */
export function followAccount(): () => void {
  void account.catchUp();
  const subscriptions = [onForeground(account.catchUp), onNetworkChange((online) => online && account.catchUp())];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
