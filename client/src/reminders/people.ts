import { FORMER_CARER, listInWords, type Authorship } from "@senior-pet-care/core";
import { useUser } from "@/account";
import { householdOf, usePets, useSharing } from "@/store";

/** How to name whoever made a record or an edit for a pet, as in "Given by you". Null if that is not known. */
export type NameOf = (userId: string | null, petId: string) => string | null;

export function useNameOf(): NameOf {
  const ownId = useUser()?.id;
  const [pets, sharing] = [usePets().data, useSharing()];
  return (userId, petId) => {
    if (userId === null) return null;
    if (userId === ownId) return "you";
    const pet = pets?.find(({ id }) => id === petId);
    const people = pet && householdOf(pet, sharing)?.details?.people;
    return people ? (people.find(({ id }) => id === userId)?.name ?? FORMER_CARER) : "someone else";
  };
}

/** Names those who made or last changed a record, as in "Anna and you". Null if nobody else had a hand in it. */
export function useMakersOf(): (row: Partial<Authorship> & { petId: string | null }) => string | null {
  const nameOf = useNameOf();
  return ({ createdBy = null, updatedBy = null, petId }) => {
    const names = [...new Set([createdBy, updatedBy])].flatMap((id) => nameOf(id, petId ?? "") ?? []);
    return names.some((name) => name !== "you") ? listInWords(names) : null;
  };
}

/** " by you", or nothing. */
export function byWhom(name: string | null): string {
  return name ? ` by ${name}` : "";
}
