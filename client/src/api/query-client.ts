import { focusManager, onlineManager, QueryClient } from "@tanstack/react-query";
import { onVisibilityChange } from "@/platform/foreground";
import { isOnline, onNetworkChange } from "@/platform/network";
import { TimedOut, Unreachable } from "./errors";

onlineManager.setOnline(isOnline());
onlineManager.setEventListener(onNetworkChange);
focusManager.setEventListener(onVisibilityChange);

export const queryClient = new QueryClient({
  defaultOptions: {
    // A slow request has already had its 15 seconds, so the user is told.
    queries: {
      retry: (failures, error) => failures < 1 && error instanceof Unreachable && !(error instanceof TimedOut),
    },
    // A tap made offline fails at once. It must not be replayed later, when nobody expects it.
    mutations: { networkMode: "always" },
  },
});
