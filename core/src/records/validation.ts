import { ruleProblem } from "../reminders/rule";
import { Refusal } from "../schemas/errors";
import type { CalendarDate } from "../time/calendar";
import { RECORD_SCHEMAS, type AnyRow, type RecordKind, type RowOf } from "./identity";

/** Throws a refusal that names the first bad field. */
export function parseRow<Kind extends RecordKind>(kind: Kind, input: unknown): RowOf<Kind> {
  const result = RECORD_SCHEMAS[kind].safeParse(input);
  if (result.success) return result.data as RowOf<Kind>;
  const [issue] = result.error.issues;
  throw new Refusal("invalid", issue?.message ?? "Check the details", issue?.path[0]?.toString());
}

export interface RowProblem {
  field: string;
  message: string;
}

export const FUTURE_BIRTH_DATE = "Choose a birth date that is not in the future";

/** What a schema cannot see: a day after `latestDate`, or a rule that can never fire. */
export function rowProblem(row: AnyRow, latestDate: CalendarDate): RowProblem | null {
  if ("repeat" in row) return ruleProblem(row);
  if ("birthDate" in row && row.birthDate !== null && row.birthDate > latestDate) {
    return { field: "birthDate", message: FUTURE_BIRTH_DATE };
  }
  if ("appetite" in row && row.date > latestDate) return { field: "date", message: "That day is in the future" };
  return null;
}

export function petDeleted(): Refusal {
  return new Refusal("deleted", "This pet has been deleted");
}

export function movedToAnotherPet(): Refusal {
  return new Refusal("invalid", "A reminder cannot move to another pet", "petId");
}
