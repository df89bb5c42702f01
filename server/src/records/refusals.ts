import { Refusal } from "@senior-pet-care/core";

export function notFound(): Refusal {
  return new Refusal("not-found", "That pet or reminder was not found.");
}

export function wentBack(): Refusal {
  return new Refusal("went-back", "The server has lost recent changes. Send them again.");
}

export function tooMuchToList(): Refusal {
  return new Refusal(
    "too-large",
    "That is too much for one reply. Ask for fewer days, or read it in pages from /sync.",
  );
}

/** Gives the refusal that `work` throws, in place of its result. */
export function orRefusal<Result>(work: () => Result): Result | Refusal {
  try {
    return work();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}
