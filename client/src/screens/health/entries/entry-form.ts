import {
  GLUCOSE_UNITS,
  optionalText,
  typedText,
  parseDecimal,
  readingField,
  wallTimeField,
  weightInput,
  weightText,
  type CalendarDate,
  type DoseRef,
  type Entry,
  type EntryType,
  type GlucoseUnit,
  type WeightUnit,
} from "@senior-pet-care/core";
import { z } from "zod";
import { dateProblem } from "../daily-log/log-form";

export type EntryValues = Record<"petId" | "date" | "time" | "value" | "unit" | "note", string>;
export type CheckedEntry = Pick<Entry, keyof EntryValues>;

export interface Moment {
  date: CalendarDate;
  time: string;
}

/** What the form opens on. Without an entry, it adds one. */
export interface EntryBasis {
  petId: string;
  type: EntryType;
  entry: Entry | null;
  weightUnit: WeightUnit;
  /** That of the pet's last reading. A first one has none, since a guess could be 18 times out. */
  glucoseUnit: GlucoseUnit | null;
  /** The reminder that asked for it, if one did. */
  askedBy: DoseRef | null;
}

export function entryValues(basis: EntryBasis, now: Moment): EntryValues {
  const { petId, type, entry, weightUnit, glucoseUnit, askedBy } = basis;
  // Only the owner knows when a reading of an earlier day was taken.
  const { date, time } = entry ?? (askedBy && askedBy.date < now.date ? { date: askedBy.date, time: "" } : now);
  const value = entry?.value ?? null;
  return {
    petId,
    date,
    time,
    value: type === "weight" ? weightText(value, weightUnit) : String(value ?? ""),
    unit: entry?.unit ?? glucoseUnit ?? "",
    note: entry?.note ?? "",
  };
}

/** Typed text in, a number out, or null if it is empty. */
export const readingInput = z
  .string()
  .trim()
  .transform((text, context) => {
    if (text === "") return null;
    const parsed = parseDecimal(text);
    if ("value" in parsed) return parsed.value;
    context.addIssue(
      /^(hi|lo)/i.test(text) ? "If the meter shows no number, save what it says as a note" : parsed.problem,
    );
    return z.NEVER;
  })
  .pipe(readingField.nullable());

export const glucoseUnitInput = z.string().pipe(z.enum(GLUCOSE_UNITS, "Choose the meter's unit"));
const unused = z.string().transform(() => null);

function valueInput({ type, entry, weightUnit }: EntryBasis): z.ZodType<number | null, string> {
  if (type === "weight") return weightInput(weightUnit, entry?.value ?? null).pipe(readingField);
  return type === "breaths" || type === "glucose" ? readingInput.pipe(readingField) : unused;
}

export function entryFormSchema(basis: EntryBasis, now: () => Moment): z.ZodType<CheckedEntry, EntryValues> {
  const { type, entry } = basis;
  return z
    .object({
      petId: z.string(),
      date: z.string(),
      time: wallTimeField,
      value: valueInput(basis),
      unit: type === "glucose" ? glucoseUnitInput : unused,
      note: optionalText(typedText("note", entry?.note)).refine(
        (note) => type !== "note" || note !== null,
        "Write the note",
      ),
    })
    .superRefine(({ date, time }, context) => {
      // Someone whose clock is ahead may have entered it.
      if (date === entry?.date && time === entry.time) return;
      const present = now();
      const message = dateProblem(date, present.date);
      if (message) context.addIssue({ code: "custom", path: ["date"], message });
      else if (date === present.date && time > present.time) {
        context.addIssue({ code: "custom", path: ["time"], message: "That time has not come yet" });
      }
    });
}
