/**
 * Lets concurrent calls share one statement: while one batch runs, the next gathers. An idle server waits for nothing,
 * and a busy one makes few round trips. A batch starts after all its calls were made, so no answer is stale.
 * `run` gives one result for each item, in order.
 */
export function batched<Item, Result>(run: (items: Item[]) => Promise<Result[]>): (item: Item) => Promise<Result> {
  let gathering: { items: Item[]; results: Promise<Result[]> } | undefined;
  let previous: Promise<unknown> = Promise.resolve();

  async function runInTurn(items: Item[]): Promise<Result[]> {
    await previous;
    await new Promise(setImmediate);
    gathering = undefined;
    return run(items);
  }

  return async (item) => {
    if (!gathering) {
      const items: Item[] = [];
      gathering = { items, results: runInTurn(items) };
      previous = Promise.allSettled([gathering.results]).then(() => undefined);
    }
    const index = gathering.items.push(item) - 1;
    return (await gathering.results)[index] as Result;
  };
}
