import { z } from "zod";
import {
  dateField,
  idField,
  instantField,
  optional,
  requiredText,
  textField,
  timeZoneField,
  wallTimeField,
} from "./fields";

export const SPECIES = ["dog", "cat", "other"] as const;
export const REMINDER_TYPES = ["medication", "treatment", "appointment"] as const;
export const REPEAT_KINDS = ["once", "daily", "weekly", "everyN"] as const;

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
  conditions: optional(textField(500)),
  carePlan: optional(textField(2000)),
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
  note: optional(textField(1000)),
  updatedAt: instantField,
});

export const INTERVAL_MESSAGE = "Enter a number of days from 1 to 365";

export const reminderSchema = z.object({
  id: idField,
  petId: idField,
  type: z.enum(REMINDER_TYPES, "Choose medication, treatment or appointment"),
  title: requiredText(100, "Enter a title"),
  dose: optional(textField(100)),
  time: wallTimeField,
  repeat: z.enum(REPEAT_KINDS, "Choose how it repeats"),
  /** 0 is Sunday. */
  weekdays: optional(z.array(z.int().min(0).max(6)).max(7)),
  intervalDays: optional(z.int(INTERVAL_MESSAGE).min(1, INTERVAL_MESSAGE).max(365, INTERVAL_MESSAGE)),
  startDate: dateField,
  /** Inclusive. */
  endDate: optional(dateField),
  /** The zone whose clocks `time` is read on. If null, the device's. */
  timeZone: optional(timeZoneField),
  /** An appointment's extra alert, an hour or a day ahead. */
  leadMinutes: optional(z.literal([60, 1440])),
  enabled: z.boolean().default(true),
  updatedAt: instantField,
});

/** Identified by its reminder and planned date. It outlives the reminder, and goes with the pet. */
export const doseRecordSchema = z.object({
  reminderId: idField,
  petId: idField,
  date: dateField,
  status: z.enum(["given", "skipped", "unrecorded"]),
  /** When it was given or skipped. */
  at: optional(instantField),
  /** The title, dose and planned time as they stood then, so that editing the reminder never rewrites the past. */
  label: medicationLabelField,
  updatedAt: instantField,
});

export type Pet = z.output<typeof petSchema>;
export type Species = Pet["species"];
export type HealthLog = z.output<typeof healthLogSchema>;
export type Reminder = z.output<typeof reminderSchema>;
export type DoseRecord = z.output<typeof doseRecordSchema>;

/** The bodies and replies of the one-row routes. */
export const petBody = petSchema.extend({ createdAt: optional(instantField) });
export const ownedPetSchema = petSchema.extend({ ownerId: idField });
export const logBody = healthLogSchema.omit({ petId: true, date: true }).extend({ id: optional(idField) });
