import { profileSchema, withPlainDigits } from "@senior-pet-care/core";
import { z } from "zod";

const NUMBER = String.raw`\(?\+?(?:[\s().\p{Pd}/]*\d){3,20}\)?`;
const EXTENSION = String.raw`[\s(]*(?:[,;]?\s*(?:extension|extn?|x|#)[\s.:=]*|[,;]+\s*)(\d{1,8})[#)]?`;
const PHONE_NUMBER = new RegExp(`^(${NUMBER})(?:${EXTENSION})?$`, "iu");

/** Kept as typed, apart from the digits' script and the direction marks that a contacts app pastes. Empty is none. */
export const clinicPhoneField = z
  .string()
  .overwrite((text) => withPlainDigits(text.normalize("NFKC")))
  .pipe(profileSchema.shape.clinicPhone.unwrap())
  .refine((text) => text === "" || PHONE_NUMBER.test(text), "Enter a phone number, like 020 7946 0123 ext. 4");

export function telephoneUrl(phoneNumber: string): string {
  const [, number = phoneNumber, extension] = PHONE_NUMBER.exec(phoneNumber) ?? [];
  // In "+44 (0)20…" the bracketed zero is dialled only from inside the country.
  const digits = number.replace(/(\+.*)\(0\)/, "$1").replace(/[^\d+]/g, "");
  // A dialler waits at a comma, and then sends the rest as tones.
  return extension ? `tel:${digits},${extension}` : `tel:${digits}`;
}
