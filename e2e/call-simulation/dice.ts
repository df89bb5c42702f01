import { uniformInt } from "pure-rand/distribution/uniformInt";
import { mersenne } from "pure-rand/generator/mersenne";

export type Dice = ReturnType<typeof createDice>;

export function createDice(seed: number) {
  const generator = mersenne(seed);
  const between = (low: number, high: number) => uniformInt(generator, low, high);
  return {
    between,
    chance: (share: number) => between(0, 9999) < share * 10_000,
    pick: <Item>(items: readonly Item[]) => items[between(0, items.length - 1)],
    uuid: () => "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, () => between(0, 15).toString(16)),
  };
}
