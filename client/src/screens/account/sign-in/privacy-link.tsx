import type { ReactElement } from "react";
import { Linking } from "react-native";
import { useServerInfo } from "@/account";
import { Button } from "@/ui/button";
import { ErrorState } from "@/ui/states";
import { useAttempt } from "@/ui/use-attempt";

/** Leads to the operator's policy, if they have set one. */
export function PrivacyLink(): ReactElement | null {
  const url = useServerInfo()?.privacyUrl;
  const { failure, attempt } = useAttempt(`No browser would open. The policy is at ${url}`);
  if (!url) return null;
  // In a browser this opens a new tab. expo-linking would leave the page, and with it a call or a typed code.
  const open = (): Promise<void> => attempt(() => Linking.openURL(url));
  return (
    <>
      <Button label="Privacy policy" icon="open-outline" variant="ghost" onPress={open} />
      {failure && <ErrorState message={failure} />}
    </>
  );
}
