import { useEffect, useState, type ReactElement } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { account } from "@/account";
import { useOnline } from "@/platform/network";
import { Banner, Card, Logo, Text } from "@/ui";
import { setPageTitle } from "@/ui/page";
import { CodeStep } from "./code-step";
import { EmailStep } from "./email-step";

function Notice(): ReactElement | null {
  const { resident, signedIn, deleted } = useStore(account.state);
  if (!useOnline()) {
    return <Banner tone="warning" icon="cloud-offline-outline" title="You're offline" message="Connect to sign in." />;
  }
  if (deleted) return <Banner tone="success" message="Your account and its data have been deleted." />;
  if (!resident || signedIn) return null;
  return <Banner title="Please sign in again" message="Everything that you saved is still on this device." />;
}

export function SignInScreen(): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const [email, setEmail] = useState(() => account.state.getState().resident?.email ?? "");
  const [isSent, setIsSent] = useState(false);
  useEffect(() => setPageTitle("Sign in"), []);

  function askForCode(address: string): void {
    setEmail(address);
    setIsSent(true);
  }

  return (
    <View role="main" className="flex-1 bg-page" style={{ paddingTop: top, paddingBottom: bottom }}>
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow justify-center p-[20px]">
          <View className="w-full max-w-dialog gap-6 self-center">
            <View className="items-center gap-2">
              <Logo size={88} />
              <Text variant="headline" heading={1} className="text-center">
                Senior Pet Care
              </Text>
              <Text tone="secondary" className="text-center">
                Daily health logs, medication reminders and a vet to call, for your old friend.
              </Text>
            </View>
            <Notice />
            <Card>
              {isSent ? (
                <CodeStep email={email} onBack={() => setIsSent(false)} />
              ) : (
                <EmailStep initialEmail={email} onSent={askForCode} />
              )}
            </Card>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}
