import {
  firstOfDays,
  readingsOf,
  weightDoubt,
  type CalendarDate,
  type Pet,
  type WeightUnit,
} from "@senior-pet-care/core";
import { currentStore } from "@/store";
import { confirm } from "@/ui";
import { readHealthRecord } from "./pet-record";

const KNOWN_WEIGHT_DAYS = 180;

/** Asks about whatever looks like a slip. True if there is nothing, or the person stands by it. */
export async function confirmDoubts(doubts: (string | null)[]): Promise<boolean> {
  const message = doubts.filter(Boolean).join(" ");
  return (
    !message || confirm({ title: "Is that right?", message, confirmLabel: "Yes, save it", cancelLabel: "Change it" })
  );
}

interface WeighIn {
  kg: number | null;
  date: CalendarDate;
  /** The weight that it corrects, which is no guide to what the pet weighs. */
  savedKg: number | null;
}

/** Holds a typed weight against the pet's last one. A weight that nobody changed is not doubted again. */
export async function weighInDoubt(pet: Pet, { kg, date, savedKg }: WeighIn, unit: WeightUnit): Promise<string | null> {
  if (kg === null || kg === savedKg) return null;
  const record = await readHealthRecord(currentStore(), pet, { from: firstOfDays(KNOWN_WEIGHT_DAYS, date), to: date });
  const known = [pet.weightKg, ...readingsOf(record, "weight").map(({ value }) => value)];
  return weightDoubt(kg, pet.species, known.findLast((each) => each !== savedKg) ?? null, unit);
}
