import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Icon, IconDisc, type IconName } from "./icon";
import { oncePerTap } from "./once-per-tap";
import { Text } from "./text";
import type { Tone } from "./tones";

interface ListRowProps {
  label: string;
  hint?: string;
  icon?: IconName;
  tone?: Tone;
  onPress?: () => void;
  /** Takes the chevron's place, outside the pressable part, so it can be a control of its own. */
  trailing?: ReactNode;
}

/** A row of a `flush` card. */
export function ListRow({ label, hint, icon, tone, onPress, trailing }: ListRowProps): ReactElement {
  const box = "min-h-14 flex-1 flex-row items-center gap-3 px-4 py-3";
  const content = (
    <>
      {icon && <IconDisc name={icon} tone={tone} />}
      <View className="flex-1">
        <Text variant="label" tone={tone === "danger" ? tone : "main"}>
          {label}
        </Text>
        {Boolean(hint) && <Text variant="caption">{hint}</Text>}
      </View>
    </>
  );
  return (
    <View className="flex-row items-center border-b border-line">
      {onPress ? (
        <Pressable
          role="button"
          onPress={oncePerTap(onPress)}
          className={`${box} web:focus-visible:-outline-offset-2 active:bg-pressed`}
        >
          {content}
          {!trailing && <Icon name="chevron-forward" tone="muted" />}
        </Pressable>
      ) : (
        <View className={box}>{content}</View>
      )}
      {Boolean(trailing) && <View className="max-w-[50%] pr-4">{trailing}</View>}
    </View>
  );
}
