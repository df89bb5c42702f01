import { zodResolver } from "@hookform/resolvers/zod";
import { SPECIES, type Pet } from "@senior-pet-care/core";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { describeError } from "@/api";
import { shownCall } from "@/calls/shown-call";
import { PetGate } from "../profile/pet-gate";
import { currentStore, useToday, useWeightUnit, type HeldPet } from "@/store";
import { Button, confirm, ErrorState, goBack, Screen, useLeaveGuard } from "@/ui";
import { confirmDoubts } from "../shared/doubts";
import { usePetPhoto } from "../shared/pet-picture";
import { DeathRow } from "./death-row";
import { PetFields } from "./pet-fields";
import { petDoubts, petDraftOf, petFormSchema, petFormValues, type PetDetails } from "./pet-form-schema";
import { PhotoField } from "./photo-field";

function warningAboutCall({ id, name }: Pet): string {
  const call = shownCall.getState().session?.store.getState().call;
  if (!call || !("consultation" in call) || call.phase === "over" || call.consultation.petId !== id) return "";
  return call.consultation.status === "requested"
    ? `You are waiting for a vet about ${name}, and that request will be cancelled. `
    : `You are in a call about ${name}, and the vet will lose sight of the record. `;
}

async function confirmDelete(pet: Pet): Promise<boolean> {
  return confirm({
    title: `Delete ${pet.name}?`,
    message: `${warningAboutCall(pet)}Their logs, reminders and alerts go too, on all your devices. This cannot be undone.`,
    confirmLabel: "Delete",
    destructive: true,
  });
}

function PetForm({ pet }: { pet: HeldPet | null }): ReactElement {
  const today = useToday();
  const unit = useWeightUnit();
  const [basis] = useState({ pet, today, unit });
  const { control, handleSubmit, formState } = useForm({
    defaultValues: petFormValues(basis),
    resolver: zodResolver(petFormSchema(basis)),
  });
  const savedPhoto = usePetPhoto(pet?.id);
  // Undefined while it is untouched, and null once it is removed.
  const [photo, setPhoto] = useState<string | null>();
  const typedSpecies = useWatch({ control, name: "species" });
  const species = SPECIES.find((each) => each === typedSpecies) ?? "other";
  const leave = useLeaveGuard(formState.isDirty || photo !== undefined);

  const save = useMutation({
    mutationFn: async (details: PetDetails) =>
      (await confirmDoubts(petDoubts(basis, details))) &&
      currentStore().saveAll(async (editor) => {
        const { id: petId } = await editor.save("pets", petDraftOf(basis, details), basis.pet);
        if (photo) await editor.save("petPhotos", { petId, jpeg: photo });
        if (photo === null) await editor.remove("petPhotos", { petId });
        return petId;
      }),
    onSuccess: (id) => id && leave(() => (pet ? goBack(`/pets/${id}`) : router.replace(`/pets/${id}`))),
  });
  const remove = useMutation({
    mutationFn: (id: string) => currentStore().remove("pets", { id }),
    onSuccess: () => leave(() => router.dismissTo("/pets")),
  });
  const failure = save.error ?? remove.error;

  return (
    <Screen
      title={pet ? `Edit ${pet.name}` : "Add a pet"}
      back={pet ? `/pets/${pet.id}` : "/pets"}
      footer={
        <>
          {failure && <ErrorState title="Not saved" message={describeError(failure)} />}
          <Button
            label="Save"
            busy={formState.isSubmitting || save.isPending || Boolean(save.data)}
            onPress={handleSubmit((details) => save.mutate(details))}
          />
        </>
      }
    >
      <PetFields
        control={control}
        basis={basis}
        photo={<PhotoField jpeg={photo === undefined ? savedPhoto : photo} species={species} onChange={setPhoto} />}
      />
      {pet?.sharedBy === null && <DeathRow pet={pet} onDone={() => leave(() => goBack(`/pets/${pet.id}`))} />}
      {pet?.sharedBy === null && (
        <Button
          label="Delete this pet"
          icon="trash-outline"
          variant="ghost-danger"
          onPress={async () => (await confirmDelete(pet)) && remove.mutate(pet.id)}
        />
      )}
    </Screen>
  );
}

export function AddPetScreen(): ReactElement {
  return <PetForm pet={null} />;
}

export function EditPetScreen(): ReactElement {
  return <PetGate>{(pet) => <PetForm key={pet.id} pet={pet} />}</PetGate>;
}
