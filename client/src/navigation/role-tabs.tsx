import { useIsFocused } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { RAISED_PX, TabBar, type TabEntry } from "./tab-bar";

function TabScene({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  // A browser keeps the other tabs in the page, where the keyboard would still reach them.
  const isFocused = useIsFocused();
  // The bar already clears the home bar; a tab's screen has only the raised button to clear.
  return (
    <SafeAreaInsetsContext value={{ ...insets, bottom: RAISED_PX }}>
      <View className={isFocused ? "flex-1" : "flex-1 web:hidden"}>{children}</View>
    </SafeAreaInsetsContext>
  );
}

function RoleTabs({ entries }: { entries: readonly TabEntry[] }): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => <TabBar entries={entries} {...props} />}
    >
      {entries.map((entry) => "route" in entry && <Tabs.Screen key={entry.route} name={entry.route} />).filter(Boolean)}
    </Tabs>
  );
}

const OWNER_TABS: TabEntry[] = [
  { route: "pets", label: "Pets", icon: "paw-outline" },
  { route: "reminders", label: "Reminders", icon: "alarm-outline" },
  { href: "/log", label: "Log", icon: "add" },
  { route: "consult", label: "Consult", icon: "videocam-outline" },
  { route: "settings", label: "Settings", icon: "settings-outline" },
];

const VET_TABS: TabEntry[] = [
  { route: "queue", label: "Queue", icon: "people-outline" },
  { route: "vet-settings", label: "Settings", icon: "settings-outline" },
];

export function OwnerTabs(): ReactElement {
  return <RoleTabs entries={OWNER_TABS} />;
}

export function VetTabs(): ReactElement {
  return <RoleTabs entries={VET_TABS} />;
}
