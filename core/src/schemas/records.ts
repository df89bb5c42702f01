import { z } from "zod";
import { glucoseLimitsSchema } from "./entries";
import { dateField, idField, instantField, joinedText, optional, requiredText, textField } from "./fields";

export const SPECIES = ["dog", "cat", "other"] as const;

export const weightKgField = z
  .number("Enter a weight")
  .positive("Enter a weight above zero")
  .max(1500, "Check the weight: it is too high");
const SCORE_MESSAGE = "Choose a score from 1 to 5";
const scoreField = z.int(SCORE_MESSAGE).min(1, SCORE_MESSAGE).max(5, SCORE_MESSAGE);
export const MEDICATION_MAX_LENGTH = 250;
const medicationLabelField = requiredText(MEDICATION_MAX_LENGTH, "Enter the medication");

export const petSchema = z.object({
  id: idField,
  name: requiredText(40, "Enter your pet's name"),
  species: z.enum(SPECIES, "Choose dog, cat or other"),
  breed: optional(textField(80)),
  birthDate: optional(dateField),
  estimatedAgeYears: optional(
    z.number("Enter an age in years").min(0, "Enter an age in years").max(150, "Check the age: it is too high"),
  ),
  /** The day on which the estimate was true, so that the age grows. If null, the day of `createdAt`. */
  ageEstimatedOn: optional(dateField),
  weightKg: optional(weightKgField),
  /** The day on which that weight was entered. If null, the day of `createdAt`. */
  weighedOn: optional(dateField),
  conditions: joinedText("conditions"),
  carePlan: joinedText("carePlan"),
  /** From the pet's own vet. No limit suits every pet, so the app has none. */
  glucoseLimits: optional(glucoseLimitsSchema),
  /** From this day on, nothing is due. */
  diedOn: optional(dateField),
  createdAt: instantField,
  updatedAt: instantField,
});

/** Identified by its pet and date. */
export const healthLogSchema = z.object({
  id: idField,
  petId: idField,
  date: dateField,
  appetite: scoreField,
  mobility: scoreField,
  mood: scoreField,
  medsGiven: z.array(medicationLabelField).max(100, "List at most 100 medications").default([]),
  weightKg: optional(weightKgField),
  note: joinedText("note"),
  updatedAt: instantField,
});

export type Pet = z.output<typeof petSchema>;
export type Species = Pet["species"];
export type HealthLog = z.output<typeof healthLogSchema>;

/** How long it may be depends on what is saved, so the route checks it with `typedText`. */
const sentText = optional(z.string("Enter some text"));

/** The bodies and replies of the one-row routes. */
export const petBody = petSchema.extend({
  createdAt: optional(instantField),
  conditions: sentText,
  carePlan: sentText,
  // A client that does not know of these must not clear them by leaving them out.
  glucoseLimits: glucoseLimitsSchema.nullish(),
  diedOn: dateField.nullish(),
});
export const ownedPetSchema = petSchema.extend({ ownerId: idField });
export const logBody = healthLogSchema
  .omit({ petId: true, date: true })
  .extend({ id: optional(idField), note: sentText });
