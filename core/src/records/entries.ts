import {
  READING_TYPES,
  type Entry,
  type EntryType,
  type GlucoseLimits,
  type GlucoseUnit,
  type ReadingType,
} from "../schemas/entries";
import type { WeightUnit } from "../schemas/profile";
import { formatWeight } from "./weight";

export const ENTRY_LABELS: Record<EntryType, string> = {
  breaths: "Sleeping breaths",
  glucose: "Glucose",
  weight: "Weight",
  vomiting: "Vomiting",
  diarrhoea: "Diarrhoea",
  cough: "Cough",
  seizure: "Seizure",
  note: "Note",
};

/** A sleeping dog or cat takes at most this many breaths a minute, unless something is wrong. */
export const MOST_SLEEPING_BREATHS = 30;
const MG_DL_PER_UNIT: Record<GlucoseUnit, number> = { "mmol/L": 18, "mg/dL": 1 };

type Measurement = Pick<Entry, "type" | "value" | "unit">;

export function isReadingType(type: string): type is ReadingType {
  return READING_TYPES.some((each) => each === type);
}

/** What an entry lacks, which its schema cannot see. */
export function entryProblem({ type, value, unit }: Entry): { field: string; message: string } | null {
  if (isReadingType(type) && value === null) return { field: "value", message: "Enter a number" };
  return type === "glucose" && unit === null ? { field: "unit", message: "Choose the meter's unit" } : null;
}

export function convertGlucose(value: number, from: GlucoseUnit, to: GlucoseUnit): number {
  return from === to ? value : (value * MG_DL_PER_UNIT[from]) / MG_DL_PER_UNIT[to];
}

/** Which of the vet's limits a glucose reading is beyond. One that equals a limit is within it. */
export function limitCrossed({ type, value, unit }: Measurement, limits: GlucoseLimits | null): "low" | "high" | null {
  if (type !== "glucose" || value === null || unit === null || limits === null) return null;
  // Rounded, so that converting cannot push an equal value a hair over.
  const level = Number(convertGlucose(value, unit, limits.unit).toFixed(6));
  return level < (limits.low ?? 0) ? "low" : level > (limits.high ?? Infinity) ? "high" : null;
}

/** "24 a minute", "12.4 mmol/L" or "4.5 kg". Null unless it is a reading. */
export function describeReading({ type, value, unit }: Measurement, weightUnit: WeightUnit): string | null {
  if (value === null || !isReadingType(type)) return null;
  if (type === "weight") return formatWeight(value, weightUnit);
  return `${value} ${type === "breaths" ? "a minute" : unit}`;
}

/** "Glucose 12.4 mmol/L" or "Vomiting". */
export function describeEntry(entry: Measurement, weightUnit: WeightUnit): string {
  return [ENTRY_LABELS[entry.type], describeReading(entry, weightUnit)].filter(Boolean).join(" ");
}

/** A few words for a reading that stands out, and otherwise null. */
export function readingFlag(entry: Measurement, limits: GlucoseLimits | null): string | null {
  if (entry.type === "breaths")
    return (entry.value ?? 0) > MOST_SLEEPING_BREATHS ? `Over ${MOST_SLEEPING_BREATHS}` : null;
  const crossed = limitCrossed(entry, limits);
  return crossed && `${crossed === "low" ? "Below" : "Above"} the vet's limit`;
}

/** Oldest first. */
export function byEntryTime(a: Pick<Entry, "date" | "time" | "updatedAt">, b: typeof a): number {
  const field = a.date !== b.date ? "date" : a.time !== b.time ? "time" : "updatedAt";
  return a[field] < b[field] ? -1 : 1;
}

/** "5 to 15 mmol/L" */
export function describeLimits({ low, high, unit }: GlucoseLimits): string {
  return `${low === null ? `up to ${high}` : high === null ? `at least ${low}` : `${low} to ${high}`} ${unit}`;
}
