import { addCalendarDays, type CalendarDate } from "@senior-pet-care/core";
import { useLayoutEffect, useRef, useState, type ReactElement } from "react";
import { View } from "react-native";
import { LineChart } from "react-native-gifted-charts";
import Svg, { Path } from "react-native-svg";
import { colors, formatMonth, formatShortDate, Text } from "@/ui";
import { axisLabels } from "./axis";
import { axisDays, plotOf, type Chart } from "./chart";

interface TrendChartProps {
  chart: Chart;
  color: string;
  chosenDay: CalendarDate | null;
  onTap: (date: CalendarDate) => void;
}

const PLOT_HEIGHT = 120;
const TOP_GAP = 10;
/** Room for a dot on the first or last day. */
const INSET = 6;
const HEIGHT = TOP_GAP + PLOT_HEIGHT + 2 * INSET;

function Line({
  chart: { line, axis },
  color,
  width,
}: Pick<TrendChartProps, "chart" | "color"> & { width: number }): ReactElement {
  return (
    <LineChart
      // The library makes three views for each point of its first series, so that is left all but empty.
      data={[{ value: 0 }]}
      data2={line.map((value) => ({ value: value === null ? undefined : value - axis.low }))}
      interpolateMissingValues={false}
      width={width}
      height={PLOT_HEIGHT}
      spacing={(width - 2 * INSET) / (line.length - 1)}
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
      hideDataPoints
      color2={color}
      thickness2={2}
    />
  );
}

export function TrendChart({ chart, color, chosenDay, onTap }: TrendChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const box = useRef<View>(null);
  // `onLayout` tells only after a frame, which would show the card without its line.
  useLayoutEffect(() => setWidth(box.current?.getBoundingClientRect().width ?? 0), []);
  const plotWidth = width - 2 * INSET;
  const plot = plotOf(chart, { left: INSET, top: TOP_GAP, width: plotWidth, height: PLOT_HEIGHT });
  const sectionHeight = PLOT_HEIGHT / chart.axis.sections;
  const dayAt = (x: number): CalendarDate =>
    addCalendarDays(chart.from, Math.round(((x - INSET) / plotWidth) * (chart.line.length - 1)));
  const isYear = chart.line.length > 300;
  return (
    <View aria-hidden className="flex-row gap-2">
      {/* The library's own labels have a fixed width, which large text would overflow. */}
      <View style={{ marginTop: TOP_GAP - sectionHeight / 2 }}>
        {axisLabels(chart.axis)
          .reverse()
          .map((label) => (
            <View key={label} style={{ height: sectionHeight }} className="items-end justify-center">
              <Text variant="caption" tone="muted">
                {label}
              </Text>
            </View>
          ))}
      </View>
      <View className="flex-1">
        <View
          ref={box}
          testID={`plot-${chart.metric}`}
          pointerEvents="box-only"
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          // A scroll that starts here takes the touch away, so only a tap is released.
          onStartShouldSetResponder={() => true}
          onResponderRelease={(event) => onTap(dayAt(event.nativeEvent.locationX))}
          className="overflow-hidden web:cursor-pointer web:[&_svg]:overflow-visible"
          style={{ height: HEIGHT }}
        >
          {width > 0 && (
            <>
              <Line chart={chart} color={color} width={width} />
              {/* The library would make a view of each dot. */}
              <Svg width={width} height={HEIGHT} style={{ position: "absolute" }}>
                <Path d={plot.limits} stroke={colors.warning} strokeDasharray="4 4" />
                <Path d={plot.changes} stroke={colors.muted} strokeWidth={1.5} strokeDasharray="2 3" />
                {chosenDay && <Path d={`M${plot.x(chosenDay)} 0v${TOP_GAP + PLOT_HEIGHT}`} stroke={colors.main} />}
                <Path
                  d={plot.dots}
                  stroke={color}
                  strokeWidth={plot.dotWidth}
                  strokeOpacity={plot.dotOpacity}
                  strokeLinecap="round"
                />
              </Svg>
            </>
          )}
        </View>
        <View className="flex-row justify-between gap-2">
          {axisDays(chart).map((date) => (
            <Text key={date} variant="caption" tone="muted" className="shrink">
              {isYear ? formatMonth(date) : formatShortDate(date)}
            </Text>
          ))}
        </View>
      </View>
    </View>
  );
}
