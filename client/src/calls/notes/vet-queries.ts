import type { Consultation } from "@senior-pet-care/core";
import type { UseQueryOptions } from "@tanstack/react-query";
import { queryClient } from "@/api";
import { currentStore } from "@/store";
import { consultationsApi } from "../services";
import { dropOrphanedDrafts } from "./drafts";

export const unwrittenNotesQuery = {
  queryKey: ["unwritten-notes"],
  async queryFn() {
    const store = currentStore();
    const awaited = await consultationsApi.list({ unwritten: true });
    // The list must show even if this fails. The next reading tries again.
    void Promise.allSettled([dropOrphanedDrafts(store, awaited, consultationsApi.get)]);
    return awaited;
  },
} satisfies UseQueryOptions<Consultation[]>;

const unwritten = (): Consultation[] | undefined => queryClient.getQueryData(unwrittenNotesQuery.queryKey);

export function consultationQuery(id: string): UseQueryOptions<Consultation> {
  return {
    queryKey: ["consultation", id],
    queryFn: () => consultationsApi.get(id),
    placeholderData: () => unwritten()?.find((consultation) => consultation.id === id),
    gcTime: 0,
  };
}

export function noteWasWritten({ id }: Consultation): void {
  const { queryKey } = unwrittenNotesQuery;
  queryClient.setQueryData(
    queryKey,
    unwritten()?.filter((consultation) => consultation.id !== id),
  );
  void queryClient.invalidateQueries({ queryKey });
}
