import { router, type Href } from "expo-router";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import { useState, type ReactElement } from "react";
import { Pressable, View, type LayoutChangeEvent, type PressableProps } from "react-native";
import { Icon, oncePerTap, Text, type IconName } from "@/ui";

/** A tab names its route. An entry with an `href` is the raised button, which opens a screen over the tabs. */
export type TabEntry = { label: string; icon: IconName } & ({ route: string } | { href: Href });

/** How far the raised button stands above the bar. */
export const RAISED_PX = 16;

function TabIcon({ entry, isCurrent }: { entry: TabEntry; isCurrent: boolean }): ReactElement {
  if ("href" in entry) {
    return (
      <View className="h-[56px] w-[56px] items-center justify-center rounded-full border-4 border-card bg-teal">
        <Icon name={entry.icon} tone="page" size={30} />
      </View>
    );
  }
  return (
    <View className="h-[40px] justify-center pt-1">
      <View className={`rounded-full px-3.5 py-[3px] ${isCurrent ? "bg-teal/[.12]" : "bg-transparent"}`}>
        <Icon name={entry.icon} tone={isCurrent ? "teal" : "secondary"} size={24} />
      </View>
    </View>
  );
}

interface TabButtonProps extends Pick<PressableProps, "onLayout"> {
  entry: TabEntry;
  isCurrent: boolean;
  hasIcon: boolean;
  onPress: () => void;
}

function TabButton({ entry, isCurrent, hasIcon, onPress, onLayout }: TabButtonProps): ReactElement {
  const isFilled = !hasIcon && "href" in entry;
  const fill = isFilled ? "bg-teal" : isCurrent ? "bg-teal/[.12]" : "bg-transparent";
  const look = hasIcon ? "justify-end gap-0.5 rounded-lg bg-transparent pb-1.5" : `justify-center rounded-full ${fill}`;
  return (
    <Pressable
      // A tab list may hold only tabs, and the raised button is none, so all are buttons in a navigation landmark.
      role="button"
      aria-label={entry.label}
      aria-current={isCurrent ? "page" : undefined}
      accessibilityState={{ selected: isCurrent }}
      onPress={oncePerTap(onPress)}
      onLayout={onLayout}
      // The width is the same with and without the icon, or the bar could flicker between one row and two.
      className={`min-h-12 min-w-[17%] grow items-center active:opacity-60 web:focus-visible:-outline-offset-2 ${look}`}
    >
      {hasIcon && <TabIcon entry={entry} isCurrent={isCurrent} />}
      <Text variant="caption" tone={isFilled ? "page" : isCurrent ? "teal" : "secondary"} className="font-medium">
        {entry.label}
      </Text>
    </Pressable>
  );
}

/** Labels too large for one row take a second, and the icons go, to leave the screen its room. */
export function TabBar({
  entries,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { entries: readonly TabEntry[] }): ReactElement {
  const currentRoute = state.routes[state.index]?.name;
  const [isOneRow, setIsOneRow] = useState(true);
  // In the first row, a button starts no lower than the raised one's overhang.
  const noteRows = ({ nativeEvent }: LayoutChangeEvent): void => setIsOneRow(nativeEvent.layout.y < 2 * RAISED_PX);
  const overhang = isOneRow && entries.some((entry) => "href" in entry) ? RAISED_PX : 0;
  // The bar's box includes the overhang, since phones deliver no touch outside a parent. Its empty part lets touches through.
  return (
    <View
      role="navigation"
      pointerEvents="box-none"
      style={{ marginTop: -overhang, paddingBottom: insets.bottom }}
      className="items-center"
    >
      <View className="absolute inset-x-0 bottom-0 border-t border-line bg-card" style={{ top: overhang }} />
      <View
        pointerEvents="box-none"
        className={`w-full max-w-column flex-row flex-wrap items-end gap-1 px-0.5 ${isOneRow ? "py-0" : "py-1"}`}
      >
        {entries.map((entry) => (
          <TabButton
            key={entry.label}
            entry={entry}
            isCurrent={"route" in entry && entry.route === currentRoute}
            hasIcon={isOneRow}
            onLayout={entry === entries.at(-1) ? noteRows : undefined}
            onPress={() => ("href" in entry ? router.navigate(entry.href) : navigation.navigate(entry.route))}
          />
        ))}
      </View>
    </View>
  );
}
