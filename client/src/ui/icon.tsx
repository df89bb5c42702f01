import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { View } from "react-native";
import { colors } from "./tokens";
import { TONES, type Tone } from "./tones";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** Hidden from screen readers: the words beside it carry the meaning. */
export function Icon({ name, tone = "secondary", size = 20 }: IconProps): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size }} className="items-center justify-center">
      <Ionicons name={name} size={size} color={colors[tone]} />
    </View>
  );
}

export function IconDisc({ name, tone = "teal", size = 36 }: IconProps): ReactElement {
  return (
    <View
      style={{ width: size, height: size }}
      className={`items-center justify-center rounded-full ${TONES[tone].tint}`}
    >
      <Icon name={name} tone={tone} size={Math.round(size * 0.55)} />
    </View>
  );
}
