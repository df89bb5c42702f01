import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useUser } from "@/account";
import { queryClient } from "@/api";
import { useStoreStatus } from "@/store";
import { EmptyState, LoadingState } from "@/ui";
import { launch, startup } from "./app-startup";

function Waiting({ hasFailed }: { hasFailed: boolean }): ReactElement {
  const isInOtherTab = useStoreStatus() === "other-tab";
  if (isInOtherTab) {
    return (
      <EmptyState
        icon="copy-outline"
        title="Already open in another tab"
        message="Use that tab, or close it and this one will carry on."
      />
    );
  }
  if (!hasFailed) return <LoadingState label="Opening…" />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="Your data could not be opened"
      message="Check that this device has free storage. In a browser, leave private browsing."
      action={{ label: "Try again", icon: "refresh", onPress: startup.reconcile }}
    />
  );
}

/** Shows its children when nobody is signed in, or once the user's store is open and every feature is running. */
export function StartupGate({ children }: { children: ReactNode }): ReactElement {
  const user = useUser();
  const { userId, phase } = useStore(startup.state);
  useEffect(() => launch(), []);

  if (!user || (userId === user.id && phase === "ready")) {
    return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
  }
  return (
    <View role="main" className="w-full max-w-dialog flex-1 justify-center self-center p-[20px]">
      <Waiting hasFailed={userId === user.id && phase === "failed"} />
    </View>
  );
}
