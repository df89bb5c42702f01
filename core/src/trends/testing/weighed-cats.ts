import { addCalendarDays } from "../../time/calendar";
import type { Reading } from "../series";
import { slowLoss } from "../weight";

/** Draws from the standard normal distribution, the same for the same seed. */
export function seededNoise(seed: number): () => number {
  let state = seed;
  const uniform = (): number => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  return () => Math.sqrt(-2 * Math.log(uniform())) * Math.cos(2 * Math.PI * uniform());
}

/** The share of cats, weighed weekly for a year on scales that wobble by 2%, that are ever warned of a slow loss. */
export function shareWarned(lossInYear: number, cats: number, seed: number): number {
  const noise = seededNoise(seed);
  const dates = Array.from({ length: 53 }, (_, week) => addCalendarDays("2026-01-01", 7 * week));
  let warned = 0;
  for (let cat = 0; cat < cats; cat++) {
    const weighIns = dates.map((date, week): Reading => {
      return { date, value: 4.5 * (1 - (lossInYear * week) / 52) * (1 + 0.02 * noise()) };
    });
    if (dates.some((date, week) => slowLoss(weighIns.slice(0, week + 1), date))) warned++;
  }
  return warned / cats;
}
