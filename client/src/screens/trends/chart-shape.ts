export interface Axis {
  low: number;
  step: number;
  sections: number;
}

export const SCORE_AXIS: Axis = { low: 1, step: 1, sections: 4 };

// A narrower axis would blow the wobble of a bathroom scale up into a cliff.
const LEAST_WEIGHT_SPAN = 0.1;
const MOST_SECTIONS = 4;

/** Round marks that enclose every weight. */
export function weightAxis(weights: readonly number[]): Axis {
  const [least, most] = [Math.min(...weights), Math.max(...weights)];
  const margin = Math.max(0, most * LEAST_WEIGHT_SPAN - (most - least)) / 2;
  const [from, to] = [least - margin, most + margin];
  for (let power = 10 ** Math.floor(Math.log10((to - from) / MOST_SECTIONS)); ; power *= 10) {
    for (const step of [power, 2 * power, 5 * power]) {
      const sections = Math.ceil(to / step) - Math.floor(from / step);
      if (sections <= MOST_SECTIONS) return { low: Math.floor(from / step) * step, step, sections };
    }
  }
}

/** Lowest first. */
export function axisLabels({ low, step, sections }: Axis): string[] {
  const decimals = Math.max(0, Math.ceil(-Math.log10(step) - 1e-9));
  return Array.from({ length: sections + 1 }, (_, index) => (low + index * step).toFixed(decimals));
}

const COLUMN_WIDTH = 8;

interface Corner {
  /** From the first day. */
  x: number;
  value: number;
}

/**
 * The outline of the soft fill under a line. It drops straight to the axis on both sides of each gap, and never slopes
 * there. A reading with a gap on both sides, as most weigh-ins are, stands on a narrow column.
 */
export function fillOutline(values: readonly (number | null)[], dayWidth: number): Corner[] {
  const isMissing = (day: number): boolean => typeof values[day] !== "number";
  const columnReach = Math.min(COLUMN_WIDTH / 2, dayWidth * 0.8);
  return values.flatMap((value, day) => {
    if (value === null) return [];
    const [opens, closes] = [isMissing(day - 1), isMissing(day + 1)];
    const reach = opens && closes ? columnReach : 0;
    const [left, right] = [day * dayWidth - reach, day * dayWidth + reach];
    return [
      ...(opens ? [{ x: left, value: 0 }] : []),
      ...[...new Set([left, right])].map((x) => ({ x, value })),
      ...(closes ? [{ x: right, value: 0 }] : []),
    ];
  });
}
