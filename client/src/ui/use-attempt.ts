import { Refusal } from "@senior-pet-care/core";
import { useState } from "react";

export interface Attempt {
  /** Why the last attempt failed, fit to show. */
  failure: string | null;
  attempt(work: () => Promise<unknown>): Promise<void>;
}

/** Runs a change on this device, and keeps its failure for the screen to show beside the control. */
export function useAttempt(whenFailed = "That could not be saved. Try again."): Attempt {
  const [failure, setFailure] = useState<string | null>(null);
  async function attempt(work: () => Promise<unknown>): Promise<void> {
    setFailure(null);
    try {
      await work();
    } catch (error) {
      setFailure(error instanceof Refusal ? error.message : whenFailed);
    }
  }
  return { failure, attempt };
}
