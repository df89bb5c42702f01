import { expect, test } from "vitest";
import { createCallMemory } from "./call-memory";

const memoryOf = (stored: object) => createCallMemory({ read: () => JSON.stringify(stored), write: () => undefined });

test("what 0.1.0 stored still opens", () => {
  const memory = memoryOf({ last: { id: "a", muted: true, cameraOn: false }, exits: { b: "end" } });
  expect(memory.choicesFor("a")).toEqual({ muted: true, cameraOn: false, at: 0 });
  expect([memory.departures(), memory.currentId()]).toEqual([{ b: { exit: "end" } }, null]);
});

test("older choices from another device do not unmute", () => {
  const memory = memoryOf({});
  memory.keepChoices("a", { muted: true, cameraOn: false, at: 2 });
  memory.keepChoices("a", { muted: false, cameraOn: true, at: 1 });
  expect(memory.choicesFor("a").muted).toBe(true);
});
