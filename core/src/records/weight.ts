import { z } from "zod";
import { WEIGHT_UNITS, type WeightUnit } from "../schemas/profile";
import { weightKgField } from "../schemas/records";
import { parseDecimal } from "../schemas/numbers";

const KG_PER_UNIT: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 };
const TYPED_UNIT = /(kg|lb)s?$/;

export function weightIn(kg: number, unit: WeightUnit): number {
  return kg / KG_PER_UNIT[unit];
}

/** The number alone, as a form shows it: two decimals at most, or three for the smallest animals. */
export function weightText(kg: number | null, unit: WeightUnit): string {
  if (kg === null) return "";
  const value = weightIn(kg, unit);
  return String(Number(value.toFixed(value < 1 ? 3 : 2)));
}

/** "4.5 kg" */
export function formatWeight(kg: number, unit: WeightUnit): string {
  return `${weightText(kg, unit)} ${unit}`;
}

/**
 * A form's weight field: typed text in, unrounded kilograms out, or null if empty. A typed "kg" or "lb" overrides
 * `unit`. Text that still reads as `weightText(storedKg, unit)` gives `storedKg`, so rounding never alters a record.
 */
export function weightInput(unit: WeightUnit, storedKg: number | null): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((typed, context) => {
      const text = typed.trim().toLowerCase();
      if (text === weightText(storedKg, unit)) return storedKg;
      if (text === "") return null;
      const parsed = parseDecimal(text.replace(TYPED_UNIT, ""));
      const typedUnit = WEIGHT_UNITS.find((name) => name === TYPED_UNIT.exec(text)?.[1]);
      if ("value" in parsed) return parsed.value * KG_PER_UNIT[typedUnit ?? unit];
      context.addIssue(parsed.problem);
      return z.NEVER;
    })
    .pipe(weightKgField.nullable());
}
