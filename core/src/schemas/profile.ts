import { z } from "zod";
import { idField, instantField, textField } from "./fields";

export const WEIGHT_UNITS = ["kg", "lb"] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

/** What belongs to a person rather than to a pet. Its id is the account's. Empty text means "not set". */
export const profileSchema = z.object({
  id: idField,
  displayName: textField(60).default(""),
  weightUnit: z.enum(WEIGHT_UNITS).default("kg"),
  clinicPhone: textField(200).default(""),
  emergencyPhone: textField(200).default(""),
  updatedAt: instantField,
});

export type Profile = z.output<typeof profileSchema>;
