import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { useUser } from "@/account";

/** A route whose guard is false does not exist, and asking for it leads to the index. */
export function RootStack(): ReactElement {
  const role = useUser()?.role;
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={!role}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
      <Stack.Protected guard={role === "owner"}>
        <Stack.Screen name="(owner)" />
      </Stack.Protected>
      <Stack.Protected guard={role === "vet"}>
        <Stack.Screen name="(vet)" />
      </Stack.Protected>
      <Stack.Protected guard={Boolean(role)}>
        <Stack.Screen name="call" options={{ animation: "none" }} />
        <Stack.Screen name="check" />
      </Stack.Protected>
    </Stack>
  );
}
