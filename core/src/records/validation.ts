import { Refusal } from "../schemas/errors";
import { RECORD_SCHEMAS, type RecordKind, type RowOf } from "./identity";

/** Throws a refusal that names the first bad field. */
export function parseRow<Kind extends RecordKind>(kind: Kind, input: unknown): RowOf<Kind> {
  const result = RECORD_SCHEMAS[kind].safeParse(input);
  if (result.success) return result.data as RowOf<Kind>;
  const [issue] = result.error.issues;
  throw new Refusal("invalid", issue?.message ?? "Check the details", issue?.path[0]?.toString());
}

export function petDeleted(): Refusal {
  return new Refusal("deleted", "This pet has been deleted");
}

export function movedToAnotherPet(): Refusal {
  return new Refusal("invalid", "A reminder cannot move to another pet", "petId");
}
