import type { CalendarDate, Days, Entry, HealthLog, Pet } from "@senior-pet-care/core";
import type { Store } from "@/store/create-store";

export interface PetRecord {
  pet: Pet;
  logs: HealthLog[];
  entries: Entry[];
}

export async function readHealthRecord(store: Store, pet: Pet, days: Days): Promise<PetRecord> {
  const range = { petId: pet.id, ...days };
  const [logs, entries] = await Promise.all([store.logs(range), store.days("entries", range)]);
  return { pet, logs, entries };
}

/** The day on which a pet's charts and report end. */
export function lastDayOfRecord({ diedOn }: Pet, today: CalendarDate): CalendarDate {
  return diedOn !== null && diedOn < today ? diedOn : today;
}
