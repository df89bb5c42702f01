import { zodResolver } from "@hookform/resolvers/zod";
import { ENTRY_LABELS, wallClockAt, type Entry, type Pet } from "@senior-pet-care/core";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { View } from "react-native";
import { describeError } from "@/api";
import { currentStore, shownTimeZone, usePets, useToday } from "@/store";
import {
  Button,
  confirm,
  ErrorState,
  FormDateField,
  FormTextField,
  FormTimeField,
  goBack,
  Screen,
  useLeaveGuard,
} from "@/ui";
import { PetField } from "@/screens/pets/shared/pet-field";
import { entryFormSchema, entryValues, type CheckedEntry, type EntryBasis, type Moment } from "./entry-form";
import { GlucoseLimitsRow } from "./glucose-limits";
import { ReadingFields } from "./reading-fields";
import { saveEntry } from "./save-entry";

const now = (): Moment => wallClockAt(Date.now(), shownTimeZone());

export function EntryEditor({ pet: routePet, opensOn }: { pet: Pet; opensOn: EntryBasis }): ReactElement {
  const [basis] = useState(opensOn);
  const { type, entry } = basis;
  const today = useToday();
  const form = useForm({
    defaultValues: entryValues(basis, now()),
    resolver: zodResolver(entryFormSchema(basis, now)),
  });
  const { control } = form;
  const leave = useLeaveGuard(form.formState.isDirty);
  const close = (): void => leave(() => goBack(`/pets/${routePet.id}`));

  const pets = usePets().data ?? [];
  const [petId, unit] = useWatch({ control, name: ["petId", "unit"] });
  const pet = pets.find(({ id }) => id === petId) ?? routePet;

  const save = useMutation({
    mutationFn: (checked: CheckedEntry) => saveEntry(pet, basis, checked),
    onSuccess: (isSaved) => isSaved && close(),
  });
  const remove = useMutation({ mutationFn: (row: Entry) => currentStore().remove("entries", row), onSuccess: close });
  const confirmDelete = (): Promise<boolean> =>
    confirm({ title: "Delete this entry?", confirmLabel: "Delete", destructive: true });
  const failure = save.error ?? remove.error;

  return (
    <Screen
      title={ENTRY_LABELS[type]}
      subtitle={entry ? `${pet.name} · Editing the saved entry` : pet.name}
      back={`/pets/${routePet.id}`}
      footer={
        <>
          {failure && <ErrorState title="Not saved" message={describeError(failure)} />}
          <Button
            label="Save"
            busy={form.formState.isSubmitting || save.isPending || save.data}
            onPress={form.handleSubmit((checked) => save.mutate(checked))}
          />
        </>
      }
    >
      <ReadingFields form={form} basis={basis} pet={pet} />
      <FormTextField
        control={control}
        name="note"
        label={type === "note" ? "What did you notice?" : "Note (optional)"}
        multiline
        numberOfLines={type === "note" ? 4 : 2}
        autoFocus={type === "note" && !entry}
      />
      <View className="flex-row flex-wrap gap-3">
        <View className="shrink grow basis-40">
          <FormDateField control={control} name="date" label="Date" max={today} />
        </View>
        <View className="shrink grow basis-32">
          <FormTimeField control={control} name="time" label="Time" />
        </View>
      </View>
      {type === "glucose" && <GlucoseLimitsRow pet={pet} unit={unit} />}
      {entry && (
        <>
          <PetField pets={pets} petId={petId} onChange={(id) => form.setValue("petId", id, { shouldDirty: true })} />
          <Button
            label="Delete this entry"
            icon="trash-outline"
            variant="ghost-danger"
            onPress={async () => (await confirmDelete()) && remove.mutate(entry)}
          />
        </>
      )}
    </Screen>
  );
}
