import { useId, useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { LineChart } from "react-native-gifted-charts";
import Svg, { LinearGradient, Polygon, Stop } from "react-native-svg";
import { colors, Text } from "@/ui";
import { axisLabels, fillOutline, type Axis } from "./chart-shape";

interface TrendChartProps {
  /** One a day, oldest first; null is a gap. */
  values: readonly (number | null)[];
  mean: number;
  axis: Axis;
  color: string;
  /** Labels for the days, spread under the plot. */
  children: ReactNode;
}

const PLOT_HEIGHT = 120;
const TOP_GAP = 10;
/** Room for a dot on the first or last day. */
const INSET = 6;

export function TrendChart({ values, mean, axis, color, children }: TrendChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const fillId = useId();
  const dayWidth = (width - 2 * INSET) / (values.length - 1);
  const sectionHeight = PLOT_HEIGHT / axis.sections;
  const isCrowded = values.filter((value) => value !== null).length > width / 8;
  // Columns under lone readings need more colour than a wide fill does.
  const hasLine = values.some((value, day) => value !== null && typeof values[day + 1] === "number");
  // On a crowded chart the dots would merge, so only a day that no line reaches keeps its own.
  const hasDot = (day: number): boolean =>
    typeof values[day] === "number" &&
    !(isCrowded && (typeof values[day - 1] === "number" || typeof values[day + 1] === "number"));
  const aboveAxis = values.map((value) => (value === null ? null : value - axis.low));
  const heightOf = (value: number): number => TOP_GAP + PLOT_HEIGHT - (value / axis.step) * sectionHeight;
  const fill = fillOutline(aboveAxis, dayWidth).map(({ x, value }) => `${INSET + x},${heightOf(value)}`);
  return (
    <View aria-hidden className="flex-row gap-2">
      {/* The library's own labels have a fixed width, which large text would overflow. */}
      <View style={{ marginTop: TOP_GAP - sectionHeight / 2 }}>
        {axisLabels(axis)
          .reverse()
          .map((label) => (
            <View key={label} style={{ height: sectionHeight }} className="items-end justify-center">
              <Text variant="caption" tone="muted">
                {label}
              </Text>
            </View>
          ))}
      </View>
      <View className="flex-1" onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <View
          pointerEvents="none"
          className="overflow-hidden web:[&_svg]:overflow-visible"
          style={{ height: TOP_GAP + PLOT_HEIGHT + 2 * INSET }}
        >
          {/* The chart library cannot fill under a broken line. */}
          {width > 0 && (
            <Svg width={width} height={TOP_GAP + PLOT_HEIGHT} style={{ position: "absolute" }}>
              <LinearGradient id={fillId} x1="0" y1="0" x2="0" y2="1">
                <Stop offset="0" stopColor={color} stopOpacity={hasLine ? 0.25 : 0.55} />
                <Stop offset="1" stopColor={color} stopOpacity={hasLine ? 0.03 : 0.12} />
              </LinearGradient>
              <Polygon points={fill.join(" ")} fill={`url(#${fillId})`} />
            </Svg>
          )}
          {width > 0 && (
            <LineChart
              // The library makes three views for each point of its first series, so that is the mean, which has two.
              data={[
                { value: mean - axis.low, spacing: width - 2 * INSET },
                { value: mean - axis.low, spacing: 0 },
              ]}
              data2={aboveAxis.map((value, day) => ({ value: value ?? undefined, hideDataPoint: !hasDot(day) }))}
              interpolateMissingValues={false}
              width={width}
              height={PLOT_HEIGHT}
              spacing={dayWidth}
              initialSpacing={INSET}
              endSpacing={INSET}
              disableScroll
              // The library runs its animations for seconds even when none is shown.
              animationDuration={0}
              maxValue={axis.step * axis.sections}
              noOfSections={axis.sections}
              hideYAxisText
              yAxisLabelWidth={0}
              yAxisThickness={0}
              yAxisExtraHeight={TOP_GAP}
              xAxisColor={colors["line-strong"]}
              rulesType="solid"
              rulesColor={colors.line}
              color1={colors.muted}
              thickness1={1}
              strokeDashArray1={[4, 4]}
              hideDataPoints1
              color2={color}
              thickness2={2}
              dataPointsColor={color}
              dataPointsRadius={isCrowded ? 2 : hasLine ? 3.5 : 4.5}
            />
          )}
        </View>
        <View className="flex-row justify-between gap-2">{children}</View>
      </View>
    </View>
  );
}
