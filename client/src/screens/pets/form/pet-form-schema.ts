import {
  ageDoubt,
  dateField,
  FUTURE_BIRTH_DATE,
  optionalText,
  parseDecimal,
  petAge,
  petSchema,
  typedText,
  weightDoubt,
  weightInput,
  weightText,
  type CalendarDate,
  type Draft,
  type Pet,
  type WeightUnit,
} from "@senior-pet-care/core";
import { z } from "zod";

type AgeFields = Pick<Pet, "birthDate" | "estimatedAgeYears" | "ageEstimatedOn">;

export type PetDetails = Omit<Pet, "id" | "createdAt" | "updatedAt" | "weighedOn" | "glucoseLimits" | "diedOn">;

export interface PetFormValues {
  name: string;
  species: string;
  breed: string;
  age: { given: "birthDate" | "years"; birthDate: string; years: string };
  weightKg: string;
  conditions: string;
  carePlan: string;
}

/** What the form opens on. Without a pet, it adds one. */
export interface PetFormBasis {
  pet: Pet | null;
  today: CalendarDate;
  unit: WeightUnit;
}

/** An estimate is shown as it has grown, not as it was typed. */
function estimateText({ pet, today }: PetFormBasis): string {
  const age = pet && petAge(pet, today);
  return age?.estimated ? String(Number((age.years + age.months / 12).toFixed(1))) : "";
}

export function petFormValues(basis: PetFormBasis): PetFormValues {
  const { pet, unit } = basis;
  const years = estimateText(basis);
  return {
    name: pet?.name ?? "",
    species: pet?.species ?? "",
    breed: pet?.breed ?? "",
    age: { given: years === "" ? "birthDate" : "years", birthDate: pet?.birthDate ?? "", years },
    weightKg: weightText(pet?.weightKg ?? null, unit),
    conditions: pet?.conditions ?? "",
    carePlan: pet?.carePlan ?? "",
  };
}

function birthDateInput({ today }: PetFormBasis): z.ZodType<AgeFields, string> {
  return z
    .string()
    .min(1, "Choose a birth date, or give an estimated age")
    .pipe(dateField.refine((date) => date <= today, FUTURE_BIRTH_DATE))
    .transform((birthDate) => ({ birthDate, estimatedAgeYears: null, ageEstimatedOn: null }));
}

function estimateInput(basis: PetFormBasis): z.ZodType<AgeFields, string> {
  const { pet, today } = basis;
  return z
    .string()
    .trim()
    .min(1, "Enter an age in years")
    .transform((text, context): AgeFields => {
      if (pet && text === estimateText(basis)) {
        return { birthDate: null, estimatedAgeYears: pet.estimatedAgeYears, ageEstimatedOn: pet.ageEstimatedOn };
      }
      const parsed = parseDecimal(text);
      if ("value" in parsed) return { birthDate: null, estimatedAgeYears: parsed.value, ageEstimatedOn: today };
      context.addIssue(parsed.problem);
      return z.NEVER;
    })
    .superRefine(({ estimatedAgeYears }, context) => {
      const [issue] = petSchema.shape.estimatedAgeYears.safeParse(estimatedAgeYears).error?.issues ?? [];
      if (issue) context.addIssue(issue.message);
    });
}

export function petFormSchema(basis: PetFormBasis): z.ZodType<PetDetails, PetFormValues> {
  const { shape } = petSchema;
  return z
    .object({
      name: shape.name,
      species: z.string().pipe(shape.species),
      breed: optionalText(shape.breed),
      age: z.discriminatedUnion("given", [
        z.object({ given: z.literal("birthDate"), birthDate: birthDateInput(basis), years: z.string() }),
        z.object({ given: z.literal("years"), birthDate: z.string(), years: estimateInput(basis) }),
      ]),
      weightKg: weightInput(basis.unit, basis.pet?.weightKg ?? null),
      conditions: optionalText(typedText("conditions", basis.pet?.conditions)),
      carePlan: optionalText(typedText("carePlan", basis.pet?.carePlan)),
    })
    .transform(({ age, ...details }) => ({ ...details, ...(age.given === "years" ? age.years : age.birthDate) }));
}

/** What looks like a slip, among the things that were changed. */
export function petDoubts({ pet, today, unit }: PetFormBasis, details: PetDetails): (string | null)[] {
  const { species, weightKg, birthDate, estimatedAgeYears } = details;
  const isNewAge = birthDate !== pet?.birthDate || estimatedAgeYears !== pet.estimatedAgeYears;
  const age = isNewAge && petAge({ ...details, createdAt: today, diedOn: pet?.diedOn ?? null }, today);
  const savedKg = pet?.weightKg ?? null;
  return [
    age ? ageDoubt(age.years, species) : null,
    weightKg === null || weightKg === savedKg ? null : weightDoubt(weightKg, species, savedKg, unit),
  ];
}

export function petDraftOf({ pet, today }: PetFormBasis, details: PetDetails): Draft<"pets"> {
  const isWeighed = details.weightKg !== (pet?.weightKg ?? null);
  return { ...details, id: pet?.id, ...(isWeighed && { weighedOn: today }) };
}
