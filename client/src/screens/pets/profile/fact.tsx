import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/ui";

/** A labelled value. Without a value, nothing is shown. */
export function Fact({ label, value }: { label: string; value: string | null }): ReactElement | null {
  if (!value) return null;
  return (
    <View className="gap-0.5">
      <Text variant="caption">{label}</Text>
      <Text>{value}</Text>
    </View>
  );
}
