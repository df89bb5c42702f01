import { randomUUID } from "node:crypto";
import type { Role, User } from "@senior-pet-care/core";
import { QueryClientProvider } from "@tanstack/react-query";
import { cleanup } from "@testing-library/react-native";
import { Stack } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import type { ComponentType } from "react";
import { account } from "@/account";
import { queryClient } from "@/api";
import { closeStore, openStore, type Store } from "@/store";
import { ConfirmHost } from "@/ui";

afterEach(async () => {
  cleanup();
  queryClient.clear();
  await closeStore();
});

/** Signs a new user in on the device, and opens their store: real SQLite, empty. No server is involved. */
export async function signInOnDevice(role: Role = "owner"): Promise<{ user: User; store: Store }> {
  const user = { id: randomUUID(), role, displayName: "" };
  account.state.setState({ resident: { user, email: `${role}@example.com` }, signedIn: true });
  return { user, store: await openStore(user.id) };
}

function Layout() {
  return (
    <QueryClientProvider client={queryClient}>
      <Stack screenOptions={{ headerShown: false }} />
      <ConfirmHost />
    </QueryClientProvider>
  );
}

const Elsewhere = () => null;

/**
 * Shows a screen in the real router, at `url`; `route` is its file's pattern if that differs, as "pets/[id]". Every
 * other address is an empty screen, so `expect(screen).toHavePathname(…)` tells where it led. Turns on fake timers.
 */
export function renderScreen(Screen: ComponentType, { url = "/screen", route = url.slice(1).split("?")[0] } = {}) {
  return renderRouter(
    { _layout: Layout, index: Elsewhere, "[...elsewhere]": Elsewhere, [route]: () => <Screen /> },
    { initialUrl: url },
  );
}
