import { QueryObserver } from "@tanstack/react-query";
import { Platform } from "react-native";
import { account } from "@/account";
import { api, queryClient } from "@/api";
import { showNotification } from "@/platform/calls/notifications";
import { localPushGateway } from "./push-gateway";

/** A query, so that a registration made offline is sent when the network returns. */
export const pushRegistration = {
  queryKey: ["push-registration"],
  staleTime: Infinity,
  async queryFn(): Promise<string> {
    const pushToken = await localPushGateway.register();
    await api.put("/device-token", { pushToken, platform: Platform.OS });
    return pushToken;
  },
};

/** No vendor is fitted, so only a local server's stand-in is registered. */
export function followPush(): () => void {
  const options = (): typeof pushRegistration & { enabled: boolean } => ({
    ...pushRegistration,
    enabled: account.state.getState().serverInfo?.local === true,
  });
  const registration = new QueryObserver(queryClient, options());
  const stops = [
    registration.subscribe(() => {}),
    account.state.subscribe(
      (now, before) => now.serverInfo !== before.serverInfo && registration.setOptions(options()),
    ),
    localPushGateway.onMessage((message) => void showNotification({ id: "consult-push", ...message })),
  ];
  return () => stops.forEach((stop) => stop());
}
