import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { MARK_HEART, MARK_TOES } from "./mark";
import { colors } from "./tokens";

export function Logo({ size = 72 }: { size?: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={MARK_TOES} fill={colors.warm} />
        <Path d={MARK_HEART} fill={colors.teal} />
      </Svg>
    </View>
  );
}
