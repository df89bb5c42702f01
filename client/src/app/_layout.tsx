import "@/ui/global.css";
import { DarkTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useUser } from "@/account";
import { RootStack } from "@/navigation/root-stack";
import { CallBar } from "@/screens/calls/call/call-bar";
import { ReferralCover } from "@/screens/calls/referral/referral-cover";
import { StartupGate } from "@/startup";
import { colors, ConfirmHost } from "@/ui";

export { CrashScreen as ErrorBoundary } from "@/navigation/crash-screen";

/** What the navigator paints behind and between screens. */
const navigationTheme: typeof DarkTheme = {
  ...DarkTheme,
  colors: {
    primary: colors.teal,
    background: colors.page,
    card: colors.card,
    text: colors.main,
    border: colors.line,
    notification: colors.danger,
  },
};

export default function RootLayout(): ReactElement {
  const user = useUser();
  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style="light" />
      <View className="flex-1 bg-page">
        <StartupGate>
          <CallBar />
          <ReferralCover />
          {/* The bar clears the status bar itself, so the screens below measure their safe area anew. */}
          <SafeAreaProvider>
            <RootStack />
          </SafeAreaProvider>
        </StartupGate>
      </View>
      {/* A question must not outlast the account that it was put to. */}
      <ConfirmHost key={user?.id} />
    </ThemeProvider>
  );
}
