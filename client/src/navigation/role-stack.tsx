import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { useNotificationRoute } from "@/reminders";

/** A role's tabs, and the screens that open over them. */
export function RoleStack(): ReactElement {
  useNotificationRoute();
  return <Stack screenOptions={{ headerShown: false }} />;
}
