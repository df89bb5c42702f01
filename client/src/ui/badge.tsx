import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { TONES, type Tone } from "./tones";

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = "secondary", icon }: BadgeProps): ReactElement {
  const { tint, border } = TONES[tone];
  // The outer row keeps the badge as narrow as its words in a column, and centred in a row.
  return (
    <View className="max-w-full flex-row">
      <View className={`shrink flex-row items-center gap-1 rounded border px-2 py-0.5 ${tint} ${border}`}>
        {icon && <Icon name={icon} tone={tone} size={16} />}
        <Text variant="eyebrow" tone={tone} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
