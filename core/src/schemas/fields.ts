import { z } from "zod";
import { isTimeZone } from "../time/zones";

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** Trimmed text. Its length counts code points, so an emoji is one character. */
export function textField(maxLength: number): z.ZodString {
  return z
    .string("Enter some text")
    .trim()
    .refine((value) => !UNSTORABLE.test(value), "Remove the character that cannot be saved")
    .refine((value) => [...value].length <= maxLength, `Use at most ${maxLength} characters`)
    .meta({ maxLength });
}

export function requiredText(maxLength: number, whenEmpty: string): z.ZodString {
  return textField(maxLength).min(1, whenEmpty);
}

/** A field that may be left out; it reads back as null. */
export function optional<Field extends z.ZodType>(field: Field): z.ZodDefault<z.ZodNullable<Field>> {
  return field.nullable().default(null);
}

const RANGE_MESSAGE = "Choose a year from 1900 to 2999";
const isInRange = (text: string): boolean => text >= "1900" && text < "3000";

/** Any UUID that PostgreSQL takes, whatever its version: an operator may make up a vet's. */
export const idField = z.guid("Use a UUID").toLowerCase();

export const dateField = z.iso.date("Choose a date").refine(isInRange, RANGE_MESSAGE);

export const wallTimeField = z.string("Choose a time").regex(/^([01]\d|2[0-3]):[0-5]\d$/, "Choose a time");

/** Any ISO 8601 offset goes in; UTC with milliseconds comes out, so instants sort as text. */
export const instantField = z.iso
  .datetime({ offset: true, abort: true, error: "Use an ISO 8601 date and time" })
  .overwrite((text) => new Date(text).toISOString())
  .refine(isInRange, RANGE_MESSAGE);

export const timeZoneField = z.string().max(64, { abort: true }).refine(isTimeZone, "Use an IANA time zone name");

/** The most that can be typed in each text that several people may write at once. */
const TYPED_LENGTHS = { note: 1000, conditions: 500, carePlan: 2000 };
const MAX_TEXTS_JOINED = 10;

type JoinedTextName = keyof typeof TYPED_LENGTHS;

/** As it is stored. Everyone's text is kept, so the whole may be longer than one person can type. */
export function joinedText(name: JoinedTextName): z.ZodDefault<z.ZodNullable<z.ZodString>> {
  return optional(textField(TYPED_LENGTHS[name] * MAX_TEXTS_JOINED));
}

/** As it is entered. One that is `saved` at more than can be typed may be kept or corrected, but not lengthened. */
export function typedText(name: JoinedTextName, saved?: string | null): z.ZodDefault<z.ZodNullable<z.ZodString>> {
  return optional(textField(Math.max(TYPED_LENGTHS[name], [...(saved ?? "")].length)));
}

/** A form's optional text: empty gives null. */
export function optionalText(field: z.ZodType<string | null>): z.ZodType<string | null, string> {
  return z.string().transform((typed, context) => {
    if (typed.trim() === "") return null;
    const { data = null, error } = field.safeParse(typed.trim());
    if (error) context.addIssue(error.issues[0]!.message);
    return data;
  });
}
