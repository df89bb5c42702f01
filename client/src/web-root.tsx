// The web app is two scripts. This file's imports are the first, which is all that a newcomer waits for: Sign-in.
// The router and everything behind it are the second, which the service worker stores in the meantime.
//
// So what Sign-in shows imports each part of the UI kit from its own file, since "@/ui" brings the router and charts.
import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, type ComponentType, type ReactElement } from "react";
import { View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { createStore, useStore } from "zustand";
import { account } from "@/account";
import { isDeviceEmpty } from "@/account/account-state";
import { queryClient } from "@/api";
import { SignInScreen } from "@/screens/account/sign-in/sign-in-screen";
import { followAccount } from "@/startup/follow-account";
import { ErrorState, LoadingState } from "@/ui/states";

function FirstSignIn(): ReactElement {
  useEffect(() => followAccount(), []);
  return (
    <QueryClientProvider client={queryClient}>
      <SafeAreaProvider>
        <SignInScreen />
      </SafeAreaProvider>
    </QueryClientProvider>
  );
}

const MESSAGE_CLASS = "w-full max-w-dialog flex-1 justify-center self-center p-[20px]";

function Loading(): ReactElement {
  return (
    <View role="main" className={MESSAGE_CLASS}>
      <LoadingState label="Opening…" />
    </View>
  );
}

function LoadFailed(): ReactElement {
  return (
    <View role="main" className={MESSAGE_CLASS}>
      <ErrorState
        title="The app could not be loaded"
        message="Check your connection."
        onRetry={() => location.reload()}
      />
    </View>
  );
}

// React.lazy would keep its fallback up for 300 ms at every signed-in start.
const page = createStore<{ Shown: ComponentType }>(() => ({ Shown: FirstSignIn }));

const importApp = (): Promise<{ App: ComponentType }> => import("expo-router/build/qualified-entry");

function loadAppIfNeeded(): void {
  if (page.getState().Shown !== FirstSignIn) return;
  const state = account.state.getState();
  if (isDeviceEmpty(state)) {
    // It loads while the user looks for the mailed code. If that fails, it is tried again once they have signed in.
    if (state.codeRequest) importApp().catch(console.warn);
    return;
  }
  page.setState({ Shown: Loading });
  importApp().then(
    ({ App }) => page.setState({ Shown: App }),
    (error: unknown) => {
      console.error(error);
      page.setState({ Shown: LoadFailed });
    },
  );
}

loadAppIfNeeded();
account.state.subscribe(loadAppIfNeeded);

export function WebRoot(): ReactElement {
  const { Shown } = useStore(page);
  return <Shown />;
}
