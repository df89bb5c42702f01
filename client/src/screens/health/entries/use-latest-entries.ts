import { byEntryTime, healthDays, type Entry } from "@senior-pet-care/core";
import type { UseQueryResult } from "@tanstack/react-query";
import { useStoreQuery, useToday } from "@/store";

/** A pet's latest entry of each type that was used in the past year, oldest first. */
export function useLatestEntries(petId: string): UseQueryResult<Entry[]> {
  const range = { petId, ...healthDays(useToday()) };
  return useStoreQuery(["entries"], ["latest-entries", range], async (store) => {
    const entries = (await store.days("entries", range)).sort(byEntryTime);
    return [...new Map(entries.map((entry) => [entry.type, entry])).values()].sort(byEntryTime);
  });
}
