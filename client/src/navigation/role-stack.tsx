import { Stack } from "expo-router";
import type { ReactElement } from "react";

/** A role's tabs, and the screens that open over them. */
export function RoleStack(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
