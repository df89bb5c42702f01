import { Refusal } from "@senior-pet-care/core";
import { Semaphore } from "async-mutex";
import { MAX_IN_LINE } from "../limits";

export type InTurn = <Result>(key: string, work: () => Promise<Result>) => Promise<Result>;

/** Runs each key's work `atOnce` at a time. The rest waits here, in memory, and holds no database connection meanwhile. */
export function createTurns(atOnce = 1): InTurn {
  const lines = new Map<string, { turn: Semaphore; length: number }>();
  return async (key, work) => {
    const line = lines.get(key) ?? { turn: new Semaphore(atOnce), length: 0 };
    if (line.length >= MAX_IN_LINE) throw new Refusal("too-fast", "Too many requests at once.");
    lines.set(key, line);
    line.length += 1;
    try {
      return await line.turn.runExclusive(work);
    } finally {
      if (--line.length === 0) lines.delete(key);
    }
  };
}
