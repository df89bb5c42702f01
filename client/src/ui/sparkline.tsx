import { useState, type ReactElement } from "react";
import { View } from "react-native";
import Svg, { Line, Path } from "react-native-svg";
import { colors } from "./tokens";
import type { Tone } from "./tones";

interface SparklineProps {
  /** One a day, oldest first. A day without a value is null, and is drawn as a gap. */
  values: readonly (number | null)[];
  tone: Tone;
  /** Scores are drawn on 1 to 5; `fit` spans the values themselves, for weight. */
  scale?: "score" | "fit";
  height?: number;
}

const INSET = 3;

/** Decoration for a number that is also given in words, so screen readers skip it. */
export function Sparkline({ values, tone, scale = "score", height = 40 }: SparklineProps): ReactElement {
  const [width, setWidth] = useState(0);
  const known = values.filter((value) => value !== null);
  const [low, high] = scale === "score" ? [1, 5] : [Math.min(...known), Math.max(...known)];
  const x = (index: number): number => INSET + (index / Math.max(values.length - 1, 1)) * (width - 2 * INSET);
  const y = (value: number): number =>
    height - INSET - (high === low ? 0.5 : (value - low) / (high - low)) * (height - 2 * INSET);

  const isKnown = (index: number): boolean => typeof values[index] === "number";
  const last = values.findLastIndex((value) => value !== null);
  const steps = values.flatMap((value, index) => (value === null ? [] : [{ index, at: `${x(index)} ${y(value)}` }]));
  const line = steps.map(({ index, at }) => `${isKnown(index - 1) ? "L" : "M"}${at}`).join("");
  // A day with a gap on both sides has no line, so it gets a dot on a stem. The last gets a dot too.
  const isLone = (index: number): boolean => !isKnown(index - 1) && !isKnown(index + 1);
  const stems = steps.flatMap(({ index, at }) => (isLone(index) ? `M${at}V${height}` : [])).join("");
  const dots = steps
    .filter(({ index }) => index === last || isLone(index))
    .map(({ at }) => `M${at}h0.01`)
    .join("");
  const meanY = y(known.reduce((sum, value) => sum + value, 0) / known.length);

  return (
    <View aria-hidden style={{ height }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && known.length > 0 && (
        <Svg width={width} height={height} stroke={colors[tone]} fill="none" style={{ position: "absolute" }}>
          <Line x1={0} x2={width} y1={meanY} y2={meanY} strokeOpacity={0.18} />
          <Path d={stems} strokeWidth={3} strokeOpacity={0.3} />
          <Path d={line} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round" />
          <Path d={dots} strokeWidth={5} strokeLinecap="round" />
        </Svg>
      )}
    </View>
  );
}
