import { zodResolver } from "@hookform/resolvers/zod";
import { petDeleted, type Pet } from "@senior-pet-care/core";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { describeError } from "@/api";
import { PetGate } from "@/screens/pet-profile/pet-gate";
import { currentStore, useToday, useWeightUnit } from "@/store";
import { Button, confirm, ErrorState, goBack, Screen, useLeaveGuard } from "@/ui";
import { PetFields } from "./pet-fields";
import { editedDetails, petFormSchema, petFormValues, type PetDetails } from "./pet-form-schema";

async function savePet(opened: Pet | null, details: PetDetails): Promise<Pet> {
  const store = currentStore();
  if (opened === null) return store.savePet(details);
  const latest = await store.pet(opened.id);
  if (latest === null) throw petDeleted();
  const edits = editedDetails(opened, details);
  return Object.keys(edits).length === 0 ? latest : store.savePet({ ...latest, ...edits });
}

async function confirmDelete(pet: Pet): Promise<boolean> {
  return confirm({
    title: `Delete ${pet.name}?`,
    message: "Their logs, reminders and alerts go too, on all your devices. This cannot be undone.",
    confirmLabel: "Delete",
    destructive: true,
  });
}

function PetForm({ pet }: { pet: Pet | null }): ReactElement {
  const today = useToday();
  const unit = useWeightUnit();
  const [basis] = useState({ pet, today, unit });
  const { control, handleSubmit, formState } = useForm({
    defaultValues: petFormValues(basis),
    resolver: zodResolver(petFormSchema(basis)),
  });
  const leave = useLeaveGuard(formState.isDirty);

  const save = useMutation({
    mutationFn: (details: PetDetails) => savePet(basis.pet, details),
    onSuccess: ({ id }) => leave(() => (pet ? goBack(`/pets/${id}`) : router.replace(`/pets/${id}`))),
  });
  const remove = useMutation({
    mutationFn: (id: string) => currentStore().deletePet(id),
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
            busy={formState.isSubmitting || save.isPending || save.isSuccess}
            onPress={handleSubmit((details) => save.mutate(details))}
          />
        </>
      }
    >
      <PetFields control={control} basis={basis} />
      {pet && (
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
