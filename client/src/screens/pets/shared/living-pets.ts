import { isLiving } from "@senior-pet-care/core";
import type { UseQueryResult } from "@tanstack/react-query";
import { useStoreQuery, type HeldPet } from "@/store";

/** The pets that a reminder or a call can be for. */
export function useLivingPets(): UseQueryResult<HeldPet[]> {
  return useStoreQuery(
    ["pets"],
    ["pets"],
    (store) => store.pets(),
    (pets) => pets.filter(isLiving),
  );
}
