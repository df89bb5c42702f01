import { Refusal } from "@senior-pet-care/core";
import { Mutex } from "async-mutex";
import { MAX_WAITING_PER_HOUSEHOLD } from "../limits";

export type InTurn = <Result>(ownerId: string, work: () => Promise<Result>) => Promise<Result>;

/** Runs one household's requests one at a time. They wait here, in memory, and hold no database connection meanwhile. */
export function createTurns(): InTurn {
  const lines = new Map<string, { turn: Mutex; length: number }>();
  return async (ownerId, work) => {
    const line = lines.get(ownerId) ?? { turn: new Mutex(), length: 0 };
    if (line.length >= MAX_WAITING_PER_HOUSEHOLD) throw new Refusal("too-fast", "Too many requests at once.");
    lines.set(ownerId, line);
    line.length += 1;
    try {
      return await line.turn.runExclusive(work);
    } finally {
      if (--line.length === 0) lines.delete(ownerId);
    }
  };
}
