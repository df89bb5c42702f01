import {
  breathsDoubt,
  dayDoubt,
  findPlanned,
  glucoseDoubt,
  instantOf,
  unrecordedDose,
  type Pet,
} from "@senior-pet-care/core";
import { doseDraft } from "@/reminders/dose-records";
import { currentNow } from "@/reminders/use-now";
import { currentStore } from "@/store";
import { confirmDoubts, weighInDoubt } from "../pet-shared/doubts";
import type { CheckedEntry, EntryBasis } from "./entry-form";

async function valueDoubt(pet: Pet, basis: EntryBasis, { value, unit, date }: CheckedEntry): Promise<string | null> {
  const saved = basis.entry?.petId === pet.id ? basis.entry : null;
  if (value === null || (value === saved?.value && unit === saved.unit)) return null;
  if (basis.type === "weight")
    return weighInDoubt(pet, { kg: value, date, savedKg: saved?.value ?? null }, basis.weightUnit);
  return unit ? glucoseDoubt(value, unit) : breathsDoubt(value);
}

/** False if the person went back to change something that looked like a slip. */
export async function saveEntry(pet: Pet, basis: EntryBasis, checked: CheckedEntry): Promise<boolean> {
  const { type, entry, askedBy } = basis;
  const staysInPlace = entry?.petId === checked.petId && entry.date === checked.date;
  const doubts = [staysInPlace ? null : dayDoubt(checked.date, pet), await valueDoubt(pet, basis, checked)];
  if (!(await confirmDoubts(doubts))) return false;
  const now = currentNow();
  const asked = askedBy && findPlanned(await currentStore().reminders(), askedBy, now);
  await currentStore().saveAll(async ({ save, remove }) => {
    // The pet and the day are part of an entry's key, so changing either makes another record.
    if (entry && !staysInPlace) await remove("entries", entry);
    const { id: entryId } = await save("entries", { ...checked, type, id: entry?.id }, staysInPlace ? entry : null);
    const atMs = instantOf(checked.date, checked.time, now.deviceZone);
    if (asked) await save("doses", { ...doseDraft(unrecordedDose(asked, null), "given", atMs), entryId });
  });
  return true;
}
