import type { Pet, Species } from "../schemas/records";
import type { CalendarDate } from "../time/calendar";

export const FUTURE_BIRTH_DATE = "Choose a birth date that is not in the future";

export type AgeFacts = Pick<Pet, "birthDate" | "estimatedAgeYears" | "ageEstimatedOn" | "createdAt"> &
  Partial<Pick<Pet, "diedOn">>;

export interface PetAge {
  years: number;
  /** Whole months since the last birthday. */
  months: number;
  estimated: boolean;
}

export const SPECIES_LABELS: Record<Species, string> = { dog: "Dog", cat: "Cat", other: "Other" };

function wholeMonthsBetween(from: CalendarDate, to: CalendarDate): number {
  const monthIndex = (date: CalendarDate): number => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
  return Math.max(0, monthIndex(to) - monthIndex(from) - (to.slice(8) < from.slice(8) ? 1 : 0));
}

function fromMonths(months: number, estimated: boolean): PetAge {
  return { years: Math.floor(months / 12), months: months % 12, estimated };
}

/** A birth date wins over an estimate, which grows from the day it was made. Null if the pet has neither. */
export function petAge(pet: AgeFacts, today: CalendarDate): PetAge | null {
  const lastDay = pet.diedOn ?? today;
  if (pet.birthDate !== null) return fromMonths(wholeMonthsBetween(pet.birthDate, lastDay), false);
  if (pet.estimatedAgeYears === null) return null;
  const estimatedOn = pet.ageEstimatedOn ?? pet.createdAt.slice(0, 10);
  return fromMonths(Math.round(pet.estimatedAgeYears * 12) + wholeMonthsBetween(estimatedOn, lastDay), true);
}

/** "13 years", "about 9 years", "7 months" or "age unknown". */
export function formatAge(age: PetAge | null): string {
  if (age === null) return "age unknown";
  if (age.years === 0 && age.months === 0) return "under a month";
  const [count, unit] = age.years > 0 ? [age.years, "year"] : [age.months, "month"];
  return `${age.estimated ? "about " : ""}${count} ${unit}${count === 1 ? "" : "s"}`;
}

/** "Dog · 13 years" */
export function describePet(pet: AgeFacts & Pick<Pet, "species">, today: CalendarDate): string {
  return `${SPECIES_LABELS[pet.species]} · ${formatAge(petAge(pet, today))}`;
}

export function isLiving({ diedOn }: Pick<Pet, "diedOn">): boolean {
  return diedOn === null;
}
