import {
  dateField,
  healthLogSchema,
  MEDICATION_MAX_LENGTH,
  medsGivenOn,
  optionalText,
  SCORE_METRICS,
  textField,
  typedText,
  weightInput,
  weightText,
  type CalendarDate,
  type DoseRecord,
  type Draft,
  type HealthLog,
  type ScoreMetric,
  type WeightUnit,
} from "@senior-pet-care/core";
import { z } from "zod";

/** A medication that no reminder plans. Unticking one keeps its row, so that a slip can be undone. */
interface Addition {
  label: string;
  isGiven: boolean;
}

interface Medications {
  additions: Addition[];
  /** Typed but not yet added. It is saved all the same. */
  newMedication: string;
}

export type LogValues = Record<ScoreMetric, number | null> & Medications & { weight: string; note: string };
export type CheckedLog = Record<ScoreMetric, number> & Medications & { weight: number | null; note: string | null };

const { appetite, mobility, mood } = healthLogSchema.shape;

export function logFormSchema(unit: WeightUnit, seen: Draft<"logs"> | null): z.ZodType<CheckedLog, LogValues> {
  const chosen = z.number().nullable();
  return z.object({
    appetite: chosen.pipe(appetite),
    mobility: chosen.pipe(mobility),
    mood: chosen.pipe(mood),
    additions: z.array(z.object({ label: z.string(), isGiven: z.boolean() })),
    newMedication: textField(MEDICATION_MAX_LENGTH),
    weight: weightInput(unit, seen?.weightKg ?? null),
    note: optionalText(typedText("note", seen?.note)),
  });
}

/** Why a day cannot be logged, if it cannot. */
export function dateProblem(date: string, today: CalendarDate): string | undefined {
  const checked = dateField.safeParse(date);
  if (!checked.success) return checked.error.issues[0]?.message;
  return date > today ? "A future day cannot be logged. Choose today or earlier." : undefined;
}

export function logValues(log: HealthLog | null, doses: DoseRecord[], unit: WeightUnit): LogValues {
  const ownEntries = log ? medsGivenOn(log, doses).slice(medsGivenOn({ ...log, medsGiven: [] }, doses).length) : [];
  return {
    appetite: log?.appetite ?? null,
    mobility: log?.mobility ?? null,
    mood: log?.mood ?? null,
    additions: ownEntries.map((label) => ({ label, isGiven: true })),
    newMedication: "",
    weight: weightText(log?.weightKg ?? null, unit),
    note: log?.note ?? "",
  };
}

/** The additions, and then the typed one. The same medication twice is two doses. */
export function withTypedMedication({ additions, newMedication }: Medications): Addition[] {
  const label = newMedication.trim();
  return label === "" ? additions : [...additions, { label, isGiven: true }];
}

/** Planned doses stay in their dose records alone. A copy here would be listed as a second dose once one is corrected. */
export function logDraft(day: { petId: string; date: CalendarDate }, checked: CheckedLog): Draft<"logs"> {
  const ownEntries = withTypedMedication(checked).flatMap(({ label, isGiven }) => (isGiven ? [label] : []));
  return {
    ...day,
    appetite: checked.appetite,
    mobility: checked.mobility,
    mood: checked.mood,
    medsGiven: ownEntries,
    weightKg: checked.weight,
    note: checked.note,
  };
}

/**
 * The log as the person has seen it, once `arrived` has filled every field that they had not touched. A save changes
 * only what differs from this, so it keeps whatever arrived behind a field that they were typing in.
 */
export function logAsSeen(
  seen: Draft<"logs"> | null,
  arrived: HealthLog | null,
  touched: Partial<Record<keyof LogValues, unknown>>,
): Draft<"logs"> | null {
  return (
    arrived && {
      ...arrived,
      ...Object.fromEntries(SCORE_METRICS.filter((name) => touched[name]).map((name) => [name, seen?.[name]])),
      ...(Boolean(touched.weight) && { weightKg: seen?.weightKg ?? null }),
      ...(Boolean(touched.note) && { note: seen?.note ?? null }),
      ...(Boolean(touched.additions) && { medsGiven: seen?.medsGiven ?? [] }),
    }
  );
}
