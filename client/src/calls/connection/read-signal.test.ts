import { expect, test, vi } from "vitest";
import { readSignal } from "./read-signal";

test("only a well-formed signal is read, and the rest is logged without its text", () => {
  const log = vi.fn();
  const read = ['{"kind":"bye"}', "Biscuit", '{"kind":"status"}'].map((text) => readSignal(text, log));
  expect(read).toEqual([{ kind: "bye" }, null, null]);
  expect(log.mock.calls).toEqual(Array(2).fill(["an unreadable signal came on the data channel"]));
});
