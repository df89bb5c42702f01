import { z } from "zod";
import { dateField, idField, instantField, joinedText, optional, wallTimeField } from "./fields";

/** The entries that hold a number. */
export const READING_TYPES = ["breaths", "glucose", "weight"] as const;
export const SYMPTOM_TYPES = ["vomiting", "diarrhoea", "cough", "seizure"] as const;
export const ENTRY_TYPES = [...READING_TYPES, ...SYMPTOM_TYPES, "note"] as const;
export const GLUCOSE_UNITS = ["mmol/L", "mg/dL"] as const;

export const readingField = z
  .number("Enter a number")
  .positive("Enter a number above zero")
  .max(1500, "Check the number: it is too high");

/** In the unit that the pet's vet gave them in. */
export const glucoseLimitsSchema = z.object({
  unit: z.enum(GLUCOSE_UNITS),
  low: optional(readingField),
  high: optional(readingField),
});

/** One thing that was measured or seen, at a time of day. A day can have any number of them. */
export const entrySchema = z.object({
  id: idField,
  petId: idField,
  date: dateField,
  /** On the clock of whoever entered it, as `date` is on their calendar. */
  time: wallTimeField,
  type: z.enum(ENTRY_TYPES, "Choose what to record"),
  /** Breaths a minute, glucose in `unit`, or kilograms. Null unless it is a reading. */
  value: optional(readingField),
  unit: optional(z.enum(GLUCOSE_UNITS)),
  note: joinedText("note"),
  updatedAt: instantField,
});

/** A JPEG in base64, which always starts with these four characters. */
export const petPictureField = z
  .string()
  .max(200_000, "That picture is too large")
  .regex(/^\/9j\/[A-Za-z0-9+/]*={0,2}$/, "Use a JPEG picture");

/** Apart from the pet, so that an edit of the pet does not send its picture again. */
export const petPhotoSchema = z.object({ petId: idField, jpeg: petPictureField, updatedAt: instantField });

export type Entry = z.output<typeof entrySchema>;
export type EntryType = Entry["type"];
export type ReadingType = (typeof READING_TYPES)[number];
export type SymptomType = (typeof SYMPTOM_TYPES)[number];
export type GlucoseUnit = (typeof GLUCOSE_UNITS)[number];
export type GlucoseLimits = z.output<typeof glucoseLimitsSchema>;
