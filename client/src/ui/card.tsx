import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";
import { oncePerTap } from "./once-per-tap";
import { Text } from "./text";

interface CardProps {
  /** A small heading at the top left. */
  eyebrow?: string;
  /** Sits at the top right, usually a badge. */
  aside?: ReactNode;
  /** No padding, and a divider between children: for rows. */
  flush?: boolean;
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => void;
  accessibilityLabel?: string;
  className?: string;
  children?: ReactNode;
}

export function Card({
  eyebrow,
  aside,
  flush = false,
  onPress,
  accessibilityLabel,
  className = "",
  children,
}: CardProps): ReactElement {
  const box = `rounded-2xl border border-line bg-card ${flush ? "overflow-hidden" : "gap-3 p-4"} ${className}`;
  const content = (
    <>
      {Boolean(eyebrow || aside) && (
        <View className={`flex-row flex-wrap items-center justify-between gap-2 ${flush ? "px-4 pb-3 pt-4" : ""}`}>
          <Text variant="eyebrow" heading={eyebrow && !onPress ? 2 : undefined} className="shrink">
            {eyebrow}
          </Text>
          {aside}
        </View>
      )}
      {/* Each row draws a divider below itself; the last one falls outside the card. */}
      {flush ? <View className="-mb-px">{children}</View> : children}
    </>
  );
  if (!onPress) return <View className={box}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={oncePerTap(onPress)}
      className={`${box} active:bg-pressed`}
    >
      {content}
    </Pressable>
  );
}
