import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import { Banner } from "./banner";
import { Button, type ButtonProps } from "./button";
import { Card } from "./card";
import { IconDisc, type IconName } from "./icon";
import { Text } from "./text";
import { colors } from "./tokens";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <Card>
      <View className="items-center gap-4 py-6">
        <IconDisc name={icon} size={64} />
        <View className="max-w-full gap-1">
          <Text variant="title" heading={2} className="text-center">
            {title}
          </Text>
          {Boolean(message) && (
            <Text tone="secondary" className="text-center">
              {message}
            </Text>
          )}
        </View>
        {action && <Button {...action} />}
      </View>
    </Card>
  );
}

export function LoadingState({ label = "Loading…" }: { label?: string }): ReactElement {
  return (
    <View role="status" className="items-center gap-3 py-10">
      <ActivityIndicator aria-hidden size="large" color={colors.teal} />
      <Text tone="secondary" className="text-center">
        {label}
      </Text>
    </View>
  );
}

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry?: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  return (
    <Banner
      tone="danger"
      title={title}
      message={message}
      action={onRetry && { label: "Try again", icon: "refresh", onPress: onRetry }}
    />
  );
}
