import { setImmediate as letOthersRun } from "node:timers/promises";

const ITEMS_PER_SLICE = 10;

/** As `map`, but other people's requests are served between slices, so that a large push never holds them up for long. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  convert: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    if (index > 0 && index % ITEMS_PER_SLICE === 0) await letOthersRun();
    results.push(convert(item, index));
  }
  return results;
}
