// A doubt is a sentence about something that can be true, but is more often a slip. A form asks before it saves one.
import type { GlucoseUnit } from "../schemas/entries";
import type { WeightUnit } from "../schemas/profile";
import type { Pet, Species } from "../schemas/records";
import type { CalendarDate } from "../time/calendar";
import { formatWeight } from "./weight";

type Range = readonly [least: number, most: number];

const LIKELY_KG: Record<Species, Range> = { cat: [1, 14], dog: [1, 110], other: [0, Infinity] };
const LIKELY_YEARS: Record<Species, number> = { cat: 30, dog: 25, other: Infinity };
const LIKELY_WEIGHT_CHANGE = 0.2;
const LIKELY_BREATHS: Range = [6, 120];
/** A number outside these is more likely to be in the other unit. */
const LIKELY_GLUCOSE: Record<GlucoseUnit, Range> = { "mmol/L": [1, 35], "mg/dL": [35, 800] };

const isWithin = (value: number, [least, most]: Range): boolean => value >= least && value <= most;

/** `knownKg` is the pet's last weight, if it has one. */
export function weightDoubt(kg: number, species: Species, knownKg: number | null, unit: WeightUnit): string | null {
  const typed = formatWeight(kg, unit);
  if (knownKg === null) return isWithin(kg, LIKELY_KG[species]) ? null : `${typed} is unusual for a ${species}.`;
  const isNear = Math.abs(kg / knownKg - 1) <= LIKELY_WEIGHT_CHANGE;
  return isNear ? null : `${typed} is far from the last weight, ${formatWeight(knownKg, unit)}.`;
}

export function dayDoubt(date: CalendarDate, { name, birthDate, diedOn }: Pet): string | null {
  if (birthDate !== null && date < birthDate) return `That day is before ${name} was born.`;
  return diedOn !== null && date > diedOn ? `That day is after ${name} died.` : null;
}

export function ageDoubt(years: number, species: Species): string | null {
  return years > LIKELY_YEARS[species] ? `${years} years is unusually old for a ${species}.` : null;
}

export function breathsDoubt(perMinute: number): string | null {
  return isWithin(perMinute, LIKELY_BREATHS) ? null : `${perMinute} breaths a minute is unusual, even for a sick pet.`;
}

export function glucoseDoubt(value: number, unit: GlucoseUnit): string | null {
  return isWithin(value, LIKELY_GLUCOSE[unit]) ? null : `${value} ${unit} is unusual. Check the unit on the meter.`;
}
