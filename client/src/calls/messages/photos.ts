import { type Message, SECOND_MS } from "@senior-pet-care/core";
import type { UseQueryOptions } from "@tanstack/react-query";
import { api, queryClient, Unreachable } from "@/api";
import type { PhotoLimits } from "@/platform/photos";
import { createMessagesApi, type PhotoKey } from "./messages-api";

/** Enough to read a label, and small enough to cross a weak link beside the call's own picture. */
export const CONSULTATION_PHOTO: PhotoLimits = { longestSidePx: 1600, targetBytes: 200_000 };

export const messagesApi = createMessagesApi(api);

const keyOf = ({ consultationId, id }: PhotoKey): string[] => ["photo", consultationId, id];

/** A photo is held in memory alone. */
export function photoQuery(key: PhotoKey): UseQueryOptions<string> {
  return {
    queryKey: keyOf(key),
    queryFn: () => messagesApi.readPhoto(key),
    staleTime: Infinity,
    retry: (_failures, error) => error instanceof Unreachable,
    retryDelay: 2 * SECOND_MS,
  };
}

/** The sender has the picture already, so the link is spared its download. */
export function rememberPhoto(message: Message, base64: string): void {
  queryClient.setQueryData(keyOf(message), base64);
}

export function forgetPhotos(consultationId: string): void {
  queryClient.removeQueries({ queryKey: ["photo", consultationId] });
}
