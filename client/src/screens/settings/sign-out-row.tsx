import type { Role } from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { account } from "@/account";
import { signOutWarning } from "@/account/leaving";
import { currentStore } from "@/store";
import { confirm, ListRow } from "@/ui";

async function askToSignOut(role: Role): Promise<void> {
  const unsentCount = await currentStore().unsentCount();
  const isConfirmed = await confirm({
    title: "Sign out?",
    message: signOutWarning({ role, unsentCount, isInCall: false }),
    confirmLabel: unsentCount > 0 ? "Sign out and lose changes" : "Sign out",
    cancelLabel: "Stay signed in",
    destructive: true,
  });
  if (!isConfirmed) return;
  await account.signOut();
}

export function SignOutRow({ role }: { role: Role }): ReactElement {
  return <ListRow icon="log-out-outline" label="Sign out" onPress={() => askToSignOut(role)} />;
}
