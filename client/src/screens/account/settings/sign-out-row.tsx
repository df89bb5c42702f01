import type { Role } from "@senior-pet-care/core";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { account } from "@/account";
import { signOutWarning } from "@/account/leaving";
import { isEngaged } from "@/calls/call-state";
import { callServices, endCalls } from "@/calls/services";
import { currentStore } from "@/store";
import { Button, Dialog, ListRow, Text } from "@/ui";

interface Stakes {
  unsentCount: number;
  isInCall: boolean;
}

async function readStakes(): Promise<Stakes> {
  const call = callServices.getState()?.session.store.getState().call;
  return { unsentCount: await currentStore().unsentCount(), isInCall: call !== undefined && isEngaged(call) };
}

export function SignOutRow({ role }: { role: Role }): ReactElement {
  const [stakes, setStakes] = useState<Stakes | null>(null);
  const close = (): void => setStakes(null);

  /** Loses no more changes than the user agreed to. One can be made while the question is open, from an alert. */
  async function signOut({ mayLose }: { mayLose: number }): Promise<void> {
    close();
    // The hang-up needs the tokens that signing out drops.
    await endCalls();
    await account.signOut({ keepData: (await currentStore().unsentCount()) > mayLose });
  }

  return (
    <>
      <ListRow icon="log-out-outline" label="Sign out" onPress={async () => setStakes(await readStakes())} />
      {stakes && (
        <Dialog visible title="Sign out?" onClose={close}>
          <Text tone="secondary">{signOutWarning({ role, ...stakes })}</Text>
          <View className="gap-3">
            {stakes.unsentCount > 0 && (
              <Button label="Sign out and keep changes" onPress={() => signOut({ mayLose: 0 })} />
            )}
            <Button
              label={stakes.unsentCount > 0 ? "Sign out and lose changes" : "Sign out"}
              variant={stakes.unsentCount > 0 ? "ghost-danger" : "danger"}
              onPress={() => signOut({ mayLose: stakes.unsentCount })}
            />
            <Button label="Stay signed in" variant="outline" onPress={close} />
          </View>
        </Dialog>
      )}
    </>
  );
}
