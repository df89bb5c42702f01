import type { Role } from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { account } from "@/account";
import { signOutWarning } from "@/account/leaving";
import { isEngaged } from "@/calls/call-state";
import { callServices, endCalls } from "@/calls/services";
import { currentStore } from "@/store";
import { confirm, ListRow } from "@/ui";

async function askToSignOut(role: Role): Promise<void> {
  const unsentCount = await currentStore().unsentCount();
  const call = callServices.getState()?.session.store.getState().call;
  const isConfirmed = await confirm({
    title: "Sign out?",
    message: signOutWarning({ role, unsentCount, isInCall: call !== undefined && isEngaged(call) }),
    confirmLabel: unsentCount > 0 ? "Sign out and lose changes" : "Sign out",
    cancelLabel: "Stay signed in",
    destructive: true,
  });
  if (!isConfirmed) return;
  // The hang-up needs the tokens that signing out drops.
  await endCalls();
  await account.signOut();
}

export function SignOutRow({ role }: { role: Role }): ReactElement {
  return <ListRow icon="log-out-outline" label="Sign out" onPress={() => askToSignOut(role)} />;
}
