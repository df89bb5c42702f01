import type { Consultation, ConsultationsFilter, PetBrief } from "@senior-pet-care/core";
import type { UseQueryOptions } from "@tanstack/react-query";
import { queryClient } from "@/api";
import { currentStore, type Store } from "@/store";
import type { CallSession } from "../call-types";
import { consultationsApi } from "../services";
import { keepDraft } from "./drafts";

const VET_KEY = ["vet"];
const LISTS_KEY = [...VET_KEY, "lists"];

export function callsQuery(filter: ConsultationsFilter): UseQueryOptions<Consultation[]> {
  return { queryKey: [...LISTS_KEY, filter], queryFn: () => consultationsApi.list(filter), gcTime: 0 };
}

export function consultationQuery(id: string): UseQueryOptions<Consultation> {
  return {
    queryKey: [...VET_KEY, "consultation", id],
    async queryFn() {
      const store = currentStore();
      const consultation = await consultationsApi.get(id);
      if (consultation.ownerId === null) await forgetOwner(store, consultation);
      return consultation;
    },
    placeholderData: () =>
      queryClient
        .getQueriesData<Consultation[]>({ queryKey: LISTS_KEY })
        .flatMap(([, list]) => list ?? [])
        .find((consultation) => consultation.id === id),
    gcTime: 0,
  };
}

export const briefKey = (consultationId: string): string[] => [...VET_KEY, "brief", consultationId];

/** Nothing of the pet may stay on the vet's device, so it goes with its last observer. */
export function briefQuery(
  consultationId: string,
  session: CallSession | null,
): UseQueryOptions<{ brief: PetBrief; readAtMs: number }> {
  return {
    queryKey: briefKey(consultationId),
    queryFn: async () => ({
      brief: await consultationsApi.brief(consultationId),
      readAtMs: Math.round(session?.now() ?? 0),
    }),
    gcTime: 0,
  };
}

/** Replaces every copy of a consultation whose owner has deleted their account. A draft can name them, so it goes too. */
export function forgetOwner(store: Store, anonymous: Consultation): Promise<void> {
  const swap = (one: Consultation): Consultation => (one.id === anonymous.id ? anonymous : one);
  queryClient.setQueriesData<Consultation[]>({ queryKey: LISTS_KEY }, (list) => list?.map(swap));
  queryClient.setQueriesData({ queryKey: consultationQuery(anonymous.id).queryKey }, anonymous);
  return keepDraft(store, anonymous.id, null);
}

export function refreshVetRecords(): void {
  void queryClient.invalidateQueries({ queryKey: VET_KEY });
}
