import { withPlainDigits } from "@senior-pet-care/core";
import { z } from "zod";
import { definePreference } from "@/store/preferences";

const PHONE_NUMBER = /^\(?\+?(?:[\s().\p{Pd}/]*\d){3,20}\)?$/u;

/** Kept as typed, apart from the digits' script and the direction marks that a contacts app pastes. Empty is none. */
export const clinicPhoneField = z
  .string()
  .overwrite((text) => withPlainDigits(text.normalize("NFKC")))
  .refine((text) => text === "" || PHONE_NUMBER.test(text), "Enter a phone number, like 020 7946 0123");

/** The owner's own clinic, offered wherever the app says to go to one. */
export const clinicPhonePreference = definePreference("clinic-phone", clinicPhoneField, "");

export function telephoneUrl(phoneNumber: string): string {
  // In "+44 (0)20…" the bracketed zero is dialled only from inside the country.
  return `tel:${phoneNumber.replace(/(\+.*)\(0\)/, "$1").replace(/[^\d+]/g, "")}`;
}
