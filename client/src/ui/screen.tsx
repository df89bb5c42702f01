import { useFocusEffect, type Href } from "expo-router";
import { createContext, use, useCallback, useState, type ReactElement, type ReactNode } from "react";
import { KeyboardAvoidingView, RefreshControl, ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "./button";
import { goBack } from "./go-back";
import { setPageTitle } from "./page";
import { Text } from "./text";
import { colors } from "./tokens";

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Shows Back. A route says where it leads when there is no screen behind this one. */
  back?: boolean | Href;
  /** Sits beside the title. */
  action?: ReactNode;
  /** Turns on pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  /** Stays in view below the content, and above the keyboard. */
  footer?: ReactNode;
  /** Lets the content use a desk's width, for two columns. */
  wide?: boolean;
  children?: ReactNode;
}

/** A control that ends the header of every screen below its provider. */
export const HeaderShortcut = createContext<ReactNode>(null);

const COLUMN = "w-full self-center px-5";

/** From this text size, a phone's title needs the whole width. In a browser its basis grows with the text. */
const FULL_WIDTH_TITLE_SCALE = 1.3;

function Header({ title, subtitle, back, action }: ScreenProps): ReactElement {
  const basis = useWindowDimensions().fontScale >= FULL_WIDTH_TITLE_SCALE ? "basis-full" : "basis-40";
  return (
    <View className="flex-row items-start gap-1">
      {Boolean(back) && (
        <IconButton
          icon="chevron-back"
          label="Back"
          onPress={() => goBack(typeof back === "boolean" ? undefined : back)}
          className="-ml-3.5"
        />
      )}
      {/* With no room beside the title, the shortcut goes above it. Reversed rows also swap "end" for "start". */}
      <View className="flex-1 flex-row flex-wrap-reverse items-end gap-x-2">
        <View className={`shrink grow flex-row flex-wrap items-start justify-between gap-x-3 gap-y-2 ${basis}`}>
          <View className="min-h-12 shrink grow basis-32 gap-0.5 pt-[9px]">
            <Text variant="headline" heading={1}>
              {title}
            </Text>
            {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
          </View>
          {action}
        </View>
        {use(HeaderShortcut)}
      </View>
    </View>
  );
}

export function Screen({ onRefresh, footer, wide = false, children, ...header }: ScreenProps): ReactElement {
  const column = `${COLUMN} ${wide ? "max-w-[1200px]" : "max-w-column"}`;
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const [isRefreshing, setIsRefreshing] = useState(false);
  useFocusEffect(useCallback(() => setPageTitle(header.title), [header.title]));

  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.teal}
      colors={[colors.teal]}
      progressBackgroundColor={colors.raised}
    />
  );

  return (
    <View role="main" className="flex-1 bg-page" style={{ paddingTop: insets.top }}>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home bar, so the room kept for that is given back.
        keyboardVerticalOffset={frame.y - insets.bottom}
        className="flex-1"
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerClassName="grow"
        >
          <View className={`${column} grow gap-4 pt-3`} style={{ paddingBottom: 24 + (footer ? 0 : insets.bottom) }}>
            <Header {...header} />
            {children}
          </View>
        </ScrollView>
        {Boolean(footer) && (
          <View className="border-t border-line" style={{ paddingBottom: insets.bottom }}>
            <View className={`${column} gap-3 py-3`}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
