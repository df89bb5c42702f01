import { FORMER_CARER } from "@senior-pet-care/core";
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

/** " by you", or nothing. */
export function byWhom(name: string | null): string {
  return name ? ` by ${name}` : "";
}
