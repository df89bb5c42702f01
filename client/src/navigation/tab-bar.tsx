import { router, type Href } from "expo-router";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Icon, oncePerTap, Text, type IconName } from "@/ui";

/** A tab names its route. An entry with an `href` is the raised button, which opens a screen over the tabs. */
export type TabEntry = { label: string; icon: IconName } & ({ route: string } | { href: Href });

/** How far the raised button stands above the bar. */
export const RAISED_PX = 16;

// Five labels share a phone's width, so they stop growing where other text goes on.
const LABEL_STYLE = { fontSize: 14, lineHeight: 20 };
const LABEL_MAX_SCALE = 1.1;

interface TabButtonProps {
  entry: TabEntry;
  isCurrent: boolean;
  onPress: () => void;
}

function TabButton({ entry, isCurrent, onPress }: TabButtonProps): ReactElement {
  const isRaised = "href" in entry;
  const tone = isCurrent ? "teal" : "secondary";
  return (
    <Pressable
      // A tab list may hold only tabs, and the raised button is none, so all are buttons in a navigation landmark.
      role="button"
      aria-label={entry.label}
      aria-current={isCurrent ? "page" : undefined}
      accessibilityState={{ selected: isCurrent }}
      onPress={oncePerTap(onPress)}
      className="grow basis-[48px] items-center justify-end gap-0.5 rounded-lg pb-1.5 active:opacity-60 web:focus-visible:-outline-offset-2"
    >
      {isRaised ? (
        <View className="h-[56px] w-[56px] items-center justify-center rounded-full border-4 border-card bg-teal">
          <Icon name={entry.icon} tone="page" size={30} />
        </View>
      ) : (
        <View className="h-[40px] justify-center pt-1">
          <View className={`rounded-full px-3.5 py-[3px] ${isCurrent ? "bg-teal/[.12]" : "bg-transparent"}`}>
            <Icon name={entry.icon} tone={tone} size={24} />
          </View>
        </View>
      )}
      <Text
        variant="caption"
        tone={tone}
        maxFontSizeMultiplier={LABEL_MAX_SCALE}
        style={LABEL_STYLE}
        className="font-medium web:whitespace-nowrap"
      >
        {entry.label}
      </Text>
    </Pressable>
  );
}

export function TabBar({
  entries,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { entries: readonly TabEntry[] }): ReactElement {
  const currentRoute = state.routes[state.index]?.name;
  const overhang = entries.some((entry) => "href" in entry) ? RAISED_PX : 0;
  // The bar's box includes the overhang, since phones deliver no touch outside a parent. Its empty part lets touches through.
  return (
    <View
      role="navigation"
      pointerEvents="box-none"
      style={{ marginTop: -overhang, paddingBottom: insets.bottom }}
      className="items-center"
    >
      <View className="absolute inset-x-0 bottom-0 border-t border-line bg-card" style={{ top: overhang }} />
      <View pointerEvents="box-none" className="w-full max-w-column flex-row items-end px-1">
        {entries.map((entry) => (
          <TabButton
            key={entry.label}
            entry={entry}
            isCurrent={"route" in entry && entry.route === currentRoute}
            onPress={() => ("href" in entry ? router.navigate(entry.href) : navigation.navigate(entry.route))}
          />
        ))}
      </View>
    </View>
  );
}
