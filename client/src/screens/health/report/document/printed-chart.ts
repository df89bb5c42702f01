import { addCalendarDays, isScoreMetric, meanOf, SCORE_WORDS } from "@senior-pet-care/core";
import { formatDate } from "@/ui/format";
import { axisLabels } from "@/screens/health/trends/axis";
import {
  axisDays,
  describeLimitLines,
  describeValue,
  plotOf,
  roundedValue,
  type Chart,
} from "@/screens/health/trends/chart";
import { html, type Html } from "./html";

const [WIDTH, HEIGHT] = [700, 136];
const BOX = { left: 116, top: 22, width: 576, height: 92 };
/** Changes that are closer than this share one number's place. */
const NUMBER_WIDTH = 14;

/** `numbers` gives the place of each change of medicine in the report's list of them, by its day. */
export function printedChart(chart: Chart, numbers: Map<string, number>): Html {
  const { metric, label, readings, line, axis, limits } = chart;
  const plot = plotOf(chart, BOX);
  const values = readings.map(({ value }) => value);
  const facts = [
    `latest ${describeValue(chart, values.at(-1)!)}`,
    `mean ${roundedValue(chart, meanOf(readings))}`,
    `range ${roundedValue(chart, Math.min(...values))} to ${roundedValue(chart, Math.max(...values))}`,
    `${values.length} ${values.length === 1 ? "value" : "values"}`,
    ...(limits.length > 0 ? [`dashed ${describeLimitLines(chart)}`] : []),
  ];
  const grid = axisLabels(axis).map((mark, index) => {
    const y = plot.y(axis.low + index * axis.step);
    const words = isScoreMetric(metric) ? `${SCORE_WORDS[metric][index]} ${mark}` : mark;
    return html`<path class="rule" d="M${BOX.left} ${y}h${BOX.width}" /><text
        x="${BOX.left - 8}"
        y="${y + 4}"
        text-anchor="end"
        >${words}</text
      >`;
  });
  const dates = axisDays(chart).map(
    (date, index) =>
      html`<text x="${plot.x(date)}" y="${HEIGHT - 5}" text-anchor="${["start", "middle", "end"][index]}"
        >${formatDate(date)}</text
      >`,
  );
  let numberedX = -Infinity;
  const changeNumbers = [...numbers].map(([date, number]) => {
    if (plot.x(date) - numberedX < NUMBER_WIDTH) return null;
    numberedX = plot.x(date);
    return html`<text x="${numberedX}" y="13" text-anchor="middle">${number}</text>`;
  });
  const path = line.map((value, day) =>
    value === null
      ? ""
      : `${typeof line[day - 1] === "number" ? "L" : "M"}${plot.x(addCalendarDays(chart.from, day))} ${plot.y(value)}`,
  );
  return html`<figure>
    <figcaption><b>${label}</b> ${facts.join(" · ")}</figcaption>
    <svg viewBox="0 0 ${WIDTH} ${HEIGHT}" role="img" aria-label="${label}">
      ${grid}${dates}${changeNumbers}
      <path class="limit" d="${plot.limits}" />
      <path class="change" d="${plot.changes}" />
      <path class="dots" d="${plot.dots}" stroke-width="${plot.dotWidth - 0.5}" stroke-opacity="${plot.dotOpacity}" />
      <path class="line" d="${path}" />
    </svg>
  </figure>`;
}
