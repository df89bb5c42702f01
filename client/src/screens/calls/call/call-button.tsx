import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Icon, oncePerTap, Text, type IconName } from "@/ui";

const LOOKS = {
  plain: { disc: "bg-line-strong", tone: "main" },
  engaged: { disc: "bg-main", tone: "page" },
  danger: { disc: "bg-danger", tone: "page" },
} as const;

interface CallButtonProps {
  icon: IconName;
  label: string;
  /** What a press does, where the label is too short to say. It should contain the label. */
  accessibilityLabel?: string;
  look?: keyof typeof LOOKS;
  disabled?: boolean;
  /** Leaves the label to screen readers, where room is short. */
  compact?: boolean;
  onPress: () => void;
}

export function CallButton({
  icon,
  label,
  accessibilityLabel = label,
  look = "plain",
  disabled = false,
  compact = false,
  onPress,
}: CallButtonProps): ReactElement {
  const { disc, tone } = LOOKS[look];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={oncePerTap(onPress)}
      className={`min-w-[56px] items-center gap-[4px] rounded-2xl active:opacity-60 ${disabled ? "opacity-40" : "opacity-100"}`}
    >
      <View
        className={`items-center justify-center rounded-full ${compact ? "h-[48px] w-[48px]" : "h-[56px] w-[56px]"} ${disc}`}
      >
        <View style={icon === "call" && look === "danger" && { transform: [{ rotate: "135deg" }] }}>
          <Icon name={icon} tone={tone} size={26} />
        </View>
      </View>
      {!compact && (
        <Text variant="caption" tone="main">
          {label}
        </Text>
      )}
    </Pressable>
  );
}
