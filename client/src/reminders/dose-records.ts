import { doseLabel, type Dose, type DoseRecord, type Draft } from "@senior-pet-care/core";

type RecordableDose = Pick<Dose, "reminderId" | "petId" | "date" | "reminder" | "record">;

/** Undo is the status `unrecorded`. A dose that is recorded already keeps the label that it was given then. */
export function doseDraft(dose: RecordableDose, status: DoseRecord["status"], atMs: number): Draft<"doses"> {
  const { reminderId, petId, date, reminder, record } = dose;
  const label = record?.label ?? (reminder ? doseLabel(reminder) : "");
  return { reminderId, petId, date, status, label, at: status === "unrecorded" ? null : new Date(atMs).toISOString() };
}
