import type { ReactElement } from "react";
import { ActivityIndicator, Pressable } from "react-native";
import { Icon, type IconName } from "./icon";
import { oncePerTap } from "./once-per-tap";
import { Text } from "./text";
import { colors } from "./tokens";
import type { Tone } from "./tones";

const VARIANTS = {
  teal: { box: "border-teal bg-teal active:opacity-70", tone: "page" },
  warm: { box: "border-warm bg-warm active:opacity-70", tone: "page" },
  danger: { box: "border-danger bg-danger active:opacity-70", tone: "page" },
  outline: { box: "border-line-field active:bg-pressed", tone: "main" },
  ghost: { box: "border-transparent active:bg-pressed", tone: "teal" },
  "ghost-danger": { box: "border-transparent active:bg-pressed", tone: "danger" },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** A fuller name for screen readers, where the label repeats down a list. It should contain the label. */
  accessibilityLabel?: string;
  /** For a control that people tap quickly on purpose, such as a counter or an arrow. */
  repeats?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = "teal",
  icon,
  busy = false,
  disabled = false,
  accessibilityLabel,
  repeats = false,
  className = "",
}: ButtonProps): ReactElement {
  const { box, tone } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={repeats ? () => onPress() : oncePerTap(onPress)}
      className={`min-h-12 min-w-12 max-w-full flex-row items-center justify-center gap-2 rounded-lg border px-4 py-2.5 ${box} ${disabled ? "opacity-50" : "opacity-100"} ${className}`}
    >
      {busy ? <ActivityIndicator aria-hidden color={colors[tone]} /> : icon && <Icon name={icon} tone={tone} />}
      <Text variant="label" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

interface IconButtonProps extends Pick<ButtonProps, "disabled" | "repeats" | "className"> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  tone?: Tone;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = "main",
  repeats = false,
  disabled = false,
  className = "",
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={repeats ? () => onPress() : oncePerTap(onPress)}
      className={`h-[48px] w-[48px] items-center justify-center rounded-full active:bg-pressed ${disabled ? "opacity-40" : "opacity-100"} ${className}`}
    >
      <Icon name={icon} tone={tone} size={24} />
    </Pressable>
  );
}
