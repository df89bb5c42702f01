import type { Invitation, Invite } from "@senior-pet-care/core";
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import { api } from "@/api";
import { INVITATIONS_KEY, syncHouseholds } from "@/sync";

function useInvitationList(path: "/carers" | "/invitations"): UseQueryResult<Invitation[]> {
  return useQuery({
    queryKey: [...INVITATIONS_KEY, path],
    queryFn: async () => (await api.get<Invitation[]>(path)).data,
    // Offline, it fails and says so, where it would otherwise load for ever.
    networkMode: "always",
    refetchOnReconnect: true,
  });
}

export const useCarers = (): UseQueryResult<Invitation[]> => useInvitationList("/carers");
export const useInvitations = (): UseQueryResult<Invitation[]> => useInvitationList("/invitations");

export const invite = (request: Invite): Promise<unknown> => api.post("/carers", request);
export const accept = (id: string): Promise<unknown> => api.post(`/invitations/${id}/accept`);
/** Removes, withdraws, declines or leaves. */
export const endInvitation = (id: string): Promise<unknown> => api.delete(`/carers/${id}`);

/** Runs one of the requests above. It does not count on the socket to tell of the outcome. */
export function useInvitationChange(): UseMutationResult<unknown, Error, () => Promise<unknown>> {
  return useMutation({
    mutationFn: (change: () => Promise<unknown>) => change(),
    onSuccess: syncHouseholds,
  });
}
