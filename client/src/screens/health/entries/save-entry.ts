import {
  addCalendarDays,
  breathsDoubt,
  dayDoubt,
  doseKey,
  dosesOfDays,
  DUE_WINDOW_MS,
  glucoseDoubt,
  instantOf,
  type Dose,
  type Pet,
} from "@senior-pet-care/core";
import { doseDraft } from "@/reminders/dose-records";
import { readHistory } from "@/reminders/history";
import { currentNow } from "@/reminders/use-now";
import { currentStore } from "@/store";
import { confirmDoubts, weighInDoubt } from "@/screens/pets/shared/doubts";
import type { CheckedEntry, EntryBasis } from "./entry-form";

async function valueDoubt(pet: Pet, basis: EntryBasis, { value, unit, date }: CheckedEntry): Promise<string | null> {
  const saved = basis.entry?.petId === pet.id ? basis.entry : null;
  if (value === null || (value === saved?.value && unit === saved.unit)) return null;
  if (basis.type === "weight")
    return weighInDoubt(pet, { kg: value, date, savedKg: saved?.value ?? null }, basis.weightUnit);
  return unit ? glucoseDoubt(value, unit) : breathsDoubt(value);
}

/** What a new reading answers: the reminder that led to its form, or else one that asks for it at about that time. */
async function answeredBy({ petId, type, askedBy }: EntryBasis, date: string, atMs: number): Promise<Dose | undefined> {
  const day = askedBy?.date ?? date;
  const days = { from: addCalendarDays(day, -1), to: addCalendarDays(day, 1) };
  return dosesOfDays(await readHistory(currentStore(), days, petId), days, currentNow())
    .filter(
      ({ reminder, records, planned }) => reminder?.asksFor === type && records.length === 0 && !planned?.isPaused,
    )
    .find((dose) => (askedBy ? dose.key === doseKey(askedBy) : Math.abs(dose.atMs - atMs) <= DUE_WINDOW_MS));
}

/** False if the person went back to change something that looked like a slip. */
export async function saveEntry(pet: Pet, basis: EntryBasis, checked: CheckedEntry): Promise<boolean> {
  const { type, entry } = basis;
  const staysInPlace = entry?.petId === checked.petId && entry.date === checked.date;
  const doubts = [staysInPlace ? null : dayDoubt(checked.date, pet), await valueDoubt(pet, basis, checked)];
  if (!(await confirmDoubts(doubts))) return false;
  const atMs = instantOf(checked.date, checked.time, currentNow().deviceZone);
  const asked = !entry && (await answeredBy(basis, checked.date, atMs));
  await currentStore().saveAll(async ({ save, remove }) => {
    // The pet and the day are part of an entry's key, so changing either makes another record.
    if (entry && !staysInPlace) await remove("entries", entry);
    const { id: entryId } = await save("entries", { ...checked, type, id: entry?.id }, staysInPlace ? entry : null);
    if (asked) await save("doses", { ...doseDraft(asked, "given", atMs), entryId });
  });
  return true;
}
