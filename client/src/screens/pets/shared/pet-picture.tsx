import type { Pet, Species } from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { Image } from "react-native";
import { jpegUri } from "@/platform/photos";
import { useStoreQuery } from "@/store";
import { SpeciesDisc } from "./species-disc";

/** The pet's photo in base64, or null while it has none. */
export function usePetPhoto(petId: string | undefined): string | null {
  const photos = useStoreQuery(["petPhotos"], ["pet-photos"], (store) => store.all("petPhotos"));
  return photos.data?.find((photo) => photo.petId === petId)?.jpeg ?? null;
}

/** Decoration: the pet is also named in words. */
export function Portrait({
  jpeg,
  species,
  size,
}: {
  jpeg: string | null;
  species: Species;
  size: number;
}): ReactElement {
  if (jpeg === null) return <SpeciesDisc species={species} size={size} />;
  return (
    <Image aria-hidden source={{ uri: jpegUri(jpeg) }} style={{ width: size, height: size, borderRadius: size / 2 }} />
  );
}

export function PetPicture({ pet, size }: { pet: Pet; size: number }): ReactElement {
  return <Portrait jpeg={usePetPhoto(pet.id)} species={pet.species} size={size} />;
}
