import type { Profile } from "@senior-pet-care/core";
import { useProfile, usePets } from "./hooks";
import { householdOf, ownerNameOf, petLabel, type EndedCare, type Sharing } from "./sharing";
import { OWN_HOUSEHOLD } from "./stored-records";
import { useStoreQuery } from "./use-store-query";

interface Clinic {
  label: string;
  phone: string;
}

const NONE: never[] = [];

/** The user's own household first. Empty while it is being read. */
export function useSharing(): Sharing[] {
  return useStoreQuery(["households"], ["sharing"], (store) => store.sharing()).data ?? NONE;
}

export function useEndedCare(): EndedCare[] {
  return useStoreQuery(["households"], ["ended-care"], (store) => store.endedCare()).data ?? NONE;
}

/** Gives a pet's name, and its owner's if that is someone else. */
export function usePetNames(): (petId: string) => { name: string; ownerName: string | null } {
  const [pets, all] = [usePets().data, useSharing()];
  return (petId) => {
    const pet = pets?.find(({ id }) => id === petId);
    const household = pet?.sharedBy ? householdOf(pet, all) : undefined;
    return { name: pet?.name ?? "", ownerName: household ? ownerNameOf(household) : null };
  };
}

/** Gives a pet's name for a list that mixes households: "Biscuit", or "Biscuit (Maria's)". */
export function usePetLabel(): (petId: string) => string {
  const namesOf = usePetNames();
  return (petId) => {
    const { name, ownerName } = namesOf(petId);
    return petLabel(name, ownerName);
  };
}

/**
 * The saved clinics, the one for emergencies first. Before the user's own come those of the pet's owner, who know the
 * pet; without `petId`, those of every owner that the user cares for come after.
 */
export function useClinics(petId?: string | null): Clinic[] {
  const own = useProfile();
  const profiles = useStoreQuery(["profiles"], ["profiles"], (store) => store.all("profiles")).data;
  const pet = usePets().data?.find(({ id }) => id === petId);
  const clinicsOf = (
    profile: Pick<Profile, "emergencyPhone" | "clinicPhone"> | undefined,
    owner?: string,
  ): Clinic[] => [
    { label: owner ? `${owner}'s emergency clinic` : "emergency clinic", phone: profile?.emergencyPhone ?? "" },
    { label: owner ? `${owner}'s clinic` : "my clinic", phone: profile?.clinicPhone ?? "" },
  ];
  const others = useSharing()
    .filter(({ id }) => id !== OWN_HOUSEHOLD && (!pet || id === pet.sharedBy))
    .flatMap((household) =>
      clinicsOf(
        profiles?.find(({ id }) => id === household.id),
        ownerNameOf(household),
      ),
    );
  return (pet ? [...others, ...clinicsOf(own)] : [...clinicsOf(own), ...others]).filter(({ phone }) => phone !== "");
}
