import { MINUTE_MS } from "@senior-pet-care/core";
import { useEffect, useState, type ReactElement } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { account } from "@/account";
import type { CodeOutcome } from "@/api";
import { Card } from "@/ui/card";
import { Logo } from "@/ui/logo";
import { Text } from "@/ui/text";
import { setPageTitle } from "@/ui/page";
import { PrivacyLink } from "./privacy-link";
import { CodeStep } from "./code-step";
import { EmailStep } from "./email-step";
import { SignInBanners } from "./sign-in-banners";

export function SignInScreen(): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const [{ email, awaitsCode }, setStep] = useState(account.resumeSignIn);
  const [request, setRequest] = useState<CodeOutcome>();
  useEffect(() => setPageTitle("Sign in"), []);
  // A device that is left on this screen has no other way to hear that its account was deleted.
  useEffect(() => {
    const timer = setInterval(account.forgetDeleted, MINUTE_MS);
    return () => clearInterval(timer);
  }, []);

  useEffect(
    () => account.state.subscribe((now, before) => now.deleted && !before.deleted && setStep(account.resumeSignIn())),
    [],
  );

  function askForCode(address: string, outcome: CodeOutcome): void {
    setRequest(outcome);
    setStep({ email: address, awaitsCode: true });
  }

  function askForAddress(): void {
    account.abandonCode();
    setStep({ email, awaitsCode: false });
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
            <SignInBanners />
            <Card>
              {awaitsCode ? (
                <CodeStep email={email} firstOutcome={request} onBack={askForAddress} />
              ) : (
                <EmailStep key={email} initialEmail={email} onSent={askForCode} />
              )}
            </Card>
            <PrivacyLink />
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}
