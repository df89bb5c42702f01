import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Button, type ButtonProps } from "./button";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { TONES } from "./tones";
import { useAnnouncement } from "./use-announcement";

const ICONS = {
  secondary: "information-circle-outline",
  teal: "information-circle-outline",
  success: "checkmark-circle-outline",
  warning: "warning-outline",
  danger: "alert-circle-outline",
} as const;

interface BannerProps {
  tone?: keyof typeof ICONS;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

/** A tinted panel that states a status. Screen readers announce a `danger` one as it appears. */
export function Banner({ tone = "teal", icon, title, message, action, children }: BannerProps): ReactElement {
  const isAlert = tone === "danger";
  useAnnouncement(isAlert ? (title ?? message) : undefined);
  return (
    <View
      role={isAlert ? "alert" : undefined}
      className={`gap-2 rounded-xl border p-3 ${TONES[tone].tint} ${TONES[tone].border}`}
    >
      <View className="flex-row gap-2">
        <View className="pt-0.5">
          <Icon name={icon ?? ICONS[tone]} tone={tone} />
        </View>
        <View className="flex-1 gap-1">
          {Boolean(title) && (
            <Text variant="label" tone={tone === "secondary" ? "main" : tone}>
              {title}
            </Text>
          )}
          {Boolean(message) && <Text>{message}</Text>}
        </View>
      </View>
      {children}
      {action && <Button variant="outline" {...action} />}
    </View>
  );
}
