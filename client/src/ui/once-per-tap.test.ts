import { expect, test } from "vitest";
import { oncePerTap } from "./once-per-tap";

test("a double tap is one action, while quick taps elsewhere and slow ones on the spot all count", () => {
  const done: string[] = [];
  const tap = (name: string, timestamp: number, pageX: number) =>
    oncePerTap(() => done.push(name))({ nativeEvent: { timestamp, pageX, pageY: pageX && 300 } } as never);
  tap("Skip", 1000, 60);
  tap("Undo, by accident", 1180, 66);
  tap("The next button", 1250, 160);
  tap("The same, later", 1700, 160);
  tap("Screen reader", 1710, 0);
  tap("Screen reader again", 1720, 0);
  expect(done).toEqual(["Skip", "The next button", "The same, later", "Screen reader", "Screen reader again"]);
});
