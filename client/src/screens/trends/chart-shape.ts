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

interface FillPoint {
  value: number;
  /** The distance to the next point. */
  spacing: number;
}

/**
 * The outline of the soft fill under a line, from the first day on. The chart library cannot fill under a broken line,
 * so this is a series of its own: it drops straight to the axis on both sides of each gap, and never slopes there.
 * A reading with a gap on both sides, as most weigh-ins are, stands on a narrow column.
 */
export function fillOutline(values: readonly (number | null)[], dayWidth: number): FillPoint[] {
  const isMissing = (day: number): boolean => typeof values[day] !== "number";
  const columnReach = Math.min(COLUMN_WIDTH / 2 / dayWidth, 0.8);
  const corners = values.flatMap((value, day) => {
    const foot = { day, value: 0 };
    if (value === null) return day === 0 ? [foot] : [];
    if (isMissing(day - 1) && isMissing(day + 1)) {
      const [left, right] = [day - columnReach, day + columnReach];
      const column = [
        { day: left, value: 0 },
        { day: left, value },
        { day: right, value },
        { day: right, value: 0 },
      ];
      return day === 0 ? [foot, ...column] : column;
    }
    return [...(isMissing(day - 1) ? [foot] : []), { day, value }, ...(isMissing(day + 1) ? [foot] : [])];
  });
  return corners.map(({ day, value }, index) => ({
    value,
    spacing: ((corners[index + 1]?.day ?? day) - day) * dayWidth,
  }));
}
