import {
  healthDays,
  trendWarnings,
  type CalendarDate,
  type Days,
  type Pet,
  type TrendWarning,
} from "@senior-pet-care/core";
import type { UseQueryResult } from "@tanstack/react-query";
import { useStoreQuery, useToday, type Store } from "@/store";
import { readHealthRecord, type PetRecord } from "./pet-record";

export function useHealthRecord(pet: Pet, days: Days): UseQueryResult<PetRecord> {
  // An edit of the pet changes none of its days, so what shows them stays up.
  return useStoreQuery(
    ["logs", "entries"],
    ["health-record", pet.id, days],
    (store) => readHealthRecord(store, pet, days),
    (record) => ({ ...record, pet }),
  );
}

/** One pet at a time, so that no screen's own read or drawing waits behind a year of every pet. */
async function readWarnings(
  store: Store,
  today: CalendarDate,
  signal: AbortSignal,
): Promise<Record<string, TrendWarning[]>> {
  const warnings: Record<string, TrendWarning[]> = {};
  for (const pet of await store.pets()) {
    if (signal.aborted) break;
    if (pet.diedOn === null)
      warnings[pet.id] = trendWarnings(await readHealthRecord(store, pet, healthDays(today)), today);
    await new Promise((resolve) => setTimeout(resolve));
  }
  return warnings;
}

/** Each living pet's warnings, by its id. */
export function useWarnings(): UseQueryResult<Record<string, TrendWarning[]>> {
  const today = useToday();
  return useStoreQuery(["pets", "logs", "entries"], ["warnings", today], (store, { signal }) =>
    readWarnings(store, today, signal),
  );
}
