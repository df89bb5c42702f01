export interface Axis {
  low: number;
  step: number;
  sections: number;
}

export const SCORE_AXIS: Axis = { low: 1, step: 1, sections: 4 };

// A narrower axis would blow the wobble of a bathroom scale up into a cliff.
const LEAST_SPAN = 0.1;
const MOST_SECTIONS = 4;

/** Round marks that enclose every value. */
export function axisAround(values: readonly number[]): Axis {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  const margin = Math.max(0, most * LEAST_SPAN - (most - least)) / 2;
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
